import asyncio
import re

import pytest
from sqlalchemy import select

from porchlight.auth.models import SignInCode


async def test_code_is_emailed_to_the_member(flow, smtp_sink):
    response = await flow.request_code()

    assert (response.status_code, response.json()) == (202, {"resendAfterSeconds": 60})
    assert [message["To"] for message in smtp_sink.messages] == ["dana@harbor.example"]


async def test_code_is_the_only_run_of_six_digits(flow, smtp_sink):
    code = await flow.receive_code()

    assert re.findall(r"\d{6}", smtp_sink.messages[0].as_string()) == [code]


@pytest.mark.parametrize(
    "email", [" Dana@Harbor.EXAMPLE ", "dana@harbor.example\n", "Dana Reyes <dana@harbor.example>"]
)
async def test_address_is_normalized(flow, smtp_sink, email):
    await flow.request_code(email)

    assert smtp_sink.messages[0]["To"] == "dana@harbor.example"


async def test_code_is_stored_hashed(flow, fetch_all):
    code = await flow.receive_code()

    [code_hash] = await fetch_all(select(SignInCode.code_hash))
    assert code_hash.startswith("$pbkdf2-sha256$")
    assert code not in code_hash


async def test_unlinked_domain_returns_404(flow):
    response = await flow.request_code("dana@elsewhere.example")

    assert response.status_code == 404
    assert response.json() == {
        "code": "agency_not_found",
        "message": "This email isn't linked to an agency account.",
    }


async def test_removed_member_returns_403(flow, create_member):
    removed = await create_member(active=False)

    response = await flow.request_code(removed.email)

    assert (response.status_code, response.json()["code"]) == (403, "access_ended")


async def test_early_resend_returns_429_with_the_remaining_time(flow, advance_clock):
    await flow.request_code()
    advance_clock(seconds=59)

    response = await flow.request_code()

    assert (response.status_code, response.json()["code"]) == (429, "resend_too_soon")
    assert (response.headers["Retry-After"], response.json()["retryAfterSeconds"]) == ("1", 1)


async def test_resend_is_allowed_after_60_seconds(flow, advance_clock):
    await flow.request_code()
    advance_clock(seconds=60)

    assert (await flow.request_code()).status_code == 202


async def test_concurrent_requests_send_one_email(flow, smtp_sink):
    await asyncio.gather(*(flow.request_code() for _ in range(5)))

    assert len(smtp_sink.messages) == 1


async def test_mail_outage_returns_503(flow, smtp_sink):
    smtp_sink.is_available = False

    response = await flow.request_code()

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


async def test_mail_outage_does_not_start_the_resend_timer(flow, smtp_sink):
    smtp_sink.is_available = False
    await flow.request_code()
    smtp_sink.is_available = True

    assert (await flow.request_code()).status_code == 202


async def test_failed_resend_keeps_the_earlier_code(flow, smtp_sink, advance_clock):
    code = await flow.receive_code()
    advance_clock(seconds=60)
    smtp_sink.is_available = False
    await flow.request_code()

    assert (await flow.verify(code)).status_code == 200
