"""Reads client frames. Every function refuses bad input with InvalidFieldsError."""

import json
from typing import Any

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import TypeAdapter, ValidationError

from porchlight.errors import InvalidFieldsError
from porchlight.realtime.schemas import ClientFrame

# Holds the largest valid message.send, even with every code point escaped as a surrogate pair.
MAX_FRAME_LENGTH = 65_536
MAX_CLIENT_ID_LENGTH = 100

CLIENT_FRAME_ADAPTER: TypeAdapter[ClientFrame] = TypeAdapter(ClientFrame)


async def receive_object(websocket: WebSocket) -> dict[str, Any]:
    """Return the JSON object in the next frame. Raises WebSocketDisconnect when there is none."""
    received = await websocket.receive()
    if received["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(received["code"])
    text = received.get("text")
    if text is None:
        raise InvalidFieldsError("frame: expected a text frame", fields=["frame"])
    if len(text) > MAX_FRAME_LENGTH:
        message = f"frame: length={len(text)} exceeds MAX_FRAME_LENGTH={MAX_FRAME_LENGTH}"
        raise InvalidFieldsError(message, fields=["frame"])
    try:
        data = json.loads(text)
    except (ValueError, RecursionError):
        data = None
    if not isinstance(data, dict):
        raise InvalidFieldsError("frame: expected a JSON object", fields=["frame"])
    return data


def parse_client_frame(data: dict[str, Any]) -> ClientFrame:
    try:
        return CLIENT_FRAME_ADAPTER.validate_python(data)
    except ValidationError as error:
        # `loc` starts with the frame's type, and is empty when the type itself is invalid.
        issues = [{**issue, "loc": issue["loc"][1:] or ("type",)} for issue in error.errors()]
        raise InvalidFieldsError.from_issues(issues) from None


def get_client_id(data: dict[str, Any]) -> str | None:
    """Return the clientId of a frame that may be invalid, for the `error` that refuses it."""
    client_id = data.get("clientId")
    if isinstance(client_id, str) and client_id.isascii():
        return client_id[:MAX_CLIENT_ID_LENGTH]
    return None
