from fastapi import APIRouter

from porchlight.auth.dependencies import CurrentUser
from porchlight.database import DbSession
from porchlight.emails import service
from porchlight.emails.schemas import EmailResponse
from porchlight.pagination import Page, PageQuery
from porchlight.referrals.access import ReferralId

router = APIRouter(tags=["emails"])


@router.get("/referrals/{referralId}/emails")
async def list_emails(
    db: DbSession, user: CurrentUser, referral_id: ReferralId, params: PageQuery
) -> Page[EmailResponse]:
    """List the referral's emails, newest first."""
    return await service.list_emails(db, user=user, referral_id=referral_id, params=params)
