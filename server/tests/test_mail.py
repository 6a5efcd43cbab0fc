import asyncio
import socket

import pytest
from pydantic import NameEmail, TypeAdapter

from porchlight.mail import MailUnavailableError, send_email

MAX_DEFAULT_EXECUTOR_THREADS = 32


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_nothing_is_sent_to_a_server_without_tls(settings, smtp_sink, security):
    settings.smtp_security = security

    with pytest.raises(MailUnavailableError):
        await send_email(settings, to="dana@harbor.example", subject="Subject", body="Body")

    assert smtp_sink.messages == []


async def test_line_break_in_a_subject_adds_no_header(settings, smtp_sink):
    await send_email(settings, to="dana@harbor.example", subject="North\r\nBcc: x", body="Body")

    assert smtp_sink.messages[0]["Subject"] == "North Bcc: x"


@pytest.mark.parametrize(
    ("mail_from", "expected"),
    [
        ("no-reply@harbor.example", "Porchlight <no-reply@harbor.example>"),
        ("Intake <no-reply@harbor.example>", "Intake <no-reply@harbor.example>"),
    ],
)
async def test_sender_has_a_display_name(settings, smtp_sink, mail_from, expected):
    settings.mail_from = TypeAdapter(NameEmail).validate_python(mail_from)

    await send_email(settings, to="dana@harbor.example", subject="Subject", body="Body")

    assert smtp_sink.messages[0]["From"] == expected


async def test_stalled_mail_server_leaves_the_default_executor_free(settings):
    with socket.create_server(("127.0.0.1", 0)) as stalled_server:
        settings.smtp_port = stalled_server.getsockname()[1]
        sends = [
            asyncio.create_task(send_email(settings, to="dana@harbor.example", subject="", body=""))
            for _ in range(MAX_DEFAULT_EXECUTOR_THREADS)
        ]

        await asyncio.create_task(asyncio.to_thread(lambda: None))
        finished_count = sum(send.done() for send in sends)
    await asyncio.gather(*sends, return_exceptions=True)

    assert finished_count == 0
