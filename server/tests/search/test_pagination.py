"""Compares every page of generated searches with the same search done in Python."""

from datetime import UTC, date, datetime, timedelta
from random import Random

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from porchlight.referrals.enums import ReferralStatus, ServiceLine

FIRST_ARRIVAL = datetime(2026, 6, 1, 12, 0, 0, 123456, tzinfo=UTC)
DATES = ["2026-06-01", "2026-06-02", "2026-06-03"]
SOURCES = ["Lakeside", "Mercy"]
PREDICATES = {
    "statuses": lambda row, value: row.status in value,
    "serviceLine": lambda row, value: row.service_line == value,
    "branchIds": lambda row, value: str(row.branch_id) in value,
    "assigneeId": lambda row, value: str(row.assignee_id or "unassigned") == value,
    "from": lambda row, value: row.received_on.isoformat() >= value,
    "to": lambda row, value: row.received_on.isoformat() <= value,
    "hasFlags": lambda row, value: (row.open_flag_count > 0) == value,
    "dueSoon": lambda row, value: (row.assessment_due_at is not None) == value,
    "sourceFacility": lambda row, value: row.source_facility == value,
}
SORT_KEYS = {
    "newest": lambda row: (FIRST_ARRIVAL - row.received_at, -row.id.int),
    "oldest": lambda row: (row.received_at, row.id),
    "start_date": lambda row: (row.requested_start or date.max, row.id),
}


@pytest.fixture
async def branches(branch, create_branch):
    return [branch, await create_branch()]


@pytest.fixture
async def member(create_member, branches):
    return await create_member(branches=branches)


@pytest.fixture
async def referrals(create_referral, create_branch, branches, member):
    """Visible referrals with many equal sort keys. One more, in another branch, is not returned."""
    await create_referral(branch=await create_branch())
    choose = Random(7).choice
    return [
        await create_referral(
            branch=choose(branches),
            status=choose(list(ReferralStatus)),
            service_line=choose(list(ServiceLine)),
            assignee_id=choose([None, member.id]),
            received_at=FIRST_ARRIVAL + timedelta(days=choose([0, 1, 2])),
            requested_start=choose([None, date(2026, 6, 4), date(2026, 6, 5)]),
            open_flag_count=choose([0, 2]),
            assessment_due_at=choose([None, datetime(2020, 1, 1, tzinfo=UTC)]),
            source_facility=choose(SOURCES),
            search_text=choose(["wei ng", "maeve obrien"]),
        )
        for _ in range(40)
    ]


def build_filters_strategy(branches, member):
    values = {
        "statuses": st.lists(st.sampled_from(ReferralStatus), min_size=1),
        "serviceLine": st.sampled_from(ServiceLine),
        "branchIds": st.lists(st.sampled_from([str(row.id) for row in branches]), min_size=1),
        "assigneeId": st.sampled_from(["unassigned", str(member.id)]),
        "from": st.sampled_from(DATES),
        "to": st.sampled_from(DATES),
        "hasFlags": st.booleans(),
        "dueSoon": st.booleans(),
        "sourceFacility": st.sampled_from(SOURCES),
    }
    names = st.lists(st.sampled_from(list(values)), max_size=3)
    return names.flatmap(lambda chosen: st.fixed_dictionaries({key: values[key] for key in chosen}))


async def fetch_all_ids(client, body):
    page = (await client.post("/referrals/search", json=body)).json()
    ids = [item["id"] for item in page["items"]]
    if page["nextCursor"] is None:
        return ids
    return ids + await fetch_all_ids(client, body | {"cursor": page["nextCursor"]})


@settings(max_examples=60)
@given(
    data=st.data(),
    query=st.sampled_from(["", "ng", "obrien"]),
    sort=st.sampled_from(list(SORT_KEYS)),
    limit=st.integers(1, 12),
)
async def test_paging_returns_each_match_once_in_order(
    client, referrals, branches, member, data, query, sort, limit
):
    filters = data.draw(build_filters_strategy(branches, member))
    matches = [
        row
        for row in referrals
        if query in row.search_text
        and all(PREDICATES[name](row, value) for name, value in filters.items())
    ]

    ids = await fetch_all_ids(
        client, {"query": query, "filters": filters, "sort": sort, "limit": limit}
    )

    assert ids == [str(row.id) for row in sorted(matches, key=SORT_KEYS[sort])]
