import asyncio
from uuid import uuid4

import pytest

HOSPICE_FLAGS = {"serviceLine": "hospice", "hasFlags": True}


@pytest.fixture
def create_view(client):
    async def _create_view(name="Mine", **fields):
        response = await client.post("/saved-views", json={"name": name, **fields})
        return response.raise_for_status().json()

    return _create_view


@pytest.fixture
def list_views(get_json):
    """Return `field` of each saved view, in order."""

    async def list_field(field):
        return [view[field] for view in (await get_json("/saved-views"))["items"]]

    return list_field


async def test_saved_view_reproduces_its_search(create_view, create_referral, search_external_ids):
    await create_referral(external_id="R-1", service_line="hospice", open_flag_count=1)
    await create_referral(service_line="hospice")
    await create_referral(open_flag_count=1)

    view = await create_view("Hospice flags", filters=HOSPICE_FLAGS)

    assert await search_external_ids(**view) == ["R-1"]


async def test_every_filter_is_stored(create_view, list_views):
    filters = HOSPICE_FLAGS | {
        "statuses": ["new"],
        "branchIds": [str(uuid4())],
        "assigneeId": "unassigned",
        "from": "2026-06-01",
        "to": "2026-06-30",
        "dueSoon": False,
        "sourceFacility": "Mercy",
    }

    await create_view(filters=filters)

    assert await list_views("filters") == [filters]


async def test_view_that_names_an_unknown_member_and_branch_opens(create_view, search_external_ids):
    view = await create_view(filters={"assigneeId": str(uuid4()), "branchIds": [str(uuid4())]})

    assert await search_external_ids(**view) == []


@pytest.mark.parametrize(
    "fields", [{"name": "Renamed"}, {"query": ""}, {"sort": "oldest"}, {"isDefault": False}]
)
async def test_update_changes_only_the_given_field(client, create_view, fields):
    view = await create_view(query="okafor", filters=HOSPICE_FLAGS, isDefault=True)

    response = await client.patch(f"/saved-views/{view['id']}", json=fields)

    assert response.json() == view | fields


async def test_new_default_replaces_the_previous_one(client, create_view, list_views):
    await create_view(isDefault=True)
    view = await create_view()

    await client.patch(f"/saved-views/{view['id']}", json={"isDefault": True})

    assert await list_views("isDefault") == [False, True]


async def test_concurrent_defaults_leave_one(create_view, list_views):
    await asyncio.gather(*(create_view(isDefault=True) for _ in range(4)))

    assert sum(await list_views("isDefault")) == 1


async def test_reorder_persists(client, create_view, list_views):
    ids = [(await create_view(name))["id"] for name in "ABC"]

    await client.put("/saved-views/order", json={"ids": [ids[2], ids[0], ids[1]]})

    assert await list_views("name") == ["C", "A", "B"]


@pytest.mark.parametrize("indexes", [[0], [0, 0], [0, 1, 1], [0, 2]])
async def test_reorder_requires_each_view_once(client, create_view, indexes):
    ids = [(await create_view())["id"], (await create_view())["id"], str(uuid4())]

    response = await client.put("/saved-views/order", json={"ids": [ids[i] for i in indexes]})

    assert (response.status_code, response.json()["fields"]) == (422, ["ids"])


async def test_delete_closes_the_gap_in_positions(client, create_view, list_views):
    views = [await create_view(name) for name in "ABC"]

    await client.delete(f"/saved-views/{views[0]['id']}")

    assert await list_views("position") == [0, 1]


async def test_51st_view_is_refused(client, create_view):
    for _ in range(50):
        await create_view()

    response = await client.post("/saved-views", json={"name": "One more"})

    assert (response.status_code, response.json()["code"]) == (422, "saved_view_limit")


@pytest.mark.parametrize("name", ["", "  ", "a" * 61])
async def test_invalid_name_is_refused(client, name):
    assert (await client.post("/saved-views", json={"name": name})).json()["fields"] == ["name"]


async def test_views_are_private(create_view, sign_in, create_member):
    await create_view()
    teammate_client = await sign_in(await create_member())

    assert (await teammate_client.get("/saved-views")).json()["items"] == []
