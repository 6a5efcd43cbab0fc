import pytest
from sqlalchemy import select

from porchlight.audit.models import AuditAction
from porchlight.messages.models import ReadPosition


async def fetch_page(client, referral, **params):
    return (await client.get(f"/referrals/{referral.id}/messages", params=params)).json()


async def fetch_sequences_by_page(client, referral, **params):
    pages = [await fetch_page(client, referral, **params)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(await fetch_page(client, referral, **params, cursor=cursor))
    return [[message["sequence"] for message in page["items"]] for page in pages]


async def mark_read(client, referral, sequence):
    url = f"/referrals/{referral.id}/messages/read"
    return (await client.post(url, json={"lastReadSequence": sequence})).json()


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({}, [[4, 5], [2, 3], [1]]),
        ({"before": 5}, [[3, 4], [1, 2]]),
        ({"before": 1}, [[]]),
        ({"since": 0}, [[1, 2], [3, 4], [5]]),
        ({"since": 3}, [[4, 5]]),
        ({"since": 5}, [[]]),
        ({"since": 1, "before": 5}, [[2, 3], [4]]),
    ],
)
async def test_pages_ascend_and_follow_the_direction_asked(client, create_thread, params, expected):
    referral = await create_thread(5)

    assert await fetch_sequences_by_page(client, referral, limit=2, **params) == expected


async def test_200_missed_messages_arrive_in_order(client, create_thread):
    referral = await create_thread(203)

    pages = await fetch_sequences_by_page(client, referral, since=3)

    assert [sequence for page in pages for sequence in page] == list(range(4, 204))


@pytest.mark.parametrize(
    ("name", "value"), [("since", -1), ("before", 2**31), ("cursor", "abc"), ("limit", 201)]
)
async def test_invalid_parameter_is_named(client, referral, name, value):
    body = await fetch_page(client, referral, **{name: value})

    assert body["fields"] == [name]


async def test_query_count_does_not_grow_with_the_thread(client, create_thread, record_queries):
    short_thread, long_thread = await create_thread(1), await create_thread(50)
    client.headers["X-Background-Request"] = "true"

    with record_queries() as short_statements:
        await fetch_page(client, short_thread)
    with record_queries() as long_statements:
        await fetch_page(client, long_thread)

    assert len(long_statements) == len(short_statements)


async def test_listing_is_audited(client, referral, fetch_audit_events):
    await fetch_page(client, referral)

    [event] = await fetch_audit_events(AuditAction.MESSAGES_READ)

    assert event.referral_id == referral.id


@pytest.mark.parametrize(("sequence", "expected"), [(0, 5), (3, 2), (5, 0)])
async def test_unread_count_is_what_follows_the_position(client, create_thread, sequence, expected):
    body = await mark_read(client, await create_thread(5), sequence)

    assert body["unreadCount"] == expected


async def test_read_position_never_moves_back(client, create_thread):
    referral = await create_thread(5)
    await mark_read(client, referral, 4)

    assert (await mark_read(client, referral, 2))["lastReadSequence"] == 4


async def test_read_position_stops_at_the_last_message(client, create_thread):
    assert (await mark_read(client, await create_thread(5), 99))["lastReadSequence"] == 5


async def test_own_message_is_not_unread(socket, member, referral, fetch_all):
    await socket.send_message(referral)

    [position] = await fetch_all(select(ReadPosition))

    assert (position.user_id, position.last_read_sequence) == (member.id, 1)


async def test_reading_marks_only_the_notifications_of_the_messages_read(
    client, member, teammate_socket, referral, create_referral, create_notification
):
    await create_notification()
    await teammate_socket.send_message(await create_referral(), mentions=[member.id])
    read_message = await teammate_socket.send_message(referral, mentions=[member.id])
    await teammate_socket.send_message(referral, mentions=[member.id])

    body = await mark_read(client, referral, 1)

    items = (await client.get("/notifications")).json()["items"]
    assert [item["messageId"] for item in items if item["readAt"]] == [read_message["id"]]
    assert body["unreadNotificationCount"] == 3
