"""Keeps stored files and the rows that refer to them consistent."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from pathlib import Path

from sqlalchemy import select, union
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.clock import get_current_time
from porchlight.documents.models import Document
from porchlight.documents.storage import (
    FileBatch,
    delete_pending_file,
    keep_pending_file,
    list_pending_files,
)
from porchlight.emails.models import ReferralEmail

# Far longer than any request takes to convert its files and commit.
PENDING_FILE_TIMEOUT = timedelta(hours=6)
STORAGE_PATH_COLUMNS = (Document.storage_path, Document.thumbnail_path, ReferralEmail.storage_path)


@asynccontextmanager
async def commit_with_files(db: AsyncSession, media_directory: Path) -> AsyncIterator[FileBatch]:
    """Commit `db` when the block ends. If the block raises, delete the files that it wrote."""
    batch = FileBatch(media_directory)
    try:
        yield batch
        await db.flush()
    except Exception:
        await asyncio.to_thread(batch.delete_files)
        raise
    # A commit that raises may still have succeeded, so its files stay until the cleanup job runs.
    await db.commit()
    await asyncio.to_thread(batch.keep_files)


async def delete_abandoned_files(db: AsyncSession, *, media_directory: Path) -> None:
    """Resolve the files of interrupted requests: keep those that a row refers to."""
    created_before = get_current_time() - PENDING_FILE_TIMEOUT
    pending_paths = await asyncio.to_thread(
        list_pending_files, media_directory, created_before=created_before
    )
    if not pending_paths:
        return
    statements = [
        select(column).where(column.in_(pending_paths)) for column in STORAGE_PATH_COLUMNS
    ]
    referenced_paths = set(await db.scalars(union(*statements)))
    for storage_path in pending_paths:
        resolve = keep_pending_file if storage_path in referenced_paths else delete_pending_file
        await asyncio.to_thread(resolve, media_directory, storage_path)
