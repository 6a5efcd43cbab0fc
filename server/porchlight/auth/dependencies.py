"""Authenticates staff requests."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from porchlight.agencies.models import User
from porchlight.auth.errors import SessionExpiredError
from porchlight.auth.sessions import Authentication, authenticate_token, record_activity
from porchlight.database import DbSession

session_scheme = HTTPBearer(
    scheme_name="sessionToken",
    description=(
        "The token from `POST /auth/verify`. A request with `X-Background-Request: true` "
        "does not restart the idle timeout."
    ),
    auto_error=False,
)
Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(session_scheme)]


async def authenticate_request(
    request: Request, db: DbSession, credentials: Credentials
) -> Authentication:
    if credentials is None:
        raise SessionExpiredError
    authentication = await authenticate_token(
        db, settings=request.app.state.settings, token=credentials.credentials
    )
    if request.headers.get("X-Background-Request", "").lower() != "true":
        await record_activity(db, authentication)
    return authentication


async def get_current_user(request: Request, db: DbSession, credentials: Credentials) -> User:
    return (await authenticate_request(request, db, credentials)).user


CurrentAuthentication = Annotated[Authentication, Depends(authenticate_request)]
CurrentUser = Annotated[User, Depends(get_current_user)]
