"""An agency's branches."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.agencies.models import Branch
from porchlight.errors import InvalidFieldsError

LOCK_BRANCH_BY_CODE = (
    select(Branch)
    .where(Branch.agency_id == bindparam("agency_id"), Branch.code == bindparam("code"))
    .with_for_update(read=True)
)


async def get_branch_by_code(db: AsyncSession, *, agency_id: UUID, code: str) -> Branch:
    """Return the branch, locked against changes. Raises InvalidFieldsError if there is none."""
    branch = await db.scalar(LOCK_BRANCH_BY_CODE, {"agency_id": agency_id, "code": code})
    if branch is None:
        raise InvalidFieldsError(f"branchCode: no branch has code={code!r}", fields=["branchCode"])
    return branch
