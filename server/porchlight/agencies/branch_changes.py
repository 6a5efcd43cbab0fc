"""The platform's changes to branches."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.agencies.models import DEFAULT_RESPONSE_TARGET_MINUTES, Branch, User
from porchlight.agencies.schemas import BranchRequest
from porchlight.audit.models import AuditAction
from porchlight.audit.service import record_audit_event
from porchlight.realtime.events import MemberChanged, publish_event
from porchlight.referrals.derived import recompute_branch_dates
from porchlight.upserts import assign_columns, insert_or_lock


async def resync_members(db: AsyncSession, *, branch: Branch) -> None:
    """Make the branch's phones refetch, since timers and deadlines depend on the branch."""
    user_ids = await db.scalars(
        select(User.id)
        .filter_by(agency_id=branch.agency_id, active=True)
        .where(User.branch_ids.contains([branch.id]))
    )
    for user_id in user_ids:
        await publish_event(db, MemberChanged(user_id=user_id))


async def put_branch(
    db: AsyncSession, *, agency_id: UUID, code: str, request: BranchRequest
) -> tuple[Branch, bool]:
    """Create or update the branch with `code`. Return it and whether it was created."""
    columns = request.model_dump(by_alias=False) | {
        "response_target_minutes": request.response_target_minutes
        or DEFAULT_RESPONSE_TARGET_MINUTES
    }
    branch, is_created = await insert_or_lock(
        db, Branch, key={"agency_id": agency_id, "code": code}, columns=columns
    )
    changed_names = assign_columns(branch, columns)
    if "time_zone" in changed_names:
        await recompute_branch_dates(db, branch=branch)
    if changed_names:
        await resync_members(db, branch=branch)
    if is_created or changed_names:
        await record_audit_event(
            db,
            action=AuditAction.BRANCH_CREATED if is_created else AuditAction.BRANCH_UPDATED,
            agency_id=agency_id,
            resource_id=branch.id,
        )
    return branch, is_created
