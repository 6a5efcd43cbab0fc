"""Writes and reads the audit log."""

from collections.abc import Mapping
from uuid import UUID, uuid4

import structlog
from pydantic_core import to_jsonable_python
from sqlalchemy import insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.audit.models import ActorType, AuditAction, AuditEvent
from porchlight.audit.schemas import AuditEventParams, AuditEventResponse
from porchlight.clock import get_current_time
from porchlight.database import execute_statement
from porchlight.pagination import Page, fetch_page

INSERT_AUDIT_EVENT = insert(AuditEvent)


async def record_audit_event(
    db: AsyncSession,
    *,
    action: AuditAction,
    agency_id: UUID,
    user_id: UUID | None = None,
    referral_id: UUID | None = None,
    resource_id: UUID | None = None,
    details: Mapping[str, object] | None = None,
    actor_type: ActorType | None = None,
) -> None:
    """Record `action` in the caller's transaction.

    The actor is `user_id`, or else the platform. `resource_id` names the document, flag, member or
    other record acted on. `details` holds IDs, counts and enum values, never free text.
    """
    await execute_statement(
        db,
        INSERT_AUDIT_EVENT,
        {
            "id": uuid4(),
            "at": get_current_time(),
            "agency_id": agency_id,
            "action": action,
            "actor_type": actor_type or (ActorType.USER if user_id else ActorType.PLATFORM),
            "user_id": user_id,
            "referral_id": referral_id,
            "resource_id": resource_id,
            "request_id": structlog.contextvars.get_contextvars().get("request_id"),
            "details": to_jsonable_python(details or {}),
        },
    )


async def list_audit_events(
    db: AsyncSession, *, agency_id: UUID, params: AuditEventParams
) -> Page[AuditEventResponse]:
    statement = select(AuditEvent).filter_by(agency_id=agency_id)
    if params.since:
        statement = statement.where(AuditEvent.at >= params.since)
    if params.user_id:
        statement = statement.filter_by(user_id=params.user_id)
    if params.referral_id:
        statement = statement.filter_by(referral_id=params.referral_id)
    events, next_cursor = await fetch_page(
        db, statement, params=params, order_by=[AuditEvent.at, AuditEvent.id]
    )
    items = [AuditEventResponse.model_validate(event) for event in events]
    return Page[AuditEventResponse](items=items, next_cursor=next_cursor)
