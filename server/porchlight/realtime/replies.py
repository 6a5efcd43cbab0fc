"""Answers the frames that a client sends after `ready`."""

import asyncio
from typing import Any, NoReturn

import structlog
from fastapi import WebSocket

from porchlight.auth.errors import AccessEndedError, SessionExpiredError
from porchlight.auth.sessions import authenticate_token
from porchlight.database import DatabaseUnavailableError, open_transaction
from porchlight.errors import ApiError, InvalidFieldsError
from porchlight.messages.schemas import MessageResponse
from porchlight.messages.sending import send_message
from porchlight.realtime.connection import Connection
from porchlight.realtime.parsing import get_client_id, parse_client_frame, receive_object
from porchlight.realtime.schemas import (
    ErrorFrame,
    HeartbeatFrame,
    NewMessageFrame,
    SendMessageFrame,
)

PONG = HeartbeatFrame(type="pong").model_dump_json()

logger = structlog.get_logger()


async def answer_frames(websocket: WebSocket, *, connection: Connection, token: str) -> NoReturn:
    """Answer frames in order. Raises when the client disconnects or its session has ended."""
    while True:
        try:
            data = await receive_object(websocket)
        except InvalidFieldsError as error:
            send_error(connection, error, client_id=None)
        else:
            await answer_frame(websocket, data, connection=connection, token=token)
        # Receiving a buffered frame does not yield, so a burst would starve the other tasks.
        await asyncio.sleep(0)


async def answer_frame(
    websocket: WebSocket, data: dict[str, Any], *, connection: Connection, token: str
) -> None:
    try:
        frame = parse_client_frame(data)
        if isinstance(frame, SendMessageFrame):
            await acknowledge_message(websocket, frame, connection=connection, token=token)
        elif frame.type == "ping":
            connection.send(PONG)
    except (AccessEndedError, SessionExpiredError):
        raise
    except ApiError as error:
        if isinstance(error, DatabaseUnavailableError):
            logger.exception("dependency_unavailable", code=error.code)
        send_error(connection, error, client_id=get_client_id(data))
    except Exception:
        logger.exception("frame_failed")
        send_error(connection, ApiError(), client_id=get_client_id(data))


def send_error(connection: Connection, error: ApiError, *, client_id: str | None) -> None:
    frame = ErrorFrame.model_validate({**error.build_body(), "clientId": client_id})
    connection.send(frame.model_dump_json())


async def acknowledge_message(
    websocket: WebSocket, frame: SendMessageFrame, *, connection: Connection, token: str
) -> None:
    """Store the message and, once it is committed, send it back on `connection`."""
    state = websocket.app.state
    async with open_transaction(state.session_factory) as db:
        authentication = await authenticate_token(db, settings=state.settings, token=token)
        message = await send_message(
            db, user=authentication.user, request=frame, connection_id=connection.id
        )
    acknowledgement = NewMessageFrame(message=MessageResponse.model_validate(message))
    connection.send(acknowledgement.model_dump_json())
