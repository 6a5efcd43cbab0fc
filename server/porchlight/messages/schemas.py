from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Query
from pydantic import Field

from porchlight.pagination import PageParams
from porchlight.schemas import NonNegativeInteger, Schema, Text

MAX_TEXT_CODE_POINTS = 2000
MAX_MENTIONS = 100


class MessageRequest(Schema):
    client_id: UUID
    referral_id: UUID
    text: Annotated[Text, Field(min_length=1, max_length=MAX_TEXT_CODE_POINTS)]
    reply_to_id: UUID | None = None
    mentions: Annotated[list[UUID], Field(max_length=MAX_MENTIONS)] | None = None


class QuotedMessage(Schema):
    id: UUID
    sequence: int
    author_id: UUID
    text: str


class MessageResponse(Schema):
    id: UUID
    client_id: UUID
    referral_id: UUID
    sequence: int
    author_id: UUID
    text: str
    reply_to_id: UUID | None
    reply_to: QuotedMessage | None
    mentions: list[UUID]
    created_at: datetime
    edited_at: datetime | None = Field(None, description="Null, since messages cannot be edited.")


class MessagePageParams(PageParams):
    since: NonNegativeInteger | None = Field(None, description="Page forward from this sequence.")
    before: NonNegativeInteger | None = Field(None, description="Page backward from this sequence.")


MessagePageQuery = Annotated[MessagePageParams, Query()]


class ReadPositionRequest(Schema):
    last_read_sequence: NonNegativeInteger


class ReadPositionResponse(Schema):
    last_read_sequence: int
    unread_count: int
    unread_notification_count: int
