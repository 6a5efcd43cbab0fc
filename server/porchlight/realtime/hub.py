"""The background tasks that serve this process's sockets."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import structlog
from sqlalchemy import select

from porchlight.agencies.models import User
from porchlight.database import DatabaseUnavailableError, SessionFactory, open_transaction
from porchlight.realtime.connection import CloseCode
from porchlight.realtime.delivery import broadcast_frame, deliver_events
from porchlight.realtime.listener import open_listener
from porchlight.realtime.recipients import list_valid_sessions
from porchlight.realtime.registry import ConnectionRegistry
from porchlight.realtime.schemas import ResyncFrame

RECONNECT_DELAY_SECONDS = 0.5
# Under 1 s, the deadline for closing a removed member's sockets.
SESSION_CHECK_INTERVAL_SECONDS = 0.5

logger = structlog.get_logger()


class Hub:
    def __init__(self, *, database_url: str, session_factory: SessionFactory) -> None:
        self._database_url = database_url
        self._session_factory = session_factory
        self.registry = ConnectionRegistry()
        # Set while committed events reach the registry's connections.
        self.listening = asyncio.Event()

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        """Run the background tasks for the duration of the `async with` block."""
        async with asyncio.TaskGroup() as task_group:
            tasks = [
                task_group.create_task(self._listen_forever()),
                task_group.create_task(self._check_sessions_forever()),
            ]
            yield
            for task in tasks:
                task.cancel()

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._listen()
            except Exception:
                # A failed delivery loses events just as a lost connection does: both reconnect.
                logger.exception("listener_failed")
            self.listening.clear()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        async with open_listener(self._database_url) as listener:
            broadcast_frame(self.registry.list_all(), ResyncFrame())
            self.listening.set()
            while True:
                events = await listener.receive_events()
                if self.registry.is_empty():
                    continue
                async with open_transaction(self._session_factory) as db:
                    await deliver_events(db, self.registry, events)

    async def _check_sessions_forever(self) -> None:
        while True:
            await asyncio.sleep(SESSION_CHECK_INTERVAL_SECONDS)
            try:
                await self._close_ended_sessions()
            except DatabaseUnavailableError:
                continue  # The listener logs the outage, and nothing is delivered during it.
            except Exception:
                logger.exception("session_check_failed")

    async def _close_ended_sessions(self) -> None:
        """Close the sockets of expired sessions, and of those whose closing event was missed."""
        if self.registry.is_empty():
            return
        session_ids = self.registry.list_session_ids()
        async with open_transaction(self._session_factory) as db:
            ended_ids = set(session_ids) - await list_valid_sessions(db, session_ids)
            connections = self.registry.list_by_sessions(ended_ids)
            if not connections:
                return
            user_ids = {connection.user_id for connection in connections}
            removed_ids = set(
                await db.scalars(select(User.id).where(User.id.in_(user_ids), ~User.active))
            )
        for connection in connections:
            is_removed = connection.user_id in removed_ids
            connection.close(CloseCode.ACCESS_ENDED if is_removed else CloseCode.SESSION_EXPIRED)
