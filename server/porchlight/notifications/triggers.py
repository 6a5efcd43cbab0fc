"""Who is notified of each event. Call these inside the transaction of the event."""

from collections.abc import Collection, Mapping
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.agencies.models import User
from porchlight.clock import get_current_time
from porchlight.database import execute_statement
from porchlight.messages.models import Message
from porchlight.notifications.models import Escalation, Notification, NotificationKind
from porchlight.realtime.events import publish_notifications_created
from porchlight.referrals.enums import ReferralStatus
from porchlight.referrals.models import Referral
from porchlight.referrals.viewers import SELECT_VIEWER_IDS, list_viewer_ids

BACKFILL_AGE = timedelta(hours=24)
EMAIL_DELAY = timedelta(minutes=1)

INSERT_ESCALATION = insert(Escalation)
INSERT_NOTIFICATION = insert(Notification)


def is_backfill(referral: Referral) -> bool:
    return get_current_time() - referral.received_at > BACKFILL_AGE


async def notify_new_referral(db: AsyncSession, *, referral: Referral) -> None:
    """Notify the branch's members and schedule the escalation, unless `referral` is a back-fill."""
    if is_backfill(referral):
        return
    viewer_ids = await list_viewer_ids(db, referral=referral)
    await execute_statement(db, INSERT_ESCALATION, {"referral_id": referral.id})
    await create_notifications(
        db, kinds=dict.fromkeys(viewer_ids, NotificationKind.NEW_REFERRAL), referral_id=referral.id
    )


async def notify_branch_move(
    db: AsyncSession, *, referral: Referral, previous_branch_id: UUID
) -> None:
    """Announce a new, unassigned `referral` to the members who could not see it before its move."""
    if referral.status != ReferralStatus.NEW or referral.assignee_id or is_backfill(referral):
        return
    viewer_ids = await db.scalars(
        SELECT_VIEWER_IDS.where(~User.branch_ids.contains([previous_branch_id])),
        {"referral_id": referral.id},
    )
    await create_notifications(
        db, kinds=dict.fromkeys(viewer_ids, NotificationKind.NEW_REFERRAL), referral_id=referral.id
    )


async def notify_status_change(db: AsyncSession, *, referral: Referral, actor_id: UUID) -> None:
    """Notify the assignee that `actor_id` changed `referral` to its current status."""
    if referral.assignee_id is None or referral.assignee_id == actor_id:
        return
    if referral.assignee_id in await list_viewer_ids(db, referral=referral):
        await create_notifications(
            db,
            kinds={referral.assignee_id: NotificationKind.STATUS},
            referral_id=referral.id,
            actor_id=actor_id,
            to_status=referral.status,
        )


async def notify_message(
    db: AsyncSession, *, message: Message, viewer_ids: Collection[UUID]
) -> None:
    """Notify the mentioned users and the quoted author. A user who is both gets the reply."""
    kinds = dict.fromkeys(message.mentions, NotificationKind.MENTION)
    if message.reply_to is not None and message.reply_to.author_id in viewer_ids:
        kinds[message.reply_to.author_id] = NotificationKind.REPLY
    kinds.pop(message.author_id, None)
    await create_notifications(
        db,
        kinds=kinds,
        referral_id=message.referral_id,
        actor_id=message.author_id,
        message_id=message.id,
        message_sequence=message.sequence,
    )


async def create_notifications(
    db: AsyncSession, *, kinds: Mapping[UUID, NotificationKind], **columns: object
) -> None:
    """Insert and publish one notification for each user ID in `kinds`, with shared `columns`."""
    if not kinds:
        return
    now = get_current_time()
    notification_ids = [uuid4() for _ in kinds]
    await execute_statement(
        db,
        INSERT_NOTIFICATION,
        [
            {
                "id": notification_id,
                "user_id": user_id,
                "kind": kind,
                "created_at": now,
                "email_due_at": None if kind is NotificationKind.STATUS else now + EMAIL_DELAY,
                **columns,
            }
            for notification_id, (user_id, kind) in zip(
                notification_ids, kinds.items(), strict=True
            )
        ],
    )
    await publish_notifications_created(db, notification_ids)
