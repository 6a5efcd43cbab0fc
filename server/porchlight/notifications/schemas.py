from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from porchlight.notifications.models import NotificationKind
from porchlight.pagination import MAX_PAGE_SIZE, Page
from porchlight.referrals.enums import ReferralStatus, ServiceLine
from porchlight.schemas import Schema


class NotificationEvent(Schema):
    """A notification without patient data, as the socket sends it."""

    id: UUID
    user_id: UUID
    kind: NotificationKind
    referral_id: UUID
    message_id: UUID | None
    message_sequence: int | None
    actor_id: UUID | None
    to_status: ReferralStatus | None
    read_at: datetime | None
    created_at: datetime


class NotificationReferral(Schema):
    external_id: str
    patient_first: str
    patient_last: str
    source_facility: str
    service_line: ServiceLine


class NotificationResponse(NotificationEvent):
    referral: NotificationReferral
    message_preview: str | None


class NotificationPage(Page[NotificationResponse]):
    unread_count: int


class MarkNotificationsReadRequest(Schema):
    """Filters, combined with AND. An empty body selects every notification."""

    ids: Annotated[list[UUID], Field(max_length=MAX_PAGE_SIZE)] | None = None
    referral_id: UUID | None = None
    kinds: set[NotificationKind] | None = None


class UnreadCountResponse(Schema):
    unread_count: int


class PushPayload(Schema):
    title: str
    referral_id: UUID
    message_id: UUID | None
