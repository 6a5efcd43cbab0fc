from uuid import uuid4

import pytest

from tests.documents.files import LOCATION, build_fax, build_pdf, build_photo, get_page_sizes


@pytest.fixture
def platform_url(referral):
    return f"/platform/referrals/{referral.external_id}/documents"


@pytest.fixture
def post_file(platform_client, platform_url):
    async def _post_file(content, **fields):
        return await platform_client.post(
            platform_url, data={"type": "other"} | fields, files={"file": ("Fax 7", content)}
        )

    return _post_file


async def test_document_has_the_file_name_and_no_uploader(post_file):
    document = (await post_file(build_pdf())).json()

    assert (document["name"], document["uploadedBy"]) == ("Fax 7", None)


async def test_tiff_becomes_a_pdf(post_file, download_file):
    response = await post_file(build_fax(2))

    assert (response.json()["mime"], response.json()["pages"]) == ("application/pdf", 2)
    assert get_page_sizes((await download_file(response)).content) == [(610, 792)] * 2


async def test_fax_of_501_pages_returns_422(post_file):
    response = await post_file(build_fax(501, size=(8, 8)))

    assert (response.status_code, response.json()["code"]) == (422, "too_many_pages")


@pytest.mark.parametrize(
    "content",
    [build_pdf()[:200], build_photo()[:-200], build_fax()[:50]],
    ids=["pdf", "jpeg", "tiff"],
)
@pytest.mark.filterwarnings("ignore:Corrupt EXIF data")
async def test_unreadable_file_is_kept_with_zero_pages(post_file, content):
    response = await post_file(content)

    assert (response.status_code, response.json()["pages"]) == (201, 0)


async def test_unreadable_photo_is_stored_without_location(post_file, download_file):
    response = await download_file(await post_file(build_photo()[:-200]))

    assert response.status_code == 200
    assert LOCATION not in response.content


async def test_another_format_returns_415(post_file):
    assert (await post_file(build_photo("BMP"))).status_code == 415


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [({}, 201), ({"clientId": str(uuid4())}, 200)],
    ids=["none", "id"],
)
async def test_only_a_client_id_makes_a_repeat_idempotent(post_file, fields, expected_status):
    await post_file(build_pdf(), **fields)

    assert (await post_file(build_pdf(), **fields)).status_code == expected_status


async def test_platform_lists_a_staff_upload(platform_client, platform_url, upload_file):
    document = (await upload_file()).json()

    assert (await platform_client.get(platform_url)).json()["items"] == [document]


async def test_platform_downloads_a_staff_upload(platform_client, upload_file):
    content = build_pdf()
    document = (await upload_file(content)).json()

    response = await platform_client.get(f"/platform/documents/{document['id']}/file")

    assert response.content == content


async def test_another_agency_cannot_download(create_client, create_agency, upload_file):
    document = (await upload_file()).json()
    other_client = create_client((await create_agency()).api_key)

    response = await other_client.get(f"/platform/documents/{document['id']}/file")

    assert response.status_code == 404
