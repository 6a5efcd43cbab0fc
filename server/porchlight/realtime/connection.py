"""The outbound side of one authenticated socket."""

import asyncio
from enum import IntEnum
from uuid import UUID, uuid4

from fastapi import WebSocket

MAX_QUEUED_FRAMES = 256


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    SESSION_EXPIRED = 4401
    ACCESS_ENDED = 4403


class Connection:
    """Queues frames for one socket, so that a slow client never blocks the caller of `send`."""

    def __init__(self, *, user_id: UUID, session_id: UUID) -> None:
        self.id = uuid4()
        self.user_id = user_id
        self.session_id = session_id
        self._frames: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_FRAMES)
        self._close_code: asyncio.Future[CloseCode] = asyncio.get_running_loop().create_future()

    def send(self, frame_text: str) -> None:
        """Queue `frame_text`, or close the connection if MAX_QUEUED_FRAMES are already queued."""
        try:
            self._frames.put_nowait(frame_text)
        except asyncio.QueueFull:
            self.close(CloseCode.TRY_AGAIN_LATER)

    def close(self, code: CloseCode) -> None:
        """Make `wait_for_close` return `code`, unless an earlier call set one."""
        if not self._close_code.done():
            self._close_code.set_result(code)

    async def wait_for_close(self) -> CloseCode:
        return await self._close_code

    async def write_frames(self, websocket: WebSocket) -> None:
        """Write queued frames to `websocket` in order, until cancelled."""
        while True:
            await websocket.send_text(await self._frames.get())
