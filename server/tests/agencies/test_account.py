from sqlalchemy import select

from porchlight.agencies.models import PushToken

ALL_ENABLED = dict.fromkeys(["newReferral", "reply", "mention", "status", "email"], True)


async def test_account_describes_the_agency(client, agency, branch):
    account = (await client.get("/me")).json()

    assert account["agency"] == {
        "id": str(agency.id),
        "name": "Harbor Home Care",
        "emailDomains": ["harbor.example"],
        "branches": [
            {
                "id": str(branch.id),
                "code": "north",
                "name": "North",
                "timeZone": "America/Chicago",
                "responseTargetMinutes": 30,
            }
        ],
    }


async def test_notifications_default_to_enabled(client):
    assert (await client.get("/me")).json()["notificationSettings"] == ALL_ENABLED


async def test_patch_keeps_omitted_settings(client):
    await client.patch("/me/notification-settings", json={"newReferral": False})

    response = await client.patch("/me/notification-settings", json={"email": False})

    assert response.json() == ALL_ENABLED | {"newReferral": False, "email": False}


async def test_push_token_can_hold_a_slash(client, fetch_all):
    await client.put("/me/push-tokens/abc%2Fdef")

    assert await fetch_all(select(PushToken.token)) == ["abc/def"]


async def test_push_token_moves_to_the_latest_user(client, sign_in, create_member, fetch_all):
    teammate = await create_member()
    await client.put("/me/push-tokens/device")

    await (await sign_in(teammate)).put("/me/push-tokens/device")

    assert await fetch_all(select(PushToken.user_id)) == [teammate.id]


async def test_user_keeps_the_ten_newest_push_tokens(client, fetch_all):
    for number in range(11):
        await client.put(f"/me/push-tokens/{number}")

    assert set(await fetch_all(select(PushToken.token))) == {str(n) for n in range(1, 11)}


async def test_push_token_is_deleted(client, fetch_all):
    await client.put("/me/push-tokens/device")

    await client.delete("/me/push-tokens/device")

    assert await fetch_all(select(PushToken)) == []


async def test_teammate_cannot_delete_a_push_token(client, sign_in, create_member, fetch_all):
    await client.put("/me/push-tokens/device")

    await (await sign_in(await create_member())).delete("/me/push-tokens/device")

    assert await fetch_all(select(PushToken.token)) == ["device"]
