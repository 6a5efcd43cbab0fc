import errno
import io
from unittest.mock import Mock

import pytest
from PIL import Image

from porchlight.documents.conversion.scan import write_scan_pdf
from porchlight.documents.errors import UnsupportedMediaTypeError
from tests.documents.files import (
    LOCATION,
    QUADRANT_COLORS,
    XMP,
    build_pdf,
    build_photo,
    encode_image,
    get_page_sizes,
    get_quadrant_colors,
    render_first_page,
)


def build_scan(*pages):
    output = io.BytesIO()
    write_scan_pdf([io.BytesIO(page) for page in pages], output)
    return output.getvalue()


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
@pytest.mark.parametrize("orientation", range(1, 9))
def test_page_is_upright(image_format, orientation):
    pdf = build_scan(build_photo(image_format, orientation=orientation))

    assert get_quadrant_colors(render_first_page(pdf)) == QUADRANT_COLORS


def test_pages_are_letter_width_in_upload_order():
    landscape_page = encode_image(Image.new("RGB", (400, 200)), "JPEG")

    pdf = build_scan(build_photo(orientation=6), landscape_page)

    assert get_page_sizes(pdf) == [(612, 918), (612, 306)]


def test_cmyk_page_keeps_its_color():
    pdf = build_scan(encode_image(Image.new("CMYK", (80, 80), (0, 255, 255, 0)), "JPEG"))

    assert set(get_quadrant_colors(render_first_page(pdf))) == {(255, 0, 0)}


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_pdf_has_no_location(image_format):
    assert LOCATION not in build_scan(build_photo(image_format, xmp=XMP, comment=LOCATION))


@pytest.mark.parametrize(
    "page",
    [build_photo()[:-200], build_pdf(), build_photo("TIFF")],
    ids=["truncated", "pdf", "tiff"],
)
def test_one_invalid_page_refuses_the_scan(page):
    with pytest.raises(UnsupportedMediaTypeError):
        build_scan(build_photo(), page)


def test_full_disk_raises_instead_of_truncating_the_pdf():
    output = Mock(write=Mock(side_effect=OSError(errno.ENOSPC, "No space left on device")))

    with pytest.raises(OSError, match="No space left"):
        write_scan_pdf([io.BytesIO(build_photo())], output)
