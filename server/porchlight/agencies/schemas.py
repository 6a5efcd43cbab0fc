from datetime import datetime
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, validate_email

from porchlight.agencies.models import Role
from porchlight.schemas import DefaultingSchema, EmailAddress, Identifier, Name, Schema

MAX_BRANCHES_PER_MEMBER = 500
MAX_RESPONSE_TARGET_MINUTES = 7 * 24 * 60


def get_email_domain(email: str) -> str:
    return email.rpartition("@")[2]


def normalize_domain(domain: str) -> str:
    """Return `domain` as it appears in a validated address."""
    _, email = validate_email(f"postmaster@{domain.removeprefix('@')}")
    return get_email_domain(email)


@cache
def load_time_zones() -> dict[str, str]:
    """Map each lowercased IANA name to its spelling. "localtime" is a file, not a zone."""
    return {name.lower(): name for name in available_timezones() - {"localtime", "Factory"}}


def normalize_time_zone(name: str) -> str:
    if time_zone := load_time_zones().get(name.lower()):
        return time_zone
    raise ValueError("expected an IANA time zone, such as America/Chicago")


class AgencyRequest(Schema):
    name: Name
    email_domains: list[Annotated[Name, AfterValidator(normalize_domain)]]


class AgencyCredentials(Schema):
    agency_id: UUID
    api_key: str


class BranchRequest(DefaultingSchema):
    name: Name
    time_zone: Annotated[
        Identifier, AfterValidator(normalize_time_zone), Field(examples=["America/Chicago"])
    ]
    escalation_email: EmailAddress | None = None
    response_target_minutes: int | None = Field(default=None, ge=1, le=MAX_RESPONSE_TARGET_MINUTES)


class BranchResponse(Schema):
    id: UUID
    code: str
    name: str
    time_zone: str
    response_target_minutes: int


class PlatformBranchResponse(BranchResponse):
    escalation_email: str | None


class AgencyResponse(Schema):
    id: UUID
    name: str
    email_domains: list[str]
    branches: list[BranchResponse]


class MemberRequest(Schema):
    display_name: Name
    role: Role
    branch_codes: list[Identifier] = Field(max_length=MAX_BRANCHES_PER_MEMBER)


class UserResponse(Schema):
    id: UUID
    email: str
    display_name: str
    agency_id: UUID
    role: Role
    branch_ids: list[UUID]
    active: bool
    created_at: datetime


class NotificationSettings(Schema):
    new_referral: bool
    reply: bool
    mention: bool
    status: bool
    email: bool


class NotificationSettingsRequest(Schema):
    """A setting that is omitted or null keeps its value."""

    new_referral: bool | None = None
    reply: bool | None = None
    mention: bool | None = None
    status: bool | None = None
    email: bool | None = None


class AccountResponse(Schema):
    user: UserResponse
    agency: AgencyResponse
    notification_settings: NotificationSettings
