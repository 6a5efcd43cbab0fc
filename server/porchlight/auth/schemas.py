import re
from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field

from porchlight.agencies.schemas import AgencyResponse, UserResponse
from porchlight.schemas import EmailAddress, Schema, Text

CODE_LENGTH = 6


def normalize_code(text: str) -> str:
    """Drop the spaces and hyphens that a pasted code can hold."""
    code = re.sub(r"[\s-]", "", text)
    if not re.fullmatch(f"[0-9]{{{CODE_LENGTH}}}", code):
        raise ValueError(f"expected {CODE_LENGTH} digits")
    return code


class CodeRequest(Schema):
    email: EmailAddress


class CodeResponse(Schema):
    resend_after_seconds: int


class VerifyRequest(Schema):
    email: EmailAddress
    code: Annotated[Text, Field(max_length=20, examples=["482913"]), AfterValidator(normalize_code)]


class SessionResponse(Schema):
    token: str
    expires_at: datetime
    expires_in_seconds: int
    idle_timeout_seconds: int
    user: UserResponse
    agency: AgencyResponse
