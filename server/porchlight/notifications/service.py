"""A user's notifications. Those of a referral that the user cannot see now are left out."""

from collections.abc import Iterator

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, with_expression

from porchlight.agencies.models import User
from porchlight.audit.models import AuditAction
from porchlight.audit.service import record_audit_event
from porchlight.clock import get_current_time
from porchlight.messages.models import Message
from porchlight.notifications.models import Notification
from porchlight.notifications.schemas import MarkNotificationsReadRequest
from porchlight.pagination import PageParams, fetch_page
from porchlight.referrals.access import build_visibility_condition
from porchlight.referrals.models import Referral

MESSAGE_PREVIEW_LENGTH = 140

SELECT_NOTIFICATIONS = (
    select(Notification)
    .join(Notification.referral)
    .outerjoin(Message, Message.id == Notification.message_id)
    .options(
        contains_eager(Notification.referral).load_only(
            Referral.external_id,
            Referral.patient_first,
            Referral.patient_last,
            Referral.source_facility,
            Referral.service_line,
        ),
        with_expression(
            Notification.message_preview, func.left(Message.text, MESSAGE_PREVIEW_LENGTH)
        ),
    )
)


async def list_notifications(
    db: AsyncSession, *, user: User, params: PageParams
) -> tuple[list[Notification], str | None]:
    """Return a page, newest first, and the next cursor."""
    await record_audit_event(
        db, action=AuditAction.NOTIFICATIONS_READ, agency_id=user.agency_id, user_id=user.id
    )
    return await fetch_page(
        db,
        SELECT_NOTIFICATIONS.where(
            Notification.user_id == user.id, build_visibility_condition(user)
        ),
        params=params,
        order_by=[Notification.created_at, Notification.id],
        descending=True,
    )


async def count_unread_notifications(db: AsyncSession, *, user: User) -> int:
    result = await db.execute(
        select(func.count())
        .select_from(Notification)
        .join(Notification.referral)
        .where(
            Notification.user_id == user.id,
            Notification.read_at.is_(None),
            build_visibility_condition(user),
        )
    )
    return result.scalar_one()


def build_filter_conditions(filters: MarkNotificationsReadRequest) -> Iterator[ColumnElement[bool]]:
    if filters.ids is not None:
        yield Notification.id.in_(filters.ids)
    if filters.referral_id is not None:
        yield Notification.referral_id == filters.referral_id
    if filters.kinds is not None:
        yield Notification.kind.in_(filters.kinds)


async def mark_notifications_read(
    db: AsyncSession, *conditions: ColumnElement[bool], user: User
) -> None:
    """Mark the unread notifications of `user` that meet `conditions` read."""
    await db.execute(
        update(Notification)
        .where(Notification.user_id == user.id, Notification.read_at.is_(None), *conditions)
        .values(read_at=get_current_time(), email_due_at=None)
        .execution_options(synchronize_session=False)
    )
