"""One PostgreSQL LISTEN connection, read as batches of events."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import asyncpg

from porchlight.database import connect_database
from porchlight.realtime.events import CHANNEL, Event, parse_event

APPLICATION_NAME = "porchlight-listener"
LIVENESS_INTERVAL_SECONDS = 5
QUERY_TIMEOUT_SECONDS = 3
# Below MAX_QUEUED_FRAMES, so that one batch cannot overflow the queue of a healthy client.
MAX_BATCH_SIZE = 50


class Listener:
    def __init__(self, connection: asyncpg.Connection) -> None:
        self._connection = connection
        # None marks the termination of the connection.
        self._payloads: asyncio.Queue[str | None] = asyncio.Queue()

    async def subscribe(self) -> None:
        self._connection.add_termination_listener(lambda _: self._payloads.put_nowait(None))
        await self._connection.add_listener(
            CHANNEL, lambda _connection, _pid, _channel, payload: self._payloads.put_nowait(payload)
        )

    async def receive_events(self) -> list[Event]:
        """Return the pending events in commit order, at least one. Raises if disconnected."""
        events = [await self._receive_event()]
        while not self._payloads.empty() and len(events) < MAX_BATCH_SIZE:
            events.append(await self._receive_event())
        return events

    async def _receive_event(self) -> Event:
        while True:
            try:
                async with asyncio.timeout(LIVENESS_INTERVAL_SECONDS):
                    payload = await self._payloads.get()
            except TimeoutError:
                # A connection that the network dropped reports nothing until it is written to.
                await self._connection.execute("SELECT 1")
                continue
            if payload is None:
                raise ConnectionError("the LISTEN connection was terminated")
            return parse_event(payload)


@asynccontextmanager
async def open_listener(database_url: str) -> AsyncIterator[Listener]:
    """Listen through a connection outside the pool, named APPLICATION_NAME in pg_stat_activity."""
    connection = await connect_database(database_url, QUERY_TIMEOUT_SECONDS)
    try:
        await connection.execute(f"SET application_name = '{APPLICATION_NAME}'")
        listener = Listener(connection)
        await listener.subscribe()
        yield listener
    finally:
        connection.terminate()
