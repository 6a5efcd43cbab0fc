from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from porchlight.notifications.models import Notification
from porchlight.realtime.events import ReferralChanged


async def test_branch_move_is_published_to_the_previous_branch(
    put_referral, branch, create_branch, fetch_events
):
    await create_branch(code="south")
    referral = await put_referral("R-1")
    await fetch_events()

    await put_referral("R-1", branchCode="south")

    assert await fetch_events() == [
        ReferralChanged(referral_id=referral["id"], previous_branch_id=branch.id)
    ]


async def test_branch_move_clears_an_assignee_who_cannot_see_it(
    put_referral, create_referral, create_branch, member
):
    await create_branch(code="south")
    await create_referral(external_id="R-1", assignee_id=member.id)

    referral = await put_referral("R-1", branchCode="south")

    assert (referral["assigneeId"], referral["version"]) == (None, 2)


async def test_branch_move_keeps_an_assignee_who_can_see_it(
    put_referral, create_referral, create_branch, create_member, branch
):
    assignee = await create_member(branches=[branch, await create_branch(code="south")])
    await create_referral(external_id="R-1", assignee_id=assignee.id)

    referral = await put_referral("R-1", branchCode="south")

    assert referral["assigneeId"] == str(assignee.id)


async def test_branch_move_notifies_only_the_members_who_could_not_see_it(
    put_referral, create_referral, create_branch, create_member, branch, fetch_all
):
    south = await create_branch(code="south")
    south_member = await create_member(branches=[south])
    await create_member(branches=[branch, south])
    await create_referral(external_id="R-1")

    await put_referral("R-1", branchCode="south")

    [notification] = await fetch_all(select(Notification))
    assert (notification.user_id, notification.kind) == (south_member.id, "new_referral")


@pytest.mark.parametrize(
    "columns", [{"status": "in_review"}, {"received_at": datetime(2020, 1, 1, tzinfo=UTC)}]
)
async def test_branch_move_of_a_taken_or_back_filled_referral_notifies_nobody(
    put_referral, create_referral, create_branch, create_member, fetch_all, columns
):
    await create_member(branches=[await create_branch(code="south")])
    await create_referral(external_id="R-1", **columns)

    await put_referral("R-1", branchCode="south")

    assert await fetch_all(select(Notification)) == []
