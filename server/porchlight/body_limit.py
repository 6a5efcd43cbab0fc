"""Caps request bodies. A handler that reads its own body can raise the cap first."""

from fastapi import Request
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_JSON_BYTES = 1024 * 1024
SCOPE_KEY = "porchlight.max_body_bytes"


def set_body_limit(request: Request, max_bytes: int) -> None:
    """Allow `max_bytes` for this request. Call it before reading the body."""
    request.scope[SCOPE_KEY] = max_bytes


class BodyLimitMiddleware:
    """Unlike Starlette's middleware, it answers in JSON and lets authentication fail first."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        received_bytes = 0

        def check_size(byte_count: int) -> None:
            max_bytes = scope.get(SCOPE_KEY, MAX_JSON_BYTES)
            if byte_count > max_bytes:
                # FastAPI turns any other exception raised while it reads a body into a 400.
                raise HTTPException(413, f"The request body exceeds {max_bytes} bytes.")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if received_bytes == 0:
                check_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
