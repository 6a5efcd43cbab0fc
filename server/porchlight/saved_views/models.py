from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.agencies.models import User
from porchlight.orm import Base, PrimaryKey


class SavedView(Base):
    __tablename__ = "saved_views"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)
    name: Mapped[str]
    query: Mapped[str]
    filters: Mapped[dict[str, Any]] = mapped_column(JSONB)
    sort: Mapped[str]
    is_default: Mapped[bool] = mapped_column(default=False)
    position: Mapped[int]
