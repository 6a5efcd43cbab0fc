import asyncio
from datetime import datetime
from unittest.mock import ANY

import pytest
from sqlalchemy import select

from porchlight.audit.models import AuditAction
from porchlight.emails.models import ReferralEmail
from porchlight.emails.queries import list_email_summaries_by_referral
from porchlight.platform_api.emails import MAX_EMAIL_BYTES
from tests.documents.files import build_fax, build_oversized_png, build_pdf, list_stored_files
from tests.emails.messages import build_forward, build_message


@pytest.fixture
def post_email(platform_client, referral):
    async def _post_email(message, direction="in"):
        return await platform_client.post(
            f"/platform/referrals/{referral.external_id}/emails",
            params={"direction": direction},
            headers={"Content-Type": "message/rfc822"},
            content=bytes(message),
        )

    return _post_email


@pytest.fixture
def fetch_attachments(client, referral):
    """Return the name and page count of each document that the email refers to."""

    async def _fetch_attachments(response):
        page = (await client.get(f"/referrals/{referral.id}/documents")).json()
        documents = {item["id"]: (item["name"], item["pages"]) for item in page["items"]}
        return [documents[document_id] for document_id in response.json()["attachmentDocIds"]]

    return _fetch_attachments


async def test_posted_email_is_returned(post_email, referral):
    response = await post_email(build_message(), direction="out")

    assert response.status_code == 201
    assert response.json() == {
        "id": ANY,
        "referralId": str(referral.id),
        "direction": "out",
        "from": "Dana Reyes <dana@hospital.example>",
        "to": ["intake@agency.example"],
        "subject": "Referral",
        "bodyText": "See attached.",
        "sentAt": "2027-01-05T17:30:00Z",
        "attachmentDocIds": [],
        "skippedAttachmentNames": [],
    }


async def test_original_is_kept(post_email, settings, fetch_all):
    await post_email(build_message())

    [email] = await fetch_all(select(ReferralEmail))
    assert (settings.media_directory / email.storage_path).read_bytes() == bytes(build_message())


async def test_email_without_a_date_gets_the_arrival_time(post_email, referral):
    response = await post_email(b"Subject: Referral\r\n\r\nText")

    assert datetime.fromisoformat(response.json()["sentAt"]) > referral.received_at


async def test_accepted_attachments_become_documents(post_email, fetch_attachments):
    attachments = {"orders.pdf": build_pdf(2), "fax.tif": build_fax(3), "cut.pdf": b"%PDF-1.7"}

    response = await post_email(build_message(attachments=attachments))

    assert await fetch_attachments(response) == [("orders.pdf", 2), ("fax.tif", 3), ("cut.pdf", 0)]


async def test_forwarded_attachment_becomes_a_document(post_email, fetch_attachments):
    forward = build_forward(build_message(attachments={"orders.pdf": build_pdf()}))

    assert await fetch_attachments(await post_email(forward)) == [("orders.pdf", 1)]


async def test_other_attachments_are_named(post_email):
    attachments = {"notes.docx": b"PK", "poster.png": build_oversized_png()}

    response = await post_email(build_message(attachments=attachments))

    assert response.json()["skippedAttachmentNames"] == ["notes.docx", "poster.png"]


async def test_attachments_after_the_100th_document_are_named(post_email):
    attachments = {f"{number}.pdf": b"%PDF-1.7" for number in range(1, 102)}

    response = await post_email(build_message(attachments=attachments))

    assert response.json()["skippedAttachmentNames"] == ["101.pdf"]


async def test_concurrent_repeats_store_the_email_once(post_email, settings):
    message = bytes(build_message(attachments={"orders.pdf": build_pdf()}))

    responses = await asyncio.gather(*(post_email(message) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 200, 201]
    # The original, the attachment and its thumbnail.
    assert len(list_stored_files(settings)) == 3


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 201), (1, 413)])
async def test_limit_is_exactly_35_mebibytes(post_email, extra_bytes, expected_status):
    message = bytes(build_message()).ljust(MAX_EMAIL_BYTES + extra_bytes, b"x")

    assert (await post_email(message)).status_code == expected_status


async def test_unknown_charset_returns_422_naming_it(post_email):
    response = await post_email(b"Subject: S\r\nContent-Type: text/plain; charset=x-mars\r\n\r\nA")

    assert response.status_code == 422
    assert "x-mars" in response.json()["message"]


async def test_unwritable_media_directory_returns_503(post_email, settings):
    settings.media_directory /= "unmounted"

    assert (await post_email(build_message())).json()["code"] == "storage_unavailable"


async def test_list_is_ordered_by_sent_time_newest_first(post_email, client, referral):
    newer = await post_email(b"Date: 6 Jan 2027 09:00:00 +0000\r\n\r\nNewer")
    older = await post_email(b"Date: 5 Jan 2027 09:00:00 +0000\r\n\r\nOlder")

    response = await client.get(f"/referrals/{referral.id}/emails")

    assert response.json()["items"] == [newer.json(), older.json()]


async def test_reading_emails_is_audited(client, referral, member, fetch_audit_events):
    await client.get(f"/referrals/{referral.id}/emails")

    [event] = await fetch_audit_events(AuditAction.EMAILS_READ)
    assert (event.user_id, event.referral_id) == (member.id, referral.id)


async def test_summary_is_the_email_without_its_body(post_email, db, referral):
    expected = (await post_email(build_message())).json()
    del expected["bodyText"]

    summaries = await list_email_summaries_by_referral(db, referral_ids=[referral.id])

    assert [summary.model_dump(mode="json") for summary in summaries[referral.id]] == [expected]
