"""Emails a user about the notifications that stay unread, at most once per EMAIL_INTERVAL.

The claim commits before SMTP is contacted, so that a slow mail server holds no lock on the user.
If the worker dies after the claim, the notifications are still due when EMAIL_INTERVAL has passed.
"""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import and_, any_, bindparam, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.agencies.models import User
from porchlight.clock import get_current_time
from porchlight.database import SessionFactory, open_transaction
from porchlight.jobs.email_texts import build_unread_text
from porchlight.jobs.escalations import IS_UNTAKEN
from porchlight.jobs.retries import compute_retry_time
from porchlight.mail import MailUnavailableError, send_email
from porchlight.notifications.models import Notification, NotificationKind
from porchlight.notifications.preferences import IS_KIND_ENABLED
from porchlight.referrals.models import Referral
from porchlight.referrals.viewers import IS_VIEWER
from porchlight.settings import Settings

EMAIL_INTERVAL = timedelta(minutes=10)

NEEDS_EMAIL = and_(
    Notification.read_at.is_(None),
    User.notify_email,
    IS_KIND_ENABLED,
    IS_VIEWER,
    or_(Notification.kind != NotificationKind.NEW_REFERRAL, IS_UNTAKEN),
)

logger = structlog.get_logger()


@dataclass(frozen=True)
class Claim:
    user_id: UUID
    email: str
    previous_emailed_at: datetime | None
    # By notification ID. Empty when none of the due notifications needs an email any more.
    kinds: dict[UUID, NotificationKind]


async def send_next_unread_email(session_factory: SessionFactory, settings: Settings) -> bool:
    """Process the recipient who has been due longest. Return False if there is none."""
    async with open_transaction(session_factory) as db:
        claim = await claim_next_recipient(db)
    if claim is None:
        return False
    if not claim.kinds:
        return True

    text = build_unread_text(list(claim.kinds.values()))
    try:
        await send_email(settings, to=claim.email, subject=text.subject, body=text.body)
    except MailUnavailableError as error:
        logger.exception("unread_email_failed", user_id=str(claim.user_id))
        async with open_transaction(session_factory) as db:
            await release_claim(db, claim, retry_at=compute_retry_time(error))
    else:
        logger.info("unread_email_sent", user_id=str(claim.user_id))
        async with open_transaction(session_factory) as db:
            await set_email_due_time(db, list(claim.kinds), None)
    return True


async def claim_next_recipient(db: AsyncSession) -> Claim | None:
    """Claim a user by setting `last_emailed_at`, and drop the notifications that need no email."""
    now = get_current_time()
    user = await db.scalar(
        select(User)
        .join(Notification, Notification.user_id == User.id)
        .where(
            Notification.email_due_at <= now,
            or_(User.last_emailed_at.is_(None), User.last_emailed_at <= now - EMAIL_INTERVAL),
        )
        .order_by(Notification.email_due_at)
        .limit(1)
        .with_for_update(of=User, key_share=True, skip_locked=True)
    )
    if user is None:
        return None
    result = await db.execute(
        select(Notification.id, Notification.kind, NEEDS_EMAIL.label("needs_email"))
        .join(User, User.id == Notification.user_id)
        .join(Referral, Referral.id == Notification.referral_id)
        .where(Notification.user_id == user.id, Notification.email_due_at <= now)
    )
    rows = result.all()
    await set_email_due_time(db, [row.id for row in rows if not row.needs_email], None)
    kinds = {row.id: row.kind for row in rows if row.needs_email}
    claim = Claim(user.id, user.email, user.last_emailed_at, kinds)
    if kinds:
        user.last_emailed_at = now
    return claim


async def release_claim(db: AsyncSession, claim: Claim, *, retry_at: datetime) -> None:
    await db.execute(
        update(User).filter_by(id=claim.user_id).values(last_emailed_at=claim.previous_emailed_at)
    )
    await set_email_due_time(db, list(claim.kinds), retry_at)


async def set_email_due_time(
    db: AsyncSession, notification_ids: list[UUID], due_at: datetime | None
) -> None:
    await db.execute(
        update(Notification)
        .where(Notification.id == any_(bindparam("notification_ids", notification_ids)))
        .values(email_due_at=due_at)
        .execution_options(synchronize_session=False)
    )
