from fastapi import APIRouter

from porchlight.auth.dependencies import CurrentUser
from porchlight.checklist.schemas import Checklist, OverrideRequest
from porchlight.checklist.service import load_checklist, set_override
from porchlight.database import DbSession
from porchlight.referrals.access import ReferralId
from porchlight.referrals.enums import ChecklistKey
from porchlight.referrals.queries import get_visible_detail, read_referral

router = APIRouter(prefix="/referrals/{referralId}/checklist", tags=["checklist"])


@router.get("")
async def get_checklist(db: DbSession, user: CurrentUser, referral_id: ReferralId) -> Checklist:
    referral = await read_referral(db, user=user, referral_id=referral_id, section="checklist")
    return await load_checklist(db, referral=referral)


@router.put("/{key}")
async def put_checklist_override(
    db: DbSession,
    user: CurrentUser,
    referral_id: ReferralId,
    key: ChecklistKey,
    body: OverrideRequest,
) -> Checklist:
    await set_override(db, user=user, referral_id=referral_id, key=key, state=body.override)
    referral = await get_visible_detail(db, user=user, referral_id=referral_id)
    return await load_checklist(db, referral=referral)
