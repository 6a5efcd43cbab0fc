import json
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from porchlight.realtime.connection import MAX_QUEUED_FRAMES
from porchlight.realtime.parsing import MAX_FRAME_LENGTH
from tests.routes.strategies import MALFORMED_VALUES
from tests.support.sockets import build_send_frame

# Unlike the default alphabet, this one includes lone surrogates.
any_text = st.text(st.characters())
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | any_text,
    lambda children: st.lists(children) | st.dictionaries(any_text, children),
    max_leaves=5,
)
field_values = json_values | st.uuids().map(str)
send_frames = st.fixed_dictionaries(
    {"type": st.just("message.send")},
    optional=dict.fromkeys(
        ["clientId", "referralId", "text", "replyToId", "mentions"], field_values
    ),
)
unknown_frames = st.fixed_dictionaries(
    {"type": json_values.filter(lambda value: value not in ("ping", "pong"))}
)
malformed_frames = (
    st.binary() | st.text() | (json_values | send_frames | unknown_frames).map(json.dumps)
)
auth_frames = st.fixed_dictionaries({"type": st.just("auth"), "token": json_values}).map(json.dumps)
send_frame_changes = st.dictionaries(
    st.sampled_from(["text", "replyToId", "mentions"]),
    field_values | MALFORMED_VALUES | st.lists(st.uuids().map(str)),
    max_size=1,
)


async def test_ping_gets_pong(socket):
    await socket.send({"type": "ping"})

    assert await socket.receive() == {"type": "pong"}


async def test_pong_gets_no_reply(socket):
    await socket.send({"type": "pong"})
    await socket.send({"type": "unknown"})

    assert (await socket.receive())["fields"] == ["type"]


async def test_burst_of_frames_does_not_overflow_a_reading_client(socket):
    frame_count = 4 * MAX_QUEUED_FRAMES

    for _ in range(frame_count):
        await socket.send({"type": "ping"})

    assert [await socket.receive() for _ in range(frame_count)] == [{"type": "pong"}] * frame_count


@given(frame=malformed_frames)
async def test_malformed_frame_gets_an_error_and_leaves_the_socket_open(socket, frame):
    await socket.websocket.send(frame)
    await socket.send({"type": "ping"})

    assert (await socket.receive())["code"] in ("validation_error", "not_found")
    assert await socket.receive() == {"type": "pong"}


@given(frame=malformed_frames | auth_frames)
async def test_malformed_first_frame_closes_with_4401(open_socket, frame):
    socket = await open_socket()

    await socket.websocket.send(frame)

    assert await socket.wait_for_close_code() == 4401


@given(changes=send_frame_changes)
async def test_generated_message_is_stored_or_refused_with_a_cause(socket, referral, changes):
    reply = await socket.request(build_send_frame(referral, **changes))

    assert reply.get("code") in (None, "validation_error", "invalid_reply", "invalid_mention")


@pytest.mark.parametrize(
    "frame",
    [
        pytest.param("[" * 50_000, id="deep nesting"),
        pytest.param("1" * 5000, id="long integer"),
        pytest.param(r'{"type": "\ud83d", "clientId": "\ud83d"}', id="lone surrogates"),
        pytest.param('{"type": "auth", "token": "again"}', id="second auth"),
    ],
)
async def test_unusual_frame_is_a_validation_error(socket, frame):
    await socket.websocket.send(frame)

    assert (await socket.receive())["code"] == "validation_error"


@pytest.mark.parametrize(
    ("length", "expected_type"), [(MAX_FRAME_LENGTH, "pong"), (MAX_FRAME_LENGTH + 1, "error")]
)
async def test_frame_length_is_limited(socket, length, expected_type):
    await socket.websocket.send('{"type": "ping"}'.ljust(length))

    assert (await socket.receive())["type"] == expected_type


async def test_error_names_every_missing_field(socket):
    error = await socket.request({"type": "message.send", "clientId": uuid4()})

    assert error["fields"] == ["referralId", "text"]
