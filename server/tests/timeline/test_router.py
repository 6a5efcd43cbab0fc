from unittest.mock import ANY

import pytest


@pytest.fixture
async def timeline_path(client, member, put_referral, advance_status, add_document):
    """The timeline of a referral that has one event of every kind."""
    referral = await put_referral(channel="fax")
    path = f"/referrals/{referral['id']}"
    await client.patch(path, json={"version": 1, "assigneeId": str(member.id)})
    flag = await client.post(f"{path}/flags", json={"kind": "clinical", "note": "Wound care"})
    await add_document(referral)
    await client.post(f"/flags/{flag.json()['id']}/resolve")
    await advance_status(referral, "in_review", reason="Called back")
    return f"{path}/timeline"


async def test_events_are_oldest_first_with_the_fields_of_their_kind(
    timeline_path, get_json, member
):
    by_platform = {"id": ANY, "at": ANY, "userId": None}
    by_member = by_platform | {"userId": str(member.id)}
    status_fields = {"from": "new", "to": "in_review", "reason": "Called back", "reasonCode": None}

    page = await get_json(timeline_path)

    assert page["items"] == [
        {"kind": "arrived", "channel": "fax", **by_platform},
        {"kind": "assigned", "assigneeId": str(member.id), **by_member},
        {"kind": "flag_opened", "flagKind": "clinical", "note": "Wound care", **by_member},
        {"kind": "document_added", "documentId": ANY, "documentName": "Orders.pdf", **by_platform},
        {"kind": "flag_resolved", "flagKind": "clinical", **by_member},
        {"kind": "status_changed", **status_fields, **by_member},
    ]


async def test_pages_continue_without_a_gap(timeline_path, get_json):
    first = await get_json(timeline_path, limit=4)

    second = await get_json(timeline_path, cursor=first["nextCursor"])

    assert first["items"] + second["items"] == (await get_json(timeline_path))["items"]
