import asyncio
from datetime import UTC, date, datetime

import pytest
from sqlalchemy import select

from porchlight.referrals.models import Referral

BODY = {"name": "South", "timeZone": "America/Denver"}
PATH = "/platform/branches/south"


async def test_put_creates_then_updates(platform_client):
    created = await platform_client.put(PATH, json=BODY)
    updated = await platform_client.put(PATH, json=BODY | {"name": "Southside"})

    assert (created.status_code, updated.status_code) == (201, 200)
    assert updated.json() == created.json() | {"name": "Southside"}


async def test_concurrent_puts_create_one_branch(platform_client):
    responses = await asyncio.gather(*(platform_client.put(PATH, json=BODY) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 201]


async def test_put_resets_omitted_fields(platform_client):
    options = {"escalationEmail": "lead@harbor.example", "responseTargetMinutes": 15}
    await platform_client.put(PATH, json=BODY | options)

    branch = (await platform_client.put(PATH, json=BODY)).json()

    assert (branch["escalationEmail"], branch["responseTargetMinutes"]) == (None, 30)


async def test_unchanged_put_is_not_audited(platform_client, fetch_audit_events):
    await platform_client.put(PATH, json=BODY)
    await platform_client.put(PATH, json=BODY)

    assert [event.action for event in await fetch_audit_events()] == ["branch.created"]


async def test_change_resyncs_the_members_of_the_branch(
    platform_client, member, create_member, fetch_events
):
    await create_member(branches=[])

    await platform_client.put("/platform/branches/north", json=BODY)

    assert [event.user_id for event in await fetch_events()] == [member.id]


async def test_agencies_can_use_the_same_code(branch, create_agency, create_client):
    other_client = create_client((await create_agency()).api_key)

    response = await other_client.put(f"/platform/branches/{branch.code}", json=BODY)

    assert response.status_code == 201


async def test_time_zone_is_normalized(platform_client):
    response = await platform_client.put(PATH, json=BODY | {"timeZone": " america/new_york "})

    assert response.json()["timeZone"] == "America/New_York"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("timeZone", "Central"),
        ("timeZone", "localtime"),
        ("name", "  "),
        ("name", "x" * 201),
        ("escalationEmail", "lead"),
        ("responseTargetMinutes", 0),
    ],
)
async def test_invalid_field_is_named(platform_client, field, value):
    response = await platform_client.put(PATH, json=BODY | {field: value})

    assert (response.status_code, response.json()["fields"]) == (422, [field])


async def test_time_zone_change_recomputes_arrival_dates(
    platform_client, create_referral, fetch_all
):
    await create_referral(received_at=datetime(2026, 3, 1, 20, tzinfo=UTC))

    await platform_client.put("/platform/branches/north", json=BODY | {"timeZone": "Pacific/Guam"})

    assert await fetch_all(select(Referral.received_on)) == [date(2026, 3, 2)]


async def test_empty_escalation_email_is_null(platform_client):
    body = {"name": "North", "timeZone": "UTC", "escalationEmail": ""}

    response = await platform_client.put("/platform/branches/north", json=body)

    assert response.json()["escalationEmail"] is None
