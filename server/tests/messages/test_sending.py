import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from porchlight.audit.models import AuditAction
from porchlight.clock import get_current_time
from porchlight.messages.models import Message
from porchlight.messages.sending import MESSAGE_RATE_LIMIT
from porchlight.notifications.models import Notification
from porchlight.rate_limits import RateLimitCounter
from tests.support.sockets import build_send_frame


@pytest.fixture
def set_sent_count(insert_row, member):
    async def insert_counter(request_count):
        key = MESSAGE_RATE_LIMIT.build_key(member.id)
        expires_at = get_current_time() + timedelta(minutes=1)
        await insert_row(
            RateLimitCounter(key=key, request_count=request_count, expires_at=expires_at)
        )

    return insert_counter


async def test_acknowledgement_equals_the_stored_message(socket, client, referral):
    message = await socket.send_message(referral)

    response = await client.get(f"/referrals/{referral.id}/messages")

    assert response.json()["items"] == [message]


async def test_reply_quotes_the_original(socket, teammate_socket, teammate, referral):
    original = await teammate_socket.send_message(referral, text="Is the H&P in?")

    reply = await socket.send_message(referral, replyToId=original["id"])

    assert reply["replyTo"] == {
        "id": original["id"],
        "sequence": 1,
        "authorId": str(teammate.id),
        "text": "Is the H&P in?",
    }


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("  padded\n", "padded"),
        ("two\nlines", "two\nlines"),
        ("<b>'; --</b>", "<b>'; --</b>"),
        pytest.param("😀" * 2000, "😀" * 2000, id="2000 emoji"),
    ],
)
async def test_text_is_only_trimmed(socket, referral, text, expected):
    message = await socket.send_message(referral, text=text)

    assert message["text"] == expected


@pytest.mark.parametrize(
    "text", ["", " \n", "nul\x00", "\ud83d", None, pytest.param("😀" * 2001, id="2001 emoji")]
)
async def test_invalid_text_is_refused_with_its_client_id(socket, referral, text):
    frame = build_send_frame(referral, text=text)

    error = await socket.request(frame)

    assert (error["code"], error["fields"]) == ("validation_error", ["text"])
    assert error["clientId"] == str(frame["clientId"])


async def test_referral_of_another_branch_is_not_found(socket, create_referral, create_branch):
    referral = await create_referral(branch=await create_branch())

    error = await socket.request(build_send_frame(referral))

    assert error["code"] == "not_found"


async def test_reply_to_another_referral_is_refused(socket, referral, create_referral):
    original = await socket.send_message(await create_referral())

    error = await socket.request(build_send_frame(referral, replyToId=original["id"]))

    assert error["code"] == "invalid_reply"


@pytest.mark.parametrize("columns", [{"active": False}, {"branches": []}])
async def test_mention_of_a_non_viewer_is_refused(socket, referral, create_member, columns):
    outsider = await create_member(**columns)

    error = await socket.request(build_send_frame(referral, mentions=[outsider.id]))

    assert error["code"] == "invalid_mention"


async def test_refused_message_leaves_no_gap(socket, referral):
    await socket.request(build_send_frame(referral, mentions=[uuid4()]))

    message = await socket.send_message(referral)

    assert message["sequence"] == 1


async def test_resend_after_lost_acknowledgement_gives_one_message_and_one_notification(
    socket, connect_socket, teammate_socket, member, teammate, referral, fetch_all
):
    frame = build_send_frame(referral, mentions=[teammate.id])
    await socket.send(frame)
    delivered = await teammate_socket.receive("message.new")
    socket.websocket.transport.abort()

    acknowledgement = await (await connect_socket(member)).request(frame)

    assert acknowledgement == delivered
    assert len(await fetch_all(select(Message))) == 1
    assert len(await fetch_all(select(Notification))) == 1


async def test_resend_goes_to_the_sender_alone(socket, teammate_socket, referral):
    frame = build_send_frame(referral)
    await socket.request(frame)
    await socket.request(frame)
    await socket.send_message(referral)

    frames = [await teammate_socket.receive() for _ in range(2)]

    assert [frame["message"]["sequence"] for frame in frames] == [1, 2]


async def test_simultaneous_resends_to_two_processes_store_one_message(
    socket, connect_socket, server_process, member, referral, fetch_all
):
    other_socket = await connect_socket(member, server=server_process)
    frame = build_send_frame(referral)

    replies = await asyncio.gather(socket.request(frame), other_socket.request(frame))

    assert replies[0] == replies[1]
    assert await fetch_all(select(Message.sequence)) == [1]


async def test_concurrent_senders_get_a_gap_free_sequence(
    socket, connect_socket, create_member, live_server, server_process, referral
):
    senders = [
        await connect_socket(await create_member(), server=server)
        for server in [live_server, server_process] * 2
    ]

    await asyncio.gather(*(sender.send(build_send_frame(referral)) for sender in senders * 10))

    frames = [await socket.receive() for _ in range(40)]
    assert [frame["message"]["sequence"] for frame in frames] == list(range(1, 41))


async def test_message_121_in_a_minute_is_refused_on_another_process(
    socket, connect_socket, server_process, member, referral, set_sent_count
):
    other_socket = await connect_socket(member, server=server_process)
    await set_sent_count(119)
    await socket.send_message(referral)

    error = await other_socket.request(build_send_frame(referral))

    assert error["code"] == "rate_limited"


async def test_resend_does_not_consume_the_rate_limit(socket, referral, set_sent_count):
    await set_sent_count(118)
    frame = build_send_frame(referral)
    await socket.request(frame)
    await socket.request(frame)

    reply = await socket.request(build_send_frame(referral))

    assert reply["type"] == "message.new"


async def test_resend_is_acknowledged_at_the_rate_limit(socket, referral, set_sent_count):
    await set_sent_count(119)
    frame = build_send_frame(referral)
    acknowledgement = await socket.request(frame)

    assert await socket.request(frame) == acknowledgement


async def test_message_is_audited(socket, member, referral, fetch_audit_events):
    message = await socket.send_message(referral)

    [event] = await fetch_audit_events(AuditAction.MESSAGE_SENT)

    assert (event.user_id, str(event.resource_id)) == (member.id, message["id"])
