import logging
from io import BytesIO

from pypdf import PdfReader

from tidemark.core.schemas import collapse_whitespace

# pypdf warns about the absence of fontTools for each embedded font, although the ToUnicode maps suffice.
logging.getLogger("pypdf").setLevel(logging.ERROR)


def extract_pdf_pages(content):
    """Return each page's text with whitespace collapsed, so that assertions do not depend on wrapping."""
    return [collapse_whitespace(page.extract_text()) for page in PdfReader(BytesIO(content)).pages]


def extract_pdf_text(content):
    return " ".join(extract_pdf_pages(content))
