import io

import pytest

from porchlight.documents.media_types import MediaType, detect_media_type
from tests.documents.files import build_fax, build_pdf, build_photo


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        pytest.param(build_pdf(), MediaType.PDF, id="pdf"),
        pytest.param(b" " * 1024 + build_pdf(), MediaType.PDF, id="pdf-after-1024-bytes"),
        pytest.param(build_photo(), MediaType.JPEG, id="jpeg"),
        pytest.param(build_photo(comment=b"%PDF-1.7"), MediaType.JPEG, id="jpeg-with-pdf-comment"),
        pytest.param(build_photo("PNG"), MediaType.PNG, id="png"),
        pytest.param(build_fax(), MediaType.TIFF, id="tiff"),
        pytest.param(build_photo("BMP"), None, id="bmp"),
        pytest.param(b"\x00\x00\x00\x18ftypheic", None, id="heic"),
        pytest.param(b"", None, id="empty"),
    ],
)
def test_content_decides_media_type(content, expected):
    assert detect_media_type(io.BytesIO(content)) == expected
