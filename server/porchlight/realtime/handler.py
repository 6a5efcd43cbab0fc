"""One socket, from its `auth` frame to its close."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from porchlight.auth.errors import AccessEndedError, SessionExpiredError
from porchlight.auth.sessions import authenticate_token
from porchlight.database import DatabaseUnavailableError, open_transaction
from porchlight.errors import InvalidFieldsError
from porchlight.realtime.connection import CloseCode, Connection
from porchlight.realtime.hub import Hub
from porchlight.realtime.parsing import receive_object
from porchlight.realtime.replies import answer_frames
from porchlight.realtime.schemas import AuthFrame, ReadyFrame

AUTH_TIMEOUT_SECONDS = 10
LISTENER_TIMEOUT_SECONDS = 3
CLOSE_TIMEOUT_SECONDS = 5


async def handle_socket(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            close_code = await serve_connection(websocket, token=await receive_token(websocket))
        except AccessEndedError:
            close_code = CloseCode.ACCESS_ENDED
        except SessionExpiredError:
            close_code = CloseCode.SESSION_EXPIRED
        except (DatabaseUnavailableError, TimeoutError):
            close_code = CloseCode.TRY_AGAIN_LATER
        # A client that has stopped reading blocks the close frame too.
        with suppress(TimeoutError):
            await asyncio.wait_for(websocket.close(close_code), CLOSE_TIMEOUT_SECONDS)


async def receive_token(websocket: WebSocket) -> str:
    """Return the token in the first frame. Raises SessionExpiredError if it is late or invalid."""
    try:
        async with asyncio.timeout(AUTH_TIMEOUT_SECONDS):
            return AuthFrame.model_validate(await receive_object(websocket)).token
    except (TimeoutError, InvalidFieldsError, ValidationError):
        raise SessionExpiredError from None


async def serve_connection(websocket: WebSocket, *, token: str) -> CloseCode:
    """Authenticate `token` and exchange frames. Return the code that the server closes with."""
    state = websocket.app.state
    hub: Hub = state.hub
    async with open_transaction(state.session_factory) as db:
        authentication = await authenticate_token(db, settings=state.settings, token=token)
    # `ready` promises that every later event is delivered or followed by `resync`.
    async with asyncio.timeout(LISTENER_TIMEOUT_SECONDS):
        await hub.listening.wait()

    connection = Connection(user_id=authentication.user.id, session_id=authentication.session_id)
    connection.send(ReadyFrame().model_dump_json())
    close_task = asyncio.create_task(connection.wait_for_close())
    tasks = [
        close_task,
        asyncio.create_task(connection.write_frames(websocket)),
        asyncio.create_task(answer_frames(websocket, connection=connection, token=token)),
    ]
    try:
        with hub.registry.register(connection):
            finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)
    # The reader and the writer finish only by raising.
    for task in finished_tasks:
        task.result()
    return close_task.result()
