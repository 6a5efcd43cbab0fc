from datetime import timedelta

import pytest
from sqlalchemy import select

from porchlight.auth.models import UserSession
from porchlight.clock import get_current_time
from porchlight.realtime import handler
from porchlight.realtime.recipients import list_viewer_sessions
from tests.support.sockets import build_send_frame


@pytest.fixture
async def session(socket, fetch_all):
    [session] = await fetch_all(select(UserSession))
    return session


@pytest.mark.parametrize(
    "frame", [{"type": "auth", "token": "invalid"}, {"type": "auth"}, {"type": "ping"}, "auth"]
)
async def test_first_frame_without_a_valid_token_closes_with_4401(open_socket, frame):
    socket = await open_socket()

    await socket.send(frame)

    assert await socket.wait_for_close_code() == 4401


async def test_silent_client_is_closed_with_4401(open_socket, monkeypatch):
    monkeypatch.setattr(handler, "AUTH_TIMEOUT_SECONDS", 0)

    assert await (await open_socket()).wait_for_close_code() == 4401


async def test_token_of_a_removed_member_closes_with_4403(open_socket, create_member, create_token):
    token = await create_token(await create_member(active=False))
    socket = await open_socket()

    await socket.send({"type": "auth", "token": token})

    assert await socket.wait_for_close_code() == 4403


async def test_removal_closes_sockets_on_every_process(
    socket, connect_socket, server_process, member, platform_client
):
    remote_socket = await connect_socket(member, server=server_process)

    await platform_client.delete(f"/platform/members/{member.email}")

    assert await socket.wait_for_close_code() == 4403
    assert await remote_socket.wait_for_close_code() == 4403


async def test_removal_closes_the_socket_when_its_event_is_missed(socket, member, update_row):
    await update_row(member, active=False)

    assert await socket.wait_for_close_code() == 4403


async def test_sign_out_closes_the_socket_on_another_process(
    connect_socket, server_process, create_client, create_token, member
):
    token = await create_token(member)
    remote_socket = await connect_socket(member, token=token, server=server_process)

    await create_client(token).post("/auth/sign-out")

    assert await remote_socket.wait_for_close_code() == 4401


async def test_sign_out_leaves_another_session_open(socket, client, referral):
    await client.post("/auth/sign-out")

    assert (await socket.send_message(referral))["sequence"] == 1


@pytest.mark.parametrize(
    ("column", "age"), [("last_active_at", timedelta(minutes=30)), ("expires_at", timedelta(0))]
)
async def test_expiry_closes_the_socket(socket, session, update_row, column, age):
    await update_row(session, **{column: get_current_time() - age})

    assert await socket.wait_for_close_code() == 4401


async def test_expired_session_is_not_a_recipient(db, session, referral, update_row):
    await update_row(session, expires_at=get_current_time())

    assert await list_viewer_sessions(db, [referral.id]) == {}


async def test_removed_member_cannot_send(socket, member, referral, update_row, fetch_events):
    await update_row(member, active=False)

    await socket.send(build_send_frame(referral))

    assert await socket.wait_for_close_code() == 4403
    assert await fetch_events() == []


async def test_connecting_and_pinging_do_not_extend_the_session(
    connect_socket, create_token, member, fetch_all, time_machine
):
    token = await create_token(member)
    expected = await fetch_all(select(UserSession.last_active_at))
    time_machine.move_to(get_current_time() + timedelta(minutes=10))

    socket = await connect_socket(member, token=token)
    await socket.send({"type": "ping"})
    await socket.receive("pong")

    assert await fetch_all(select(UserSession.last_active_at)) == expected


async def test_sending_does_not_extend_the_session(socket, referral, fetch_all, time_machine):
    expected = await fetch_all(select(UserSession.last_active_at))
    time_machine.move_to(get_current_time() + timedelta(minutes=10))

    await socket.send_message(referral)

    assert await fetch_all(select(UserSession.last_active_at)) == expected
