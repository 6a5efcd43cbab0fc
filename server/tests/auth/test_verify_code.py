import asyncio
from collections import Counter
from datetime import datetime, timedelta

import pytest

from porchlight.clock import get_current_time


async def test_correct_code_returns_a_working_token(flow, create_client, member):
    session = (await flow.verify(await flow.receive_code())).json()

    response = await create_client(session["token"]).get("/me")

    assert response.json()["user"]["id"] == str(member.id)


async def test_session_states_its_limits(flow, advance_clock):
    session = (await flow.verify(await flow.receive_code())).json()

    assert datetime.fromisoformat(session["expiresAt"]) == get_current_time() + timedelta(hours=12)
    assert (session["expiresInSeconds"], session["idleTimeoutSeconds"]) == (43200, 1800)


@pytest.mark.parametrize("template", [" {}{} ", "{} {}", "{}-{}"])
async def test_pasted_code_is_accepted(flow, template):
    code = await flow.receive_code()

    assert (await flow.verify(template.format(code[:3], code[3:]))).status_code == 200


@pytest.mark.parametrize("code", ["", "12345", "1234567", "abcdef", "12345\x00"])
async def test_malformed_code_names_the_field(flow, code):
    assert (await flow.verify(code)).json()["fields"] == ["code"]


@pytest.mark.parametrize(("count", "expected_remaining"), [(1, 4), (5, 0)])
async def test_wrong_code_returns_the_remaining_attempts(flow, count, expected_remaining):
    await flow.request_code()

    response = await flow.verify_wrong_code(count=count)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_code")
    assert response.json()["attemptsRemaining"] == expected_remaining


async def test_fifth_attempt_can_succeed(flow):
    code = await flow.receive_code()
    await flow.verify_wrong_code(count=4)

    assert (await flow.verify(code)).status_code == 200


async def test_sixth_attempt_is_refused_even_with_the_correct_code(flow):
    code = await flow.receive_code()
    await flow.verify_wrong_code(count=5)

    response = await flow.verify(code)

    assert (response.status_code, response.json()["code"]) == (429, "attempts_exhausted")


async def test_concurrent_guesses_cannot_exceed_five(flow):
    await flow.request_code()

    responses = await asyncio.gather(*(flow.verify_wrong_code() for _ in range(12)))

    assert Counter(response.status_code for response in responses) == {400: 5, 429: 7}


async def test_code_works_once(flow):
    code = await flow.receive_code()

    responses = await asyncio.gather(*(flow.verify(code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


@pytest.mark.parametrize(("seconds", "expected_code"), [(599, None), (600, "code_expired")])
async def test_code_expires_after_ten_minutes(flow, advance_clock, seconds, expected_code):
    code = await flow.receive_code()
    advance_clock(seconds=seconds)

    assert (await flow.verify(code)).json().get("code") == expected_code


@pytest.mark.parametrize("email", ["dana@harbor.example", "dana@elsewhere.example"])
async def test_code_that_was_never_requested_is_expired(flow, email):
    response = await flow.verify("123456", email)

    assert (response.status_code, response.json()["code"]) == (400, "code_expired")


async def test_resend_replaces_the_code(flow, advance_clock):
    first_code = await flow.receive_code()
    advance_clock(seconds=60)
    await flow.request_code()

    assert (await flow.verify(first_code)).json()["code"] == "invalid_code"


async def test_resend_restores_the_attempts(flow, advance_clock):
    await flow.request_code()
    await flow.verify_wrong_code(count=5)
    advance_clock(seconds=60)

    assert (await flow.verify(await flow.receive_code())).status_code == 200


async def test_member_removed_after_the_request_gets_403(flow, platform_client, member):
    code = await flow.receive_code()
    await platform_client.delete(f"/platform/members/{member.email}")

    assert (await flow.verify(code)).json()["code"] == "access_ended"


async def test_failures_and_successes_are_audited(flow, member, fetch_audit_events):
    code = await flow.receive_code()
    await flow.verify_wrong_code()
    await flow.verify(code)

    events = await fetch_audit_events()
    assert [(event.action, event.user_id, event.details.get("reason")) for event in events] == [
        ("sign_in.code_requested", member.id, None),
        ("sign_in.failed", member.id, "invalid_code"),
        ("sign_in.succeeded", member.id, None),
    ]
