from fastapi import APIRouter

from porchlight.auth.dependencies import CurrentUser
from porchlight.database import DbSession
from porchlight.intake_warnings.schemas import IntakeWarning
from porchlight.intake_warnings.service import list_warnings_by_referral
from porchlight.pagination import Page
from porchlight.referrals.access import ReferralId
from porchlight.referrals.queries import read_referral

router = APIRouter(tags=["referrals"])


@router.get("/referrals/{referralId}/warnings")
async def list_warnings(
    db: DbSession, user: CurrentUser, referral_id: ReferralId
) -> Page[IntakeWarning]:
    """Always one page."""
    referral = await read_referral(db, user=user, referral_id=referral_id, section="warnings")
    warnings = await list_warnings_by_referral(db, user=user, referrals=[referral])
    return Page[IntakeWarning](items=warnings[referral_id], next_cursor=None)
