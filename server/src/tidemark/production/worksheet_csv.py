from collections.abc import Iterator
from decimal import Decimal

from tidemark.core.csv_export import CsvValue, stream_csv
from tidemark.production.schemas import ProductionLine, ProductionWorksheet
from tidemark.rates.labels import format_age_band
from tidemark.rates.models import RateUnit

HEADER = (
    "Date",
    "Patient",
    "Office",
    "Providers",
    "Payer",
    "Age band",
    "Minutes",
    "Units",
    "Rate",
    "Rate unit",
    "Amount",
    "Note",
)
UNIT_LABELS = {RateUnit.MINUTE: "Minute", RateUnit.QUARTER_HOUR: "Started 15 minutes"}


def stream_worksheet_csv(worksheet: ProductionWorksheet) -> Iterator[bytes]:
    """There is no total row, so that a spreadsheet can sort the rows and sum a column."""
    return stream_csv(HEADER, map(_build_row, worksheet.lines))


def _build_row(line: ProductionLine) -> list[CsvValue]:
    return [
        line.date,
        line.patient_name,
        line.office_name,
        ", ".join(line.provider_names),
        line.payer_name,
        format_age_band(line.age_band),
        line.minutes,
        line.unit_count,
        _convert_to_dollars(line.rate.amount_cents) if line.rate else None,
        UNIT_LABELS[line.rate.unit] if line.rate else None,
        None if line.amount_cents is None else _convert_to_dollars(line.amount_cents),
        _get_note(line),
    ]


def _convert_to_dollars(cents: int) -> Decimal:
    return Decimal(cents).scaleb(-2)


def _get_note(line: ProductionLine) -> str | None:
    if line.minutes is None:
        return "Not charted"
    if line.rate is None:
        return "Rate missing"
    return "Raised to minimum" if line.is_raised_to_minimum else None
