"""The test database, and fixtures that observe it."""

import asyncio
import os
import subprocess
import sys
from contextlib import contextmanager
from urllib.parse import urlsplit
from uuid import uuid4

import pytest
from sqlalchemy import event, select, text

from porchlight.audit.models import AuditEvent
from porchlight.database import connect_database, create_engine, create_session_factory
from porchlight.metadata import metadata
from porchlight.realtime.events import CHANNEL, parse_event
from tests.support.paths import SERVER_DIRECTORY

LOCK_WAIT_TIMEOUT_SECONDS = 20


def replace_database_name(database_url, name):
    return urlsplit(database_url)._replace(path=f"/{name}").geturl()


@pytest.fixture(scope="session")
async def database_url():
    """Create and migrate a database on the server that DATABASE_URL names, and drop it after."""
    if "DATABASE_URL" not in os.environ:
        pytest.exit("Set DATABASE_URL to a PostgreSQL role that can create databases.", 2)
    name = f"porchlight_test_{uuid4().hex}"
    url = replace_database_name(os.environ["DATABASE_URL"], name)
    connection = await connect_database(replace_database_name(url, "postgres"), None)
    await connection.execute(f"CREATE DATABASE {name}")
    try:
        await connection.execute(f"ALTER DATABASE {name} SET synchronous_commit = off")
        await asyncio.to_thread(
            subprocess.run,
            [sys.executable, "-m", "alembic", "upgrade", "head"],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, "DATABASE_URL": url},
            check=True,
        )
        yield url
    finally:
        await connection.execute(f"DROP DATABASE {name} WITH (FORCE)")
        await connection.close()


@pytest.fixture(scope="session")
async def engine(database_url):
    engine = create_engine(database_url)
    yield engine
    await engine.dispose()


@pytest.fixture
async def session_factory(engine):
    """Open sessions on empty tables. Audit events cannot be deleted; filter them by agency."""
    async with engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            if table is not AuditEvent.__table__:
                await connection.execute(table.delete())
    return create_session_factory(engine)


@pytest.fixture
async def db(session_factory):
    """A session of the test's own. The application sees its writes after `db.commit()`."""
    async with session_factory() as db:
        yield db


@pytest.fixture
def fetch_all(session_factory):
    """Run a select in a new session, so that it returns what is committed now."""

    async def _fetch_all(statement):
        async with session_factory() as db:
            return (await db.scalars(statement)).all()

    return _fetch_all


@pytest.fixture
def fetch_audit_events(fetch_all, agency):
    async def _fetch_audit_events(action=None):
        statement = select(AuditEvent).filter_by(agency_id=agency.id).order_by(AuditEvent.at)
        return await fetch_all(statement.filter_by(action=action) if action else statement)

    return _fetch_audit_events


@pytest.fixture
def record_queries(app):
    """`with record_queries() as statements:` collects the SQL that the application runs."""

    @contextmanager
    def _record_queries():
        statements = []

        def append_statement(connection, cursor, statement, *arguments):
            statements.append(statement)

        event.listen(app.state.engine.sync_engine, "before_cursor_execute", append_statement)
        try:
            yield statements
        finally:
            event.remove(app.state.engine.sync_engine, "before_cursor_execute", append_statement)

    return _record_queries


@pytest.fixture
async def fetch_events(database_url):
    """Return the realtime events committed since the last call, or since the test began."""
    payloads = asyncio.Queue()
    connection = await connect_database(database_url)
    for channel in (CHANNEL, "end_of_events"):
        await connection.add_listener(
            channel, lambda *arguments: payloads.put_nowait(arguments[-1])
        )

    async def _fetch_events():
        # Notifications arrive in commit order, so this empty one follows every earlier event.
        await connection.execute("NOTIFY end_of_events")
        events = []
        while payload := await payloads.get():
            events.append(parse_event(payload))
        return events

    yield _fetch_events
    await connection.close()


@pytest.fixture
def wait_until_blocking(db):
    """Wait until another connection is waiting for a lock that `db` holds."""
    is_blocking = text(
        "SELECT EXISTS (SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
    )

    async def _wait_until_blocking():
        async with asyncio.timeout(LOCK_WAIT_TIMEOUT_SECONDS):
            while not await db.scalar(is_blocking):
                pass

    return _wait_until_blocking
