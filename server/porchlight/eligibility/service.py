"""The result of the platform's latest insurance check."""

from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.audit.models import AuditAction
from porchlight.eligibility.schemas import EligibilityRequest
from porchlight.referrals.changes import record_referral_change
from porchlight.referrals.models import Eligibility, Referral
from porchlight.referrals.normalization import build_member_match_key
from porchlight.upserts import assign_columns


async def save_eligibility(
    db: AsyncSession, *, referral: Referral, request: EligibilityRequest
) -> tuple[Eligibility, bool]:
    """Replace the eligibility of a locked `referral`. Also return whether it is the first."""
    existing = await db.get(Eligibility, referral.id)
    eligibility = existing or Eligibility(referral_id=referral.id)
    match_key = build_member_match_key(payer=request.payer, member_id=request.member_id)
    if assign_columns(eligibility, {**dict(request), "member_match_key": match_key}):
        db.add(eligibility)
        await record_referral_change(
            db, referral, action=AuditAction.ELIGIBILITY_UPDATED, user_id=None
        )
    return eligibility, existing is None
