from reportlab.platypus import Flowable, Table

from tidemark.charts.vitals import VitalKind
from tidemark.pdf.formatting import format_number, join_parts
from tidemark.pdf.sections import build_section
from tidemark.pdf.tables import UNPADDED_STYLE, LabeledValue, build_value_grid
from tidemark.pdf.theme import CONTENT_WIDTH
from tidemark.records.chart_record import ChartRecord
from tidemark.records.targets import find_deviations, format_targets
from tidemark.records.timeline.axis import TimeAxis, build_time_axes
from tidemark.records.timeline.legend import GridLegend
from tidemark.records.timeline.mark_rows import build_drug_rows, build_event_rows
from tidemark.records.timeline.rows import HEADER_HEIGHT, ROW_HEIGHT, TimeHeaderRow
from tidemark.records.timeline.trend_graph import GRAPH_HEIGHT, TrendGraph
from tidemark.records.timeline.vital_row import VitalRow
from tidemark.records.vital_formats import VITAL_FORMATS

PANEL_SPACING = 6
# The graph and the grid, with room for the legend and one more row.
MIN_PANEL_HEIGHT = HEADER_HEIGHT + GRAPH_HEIGHT + (len(VitalKind) + 2) * ROW_HEIGHT


def build_intraop_section(record: ChartRecord) -> list[Flowable]:
    panels = [_build_panel(record, axis) for axis in build_time_axes(record)]
    if not panels:
        return build_section("Intra-op")
    return build_section("Intra-op", *panels, *_build_targets(record), min_height=MIN_PANEL_HEIGHT)


def _build_panel(record: ChartRecord, axis: TimeAxis) -> Table:
    """The graph and grid stay on one page. Drug rows may continue on the next, under repeated times."""
    chart = record.chart
    vital_rows = [
        TimeHeaderRow(axis, record.zone),
        TrendGraph(axis, chart),
        *(VitalRow(axis, chart, kind) for kind in VitalKind),
    ]
    rows = [
        *vital_rows,
        *build_drug_rows(axis, chart.drug_entries, record.dose_context),
        *build_event_rows(axis, chart.events),
        GridLegend(),
    ]
    panel = Table(
        [[row] for row in rows], [CONTENT_WIDTH], style=UNPADDED_STYLE, repeatRows=1, spaceAfter=PANEL_SPACING
    )
    panel.setStyle([("NOSPLIT", (0, 0), (0, len(vital_rows) - 1)), ("NOSPLIT", (0, -2), (0, -1))])
    return panel


def _build_targets(record: ChartRecord) -> list[Flowable]:
    """Explain the grid's arrows, including those caused by a reading that the cell does not show."""
    template = record.chart.template
    if template is None or not (targets := format_targets(template)):
        return []
    hidden_deviations = [
        f"{record.format_time(reading.column)} {VITAL_FORMATS[reading.kind].label} {format_number(value)}"
        for reading in record.chart.vital_readings
        for value in find_deviations(reading, template).values()
        if value != reading.value
    ]
    row = [LabeledValue(f"Targets ({template.name})", targets)]
    if hidden_deviations:
        row.append(LabeledValue("Lowest or highest reading in marked cells", join_parts(*hidden_deviations)))
    return build_value_grid(row)
