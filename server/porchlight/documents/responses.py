"""Streams stored files. FileResponse serves Range requests and encodes non-ASCII names."""

from pathlib import Path
from typing import Any

import aiofiles.os
from fastapi.responses import FileResponse

from porchlight.documents.forms import BINARY_SCHEMA
from porchlight.documents.media_types import MediaType
from porchlight.documents.models import Document
from porchlight.documents.names import build_download_name
from porchlight.documents.storage import translate_storage_errors


def describe_file_response(*media_types: MediaType) -> dict[int | str, dict[str, Any]]:
    content = {media_type.value: {"schema": BINARY_SCHEMA} for media_type in media_types}
    return {200: {"content": content}, 206: {"description": "The Range.", "content": content}}


async def build_document_response(document: Document, *, media_directory: Path) -> FileResponse:
    media_type = MediaType(document.mime)
    return await build_file_response(
        media_directory / document.storage_path,
        media_type=media_type,
        download_name=build_download_name(document.name, media_type),
    )


async def build_file_response(
    path: Path, *, media_type: MediaType, download_name: str | None = None
) -> FileResponse:
    """Raises StorageUnavailableError if `path` cannot be read."""
    # FileResponse opens the file only after it has sent the status line.
    with translate_storage_errors():
        async with aiofiles.open(path, "rb"):
            stat_result = await aiofiles.os.stat(path)
    return FileResponse(
        path, media_type=media_type.value, filename=download_name, stat_result=stat_result
    )
