"""Each test pauses one transaction after its first lock, and starts a request that conflicts."""

import asyncio

from sqlalchemy import delete, select

from porchlight.agencies.member_changes import remove_member
from porchlight.agencies.models import User
from porchlight.auth.codes import start_resend_timer
from porchlight.auth.models import UserSession
from porchlight.auth.sessions import delete_expired_credentials


async def test_branch_move_waits_for_the_removal_of_its_assignee(
    db, branch, create_branch, create_member, create_referral, put_referral, wait_until_blocking
):
    assignee = await create_member(branches=[branch, await create_branch(code="south")])
    await create_referral(external_id="R-1", assignee_id=assignee.id)
    await db.execute(select(User.id).filter_by(id=assignee.id).with_for_update(key_share=True))
    move = asyncio.create_task(put_referral("R-1", branchCode="south"))
    await wait_until_blocking()

    await remove_member(db, agency_id=assignee.agency_id, email=assignee.email)
    await db.commit()

    assert (await move).items() >= {"assigneeId": None, "version": 3}.items()


async def test_removal_waits_for_the_deletion_of_expired_credentials(
    db, member, create_token, platform_client, advance_clock, wait_until_blocking
):
    await create_token(member)
    await start_resend_timer(db, email=member.email)
    await db.commit()
    advance_clock(hours=1)
    await db.execute(delete(UserSession))
    removal = asyncio.create_task(platform_client.delete(f"/platform/members/{member.email}"))
    await wait_until_blocking()

    await delete_expired_credentials(db)
    await db.commit()

    assert (await removal).status_code == 204
