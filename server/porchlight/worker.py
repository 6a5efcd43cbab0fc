"""The background worker: `python -m porchlight run-worker`. Any number can run at once."""

import asyncio
import signal
from collections.abc import Awaitable, Callable
from datetime import UTC

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from porchlight.auth.sessions import delete_expired_credentials
from porchlight.clock import get_current_time
from porchlight.database import (
    SessionFactory,
    create_engine,
    create_session_factory,
    open_transaction,
)
from porchlight.documents.transactions import delete_abandoned_files
from porchlight.jobs.escalations import close_obsolete_escalations, send_next_escalation
from porchlight.jobs.unread_emails import send_next_unread_email
from porchlight.settings import Settings

POLL_INTERVAL_SECONDS = 5
RECORD_CLEANUP_INTERVAL_SECONDS = 60
FILE_CLEANUP_INTERVAL_SECONDS = 3600

# Does one unit of work, and returns whether more may be due.
Job = Callable[[SessionFactory, Settings], Awaitable[bool]]

logger = structlog.get_logger()


async def clean_up_records(session_factory: SessionFactory, _settings: Settings) -> bool:
    async with open_transaction(session_factory) as db:
        await delete_expired_credentials(db)
    # A separate transaction, since it can wait for an escalation that is locked during SMTP.
    async with open_transaction(session_factory) as db:
        await close_obsolete_escalations(db)
    return False


async def clean_up_files(session_factory: SessionFactory, settings: Settings) -> bool:
    async with open_transaction(session_factory) as db:
        await delete_abandoned_files(db, media_directory=settings.media_directory)
    return False


JOB_INTERVALS_SECONDS: dict[Job, int] = {
    send_next_unread_email: POLL_INTERVAL_SECONDS,
    send_next_escalation: POLL_INTERVAL_SECONDS,
    clean_up_records: RECORD_CLEANUP_INTERVAL_SECONDS,
    clean_up_files: FILE_CLEANUP_INTERVAL_SECONDS,
}


class Worker:
    def __init__(self, session_factory: SessionFactory, settings: Settings) -> None:
        self._session_factory = session_factory
        self._settings = settings
        self._stopping = asyncio.Event()
        self._job_locks = {job: asyncio.Lock() for job in JOB_INTERVALS_SECONDS}

    async def run(self) -> None:
        """Run the jobs on their intervals until `stop` is called."""
        scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
        for job, seconds in JOB_INTERVALS_SECONDS.items():
            scheduler.add_job(
                self.run_job, "interval", [job], seconds=seconds, next_run_time=get_current_time()
            )
        scheduler.start()
        await self._stopping.wait()
        # Shutdown cancels running jobs, and an email that is sent but not recorded is sent again.
        for lock in self._job_locks.values():
            async with lock:
                pass
        scheduler.shutdown()

    def stop(self) -> None:
        self._stopping.set()

    async def run_job(self, job: Job) -> None:
        """Repeat `job` while it has work. A failure is logged, and the next run tries again."""
        async with self._job_locks[job]:
            try:
                has_work = True
                while has_work and not self._stopping.is_set():
                    has_work = await job(self._session_factory, self._settings)
            except Exception:
                logger.exception("job_failed", job=job.__name__)


async def run_worker(settings: Settings) -> None:
    """Run until SIGINT or SIGTERM, then finish the emails in progress."""
    engine = create_engine(settings.database_url)
    worker = Worker(create_session_factory(engine), settings)
    loop = asyncio.get_running_loop()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: loop.call_soon_threadsafe(worker.stop))
    logger.info("worker_started")
    try:
        await worker.run()
    finally:
        await engine.dispose()
    logger.info("worker_stopped")
