"""Turns events into frames for this process's sockets.

Recipients come from the database at delivery time. The number of queries depends on the kinds of
event in a batch, not on the number of sockets.
"""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.messages.queries import SELECT_MESSAGES_BY_ID
from porchlight.messages.schemas import MessageResponse
from porchlight.notifications.push import build_push_payload
from porchlight.notifications.schemas import NotificationEvent
from porchlight.realtime import recipients
from porchlight.realtime.connection import CloseCode, Connection
from porchlight.realtime.events import (
    Event,
    MemberChanged,
    MemberRemoved,
    MessageCreated,
    NotificationsCreated,
    ReferralChanged,
    SessionEnded,
)
from porchlight.realtime.registry import ConnectionRegistry
from porchlight.realtime.schemas import (
    NewMessageFrame,
    NewNotificationFrame,
    ReferralChangedFrame,
    ResyncFrame,
)
from porchlight.schemas import Schema


def broadcast_frame(connections: Iterable[Connection], frame: Schema) -> None:
    frame_text = frame.model_dump_json()
    for connection in connections:
        connection.send(frame_text)


async def deliver_events(
    db: AsyncSession, registry: ConnectionRegistry, events: Sequence[Event]
) -> None:
    """Deliver `events`. Messages keep their order, and precede the notifications they cause."""
    changes: list[ReferralChanged] = []
    messages: list[MessageCreated] = []
    notification_ids: list[UUID] = []
    for event in events:
        match event:
            case ReferralChanged():
                changes.append(event)
            case MessageCreated():
                messages.append(event)
            case NotificationsCreated():
                notification_ids += event.notification_ids
            case MemberChanged():
                broadcast_frame(registry.list_by_user(event.user_id), ResyncFrame())
            case MemberRemoved():
                for connection in registry.list_by_user(event.user_id):
                    connection.close(CloseCode.ACCESS_ENDED)
            case SessionEnded():
                for connection in registry.list_by_sessions([event.session_id]):
                    connection.close(CloseCode.SESSION_EXPIRED)
    await deliver_referral_changes(db, registry, changes)
    await deliver_messages(db, registry, messages)
    await deliver_notifications(db, registry, notification_ids)


async def deliver_referral_changes(
    db: AsyncSession, registry: ConnectionRegistry, events: Sequence[ReferralChanged]
) -> None:
    viewers = await recipients.list_viewer_sessions(db, {event.referral_id for event in events})
    for event in events:
        session_ids = set(viewers.get(event.referral_id, ()))
        if event.previous_branch_id is not None:
            # Their refetch gets a 404, which drops the referral from the app.
            session_ids |= await recipients.list_valid_sessions(
                db, registry.list_session_ids(), branch_id=event.previous_branch_id
            )
        frame = ReferralChangedFrame(referral_id=event.referral_id)
        broadcast_frame(registry.list_by_sessions(session_ids), frame)


async def deliver_messages(
    db: AsyncSession, registry: ConnectionRegistry, events: Sequence[MessageCreated]
) -> None:
    viewers = await recipients.list_viewer_sessions(db, {event.referral_id for event in events})
    connections_by_message = {
        event.message_id: [
            connection
            for connection in registry.list_by_sessions(viewers.get(event.referral_id, ()))
            if connection.id != event.connection_id
        ]
        for event in events
    }
    if not any(connections_by_message.values()):
        return
    parameters = {"message_ids": list(connections_by_message)}
    for message in await db.scalars(SELECT_MESSAGES_BY_ID, parameters):
        frame = NewMessageFrame(message=MessageResponse.model_validate(message))
        broadcast_frame(connections_by_message[message.id], frame)


async def deliver_notifications(
    db: AsyncSession, registry: ConnectionRegistry, notification_ids: list[UUID]
) -> None:
    rows = await recipients.list_notification_sessions(
        db, notification_ids, session_ids=registry.list_session_ids()
    )
    for notification, is_kind_enabled, session_id in rows:
        frame = NewNotificationFrame(
            notification=NotificationEvent.model_validate(notification),
            push=build_push_payload(notification) if is_kind_enabled else None,
        )
        broadcast_frame(registry.list_by_sessions([session_id]), frame)
