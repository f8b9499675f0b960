"""The pages that follow a signed anesthesia record."""

from collections.abc import Sequence
from dataclasses import replace

from reportlab.platypus import Flowable

from tidemark.charts.schemas.cells import MonitorCell
from tidemark.pdf.document import render_document
from tidemark.pdf.formatting import format_quantity
from tidemark.pdf.sections import build_section
from tidemark.pdf.tables import Column, LabeledValue, build_table, build_value_grid
from tidemark.pdf.theme import STRONG_STYLE
from tidemark.records.chart_pdf import build_document_info
from tidemark.records.chart_record import ChartRecord
from tidemark.records.sections.signature import Signature, build_signature_row
from tidemark.records.vital_formats import VITAL_FORMATS, format_monitor_range
from tidemark.submissions.schemas import AddendumResponse

CORRECTION_COLUMNS = (
    Column("Correction", 2),
    Column("In the record"),
    Column("Corrected to", 2, STRONG_STYLE),
)
EDIT_COLUMNS = (Column("Changes received after the record was signed"),)
READING_COLUMNS = (
    Column("Monitor readings received after the record was signed", 2),
    Column("Time"),
    Column("Value", style=STRONG_STYLE),
    Column("Lowest to highest"),
)


def render_addenda_pdf(record: ChartRecord, addenda: Sequence[AddendumResponse]) -> bytes:
    info = replace(build_document_info(record), title="Anesthesia record addenda")
    return render_document(info, [part for addendum in addenda for part in _build_section(record, addendum)])


def _build_section(record: ChartRecord, addendum: AddendumResponse) -> list[Flowable]:
    tables = [
        (CORRECTION_COLUMNS, _list_correction_rows(record, addendum)),
        (EDIT_COLUMNS, [[edit.description] for edit in addendum.late_edits]),
        (READING_COLUMNS, [_build_reading_row(record, cell) for cell in addendum.late_readings]),
    ]
    signature = Signature(
        addendum.signer_name, addendum.signer_credentials, addendum.signer_license_number, addendum.signed_at
    )
    return build_section(
        f"Addendum {addendum.number}",
        *build_value_grid([LabeledValue("Note", addendum.text)]),
        *(build_table(columns, rows) for columns, rows in tables if rows),
        *build_value_grid(build_signature_row(signature, record.zone)),
    )


def _list_correction_rows(record: ChartRecord, addendum: AddendumResponse) -> list[list[str]]:
    times = [
        ("Anesthesia start", record.chart.anes_start, addendum.anes_start),
        ("Anesthesia end", record.chart.anes_end, addendum.anes_end),
    ]
    return [
        [label, record.format_time(signed_time), record.format_time(corrected_time)]
        for label, signed_time, corrected_time in times
        if corrected_time
    ]


def _build_reading_row(record: ChartRecord, cell: MonitorCell) -> list[str]:
    vital = VITAL_FORMATS[cell.kind]
    return [
        vital.label,
        record.format_time(cell.column),
        format_quantity(cell.monitor.value, vital.unit),
        format_monitor_range(cell.monitor),
    ]
