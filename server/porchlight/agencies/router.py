from typing import Annotated

from fastapi import APIRouter, Path

from porchlight.agencies import account, members
from porchlight.agencies.schemas import (
    AccountResponse,
    NotificationSettings,
    NotificationSettingsRequest,
    UserResponse,
)
from porchlight.agencies.service import describe_agency
from porchlight.auth.dependencies import CurrentUser
from porchlight.database import DbSession
from porchlight.pagination import Page, PageQuery
from porchlight.schemas import Text

router = APIRouter(tags=["account"])

PushTokenPath = Annotated[Text, Path(min_length=1, max_length=512)]


@router.get("/me")
async def get_account(db: DbSession, user: CurrentUser) -> AccountResponse:
    return AccountResponse(
        user=UserResponse.model_validate(user),
        agency=await describe_agency(db, agency_id=user.agency_id),
        notification_settings=account.get_notification_settings(user),
    )


@router.patch("/me/notification-settings")
async def update_notification_settings(
    db: DbSession, user: CurrentUser, body: NotificationSettingsRequest
) -> NotificationSettings:
    await account.update_notification_settings(db, user=user, request=body)
    return account.get_notification_settings(user)


@router.put("/me/push-tokens/{token:path}", status_code=204)
async def register_push_token(db: DbSession, user: CurrentUser, token: PushTokenPath) -> None:
    await account.register_push_token(db, user=user, token=token)


@router.delete("/me/push-tokens/{token:path}", status_code=204)
async def delete_push_token(db: DbSession, user: CurrentUser, token: PushTokenPath) -> None:
    await account.delete_push_token(db, user=user, token=token)


@router.get("/members")
async def list_members(db: DbSession, user: CurrentUser, params: PageQuery) -> Page[UserResponse]:
    """List the agency's members by name, removed ones included."""
    return await members.list_members(db, agency_id=user.agency_id, params=params)
