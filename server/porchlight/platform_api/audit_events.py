from typing import Annotated

from fastapi import APIRouter, Query

from porchlight.agencies.api_keys import CurrentAgency
from porchlight.audit import service
from porchlight.audit.schemas import AuditEventParams, AuditEventResponse
from porchlight.database import DbSession
from porchlight.pagination import Page

router = APIRouter()


@router.get("/audit-events")
async def list_audit_events(
    db: DbSession, agency: CurrentAgency, params: Annotated[AuditEventParams, Query()]
) -> Page[AuditEventResponse]:
    """List the agency's audit events, oldest first. Filters are combined with AND."""
    return await service.list_audit_events(db, agency_id=agency.id, params=params)
