"""Identifies a file by its leading bytes. Its name and declared media type are never trusted."""

import re
from typing import NamedTuple

from tidemark.files.errors import UnsupportedFileTypeError


class FileType(NamedTuple):
    mime: str
    extension: str
    signature_pattern: bytes


FILE_TYPES = (
    FileType("image/jpeg", "jpg", rb"\xff\xd8\xff"),
    FileType("image/png", "png", rb"\x89PNG\r\n\x1a\n"),
    # An `ftyp` box with an HEVC image brand, as its major brand or as a compatible one.
    FileType("image/heic", "heic", rb"\x00\x00..ftyp(?:....){0,12}(?:hei[cmsx]|hev[cmsx])"),
    # Some scanners write a byte order mark or blank lines before the header.
    FileType("application/pdf", "pdf", rb"(?:\xef\xbb\xbf)?\s{0,1024}%PDF-"),
)


def detect_file_type(content: bytes) -> FileType:
    for file_type in FILE_TYPES:
        if re.match(file_type.signature_pattern, content, re.DOTALL):
            return file_type
    raise UnsupportedFileTypeError("content is not a JPEG, PNG, HEIC or PDF file")
