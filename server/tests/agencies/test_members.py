import pytest

BODY = {"displayName": "Sam Ortiz", "role": "marketer", "branchCodes": ["north"]}
PATH = "/platform/members/sam@harbor.example"


async def test_put_creates_then_updates(platform_client, branch):
    created = await platform_client.put(PATH, json=BODY)
    updated = await platform_client.put(PATH, json=BODY | {"role": "branch"})

    assert (created.status_code, updated.status_code) == (201, 200)
    assert created.json()["branchIds"] == [str(branch.id)]
    assert updated.json() == created.json() | {"role": "branch"}


async def test_address_is_case_insensitive(platform_client, member):
    response = await platform_client.put("/platform/members/Dana@Harbor.example", json=BODY)

    assert response.json()["id"] == str(member.id)


@pytest.mark.parametrize("domain", ["unlinked.example", "other.example"])
async def test_address_outside_the_agency_is_refused(platform_client, create_agency, domain):
    await create_agency(domain="other.example")

    response = await platform_client.put(f"/platform/members/sam@{domain}", json=BODY)

    assert (response.status_code, response.json()["fields"]) == (422, ["email"])


async def test_branch_of_another_agency_is_refused(platform_client, create_agency, create_branch):
    await create_branch(agency=await create_agency(), code="east")

    response = await platform_client.put(PATH, json=BODY | {"branchCodes": ["north", "east"]})

    assert (response.status_code, response.json()["fields"]) == (422, ["branchCodes"])


async def test_reordered_branch_codes_change_nothing(
    platform_client, branch, create_branch, fetch_audit_events
):
    await create_branch(code="east")

    await platform_client.put(PATH, json=BODY | {"branchCodes": ["north", "east"]})
    await platform_client.put(PATH, json=BODY | {"branchCodes": ["east", "north", "east"]})

    assert [event.action for event in await fetch_audit_events()] == ["member.created"]


async def test_branch_change_is_published(platform_client, member, fetch_events):
    await platform_client.put(f"/platform/members/{member.email}", json=BODY | {"branchCodes": []})

    events = await fetch_events()
    assert [(event.type, event.user_id) for event in events] == [("member_changed", member.id)]


async def test_list_pages_by_name_and_includes_removed_members(client, create_member):
    await create_member(display_name="Zoe", active=False)
    await create_member(display_name="Abe")

    first = (await client.get("/members", params={"limit": 2})).json()
    second = (await client.get("/members", params={"cursor": first["nextCursor"]})).json()

    names = [user["displayName"] for user in first["items"] + second["items"]]
    assert (names, second["nextCursor"]) == (["Abe", "Dana Reyes", "Zoe"], None)
