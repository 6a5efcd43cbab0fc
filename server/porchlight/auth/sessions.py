"""Starting, checking and ending sessions."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import and_, bindparam, delete, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.agencies.models import User
from porchlight.audit.models import AuditAction
from porchlight.audit.service import record_audit_event
from porchlight.auth.codes import RESEND_INTERVAL
from porchlight.auth.errors import AccessEndedError, SessionExpiredError
from porchlight.auth.models import SignInCode, UserSession
from porchlight.auth.tokens import decode_token
from porchlight.clock import get_current_time
from porchlight.rate_limits import RateLimitCounter
from porchlight.realtime.events import SessionEnded, publish_event
from porchlight.settings import Settings

SESSION_LIFETIME = timedelta(hours=12)
IDLE_TIMEOUT = timedelta(minutes=30)
ACTIVITY_WRITE_INTERVAL = timedelta(seconds=5)

SELECT_USER_AND_SESSION = (
    select(User, UserSession.expires_at, UserSession.last_active_at)
    .outerjoin(
        UserSession, and_(UserSession.user_id == User.id, UserSession.id == bindparam("session_id"))
    )
    .where(User.id == bindparam("user_id"))
)


@dataclass(frozen=True)
class Authentication:
    user: User
    session_id: UUID
    last_active_at: datetime
    # When the session ends unless there is more activity.
    valid_until: datetime


def start_session(db: AsyncSession, *, user: User) -> UserSession:
    now = get_current_time()
    session = UserSession(
        id=uuid4(),
        user_id=user.id,
        issued_at=now,
        expires_at=now + SESSION_LIFETIME,
        last_active_at=now,
    )
    db.add(session)
    return session


async def authenticate_token(db: AsyncSession, *, settings: Settings, token: str) -> Authentication:
    """Check `token` without extending its session. Raises AccessEndedError, SessionExpiredError."""
    user_id, session_id = decode_token(settings, token)
    result = await db.execute(
        SELECT_USER_AND_SESSION, {"user_id": user_id, "session_id": session_id}
    )
    row = result.one_or_none()
    if row is None:
        raise SessionExpiredError
    user, expires_at, last_active_at = row
    # Removal is reported before expiry, so that the phone of a removed user is always wiped.
    if not user.active:
        raise AccessEndedError
    if expires_at is None:
        raise SessionExpiredError
    valid_until = min(expires_at, last_active_at + IDLE_TIMEOUT)
    if get_current_time() >= valid_until:
        raise SessionExpiredError
    return Authentication(user, session_id, last_active_at, valid_until)


async def record_activity(db: AsyncSession, authentication: Authentication) -> None:
    """Restart the idle timeout, and commit. Call it before the request's own work."""
    now = get_current_time()
    if now - authentication.last_active_at < ACTIVITY_WRITE_INTERVAL:
        return
    await db.execute(
        update(UserSession)
        .where(UserSession.id == authentication.session_id)
        .values(last_active_at=now)
    )
    # A refused request is activity too, and the session's other requests need not wait for the row.
    await db.commit()


async def end_session(db: AsyncSession, authentication: Authentication) -> None:
    user, session_id = authentication.user, authentication.session_id
    await db.execute(delete(UserSession).filter_by(id=session_id))
    await publish_event(db, SessionEnded(session_id=session_id))
    await record_audit_event(
        db,
        action=AuditAction.SIGNED_OUT,
        agency_id=user.agency_id,
        user_id=user.id,
        resource_id=session_id,
    )


async def delete_expired_credentials(db: AsyncSession) -> None:
    """Delete the sessions, sign-in codes and rate limit counters that have expired."""
    now = get_current_time()
    await db.execute(
        delete(UserSession).where(
            or_(UserSession.expires_at <= now, UserSession.last_active_at <= now - IDLE_TIMEOUT)
        )
    )
    await db.execute(
        delete(SignInCode).where(
            SignInCode.expires_at <= now, SignInCode.sent_at <= now - RESEND_INTERVAL
        )
    )
    await db.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now))
