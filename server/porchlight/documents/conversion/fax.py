"""Converts the pages of a TIFF fax into PDF pages."""

import io
from typing import BinaryIO

from PIL import ExifTags, Image, ImageSequence

from porchlight.documents.conversion.images import (
    AXIS_SWAPPING_ORIENTATIONS,
    JPEG_QUALITY,
    check_pixel_count,
    flatten_image,
    get_orientation,
    open_image,
)
from porchlight.documents.errors import TooManyPagesError
from porchlight.documents.limits import MAX_FAX_PAGES

LETTER_WIDTH_INCHES = 8.5
INCH_UNIT = 2
UNITS_PER_INCH = {INCH_UNIT: 1.0, 3: 2.54}
MIN_PLAUSIBLE_DPI = 30


def convert_fax_pages(file: BinaryIO) -> list[bytes]:
    """Return a one-page PDF for each page of the TIFF, at its physical size."""
    with open_image(file) as tiff:
        _check_limits(tiff)
        return [_convert_page(page) for page in ImageSequence.Iterator(tiff)]


def _check_limits(tiff: Image.Image) -> None:
    """Read only the page headers, so that a refusal is quick."""
    for page_count, page in enumerate(ImageSequence.Iterator(tiff), start=1):
        if page_count > MAX_FAX_PAGES:
            raise TooManyPagesError(f"The TIFF's page count exceeds {MAX_FAX_PAGES=}.")
        check_pixel_count(page)


def _convert_page(page: Image.Image) -> bytes:
    # Decoding applies the orientation and deletes its tag, so the resolution is read first.
    dpi = _get_dpi(page)
    page.load()
    output = io.BytesIO()
    if page.mode == "1":
        # Pillow encodes a bilevel page losslessly, as CCITT Group 4.
        page.save(output, "PDF", dpi=dpi)
    else:
        flatten_image(page).save(output, "PDF", dpi=dpi, quality=JPEG_QUALITY)
    return output.getvalue()


def _get_dpi(page: Image.Image) -> tuple[float, float]:
    """Return the upright page's resolution. A page without a physical size is letter-width."""
    tags = page.getexif()
    x_resolution = float(tags.get(ExifTags.Base.XResolution, 0))
    y_resolution = float(tags.get(ExifTags.Base.YResolution, 0))
    if not (x_resolution > 0 and y_resolution > 0):
        x_resolution = y_resolution = 1
    if get_orientation(page) in AXIS_SWAPPING_ORIENTATIONS:
        x_resolution, y_resolution = y_resolution, x_resolution

    unit = tags.get(ExifTags.Base.ResolutionUnit, INCH_UNIT)
    x_dpi = x_resolution * UNITS_PER_INCH.get(unit, 0)
    if x_dpi < MIN_PLAUSIBLE_DPI:
        x_dpi = page.width / LETTER_WIDTH_INCHES
    return x_dpi, x_dpi * y_resolution / x_resolution
