"""Emails a branch's escalation address, once, about each overdue referral."""

from datetime import timedelta

import structlog
from sqlalchemy import and_, literal, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.agencies.models import Branch
from porchlight.clock import get_current_time
from porchlight.database import SessionFactory, open_transaction
from porchlight.jobs.email_texts import build_escalation_text
from porchlight.jobs.retries import compute_retry_time
from porchlight.mail import MailUnavailableError, send_email
from porchlight.notifications.models import Escalation
from porchlight.notifications.triggers import BACKFILL_AGE
from porchlight.referrals.enums import ReferralStatus
from porchlight.referrals.models import Referral
from porchlight.settings import Settings

IS_UNTAKEN = and_(Referral.status == ReferralStatus.NEW, Referral.assignee_id.is_(None))
OVERDUE_AT = Referral.received_at + Branch.response_target_minutes * literal(timedelta(minutes=1))

logger = structlog.get_logger()


async def send_next_escalation(session_factory: SessionFactory, settings: Settings) -> bool:
    """Process the escalation that has been due longest. Return False if there is none."""
    now = get_current_time()
    # The row stays locked during SMTP: only workers use it, and a crash releases it at once.
    async with open_transaction(session_factory) as db:
        result = await db.execute(
            select(Escalation, Branch)
            .join(Referral, Referral.id == Escalation.referral_id)
            .join(Branch, Branch.id == Referral.branch_id)
            .where(
                Escalation.closed_at.is_(None),
                or_(Escalation.retry_at.is_(None), Escalation.retry_at <= now),
                IS_UNTAKEN,
                now >= OVERDUE_AT,
                # A later PUT can move received_at back, which makes the referral a back-fill.
                Referral.received_at >= Escalation.created_at - BACKFILL_AGE,
                Branch.escalation_email.is_not(None),
            )
            .order_by(Escalation.retry_at.nulls_first(), Escalation.created_at)
            .limit(1)
            .with_for_update(of=Escalation, skip_locked=True)
        )
        row = result.one_or_none()
        if row is not None:
            await send_escalation(settings, escalation=row.Escalation, branch=row.Branch)
    return row is not None


async def send_escalation(settings: Settings, *, escalation: Escalation, branch: Branch) -> None:
    text = build_escalation_text(
        branch_name=branch.name, target_minutes=branch.response_target_minutes
    )
    try:
        await send_email(
            settings, to=str(branch.escalation_email), subject=text.subject, body=text.body
        )
    except MailUnavailableError as error:
        logger.exception("escalation_failed", referral_id=str(escalation.referral_id))
        escalation.retry_at = compute_retry_time(error)
    else:
        logger.info("escalation_sent", referral_id=str(escalation.referral_id))
        escalation.closed_at = get_current_time()


async def close_obsolete_escalations(db: AsyncSession) -> None:
    """Close the escalations of referrals that have left `new`, so that polls stay short.

    An assigned referral keeps its escalation, because it can become unassigned again.
    """
    await db.execute(
        update(Escalation)
        .where(
            Escalation.closed_at.is_(None),
            Escalation.referral_id == Referral.id,
            Referral.status != ReferralStatus.NEW,
        )
        .values(closed_at=get_current_time())
        .execution_options(synchronize_session=False)
    )
