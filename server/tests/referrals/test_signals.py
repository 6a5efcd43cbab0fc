from datetime import timedelta

import pytest

from porchlight.clock import get_current_time
from porchlight.messages.models import ReadPosition
from porchlight.referrals.models import Referral

TIME_ZONE_CHANGE = {"name": "North", "timeZone": "Pacific/Auckland"}


@pytest.mark.parametrize(
    ("target_minutes", "expected"), [(15, "overdue"), (30, "warning"), (90, "ok")]
)
async def test_timer_uses_the_target_of_the_branch(
    put_referral, create_branch, target_minutes, expected
):
    await create_branch(code="south", response_target_minutes=target_minutes)
    received_at = get_current_time() - timedelta(minutes=20)

    referral = await put_referral(branchCode="south", receivedAt=received_at.isoformat())

    assert referral["responseTimer"]["state"] == expected


async def test_assigned_referral_has_no_timer(create_referral, member, get_json):
    referral = await create_referral(assignee_id=member.id)

    assert (await get_json(f"/referrals/{referral.id}"))["responseTimer"] is None


async def test_referral_in_review_has_no_timer(put_referral, advance_status):
    assert (await advance_status(await put_referral(), "in_review"))["responseTimer"] is None


async def test_deadline_is_local_to_the_branch_and_ignores_requested_start(put_referral):
    referral = await put_referral(receivedAt="2026-06-01T03:30:00Z", requestedStart="2026-06-20")

    assert referral["assessmentDeadline"] == {
        "dueAt": "2026-06-03T03:30:00Z",
        "dueSoonAt": "2026-06-02T03:30:00Z",
        "dueOn": "2026-06-02",
        "dueTime": "22:30",
        "timeZone": "America/Chicago",
        "timeZoneAbbreviation": "CDT",
        "basis": "received",
    }


async def test_hospice_referral_has_no_deadline(put_referral):
    assert (await put_referral(serviceLine="hospice"))["assessmentDeadline"] is None


async def test_final_referral_has_no_deadline(put_referral, advance_status):
    referral = await advance_status(await put_referral(), "in_review", "declined")

    assert referral["assessmentDeadline"] is None


async def test_unread_count_follows_the_read_position_of_the_user(
    create_referral, create_member, member, insert_row, get_json
):
    referral = await create_referral(last_message_sequence=5)
    for user, sequence in ((member, 3), (await create_member(), 5)):
        await insert_row(
            ReadPosition(user_id=user.id, referral_id=referral.id, last_read_sequence=sequence)
        )

    assert (await get_json(f"/referrals/{referral.id}"))["unreadCount"] == 2


async def test_referral_has_the_sequence_of_its_last_message(create_referral, get_json):
    referral = await create_referral(last_message_sequence=5)

    assert (await get_json(f"/referrals/{referral.id}"))["lastMessageSequence"] == 5


async def test_time_zone_change_moves_the_arrival_date(put_referral, platform_client, get_json):
    referral = await put_referral(receivedAt="2026-06-01T03:30:00Z")

    await platform_client.put("/platform/branches/north", json=TIME_ZONE_CHANGE)

    updated = await get_json(f"/referrals/{referral['id']}")
    assert (referral["receivedOn"], updated["receivedOn"]) == ("2026-05-31", "2026-06-01")


async def test_time_zone_change_moves_an_ordered_deadline(put_referral, platform_client, db):
    referral = await put_referral(orderedStart="2026-06-04")

    await platform_client.put("/platform/branches/north", json=TIME_ZONE_CHANGE)

    due_at = (await db.get(Referral, referral["id"])).assessment_due_at
    assert due_at.isoformat() == "2026-06-04T11:59:59+00:00"
