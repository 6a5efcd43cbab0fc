from fastapi import APIRouter

from porchlight.auth.dependencies import CurrentUser
from porchlight.database import DbSession
from porchlight.pagination import Page, PageQuery
from porchlight.referrals.access import ReferralId
from porchlight.referrals.queries import read_referral
from porchlight.timeline.schemas import TimelineEvent
from porchlight.timeline.service import load_timeline

router = APIRouter(tags=["referrals"])


@router.get("/referrals/{referralId}/timeline", response_model_exclude_unset=True)
async def get_timeline(
    db: DbSession, user: CurrentUser, referral_id: ReferralId, params: PageQuery
) -> Page[TimelineEvent]:
    """Oldest first."""
    referral = await read_referral(db, user=user, referral_id=referral_id, section="timeline")
    return await load_timeline(db, referral=referral, params=params)
