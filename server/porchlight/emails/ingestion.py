"""Stores a raw message and its attachments. Every function blocks."""

import hashlib
import io
from contextlib import suppress
from dataclasses import dataclass, replace
from typing import BinaryIO

from porchlight.documents.errors import (
    ImageTooLargeError,
    TooManyPagesError,
    UnsupportedMediaTypeError,
)
from porchlight.documents.ingestion import StoredFile, store_received_file
from porchlight.documents.limits import MAX_UPLOAD_BYTES
from porchlight.documents.storage import FileBatch
from porchlight.emails.parser import Attachment, ParsedEmail, parse_email

MAX_DOCUMENTS_PER_EMAIL = 100


@dataclass(frozen=True)
class StoredEmail:
    parsed: ParsedEmail
    content_hash: str
    storage_path: str
    named_files: list[tuple[str, StoredFile]]
    skipped_attachment_names: list[str]


def store_email(batch: FileBatch, file: BinaryIO) -> StoredEmail:
    """Keep the original, and store each attachment that can become a document."""
    file.seek(0)
    raw_message = file.read()
    parsed = parse_email(raw_message)

    named_files: list[tuple[str, StoredFile]] = []
    skipped_names = []
    for attachment in parsed.attachments:
        is_within_limit = len(named_files) < MAX_DOCUMENTS_PER_EMAIL
        if is_within_limit and (stored_file := _store_attachment(batch, attachment)):
            named_files.append((attachment.name, stored_file))
        else:
            skipped_names.append(attachment.name)
    return StoredEmail(
        # Dropping the attachments frees their memory before the request waits for the database.
        parsed=replace(parsed, attachments=[]),
        content_hash=hashlib.sha256(raw_message).hexdigest(),
        storage_path=batch.write_file([raw_message]),
        named_files=named_files,
        skipped_attachment_names=skipped_names,
    )


def _store_attachment(batch: FileBatch, attachment: Attachment) -> StoredFile | None:
    """Return None for an attachment of another type or beyond a document's limits."""
    if len(attachment.content) <= MAX_UPLOAD_BYTES:
        with suppress(UnsupportedMediaTypeError, ImageTooLargeError, TooManyPagesError):
            return store_received_file(batch, io.BytesIO(attachment.content))
    return None
