"""Uvicorn servers on loopback, for tests that need real sockets or a second process."""

import asyncio
import os
import socket
import subprocess
import sys
from dataclasses import dataclass
from pathlib import Path

import httpx2
import pytest
import uvicorn

from tests.support.paths import SERVER_DIRECTORY

START_TIMEOUT_SECONDS = 60


@dataclass
class LiveServer:
    port: int
    log_path: Path | None = None

    @property
    def url(self):
        return f"http://127.0.0.1:{self.port}"

    @property
    def socket_url(self):
        return f"ws://127.0.0.1:{self.port}/ws"

    async def wait_until_healthy(self):
        # The socket is already listening, so the request waits in its backlog.
        async with httpx2.AsyncClient(timeout=START_TIMEOUT_SECONDS, trust_env=False) as client:
            (await client.get(f"{self.url}/health")).raise_for_status()


@pytest.fixture(scope="session")
async def shared_live_server(shared_app):
    server = uvicorn.Server(uvicorn.Config(shared_app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        yield LiveServer(listener.getsockname()[1])
        server.should_exit = True
        await task


@pytest.fixture
def live_server(app, shared_live_server):
    """`app`, served in this process, so that it shares the test's settings and clock."""
    return shared_live_server


@pytest.fixture(scope="session")
async def server_process(environment, tmp_path_factory):
    """A second server in a process of its own, on the same database."""
    log_path = tmp_path_factory.mktemp("logs") / "server.log"
    with socket.create_server(("127.0.0.1", 0)) as listener, log_path.open("wb") as log_file:
        server = LiveServer(listener.getsockname()[1], log_path)
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "uvicorn", "--factory", "porchlight.app:create_app"),
            *("--fd", str(listener.fileno())),
            pass_fds=[listener.fileno()],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **environment},
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )
    try:
        await server.wait_until_healthy()
        yield server
    finally:
        process.terminate()
        await process.wait()
