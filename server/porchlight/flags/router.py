from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, status
from sqlalchemy import select

from porchlight.auth.dependencies import CurrentUser
from porchlight.database import DbSession
from porchlight.flags.schemas import FlagRequest, FlagResponse
from porchlight.flags.service import close_flag, open_flag
from porchlight.pagination import Page, PageQuery, fetch_page
from porchlight.referrals.access import ReferralId
from porchlight.referrals.models import Flag
from porchlight.referrals.queries import read_referral

router = APIRouter(tags=["flags"])


@router.get("/referrals/{referralId}/flags")
async def list_flags(
    db: DbSession, user: CurrentUser, referral_id: ReferralId, params: PageQuery
) -> Page[FlagResponse]:
    """Open and resolved flags, newest first."""
    await read_referral(db, user=user, referral_id=referral_id, section="flags")
    flags, next_cursor = await fetch_page(
        db,
        select(Flag).filter_by(referral_id=referral_id),
        params=params,
        order_by=[Flag.created_at, Flag.id],
        descending=True,
    )
    return Page[FlagResponse](items=flags, next_cursor=next_cursor)


@router.post("/referrals/{referralId}/flags", status_code=status.HTTP_201_CREATED)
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
