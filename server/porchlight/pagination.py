"""Keyset pagination. A cursor holds the sort key of the last item of the previous page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from porchlight.database import force_custom_plans
from porchlight.errors import InvalidFieldsError
from porchlight.schemas import Instant, Schema, Text

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200

ItemT = TypeVar("ItemT")
KeyT = TypeVar("KeyT")

INSTANT_CURSOR: TypeAdapter[tuple[Instant, UUID]] = TypeAdapter(tuple[Instant, UUID])


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class PageParams(Schema):
    cursor: Annotated[Text, Field(max_length=2000)] | None = None
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


PageQuery = Annotated[PageParams, Query()]


def encode_cursor(sort_key: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(sort_key)).decode()


def decode_cursor(cursor: str, cursor_type: TypeAdapter[KeyT]) -> KeyT:
    """Return the sort key in `cursor`. Raises InvalidFieldsError unless it is a `cursor_type`."""
    try:
        return cursor_type.validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        message = "cursor: expected a nextCursor of this list"
        raise InvalidFieldsError(message, fields=["cursor"]) from None


def split_page(
    rows: Sequence[ItemT], *, limit: int, get_sort_key: Callable[[ItemT], Sequence[object]]
) -> tuple[list[ItemT], str | None]:
    """Split up to `limit + 1` rows into a page and the cursor of the next one."""
    items = list(rows[:limit])
    return items, encode_cursor(get_sort_key(items[-1])) if len(rows) > limit else None


async def fetch_page(
    db: AsyncSession,
    statement: Select[ItemT],
    *,
    params: PageParams,
    order_by: Sequence[InstrumentedAttribute[Any]],
    cursor_type: TypeAdapter[Any] = INSTANT_CURSOR,
    descending: bool = False,
) -> tuple[list[ItemT], str | None]:
    """Return a page of entities and the next cursor. `order_by` must be unique and not null."""
    if params.cursor:
        sort_key = tuple_(*order_by)
        last_key = decode_cursor(params.cursor, cursor_type)
        statement = statement.where(sort_key < last_key if descending else sort_key > last_key)
    ordering = [column.desc() if descending else column.asc() for column in order_by]
    await force_custom_plans(db)
    rows = await db.scalars(statement.order_by(*ordering).limit(params.limit + 1))
    return split_page(
        rows.all(),
        limit=params.limit,
        get_sort_key=lambda row: [getattr(row, column.key) for column in order_by],
    )
