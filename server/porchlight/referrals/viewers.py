"""The members who can see a referral, for queries that start from the referral."""

from uuid import UUID

from sqlalchemy import and_, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.agencies.models import User
from porchlight.referrals.models import Referral

# Joins users to referrals.
IS_VIEWER = and_(
    User.active, User.agency_id == Referral.agency_id, Referral.branch_id == any_(User.branch_ids)
)

SELECT_VIEWER_IDS = (
    select(User.id).join(Referral, IS_VIEWER).where(Referral.id == bindparam("referral_id"))
)


async def list_viewer_ids(db: AsyncSession, *, referral: Referral) -> list[UUID]:
    return list(await db.scalars(SELECT_VIEWER_IDS, {"referral_id": referral.id}))
