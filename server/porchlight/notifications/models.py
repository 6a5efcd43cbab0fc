from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from porchlight.agencies.models import User
from porchlight.messages.models import Message
from porchlight.orm import Base, CreatedAt, PrimaryKey
from porchlight.referrals.enums import ReferralStatus
from porchlight.referrals.models import Referral


class NotificationKind(StrEnum):
    NEW_REFERRAL = "new_referral"
    REPLY = "reply"
    MENTION = "mention"
    STATUS = "status"


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(
            "ix_notifications_unread",
            "user_id",
            "referral_id",
            postgresql_where=text("read_at IS NULL"),
        ),
        Index(None, "email_due_at", postgresql_where=text("email_due_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    kind: Mapped[NotificationKind]
    referral_id: Mapped[UUID] = mapped_column(ForeignKey(Referral.id))
    message_id: Mapped[UUID | None] = mapped_column(ForeignKey(Message.id))
    message_sequence: Mapped[int | None]
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))
    to_status: Mapped[ReferralStatus | None]
    read_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
    # When the worker next considers emailing it. Null once it is emailed or needs no email.
    email_due_at: Mapped[datetime | None]

    referral: Mapped[Referral] = relationship(lazy="raise")
    message_preview: Mapped[str | None] = query_expression()


class Escalation(Base):
    """The one overdue email that a referral can cause. A back-filled referral has no row."""

    __tablename__ = "escalations"
    __table_args__ = (Index(None, "created_at", postgresql_where=text("closed_at IS NULL")),)

    referral_id: Mapped[UUID] = mapped_column(ForeignKey(Referral.id), primary_key=True)
    created_at: Mapped[CreatedAt]
    # Set when the email is sent or no longer needed.
    closed_at: Mapped[datetime | None]
    # After a failed attempt, the earliest time of the next one.
    retry_at: Mapped[datetime | None]
