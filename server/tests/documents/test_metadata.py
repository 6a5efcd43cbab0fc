import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import Image, ImageCms

from porchlight.documents.conversion.metadata import strip_metadata
from porchlight.documents.media_types import MediaType
from tests.documents.files import (
    LOCATION,
    XMP,
    build_photo,
    build_png_with_text,
    decode_image,
    encode_image,
)

JPEG = build_photo()
PNG = build_photo("PNG")


def strip_content(content, media_type, orientation=1):
    return b"".join(strip_metadata(content, media_type=media_type, orientation=orientation))


@pytest.mark.parametrize(
    ("content", "media_type"),
    [
        pytest.param(JPEG, MediaType.JPEG, id="jpeg-exif"),
        pytest.param(build_photo(xmp=XMP), MediaType.JPEG, id="jpeg-xmp"),
        pytest.param(build_photo(comment=LOCATION), MediaType.JPEG, id="jpeg-comment"),
        pytest.param(JPEG + JPEG, MediaType.JPEG, id="jpeg-second-image"),
        pytest.param(JPEG + LOCATION, MediaType.JPEG, id="jpeg-trailer"),
        pytest.param(JPEG[:-200], MediaType.JPEG, id="jpeg-truncated"),
        pytest.param(PNG, MediaType.PNG, id="png-exif"),
        pytest.param(build_png_with_text(LOCATION), MediaType.PNG, id="png-text"),
        pytest.param(PNG + LOCATION, MediaType.PNG, id="png-trailer"),
    ],
)
def test_location_is_removed(content, media_type):
    assert LOCATION in content
    assert LOCATION not in strip_content(content, media_type)


@pytest.mark.parametrize(
    ("content", "media_type"),
    [
        pytest.param(JPEG, MediaType.JPEG, id="baseline"),
        pytest.param(build_photo(progressive=True), MediaType.JPEG, id="progressive"),
        pytest.param(build_photo(restart_marker_rows=1), MediaType.JPEG, id="restart-markers"),
        pytest.param(
            encode_image(Image.new("CMYK", (8, 8), (200, 0, 0, 0)), "JPEG"),
            MediaType.JPEG,
            id="cmyk",
        ),
        pytest.param(PNG, MediaType.PNG, id="png"),
    ],
)
def test_pixels_are_unchanged(content, media_type):
    stripped = strip_content(content, media_type)

    assert decode_image(stripped).tobytes() == decode_image(content).tobytes()


@pytest.mark.parametrize("media_type", [MediaType.JPEG, MediaType.PNG])
def test_color_profile_is_kept(media_type):
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    stripped = strip_content(build_photo(media_type.name, icc_profile=profile), media_type)

    assert decode_image(stripped).info["icc_profile"] == profile


@given(length=st.integers(8, len(JPEG)), suffix=st.binary())
@pytest.mark.parametrize(
    ("content", "media_type"), [(JPEG, MediaType.JPEG), (PNG, MediaType.PNG)], ids=["jpeg", "png"]
)
def test_damaged_file_keeps_its_signature(content, media_type, length, suffix):
    stripped = strip_content(content[:length] + suffix, media_type)

    assert stripped[:2] == content[:2]
