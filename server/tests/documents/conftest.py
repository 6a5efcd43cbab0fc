from uuid import uuid4

import pytest

from tests.documents.files import build_pdf


@pytest.fixture
def documents_url(referral):
    return f"/referrals/{referral.id}/documents"


@pytest.fixture
def upload_file(client, documents_url):
    """Upload `content` as the member. Keyword arguments override the form's fields."""

    async def _upload_file(content=None, *, file_name="orders.pdf", **fields):
        return await client.post(
            documents_url,
            data={"clientId": str(uuid4()), "type": "orders"} | fields,
            files={"file": (file_name, build_pdf() if content is None else content)},
        )

    return _upload_file


@pytest.fixture
def upload_scan(client, documents_url):
    async def _upload_scan(pages):
        return await client.post(
            documents_url,
            data={"clientId": str(uuid4()), "type": "face_sheet"},
            files=[("pages", ("page.jpg", page)) for page in pages],
        )

    return _upload_scan


@pytest.fixture
def download_file(client):
    """Download the document that `upload_response` describes."""

    async def _download_file(upload_response, **options):
        return await client.get(f"/documents/{upload_response.json()['id']}/file", **options)

    return _download_file
