"""Rate limits that every process shares. A window opens at its first request."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from math import ceil

from sqlalchemy import bindparam, case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.clock import get_current_time
from porchlight.database import execute_statement
from porchlight.errors import RateLimitedError
from porchlight.orm import Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


IS_EXPIRED = RateLimitCounter.expires_at <= bindparam("now")
WINDOW_END = bindparam("window_end", type_=RateLimitCounter.expires_at.type)
INCREMENT_COUNTER = (
    insert(RateLimitCounter)
    .values(key=bindparam("counter_key"), request_count=1, expires_at=WINDOW_END)
    .on_conflict_do_update(
        index_elements=[RateLimitCounter.key],
        set_={
            "request_count": case((IS_EXPIRED, 1), else_=RateLimitCounter.request_count + 1),
            "expires_at": case((IS_EXPIRED, WINDOW_END), else_=RateLimitCounter.expires_at),
        },
    )
    .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int
    window: timedelta

    def build_key(self, subject: object) -> str:
        return f"{self.name}:{subject}"


def count_seconds_until(instant: datetime) -> int:
    return max(1, ceil((instant - get_current_time()).total_seconds()))


async def consume_rate_limit(db: AsyncSession, limit: RateLimit, *, subject: object) -> None:
    """Count one request by `subject`, locking its counter. Raises RateLimitedError past `limit`."""
    now = get_current_time()
    result = await execute_statement(
        db,
        INCREMENT_COUNTER,
        {"counter_key": limit.build_key(subject), "now": now, "window_end": now + limit.window},
    )
    request_count, expires_at = result.one()
    if request_count > limit.max_requests:
        raise RateLimitedError(retry_after_seconds=count_seconds_until(expires_at))


async def decrement_rate_limit(db: AsyncSession, limit: RateLimit, *, subject: object) -> None:
    """Subtract one request that `consume_rate_limit` counted."""
    await db.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key == limit.build_key(subject))
        .values(request_count=RateLimitCounter.request_count - 1)
    )
