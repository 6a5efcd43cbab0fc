"""Which sessions may receive an event now. Each function runs at most one query."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import Row, and_, any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.agencies.models import User
from porchlight.auth.models import UserSession
from porchlight.auth.sessions import IDLE_TIMEOUT
from porchlight.clock import get_current_time
from porchlight.notifications.models import Notification
from porchlight.notifications.preferences import IS_KIND_ENABLED
from porchlight.referrals.models import Referral
from porchlight.referrals.viewers import IS_VIEWER

# Joins sessions to users.
IS_VALID_SESSION = and_(
    UserSession.user_id == User.id,
    User.active,
    UserSession.expires_at > bindparam("now", callable_=get_current_time),
    UserSession.last_active_at
    > bindparam("idle_cutoff", callable_=lambda: get_current_time() - IDLE_TIMEOUT),
)

SELECT_VIEWER_SESSIONS = (
    select(Referral.id, func.array_agg(UserSession.id))
    .join(User, IS_VIEWER)
    .join(UserSession, IS_VALID_SESSION)
    .where(Referral.id == any_(bindparam("referral_ids")))
    .group_by(Referral.id)
)

SELECT_NOTIFICATION_SESSIONS = (
    select(Notification, IS_KIND_ENABLED, UserSession.id)
    .join(User, User.id == Notification.user_id)
    .join(Referral, and_(Referral.id == Notification.referral_id, IS_VIEWER))
    .join(UserSession, IS_VALID_SESSION)
    .where(
        Notification.id == any_(bindparam("notification_ids")),
        UserSession.id == any_(bindparam("session_ids")),
    )
    .order_by(Notification.created_at)
)

SELECT_VALID_SESSIONS = (
    select(func.array_agg(UserSession.id))
    .join(User, IS_VALID_SESSION)
    .where(UserSession.id == any_(bindparam("session_ids")))
)


async def list_viewer_sessions(
    db: AsyncSession, referral_ids: Collection[UUID]
) -> dict[UUID, Sequence[UUID]]:
    """Return the session IDs of each referral's viewers, by referral ID."""
    if not referral_ids:
        return {}
    result = await db.execute(SELECT_VIEWER_SESSIONS, {"referral_ids": list(referral_ids)})
    return dict(result.all())


async def list_notification_sessions(
    db: AsyncSession, notification_ids: list[UUID], *, session_ids: list[UUID]
) -> Sequence[Row[Notification, bool, UUID]]:
    """Return `(notification, is_kind_enabled, session_id)` for each recipient in `session_ids`."""
    if not notification_ids:
        return []
    parameters = {"notification_ids": notification_ids, "session_ids": session_ids}
    return (await db.execute(SELECT_NOTIFICATION_SESSIONS, parameters)).all()


async def list_valid_sessions(
    db: AsyncSession, session_ids: list[UUID], *, branch_id: UUID | None = None
) -> set[UUID]:
    """Return those of `session_ids` that are valid and, if it is given, belong to `branch_id`."""
    statement = SELECT_VALID_SESSIONS
    if branch_id is not None:
        statement = statement.where(any_(User.branch_ids) == branch_id)
    return set(await db.scalar(statement, {"session_ids": session_ids}) or ())
