import pytest

UNKNOWN_EMAIL = "nobody@harbor.example"


async def collect_responses(flow, email):
    responses = [await flow.request_code(email) for _ in range(2)]
    responses += [await flow.verify("000000", email) for _ in range(6)]
    return [(response.status_code, response.json()) for response in responses]


@pytest.mark.parametrize("is_mail_available", [True, False])
async def test_responses_match_a_members(flow, smtp_sink, advance_clock, is_mail_available):
    smtp_sink.is_available = is_mail_available

    assert await collect_responses(flow, UNKNOWN_EMAIL) == await collect_responses(flow, flow.email)


async def test_no_email_is_sent(flow, smtp_sink):
    await flow.request_code(UNKNOWN_EMAIL)

    assert smtp_sink.messages == []
