"""The accepted file formats, detected from content."""

from enum import StrEnum
from typing import BinaryIO

# A PDF's header may start anywhere in the first 1,024 bytes.
PDF_SIGNATURE = b"%PDF"
SIGNATURE_SEARCH_BYTES = 1024 + len(PDF_SIGNATURE)


class MediaType(StrEnum):
    PDF = "application/pdf"
    JPEG = "image/jpeg"
    PNG = "image/png"
    TIFF = "image/tiff"


FILE_EXTENSIONS = {
    MediaType.PDF: (".pdf",),
    MediaType.JPEG: (".jpg", ".jpeg"),
    MediaType.PNG: (".png",),
    MediaType.TIFF: (".tif", ".tiff"),
}


def detect_media_type(file: BinaryIO) -> MediaType | None:
    """Return the format that the signature of `file` declares, or None for any other content."""
    file.seek(0)
    header = file.read(SIGNATURE_SEARCH_BYTES)
    file.seek(0)
    if header.startswith(b"\xff\xd8\xff"):
        return MediaType.JPEG
    if header.startswith(b"\x89PNG\r\n\x1a\n"):
        return MediaType.PNG
    if header.startswith((b"II*\x00", b"MM\x00*")):
        return MediaType.TIFF
    if PDF_SIGNATURE in header:
        return MediaType.PDF
    return None
