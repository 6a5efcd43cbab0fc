"""Pages of a referral's thread, and how far each user has read it."""

from collections.abc import Sequence
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.agencies.models import User
from porchlight.audit.models import AuditAction
from porchlight.audit.service import record_audit_event
from porchlight.database import execute_statement, force_custom_plans
from porchlight.messages.models import Message
from porchlight.messages.queries import ADVANCE_READ_POSITION, SELECT_MESSAGES
from porchlight.messages.schemas import MessagePageParams, ReadPositionResponse
from porchlight.notifications.models import Notification
from porchlight.notifications.service import count_unread_notifications, mark_notifications_read
from porchlight.pagination import decode_cursor, split_page
from porchlight.referrals.access import get_visible_referral
from porchlight.schemas import NonNegativeInteger

# The `since` and `before` of the next page.
Bounds = tuple[NonNegativeInteger | None, NonNegativeInteger | None]
MESSAGE_CURSOR: TypeAdapter[Bounds] = TypeAdapter(Bounds)


async def list_messages(
    db: AsyncSession, *, user: User, referral_id: UUID, params: MessagePageParams
) -> tuple[Sequence[Message], str | None]:
    """Return an ascending page and the next cursor. It pages backward unless `since` is set."""
    await get_visible_referral(db, user=user, referral_id=referral_id)
    since, before = params.since, params.before
    if params.cursor:
        since, before = decode_cursor(params.cursor, MESSAGE_CURSOR)

    statement = SELECT_MESSAGES.where(Message.referral_id == referral_id).limit(params.limit + 1)
    if before is not None:
        statement = statement.where(Message.sequence < before)
    if since is None:
        statement = statement.order_by(Message.sequence.desc())
    else:
        statement = statement.where(Message.sequence > since).order_by(Message.sequence)
    await force_custom_plans(db)
    messages, next_cursor = split_page(
        (await db.scalars(statement)).all(),
        limit=params.limit,
        get_sort_key=lambda last: (
            (None, last.sequence) if since is None else (last.sequence, before)
        ),
    )

    await record_audit_event(
        db,
        action=AuditAction.MESSAGES_READ,
        agency_id=user.agency_id,
        user_id=user.id,
        referral_id=referral_id,
    )
    return sorted(messages, key=lambda message: message.sequence), next_cursor


async def mark_thread_read(
    db: AsyncSession, *, user: User, referral_id: UUID, sequence: int
) -> ReadPositionResponse:
    """Mark the messages up to `sequence` read, with their reply and mention notifications."""
    referral = await get_visible_referral(db, user=user, referral_id=referral_id)
    result = await execute_statement(
        db,
        ADVANCE_READ_POSITION,
        {
            "new_user_id": user.id,
            "new_referral_id": referral.id,
            "new_sequence": min(sequence, referral.last_message_sequence),
        },
    )
    last_read_sequence = result.scalar_one()
    await mark_notifications_read(
        db,
        Notification.referral_id == referral.id,
        Notification.message_sequence <= last_read_sequence,
        user=user,
    )
    return ReadPositionResponse(
        last_read_sequence=last_read_sequence,
        # A message that the user sent since `referral` was loaded is already in the position.
        unread_count=max(0, referral.last_message_sequence - last_read_sequence),
        unread_notification_count=await count_unread_notifications(db, user=user),
    )
