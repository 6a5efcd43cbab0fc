"""Outgoing email over SMTP."""

import asyncio
import secrets
import smtplib
import ssl
import string
from concurrent.futures import ThreadPoolExecutor
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import format_datetime

from porchlight.clock import get_current_time
from porchlight.errors import ApiError
from porchlight.settings import Settings

SMTP_TIMEOUT_SECONDS = 10
DEFAULT_SENDER_NAME = "Porchlight"
# A stalled mail server must not occupy the default executor, which downloads and sign-in use.
SMTP_EXECUTOR = ThreadPoolExecutor(max_workers=32, thread_name_prefix="smtp")


class MailUnavailableError(ApiError):
    status_code = 503
    code = "mail_unavailable"
    message = "The mail server is unavailable. Retry the request."


def generate_message_id(domain: str) -> str:
    """Use letters only, so that a sign-in code is its email's only run of six digits."""
    letters = "".join(secrets.choice(string.ascii_lowercase) for _ in range(28))
    return f"<{letters}@{domain}>"


def build_message(settings: Settings, *, to: str, subject: str, body: str) -> EmailMessage:
    username, _, domain = settings.mail_from.email.rpartition("@")
    # NameEmail repeats the username as the name of a bare address.
    name = DEFAULT_SENDER_NAME if settings.mail_from.name == username else settings.mail_from.name
    message = EmailMessage()
    message["From"] = Address(name, username, domain)
    message["To"] = to
    message["Subject"] = " ".join(subject.split())
    message["Date"] = format_datetime(get_current_time())
    message["Message-ID"] = generate_message_id(domain)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(body)
    return message


def connect_smtp(settings: Settings) -> smtplib.SMTP:
    host, port = settings.smtp_host, settings.smtp_port
    if settings.smtp_security == "tls":
        context = ssl.create_default_context()
        return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
    return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)


def run_smtp_session(settings: Settings, message: EmailMessage | None) -> None:
    """Connect, authenticate and send `message`, if any. Raises MailUnavailableError."""
    try:
        with connect_smtp(settings) as smtp:
            if settings.smtp_security == "starttls":
                smtp.starttls(context=ssl.create_default_context())
            if settings.smtp_username:
                smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            if message is not None:
                smtp.send_message(message)
    except OSError as error:  # Includes SMTPException and SSLError.
        raise MailUnavailableError from error


async def send_email(settings: Settings, *, to: str, subject: str, body: str) -> None:
    """Send a plain-text email. Raises MailUnavailableError unless the server accepts it."""
    message = build_message(settings, to=to, subject=subject, body=body)
    await asyncio.get_running_loop().run_in_executor(
        SMTP_EXECUTOR, run_smtp_session, settings, message
    )


async def check_mail_server(settings: Settings) -> None:
    """Connect as `send_email` does, but send nothing. Raises MailUnavailableError."""
    await asyncio.get_running_loop().run_in_executor(
        SMTP_EXECUTOR, run_smtp_session, settings, None
    )
