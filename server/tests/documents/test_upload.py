from unittest.mock import ANY
from uuid import uuid4

import pytest
from sqlalchemy import select

from porchlight.audit.models import AuditAction
from porchlight.documents.limits import MAX_UPLOAD_BYTES
from porchlight.realtime.events import ReferralChanged
from porchlight.referrals.models import Referral
from tests.documents.files import (
    LOCATION,
    QUADRANT_COLORS,
    build_fax,
    build_oversized_png,
    build_pdf,
    build_pdf_of_size,
    build_photo,
    decode_image,
    get_page_sizes,
    get_quadrant_colors,
    list_stored_files,
)


async def test_upload_returns_the_document(upload_file, referral, member):
    content, client_id = build_pdf(40), str(uuid4())

    response = await upload_file(content, clientId=client_id, name="Signed orders")

    assert response.status_code == 201
    assert response.json() == {
        "id": ANY,
        "clientId": client_id,
        "referralId": str(referral.id),
        "name": "Signed orders",
        "type": "orders",
        "mime": "application/pdf",
        "pages": 40,
        "sizeBytes": len(content),
        "uploadState": "uploaded",
        "isPasswordProtected": False,
        "hasThumbnail": True,
        "uploadedBy": str(member.id),
        "createdAt": ANY,
    }


@pytest.mark.parametrize(
    ("name", "expected"),
    [("", "orders.pdf"), ("  Signed\r\norders ", "Signed orders"), ("Zoe\u0308", "Zoë")],
)
async def test_name_is_normalized_and_defaults_to_the_file_name(upload_file, name, expected):
    assert (await upload_file(name=name)).json()["name"] == expected


async def test_content_decides_the_type(upload_file):
    response = await upload_file(build_photo("PNG"), file_name="card.pdf")

    assert response.json()["mime"] == "image/png"


async def test_password_protected_pdf_is_accepted(upload_file):
    document = (await upload_file(build_pdf(password="secret"))).json()

    assert (document["pages"], document["isPasswordProtected"]) == (0, True)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
async def test_photo_is_stored_without_location(upload_file, download_file, image_format):
    response = await download_file(await upload_file(build_photo(image_format)))

    assert response.status_code == 200
    assert LOCATION not in response.content


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
async def test_photo_still_displays_upright(upload_file, download_file, image_format):
    response = await download_file(await upload_file(build_photo(image_format, orientation=6)))

    assert get_quadrant_colors(decode_image(response.content)) == QUADRANT_COLORS


async def test_30_pages_become_one_pdf(upload_scan, download_file):
    response = await upload_scan([build_photo()] * 30)

    assert response.json()["pages"] == 30
    assert len(get_page_sizes((await download_file(response)).content)) == 30


async def test_31_pages_return_422(upload_scan):
    response = await upload_scan([build_photo()] * 31)

    assert (response.status_code, response.json()["code"]) == (422, "too_many_pages")


@pytest.mark.parametrize(
    ("size_bytes", "expected_status"),
    [(MAX_UPLOAD_BYTES, 201), (MAX_UPLOAD_BYTES + 1, 413), (2 * MAX_UPLOAD_BYTES, 413)],
)
async def test_file_limit_is_exactly_25_mebibytes(upload_file, size_bytes, expected_status):
    assert (await upload_file(build_pdf_of_size(size_bytes))).status_code == expected_status


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 201), (1, 413)])
async def test_scan_limit_counts_all_pages(upload_scan, extra_bytes, expected_status):
    page = build_photo().ljust(MAX_UPLOAD_BYTES // 2, b"\0")

    response = await upload_scan([page, page + b"\0" * extra_bytes])

    assert response.status_code == expected_status


async def test_image_over_100_megapixels_returns_413(upload_file):
    response = await upload_file(build_oversized_png())

    assert (response.status_code, response.json()["code"]) == (413, "image_too_large")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(build_photo("BMP"), id="bmp"),
        pytest.param(build_fax(), id="tiff"),
        pytest.param(build_pdf()[:200], id="truncated-pdf"),
        pytest.param(build_photo()[:-200], id="truncated-jpeg"),
    ],
)
async def test_unsupported_content_returns_415_and_leaves_no_file(upload_file, settings, content):
    response = await upload_file(content)

    assert (response.status_code, response.json()["code"]) == (415, "unsupported_media_type")
    assert list_stored_files(settings) == set()


@pytest.mark.parametrize(
    ("field", "value"),
    [("clientId", ""), ("clientId", "7"), ("type", "x_ray"), ("name", "n" * 256), ("pages", "a")],
)
async def test_invalid_field_is_named(upload_file, field, value):
    response = await upload_file(**{field: value})

    assert (response.status_code, response.json()["fields"]) == (422, [field])


@pytest.mark.parametrize("part_names", [["other"], ["file", "file"], ["file", "pages"]])
async def test_upload_needs_one_file_or_only_pages(client, documents_url, part_names):
    response = await client.post(
        documents_url,
        data={"clientId": str(uuid4()), "type": "other"},
        files=[(name, ("photo.jpg", build_photo())) for name in part_names],
    )

    assert (response.status_code, response.json()["fields"]) == (422, ["file"])


@pytest.mark.parametrize(
    "content_type", ["application/json", "multipart/form-data", "multipart/form-data; boundary=b"]
)
async def test_malformed_body_returns_422(client, documents_url, content_type):
    response = await client.post(
        documents_url, content=b"{}", headers={"Content-Type": content_type}
    )

    assert (response.status_code, response.json()["fields"]) == (422, ["body"])


async def test_upload_changes_updated_at_but_not_version(upload_file, referral, fetch_all):
    await upload_file()

    [stored] = await fetch_all(select(Referral))
    assert stored.updated_at > referral.updated_at
    assert stored.version == referral.version


async def test_upload_publishes_referral_changed(upload_file, referral, fetch_events):
    await upload_file()

    assert await fetch_events() == [ReferralChanged(referral_id=referral.id)]


async def test_upload_is_audited(upload_file, member, fetch_audit_events):
    response = await upload_file()

    [event] = await fetch_audit_events(AuditAction.DOCUMENT_UPLOADED)
    assert (event.user_id, str(event.resource_id)) == (member.id, response.json()["id"])
