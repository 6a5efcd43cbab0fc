"""Session tokens. A token names a user and a session; the session's row decides expiry."""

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
    try:
        claims = jwt.decode(
            token,
            settings.secret_key.get_secret_value(),
            [ALGORITHM],
            # An expired token must still identify its user, who may have been removed.
            options={"verify_exp": False, "require": ["sub", "sid"]},
        )
        return UUID(claims["sub"]), UUID(claims["sid"])
    except (jwt.InvalidTokenError, ValueError):
        raise SessionExpiredError from None
