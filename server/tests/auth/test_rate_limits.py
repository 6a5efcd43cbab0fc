from datetime import timedelta

import httpx2
import pytest

from porchlight.clock import get_current_time
from porchlight.rate_limits import RateLimitCounter


@pytest.fixture
def enter_wrong_codes(flow, advance_clock):
    async def _enter_wrong_codes(*counts_per_code):
        for count in counts_per_code:
            await flow.request_code()
            await flow.verify_wrong_code(count=count)
            advance_clock(seconds=60)

    return _enter_wrong_codes


@pytest.fixture
async def one_request_remaining(insert_row):
    expires_at = get_current_time() + timedelta(minutes=10)
    key = "sign_in_requests:127.0.0.1"
    await insert_row(RateLimitCounter(key=key, request_count=299, expires_at=expires_at))


async def test_fifteen_wrong_codes_block_the_address(flow, enter_wrong_codes):
    await enter_wrong_codes(5, 5, 5)

    response = await flow.verify(await flow.receive_code())

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert response.json()["retryAfterSeconds"] == 57 * 60


async def test_address_is_unblocked_after_an_hour(flow, enter_wrong_codes, advance_clock):
    await enter_wrong_codes(5, 5, 5)
    advance_clock(minutes=57)

    assert (await flow.verify(await flow.receive_code())).status_code == 200


async def test_correct_codes_do_not_count_as_wrong(flow, enter_wrong_codes, advance_clock):
    await enter_wrong_codes(5, 5, 4)
    await flow.verify(await flow.receive_code())
    advance_clock(seconds=60)

    assert (await flow.verify(await flow.receive_code())).status_code == 200


async def test_client_gets_300_requests_refused_ones_included(flow, one_request_remaining):
    responses = [await flow.request_code("dana@elsewhere.example") for _ in range(2)]

    assert [response.json()["code"] for response in responses] == [
        "agency_not_found",
        "rate_limited",
    ]


async def test_client_limit_ends_with_its_window(flow, one_request_remaining, advance_clock):
    await flow.verify("123456")
    advance_clock(minutes=10)

    assert (await flow.request_code()).status_code == 202


async def test_client_limit_spans_processes(flow, server_process, one_request_remaining):
    await flow.verify("123456")

    async with httpx2.AsyncClient(base_url=server_process.url, trust_env=False) as client:
        response = await client.post("/auth/code", json={"email": flow.email})

    assert response.json()["code"] == "rate_limited"


async def test_clients_behind_a_trusted_proxy_count_separately(
    flow, live_server, one_request_remaining
):
    await flow.verify("123456")

    async with httpx2.AsyncClient(base_url=live_server.url, trust_env=False) as client:
        response = await client.post(
            "/auth/code", json={"email": flow.email}, headers={"X-Forwarded-For": "203.0.113.7"}
        )

    assert response.status_code == 202
