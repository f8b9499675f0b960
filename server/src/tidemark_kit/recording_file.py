"""Parses a recording: a CSV file with `elapsed_seconds` and one column for each monitor value."""

import csv
import re
from pathlib import Path
from typing import NamedTuple

from tidemark_kit.errors import KitError, MalformedRecordingError

TIME_COLUMN = "elapsed_seconds"
VALUE_COLUMNS = ("hr", "pulse", "sbp", "dbp", "map", "spo2", "etco2", "rr", "temp")
KNOWN_COLUMNS = (TIME_COLUMN, *VALUE_COLUMNS)
DELIMITERS = ",;\t|"
MAX_FILE_MEGABYTES = 20
MAX_ELAPSED_SECONDS = 7 * 24 * 60 * 60
NUMBER_PATTERN = re.compile(r"[+-]?(\d{1,15}([.,]\d*)?|[.,]\d+)([eE][+-]?\d{1,2})?")
# The comma of 1,234 can be a decimal or a thousands separator.
AMBIGUOUS_NUMBER_PATTERN = re.compile(r"[+-]?[1-9]\d{0,2},\d{3}")


class RecordingRow(NamedTuple):
    elapsed_seconds: float
    values: dict[str, float]


class Header(NamedTuple):
    line_number: int
    delimiter: str
    columns: list[str]


def read_recording(path: Path) -> list[RecordingRow]:
    """Return the rows in time order. A row's `values` omits its empty fields."""
    lines = _read_lines(path)
    header = _find_header(lines)
    _check_header(header)
    rows: list[RecordingRow] = []
    for line_number, line in enumerate(lines[header.line_number :], start=header.line_number + 1):
        try:
            fields = _split_line(line, header.delimiter)
            if any(fields):
                rows.append(_parse_row(header.columns, fields, rows[-1].elapsed_seconds if rows else 0))
        except (csv.Error, ValueError) as error:
            raise MalformedRecordingError(line_number, str(error)) from None
    return rows


def _read_lines(path: Path) -> list[str]:
    if path.stat().st_size > MAX_FILE_MEGABYTES * 1_000_000:
        raise KitError(f"The file is larger than the limit of {MAX_FILE_MEGABYTES} MB.")
    try:
        return path.read_text(encoding="utf-8-sig").split("\n")
    except UnicodeDecodeError as error:
        line_number = error.object.count(b"\n", 0, error.start) + 1
        raise MalformedRecordingError(line_number, "the text is not UTF-8. Save it as CSV UTF-8.") from None


def _split_line(line: str, delimiter: str) -> list[str]:
    return [field.strip() for field in next(csv.reader([line], delimiter=delimiter, skipinitialspace=True))]


def _find_header(lines: list[str]) -> Header:
    """Skip title rows. The delimiter is the one that isolates the name of the time column."""
    for line_number, line in enumerate(lines, start=1):
        if "elapsed" not in line.lower() or len(line) > csv.field_size_limit():
            continue
        for delimiter in DELIMITERS:
            columns = [re.sub(r"[\s-]+", "_", field.lower()) for field in _split_line(line, delimiter)]
            if TIME_COLUMN in columns:
                return Header(line_number, delimiter, columns)
    raise MalformedRecordingError(1, f"expected a header row such as {','.join(KNOWN_COLUMNS)}.")


def _check_header(header: Header) -> None:
    for column in KNOWN_COLUMNS:
        if header.columns.count(column) > 1:
            raise MalformedRecordingError(header.line_number, f"column {column} appears more than once.")
    hint = f"Value columns are {', '.join(VALUE_COLUMNS)}."
    missing_columns = [column for column in VALUE_COLUMNS if column not in header.columns]
    unknown_columns = [column for column in header.columns if column and column not in KNOWN_COLUMNS]
    # An unknown column is ignored only when it cannot be a misspelling of a missing one.
    if unknown_columns and missing_columns:
        raise MalformedRecordingError(header.line_number, f"unknown column {unknown_columns[0]!r}. {hint}")
    if len(missing_columns) == len(VALUE_COLUMNS):
        raise MalformedRecordingError(header.line_number, f"the header has no value column. {hint}")


def _parse_row(columns: list[str], fields: list[str], previous_seconds: float) -> RecordingRow:
    # Even a surplus empty field is refused: an unquoted decimal comma shifts values to the next column.
    if len(fields) != len(columns):
        raise ValueError(f"expected {len(columns)} fields, as in the header, but found {len(fields)}.")
    values = {
        column: _parse_number(column, text)
        for column, text in zip(columns, fields, strict=True)
        if text and column in KNOWN_COLUMNS
    }
    elapsed_seconds = values.pop(TIME_COLUMN, None)
    if elapsed_seconds is None or not 0 <= elapsed_seconds <= MAX_ELAPSED_SECONDS:
        raise ValueError(f"{TIME_COLUMN} must be a number from 0 to {MAX_ELAPSED_SECONDS}.")
    if elapsed_seconds < previous_seconds:
        raise ValueError(
            f"{TIME_COLUMN}={elapsed_seconds:g} is less than the previous row's {previous_seconds:g}."
        )
    return RecordingRow(elapsed_seconds, values)


def _parse_number(column: str, text: str) -> float:
    if not NUMBER_PATTERN.fullmatch(text):
        raise ValueError(f"{column}={text[:40]!r} is not a number. Leave the field empty for no reading.")
    if AMBIGUOUS_NUMBER_PATTERN.fullmatch(text):
        raise ValueError(f"{column}={text!r} is ambiguous. Use a decimal point and no thousands separator.")
    return float(text.replace(",", "."))
