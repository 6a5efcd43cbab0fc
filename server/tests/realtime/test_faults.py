from unittest.mock import AsyncMock, Mock

import pytest

from porchlight.database import DatabaseUnavailableError, create_engine, create_session_factory
from porchlight.realtime import hub, listener, replies
from porchlight.realtime.connection import MAX_QUEUED_FRAMES
from porchlight.realtime.delivery import broadcast_frame
from porchlight.realtime.schemas import ErrorFrame
from tests.support.database import replace_database_name
from tests.support.sockets import build_send_frame


@pytest.fixture
def disconnect_database(app, database_url, monkeypatch):
    """Point the application's requests at a database that does not exist."""

    def _disconnect_database():
        engine = create_engine(replace_database_name(database_url, "porchlight_missing"))
        monkeypatch.setattr(app.state, "session_factory", create_session_factory(engine))

    return _disconnect_database


async def test_cut_listener_sends_resync(socket, cut_listeners):
    await cut_listeners()

    assert await socket.receive() == {"type": "resync"}


async def test_delivery_resumes_after_a_cut_listener(
    socket, teammate_socket, referral, cut_listeners
):
    await cut_listeners()
    await teammate_socket.receive("resync")

    message = await socket.send_message(referral)

    assert (await teammate_socket.receive())["message"] == message


async def test_failed_delivery_sends_resync(socket, teammate_socket, referral, monkeypatch):
    monkeypatch.setattr(hub, "deliver_events", AsyncMock(side_effect=DatabaseUnavailableError))

    await socket.send_message(referral)

    assert await teammate_socket.receive() == {"type": "resync"}


async def test_unresponsive_listen_connection_fails_its_liveness_check(monkeypatch):
    monkeypatch.setattr(listener, "LIVENESS_INTERVAL_SECONDS", 0)
    connection = Mock(execute=AsyncMock(side_effect=TimeoutError))

    with pytest.raises(TimeoutError):
        await listener.Listener(connection).receive_events()


async def test_send_during_an_outage_gets_an_error(socket, referral, disconnect_database):
    disconnect_database()
    frame = build_send_frame(referral)

    error = await socket.request(frame)

    assert (error["code"], error["clientId"]) == ("service_unavailable", str(frame["clientId"]))


async def test_unexpected_failure_gets_an_error(socket, referral, monkeypatch):
    monkeypatch.setattr(replies, "send_message", AsyncMock(side_effect=RuntimeError))

    error = await socket.request(build_send_frame(referral))

    assert error["code"] == "internal_error"


async def test_auth_during_an_outage_closes_with_1013(
    open_socket, create_token, member, disconnect_database
):
    token = await create_token(member)
    disconnect_database()
    socket = await open_socket()

    await socket.send({"type": "auth", "token": token})

    assert await socket.wait_for_close_code() == 1013


async def test_slow_client_is_disconnected_without_delaying_the_others(
    app, connect_socket, member, teammate
):
    slow_socket = await connect_socket(member, compression=None)
    healthy_socket = await connect_socket(teammate, compression=None)
    slow_socket.websocket.transport.pause_reading()
    # Twice the queue, in frames large enough to fill the TCP buffers first.
    large_frame = ErrorFrame(code="filler", message="x" * 100_000, client_id=None)

    for _ in range(2 * MAX_QUEUED_FRAMES):
        broadcast_frame(app.state.hub.registry.list_all(), large_frame)
        await healthy_socket.receive()
    slow_socket.websocket.transport.resume_reading()

    assert await slow_socket.wait_for_close_code() == 1013
