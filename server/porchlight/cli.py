"""The operator's commands: `python -m porchlight --help`."""

import asyncio
import json
from collections.abc import Awaitable, Callable
from pathlib import Path
from typing import Annotated
from uuid import UUID

import typer
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.agencies import service
from porchlight.agencies.schemas import AgencyCredentials, AgencyRequest
from porchlight.database import create_engine, create_session_factory, open_transaction
from porchlight.errors import ApiError, InvalidFieldsError
from porchlight.logs import configure_logging
from porchlight.settings import DatabaseSettings, Settings, load_settings

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


async def print_credentials(issue: Callable[[AsyncSession], Awaitable[AgencyCredentials]]) -> None:
    """Run `issue` in a transaction, and print its result once that has committed."""
    engine = create_engine(load_settings(DatabaseSettings).database_url)
    try:
        async with open_transaction(create_session_factory(engine)) as db:
            credentials = await issue(db)
    except ApiError as error:
        raise SystemExit(error.message) from None
    finally:
        await engine.dispose()
    typer.echo(credentials.model_dump_json())


@cli.command()
def create_agency(
    name: Annotated[str, typer.Option(help="The name that staff see.")],
    email_domain: Annotated[list[str], typer.Option(help="A staff email domain. Repeatable.")],
) -> None:
    """Create an agency, and print its ID and API key. The key cannot be shown again."""
    try:
        request = AgencyRequest.model_validate({"name": name, "emailDomains": email_domain})
    except ValidationError as error:
        raise SystemExit(InvalidFieldsError.from_issues(error.errors()).message) from None
    asyncio.run(print_credentials(lambda db: service.create_agency(db, request=request)))


@cli.command()
def rotate_api_key(agency_id: Annotated[UUID, typer.Option(help="From create-agency.")]) -> None:
    """Replace an agency's API key, and print the new one. The old key stops working at once."""
    asyncio.run(print_credentials(lambda db: service.rotate_api_key(db, agency_id=agency_id)))


@cli.command()
def run_worker() -> None:
    """Send due emails and delete expired credentials until stopped."""
    from porchlight import worker

    settings = load_settings(Settings)
    configure_logging()
    asyncio.run(worker.run_worker(settings))


@cli.command()
def export_openapi(output: Annotated[Path, typer.Option()] = OPENAPI_PATH) -> None:
    """Write the API's OpenAPI description. Needs no settings."""
    from porchlight.app import build_api

    output.write_text(json.dumps(build_api().openapi(), indent=2) + "\n", encoding="utf-8")
