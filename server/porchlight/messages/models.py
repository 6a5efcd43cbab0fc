from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from porchlight.agencies.models import User
from porchlight.orm import Base, CreatedAt, PrimaryKey
from porchlight.referrals.models import Referral


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("referral_id", "sequence"),
        UniqueConstraint("referral_id", "author_id", "client_id"),
    )

    id: Mapped[PrimaryKey]
    referral_id: Mapped[UUID] = mapped_column(ForeignKey(Referral.id))
    client_id: Mapped[UUID]
    sequence: Mapped[int]
    author_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    text: Mapped[str]
    reply_to_id: Mapped[UUID | None] = mapped_column(ForeignKey("messages.id"))
    mentions: Mapped[list[UUID]] = mapped_column(default=list)
    created_at: Mapped[CreatedAt]

    reply_to: Mapped["Message | None"] = relationship(remote_side="Message.id", lazy="raise")


class ReadPosition(Base):
    __tablename__ = "read_positions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True)
    referral_id: Mapped[UUID] = mapped_column(ForeignKey(Referral.id), primary_key=True)
    last_read_sequence: Mapped[int]
