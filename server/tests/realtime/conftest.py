import asyncio

import pytest
from sqlalchemy import text

from porchlight.realtime.events import publish_event
from porchlight.realtime.listener import APPLICATION_NAME


@pytest.fixture
def commit_event(session_factory):
    async def publish_and_commit(event):
        async with session_factory.begin() as db:
            await publish_event(db, event)

    return publish_and_commit


@pytest.fixture
async def cut_listeners(app, engine):
    """Terminate the LISTEN connections of this database."""

    async def _cut_listeners():
        async with engine.begin() as connection:
            await connection.execute(
                text(
                    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
                    "WHERE datname = current_database() AND application_name = :name"
                ),
                {"name": APPLICATION_NAME},
            )

    yield _cut_listeners
    await asyncio.wait_for(app.state.hub.listening.wait(), 20)
