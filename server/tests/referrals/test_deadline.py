from datetime import date, datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from porchlight.referrals.deadline import build_assessment_deadline

parse_instant = datetime.fromisoformat
RECEIVED_AT = parse_instant("2026-06-01T14:00Z")


def build_deadline(**overrides):
    defaults = {
        "received_at": RECEIVED_AT,
        "discharge_at": None,
        "ordered_start": None,
        "time_zone": "America/New_York",
    }
    return build_assessment_deadline(**defaults | overrides)


@pytest.mark.parametrize(
    ("discharge_at", "expected_basis", "expected_due_at"),
    [
        (None, "received", "2026-06-03T14:00Z"),
        (RECEIVED_AT - timedelta(days=1), "received", "2026-06-03T14:00Z"),
        (RECEIVED_AT, "received", "2026-06-03T14:00Z"),
        (RECEIVED_AT + timedelta(seconds=1), "discharge", "2026-06-03T14:00:01Z"),
    ],
)
def test_deadline_is_48_hours_after_the_later_of_receipt_and_discharge(
    discharge_at, expected_basis, expected_due_at
):
    deadline = build_deadline(discharge_at=discharge_at)

    assert (deadline.basis, deadline.due_at) == (expected_basis, parse_instant(expected_due_at))


@pytest.mark.parametrize("ordered_start", [date(2026, 6, 2), date(2026, 6, 20)])
def test_ordered_start_replaces_the_48_hour_rule(ordered_start):
    deadline = build_deadline(
        ordered_start=ordered_start, discharge_at=parse_instant("2026-06-05T12:00Z")
    )

    assert deadline.basis == "ordered_start"
    assert (deadline.due_on, deadline.due_time) == (ordered_start, None)


@pytest.mark.parametrize(
    ("received_at", "expected"),
    [
        ("2026-03-07T10:00-05:00", (date(2026, 3, 9), "11:00", "EDT")),
        ("2026-10-31T10:00-04:00", (date(2026, 11, 2), "09:00", "EST")),
        ("2026-03-06T23:30-05:00", (date(2026, 3, 9), "00:30", "EDT")),
    ],
)
def test_48_hours_are_elapsed_time_across_a_clock_change(received_at, expected):
    deadline = build_deadline(received_at=parse_instant(received_at))

    assert (deadline.due_on, deadline.due_time, deadline.time_zone_abbreviation) == expected


@pytest.mark.parametrize(
    ("time_zone", "ordered_start", "expected"),
    [
        ("America/New_York", date(2026, 3, 7), "2026-03-08T04:59:59Z"),
        ("America/New_York", date(2026, 3, 8), "2026-03-09T03:59:59Z"),
        ("America/New_York", date(2026, 11, 1), "2026-11-02T04:59:59Z"),
        ("America/Santiago", date(2024, 4, 6), "2024-04-07T03:59:59Z"),
        ("America/Santiago", date(2024, 9, 7), "2024-09-08T03:59:59Z"),
        ("Pacific/Honolulu", date(2026, 3, 8), "2026-03-09T09:59:59Z"),
    ],
)
def test_ordered_start_is_due_at_the_end_of_the_local_day(time_zone, ordered_start, expected):
    deadline = build_deadline(ordered_start=ordered_start, time_zone=time_zone)

    assert deadline.due_at == parse_instant(expected)


@given(
    ordered_start=st.dates(date(2015, 1, 1), date(2040, 1, 1)),
    time_zone=st.sampled_from(["America/Chicago", "America/Havana", "Pacific/Auckland"]),
)
def test_ordered_start_keeps_its_date_in_every_zone(ordered_start, time_zone):
    assert build_deadline(ordered_start=ordered_start, time_zone=time_zone).due_on == ordered_start


def test_deadline_is_due_soon_24_hours_earlier():
    assert build_deadline().due_soon_at == parse_instant("2026-06-02T14:00Z")
