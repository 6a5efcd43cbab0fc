from datetime import UTC, datetime, timedelta

import pytest

from porchlight.referrals.response_timer import build_response_timer

RECEIVED_AT = datetime(2026, 3, 8, 6, 45, tzinfo=UTC)


@pytest.mark.parametrize(
    ("target_minutes", "elapsed_seconds", "expected"),
    [
        (30, 0, "ok"),
        (30, 599, "ok"),
        (30, 600, "warning"),
        (30, 1799, "warning"),
        (30, 1800, "overdue"),
        (10, 199, "ok"),
        (10, 200, "warning"),
        (10, 600, "overdue"),
    ],
)
def test_timer_warns_at_a_third_and_is_overdue_at_the_target(
    target_minutes, elapsed_seconds, expected
):
    now = RECEIVED_AT + timedelta(seconds=elapsed_seconds)

    timer = build_response_timer(received_at=RECEIVED_AT, target_minutes=target_minutes, now=now)

    assert timer.state == expected


def test_timer_has_the_instants_of_its_later_states():
    timer = build_response_timer(received_at=RECEIVED_AT, target_minutes=30, now=RECEIVED_AT)

    assert timer.warning_at == datetime(2026, 3, 8, 6, 55, tzinfo=UTC)
    assert timer.overdue_at == datetime(2026, 3, 8, 7, 15, tzinfo=UTC)
