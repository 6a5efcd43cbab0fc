"""Adds a message to a referral's thread."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.agencies.models import User
from porchlight.audit.models import AuditAction
from porchlight.audit.service import record_audit_event
from porchlight.clock import get_current_time
from porchlight.database import execute_statement
from porchlight.messages.errors import InvalidMentionError, InvalidReplyError
from porchlight.messages.models import Message
from porchlight.messages.queries import APPEND_MESSAGE, SELECT_ID_BY_CLIENT_ID, SELECT_MESSAGES
from porchlight.messages.schemas import MessageRequest
from porchlight.notifications.triggers import notify_message
from porchlight.rate_limits import RateLimit, consume_rate_limit
from porchlight.realtime.events import MessageCreated, publish_event
from porchlight.referrals.access import get_visible_referral
from porchlight.referrals.viewers import list_viewer_ids

MESSAGE_RATE_LIMIT = RateLimit("messages", 120, timedelta(minutes=1))


async def send_message(
    db: AsyncSession, *, user: User, request: MessageRequest, connection_id: UUID
) -> Message:
    """Store and publish the message, or return the stored one if `request.client_id` repeats.

    The event skips the socket `connection_id`, which the caller acknowledges after the commit.
    """
    # The row lock lasts until the commit, so sequences have no gaps and become visible in order.
    referral = await get_visible_referral(
        db, user=user, referral_id=request.referral_id, for_update=True
    )
    stored_message = await find_stored_message(db, author_id=user.id, request=request)
    if stored_message is not None:
        return stored_message

    await consume_rate_limit(db, MESSAGE_RATE_LIMIT, subject=user.id)
    reply_to = await get_reply_target(db, request)
    mentions = list(dict.fromkeys(request.mentions or []))
    viewer_ids = await list_viewer_ids(db, referral=referral) if reply_to or mentions else []
    if not set(mentions).issubset(viewer_ids):
        raise InvalidMentionError

    message = Message(
        id=uuid4(),
        referral_id=referral.id,
        client_id=request.client_id,
        sequence=referral.last_message_sequence + 1,
        author_id=user.id,
        text=request.text,
        reply_to_id=request.reply_to_id,
        reply_to=reply_to,
        mentions=mentions,
        created_at=get_current_time(),
    )
    await append_message(db, message)
    await record_audit_event(
        db,
        action=AuditAction.MESSAGE_SENT,
        agency_id=user.agency_id,
        user_id=user.id,
        referral_id=referral.id,
        resource_id=message.id,
    )
    await publish_event(
        db,
        MessageCreated(message_id=message.id, referral_id=referral.id, connection_id=connection_id),
    )
    await notify_message(db, message=message, viewer_ids=viewer_ids)
    return message


async def find_stored_message(
    db: AsyncSession, *, author_id: UUID, request: MessageRequest
) -> Message | None:
    """Return the message that an earlier copy of `request` stored, if any."""
    result = await execute_statement(
        db,
        SELECT_ID_BY_CLIENT_ID,
        {
            "referral_id": request.referral_id,
            "author_id": author_id,
            "client_id": request.client_id,
        },
    )
    message_id = result.scalar()
    if message_id is None:
        return None
    return await db.scalar(SELECT_MESSAGES.where(Message.id == message_id))


async def append_message(db: AsyncSession, message: Message) -> None:
    """Insert `message` as the last of its thread, and as read by its author."""
    parameters = {
        f"new_{column.key}": getattr(message, column.key) for column in Message.__table__.columns
    }
    await execute_statement(db, APPEND_MESSAGE, {**parameters, "new_user_id": message.author_id})


async def get_reply_target(db: AsyncSession, request: MessageRequest) -> Message | None:
    """Return the message that `request` quotes, if any. Raises InvalidReplyError."""
    if request.reply_to_id is None:
        return None
    message = await db.scalar(
        select(Message).filter_by(id=request.reply_to_id, referral_id=request.referral_id)
    )
    if message is None:
        raise InvalidReplyError
    return message
