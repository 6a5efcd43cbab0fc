from fastapi import APIRouter

from porchlight.auth.dependencies import CurrentUser
from porchlight.database import DbSession
from porchlight.messages import reading
from porchlight.messages.schemas import (
    MessagePageQuery,
    MessageResponse,
    ReadPositionRequest,
    ReadPositionResponse,
)
from porchlight.pagination import Page
from porchlight.referrals.access import ReferralId

router = APIRouter(prefix="/referrals/{referralId}/messages", tags=["messages"])


@router.get("")
async def list_messages(
    db: DbSession, user: CurrentUser, referral_id: ReferralId, params: MessagePageQuery
) -> Page[MessageResponse]:
    """List a thread in ascending order: after `since`, before `before`, or its latest page."""
    messages, next_cursor = await reading.list_messages(
        db, user=user, referral_id=referral_id, params=params
    )
    items = [MessageResponse.model_validate(message) for message in messages]
    return Page[MessageResponse](items=items, next_cursor=next_cursor)


@router.post("/read")
async def mark_thread_read(
    db: DbSession, user: CurrentUser, referral_id: ReferralId, body: ReadPositionRequest
) -> ReadPositionResponse:
    """Mark the messages up to `lastReadSequence` read, with their notifications."""
    return await reading.mark_thread_read(
        db, user=user, referral_id=referral_id, sequence=body.last_read_sequence
    )
