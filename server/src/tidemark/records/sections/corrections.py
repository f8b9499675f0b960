from reportlab.platypus import Flowable

from tidemark.pdf.formatting import format_quantity
from tidemark.pdf.sections import build_section
from tidemark.pdf.tables import Column, build_table
from tidemark.pdf.theme import STRONG_STYLE
from tidemark.records.chart_record import ChartRecord
from tidemark.records.vital_formats import VITAL_FORMATS, format_monitor_range, format_reading

COLUMNS = (
    Column("Time"),
    Column("Vital sign"),
    Column("Monitor value"),
    Column("Monitor lowest to highest"),
    Column("Charted as", style=STRONG_STYLE),
)


def build_corrections_section(record: ChartRecord) -> list[Flowable]:
    """List the monitor values that a manual cell hides in the grid."""
    rows = [
        [
            record.format_time(reading.column),
            VITAL_FORMATS[reading.kind].label,
            format_quantity(reading.monitor.value, VITAL_FORMATS[reading.kind].unit),
            format_monitor_range(reading.monitor),
            "Artifact" if reading.is_artifact else format_reading(reading),
        ]
        for reading in record.chart.vital_readings
        if reading.source == "manual" and reading.monitor is not None
    ]
    return build_section("Corrected monitor values", build_table(COLUMNS, rows)) if rows else []
