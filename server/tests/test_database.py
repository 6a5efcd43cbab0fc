import asyncio
import socket

import pytest
from sqlalchemy import func, select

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


@pytest.fixture
async def single_connection_factory(database_url, monkeypatch):
    monkeypatch.setattr(database, "POOL_SIZE", 1)
    monkeypatch.setattr(database, "POOL_TIMEOUT_SECONDS", 0.05)
    engine = create_engine(database_url)
    yield create_session_factory(engine)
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
