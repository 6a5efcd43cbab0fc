"""Files whose commit has an unknown outcome."""

from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.clock import get_current_time
from porchlight.database import DatabaseUnavailableError
from porchlight.documents.models import Document
from porchlight.documents.storage import FileBatch
from porchlight.documents.transactions import PENDING_FILE_TIMEOUT, delete_abandoned_files
from tests.documents.files import list_stored_files


@pytest.fixture
async def unacknowledged_upload(upload_file, settings, monkeypatch):
    """The response to an upload whose commit succeeds, after which the connection is lost."""
    commit = AsyncSession.commit

    async def commit_and_disconnect(db):
        await commit(db)
        if list_stored_files(settings):
            raise DatabaseUnavailableError

    with monkeypatch.context() as patch:
        patch.setattr(AsyncSession, "commit", commit_and_disconnect)
        return await upload_file()


@pytest.fixture
def run_cleanup(db, settings):
    async def _run_cleanup(*, delay=PENDING_FILE_TIMEOUT + timedelta(minutes=1)):
        with time_machine.travel(get_current_time() + delay):
            await delete_abandoned_files(db, media_directory=settings.media_directory)

    return _run_cleanup


async def test_unacknowledged_commit_keeps_the_file(unacknowledged_upload, settings, fetch_all):
    [document] = await fetch_all(select(Document))

    assert unacknowledged_upload.status_code == 503
    assert document.storage_path in list_stored_files(settings)


async def test_cleanup_keeps_the_files_of_a_committed_row(
    unacknowledged_upload, run_cleanup, settings, fetch_all
):
    await run_cleanup()

    [document] = await fetch_all(select(Document))
    assert list_stored_files(settings) == {document.storage_path, document.thumbnail_path}


async def test_cleanup_deletes_the_file_of_a_killed_process(run_cleanup, settings):
    FileBatch(settings.media_directory).write_file([b"content"])

    await run_cleanup()

    assert list_stored_files(settings) == set()


async def test_cleanup_keeps_the_file_of_a_running_request(run_cleanup, settings):
    storage_path = FileBatch(settings.media_directory).write_file([b"content"])

    await run_cleanup(delay=timedelta(minutes=1))

    assert storage_path in list_stored_files(settings)


async def test_cleanup_keeps_a_confirmed_file_that_has_no_row(run_cleanup, settings):
    batch = FileBatch(settings.media_directory)
    storage_path = batch.write_file([b"newer than the restored database"])
    batch.keep_files()

    await run_cleanup()

    assert list_stored_files(settings) == {storage_path}
