import json
import logging

import httpx2
import pytest
import websockets
from sqlalchemy import text

from porchlight.agencies import members

PATIENT_NAME = "Okafor"


def parse_lines(output):
    return [json.loads(line) for line in output.splitlines()]


@pytest.fixture
def break_member_list(monkeypatch):
    """Make GET /members fail with a database error whose message quotes PATIENT_NAME."""

    async def list_members(db, **arguments):
        await db.execute(text("SELECT CAST(CAST(:name AS text) AS int)"), {"name": PATIENT_NAME})

    monkeypatch.setattr(members, "list_members", list_members)


async def test_request_is_logged_with_its_id(client, capsys):
    response = await client.get("/me")

    [line] = parse_lines(capsys.readouterr().err)
    assert (line["operation"], line["status"]) == ("get_account", 200)
    assert line["request_id"] == response.headers["X-Request-ID"]


async def test_unhandled_error_returns_a_json_500(client, break_member_list):
    response = await client.get("/members")

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")


async def test_database_error_is_logged_without_its_message(client, break_member_list, capsys):
    await client.get("/members")

    output = capsys.readouterr().err
    assert '"sqlstate": "22P02"' in output
    assert "in list_members" in output
    assert PATIENT_NAME not in output


def test_library_log_omits_arguments_and_exception_messages(app, capsys):
    logging.getLogger("library").error("bad %s", PATIENT_NAME, exc_info=ValueError(PATIENT_NAME))

    [line] = parse_lines(capsys.readouterr().err)
    assert (line["event"], line["exceptions"]) == (
        "bad %s",
        [{"type": "builtins.ValueError", "frames": []}],
    )


async def test_server_output_holds_no_credential_or_path(
    server_process, create_token, member, agency, smtp_sink
):
    token = await create_token(member)
    async with httpx2.AsyncClient(base_url=server_process.url, trust_env=False) as client:
        await client.post("/auth/code", json={"email": member.email})
        await client.put("/me/push-tokens/device-1", headers={"Authorization": f"Bearer {token}"})
        await client.delete(
            f"/platform/members/{member.email}",
            headers={"Authorization": f"Bearer {agency.api_key}"},
        )
        await client.get(f"/{PATIENT_NAME}")
        with pytest.raises(websockets.InvalidStatus):
            await websockets.connect(f"{server_process.socket_url}/other?t={token}", proxy=None)
        await client.get("/health")

    output = server_process.log_path.read_text()
    secrets = [token, agency.api_key, "device-1", "dana", PATIENT_NAME, "sign-in code"]
    assert "remove_member" in [line.get("operation") for line in parse_lines(output)]
    assert [secret for secret in secrets if secret in output] == []
