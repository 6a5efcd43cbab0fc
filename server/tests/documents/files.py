"""Builders of test files, and readers of the results."""

import io

import pypdfium2 as pdfium
from PIL import ExifTags, Image, ImageOps, PngImagePlugin
from reportlab.pdfgen.canvas import Canvas

LOCATION = b"47.6062N-122.3321W"
XMP = b'<x:xmpmeta xmlns:x="adobe:ns:meta/" GPSLatitude="' + LOCATION + b'"/>'
QUADRANT_COLORS = [(255, 0, 0), (0, 255, 0), (0, 0, 255), (0, 0, 0)]
INVERSE_ORIENTATIONS = {6: 8, 8: 6}


def encode_image(image, image_format, **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_pdf(page_count=1, password=None):
    output = io.BytesIO()
    canvas = Canvas(output, encrypt=password)
    for page_number in range(1, page_count + 1):
        canvas.drawString(72, 720, f"Page {page_number}")
        canvas.showPage()
    canvas.save()
    return output.getvalue()


def build_pdf_of_size(size_bytes):
    return build_pdf().ljust(size_bytes, b"\n")


def build_photo(image_format="JPEG", *, orientation=1, **options):
    """Return an image that displays as 200 x 300 pixels in QUADRANT_COLORS."""
    image = Image.new("RGB", (2, 2))
    image.putdata(QUADRANT_COLORS)
    image = image.resize((200, 300), Image.Resampling.NEAREST)
    image.getexif()[ExifTags.Base.Orientation] = INVERSE_ORIENTATIONS.get(orientation, orientation)
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSAreaInformation: LOCATION}
    return encode_image(
        ImageOps.exif_transpose(image), image_format, exif=exif.tobytes(), **options
    )


def build_png_with_text(text):
    png_info = PngImagePlugin.PngInfo()
    png_info.add_text("Location", text)
    return build_photo("PNG", pnginfo=png_info)


def build_fax(page_count=1, *, size=(1728, 1078), dpi=(204, 98), mode="1", **options):
    first_page, *other_pages = [Image.new(mode, size, "white") for _ in range(page_count)]
    return encode_image(
        first_page, "TIFF", save_all=True, append_images=other_pages, dpi=dpi, **options
    )


def build_oversized_png():
    return encode_image(Image.new("1", (10_001, 10_000)), "PNG", compress_level=1)


def decode_image(content):
    return ImageOps.exif_transpose(Image.open(io.BytesIO(content)))


def get_quadrant_colors(image):
    """Return the color at the center of each quadrant, with each channel rounded to 0 or 255."""
    quadrants = image.convert("RGB").resize((2, 2), Image.Resampling.NEAREST)
    return list(quadrants.point(lambda value: 255 * round(value / 255)).get_flattened_data())


def get_page_sizes(pdf):
    with pdfium.PdfDocument(pdf) as document:
        sizes = [document.get_page_size(index) for index in range(len(document))]
    return [(round(width), round(height)) for width, height in sizes]


def render_first_page(pdf):
    with pdfium.PdfDocument(pdf) as document:
        bitmap = document[0].render(scale=0.2)
        image = bitmap.to_pil().copy()
        bitmap.close()
    return image


def list_stored_files(settings):
    """Return every file in the media directory, as rows refer to it."""
    paths = (path for path in settings.media_directory.rglob("*") if path.is_file())
    return {str(path.relative_to(settings.media_directory)) for path in paths}
