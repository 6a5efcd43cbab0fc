from fastapi import APIRouter

from porchlight.auth.dependencies import CurrentUser
from porchlight.database import DbSession
from porchlight.pagination import Page
from porchlight.referrals.schemas import ReferralSummary
from porchlight.search.schemas import SearchRequest
from porchlight.search.service import find_referrals

router = APIRouter(tags=["referrals"])


@router.post("/referrals/search")
async def search_referrals(
    db: DbSession, user: CurrentUser, body: SearchRequest | None = None
) -> Page[ReferralSummary]:
    """The inbox is an empty search. The request has a body to keep patient names out of URLs."""
    return await find_referrals(db, user=user, request=body or SearchRequest())
