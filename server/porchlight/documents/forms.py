"""Reads a multipart upload into anonymous temporary files, which no failure can leave behind."""

import asyncio
from collections.abc import AsyncGenerator, AsyncIterator
from contextlib import aclosing, asynccontextmanager
from dataclasses import dataclass
from typing import Any, BinaryIO

from fastapi import Request
from pydantic import ValidationError
from starlette.datastructures import FormData, UploadFile
from starlette.formparsers import MultiPartException, MultiPartParser

from porchlight.body_limit import set_body_limit
from porchlight.documents.errors import TooManyPagesError
from porchlight.documents.limits import MAX_NAME_LENGTH, MAX_SCAN_PAGES, MAX_UPLOAD_BYTES
from porchlight.documents.models import DocumentType
from porchlight.documents.names import normalize_name
from porchlight.documents.schemas import DocumentFields
from porchlight.documents.storage import translate_storage_errors
from porchlight.errors import InvalidFieldsError, PayloadTooLargeError

MULTIPART_CONTENT_TYPE = "multipart/form-data"
MULTIPART_OVERHEAD_BYTES = 256 * 1024
MAX_FIELD_COUNT = 20
BINARY_SCHEMA = {"type": "string", "format": "binary"}

# Uploads take turns, so that another request waits for one chunk, not for one of each upload.
CHUNK_LOCK = asyncio.Lock()


@dataclass(frozen=True)
class DocumentUpload:
    """Holds either `file` or the `pages` of a scan."""

    fields: DocumentFields
    file: BinaryIO | None
    pages: list[BinaryIO]


class UploadParser(MultiPartParser):
    # At Starlette's default of 1 MB a file, every page of a scan would stay in memory.
    spool_max_size = 16 * 1024
    is_complete = False

    def on_part_end(self) -> None:
        super().on_part_end()
        if sum(isinstance(value, UploadFile) for _, value in self.items) > MAX_SCAN_PAGES:
            raise TooManyPagesError(f"The number of files exceeds {MAX_SCAN_PAGES=}.")

    def on_end(self) -> None:
        self.is_complete = True


async def stream_chunks(request: Request) -> AsyncGenerator[bytes]:
    """Hold CHUNK_LOCK while the caller processes a chunk, but not while waiting for the client."""
    async for chunk in request.stream():
        async with CHUNK_LOCK:
            yield chunk


@asynccontextmanager
async def read_upload(
    request: Request, fields_class: type[DocumentFields]
) -> AsyncIterator[DocumentUpload]:
    """Yield the validated upload, and delete its temporary files afterwards."""
    if not request.headers.get("content-type", "").lower().startswith(MULTIPART_CONTENT_TYPE):
        raise InvalidFieldsError(f"body: expected {MULTIPART_CONTENT_TYPE}", fields=["body"])
    set_body_limit(request, MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES)
    try:
        async with aclosing(stream_chunks(request)) as chunks:
            parser = UploadParser(request.headers, chunks, max_fields=MAX_FIELD_COUNT)
            with translate_storage_errors():
                form = await parser.parse()
    except MultiPartException as error:
        raise InvalidFieldsError(f"body: {error.message}", fields=["body"]) from error
    try:
        # Starlette accepts a body that stops inside a file, which would store that file truncated.
        if not parser.is_complete:
            raise InvalidFieldsError("body: the closing boundary is missing", fields=["body"])
        yield _validate_form(form, fields_class)
    finally:
        await form.close()


def describe_upload_body(*, required: list[str], **properties: object) -> dict[str, Any]:
    """Return the `openapi_extra` of a route that calls read_upload."""
    common_properties = {
        "clientId": {"type": "string", "format": "uuid"},
        "type": {"type": "string", "enum": list(DocumentType)},
        "name": {"type": "string", "maxLength": MAX_NAME_LENGTH},
        "file": BINARY_SCHEMA,
    }
    schema = {"type": "object", "required": required, "properties": common_properties | properties}
    return {
        "requestBody": {"required": True, "content": {MULTIPART_CONTENT_TYPE: {"schema": schema}}}
    }


def _validate_form(form: FormData, fields_class: type[DocumentFields]) -> DocumentUpload:
    files, pages = _get_files(form, "file"), _get_files(form, "pages")
    size_bytes = sum(part.size or 0 for part in files + pages)
    if size_bytes > MAX_UPLOAD_BYTES:
        raise PayloadTooLargeError(f"{size_bytes=} exceeds {MAX_UPLOAD_BYTES=}.")

    texts = {key: value.strip() for key, value in form.items() if isinstance(value, str)}
    try:
        fields = fields_class.model_validate({key: text for key, text in texts.items() if text})
    except ValidationError as error:
        raise InvalidFieldsError.from_issues(error.errors()) from None

    if pages and not files:
        fields.name = fields.name or "Scan"
        return DocumentUpload(fields, None, [page.file for page in pages])
    if pages or len(files) != 1:
        message = "file: expected exactly one file, unless pages are sent instead"
        raise InvalidFieldsError(message, fields=["file"])
    fields.name = fields.name or normalize_name(files[0].filename or "") or "Document"
    return DocumentUpload(fields, files[0].file, [])


def _get_files(form: FormData, key: str) -> list[UploadFile]:
    parts = form.getlist(key)
    files = [part for part in parts if isinstance(part, UploadFile)]
    if len(files) != len(parts):
        raise InvalidFieldsError(f"{key}: expected a part with a filename", fields=[key])
    return files
