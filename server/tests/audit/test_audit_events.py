from uuid import uuid4

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from porchlight.audit.models import AuditAction
from porchlight.audit.service import record_audit_event
from porchlight.clock import get_current_time

PATH = "/platform/audit-events"


@pytest.fixture
def record_read(db, agency, advance_clock):
    """Commit an event, a second after the previous one, and return its resource ID."""

    async def _record_read(**columns):
        advance_clock(seconds=1)
        columns = {"agency_id": agency.id, "resource_id": uuid4()} | columns
        await record_audit_event(db, action=AuditAction.REFERRAL_READ, **columns)
        await db.commit()
        return str(columns["resource_id"])

    return _record_read


def list_resource_ids(response):
    return [event["resourceId"] for event in response.json()["items"]]


async def test_event_names_its_actor_and_request(client, platform_client, member):
    response = await client.post("/auth/sign-out")

    [event] = (await platform_client.get(PATH)).json()["items"]

    assert (event["actorType"], event["userId"]) == ("user", str(member.id))
    assert event["requestId"] == response.headers["X-Request-ID"]


async def test_events_page_oldest_first(platform_client, record_read):
    expected_ids = [await record_read() for _ in range(3)]

    first = await platform_client.get(PATH, params={"limit": 2})
    second = await platform_client.get(PATH, params={"cursor": first.json()["nextCursor"]})

    assert list_resource_ids(first) + list_resource_ids(second) == expected_ids


async def test_filters_are_combined(platform_client, record_read):
    user_id, referral_id = uuid4(), uuid4()
    await record_read(user_id=user_id, referral_id=referral_id)
    expected_id = await record_read(user_id=user_id, referral_id=referral_id)
    since = get_current_time().isoformat()
    await record_read(user_id=user_id, referral_id=uuid4())
    await record_read(user_id=uuid4(), referral_id=referral_id)

    response = await platform_client.get(
        PATH, params={"since": since, "userId": str(user_id), "referralId": str(referral_id)}
    )

    assert list_resource_ids(response) == [expected_id]


@pytest.mark.parametrize(
    "statement",
    ["UPDATE audit_events SET user_id = NULL", "DELETE FROM audit_events", "TRUNCATE audit_events"],
)
async def test_database_refuses_changes(db, statement):
    with pytest.raises(DBAPIError, match="append-only"):
        await db.execute(text(statement))
