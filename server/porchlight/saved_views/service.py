"""A user's saved searches. At most one is the default, and positions count from 0."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.agencies.models import User
from porchlight.audit.models import AuditAction
from porchlight.audit.service import record_audit_event
from porchlight.errors import ApiError, InvalidFieldsError, NotFoundError
from porchlight.pagination import Page, PageParams, fetch_page
from porchlight.saved_views.models import SavedView
from porchlight.saved_views.schemas import (
    MAX_SAVED_VIEW_COUNT,
    SavedViewRequest,
    SavedViewResponse,
    SavedViewUpdate,
)
from porchlight.schemas import NonNegativeInteger
from porchlight.upserts import assign_columns

POSITION_CURSOR = TypeAdapter(tuple[NonNegativeInteger, UUID])


class SavedViewLimitError(ApiError):
    status_code = 422
    code = "saved_view_limit"
    message = f"A user can have at most {MAX_SAVED_VIEW_COUNT} saved views."


async def load_views(
    db: AsyncSession, *, user: User, params: PageParams
) -> Page[SavedViewResponse]:
    views, next_cursor = await fetch_page(
        db,
        select(SavedView).filter_by(user_id=user.id),
        params=params,
        order_by=[SavedView.position, SavedView.id],
        cursor_type=POSITION_CURSOR,
    )
    return Page[SavedViewResponse](items=views, next_cursor=next_cursor)


async def create_view(db: AsyncSession, *, user: User, request: SavedViewRequest) -> SavedView:
    views = await lock_views(db, user=user)
    if len(views) >= MAX_SAVED_VIEW_COUNT:
        raise SavedViewLimitError
    view = SavedView(id=uuid4(), user_id=user.id, position=len(views))
    apply_fields(view, fields=request, views=views)
    db.add(view)
    await record_view_event(db, AuditAction.SAVED_VIEW_CREATED, user=user, view_id=view.id)
    return view


async def update_view(
    db: AsyncSession, *, user: User, view_id: UUID, update: SavedViewUpdate
) -> SavedView:
    views = await lock_views(db, user=user)
    view = get_view(views, view_id)
    apply_fields(view, fields=update, views=views)
    await record_view_event(db, AuditAction.SAVED_VIEW_UPDATED, user=user, view_id=view_id)
    return view


async def delete_view(db: AsyncSession, *, user: User, view_id: UUID) -> None:
    views = await lock_views(db, user=user)
    await db.delete(get_view(views, view_id))
    set_positions([view for view in views if view.id != view_id])
    await record_view_event(db, AuditAction.SAVED_VIEW_DELETED, user=user, view_id=view_id)


async def reorder_views(db: AsyncSession, *, user: User, ids: Sequence[UUID]) -> list[SavedView]:
    """Raises InvalidFieldsError unless `ids` holds each of the user's views once."""
    views = await lock_views(db, user=user)
    if sorted(ids) != sorted(view.id for view in views):
        raise InvalidFieldsError("ids: expected the ID of each saved view once", fields=["ids"])
    ordered_views = [get_view(views, view_id) for view_id in ids]
    set_positions(ordered_views)
    await record_view_event(db, AuditAction.SAVED_VIEWS_REORDERED, user=user, view_id=None)
    return ordered_views


async def lock_views(db: AsyncSession, *, user: User) -> Sequence[SavedView]:
    """Return the views of `user` in order. The lock on the user's row also covers insertions."""
    await db.execute(select(User.id).filter_by(id=user.id).with_for_update(key_share=True))
    statement = select(SavedView).filter_by(user_id=user.id).order_by(SavedView.position)
    return (await db.scalars(statement)).all()


def get_view(views: Sequence[SavedView], view_id: UUID) -> SavedView:
    for view in views:
        if view.id == view_id:
            return view
    raise NotFoundError


def apply_fields(
    view: SavedView, *, fields: SavedViewRequest | SavedViewUpdate, views: Sequence[SavedView]
) -> None:
    """Copy the non-null `fields` to `view`. A new default replaces the one among `views`."""
    if fields.is_default:
        for other_view in views:
            other_view.is_default = False
    assign_columns(view, fields.model_dump(mode="json", by_alias=False, exclude_none=True))


def set_positions(views: Sequence[SavedView]) -> None:
    for position, view in enumerate(views):
        view.position = position


async def record_view_event(
    db: AsyncSession, action: AuditAction, *, user: User, view_id: UUID | None
) -> None:
    await record_audit_event(
        db, action=action, agency_id=user.agency_id, user_id=user.id, resource_id=view_id
    )
