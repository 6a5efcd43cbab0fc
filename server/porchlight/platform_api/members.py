from fastapi import APIRouter, Response

from porchlight.agencies import member_changes
from porchlight.agencies.api_keys import CurrentAgency
from porchlight.agencies.schemas import MemberRequest, UserResponse
from porchlight.database import DbSession
from porchlight.schemas import EmailAddress

router = APIRouter()


@router.put("/members/{email}", responses={201: {"model": UserResponse}})
async def put_member(
    db: DbSession,
    agency: CurrentAgency,
    email: EmailAddress,
    body: MemberRequest,
    response: Response,
) -> UserResponse:
    """Create (201) or replace (200) a member. A removed member is reactivated."""
    user, is_created = await member_changes.put_member(
        db, agency_id=agency.id, email=email, request=body
    )
    response.status_code = 201 if is_created else 200
    return UserResponse.model_validate(user)


@router.delete("/members/{email}", status_code=204)
async def remove_member(db: DbSession, agency: CurrentAgency, email: EmailAddress) -> None:
    """End a member's sessions and unassign their open referrals. History keeps their name."""
    await member_changes.remove_member(db, agency_id=agency.id, email=email)
