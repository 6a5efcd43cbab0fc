import asyncio

import pytest


@pytest.fixture
def patch_assignee(client):
    async def _patch_assignee(referral, assignee, *, version=1):
        body = {"version": version, "assigneeId": assignee and str(assignee.id)}
        return await client.patch(f"/referrals/{referral.id}", json=body)

    return _patch_assignee


async def test_assigns_a_teammate(patch_assignee, referral, create_member):
    teammate = await create_member()

    updated = (await patch_assignee(referral, teammate)).json()

    assert (updated["assigneeId"], updated["version"]) == (str(teammate.id), 2)


async def test_null_clears_the_assignee(patch_assignee, create_referral, member):
    referral = await create_referral(assignee_id=member.id)

    assert (await patch_assignee(referral, None)).json()["assigneeId"] is None


async def test_same_assignee_keeps_the_version(patch_assignee, create_referral, member):
    referral = await create_referral(assignee_id=member.id)

    assert (await patch_assignee(referral, member)).json()["version"] == 1


async def test_one_of_two_concurrent_assignments_applies(patch_assignee, referral, create_member):
    assignees = [await create_member(), await create_member()]

    responses = await asyncio.gather(*(patch_assignee(referral, user) for user in assignees))

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize("columns", [{"active": False}, {"branches": []}])
async def test_assignee_must_be_able_to_see_the_referral(
    patch_assignee, referral, create_member, columns
):
    response = await patch_assignee(referral, await create_member(**columns))

    assert (response.status_code, response.json()["fields"]) == (422, ["assigneeId"])
