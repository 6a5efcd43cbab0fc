from collections import Counter
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from random import Random
from statistics import median, quantiles
from zoneinfo import ZoneInfo

import pytest

# 21:00 on 10 March in Chicago, two days after daylight-saving time began there.
NOW = datetime(2026, 3, 11, 2, tzinfo=UTC)
TODAY = date(2026, 3, 10)
HISTORIES = [
    [],
    ["in_review"],
    ["in_review", "pending_info"],
    ["in_review", "declined"],
    ["in_review", "pending_info", "in_review", "declined"],
    ["in_review", "accepted"],
    ["in_review", "accepted", "scheduled"],
    ["in_review", "accepted", "scheduled", "admitted"],
    ["in_review", "accepted", "scheduled", "cancelled"],
]


@dataclass
class Sample:
    received_at: datetime
    source: str
    history: list[str]
    reason_code: str | None

    @property
    def received_on(self):
        return self.received_at.astimezone(ZoneInfo("America/Chicago")).date()

    @property
    def is_lost(self):
        return bool({"declined", "cancelled"} & set(self.history))


@pytest.fixture(autouse=True)
def frozen_clock(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
async def samples(put_referral, advance_status, create_branch):
    """Referrals taken through their histories at NOW, and one that the member cannot see."""
    await create_branch(code="south")
    await put_referral(branchCode="south")
    random = Random(11)
    samples = [
        Sample(
            received_at=NOW - timedelta(minutes=random.randrange(9 * 24 * 60)),
            source=random.choice(["Lakeside", "Mercy", "St. Mary's"]),
            history=history,
            reason_code=random.choice([None, "duplicate", "staffing"]),
        )
        for history in HISTORIES * 4
    ]
    for sample in samples:
        referral = await put_referral(
            receivedAt=sample.received_at.isoformat(), sourceFacility=sample.source
        )
        await advance_status(referral, *sample.history, reason_code=sample.reason_code)
    return samples


def compute_conversion(samples):
    admitted_count = sum("admitted" in sample.history for sample in samples)
    duplicate_count = sum(
        sample.is_lost and sample.reason_code == "duplicate" for sample in samples
    )
    return {
        "referralCount": len(samples),
        "admittedCount": admitted_count,
        "duplicateCount": duplicate_count,
        "conversionRate": pytest.approx(admitted_count / (len(samples) - duplicate_count)),
    }


def compute_insights(samples, dates):
    seconds = [(NOW - sample.received_at).total_seconds() for sample in samples if sample.history]
    sources = Counter(sorted(sample.source for sample in samples))
    losses = Counter(sample.reason_code for sample in samples if sample.is_lost)
    return compute_conversion(samples) | {
        "days": len(dates),
        "daily": [
            {"date": str(day), "count": sum(sample.received_on == day for sample in samples)}
            for day in dates
        ],
        "funnel": [
            {"status": stage, "count": sum(stage in ["new", *sample.history] for sample in samples)}
            for stage in ("new", "in_review", "accepted", "scheduled", "admitted")
        ],
        "firstAction": {
            "medianSeconds": pytest.approx(median(seconds)),
            "p90Seconds": pytest.approx(quantiles(seconds, n=10, method="inclusive")[-1]),
            "count": len(seconds),
        },
        "sources": [
            {"sourceFacility": source}
            | compute_conversion([sample for sample in samples if sample.source == source])
            for source, _ in sources.most_common()
        ],
        "losses": [
            {"reasonCode": code, "count": losses[code]}
            for code in sorted(losses, key=lambda code: (-losses[code], code is None, code))
        ],
    }


@pytest.mark.parametrize("days", [7, 90])
async def test_figures_equal_those_computed_from_the_histories(samples, get_json, days):
    dates = sorted(TODAY - timedelta(days=offset) for offset in range(days))
    expected = compute_insights([row for row in samples if row.received_on in dates], dates)

    assert await get_json("/insights", days=days) == expected


async def test_period_starts_at_local_midnight(put_referral, get_json):
    await put_referral(receivedAt="2026-03-03T23:59:59-06:00")
    await put_referral(receivedAt="2026-03-04T00:00:00-06:00")

    assert (await get_json("/insights", days=7))["referralCount"] == 1


async def test_earlier_assignment_is_the_first_action(
    client, member, put_referral, advance_status, get_json, time_machine
):
    referral = await put_referral()
    time_machine.shift(60)
    await client.patch(
        f"/referrals/{referral['id']}", json={"version": 1, "assigneeId": str(member.id)}
    )
    time_machine.shift(60)
    await advance_status(referral, "in_review")

    assert (await get_json("/insights"))["firstAction"]["medianSeconds"] == 60


async def test_empty_agency_has_no_rates(get_json):
    insights = await get_json("/insights")

    assert insights["conversionRate"] is None
    assert insights["firstAction"] == {"medianSeconds": None, "p90Seconds": None, "count": 0}


async def test_period_defaults_to_30_days(get_json):
    assert len((await get_json("/insights"))["daily"]) == 30


async def test_unsupported_period_is_named(client):
    assert (await client.get("/insights", params={"days": 14})).json()["fields"] == ["days"]
