"""Events between server processes. They hold IDs only, and PostgreSQL delivers them on commit."""

from collections.abc import Sequence
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.database import execute_statement

CHANNEL = "porchlight_events"
# A NOTIFY payload must stay under 8,000 bytes.
MAX_IDS_PER_EVENT = 150

NOTIFY = select(func.pg_notify(CHANNEL, bindparam("payload")))


class ReferralChanged(BaseModel):
    type: Literal["referral_changed"] = "referral_changed"
    referral_id: UUID
    # Set when the referral has just left that branch.
    previous_branch_id: UUID | None = None


class MessageCreated(BaseModel):
    type: Literal["message_created"] = "message_created"
    message_id: UUID
    referral_id: UUID
    # The socket that sent the message, which has its acknowledgement already.
    connection_id: UUID


class NotificationsCreated(BaseModel):
    type: Literal["notifications_created"] = "notifications_created"
    notification_ids: list[UUID]


class SessionEnded(BaseModel):
    type: Literal["session_ended"] = "session_ended"
    session_id: UUID


class MemberRemoved(BaseModel):
    type: Literal["member_removed"] = "member_removed"
    user_id: UUID


class MemberChanged(BaseModel):
    """The member's branches, or the settings of one of them, changed."""

    type: Literal["member_changed"] = "member_changed"
    user_id: UUID


Event = Annotated[
    ReferralChanged
    | MessageCreated
    | NotificationsCreated
    | SessionEnded
    | MemberRemoved
    | MemberChanged,
    Field(discriminator="type"),
]
EVENT_ADAPTER: TypeAdapter[Event] = TypeAdapter(Event)


def parse_event(payload: str) -> Event:
    return EVENT_ADAPTER.validate_json(payload)


async def publish_event(db: AsyncSession, event: Event) -> None:
    """Send `event` to every process when the caller's transaction commits."""
    await execute_statement(db, NOTIFY, {"payload": event.model_dump_json()})


async def publish_notifications_created(db: AsyncSession, notification_ids: Sequence[UUID]) -> None:
    """Publish any number of `notification_ids`, in as many events as they need."""
    for start in range(0, len(notification_ids), MAX_IDS_PER_EVENT):
        batch = list(notification_ids[start : start + MAX_IDS_PER_EVENT])
        await publish_event(db, NotificationsCreated(notification_ids=batch))
