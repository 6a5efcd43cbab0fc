import asyncio

import pytest

FLAG_BODY = {"kind": "missing_docs", "note": "No signed orders"}


@pytest.fixture
def post_flag(client, referral):
    async def _post_flag(**fields):
        return await client.post(f"/referrals/{referral.id}/flags", json=FLAG_BODY | fields)

    return _post_flag


@pytest.fixture
async def resolve_path(post_flag):
    return f"/flags/{(await post_flag()).json()['id']}/resolve"


async def test_new_flag_is_open_and_names_its_author(post_flag, member):
    response = await post_flag()

    expected = FLAG_BODY | {"open": True, "createdBy": str(member.id), "resolvedAt": None}
    assert response.status_code == 201
    assert response.json().items() >= expected.items()


async def test_concurrent_flags_are_counted_without_a_new_version(post_flag, referral, get_json):
    await asyncio.gather(*(post_flag() for _ in range(5)))

    updated = await get_json(f"/referrals/{referral.id}")

    assert (updated["openFlagCount"], updated["version"]) == (5, 1)


async def test_resolved_flag_names_its_resolver(resolve_path, sign_in, create_member):
    teammate = await create_member()

    flag = (await (await sign_in(teammate)).post(resolve_path)).json()

    assert (flag["open"], flag["resolvedBy"]) == (False, str(teammate.id))


async def test_concurrent_resolutions_count_once(client, resolve_path, referral, get_json):
    await asyncio.gather(*(client.post(resolve_path) for _ in range(4)))

    assert (await get_json(f"/referrals/{referral.id}"))["openFlagCount"] == 0


async def test_list_has_open_and_resolved_flags_newest_first(
    client, resolve_path, post_flag, referral, get_json
):
    await client.post(resolve_path)
    await post_flag(kind="clinical")

    flags = (await get_json(f"/referrals/{referral.id}/flags"))["items"]

    assert [(flag["kind"], flag["open"]) for flag in flags] == [
        ("clinical", True),
        ("missing_docs", False),
    ]


async def test_note_over_500_characters_is_refused(post_flag):
    assert (await post_flag(note="a" * 501)).json()["fields"] == ["note"]


async def test_null_note_is_empty(post_flag):
    assert (await post_flag(note=None)).json()["note"] == ""
