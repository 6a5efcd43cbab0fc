"""Errors that clients see, as `{"code", "message"}` plus the details of each."""

from collections.abc import Iterable, Mapping
from typing import Any

from pydantic import ConfigDict
from pydantic.alias_generators import to_camel

from porchlight.schemas import Schema


class ErrorResponse(Schema):
    code: str
    message: str
    fields: list[str] | None = None
    attempts_remaining: int | None = None
    retry_after_seconds: int | None = None

    model_config = ConfigDict(json_schema_serialization_defaults_required=False)


class ApiError(Exception):
    """A refusal. Subclasses set `status_code`, `code` and a default `message`."""

    status_code = 500
    code = "internal_error"
    message = "The server failed to handle the request."

    def __init__(self, message: str | None = None, **details: object) -> None:
        self.message = message or self.message
        self.details = details
        super().__init__(self.message)

    def build_body(self) -> dict[str, object]:
        details = {to_camel(name): value for name, value in self.details.items()}
        return {"code": self.code, "message": self.message, **details}


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = "The record does not exist or is not visible to the caller."


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"
    message = "The request body is too large."


class InvalidFieldsError(ApiError):
    status_code = 422
    code = "validation_error"

    def __init__(self, message: str, *, fields: list[str]) -> None:
        super().__init__(message, fields=fields)

    @classmethod
    def from_issues(cls, issues: Iterable[Mapping[str, Any]]) -> "InvalidFieldsError":
        """Summarize Pydantic's `errors()`. A nested field is named by its dotted path."""
        reasons = {format_field_path(issue["loc"]): issue["msg"] for issue in issues}
        message = "; ".join(f"{field}: {reason}" for field, reason in reasons.items())
        return cls(message, fields=list(reasons))


def format_field_path(location: Iterable[str | int]) -> str:
    return ".".join(part for part in location if isinstance(part, str)) or "body"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"
    message = "Too many requests. Retry after retryAfterSeconds."

    def __init__(self, *, retry_after_seconds: int) -> None:
        super().__init__(retry_after_seconds=retry_after_seconds)
