from contextlib import ExitStack
from uuid import uuid4

import pytest
from sqlalchemy import select

from porchlight.auth.models import UserSession
from porchlight.messages.models import Message
from porchlight.notifications.models import Notification
from porchlight.notifications.triggers import notify_new_referral
from porchlight.realtime.connection import Connection
from porchlight.realtime.delivery import deliver_events
from porchlight.realtime.events import (
    MAX_IDS_PER_EVENT,
    MemberChanged,
    MessageCreated,
    NotificationsCreated,
    ReferralChanged,
    publish_notifications_created,
)
from porchlight.realtime.registry import ConnectionRegistry


def build_change(referral, **fields):
    return ReferralChanged(referral_id=referral.id, **fields)


@pytest.fixture
def collect_frames(commit_event):
    """Return what `socket` has received up to a marker event that follows every earlier one."""

    async def _collect_frames(socket, user):
        frames = []
        # The first marker can share a batch with earlier events, and precede their frames.
        for _ in range(2):
            await commit_event(MemberChanged(user_id=user.id))
            while (frame := await socket.receive())["type"] != "resync":
                frames.append(frame)
        return frames

    return _collect_frames


async def test_teammate_receives_the_message(socket, teammate_socket, referral):
    message = await socket.send_message(referral)

    assert await teammate_socket.receive() == {"type": "message.new", "message": message}


async def test_other_device_of_the_sender_receives_the_message(
    socket, connect_socket, member, referral
):
    other_socket = await connect_socket(member)

    message = await socket.send_message(referral)

    assert (await other_socket.receive())["message"] == message


async def test_sender_receives_only_the_acknowledgement(socket, member, referral, collect_frames):
    await socket.send_message(referral)

    assert await collect_frames(socket, member) == []


async def test_two_processes_deliver_to_each_others_sockets(
    socket, connect_socket, server_process, teammate, referral
):
    remote_socket = await connect_socket(teammate, server=server_process)

    local_message = await socket.send_message(referral)
    received_remotely = await remote_socket.receive()
    remote_message = await remote_socket.send_message(referral)
    received_locally = await socket.receive()

    assert received_remotely["message"] == local_message
    assert received_locally["message"] == remote_message


async def test_member_who_lost_the_branch_receives_nothing(
    socket,
    teammate_socket,
    teammate,
    referral,
    create_notification,
    update_row,
    commit_event,
    collect_frames,
):
    notification = await create_notification(user=teammate)
    await update_row(teammate, branch_ids=[])

    await socket.send_message(referral)
    await commit_event(build_change(referral))
    await commit_event(NotificationsCreated(notification_ids=[notification.id]))

    assert await collect_frames(teammate_socket, teammate) == []


async def test_member_of_another_agency_receives_nothing(
    socket, connect_socket, create_member, create_agency, referral, commit_event, collect_frames
):
    outsider = await create_member(agency=await create_agency())
    outsider_socket = await connect_socket(outsider)

    await socket.send_message(referral)
    await commit_event(build_change(referral))

    assert await collect_frames(outsider_socket, outsider) == []


async def test_member_who_gained_the_branch_receives_the_next_event(
    socket, member, create_branch, create_referral, update_row, commit_event
):
    referral = await create_referral(branch=await create_branch())
    await update_row(member, branch_ids=[referral.branch_id])

    await commit_event(build_change(referral))

    assert await socket.receive() == {"type": "referral.changed", "referralId": str(referral.id)}


async def test_change_reaches_the_branch_that_the_referral_left(
    socket, branch, create_branch, create_referral, commit_event
):
    referral = await create_referral(branch=await create_branch())

    await commit_event(build_change(referral, previous_branch_id=branch.id))

    assert (await socket.receive())["referralId"] == str(referral.id)


@pytest.mark.parametrize(
    ("kind", "title"),
    [
        ("new_referral", "New referral"),
        ("reply", "New reply"),
        ("mention", "You were mentioned"),
        ("status", "Referral status changed"),
    ],
)
async def test_push_holds_a_generic_title_and_ids(
    socket, referral, create_notification, commit_event, kind, title
):
    notification = await create_notification(kind=kind)

    await commit_event(NotificationsCreated(notification_ids=[notification.id]))

    push = (await socket.receive())["push"]
    assert push == {"title": title, "referralId": str(referral.id), "messageId": None}


@pytest.mark.parametrize("kind", ["new_referral", "reply", "mention", "status"])
async def test_push_is_null_when_its_kind_is_off(
    socket, member, create_notification, update_row, commit_event, kind
):
    await update_row(member, **{f"notify_{kind}": False})
    notification = await create_notification(kind=kind)

    await commit_event(NotificationsCreated(notification_ids=[notification.id]))

    assert (await socket.receive())["push"] is None


@pytest.mark.parametrize("patient_data", ["Margaret", "Okafor", "Lakeside", "wound"])
async def test_notification_frame_holds_no_patient_data(
    socket, teammate_socket, teammate, referral, patient_data
):
    await socket.send_message(referral, text="The wound reopened.", mentions=[teammate.id])

    assert patient_data not in str(await teammate_socket.receive("notification.new"))


async def test_each_member_receives_only_their_own_notification(
    db, socket, teammate_socket, member, referral, collect_frames
):
    await notify_new_referral(db, referral=referral)
    await db.commit()

    frames = await collect_frames(socket, member)

    assert [frame["notification"]["userId"] for frame in frames] == [str(member.id)]


async def test_more_notifications_than_fit_one_payload_are_delivered(
    db, socket, create_notification
):
    notification = await create_notification()
    other_ids = [uuid4() for _ in range(2 * MAX_IDS_PER_EVENT)]

    await publish_notifications_created(db, [*other_ids, notification.id])
    await db.commit()

    assert (await socket.receive())["notification"]["id"] == str(notification.id)


@pytest.mark.parametrize("socket_count", [1, 20])
async def test_query_count_does_not_depend_on_the_number_of_sockets(
    app, db, create_member, create_token, create_thread, fetch_all, record_queries, socket_count
):
    referral = await create_thread(1)
    for _ in range(socket_count):
        await create_token(await create_member())
    await notify_new_referral(db, referral=referral)
    await db.commit()
    [message_id] = await fetch_all(select(Message.id))
    events = [
        build_change(referral),
        MessageCreated(message_id=message_id, referral_id=referral.id, connection_id=uuid4()),
        NotificationsCreated(notification_ids=await fetch_all(select(Notification.id))),
    ]
    registry = ConnectionRegistry()

    with ExitStack() as stack, record_queries() as statements:
        for session in await fetch_all(select(UserSession)):
            connection = Connection(user_id=session.user_id, session_id=session.id)
            stack.enter_context(registry.register(connection))
        async with app.state.session_factory() as app_db:
            await deliver_events(app_db, registry, events)

    assert len(statements) == 4


async def test_referral_from_the_platform_notifies_the_socket(socket, platform_client, branch):
    body = {
        "branchCode": branch.code,
        "serviceLine": "hospice",
        "patientFirst": "Margaret",
        "patientLast": "Okafor",
        "dob": "1941-03-09",
        "sourceFacility": "Lakeside General",
    }

    response = await platform_client.put("/platform/referrals/R-1", json=body)

    frame = await socket.receive("notification.new")
    assert frame["push"]["referralId"] == response.json()["id"]
