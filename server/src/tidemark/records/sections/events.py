from reportlab.platypus import Flowable

from tidemark.charts.schemas.events import ChartEvent
from tidemark.pdf.formatting import format_number, join_parts
from tidemark.pdf.sections import build_section
from tidemark.pdf.tables import Column, LabeledValue, build_table, build_value_grid
from tidemark.pdf.theme import STRONG_STYLE
from tidemark.records.chart_record import ChartRecord
from tidemark.records.labels import AIRWAY_DEVICES, ECG_RHYTHMS, EVENT_KINDS, IV_SITES

COLUMNS = (
    Column("No.", 26, STRONG_STYLE),
    Column("Time", 78),
    Column("Event", 82, STRONG_STYLE),
    Column("Details", 264),
    Column("Charted by", 90),
)


def build_events_section(record: ChartRecord) -> list[Flowable]:
    chart = record.chart
    rows = [
        [
            str(number),
            record.format_time(event.occurred_at),
            EVENT_KINDS[event.kind],
            _format_details(event),
            record.get_user_name(event.author_id),
        ]
        for number, event in enumerate(chart.events, start=1)
    ]
    events = [build_table(COLUMNS, rows)] if rows else build_value_grid([LabeledValue("Events", None)])
    notes = build_value_grid(
        [
            LabeledValue("ECG rhythm", chart.ecg_rhythm and ECG_RHYTHMS[chart.ecg_rhythm], 104),
            LabeledValue("Case notes", chart.notes, 436),
        ]
    )
    return build_section("Events and notes", *events, *notes)


def _format_details(event: ChartEvent) -> str:
    attempt_unit = "attempt" if event.attempt_count == 1 else "attempts"
    return join_parts(
        f"{event.iv_gauge} G" if event.iv_gauge else None,
        event.iv_site and IV_SITES[event.iv_site],
        event.airway_device and AIRWAY_DEVICES[event.airway_device],
        f"Size {format_number(event.airway_size)}" if event.airway_size else None,
        f"{event.attempt_count} {attempt_unit}" if event.attempt_count else None,
        event.note,
    )
