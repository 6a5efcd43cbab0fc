"""The steps that the platform's idempotent PUT routes share."""

from collections.abc import Mapping
from typing import TypeVar

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.orm import Base

RowT = TypeVar("RowT", bound=Base)


async def insert_or_lock(
    db: AsyncSession, model: type[RowT], *, key: Mapping[str, object], columns: Mapping[str, object]
) -> tuple[RowT, bool]:
    """Insert a row, or lock the one that has `key`. Return it and whether it was inserted."""
    inserted = await db.scalar(
        insert(model).values(**key, **columns).on_conflict_do_nothing().returning(model)
    )
    if inserted is not None:
        return inserted, True
    existing = await db.scalars(select(model).filter_by(**key).with_for_update(key_share=True))
    return existing.one(), False


def assign_columns(row: Base, columns: Mapping[str, object]) -> list[str]:
    """Set `columns` on `row`, and return the names of those whose value changed."""
    changed_names = [name for name, value in columns.items() if getattr(row, name) != value]
    for name in changed_names:
        setattr(row, name, columns[name])
    return changed_names
