import re

import pytest


class SignInFlow:
    """Signs in as a phone does, and reads codes from the SMTP sink."""

    def __init__(self, client, smtp_sink, email):
        self.client = client
        self.smtp_sink = smtp_sink
        self.email = email

    async def request_code(self, email=None):
        return await self.client.post("/auth/code", json={"email": email or self.email})

    def read_code(self):
        return re.search(r"\d{6}", self.smtp_sink.messages[-1].get_content()).group()

    async def receive_code(self):
        (await self.request_code()).raise_for_status()
        return self.read_code()

    async def verify(self, code, email=None):
        body = {"email": email or self.email, "code": code}
        return await self.client.post("/auth/verify", json=body)

    async def verify_wrong_code(self, *, count=1):
        """Return the response to the last of `count` wrong codes."""
        wrong_code = f"{(int(self.read_code()) + 1) % 1_000_000:06}"
        return [await self.verify(wrong_code) for _ in range(count)][-1]


@pytest.fixture
def flow(anonymous_client, smtp_sink, member):
    return SignInFlow(anonymous_client, smtp_sink, member.email)
