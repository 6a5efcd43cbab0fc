"""Email reads for callers that have already checked the referrals' visibility."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.emails.models import ReferralEmail
from porchlight.emails.schemas import EmailSummary

SELECT_EMAIL_SUMMARIES = (
    select(*(getattr(ReferralEmail, name) for name in EmailSummary.model_fields))
    .where(ReferralEmail.referral_id == any_(bindparam("referral_ids")))
    .order_by(ReferralEmail.sent_at.desc(), ReferralEmail.id.desc())
)


async def list_email_summaries_by_referral(
    db: AsyncSession, *, referral_ids: Collection[UUID]
) -> defaultdict[UUID, list[EmailSummary]]:
    """Return each referral's emails without their bodies, newest first, in one query."""
    summaries = defaultdict(list)
    for row in await db.execute(SELECT_EMAIL_SUMMARIES, {"referral_ids": list(referral_ids)}):
        summaries[row.referral_id].append(EmailSummary.model_validate(row._asdict()))
    return summaries
