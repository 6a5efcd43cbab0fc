"""Authorizes an upload twice: before its body is read, and in the transaction that stores it.

An upload can take minutes. Meanwhile it holds no database connection, and access can end.
"""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.agencies.api_keys import CurrentAgency, api_key_scheme, get_current_agency
from porchlight.auth.dependencies import CurrentUser, session_scheme
from porchlight.auth.sessions import authenticate_token
from porchlight.database import DbSession
from porchlight.referrals.access import (
    ExternalId,
    ReferralId,
    get_referral_by_external_id,
    get_visible_referral,
)
from porchlight.referrals.models import Referral
from porchlight.settings import AppSettings


@dataclass(frozen=True)
class UploadAccess:
    """`user_id` is None for the platform. `lock_referral` authorizes the caller again."""

    user_id: UUID | None
    lock_referral: Callable[[], Awaitable[Referral]]


async def authorize_staff_upload(
    db: DbSession,
    settings: AppSettings,
    user: CurrentUser,
    credentials: Annotated[HTTPAuthorizationCredentials, Depends(session_scheme)],
    referral_id: ReferralId,
) -> UploadAccess:
    async def lock_referral() -> Referral:
        current = await authenticate_token(db, settings=settings, token=credentials.credentials)
        return await get_visible_referral(
            db, user=current.user, referral_id=referral_id, for_update=True
        )

    await get_visible_referral(db, user=user, referral_id=referral_id)
    await _release_connection(db)
    return UploadAccess(user.id, lock_referral)


async def authorize_platform_upload(
    db: DbSession,
    agency: CurrentAgency,
    credentials: Annotated[HTTPAuthorizationCredentials, Depends(api_key_scheme)],
    external_id: ExternalId,
) -> UploadAccess:
    async def lock_referral() -> Referral:
        current_agency = await get_current_agency(db, credentials)
        return await get_referral_by_external_id(
            db, agency_id=current_agency.id, external_id=external_id, for_update=True
        )

    await get_referral_by_external_id(db, agency_id=agency.id, external_id=external_id)
    await _release_connection(db)
    return UploadAccess(None, lock_referral)


async def _release_connection(db: AsyncSession) -> None:
    await db.commit()
    # Otherwise the second check would get the session's cached user, not the current row.
    db.expunge_all()


StaffUploadAccess = Annotated[UploadAccess, Depends(authorize_staff_upload)]
PlatformUploadAccess = Annotated[UploadAccess, Depends(authorize_platform_upload)]
