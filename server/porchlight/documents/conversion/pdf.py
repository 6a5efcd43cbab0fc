"""Every call into pdfium.

pdfium is not thread-safe. Each function holds PDFIUM_LOCK and closes its objects before it
returns, so that no finalizer calls pdfium from another thread.
"""

import io
import os
import threading
from collections.abc import Iterable
from contextlib import closing
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_raw

from porchlight.documents.conversion.images import THUMBNAIL_SIZE, create_thumbnail
from porchlight.documents.errors import StorageUnavailableError, UnsupportedMediaTypeError

PDFIUM_LOCK = threading.Lock()

# For each EXIF orientation, the PDF matrix that draws the stored image upright on a unit square.
MATRIX_BY_ORIENTATION = {
    1: (1, 0, 0, 1, 0, 0),
    2: (-1, 0, 0, 1, 1, 0),
    3: (-1, 0, 0, -1, 1, 1),
    4: (1, 0, 0, -1, 0, 1),
    5: (0, -1, -1, 0, 1, 1),
    6: (0, -1, 1, 0, 0, 1),
    7: (0, 1, 1, 0, 0, 0),
    8: (0, 1, -1, 0, 1, 0),
}


@dataclass(frozen=True)
class PdfInfo:
    page_count: int
    is_password_protected: bool = False
    thumbnail: bytes | None = None


@dataclass(frozen=True)
class JpegPage:
    """A page that one JPEG fills. `width` and `height` are the upright page's, in points."""

    jpeg: bytes
    orientation: int
    width: float
    height: float


@dataclass
class PdfOutput:
    """Records a failed write, since pdfium writes through a ctypes callback that cannot raise."""

    file: BinaryIO
    error: OSError | None = None

    def write(self, chunk: bytes) -> None:
        try:
            self.file.write(chunk)
        except OSError as error:
            self.error = error


def inspect_pdf(path: Path) -> PdfInfo:
    """Count the pages and render the first. Raises UnsupportedMediaTypeError if unreadable."""
    with PDFIUM_LOCK:
        # PdfDocument(path) reports the previous document's error code for a PDF without pages.
        handle = pdfium_raw.FPDF_LoadDocument(os.fsencode(path), None)
        if not handle:
            error_code = pdfium_raw.FPDF_GetLastError()
            if error_code == pdfium_raw.FPDF_ERR_PASSWORD:
                return PdfInfo(page_count=0, is_password_protected=True)
            if error_code == pdfium_raw.FPDF_ERR_FILE:
                raise StorageUnavailableError("File storage failed: the PDF cannot be reopened.")
            raise UnsupportedMediaTypeError(f"The PDF cannot be opened: pdfium {error_code=}.")
        with pdfium.PdfDocument(handle) as document:
            if len(document) == 0:
                raise UnsupportedMediaTypeError("The PDF has no pages.")
            return PdfInfo(page_count=len(document), thumbnail=_render_thumbnail(document))


def write_jpeg_pdf(pages: Iterable[JpegPage], output: BinaryIO) -> None:
    """Embed each JPEG without decoding it."""
    with PDFIUM_LOCK, pdfium.PdfDocument.new() as document:
        for jpeg_page in pages:
            with closing(document.new_page(jpeg_page.width, jpeg_page.height)) as page:
                image = pdfium.PdfImage.new(document)
                page.insert_obj(image)
                image.load_jpeg(io.BytesIO(jpeg_page.jpeg), inline=True)
                matrix = pdfium.PdfMatrix(*MATRIX_BY_ORIENTATION[jpeg_page.orientation])
                image.set_matrix(matrix.scale(jpeg_page.width, jpeg_page.height))
                page.gen_content()
        _save_pdf(document, output)


def write_merged_pdf(pdfs: Iterable[bytes], output: BinaryIO) -> None:
    with PDFIUM_LOCK, pdfium.PdfDocument.new() as document:
        for pdf in pdfs:
            with pdfium.PdfDocument(pdf) as source:
                document.import_pages(source)
        _save_pdf(document, output)


def _save_pdf(document: pdfium.PdfDocument, file: BinaryIO) -> None:
    output = PdfOutput(file)
    document.save(output)
    if output.error:
        raise output.error


def _render_thumbnail(document: pdfium.PdfDocument) -> bytes | None:
    """Return None if the first page is damaged, since the other pages may still be readable."""
    try:
        document.init_forms()
        with closing(document[0]) as page:
            scale = THUMBNAIL_SIZE / max(*page.get_size(), 1)
            with closing(page.render(scale=scale)) as bitmap:
                return create_thumbnail(bitmap.to_pil())
    except (pdfium.PdfiumError, ValueError):
        return None
