import asyncio
import socket

import pytest
from sqlalchemy import func, select, text

from porchlight import database
from porchlight.agencies.models import Agency
from porchlight.database import (
    DatabaseUnavailableError,
    create_engine,
    create_session_factory,
    open_transaction,
)
from porchlight.errors import NotFoundError
from porchlight.realtime.events import MemberRemoved, publish_event

HANG_TIMEOUT_SECONDS = 10
# Waits for advisory lock 1 and ignores cancellation, as a server that has stopped responding does.
UNCANCELLABLE_STATEMENT = text("""
DO $$ BEGIN LOOP
    BEGIN
        PERFORM pg_advisory_xact_lock(1);
        RETURN;
    EXCEPTION WHEN query_canceled THEN NULL;
    END;
END LOOP; END $$
""")


@pytest.fixture
async def single_connection_factory(database_url, monkeypatch):
    monkeypatch.setattr(database, "POOL_SIZE", 1)
    monkeypatch.setattr(database, "POOL_TIMEOUT_SECONDS", 0.05)
    engine = create_engine(database_url)
    yield create_session_factory(engine)
    await engine.dispose()


@pytest.fixture
async def run_with_short_timeout(database_url):
    engine = create_engine(database_url, query_timeout_seconds=1)

    async def _run_with_short_timeout(statement):
        async with open_transaction(create_session_factory(engine)) as db:
            await asyncio.wait_for(db.execute(statement), HANG_TIMEOUT_SECONDS)

    yield _run_with_short_timeout
    await engine.dispose()


async def run_query(session_factory, expression):
    async with open_transaction(session_factory) as db:
        return await db.scalar(select(expression))


async def test_unreachable_database_returns_503(app, anonymous_client, monkeypatch):
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        engine = create_engine(f"postgresql://user@127.0.0.1:{closed_socket.getsockname()[1]}/db")
        monkeypatch.setattr(app.state, "session_factory", create_session_factory(engine))

        response = await anonymous_client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_lost_connection_fails_once_and_is_replaced(single_connection_factory, db):
    process_id = await run_query(single_connection_factory, func.pg_backend_pid())
    await db.execute(select(func.pg_terminate_backend(process_id, 5000)))

    with pytest.raises(DatabaseUnavailableError):
        await run_query(single_connection_factory, 1)

    assert await run_query(single_connection_factory, 1) == 1


async def test_connection_lost_during_a_query_is_an_outage(single_connection_factory):
    with pytest.raises(DatabaseUnavailableError):
        await run_query(single_connection_factory, func.pg_terminate_backend(func.pg_backend_pid()))


async def test_exhausted_pool_is_an_outage(single_connection_factory):
    async with open_transaction(single_connection_factory) as db:
        await db.connection()

        with pytest.raises(DatabaseUnavailableError):
            await run_query(single_connection_factory, 1)


async def test_unresponsive_database_is_an_outage(run_with_short_timeout, db):
    await db.execute(select(func.pg_advisory_xact_lock(1)))

    with pytest.raises(DatabaseUnavailableError):
        await run_with_short_timeout(UNCANCELLABLE_STATEMENT)


async def test_timed_out_query_releases_its_locks(run_with_short_timeout, db):
    with pytest.raises(DatabaseUnavailableError):
        await run_with_short_timeout(select(func.pg_advisory_xact_lock(2), func.pg_sleep(60)))

    assert await db.scalar(select(True).select_from(func.pg_advisory_xact_lock(2)))


async def test_cancellation_is_not_an_outage(single_connection_factory):
    await run_query(single_connection_factory, 1)

    with pytest.raises(TimeoutError):
        await asyncio.wait_for(run_query(single_connection_factory, func.pg_sleep(2)), 0.05)


async def test_refusal_discards_writes_and_events(session_factory, member, fetch_all, fetch_events):
    async def write_then_refuse():
        async with open_transaction(session_factory) as db:
            (await db.get_one(Agency, member.agency_id)).name = "Renamed"
            await db.flush()
            await publish_event(db, MemberRemoved(user_id=member.id))
            raise NotFoundError

    with pytest.raises(NotFoundError):
        await write_then_refuse()

    assert await fetch_all(select(Agency.name)) == ["Harbor Home Care"]
    assert await fetch_events() == []
