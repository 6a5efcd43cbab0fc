"""The home health initial assessment deadline of 42 CFR 484.55(a)(1)."""

from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from typing import Literal
from zoneinfo import ZoneInfo

from pydantic import ConfigDict

from porchlight.referrals.enums import ReferralStatus, ServiceLine
from porchlight.referrals.transitions import FINAL_STATUSES
from porchlight.schemas import Schema

ASSESSMENT_WINDOW = timedelta(hours=48)
DUE_SOON_WINDOW = timedelta(hours=24)

DeadlineBasis = Literal["ordered_start", "received", "discharge"]


class AssessmentDeadline(Schema):
    """`due_on` and `due_time` are local to `time_zone`; a null `due_time` is the end of the day."""

    model_config = ConfigDict(frozen=True)

    due_at: datetime
    due_soon_at: datetime
    due_on: date
    due_time: str | None
    time_zone: str
    time_zone_abbreviation: str
    basis: DeadlineBasis


def has_assessment_deadline(*, service_line: ServiceLine, status: ReferralStatus) -> bool:
    return service_line == ServiceLine.HOME_HEALTH and status not in FINAL_STATUSES


# Every member's inbox lists the same open referrals again and again.
@lru_cache(maxsize=2048)
def build_assessment_deadline(
    *,
    received_at: datetime,
    discharge_at: datetime | None,
    ordered_start: date | None,
    time_zone: str,
) -> AssessmentDeadline:
    """Return the end of `ordered_start`, or else 48 hours after the later of the two instants."""
    zone = ZoneInfo(time_zone)
    basis: DeadlineBasis
    if ordered_start is not None:
        basis, due_at = "ordered_start", get_end_of_day(ordered_start, zone)
    elif discharge_at is not None and discharge_at > received_at:
        basis, due_at = "discharge", discharge_at.astimezone(UTC) + ASSESSMENT_WINDOW
    else:
        basis, due_at = "received", received_at.astimezone(UTC) + ASSESSMENT_WINDOW

    local_due_at = due_at.astimezone(zone)
    return AssessmentDeadline(
        due_at=due_at,
        due_soon_at=due_at - DUE_SOON_WINDOW,
        due_on=local_due_at.date(),
        due_time=None if ordered_start else local_due_at.time().isoformat("minutes"),
        time_zone=time_zone,
        time_zone_abbreviation=local_due_at.tzname() or time_zone,
        basis=basis,
    )


def get_end_of_day(day: date, zone: ZoneInfo) -> datetime:
    """Return the last second of `day` in `zone`, in UTC."""
    # Counting back from midnight is also correct where a clock change repeats or skips 23:59.
    next_midnight = datetime.combine(day + timedelta(days=1), time.min, zone)
    return next_midnight.astimezone(UTC) - timedelta(seconds=1)
