"""Loads the child rows of many referrals in one query."""

from collections import defaultdict
from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.referrals.models import ChecklistOverride, Flag, StatusChange

ChildT = TypeVar("ChildT", ChecklistOverride, Flag, StatusChange)


async def list_children_by_referral(
    db: AsyncSession, statement: Select[ChildT], *, referral_ids: Sequence[UUID]
) -> defaultdict[UUID, list[ChildT]]:
    """Run `statement` for `referral_ids`, and group its rows without changing their order."""
    children: defaultdict[UUID, list[ChildT]] = defaultdict(list)
    is_requested = statement.selected_columns.referral_id.in_(referral_ids)
    for child in await db.scalars(statement.where(is_requested)):
        children[child.referral_id].append(child)
    return children
