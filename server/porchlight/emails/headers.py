"""Decoded header values of a message.

Values are read raw and decoded as unstructured text, because the `email` package's structured
parsers raise on the malformed addresses and dates that real mail contains.
"""

import re
from datetime import UTC, datetime
from email.headerregistry import HeaderRegistry
from email.message import Message
from email.utils import getaddresses, parsedate_to_datetime

from porchlight.emails.errors import UnknownCharsetError
from porchlight.schemas import check_year

MAX_HEADER_LENGTH = 10_000
UNSTRUCTURED_HEADERS = HeaderRegistry(use_default_map=False)
ENCODED_WORD_CHARSET_PATTERN = re.compile(r"=\?([\w.:-]+)(?:\*[\w-]+)?\?[bq]\?", re.IGNORECASE)
UNSTORABLE_CHARACTER_PATTERN = re.compile("[\x00\ud800-\udfff]")


def decode_text(content: bytes, *, charset: str) -> str:
    """Return text that PostgreSQL can store. Raises UnknownCharsetError."""
    try:
        text = content.decode(charset, errors="replace")
    except (LookupError, ValueError) as error:
        raise UnknownCharsetError(f"The message uses the unknown {charset=}.") from error
    return UNSTORABLE_CHARACTER_PATTERN.sub("", text)


def get_header_text(message: Message, name: str) -> str:
    return _decode_header(_get_raw_header(message, name))


def get_addresses(message: Message, name: str) -> list[str]:
    """Return each mailbox of the header as `Name <address>` or `address`."""
    mailboxes = (
        (_decode_header(display_name), _decode_header(address))
        for display_name, address in getaddresses([_get_raw_header(message, name)])
    )
    return [
        f"{display_name} <{address}>" if display_name else address
        for display_name, address in mailboxes
        if address
    ]


def get_sent_at(message: Message) -> datetime | None:
    """Return the Date header in UTC, or None if it is missing or invalid."""
    try:
        sent_at = parsedate_to_datetime(_get_raw_header(message, "Date"))
        sent_at = sent_at.replace(tzinfo=sent_at.tzinfo or UTC).astimezone(UTC)
        # A pagination cursor can only hold an instant in the years that check_year accepts.
        check_year(sent_at)
    except (ValueError, OverflowError):
        return None
    return sent_at


def _get_raw_header(message: Message, name: str) -> str:
    values = [value for key, value in message.raw_items() if key.lower() == name.lower()]
    return re.sub(r"[\r\n]", "", ", ".join(values)[:MAX_HEADER_LENGTH])


def _decode_header(raw_value: str) -> str:
    # The `email` package garbles an encoded word in an unknown charset instead of raising.
    for charset in ENCODED_WORD_CHARSET_PATTERN.findall(raw_value):
        decode_text(b" ", charset=charset)
    text = str(UNSTRUCTURED_HEADERS("header", raw_value))
    return " ".join(UNSTORABLE_CHARACTER_PATTERN.sub("", text).split())
