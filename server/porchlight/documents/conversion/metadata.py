"""Lossless metadata removal from JPEG and PNG files.

Only what a decoder needs is copied, so a location cannot survive in EXIF, XMP, a comment, a vendor
segment or an appended image. The functions also accept damaged files, which may be stored too.
"""

import re
import struct
import zlib
from collections.abc import Iterator

from PIL import ExifTags, Image

from porchlight.documents.media_types import MediaType

DEFAULT_ORIENTATION = 1
EXIF_PREFIX = b"Exif\x00\x00"

START_OF_IMAGE = b"\xff\xd8"
END_OF_IMAGE = b"\xff\xd9"
START_OF_SCAN = b"\xff\xda"
APP1 = b"\xff\xe1"
# Inside scan data, 0xFF is followed by a stuffed zero, a restart marker or padding.
JPEG_MARKER_PATTERN = re.compile(rb"\xff[^\x00\xd0-\xd7\xff]")
METADATA_MARKER_PATTERN = re.compile(rb"\xff[\xe0-\xef\xfe]")
COLOR_SEGMENT_PATTERN = re.compile(
    rb"\xff(\xe0..JFIF\x00|\xe2..ICC_PROFILE\x00|\xee..Adobe)", re.DOTALL
)

PNG_SIGNATURE_LENGTH = 8
PNG_CHUNK_OVERHEAD = 12
PNG_IMAGE_CHUNK_TYPES = frozenset(
    {b"IHDR", b"PLTE", b"IDAT", b"IEND", b"tRNS", b"gAMA", b"cHRM", b"sRGB", b"iCCP", b"pHYs"}
)

Segment = bytes | memoryview


def strip_metadata(
    content: bytes, *, media_type: MediaType, orientation: int = DEFAULT_ORIENTATION
) -> Iterator[Segment]:
    """Yield the segments of a JPEG or PNG file whose only metadata is `orientation`."""
    if media_type is MediaType.JPEG:
        return _strip_jpeg_metadata(memoryview(content), orientation)
    return _strip_png_metadata(memoryview(content), orientation)


def _strip_jpeg_metadata(content: memoryview, orientation: int) -> Iterator[Segment]:
    yield START_OF_IMAGE
    if orientation != DEFAULT_ORIENTATION:
        exif = _build_exif(orientation)
        yield APP1 + struct.pack(">H", len(exif) + 2) + exif

    offset = len(START_OF_IMAGE)
    while match := JPEG_MARKER_PATTERN.search(content, offset):
        marker = match.group()
        if marker in (END_OF_IMAGE, START_OF_IMAGE):
            yield END_OF_IMAGE
            return
        offset = match.end() + int.from_bytes(content[match.end() : match.end() + 2])
        if marker == START_OF_SCAN:
            next_marker = JPEG_MARKER_PATTERN.search(content, offset)
            offset = next_marker.start() if next_marker else len(content)
        segment = content[match.start() : offset]
        if COLOR_SEGMENT_PATTERN.match(segment) or not METADATA_MARKER_PATTERN.match(segment):
            yield segment


def _strip_png_metadata(content: memoryview, orientation: int) -> Iterator[Segment]:
    yield content[:PNG_SIGNATURE_LENGTH]

    offset = PNG_SIGNATURE_LENGTH
    while offset + PNG_CHUNK_OVERHEAD <= len(content):
        data_length, chunk_type = struct.unpack_from(">I4s", content, offset)
        chunk_end = offset + PNG_CHUNK_OVERHEAD + data_length
        if chunk_type in PNG_IMAGE_CHUNK_TYPES:
            yield content[offset:chunk_end]
        if chunk_type == b"IHDR" and orientation != DEFAULT_ORIENTATION:
            yield _build_png_chunk(b"eXIf", _build_exif(orientation).removeprefix(EXIF_PREFIX))
        if chunk_type == b"IEND":
            return
        offset = chunk_end


def _build_exif(orientation: int) -> bytes:
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    return exif.tobytes()


def _build_png_chunk(chunk_type: bytes, data: bytes) -> bytes:
    checksum = zlib.crc32(chunk_type + data)
    return struct.pack(">I", len(data)) + chunk_type + data + struct.pack(">I", checksum)
