from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field

from porchlight.audit.models import ActorType, AuditAction
from porchlight.pagination import PageParams
from porchlight.schemas import Instant, Schema


class AuditEventParams(PageParams):
    since: Instant | None = Field(default=None, description="The earliest `at`, inclusive.")
    user_id: UUID | None = Field(default=None, description="The actor.")
    referral_id: UUID | None = None


class AuditEventResponse(Schema):
    id: UUID
    at: datetime
    action: AuditAction
    actor_type: ActorType
    user_id: UUID | None
    referral_id: UUID | None
    resource_id: UUID | None
    request_id: str | None
    details: dict[str, Any]
