from datetime import timedelta

import pytest
from sqlalchemy import select

from porchlight.clock import get_current_time
from porchlight.notifications.models import Escalation, Notification
from porchlight.notifications.triggers import notify_new_referral, notify_status_change


@pytest.fixture
def fetch_notified(fetch_all):
    """Return `(user_id, kind)` for every notification."""

    async def _fetch_notified():
        return sorted((row.user_id, row.kind) for row in await fetch_all(select(Notification)))

    return _fetch_notified


async def test_new_referral_notifies_the_active_members_of_its_branch(
    db, referral, member, teammate, create_member, create_branch, fetch_notified
):
    await create_member(active=False)
    await create_member(branches=[await create_branch()])

    await notify_new_referral(db, referral=referral)
    await db.commit()

    assert await fetch_notified() == sorted(
        [(member.id, "new_referral"), (teammate.id, "new_referral")]
    )


@pytest.mark.parametrize(
    ("age", "expected_count"), [(timedelta(hours=24), 1), (timedelta(hours=24, seconds=1), 0)]
)
async def test_back_fill_causes_no_notification_or_escalation(
    db, member, create_referral, fetch_all, time_machine, age, expected_count
):
    time_machine.move_to(get_current_time(), tick=False)
    referral = await create_referral(received_at=get_current_time() - age)

    await notify_new_referral(db, referral=referral)
    await db.commit()

    assert len(await fetch_all(select(Notification))) == expected_count
    assert len(await fetch_all(select(Escalation))) == expected_count


async def test_status_change_notifies_the_assignee(
    db, member, teammate, create_referral, fetch_all
):
    referral = await create_referral(status="in_review", assignee_id=teammate.id)

    await notify_status_change(db, referral=referral, actor_id=member.id)
    await db.commit()

    [row] = await fetch_all(select(Notification))
    assert (row.user_id, row.kind) == (teammate.id, "status")
    assert (row.actor_id, row.to_status) == (member.id, "in_review")


async def test_status_change_does_not_notify_its_actor(db, member, create_referral, fetch_notified):
    referral = await create_referral(assignee_id=member.id)

    await notify_status_change(db, referral=referral, actor_id=member.id)
    await db.commit()

    assert await fetch_notified() == []


async def test_status_change_does_not_notify_an_assignee_without_access(
    db, member, create_member, create_referral, fetch_notified
):
    referral = await create_referral(assignee_id=(await create_member(branches=[])).id)

    await notify_status_change(db, referral=referral, actor_id=member.id)
    await db.commit()

    assert await fetch_notified() == []


async def test_reply_notifies_the_quoted_author(
    socket, teammate_socket, teammate, referral, fetch_notified
):
    original = await teammate_socket.send_message(referral)

    await socket.send_message(referral, replyToId=original["id"])

    assert await fetch_notified() == [(teammate.id, "reply")]


async def test_reply_does_not_notify_an_author_without_access(
    socket, teammate_socket, teammate, referral, update_row, fetch_notified
):
    original = await teammate_socket.send_message(referral)
    await update_row(teammate, branch_ids=[])

    await socket.send_message(referral, replyToId=original["id"])

    assert await fetch_notified() == []


async def test_repeated_mention_notifies_once(socket, teammate, referral, fetch_notified):
    await socket.send_message(referral, mentions=[teammate.id, teammate.id])

    assert await fetch_notified() == [(teammate.id, "mention")]


async def test_reply_that_mentions_the_quoted_author_notifies_once(
    socket, teammate_socket, teammate, referral, fetch_notified
):
    original = await teammate_socket.send_message(referral)

    await socket.send_message(referral, replyToId=original["id"], mentions=[teammate.id])

    assert await fetch_notified() == [(teammate.id, "reply")]


async def test_author_is_never_notified(socket, member, referral, fetch_notified):
    original = await socket.send_message(referral)

    await socket.send_message(referral, replyToId=original["id"], mentions=[member.id])

    assert await fetch_notified() == []
