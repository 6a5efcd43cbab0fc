from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.orm import Base, CreatedAt, PrimaryKey

DEFAULT_RESPONSE_TARGET_MINUTES = 30


class Role(StrEnum):
    COORDINATOR = "coordinator"
    MARKETER = "marketer"
    BRANCH = "branch"


class Agency(Base):
    __tablename__ = "agencies"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    api_key_hash: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[CreatedAt]


class AgencyDomain(Base):
    __tablename__ = "agency_domains"

    domain: Mapped[str] = mapped_column(primary_key=True)
    agency_id: Mapped[UUID] = mapped_column(ForeignKey(Agency.id), index=True)


class Branch(Base):
    __tablename__ = "branches"
    __table_args__ = (UniqueConstraint("agency_id", "code"),)

    id: Mapped[PrimaryKey]
    agency_id: Mapped[UUID] = mapped_column(ForeignKey(Agency.id))
    code: Mapped[str]
    name: Mapped[str]
    time_zone: Mapped[str]
    escalation_email: Mapped[str | None]
    response_target_minutes: Mapped[int] = mapped_column(default=DEFAULT_RESPONSE_TARGET_MINUTES)


class User(Base):
    """A member of an agency. Removal clears `active` and keeps the row, so history keeps a name."""

    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    agency_id: Mapped[UUID] = mapped_column(ForeignKey(Agency.id), index=True)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    role: Mapped[Role]
    branch_ids: Mapped[list[UUID]]
    active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreatedAt]

    notify_new_referral: Mapped[bool] = mapped_column(default=True)
    notify_reply: Mapped[bool] = mapped_column(default=True)
    notify_mention: Mapped[bool] = mapped_column(default=True)
    notify_status: Mapped[bool] = mapped_column(default=True)
    notify_email: Mapped[bool] = mapped_column(default=True)
    # When the worker last emailed this user about unread notifications.
    last_emailed_at: Mapped[datetime | None]


class PushToken(Base):
    """A device's push token. It belongs to the user who registered it last."""

    __tablename__ = "push_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)
    created_at: Mapped[CreatedAt]
