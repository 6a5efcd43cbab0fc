"""Configuration, read from environment variables."""

from pathlib import Path
from typing import Annotated, Literal, TypeVar

from fastapi import Depends, Request
from pydantic import Field, NameEmail, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The settings of commands that only use the database."""

    model_config = SettingsConfigDict(env_ignore_empty=True, str_strip_whitespace=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    """The settings of the API and the worker."""

    secret_key: SecretStr = Field(min_length=32)
    media_directory: Path
    smtp_host: str
    smtp_port: int = Field(ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_from: NameEmail


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit naming each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"  {str(issue['loc'][0]).upper()}: {issue['msg']}" for issue in error.errors()]
        raise SystemExit("\n".join(["Missing or invalid environment variables:", *lines])) from None


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
