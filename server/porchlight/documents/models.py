from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.agencies.models import User
from porchlight.orm import Base, CreatedAt, PrimaryKey
from porchlight.referrals.models import Referral


class DocumentType(StrEnum):
    FACE_SHEET = "face_sheet"
    ORDERS = "orders"
    H_AND_P = "h_and_p"
    INSURANCE_CARD = "insurance_card"
    OTHER = "other"


class Document(Base):
    __tablename__ = "documents"
    __table_args__ = (UniqueConstraint("referral_id", "client_id"),)

    id: Mapped[PrimaryKey]
    referral_id: Mapped[UUID] = mapped_column(ForeignKey(Referral.id))
    client_id: Mapped[UUID | None]
    name: Mapped[str]
    type: Mapped[DocumentType]
    mime: Mapped[str]
    pages: Mapped[int]
    size_bytes: Mapped[int]
    is_password_protected: Mapped[bool] = mapped_column(default=False)
    # Both paths are relative to MEDIA_DIRECTORY.
    storage_path: Mapped[str]
    thumbnail_path: Mapped[str | None]
    # Null for a document from the platform or an email.
    uploaded_by: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))
    created_at: Mapped[CreatedAt]

    @property
    def has_thumbnail(self) -> bool:
        return self.thumbnail_path is not None
