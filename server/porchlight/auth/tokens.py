"""Session tokens. A token names a user and a session; the session's row decides expiry."""

from functools import lru_cache
from uuid import UUID

import jwt

from porchlight.auth.errors import SessionExpiredError
from porchlight.auth.models import UserSession
from porchlight.settings import Settings

ALGORITHM = "HS256"


def encode_token(settings: Settings, session: UserSession) -> str:
    claims = {"sub": str(session.user_id), "sid": str(session.id), "exp": session.expires_at}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), ALGORITHM)


def decode_token(settings: Settings, token: str) -> tuple[UUID, UUID]:
    """Return the user ID and session ID in `token`. Raises SessionExpiredError if it is forged."""
    return verify_signature(token, settings.secret_key.get_secret_value())


# The result depends on the arguments alone. The user and the session are read on every request.
@lru_cache(maxsize=4096)
def verify_signature(token: str, secret_key: str) -> tuple[UUID, UUID]:
    try:
        claims = jwt.decode(
            token,
            secret_key,
            [ALGORITHM],
            # An expired token must still identify its user, who may have been removed.
            options={"verify_exp": False, "require": ["sub", "sid"]},
        )
        return UUID(claims["sub"]), UUID(claims["sid"])
    except (jwt.InvalidTokenError, ValueError):
        raise SessionExpiredError from None
