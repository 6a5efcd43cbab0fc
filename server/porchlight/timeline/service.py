"""Merges a referral's history into one list."""

from collections.abc import Iterator
from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.documents.queries import list_documents_by_referral
from porchlight.documents.schemas import DocumentResponse
from porchlight.pagination import Page, PageParams, decode_cursor, split_page
from porchlight.referrals.models import Assignment, Flag, StatusChange
from porchlight.referrals.schemas import ReferralDetail
from porchlight.schemas import Instant
from porchlight.timeline.schemas import TimelineEvent

CURSOR: TypeAdapter[tuple[Instant, str]] = TypeAdapter(tuple[Instant, str])


async def load_timeline(
    db: AsyncSession, *, referral: ReferralDetail, params: PageParams
) -> Page[TimelineEvent]:
    """Return one page of the events of `referral`, oldest first."""
    assignments = await db.scalars(select(Assignment).filter_by(referral_id=referral.id))
    status_changes = await db.scalars(select(StatusChange).filter_by(referral_id=referral.id))
    flags = await db.scalars(select(Flag).filter_by(referral_id=referral.id))
    documents = await list_documents_by_referral(db, referral_ids=[referral.id])
    events = [
        build_event("arrived", referral.id, referral.received_at, None, channel=referral.channel),
        *map(build_assignment_event, assignments),
        *map(build_status_event, status_changes),
        *(event for flag in flags for event in build_flag_events(flag)),
        *map(build_document_event, documents[referral.id]),
    ]
    if params.cursor:
        last_key = decode_cursor(params.cursor, CURSOR)
        events = [event for event in events if get_sort_key(event) > last_key]
    items, next_cursor = split_page(
        sorted(events, key=get_sort_key), limit=params.limit, get_sort_key=get_sort_key
    )
    return Page[TimelineEvent](items=items, next_cursor=next_cursor)


def get_sort_key(event: TimelineEvent) -> tuple[datetime, str]:
    return event.at, event.id


def build_event(
    kind: str, record_id: UUID, at: datetime, user_id: UUID | None, **fields: object
) -> TimelineEvent:
    return TimelineEvent.model_validate(
        {"id": f"{kind}:{record_id}", "kind": kind, "at": at, "user_id": user_id, **fields}
    )


def build_assignment_event(assignment: Assignment) -> TimelineEvent:
    return build_event(
        "assigned",
        assignment.id,
        assignment.at,
        assignment.by_user_id,
        assignee_id=assignment.assignee_id,
    )


def build_status_event(change: StatusChange) -> TimelineEvent:
    return build_event(
        "status_changed",
        change.id,
        change.at,
        change.by_user_id,
        from_status=change.from_status,
        to_status=change.to_status,
        reason=change.reason,
        reason_code=change.reason_code,
    )


def build_flag_events(flag: Flag) -> Iterator[TimelineEvent]:
    yield build_event(
        "flag_opened",
        flag.id,
        flag.created_at,
        flag.created_by,
        flag_kind=flag.kind,
        note=flag.note,
    )
    if flag.resolved_at:
        yield build_event(
            "flag_resolved", flag.id, flag.resolved_at, flag.resolved_by, flag_kind=flag.kind
        )


def build_document_event(document: DocumentResponse) -> TimelineEvent:
    return build_event(
        "document_added",
        document.id,
        document.created_at,
        document.uploaded_by,
        document_id=document.id,
        document_name=document.name,
    )
