"""Streams rows as a CSV file that is safe to open in a spreadsheet."""

import codecs
import csv
import io
from collections.abc import Iterable, Iterator, Sequence
from datetime import date
from decimal import Decimal
from itertools import chain

from fastapi.responses import StreamingResponse

CsvValue = str | int | float | Decimal | date | None

CHUNK_LENGTH = 64 * 1024
# Spreadsheets in some locales also start a formula at the full-width forms.
FORMULA_PREFIXES = tuple("=+-@\uff1d\uff0b\uff0d\uff20")


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


def stream_csv(header: Sequence[str], rows: Iterable[Sequence[CsvValue]]) -> Iterator[bytes]:
    """Yield the file in chunks. A `str` never becomes a formula, and None is an empty cell.

    A lazy `rows` is consumed after the request's database session has closed.
    """
    # Excel reads a file without a byte order mark in the system's legacy encoding.
    yield codecs.BOM_UTF8
    buffer = io.StringIO()
    writer = csv.writer(buffer, quoting=csv.QUOTE_NONNUMERIC)
    for row in chain([header], rows):
        writer.writerow(map(_escape_formula, row))
        if buffer.tell() >= CHUNK_LENGTH:
            yield buffer.getvalue().encode()
            buffer.seek(0)
            buffer.truncate()
    yield buffer.getvalue().encode()


def _escape_formula(value: CsvValue) -> CsvValue:
    if isinstance(value, str) and value.lstrip().startswith(FORMULA_PREFIXES):
        return f"'{value}"
    return value
