"""Combines the photographed pages of a scan into one PDF."""

from collections.abc import Sequence
from typing import BinaryIO

from porchlight.documents.conversion.images import (
    AXIS_SWAPPING_ORIENTATIONS,
    ImageInfo,
    encode_jpeg,
    flatten_image,
    inspect_image,
    open_image,
)
from porchlight.documents.conversion.metadata import strip_metadata
from porchlight.documents.conversion.pdf import JpegPage, write_jpeg_pdf
from porchlight.documents.errors import UnsupportedMediaTypeError
from porchlight.documents.media_types import MediaType, detect_media_type

LETTER_WIDTH_POINTS = 612


def write_scan_pdf(files: Sequence[BinaryIO], output: BinaryIO) -> None:
    """Write a PDF with one upright, letter-width page for each image."""
    images = [_inspect_page(file) for file in files]
    pages = (_build_page(file, image) for file, image in zip(files, images, strict=True))
    write_jpeg_pdf(pages, output)


def _inspect_page(file: BinaryIO) -> ImageInfo:
    if detect_media_type(file) not in (MediaType.JPEG, MediaType.PNG):
        raise UnsupportedMediaTypeError("Each of `pages` must be a JPEG or PNG image.")
    return inspect_image(file, min_decoded_size=1)


def _build_page(file: BinaryIO, image: ImageInfo) -> JpegPage:
    is_swapped = image.orientation in AXIS_SWAPPING_ORIENTATIONS
    aspect_ratio = image.height / image.width if is_swapped else image.width / image.height
    return JpegPage(
        jpeg=_read_as_jpeg(file, image),
        orientation=image.orientation,
        width=LETTER_WIDTH_POINTS,
        height=LETTER_WIDTH_POINTS / aspect_ratio,
    )


def _read_as_jpeg(file: BinaryIO, image: ImageInfo) -> bytes:
    """Return a gray or RGB JPEG without metadata, re-encoding only if `file` is not one."""
    if detect_media_type(file) is MediaType.JPEG and image.mode in ("L", "RGB"):
        return b"".join(strip_metadata(file.read(), media_type=MediaType.JPEG))
    with open_image(file) as decoded_image:
        return encode_jpeg(flatten_image(decoded_image))
