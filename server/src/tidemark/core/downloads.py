import re
import unicodedata
from typing import NamedTuple
from urllib.parse import quote

from fastapi import Response

MAX_STEM_LENGTH = 80
UNSAFE_CHARACTERS = re.compile(r"[^\w .,'’&()+-]")


class ExportedFile(NamedTuple):
    file_name: str
    content: bytes


def build_file_name(stem: str, extension: str) -> str:
    """Turn user text into a name that is safe in a header, an archive and a file system."""
    # `\w` does not match the combining accents of decomposed text.
    stem = unicodedata.normalize("NFC", stem)
    safe_stem = " ".join(UNSAFE_CHARACTERS.sub(" ", stem).split())[:MAX_STEM_LENGTH].strip(" .")
    return f"{safe_stem or 'File'}.{extension}"


def build_download_headers(file_name: str) -> dict[str, str]:
    return {"Content-Disposition": f"attachment; filename*=UTF-8''{quote(file_name, safe='')}"}


class PdfResponse(Response):
    media_type = "application/pdf"
