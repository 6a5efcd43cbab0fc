"""The base schema, and input types whose every value PostgreSQL can store."""

import re
from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
    model_validator,
)
from pydantic.alias_generators import to_camel

MIN_YEAR = 1880
MAX_YEAR = 2199
MAX_INTEGER = 2**31 - 1
ISO_DATE_PREFIX = re.compile(r"\d{4}-")


class Schema(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class DefaultingSchema(Schema):
    """A field that is null or an empty string takes its default."""

    @model_validator(mode="before")
    @classmethod
    def drop_empty_fields(cls, data: object) -> object:
        if not isinstance(data, dict):
            return data
        return {name: value for name, value in data.items() if value not in (None, "")}


def check_iso_format(value: object) -> str:
    """Refuse numbers, which Pydantic would read as Unix timestamps."""
    text = str(value).strip()
    if not ISO_DATE_PREFIX.match(text):
        raise ValueError("expected ISO 8601, starting with YYYY-MM-DD")
    return text


def check_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"the year must be from {MIN_YEAR} to {MAX_YEAR}")
    return value


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


# Trimmed, without NUL. Pydantic refuses lone surrogates in any constrained string.
# Each use adds a length: `Annotated[Text, Field(max_length=500)]`.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
Name = Annotated[Text, Field(min_length=1, max_length=200)]
Identifier = Annotated[Text, Field(min_length=1, max_length=100)]
EmailAddress = Annotated[EmailStr, Field(max_length=254), AfterValidator(str.lower)]
NonNegativeInteger = Annotated[int, Field(ge=0, le=MAX_INTEGER)]
Date = Annotated[date, BeforeValidator(check_iso_format), AfterValidator(check_year)]
Instant = Annotated[
    AwareDatetime,
    BeforeValidator(check_iso_format),
    AfterValidator(check_year),
    AfterValidator(convert_to_utc),
]
