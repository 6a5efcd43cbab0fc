import asyncio
import json
import os
import subprocess
import sys

import pytest
from sqlalchemy import select

from porchlight.agencies.models import Agency, AgencyDomain
from porchlight.app import build_api
from tests.support.paths import SERVER_DIRECTORY


@pytest.fixture
def run_command(database_url, session_factory):
    async def _run_command(*arguments, database_url=database_url):
        return await asyncio.to_thread(
            subprocess.run,
            [sys.executable, "-m", "porchlight", *arguments],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, "DATABASE_URL": database_url},
            capture_output=True,
            text=True,
        )

    return _run_command


async def test_create_agency_prints_a_working_key(run_command, create_client):
    result = await run_command("create-agency", "--name", "Elm", "--email-domain", "elm.example")

    credentials = json.loads(result.stdout)
    response = await create_client(credentials["apiKey"]).get("/platform/audit-events")
    assert credentials.keys() == {"agencyId", "apiKey"}
    assert [event["action"] for event in response.json()["items"]] == ["agency.created"]


async def test_create_agency_normalizes_domains(run_command, fetch_all):
    domains = ["--email-domain= ELM.example", "--email-domain=@oak.example"]

    await run_command("create-agency", "--name=Elm", *domains, "--email-domain=elm.example")

    assert sorted(await fetch_all(select(AgencyDomain.domain))) == ["elm.example", "oak.example"]


@pytest.mark.parametrize("domain", ["harbor.example", "not a domain"])
async def test_create_agency_refuses_a_taken_or_invalid_domain(
    run_command, agency, fetch_all, domain
):
    result = await run_command("create-agency", "--name", "Elm", "--email-domain", domain)

    assert (result.returncode, result.stdout) == (1, "")
    assert result.stderr.startswith("emailDomains: ")
    assert await fetch_all(select(Agency.id)) == [agency.id]


async def test_rotate_api_key_replaces_the_key(run_command, agency, create_client):
    result = await run_command("rotate-api-key", "--agency-id", str(agency.id))

    keys = [agency.api_key, json.loads(result.stdout)["apiKey"]]
    responses = [await create_client(key).get("/platform/audit-events") for key in keys]
    assert [response.status_code for response in responses] == [401, 200]


async def test_export_openapi_needs_no_settings(run_command, tmp_path):
    output_path = tmp_path / "openapi.json"

    await run_command("export-openapi", "--output", str(output_path), database_url="")

    assert json.loads(output_path.read_text()) == build_api().openapi()
