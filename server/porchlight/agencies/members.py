"""An agency's members."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.agencies.models import User


async def find_member(db: AsyncSession, *, agency_id: UUID, email: str) -> User | None:
    """Return the agency's member with `email`, active or removed."""
    return await db.scalar(select(User).filter_by(agency_id=agency_id, email=email))
