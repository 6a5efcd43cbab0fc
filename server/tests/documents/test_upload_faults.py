"""Retries, interruptions and outages during an upload."""

import asyncio
from shutil import rmtree
from uuid import uuid4

import pytest
from sqlalchemy import select, update

from porchlight.agencies.models import User
from porchlight.documents import ingestion
from porchlight.documents.conversion.pdf import inspect_pdf
from porchlight.documents.models import Document
from porchlight.documents.storage import FileBatch
from tests.documents.files import build_pdf, list_stored_files


@pytest.fixture
def upload_request(client, documents_url):
    request = client.build_request(
        "POST",
        documents_url,
        data={"clientId": str(uuid4()), "type": "orders"},
        files={"file": ("orders.pdf", build_pdf())},
    )
    request.read()
    return request


@pytest.fixture
def send_in_halves(client, upload_request):
    """Send `upload_request`, and await `between_halves` while the server is reading it."""

    async def _send_in_halves(between_halves):
        async def generate_body():
            middle = len(upload_request.content) // 2
            yield upload_request.content[:middle]
            await between_halves()
            yield upload_request.content[middle:]

        return await client.post(
            upload_request.url, headers=upload_request.headers, content=generate_body()
        )

    return _send_in_halves


async def test_retry_after_a_lost_response_returns_the_same_document(client, upload_request):
    lost_response = await client.send(upload_request)

    response = await client.send(upload_request)

    assert (response.status_code, response.json()) == (200, lost_response.json())


async def test_concurrent_retries_create_one_document(client, upload_request):
    responses = await asyncio.gather(*(client.send(upload_request) for _ in range(6)))

    assert sorted(response.status_code for response in responses) == [200] * 5 + [201]


async def test_concurrent_retries_leave_no_orphan_file(client, upload_request, settings, fetch_all):
    await asyncio.gather(*(client.send(upload_request) for _ in range(6)))

    [document] = await fetch_all(select(Document))
    assert list_stored_files(settings) == {document.storage_path, document.thumbnail_path}


async def test_client_killed_mid_upload_leaves_nothing(app, upload_request, settings, fetch_all):
    messages = asyncio.Queue()
    body = upload_request.content[:-100]
    messages.put_nowait({"type": "http.request", "body": body, "more_body": True})
    messages.put_nowait({"type": "http.disconnect"})
    scope = {
        "type": "http",
        "method": "POST",
        "path": upload_request.url.path,
        "query_string": b"",
        "headers": [(name.lower(), value) for name, value in upload_request.headers.raw],
    }

    await app(scope, messages.get, asyncio.Queue().put)

    assert messages.empty()
    assert await fetch_all(select(Document)) == []
    assert list_stored_files(settings) == set()


async def test_body_without_closing_boundary_returns_422(client, upload_request):
    response = await client.post(
        upload_request.url,
        headers={"Content-Type": upload_request.headers["Content-Type"]},
        content=upload_request.content[:-45],
    )

    assert response.status_code == 422


async def test_invisible_referral_is_refused_before_the_body_is_read(
    send_in_halves, member, session_factory
):
    async with session_factory.begin() as db:
        await db.execute(update(User).values(branch_ids=[]))
    is_body_read = asyncio.Event()

    async def record_read():
        is_body_read.set()

    response = await send_in_halves(record_read)

    assert (response.status_code, is_body_read.is_set()) == (404, False)


async def test_no_connection_is_held_while_the_body_is_read(send_in_halves, app):
    connection_counts = []

    async def count_connections():
        connection_counts.append(app.state.engine.pool.checkedout())

    await send_in_halves(count_connections)

    assert connection_counts == [0]


@pytest.mark.parametrize(
    ("user_columns", "expected_status"), [({"active": False}, 403), ({"branch_ids": []}, 404)]
)
async def test_access_lost_mid_upload_stores_nothing(
    send_in_halves, session_factory, settings, user_columns, expected_status
):
    async def revoke_access():
        async with session_factory.begin() as db:
            await db.execute(update(User).values(user_columns))

    response = await send_in_halves(revoke_access)

    assert response.status_code == expected_status
    assert list_stored_files(settings) == set()


async def test_unwritable_media_directory_returns_503(upload_file, settings, fetch_all):
    settings.media_directory /= "unmounted"

    response = await upload_file()

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
    assert await fetch_all(select(Document)) == []


async def test_media_directory_lost_mid_upload_returns_503(upload_file, settings, monkeypatch):
    create_file = FileBatch.create_file

    def create_file_and_delete_directory(batch, write_content):
        storage_path = create_file(batch, write_content)
        rmtree(settings.media_directory)
        return storage_path

    monkeypatch.setattr(FileBatch, "create_file", create_file_and_delete_directory)

    response = await upload_file()

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")


async def test_stored_pdf_that_cannot_be_reopened_is_not_refused_as_damaged(
    upload_file, settings, monkeypatch
):
    missing_path = settings.media_directory / "missing"
    monkeypatch.setattr(ingestion, "inspect_pdf", lambda _path: inspect_pdf(missing_path))

    response = await upload_file()

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
