"""What a member sets for themselves: notification settings and push tokens."""

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.agencies.members import lock_active_member
from porchlight.agencies.models import PushToken, User
from porchlight.agencies.schemas import NotificationSettings, NotificationSettingsRequest
from porchlight.audit.models import AuditAction
from porchlight.audit.service import record_audit_event
from porchlight.clock import get_current_time

MAX_PUSH_TOKENS_PER_USER = 10


def get_notification_settings(user: User) -> NotificationSettings:
    return NotificationSettings(
        new_referral=user.notify_new_referral,
        reply=user.notify_reply,
        mention=user.notify_mention,
        status=user.notify_status,
        email=user.notify_email,
    )


async def update_notification_settings(
    db: AsyncSession, *, user: User, request: NotificationSettingsRequest
) -> None:
    for name, is_enabled in request.model_dump(exclude_none=True, by_alias=False).items():
        setattr(user, f"notify_{name}", is_enabled)
    await record_audit_event(
        db,
        action=AuditAction.NOTIFICATION_SETTINGS_UPDATED,
        agency_id=user.agency_id,
        user_id=user.id,
        details=request.model_dump(exclude_none=True),
    )


async def register_push_token(db: AsyncSession, *, user: User, token: str) -> None:
    """Give `token` to `user`, who keeps only the most recently registered tokens."""
    await lock_active_member(db, user)
    columns = {"user_id": user.id, "created_at": get_current_time()}
    await db.execute(
        insert(PushToken)
        .values(token=token, **columns)
        .on_conflict_do_update(index_elements=[PushToken.token], set_=columns)
    )
    oldest_tokens = (
        select(PushToken.token)
        .filter_by(user_id=user.id)
        .order_by(PushToken.created_at.desc())
        .offset(MAX_PUSH_TOKENS_PER_USER)
    )
    await db.execute(delete(PushToken).where(PushToken.token.in_(oldest_tokens)))
    await record_audit_event(
        db, action=AuditAction.PUSH_TOKEN_REGISTERED, agency_id=user.agency_id, user_id=user.id
    )


async def delete_push_token(db: AsyncSession, *, user: User, token: str) -> None:
    await db.execute(delete(PushToken).filter_by(token=token, user_id=user.id))
    await record_audit_event(
        db, action=AuditAction.PUSH_TOKEN_DELETED, agency_id=user.agency_id, user_id=user.id
    )
