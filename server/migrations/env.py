"""Runs the migrations against DATABASE_URL."""

import asyncio

from alembic import context
from sqlalchemy import Connection

from porchlight.database import DatabaseUnavailableError, create_engine
from porchlight.metadata import metadata
from porchlight.settings import DatabaseSettings, load_settings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    engine = create_engine(load_settings(DatabaseSettings).database_url, query_timeout_seconds=None)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    except DatabaseUnavailableError as error:
        raise SystemExit(f"The database at DATABASE_URL failed: {error.__cause__}") from None
    finally:
        await engine.dispose()


asyncio.run(migrate_database())
