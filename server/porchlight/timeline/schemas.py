from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import ConfigDict, Field

from porchlight.referrals.enums import Channel, FlagKind, ReasonCode, ReferralStatus
from porchlight.schemas import Schema


class TimelineEvent(Schema):
    """An event has only the optional fields of its kind. A null `userId` is the platform."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    id: str
    kind: Literal[
        "arrived", "assigned", "status_changed", "flag_opened", "flag_resolved", "document_added"
    ]
    at: datetime
    user_id: UUID | None

    channel: Channel | None = None
    assignee_id: UUID | None = None
    from_status: ReferralStatus | None = Field(default=None, alias="from")
    to_status: ReferralStatus | None = Field(default=None, alias="to")
    reason: str | None = None
    reason_code: ReasonCode | None = None
    flag_kind: FlagKind | None = None
    note: str | None = None
    document_id: UUID | None = None
    document_name: str | None = None
