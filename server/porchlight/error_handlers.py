"""Turns every refusal into the JSON error format."""

from http import HTTPStatus
from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from porchlight.errors import ApiError, ErrorResponse, InvalidFieldsError, PayloadTooLargeError

logger = structlog.get_logger()

ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    422: {"model": ErrorResponse, "description": "The input is invalid; `fields` names where."},
    "4XX": {"model": ErrorResponse, "description": "The request is refused; `code` says why."},
    503: {"model": ErrorResponse, "description": "A dependency is unavailable; retry."},
}


def build_error_response(error: ApiError) -> JSONResponse:
    response = JSONResponse(error.build_body(), error.status_code)
    if error.status_code == HTTPStatus.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    if "retry_after_seconds" in error.details:
        response.headers["Retry-After"] = str(error.details["retry_after_seconds"])
    return response


async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    if error.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
        logger.error("dependency_unavailable", code=error.code, exc_info=error)
    return build_error_response(error)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    # The first part of `loc` is the source: body, query or path.
    issues = [{**issue, "loc": issue["loc"][1:]} for issue in error.errors()]
    return build_error_response(InvalidFieldsError.from_issues(issues))


async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
    status = HTTPStatus(error.status_code)
    # The name of 413 depends on the Python version.
    is_too_large = status == PayloadTooLargeError.status_code
    code = PayloadTooLargeError.code if is_too_large else status.name.lower()
    return JSONResponse({"code": code, "message": error.detail}, status, error.headers)


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
