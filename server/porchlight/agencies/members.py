"""Reads an agency's members."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.agencies.models import Branch, User
from porchlight.agencies.schemas import UserResponse
from porchlight.auth.errors import AccessEndedError
from porchlight.pagination import Page, PageParams, fetch_page
from porchlight.schemas import Name

NAME_CURSOR: TypeAdapter[tuple[Name, UUID]] = TypeAdapter(tuple[Name, UUID])


async def find_member(db: AsyncSession, *, agency_id: UUID, email: str) -> User | None:
    """Return the agency's member with `email`, active or removed."""
    return await db.scalar(select(User).filter_by(agency_id=agency_id, email=email))


async def lock_active_member(db: AsyncSession, user: User) -> None:
    """Make a removal of `user` wait for this transaction. Raises AccessEndedError if it is done."""
    if not await db.scalar(select(User.active).filter_by(id=user.id).with_for_update(read=True)):
        raise AccessEndedError


async def lock_branch_members(db: AsyncSession, *, branch: Branch) -> list[UUID]:
    """Return the IDs of the branch's active members, locked against removal and branch changes."""
    user_ids = await db.scalars(
        select(User.id)
        .filter_by(agency_id=branch.agency_id, active=True)
        .where(User.branch_ids.contains([branch.id]))
        .order_by(User.id)
        .with_for_update(read=True)
    )
    return list(user_ids)


async def list_members(
    db: AsyncSession, *, agency_id: UUID, params: PageParams
) -> Page[UserResponse]:
    users, next_cursor = await fetch_page(
        db,
        select(User).filter_by(agency_id=agency_id),
        params=params,
        order_by=[User.display_name, User.id],
        cursor_type=NAME_CURSOR,
    )
    items = [UserResponse.model_validate(user) for user in users]
    return Page[UserResponse](items=items, next_cursor=next_cursor)
