from io import BytesIO

from pypdf import PdfReader, PdfWriter


def append_pages(original_pdf: bytes, appended_pdf: bytes) -> bytes:
    """Write an incremental update, so the result begins with the exact bytes of `original_pdf`."""
    writer = PdfWriter(BytesIO(original_pdf), incremental=True)
    for page in PdfReader(BytesIO(appended_pdf)).pages:
        writer.add_page(page)
    output = BytesIO()
    writer.write(output)
    return output.getvalue()
