from datetime import timedelta

import pytest

from porchlight.clock import get_current_time


@pytest.fixture
def create_full_referral(client, put_referral, put_eligibility, advance_status, add_document):
    """Create a referral that has a row in every part of its record, and return its path."""

    async def _create_full_referral():
        referral = await put_referral(orderingPhysicianNpi="1234567890")
        path = f"/referrals/{referral['id']}"
        await put_eligibility(referral)
        await advance_status(referral, "in_review")
        await add_document(referral)
        await client.post(f"{path}/flags", json={"kind": "other", "note": "Call back"})
        await client.put(f"{path}/checklist/face_to_face", json={"override": "received"})
        return path

    return _create_full_referral


async def test_record_equals_the_separate_routes(create_full_referral, get_json):
    path = await create_full_referral()

    record = await get_json(f"{path}/record")

    assert record == {
        "referral": await get_json(path),
        "statusChanges": (await get_json(f"{path}/status-changes"))["items"],
        "flags": (await get_json(f"{path}/flags"))["items"],
        "documents": (await get_json(f"{path}/documents"))["items"],
        "emails": (await get_json(f"{path}/emails"))["items"],
        "checklist": await get_json(f"{path}/checklist"),
        "warnings": (await get_json(f"{path}/warnings"))["items"],
    }


async def test_snapshot_holds_the_record_of_each_referral(create_full_referral, get_json):
    older, newer = await create_full_referral(), await create_full_referral()

    snapshot = await get_json("/offline-snapshot")

    assert snapshot["items"] == [await get_json(f"{path}/record") for path in (newer, older)]


async def test_snapshot_holds_the_newest_500(create_referral, get_json):
    now = get_current_time()
    referrals = [
        await create_referral(received_at=now - timedelta(hours=age)) for age in range(501)
    ]

    snapshot = await get_json("/offline-snapshot")

    ids = [record["referral"]["id"] for record in snapshot["items"]]
    assert ids == [str(referral.id) for referral in referrals[:500]]


async def test_snapshot_omits_other_branches(create_referral, create_branch, get_json):
    await create_referral(branch=await create_branch())

    assert (await get_json("/offline-snapshot"))["items"] == []


@pytest.mark.parametrize(("accepted", "expected"), [("gzip", "gzip"), ("identity", None)])
async def test_snapshot_is_compressed_if_the_client_accepts_it(client, accepted, expected):
    response = await client.get("/offline-snapshot", headers={"Accept-Encoding": accepted})

    assert response.headers.get("Content-Encoding") == expected


async def test_query_count_does_not_grow_with_the_snapshot(
    create_full_referral, get_json, record_queries, advance_clock
):
    await create_full_referral()
    with record_queries() as one_referral_queries:
        await get_json("/offline-snapshot")
    for _ in range(3):
        await create_full_referral()

    with record_queries() as queries:
        await get_json("/offline-snapshot")

    assert len(queries) == len(one_referral_queries)
