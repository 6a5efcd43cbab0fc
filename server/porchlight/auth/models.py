from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.agencies.models import User
from porchlight.orm import Base, PrimaryKey


class SignInCode(Base):
    """The latest code requested for an address, which need not be a member's."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    # Null once used. The row stays, because `sent_at` still limits resends.
    code_hash: Mapped[str | None]
    attempt_count: Mapped[int]
    sent_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class UserSession(Base):
    __tablename__ = "sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)
    issued_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    last_active_at: Mapped[datetime]
