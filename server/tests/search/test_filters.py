from datetime import timedelta

import pytest

from porchlight.clock import get_current_time

EMPTY_FILTERS = {"statuses": [], "branchIds": None, "serviceLine": "", "hasFlags": None}


@pytest.mark.parametrize(
    "body",
    [
        None,
        {},
        {"query": "  ", "filters": EMPTY_FILTERS},
        {"query": None, "filters": None, "sort": None, "cursor": None, "limit": None},
    ],
)
async def test_empty_search_is_the_inbox(client, referral, body):
    response = await client.post("/referrals/search", json=body)

    assert [item["id"] for item in response.json()["items"]] == [str(referral.id)]


async def test_branch_filter_does_not_reveal_another_branch(
    create_branch, create_referral, search_external_ids
):
    south = await create_branch()
    await create_referral(branch=south)

    assert await search_external_ids(filters={"branchIds": [str(south.id)]}) == []


async def test_member_without_a_branch_sees_nothing(sign_in, create_member, referral):
    client = await sign_in(await create_member(branches=[]))

    assert (await client.post("/referrals/search")).json() == {"items": [], "nextCursor": None}


async def test_date_range_is_inclusive_in_the_time_zone_of_the_branch(
    put_referral, search_external_ids
):
    await put_referral("before", receivedAt="2026-05-31T23:59:59-05:00")
    await put_referral("first", receivedAt="2026-06-01T00:00:00-05:00")
    await put_referral("last", receivedAt="2026-06-02T23:59:59-05:00")
    await put_referral("after", receivedAt="2026-06-03T00:00:00-05:00")

    external_ids = await search_external_ids(filters={"from": "2026-06-01", "to": "2026-06-02"})

    assert external_ids == ["last", "first"]


@pytest.mark.parametrize(
    ("due_soon", "expected"), [(True, ["due", "overdue"]), (False, ["final", "hospice", "later"])]
)
async def test_due_soon_is_overdue_or_due_within_24_hours(
    put_referral, advance_status, search_external_ids, advance_clock, due_soon, expected
):
    day_ago = get_current_time() - timedelta(hours=24)
    await put_referral("overdue", receivedAt=(day_ago - timedelta(days=9)).isoformat())
    await put_referral("due", receivedAt=day_ago.isoformat())
    await put_referral("later", receivedAt=(day_ago + timedelta(seconds=1)).isoformat())
    await put_referral("hospice", receivedAt=day_ago.isoformat(), serviceLine="hospice")
    final = await put_referral("final", receivedAt=day_ago.isoformat())
    await advance_status(final, "in_review", "declined")

    assert sorted(await search_external_ids(filters={"dueSoon": due_soon})) == expected


@pytest.mark.parametrize(
    ("name", "value"),
    [("assigneeId", "nobody"), ("assigneeId", 7), ("statuses", ["lost"]), ("to", "9999-12-31")],
)
async def test_invalid_filter_is_named(client, name, value):
    response = await client.post("/referrals/search", json={"filters": {name: value}})

    assert (response.status_code, response.json()["fields"]) == (422, [f"filters.{name}"])


@pytest.mark.parametrize("cursor", ["not-a-cursor", "WzFd", "é"])
async def test_invalid_cursor_is_named(client, cursor):
    response = await client.post("/referrals/search", json={"cursor": cursor})

    assert (response.status_code, response.json()["fields"]) == (422, ["cursor"])


async def test_query_count_does_not_grow_with_the_page(
    create_referral, search_external_ids, record_queries, advance_clock
):
    for _ in range(10):
        await create_referral()
    await search_external_ids()

    with record_queries() as short_page_queries:
        await search_external_ids(limit=1)
    with record_queries() as queries:
        await search_external_ids(limit=10)

    assert len(queries) == len(short_page_queries)
