from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from porchlight.auth.dependencies import CurrentUser
from porchlight.database import DbSession
from porchlight.flags.schemas import FlagRequest, FlagResponse
from porchlight.flags.service import close_flag, load_flags, open_flag
from porchlight.pagination import Page, PageQuery
from porchlight.referrals.access import ReferralId
from porchlight.referrals.queries import read_referral

router = APIRouter(tags=["flags"])


@router.get("/referrals/{referralId}/flags")
async def list_flags(
    db: DbSession, user: CurrentUser, referral_id: ReferralId, params: PageQuery
) -> Page[FlagResponse]:
    """Open and resolved flags, newest first."""
    await read_referral(db, user=user, referral_id=referral_id, section="flags")
    return await load_flags(db, referral_id=referral_id, params=params)


@router.post("/referrals/{referralId}/flags", status_code=201)
async def create_flag(
    db: DbSession, user: CurrentUser, referral_id: ReferralId, body: FlagRequest
) -> FlagResponse:
    flag = await open_flag(db, user=user, referral_id=referral_id, request=body)
    return FlagResponse.model_validate(flag)


@router.post("/flags/{flagId}/resolve")
async def resolve_flag(
    db: DbSession, user: CurrentUser, flag_id: Annotated[UUID, Path(alias="flagId")]
) -> FlagResponse:
    return FlagResponse.model_validate(await close_flag(db, user=user, flag_id=flag_id))
