"""Streams a ZIP archive while holding only one of its files in memory."""

from collections.abc import Iterable, Iterator
from pathlib import PurePosixPath
from zipfile import ZIP_DEFLATED, ZipFile

from fastapi.responses import StreamingResponse

from tidemark.core.downloads import ExportedFile


class ZipResponse(StreamingResponse):
    media_type = "application/zip"


class ChunkBuffer:
    """An output with no `seek`, so `ZipFile` never returns to bytes that were already sent."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, chunk: bytes, /) -> int:
        self._chunks.append(chunk)
        return len(chunk)

    def flush(self) -> None:
        pass

    def close(self) -> None:
        pass

    def take_bytes(self) -> bytes:
        content = b"".join(self._chunks)
        self._chunks.clear()
        return content


def stream_zip(files: Iterable[ExportedFile]) -> Iterator[bytes]:
    """Yield the archive in chunks. Each `file_name` must come from `build_file_name`.

    A lazy `files` is consumed after the request's database session has closed. If it raises, the
    stream ends without a central directory, so a partial archive never looks complete.
    """
    buffer = ChunkBuffer()
    used_names: set[str] = set()
    # Images and PDFs are compressed already. Java's ZipInputStream refuses a streamed ZIP_STORED entry.
    with ZipFile(buffer, "w", ZIP_DEFLATED, compresslevel=0) as archive:
        for file_name, content in files:
            archive.writestr(_reserve_unique_name(file_name, used_names), content)
            yield buffer.take_bytes()
    yield buffer.take_bytes()


def _reserve_unique_name(file_name: str, used_names: set[str]) -> str:
    """Number a repeated name. Letter case is ignored, as it is by most file systems."""
    path = PurePosixPath(file_name)
    copy_number = 1
    while file_name.casefold() in used_names:
        copy_number += 1
        file_name = f"{path.stem} ({copy_number}){path.suffix}"
    used_names.add(file_name.casefold())
    return file_name
