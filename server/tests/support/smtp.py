"""An SMTP server on loopback that keeps what it receives."""

import asyncio
from email import message_from_bytes, policy

import pytest

RECEIVE_TIMEOUT_SECONDS = 30


class SmtpSink:
    def __init__(self):
        self.port = None
        self.messages = []
        self.is_available = True
        self.refused_recipients = set()
        self._message_received = asyncio.Event()

    async def wait_for_messages(self, message_count):
        async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            while len(self.messages) < message_count:
                await self._message_received.wait()
                self._message_received.clear()

    async def handle_connection(self, reader, writer):
        try:
            writer.write(b"220 ready\r\n" if self.is_available else b"421 unavailable\r\n")
            while line := await reader.readline():
                writer.write(await self.run_command(line, reader, writer))
        finally:
            writer.close()

    async def run_command(self, line, reader, writer):
        command = line[:4].upper()
        if any(f"<{address}>".encode() in line for address in self.refused_recipients):
            return b"550 no such mailbox\r\n"
        if command == b"QUIT":
            return b"221 closing\r\n"
        if command == b"DATA":
            writer.write(b"354 send the message\r\n")
            data = (await reader.readuntil(b"\r\n.\r\n")).removesuffix(b".\r\n")
            content = data.replace(b"\r\n..", b"\r\n.")
            self.messages.append(message_from_bytes(content, policy=policy.default))
            self._message_received.set()
        return b"250 ok\r\n"


@pytest.fixture(scope="session")
async def smtp_server():
    sink = SmtpSink()
    async with await asyncio.start_server(sink.handle_connection, "127.0.0.1", 0) as server:
        sink.port = server.sockets[0].getsockname()[1]
        yield sink


@pytest.fixture
def smtp_sink(smtp_server):
    """The sink, emptied. Set `is_available` to False to make it refuse connections."""
    smtp_server.messages = []
    smtp_server.is_available = True
    smtp_server.refused_recipients = set()
    return smtp_server
