"""Reads a raw RFC 822 message, and the messages that it forwards."""

import base64
import codecs
import email.policy
import quopri
import re
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from email.errors import MessageError
from email.message import EmailMessage
from typing import cast

from porchlight.documents.names import normalize_name
from porchlight.emails.errors import InvalidEmailError
from porchlight.emails.headers import decode_text, get_addresses, get_header_text, get_sent_at
from porchlight.emails.html_text import convert_html_to_text

SUMMARY_HEADERS = ("From", "Date", "Subject", "To")
LINE_END_PATTERN = re.compile(rb"(?<![ \t])[ \t]*+(?:\r\n|\r|\n)")
DATA_URI_PATTERN = re.compile(r";base64,[A-Za-z0-9+/=\r\n]+")
MAX_HTML_LENGTH = 2_000_000
MAX_BODY_LENGTH = 200_000
TRUNCATION_NOTICE = "\n\n[This email is too long to show in full.]"
FORWARD_SEPARATOR = "---------- Forwarded message ----------"


@dataclass(frozen=True)
class Attachment:
    """`content` is empty for a forwarded message, whose text and attachments are listed instead."""

    name: str
    content: bytes


@dataclass(frozen=True)
class ParsedEmail:
    sender: str
    recipients: list[str]
    subject: str
    sent_at: datetime | None
    body_text: str
    attachments: list[Attachment]


def parse_email(raw_message: bytes) -> ParsedEmail:
    """Raises InvalidEmailError or UnknownCharsetError."""
    try:
        message = _parse_message(raw_message)
        if not any(name in message for name in SUMMARY_HEADERS):
            raise InvalidEmailError(f"The body has none of the headers {SUMMARY_HEADERS}.")
        contents = list(_read_part(message))
        return ParsedEmail(
            sender=", ".join(get_addresses(message, "From")),
            recipients=get_addresses(message, "To"),
            subject=get_header_text(message, "Subject"),
            sent_at=get_sent_at(message),
            body_text=_truncate_body("\n\n".join(_select_texts(contents))),
            attachments=_select_attachments(contents),
        )
    # The `email` package raises all of these on malformed MIME headers or unbounded nesting.
    except (MessageError, AttributeError, IndexError, RecursionError, ValueError) as error:
        raise InvalidEmailError("The message's MIME structure is malformed.") from error


def _parse_message(raw_message: bytes) -> EmailMessage:
    content = raw_message.removeprefix(codecs.BOM_UTF8).lstrip()
    return email.message_from_bytes(content, policy=email.policy.default)


def _read_part(part: EmailMessage) -> Iterator[str | Attachment]:
    """Yield the texts and attachments of `part` in reading order."""
    content_type = part.get_content_type()
    file_name = part.get_filename("")
    if content_type == "message/rfc822" or file_name.lower().endswith(".eml"):
        yield Attachment(normalize_name(file_name) or "Forwarded message", b"")
        yield from _read_forwarded_message(part)
    elif part.is_multipart() and content_type == "multipart/alternative":
        yield from _read_alternatives(part)
    elif part.is_multipart():
        for child in _get_children(part):
            yield from _read_part(child)
    elif file_name or part.is_attachment() or not content_type.startswith(("text/", "multipart/")):
        yield Attachment(normalize_name(file_name) or "Attachment", _get_content(part))
    else:
        yield _read_text(part)


def _read_alternatives(part: EmailMessage) -> Iterator[str | Attachment]:
    """Yield the text of one alternative, plain if it has any, and the attachments of all."""
    children = sorted(
        _get_children(part), key=lambda child: child.get_content_type() != "text/plain"
    )
    alternatives = [list(_read_part(child)) for child in children]
    yield from next(filter(None, map(_select_texts, alternatives)), [])
    for contents in alternatives:
        yield from _select_attachments(contents)


def _read_forwarded_message(part: EmailMessage) -> Iterator[str | Attachment]:
    if not part.is_multipart():
        message = _parse_message(_get_content(part))
    elif _get_transfer_encoding(part) == "base64":
        # RFC 2046 forbids this encoding, so the `email` package leaves it; GroupWise sends it.
        message = _parse_message(base64.b64decode(_get_content(_get_children(part)[0])))
    else:
        message = _get_children(part)[0]
    header_lines = [
        f"{name}: {get_header_text(message, name)}" for name in SUMMARY_HEADERS if name in message
    ]
    yield "\n".join([FORWARD_SEPARATOR, *header_lines])
    yield from _read_part(message)


def _read_text(part: EmailMessage) -> str:
    text = decode_text(_get_content(part), charset=part.get_content_charset() or "utf-8")
    if part.get_content_subtype() == "html":
        # Embedded images can be most of the markup, and must not use up its limit.
        html = DATA_URI_PATTERN.sub("", text)
        notice = TRUNCATION_NOTICE if len(html) > MAX_HTML_LENGTH else ""
        return convert_html_to_text(html[:MAX_HTML_LENGTH]) + notice
    return "\n".join(text.splitlines()).strip()


def _truncate_body(text: str) -> str:
    return text if len(text) <= MAX_BODY_LENGTH else text[:MAX_BODY_LENGTH] + TRUNCATION_NOTICE


def _get_children(part: EmailMessage) -> list[EmailMessage]:
    return cast(list[EmailMessage], part.get_payload())


def _get_content(part: EmailMessage) -> bytes:
    is_quoted_printable = _get_transfer_encoding(part) == "quoted-printable"
    if is_quoted_printable:
        # The `email` package keeps the padding that relays add to line ends; RFC 2045 removes it.
        del part["Content-Transfer-Encoding"]
    content = cast(bytes | None, part.get_payload(decode=True)) or b""
    if is_quoted_printable:
        return quopri.decodestring(LINE_END_PATTERN.sub(b"\r\n", content))
    return content


def _get_transfer_encoding(part: EmailMessage) -> str:
    return get_header_text(part, "Content-Transfer-Encoding").lower()


def _select_texts(contents: list[str | Attachment]) -> list[str]:
    return [content for content in contents if isinstance(content, str) and content]


def _select_attachments(contents: list[str | Attachment]) -> list[Attachment]:
    return [content for content in contents if isinstance(content, Attachment)]
