from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.orm import Base, CreatedAt, PrimaryKey
from porchlight.referrals.models import Referral


class EmailDirection(StrEnum):
    IN = "in"
    OUT = "out"


class ReferralEmail(Base):
    __tablename__ = "emails"
    __table_args__ = (UniqueConstraint("referral_id", "content_hash"),)

    id: Mapped[PrimaryKey]
    referral_id: Mapped[UUID] = mapped_column(ForeignKey(Referral.id))
    direction: Mapped[EmailDirection]
    sender: Mapped[str]
    recipients: Mapped[list[str]]
    subject: Mapped[str]
    body_text: Mapped[str]
    sent_at: Mapped[datetime]
    attachment_doc_ids: Mapped[list[UUID]] = mapped_column(default=list)
    skipped_attachment_names: Mapped[list[str]] = mapped_column(default=list)
    content_hash: Mapped[str]
    # The original message, relative to MEDIA_DIRECTORY.
    storage_path: Mapped[str]
    created_at: Mapped[CreatedAt]
