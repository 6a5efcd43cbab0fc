"""Durable files in the media directory, under generated names.

A file is written before the row that refers to it commits. An empty `NAME.pending` marker exists
from before the file is created until the outcome of that commit is known. A marker that remains
after a crash or a lost database connection is resolved by `delete_abandoned_files`.
"""

import os
from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager, suppress
from datetime import datetime
from functools import partial
from pathlib import Path
from typing import BinaryIO
from uuid import uuid4

import structlog

from porchlight.documents.errors import StorageUnavailableError

MARKER_SUFFIX = ".pending"
COPY_CHUNK_BYTES = 1024 * 1024

logger = structlog.get_logger()


class FileBatch:
    """The new files of one request. Every method blocks."""

    def __init__(self, media_directory: Path) -> None:
        self.media_directory = media_directory
        self._storage_paths: list[str] = []

    def create_file(self, write_content: Callable[[BinaryIO], None]) -> str:
        """Write a new file, flush it to disk and return its path within the media directory."""
        storage_path = _get_storage_path(uuid4().hex)
        path = self.media_directory / storage_path
        self._storage_paths.append(storage_path)
        with translate_storage_errors():
            _get_marker_path(self.media_directory, storage_path).touch()
            path.parent.mkdir(exist_ok=True)
            with path.open("xb") as file:
                write_content(file)
                file.flush()
                os.fsync(file.fileno())
            _sync_directory(path.parent)
            _sync_directory(self.media_directory)
        return storage_path

    def write_file(self, chunks: Iterable[bytes | memoryview]) -> str:
        return self.create_file(lambda file: file.writelines(chunks))

    def copy_file(self, source: BinaryIO) -> str:
        source.seek(0)
        return self.write_file(iter(partial(source.read, COPY_CHUNK_BYTES), b""))

    def keep_files(self) -> None:
        for storage_path in self._storage_paths:
            keep_pending_file(self.media_directory, storage_path)

    def delete_files(self) -> None:
        for storage_path in self._storage_paths:
            delete_pending_file(self.media_directory, storage_path)


@contextmanager
def translate_storage_errors() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        raise StorageUnavailableError(f"File storage failed: {error.strerror}.") from error


def create_media_directory(media_directory: Path) -> None:
    """Create the directory if it is missing. Without it, only the routes that use files fail."""
    try:
        media_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    except OSError:
        logger.exception("media_directory_unavailable")


def list_pending_files(media_directory: Path, *, created_before: datetime) -> list[str]:
    """Return the storage paths whose marker is older than `created_before`."""
    storage_paths = []
    for marker_path in media_directory.glob(f"*{MARKER_SUFFIX}"):
        # A request that finishes deletes its markers at any moment.
        with suppress(FileNotFoundError):
            if marker_path.stat().st_mtime < created_before.timestamp():
                storage_paths.append(_get_storage_path(marker_path.stem))
    return storage_paths


def keep_pending_file(media_directory: Path, storage_path: str) -> None:
    """Delete the marker. On failure it remains, and the cleanup job tries again."""
    with suppress(OSError):
        _get_marker_path(media_directory, storage_path).unlink()


def delete_pending_file(media_directory: Path, storage_path: str) -> None:
    """Delete the file, then its marker. On failure the cleanup job tries again."""
    with suppress(OSError):
        (media_directory / storage_path).unlink(missing_ok=True)
        _get_marker_path(media_directory, storage_path).unlink()


def _get_storage_path(name: str) -> str:
    return f"{name[:2]}/{name}"


def _get_marker_path(media_directory: Path, storage_path: str) -> Path:
    return media_directory / f"{Path(storage_path).name}{MARKER_SUFFIX}"


def _sync_directory(directory: Path) -> None:
    """Flush the entries of `directory`, without which a new file can vanish in a power failure."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
