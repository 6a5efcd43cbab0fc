import asyncio

import pytest
from sqlalchemy import select

from porchlight.audit.models import AuditAction
from porchlight.notifications.models import Notification
from porchlight.referrals.models import StatusChange

START_REVIEW = {"version": 1, "to": "in_review"}


async def test_change_returns_the_referral_in_its_new_status(client, referral):
    response = await client.post(f"/referrals/{referral.id}/status", json=START_REVIEW)

    expected = {
        "status": "in_review",
        "version": 2,
        "allowedStatuses": ["pending_info", "accepted", "declined"],
    }
    assert response.status_code == 200
    assert response.json().items() >= expected.items()


async def test_changes_are_recorded_oldest_first(put_referral, advance_status, get_json, member):
    referral = await put_referral()
    await advance_status(referral, "in_review", "accepted", "scheduled", "admitted")

    page = await get_json(f"/referrals/{referral['id']}/status-changes")

    assert [(item["from"], item["to"], item["byUserId"]) for item in page["items"]] == [
        ("new", "in_review", str(member.id)),
        ("in_review", "accepted", str(member.id)),
        ("accepted", "scheduled", str(member.id)),
        ("scheduled", "admitted", str(member.id)),
    ]


async def test_loss_records_the_trimmed_reason_and_its_code(put_referral, advance_status, get_json):
    referral = await advance_status(await put_referral(), "in_review", reason=None)
    await advance_status(referral, "declined", reason=" Far ", reason_code="out_of_area")

    page = await get_json(f"/referrals/{referral['id']}/status-changes")

    assert [(item["reason"], item["reasonCode"]) for item in page["items"]] == [
        (None, None),
        ("Far", "out_of_area"),
    ]


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ({"version": 1, "to": "accepted"}, (409, "version_conflict")),
        ({"version": 3, "to": "accepted"}, (409, "version_conflict")),
        ({"version": 1, "to": "admitted"}, (409, "version_conflict")),
        ({"version": 2, "to": "admitted"}, (422, "invalid_transition")),
        ({"version": 2, "to": "declined"}, (422, "reason_required")),
        ({"version": 2, "to": "declined", "reason": " no "}, (422, "reason_required")),
        ({"version": 2, "to": "declined", "reason": "a" * 501}, (422, "validation_error")),
    ],
)
async def test_refused_change_is_not_recorded(client, create_referral, fetch_all, body, expected):
    referral = await create_referral(status="in_review", version=2)

    response = await client.post(f"/referrals/{referral.id}/status", json=body)

    assert (response.status_code, response.json()["code"]) == expected
    assert await fetch_all(select(StatusChange)) == []


async def test_one_of_several_concurrent_changes_applies(client, referral, fetch_all):
    responses = await asyncio.gather(
        *(client.post(f"/referrals/{referral.id}/status", json=START_REVIEW) for _ in range(6))
    )

    assert sorted(response.status_code for response in responses) == [200] + [409] * 5
    assert len(await fetch_all(select(StatusChange))) == 1


async def test_change_notifies_the_assignee(client, create_referral, create_member, fetch_all):
    assignee = await create_member()
    referral = await create_referral(assignee_id=assignee.id)

    await client.post(f"/referrals/{referral.id}/status", json=START_REVIEW)

    assert await fetch_all(select(Notification.user_id)) == [assignee.id]


async def test_desk_change_is_attributed_to_the_member(platform_client, referral, member, get_json):
    await platform_client.post(
        f"/platform/referrals/{referral.external_id}/status",
        json=START_REVIEW | {"memberEmail": "Dana@Harbor.example"},
    )

    [change] = (await get_json(f"/referrals/{referral.id}/status-changes"))["items"]

    assert (change["to"], change["byUserId"]) == ("in_review", str(member.id))


async def test_desk_change_is_audited_as_the_platform(
    platform_client, referral, member, fetch_audit_events
):
    await platform_client.post(
        f"/platform/referrals/{referral.external_id}/status",
        json=START_REVIEW | {"memberEmail": member.email},
    )

    [event] = await fetch_audit_events(AuditAction.STATUS_CHANGED)

    assert (event.actor_type, event.user_id) == ("platform", member.id)


@pytest.mark.parametrize(
    "columns", [{"active": False}, {"branches": []}, {"email": "other@harbor.example"}]
)
async def test_desk_change_requires_a_member_of_the_branch(
    platform_client, referral, create_member, columns
):
    await create_member(**{"email": "lee@harbor.example"} | columns)

    response = await platform_client.post(
        f"/platform/referrals/{referral.external_id}/status",
        json=START_REVIEW | {"memberEmail": "lee@harbor.example"},
    )

    assert (response.status_code, response.json()["fields"]) == (422, ["memberEmail"])
