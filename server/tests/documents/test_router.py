"""Listing, downloading and correcting documents."""

import pytest

from porchlight.audit.models import AuditAction
from porchlight.documents.queries import list_documents_by_referral
from tests.documents.files import build_pdf, decode_image


@pytest.fixture
async def document_url(upload_file):
    return f"/documents/{(await upload_file()).json()['id']}"


async def test_list_pages_through_documents_newest_first(client, documents_url, upload_file):
    older, newer = await upload_file(), await upload_file()

    first_page = (await client.get(documents_url, params={"limit": 1})).json()
    second_page = await client.get(documents_url, params={"cursor": first_page["nextCursor"]})

    assert first_page["items"] + second_page.json()["items"] == [newer.json(), older.json()]


async def test_batch_list_groups_documents_by_referral(db, upload_file, referral, create_referral):
    response = await upload_file()
    other_referral = await create_referral()

    documents = await list_documents_by_referral(db, referral_ids=[referral.id, other_referral.id])

    assert [item.model_dump(mode="json") for item in documents[referral.id]] == [response.json()]
    assert documents[other_referral.id] == []


async def test_pdf_is_returned_byte_for_byte(upload_file, download_file):
    content = build_pdf(3)

    response = await download_file(await upload_file(content))

    assert (response.headers["Content-Type"], response.content) == ("application/pdf", content)


async def test_range_returns_part_of_the_file(upload_file, download_file):
    response = await download_file(await upload_file(), headers={"Range": "bytes=1-3"})

    assert (response.status_code, response.content) == (206, b"PDF")


@pytest.mark.parametrize(
    ("name", "expected_parameter"),
    [
        ("Orders.PDF", 'filename="Orders.PDF"'),
        ("Órdenes", "filename*=utf-8''%C3%93rdenes.pdf"),
        ("../1/5", 'filename="..-1-5.pdf"'),
        ('a"; b', "filename*=utf-8''a%22%3B%20b.pdf"),
    ],
)
async def test_download_keeps_the_name(upload_file, download_file, name, expected_parameter):
    response = await download_file(await upload_file(name=name))

    assert response.headers["Content-Disposition"] == f"attachment; {expected_parameter}"


async def test_thumbnail_is_a_small_image(client, document_url):
    response = await client.get(f"{document_url}/thumbnail")

    assert max(decode_image(response.content).size) == 320


async def test_protected_pdf_has_no_thumbnail(client, upload_file):
    document = (await upload_file(build_pdf(password="secret"))).json()

    response = await client.get(f"/documents/{document['id']}/thumbnail")

    assert (document["hasThumbnail"], response.status_code) == (False, 404)


@pytest.mark.parametrize("resource", ["file", "thumbnail"])
async def test_member_of_another_branch_gets_404(sign_in, create_member, document_url, resource):
    client = await sign_in(await create_member(branches=[]))

    assert (await client.get(f"{document_url}/{resource}")).status_code == 404


async def test_download_without_the_media_directory_returns_503(client, document_url, settings):
    settings.media_directory /= "unmounted"

    response = await client.get(f"{document_url}/file")

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")


@pytest.mark.parametrize(
    ("resource", "action"),
    [("file", AuditAction.DOCUMENT_DOWNLOADED), ("thumbnail", AuditAction.THUMBNAIL_DOWNLOADED)],
)
async def test_download_is_audited(
    client, document_url, member, referral, fetch_audit_events, resource, action
):
    await client.get(f"{document_url}/{resource}")

    [event] = await fetch_audit_events(action)
    assert (event.user_id, event.referral_id) == (member.id, referral.id)


async def test_type_can_be_corrected(client, document_url, documents_url):
    await client.patch(document_url, json={"type": "h_and_p"})

    assert (await client.get(documents_url)).json()["items"][0]["type"] == "h_and_p"


@pytest.mark.parametrize(("document_type", "expected_count"), [("h_and_p", 1), ("orders", 0)])
async def test_only_a_changed_type_is_audited(
    client, document_url, fetch_audit_events, document_type, expected_count
):
    await client.patch(document_url, json={"type": document_type})

    assert len(await fetch_audit_events(AuditAction.DOCUMENT_UPDATED)) == expected_count
