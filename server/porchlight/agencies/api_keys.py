"""API keys, which authenticate an agency's platform."""

import hashlib
import secrets
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select

from porchlight.agencies.models import Agency
from porchlight.database import DbSession
from porchlight.errors import ApiError

SELECT_AGENCY_BY_KEY = select(Agency).where(Agency.api_key_hash == bindparam("api_key_hash"))

api_key_scheme = HTTPBearer(
    scheme_name="apiKey", description="The key that `create-agency` prints.", auto_error=False
)


class InvalidApiKeyError(ApiError):
    status_code = 401
    code = "invalid_api_key"
    message = "The Authorization header must hold a current API key as a bearer token."


def generate_api_key() -> str:
    return f"plk_{secrets.token_urlsafe(32)}"


def hash_api_key(api_key: str) -> str:
    """Return the stored form of `api_key`. A key has 256 random bits, so a fast hash is safe."""
    return hashlib.sha256(api_key.encode()).hexdigest()


async def get_current_agency(
    db: DbSession,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(api_key_scheme)],
) -> Agency:
    if credentials is None:
        raise InvalidApiKeyError
    api_key_hash = hash_api_key(credentials.credentials)
    agency = await db.scalar(SELECT_AGENCY_BY_KEY, {"api_key_hash": api_key_hash})
    if agency is None:
        raise InvalidApiKeyError
    return agency


CurrentAgency = Annotated[Agency, Depends(get_current_agency)]
