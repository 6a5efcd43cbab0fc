from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from porchlight.auth.dependencies import CurrentUser
from porchlight.database import DbSession
from porchlight.pagination import Page, PageQuery
from porchlight.saved_views.schemas import (
    SavedViewOrder,
    SavedViewRequest,
    SavedViewResponse,
    SavedViewUpdate,
)
from porchlight.saved_views.service import (
    create_view,
    delete_view,
    load_views,
    reorder_views,
    update_view,
)

ViewId = Annotated[UUID, Path(alias="viewId")]

router = APIRouter(prefix="/saved-views", tags=["saved views"])


@router.get("")
async def list_saved_views(
    db: DbSession, user: CurrentUser, params: PageQuery
) -> Page[SavedViewResponse]:
    return await load_views(db, user=user, params=params)


@router.post("", status_code=201)
async def create_saved_view(
    db: DbSession, user: CurrentUser, body: SavedViewRequest
) -> SavedViewResponse:
    return SavedViewResponse.model_validate(await create_view(db, user=user, request=body))


@router.put("/order")
async def reorder_saved_views(
    db: DbSession, user: CurrentUser, body: SavedViewOrder
) -> Page[SavedViewResponse]:
    views = await reorder_views(db, user=user, ids=body.ids)
    return Page[SavedViewResponse](items=views, next_cursor=None)


@router.patch("/{viewId}")
async def update_saved_view(
    db: DbSession, user: CurrentUser, view_id: ViewId, body: SavedViewUpdate
) -> SavedViewResponse:
    view = await update_view(db, user=user, view_id=view_id, update=body)
    return SavedViewResponse.model_validate(view)


@router.delete("/{viewId}", status_code=204)
async def delete_saved_view(db: DbSession, user: CurrentUser, view_id: ViewId) -> None:
    await delete_view(db, user=user, view_id=view_id)
