import io

import pytest
from PIL import Image

from porchlight.documents.conversion.images import inspect_image
from porchlight.documents.errors import ImageTooLargeError, UnsupportedMediaTypeError
from tests.documents.files import (
    LOCATION,
    QUADRANT_COLORS,
    build_oversized_png,
    build_photo,
    decode_image,
    encode_image,
    get_quadrant_colors,
)


def create_thumbnail(content):
    return inspect_image(io.BytesIO(content)).thumbnail


@pytest.mark.parametrize("orientation", range(1, 9))
def test_thumbnail_is_upright(orientation):
    thumbnail = create_thumbnail(build_photo(orientation=orientation))

    assert get_quadrant_colors(decode_image(thumbnail)) == QUADRANT_COLORS


def test_thumbnail_fits_320_pixels():
    thumbnail = create_thumbnail(encode_image(Image.new("RGB", (1500, 2000)), "JPEG"))

    assert decode_image(thumbnail).size == (240, 320)


def test_thumbnail_has_no_location():
    assert LOCATION not in create_thumbnail(build_photo(comment=LOCATION))


@pytest.mark.parametrize(
    ("image", "expected_gray"),
    [
        pytest.param(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), 255, id="transparent"),
        pytest.param(Image.new("I;16", (8, 8), 32768), 128, id="16-bit"),
        pytest.param(Image.new("1", (8, 8), 0), 0, id="bilevel"),
    ],
)
def test_png_thumbnail_has_the_displayed_gray_level(image, expected_gray):
    thumbnail = create_thumbnail(encode_image(image, "PNG"))

    assert decode_image(thumbnail).convert("L").getpixel((0, 0)) == expected_gray


def test_transparent_16_bit_sample_is_white():
    thumbnail = create_thumbnail(encode_image(Image.new("I;16", (8, 8), 7), "PNG", transparency=7))

    assert decode_image(thumbnail).getpixel((0, 0)) == 255


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_damaged_exif_is_ignored(image_format):
    content = encode_image(Image.new("RGB", (8, 8)), image_format, exif=b"Exif\x00\x00damaged!")

    assert inspect_image(io.BytesIO(content)).orientation == 1


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_truncated_image_is_unreadable(image_format):
    with pytest.raises(UnsupportedMediaTypeError):
        inspect_image(io.BytesIO(build_photo(image_format)[:-200]))


def test_image_over_100_megapixels_is_refused():
    with pytest.raises(ImageTooLargeError):
        inspect_image(io.BytesIO(build_oversized_png()))
