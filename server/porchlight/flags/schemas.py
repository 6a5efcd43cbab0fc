from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from porchlight.referrals.enums import FlagKind
from porchlight.schemas import DefaultingSchema, Schema, Text


class FlagRequest(DefaultingSchema):
    kind: FlagKind
    note: Annotated[Text, Field(max_length=500)] = ""


class FlagResponse(Schema):
    id: UUID
    referral_id: UUID
    kind: FlagKind
    note: str
    open: bool
    created_by: UUID
    created_at: datetime
    resolved_by: UUID | None
    resolved_at: datetime | None
