"""The platform's changes to members."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.agencies.models import Branch, PushToken, User
from porchlight.agencies.schemas import MemberRequest
from porchlight.agencies.service import find_agency_id
from porchlight.audit.models import AuditAction
from porchlight.audit.service import record_audit_event
from porchlight.auth.models import SignInCode, UserSession
from porchlight.errors import InvalidFieldsError, NotFoundError
from porchlight.realtime.events import MemberChanged, MemberRemoved, publish_event
from porchlight.referrals.assignment import unassign_open_referrals
from porchlight.upserts import assign_columns, insert_or_lock


async def resolve_branch_ids(db: AsyncSession, *, agency_id: UUID, codes: list[str]) -> list[UUID]:
    """Return the IDs of the branches with `codes`, in an order that `codes` does not affect."""
    rows = await db.execute(
        select(Branch.code, Branch.id)
        .where(Branch.agency_id == agency_id, Branch.code.in_(codes))
        .order_by(Branch.code)
    )
    ids_by_code = dict(rows.all())
    if unknown_codes := sorted(set(codes) - ids_by_code.keys()):
        message = f"branchCodes: no branch has a code in {unknown_codes}"
        raise InvalidFieldsError(message, fields=["branchCodes"])
    return list(ids_by_code.values())


async def put_member(
    db: AsyncSession, *, agency_id: UUID, email: str, request: MemberRequest
) -> tuple[User, bool]:
    """Create, update or reactivate the member. Return them and whether they were created."""
    if await find_agency_id(db, email=email) != agency_id:
        raise InvalidFieldsError("email: the domain is not one of the agency's", fields=["email"])
    columns = {
        "display_name": request.display_name,
        "role": request.role,
        "branch_ids": await resolve_branch_ids(db, agency_id=agency_id, codes=request.branch_codes),
        "active": True,
    }
    user, is_created = await insert_or_lock(
        db, User, key={"agency_id": agency_id, "email": email}, columns=columns
    )
    previous_branch_ids = set(user.branch_ids)
    changed_names = assign_columns(user, columns)
    if "branch_ids" in changed_names:
        lost_branch_ids = previous_branch_ids - set(user.branch_ids)
        await unassign_open_referrals(db, user=user, branch_ids=lost_branch_ids)
        await publish_event(db, MemberChanged(user_id=user.id))
    if is_created or changed_names:
        await record_audit_event(
            db,
            action=AuditAction.MEMBER_CREATED if is_created else AuditAction.MEMBER_UPDATED,
            agency_id=agency_id,
            resource_id=user.id,
            details={"role": user.role, "branchIds": user.branch_ids},
        )
    return user, is_created


async def remove_member(db: AsyncSession, *, agency_id: UUID, email: str) -> None:
    """End the member's access. Nothing that is deleted here returns if they are added again."""
    user = await db.scalar(
        select(User).filter_by(agency_id=agency_id, email=email).with_for_update(key_share=True)
    )
    if user is None:
        raise NotFoundError
    if not user.active:
        return
    user.active = False
    # Sessions before codes, as in delete_expired_credentials, so that the two cannot deadlock.
    await db.execute(delete(UserSession).filter_by(user_id=user.id))
    await db.execute(delete(SignInCode).filter_by(email=email))
    await db.execute(delete(PushToken).filter_by(user_id=user.id))
    await unassign_open_referrals(db, user=user, branch_ids=user.branch_ids)
    await publish_event(db, MemberRemoved(user_id=user.id))
    await record_audit_event(
        db, action=AuditAction.MEMBER_REMOVED, agency_id=agency_id, resource_id=user.id
    )
