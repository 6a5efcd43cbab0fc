"""The response timer of a referral that nobody has taken."""

from datetime import datetime, timedelta
from typing import Literal

from porchlight.schemas import Schema

TimerState = Literal["ok", "warning", "overdue"]


class ResponseTimer(Schema):
    """The state at response time, and the instants from which the app derives later states."""

    state: TimerState
    warning_at: datetime
    overdue_at: datetime


def build_response_timer(
    *, received_at: datetime, target_minutes: int, now: datetime
) -> ResponseTimer:
    """Return a timer that warns at a third of `target_minutes` and is overdue at the target."""
    target = timedelta(minutes=target_minutes)
    warning_at = received_at + target / 3
    overdue_at = received_at + target
    state: TimerState = "ok"
    if now >= overdue_at:
        state = "overdue"
    elif now >= warning_at:
        state = "warning"
    return ResponseTimer(state=state, warning_at=warning_at, overdue_at=overdue_at)
