from uuid import uuid4

import jwt
import pytest
from sqlalchemy import select

from porchlight.auth.models import SignInCode, UserSession
from porchlight.auth.sessions import delete_expired_credentials
from porchlight.rate_limits import RateLimitCounter


@pytest.fixture
async def client(advance_clock, sign_in, member):
    """A client whose session starts after the clock is frozen."""
    return await sign_in(member)


@pytest.mark.parametrize(("seconds", "expected_status"), [(1799, 200), (1800, 401)])
async def test_session_expires_after_30_idle_minutes(
    client, advance_clock, seconds, expected_status
):
    advance_clock(seconds=seconds)

    assert (await client.get("/me")).status_code == expected_status


@pytest.mark.parametrize(
    ("headers", "expected_status"), [({}, 200), ({"X-Background-Request": "true"}, 401)]
)
async def test_only_foreground_requests_restart_the_idle_timeout(
    client, advance_clock, headers, expected_status
):
    advance_clock(minutes=20)
    await client.post("/auth/activity", headers=headers)
    advance_clock(minutes=20)

    assert (await client.get("/me")).status_code == expected_status


async def test_refused_request_counts_as_activity(client, advance_clock):
    advance_clock(minutes=20)
    await client.get("/members", params={"cursor": "invalid"})
    advance_clock(minutes=20)

    assert (await client.get("/me")).status_code == 200


async def test_active_session_expires_after_12_hours(client, advance_clock):
    statuses = []
    for _ in range(36):
        advance_clock(minutes=20)
        statuses.append((await client.post("/auth/activity")).status_code)

    assert statuses == [204] * 35 + [401]


async def test_authentication_takes_one_query(client, record_queries):
    with record_queries() as statements:
        await client.post("/auth/activity")

    assert len(statements) == 1


@pytest.mark.parametrize(("key", "algorithm"), [("k" * 32, "HS256"), (None, "none")])
async def test_forged_token_is_refused(create_client, create_token, member, key, algorithm):
    claims = jwt.decode(await create_token(member), options={"verify_signature": False})

    response = await create_client(jwt.encode(claims, key, algorithm)).get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "session_expired")


async def test_token_of_an_unknown_user_is_refused(create_client, settings):
    claims = {"sub": str(uuid4()), "sid": str(uuid4())}
    token = jwt.encode(claims, settings.secret_key.get_secret_value())

    assert (await create_client(token).get("/me")).status_code == 401


async def test_sign_out_ends_only_that_session(client, sign_in, member):
    other_client = await sign_in(member)

    await client.post("/auth/sign-out")

    assert (await client.get("/me")).status_code == 401
    assert (await other_client.get("/me")).status_code == 200


async def test_sign_out_publishes_the_session(client, fetch_all, fetch_events):
    session_ids = await fetch_all(select(UserSession.id))

    await client.post("/auth/sign-out")

    assert [event.session_id for event in await fetch_events()] == session_ids


@pytest.mark.parametrize(
    ("model", "minutes", "expected_count"),
    [
        (SignInCode, 9, 1),
        (SignInCode, 10, 0),
        (RateLimitCounter, 9, 1),
        (RateLimitCounter, 10, 0),
        (UserSession, 29, 1),
        (UserSession, 30, 0),
    ],
)
async def test_cleanup_deletes_only_expired_rows(
    client, flow, db, fetch_all, advance_clock, model, minutes, expected_count
):
    await flow.request_code()
    advance_clock(minutes=minutes)

    await delete_expired_credentials(db)
    await db.commit()

    assert len(await fetch_all(select(model))) == expected_count
