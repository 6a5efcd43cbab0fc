"""WebSocket clients for `/ws`."""

import asyncio
import json
from contextlib import AsyncExitStack
from uuid import uuid4

import pytest
from websockets.asyncio.client import connect

RECEIVE_TIMEOUT_SECONDS = 20


def build_send_frame(referral, **fields):
    frame = {"type": "message.send", "clientId": uuid4(), "referralId": referral.id}
    return {**frame, "text": "Orders are signed.", **fields}


class SocketClient:
    def __init__(self, websocket):
        self.websocket = websocket

    async def send(self, frame):
        await self.websocket.send(json.dumps(frame, default=str))

    async def receive(self, *frame_types):
        """Return the next frame, skipping those that are not of `frame_types` if any is given."""
        async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            while True:
                frame = json.loads(await self.websocket.recv())
                if not frame_types or frame["type"] in frame_types:
                    return frame

    async def request(self, frame):
        """Send `frame`, and return its acknowledgement or its error."""
        await self.send(frame)
        while True:
            reply = await self.receive("message.new", "error")
            if reply["type"] == "error" or reply["message"]["clientId"] == str(frame["clientId"]):
                return reply

    async def send_message(self, referral, **fields):
        return (await self.request(build_send_frame(referral, **fields)))["message"]

    async def wait_for_close_code(self):
        async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            await self.websocket.wait_closed()
        return self.websocket.close_code


@pytest.fixture
async def open_socket(live_server):
    """Return a socket that has sent nothing yet. `options` are those of websockets' `connect`."""
    async with AsyncExitStack() as stack:

        async def open_client(server=live_server, **options):
            connection = connect(server.socket_url, proxy=None, **{"max_queue": None} | options)
            return SocketClient(await stack.enter_async_context(connection))

        yield open_client


@pytest.fixture
def connect_socket(open_socket, create_token):
    """Return a ready socket of `user`, on a new session unless `token` is given."""

    async def connect_client(user, *, token=None, **options):
        token = token or await create_token(user)
        client = await open_socket(**options)
        await client.send({"type": "auth", "token": token})
        assert await client.receive() == {"type": "ready"}
        return client

    return connect_client


@pytest.fixture
async def socket(connect_socket, member):
    return await connect_socket(member)


@pytest.fixture
async def teammate(create_member):
    return await create_member(email="luis@harbor.example", display_name="Luis Ortega")


@pytest.fixture
async def teammate_socket(connect_socket, teammate):
    return await connect_socket(teammate)
