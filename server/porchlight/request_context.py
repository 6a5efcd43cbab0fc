"""Gives every request an ID, one log line and the headers that all responses carry."""

from time import perf_counter
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.requests import ClientDisconnect
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from porchlight.error_handlers import build_error_response
from porchlight.errors import ApiError

logger = structlog.get_logger()


class RequestContextMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        request_id = uuid4().hex
        structlog.contextvars.bind_contextvars(request_id=request_id)
        if scope["type"] == "http":
            await self.handle_request(scope, receive, send, request_id=request_id)
        else:
            await self.app(scope, receive, send)

    async def handle_request(
        self, scope: Scope, receive: Receive, send: Send, *, request_id: str
    ) -> None:
        started_at = perf_counter()
        status_code = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers["Cache-Control"] = "no-store"
                headers["X-Content-Type-Options"] = "nosniff"
                headers["X-Request-ID"] = request_id
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except ClientDisconnect:
            logger.info("client_disconnected")
        except Exception:
            logger.exception("request_failed")
            if status_code is None:
                await build_error_response(ApiError())(scope, receive, send_with_headers)
        # The operation ID stands for the path, which can hold an email address or a push token.
        logger.info(
            "request",
            method=scope["method"],
            operation=getattr(scope.get("route"), "name", None),
            status=status_code,
            duration_ms=round((perf_counter() - started_at) * 1000, 1),
        )
