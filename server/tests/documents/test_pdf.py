import io

import pypdfium2 as pdfium
import pytest
from reportlab.lib.pdfencrypt import StandardEncryption

from porchlight.documents.conversion.pdf import PdfInfo, inspect_pdf
from porchlight.documents.errors import UnsupportedMediaTypeError
from tests.documents.files import build_pdf, decode_image


@pytest.fixture
def inspect_content(tmp_path):
    def _inspect_content(content):
        path = tmp_path / "document"
        path.write_bytes(content)
        return inspect_pdf(path)

    return _inspect_content


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(build_pdf(3), id="plain"),
        pytest.param(b"leading junk\r\n" + build_pdf(3), id="leading-junk"),
        pytest.param(build_pdf(3, StandardEncryption("", "owner")), id="owner-password"),
    ],
)
def test_pages_are_counted(inspect_content, content):
    assert inspect_content(content).page_count == 3


def test_thumbnail_is_320_pixels_high(inspect_content):
    assert decode_image(inspect_content(build_pdf()).thumbnail).height == 320


def test_user_password_is_reported(inspect_content):
    assert inspect_content(build_pdf(password="secret")) == PdfInfo(0, is_password_protected=True)


def test_truncated_pdf_is_unreadable(inspect_content):
    with pytest.raises(UnsupportedMediaTypeError):
        inspect_content(build_pdf()[:200])


def test_pdf_without_pages_is_unreadable_after_a_protected_one(inspect_content):
    output = io.BytesIO()
    with pdfium.PdfDocument.new() as document:
        document.save(output)
    inspect_content(build_pdf(password="secret"))

    with pytest.raises(UnsupportedMediaTypeError):
        inspect_content(output.getvalue())
