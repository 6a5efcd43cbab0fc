"""Validates, converts and stores uploaded content. The `store_` functions block."""

import asyncio
from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from functools import partial
from typing import BinaryIO, TypeVar

from porchlight.documents.conversion.fax import convert_fax_pages
from porchlight.documents.conversion.images import inspect_image
from porchlight.documents.conversion.metadata import DEFAULT_ORIENTATION, strip_metadata
from porchlight.documents.conversion.pdf import inspect_pdf, write_merged_pdf
from porchlight.documents.conversion.scan import write_scan_pdf
from porchlight.documents.errors import UnsupportedMediaTypeError
from porchlight.documents.media_types import MediaType, detect_media_type
from porchlight.documents.storage import FileBatch, translate_storage_errors

# Converting one upload at a time bounds memory. The platform has a thread of its own, so that a
# long fax or a large email does not delay the staff's uploads.
STAFF_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="staff-ingestion")
PLATFORM_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="platform-ingestion")

Result = TypeVar("Result")


@dataclass(frozen=True)
class StoredFile:
    """`page_count` is 0 for a file that is unreadable or needs a password."""

    storage_path: str
    thumbnail_path: str | None
    media_type: MediaType
    size_bytes: int
    page_count: int
    is_password_protected: bool


async def run_ingestion(function: Callable[[], Result], *, is_platform: bool) -> Result:
    """Call `function` off the event loop."""
    executor = PLATFORM_EXECUTOR if is_platform else STAFF_EXECUTOR
    return await asyncio.get_running_loop().run_in_executor(executor, function)


def store_staff_file(batch: FileBatch, file: BinaryIO) -> StoredFile:
    """Store a readable PDF, JPEG or PNG, or a PDF that needs a password."""
    if detect_media_type(file) in (None, MediaType.TIFF):
        raise UnsupportedMediaTypeError("`file` must be a PDF, JPEG or PNG.")
    stored_file = store_received_file(batch, file)
    if stored_file.page_count == 0 and not stored_file.is_password_protected:
        raise UnsupportedMediaTypeError(f"`file` is not readable as {stored_file.media_type}.")
    return stored_file


def store_received_file(batch: FileBatch, file: BinaryIO) -> StoredFile:
    """Store a file from the platform or an email, even an unreadable one of an accepted type."""
    media_type = detect_media_type(file)
    match media_type:
        case MediaType.PDF:
            return _describe_pdf(batch, batch.copy_file(file))
        case MediaType.JPEG | MediaType.PNG:
            return _store_photo(batch, file, media_type)
        case MediaType.TIFF:
            return _store_fax(batch, file)
        case None:
            raise UnsupportedMediaTypeError("`file` must be a PDF, JPEG, PNG or TIFF.")


def store_scan(batch: FileBatch, pages: Sequence[BinaryIO]) -> StoredFile:
    storage_path = batch.create_file(partial(write_scan_pdf, pages))
    thumbnail = inspect_image(pages[0]).thumbnail
    return _describe_file(
        batch, storage_path, MediaType.PDF, page_count=len(pages), thumbnail=thumbnail
    )


def _store_photo(batch: FileBatch, file: BinaryIO, media_type: MediaType) -> StoredFile:
    try:
        image = inspect_image(file)
    except UnsupportedMediaTypeError:
        image = None
    file.seek(0)
    orientation = image.orientation if image else DEFAULT_ORIENTATION
    storage_path = batch.write_file(
        strip_metadata(file.read(), media_type=media_type, orientation=orientation)
    )
    if image is None:
        return _describe_file(batch, storage_path, media_type, page_count=0)
    return _describe_file(batch, storage_path, media_type, page_count=1, thumbnail=image.thumbnail)


def _store_fax(batch: FileBatch, file: BinaryIO) -> StoredFile:
    try:
        page_pdfs = convert_fax_pages(file)
    except UnsupportedMediaTypeError:
        return _describe_file(batch, batch.copy_file(file), MediaType.TIFF, page_count=0)
    return _describe_pdf(batch, batch.create_file(partial(write_merged_pdf, page_pdfs)))


def _describe_pdf(batch: FileBatch, storage_path: str) -> StoredFile:
    try:
        pdf = inspect_pdf(batch.media_directory / storage_path)
    except UnsupportedMediaTypeError:
        return _describe_file(batch, storage_path, MediaType.PDF, page_count=0)
    return _describe_file(
        batch,
        storage_path,
        MediaType.PDF,
        page_count=pdf.page_count,
        thumbnail=pdf.thumbnail,
        is_password_protected=pdf.is_password_protected,
    )


def _describe_file(
    batch: FileBatch,
    storage_path: str,
    media_type: MediaType,
    *,
    page_count: int,
    thumbnail: bytes | None = None,
    is_password_protected: bool = False,
) -> StoredFile:
    """Write `thumbnail` and describe the file that is already at `storage_path`."""
    with translate_storage_errors():
        size_bytes = (batch.media_directory / storage_path).stat().st_size
    return StoredFile(
        storage_path=storage_path,
        thumbnail_path=batch.write_file([thumbnail]) if thumbnail else None,
        media_type=media_type,
        size_bytes=size_bytes,
        page_count=page_count,
        is_password_protected=is_password_protected,
    )
