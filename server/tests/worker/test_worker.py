import asyncio
import os
import sys
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import select

from porchlight import worker
from porchlight.auth.models import UserSession
from porchlight.clock import get_current_time
from porchlight.database import DatabaseUnavailableError
from porchlight.notifications.models import Escalation
from tests.support.servers import SERVER_DIRECTORY, START_TIMEOUT_SECONDS


@pytest.fixture
async def start_worker_process(environment, smtp_sink):
    processes = []

    async def _start_worker_process():
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "porchlight", "run-worker"),
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **environment},
            stderr=asyncio.subprocess.PIPE,
        )
        processes.append(process)
        await asyncio.wait_for(process.stderr.readuntil(b"worker_started"), START_TIMEOUT_SECONDS)
        return process

    yield _start_worker_process
    for process in processes:
        if process.returncode is None:
            process.kill()
        await process.wait()


async def test_two_workers_send_each_email_once(
    create_member, create_notification, start_worker_process, smtp_sink, list_recipients
):
    members = [await create_member() for _ in range(20)]
    for member in members:
        await create_notification(user=member, email_due_at=get_current_time())

    processes = await asyncio.gather(start_worker_process(), start_worker_process())
    await smtp_sink.wait_for_messages(20)
    for process in processes:
        process.terminate()
    exit_codes = [await process.wait() for process in processes]

    assert list_recipients() == sorted(member.email for member in members)
    assert exit_codes == [0, 0]


async def test_stop_waits_for_the_job_in_progress(session_factory, settings, monkeypatch):
    steps = []

    async def run_slow_job(session_factory, settings):
        instance.stop()
        async with session_factory() as db:
            await db.execute(select(1))
        steps.append("job finished")
        return True

    monkeypatch.setattr(worker, "JOB_INTERVALS_SECONDS", {run_slow_job: 1})
    instance = worker.Worker(session_factory, settings)

    await instance.run()

    assert steps == ["job finished"]


async def test_job_runs_again_after_a_database_outage(session_factory, settings, monkeypatch):
    job = AsyncMock(__name__="job", side_effect=[DatabaseUnavailableError, True, False])
    monkeypatch.setattr(worker, "JOB_INTERVALS_SECONDS", {job: 1})
    instance = worker.Worker(session_factory, settings)

    await instance.run_job(job)
    await instance.run_job(job)

    assert job.await_count == 3


@pytest.mark.parametrize(
    ("idle_time", "expected_count"),
    [(timedelta(minutes=29, seconds=59), 1), (timedelta(minutes=30), 0)],
)
async def test_cleanup_deletes_expired_sessions(
    clock, member, create_token, session_factory, settings, fetch_all, idle_time, expected_count
):
    await create_token(member)
    clock.shift(idle_time)

    await worker.clean_up_records(session_factory, settings)

    assert len(await fetch_all(select(UserSession))) == expected_count


@pytest.mark.parametrize("job", worker.JOB_INTERVALS_SECONDS)
async def test_job_reports_no_work_on_an_empty_database(session_factory, settings, job):
    assert await job(session_factory, settings) is False


async def test_cleanup_commits_its_deletions_before_it_waits_for_an_escalation(
    db,
    clock,
    member,
    create_token,
    receive_referral,
    session_factory,
    settings,
    wait_until_blocking,
):
    await create_token(member)
    await receive_referral(status="in_review")
    clock.shift(timedelta(hours=1))
    await db.execute(select(Escalation).with_for_update())
    cleanup = asyncio.create_task(worker.clean_up_records(session_factory, settings))
    await wait_until_blocking()

    sessions = (await db.scalars(select(UserSession))).all()
    await db.commit()
    await cleanup

    assert sessions == []
