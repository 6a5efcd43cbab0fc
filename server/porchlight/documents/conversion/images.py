"""Image decoding, validation and thumbnails, with Pillow."""

import io
import struct
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import BinaryIO

from PIL import ExifTags, Image

from porchlight.documents.conversion.metadata import DEFAULT_ORIENTATION
from porchlight.documents.errors import (
    ImageTooLargeError,
    TooManyPagesError,
    UnsupportedMediaTypeError,
)
from porchlight.documents.limits import MAX_IMAGE_PIXELS

# check_pixel_count replaces Pillow's limit, which only warns between 89 and 179 megapixels.
Image.MAX_IMAGE_PIXELS = None

THUMBNAIL_SIZE = 320
JPEG_QUALITY = 85
TRANSPOSE_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}
AXIS_SWAPPING_ORIENTATIONS = frozenset({5, 6, 7, 8})


@dataclass(frozen=True)
class ImageInfo:
    """`width` and `height` are as stored, before `orientation` is applied."""

    width: int
    height: int
    mode: str
    orientation: int
    thumbnail: bytes


@contextmanager
def open_image(file: BinaryIO) -> Iterator[Image.Image]:
    """Open `file`. A decoding failure inside the block raises UnsupportedMediaTypeError."""
    try:
        with Image.open(file, formats=("JPEG", "PNG", "TIFF")) as image:
            check_pixel_count(image)
            yield image
    except (ImageTooLargeError, TooManyPagesError):
        raise
    # Pillow has no error hierarchy: damaged input raises OSError, SyntaxError, KeyError and more.
    except Exception as error:
        raise UnsupportedMediaTypeError("The image cannot be decoded.") from error


def check_pixel_count(image: Image.Image) -> None:
    pixel_count = image.width * image.height
    if pixel_count > MAX_IMAGE_PIXELS:
        raise ImageTooLargeError(f"{pixel_count=} exceeds {MAX_IMAGE_PIXELS=}.")


def inspect_image(file: BinaryIO, *, min_decoded_size: int = THUMBNAIL_SIZE) -> ImageInfo:
    """Decode all of `file`, which detects truncation, and return its geometry and thumbnail.

    A JPEG is decoded at the smallest scale that reaches `min_decoded_size`, which is faster.
    """
    with open_image(file) as image:
        width, height = image.size
        image.draft(None, (min_decoded_size, min_decoded_size))
        image.load()
        orientation = get_orientation(image)
        thumbnail = create_thumbnail(image, orientation=orientation)
        return ImageInfo(width, height, image.mode, orientation, thumbnail)


def get_orientation(image: Image.Image) -> int:
    """Return the EXIF orientation, from 1 to 8. Damaged EXIF does not make a photo unreadable."""
    try:
        orientation = image.getexif().get(ExifTags.Base.Orientation, DEFAULT_ORIENTATION)
    except (SyntaxError, ValueError, struct.error):
        return DEFAULT_ORIENTATION
    return int(orientation) if orientation in TRANSPOSE_BY_ORIENTATION else DEFAULT_ORIENTATION


def create_thumbnail(image: Image.Image, *, orientation: int = DEFAULT_ORIENTATION) -> bytes:
    """Return an upright JPEG within THUMBNAIL_SIZE pixels. May resize `image` in place."""
    thumbnail = flatten_image(image)
    thumbnail.thumbnail((THUMBNAIL_SIZE, THUMBNAIL_SIZE), Image.Resampling.BILINEAR)
    if orientation != DEFAULT_ORIENTATION:
        thumbnail = thumbnail.transpose(TRANSPOSE_BY_ORIENTATION[orientation])
    return encode_jpeg(thumbnail)


def flatten_image(image: Image.Image) -> Image.Image:
    """Return `image` as 8-bit gray or RGB, with transparent areas white."""
    if image.mode.startswith("I;16"):
        # convert() clips 16-bit samples instead of scaling them.
        transparent_sample = image.info.get("transparency")
        table = [255 if sample == transparent_sample else sample >> 8 for sample in range(2**16)]
        return image.convert("I").point(table, "L")
    if image.has_transparency_data:
        foreground = image if image.mode == "RGBA" else image.convert("RGBA")
        background = Image.new("RGB", image.size, "white")
        background.paste(foreground, mask=foreground)
        return background
    if image.mode in ("L", "RGB"):
        return image
    return image.convert("L" if image.mode == "1" else "RGB")


def encode_jpeg(image: Image.Image) -> bytes:
    output = io.BytesIO()
    # Pillow copies the source's comment unless it is overridden.
    image.save(output, "JPEG", quality=JPEG_QUALITY, comment=b"")
    return output.getvalue()
