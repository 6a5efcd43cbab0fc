import pytest
from sqlalchemy import select

from porchlight.agencies.models import PushToken
from porchlight.referrals.models import Referral

PATH = "/platform/members/dana@harbor.example"
BODY = {"displayName": "Dana Reyes", "role": "coordinator", "branchCodes": ["north"]}


@pytest.mark.parametrize("hours", [0, 13])
async def test_removed_member_gets_403_even_after_expiry(
    client, platform_client, advance_clock, hours
):
    await platform_client.delete(PATH)
    advance_clock(hours=hours)

    response = await client.get("/me")

    assert (response.status_code, response.json()["code"]) == (403, "access_ended")


async def test_removal_deletes_push_tokens(client, platform_client, fetch_all):
    await client.put("/me/push-tokens/device")

    await platform_client.delete(PATH)

    assert await fetch_all(select(PushToken)) == []


async def test_repeated_removal_is_published_once(platform_client, member, fetch_events):
    responses = [await platform_client.delete(PATH) for _ in range(2)]

    events = await fetch_events()
    assert [response.status_code for response in responses] == [204, 204]
    assert [(event.type, event.user_id) for event in events] == [("member_removed", member.id)]


async def test_removing_an_unknown_address_returns_404(platform_client):
    assert (await platform_client.delete(PATH)).status_code == 404


async def test_put_reactivates_the_same_user(platform_client, member):
    await platform_client.delete(PATH)

    user = (await platform_client.put(PATH, json=BODY)).json()

    assert (user["id"], user["active"]) == (str(member.id), True)


async def test_reactivation_revives_no_session(client, platform_client):
    await platform_client.delete(PATH)
    await platform_client.put(PATH, json=BODY)

    assert (await client.get("/me")).status_code == 401


async def test_removal_unassigns_only_open_referrals(
    platform_client, member, create_referral, fetch_all
):
    await create_referral(assignee_id=member.id, status="in_review")
    admitted = await create_referral(assignee_id=member.id, status="admitted")

    await platform_client.delete(PATH)

    assert await fetch_all(select(Referral.id).filter_by(assignee_id=member.id)) == [admitted.id]


async def test_losing_a_branch_unassigns_only_its_referrals(
    platform_client, branch, create_branch, create_member, create_referral, fetch_all
):
    lost_branch = await create_branch()
    user = await create_member(email="dana@harbor.example", branches=[branch, lost_branch])
    await create_referral(branch=lost_branch, assignee_id=user.id)
    kept = await create_referral(branch=branch, assignee_id=user.id)

    await platform_client.put(PATH, json=BODY)

    assert await fetch_all(select(Referral.id).filter_by(assignee_id=user.id)) == [kept.id]


async def test_losing_a_branch_applies_to_the_next_request(client, platform_client, referral):
    before = await client.get(f"/referrals/{referral.id}/documents")
    await platform_client.put(PATH, json=BODY | {"branchCodes": []})

    after = await client.get(f"/referrals/{referral.id}/documents")

    assert (before.status_code, after.status_code) == (200, 404)
