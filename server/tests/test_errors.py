import json

import pytest

from porchlight.body_limit import MAX_JSON_BYTES
from porchlight.pagination import encode_cursor

JSON_HEADERS = {"Content-Type": "application/json"}
BRANCH_PATH = "/platform/branches/south"


def build_branch_body(*, name="South", byte_count=0):
    return json.dumps({"name": name, "timeZone": "UTC"}).encode().ljust(byte_count)


@pytest.mark.parametrize(
    ("method", "path", "expected"),
    [("GET", "/missing", (404, "not_found")), ("POST", "/health", (405, "method_not_allowed"))],
)
async def test_routing_errors_are_json(anonymous_client, method, path, expected):
    response = await anonymous_client.request(method, path)

    assert (response.status_code, response.json()["code"]) == expected


@pytest.mark.parametrize("path", ["/health", "/me", "/missing"])
async def test_responses_are_not_cacheable(anonymous_client, path):
    assert (await anonymous_client.get(path)).headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("name", ["a\x00b", "a\ud800b", 7, None])
async def test_text_that_cannot_be_stored_names_its_field(platform_client, name):
    content = build_branch_body(name=name)

    response = await platform_client.put(BRANCH_PATH, content=content, headers=JSON_HEADERS)

    assert (response.json()["code"], response.json()["fields"]) == ("validation_error", ["name"])


@pytest.mark.parametrize("content", [b"", b"{", b"[]"])
async def test_malformed_json_names_the_body(platform_client, content):
    response = await platform_client.put(BRANCH_PATH, content=content, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["fields"]) == (422, ["body"])


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(MAX_JSON_BYTES, 201), (MAX_JSON_BYTES + 1, 413)]
)
async def test_json_is_limited_to_one_megabyte(platform_client, byte_count, expected_status):
    content = build_branch_body(byte_count=byte_count)

    response = await platform_client.put(BRANCH_PATH, content=content, headers=JSON_HEADERS)

    assert response.status_code == expected_status


async def test_chunked_body_is_limited_too(platform_client):
    async def generate_chunks():
        yield b" " * MAX_JSON_BYTES
        yield build_branch_body()

    response = await platform_client.put(BRANCH_PATH, content=generate_chunks())

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


@pytest.mark.parametrize(
    "cursor", ["!", "é", "abc", encode_cursor([]), encode_cursor(["\x00", "0" * 32])]
)
async def test_invalid_cursor_is_named(client, cursor):
    response = await client.get("/members", params={"cursor": cursor})

    assert (response.status_code, response.json()["fields"]) == (422, ["cursor"])


@pytest.mark.parametrize("since", ["20270101", "2027-01-01T00:00:00", "0001-01-01T00:00:00+14:00"])
async def test_ambiguous_or_out_of_range_instant_is_named(platform_client, since):
    response = await platform_client.get("/platform/audit-events", params={"since": since})

    assert response.json()["fields"] == ["since"]
