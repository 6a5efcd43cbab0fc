import io

import pytest
from PIL import ExifTags

from porchlight.documents.conversion.fax import convert_fax_pages
from porchlight.documents.conversion.pdf import write_merged_pdf
from porchlight.documents.errors import TooManyPagesError
from tests.documents.files import (
    QUADRANT_COLORS,
    build_fax,
    build_photo,
    get_page_sizes,
    get_quadrant_colors,
    render_first_page,
)


def convert_fax(content):
    output = io.BytesIO()
    write_merged_pdf(convert_fax_pages(io.BytesIO(content)), output)
    return output.getvalue()


@pytest.mark.parametrize(
    ("options", "expected_size"),
    [
        pytest.param({"size": (1728, 1078), "dpi": (204, 98)}, (610, 792), id="standard"),
        pytest.param({"size": (1728, 2156), "dpi": (204, 196)}, (610, 792), id="fine"),
        pytest.param({"size": (850, 1100), "dpi": (100, 100), "mode": "L"}, (612, 792), id="gray"),
        pytest.param({"size": (170, 220), "dpi": None}, (612, 792), id="no-resolution"),
        pytest.param(
            {"dpi": None, "resolution_unit": 3, "x_resolution": 80.3, "y_resolution": 38.6},
            (610, 792),
            id="centimeters",
        ),
        pytest.param(
            {"compression": "group4", "tiffinfo": {ExifTags.Base.Orientation: 6}},
            (792, 610),
            id="rotated",
        ),
    ],
)
def test_every_page_has_its_physical_size(options, expected_size):
    assert get_page_sizes(convert_fax(build_fax(3, **options))) == [expected_size] * 3


@pytest.mark.parametrize("orientation", [1, 3, 6])
def test_page_is_upright(orientation):
    pdf = convert_fax(build_photo("TIFF", orientation=orientation))

    assert get_quadrant_colors(render_first_page(pdf)) == QUADRANT_COLORS


def test_bilevel_page_keeps_its_polarity():
    pdf = convert_fax(build_fax(compression="group3"))

    assert set(get_quadrant_colors(render_first_page(pdf))) == {(255, 255, 255)}


def test_500_pages_are_converted():
    assert len(get_page_sizes(convert_fax(build_fax(500, size=(8, 8))))) == 500


def test_501_pages_are_refused():
    with pytest.raises(TooManyPagesError):
        convert_fax(build_fax(501, size=(8, 8)))
