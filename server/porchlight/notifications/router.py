from fastapi import APIRouter

from porchlight.auth.dependencies import CurrentUser
from porchlight.database import DbSession
from porchlight.notifications import service
from porchlight.notifications.schemas import (
    MarkNotificationsReadRequest,
    NotificationPage,
    NotificationResponse,
    UnreadCountResponse,
)
from porchlight.pagination import PageQuery

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    db: DbSession, user: CurrentUser, params: PageQuery
) -> NotificationPage:
    """List the caller's notifications, newest first."""
    notifications, next_cursor = await service.list_notifications(db, user=user, params=params)
    return NotificationPage(
        items=[NotificationResponse.model_validate(item) for item in notifications],
        next_cursor=next_cursor,
        unread_count=await service.count_unread_notifications(db, user=user),
    )


@router.post("/read")
async def mark_notifications_read(
    db: DbSession, user: CurrentUser, body: MarkNotificationsReadRequest | None = None
) -> UnreadCountResponse:
    """Mark the caller's notifications that match the body read, or all without a body."""
    conditions = service.build_filter_conditions(body or MarkNotificationsReadRequest())
    await service.mark_notifications_read(db, *conditions, user=user)
    return UnreadCountResponse(unread_count=await service.count_unread_notifications(db, user=user))
