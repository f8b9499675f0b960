"""One vital sign's row of the 5-minute grid."""

from tidemark.charts.schemas.cells import VitalReading
from tidemark.charts.schemas.chart import ChartResponse
from tidemark.charts.vitals import VitalKind
from tidemark.pdf import theme
from tidemark.pdf.fonts import BOLD_FONT, REGULAR_FONT
from tidemark.pdf.text import draw_text, shrink_to_fit
from tidemark.records.targets import find_deviations
from tidemark.records.timeline import symbols
from tidemark.records.timeline.axis import COLUMN_WIDTH, TimeAxis
from tidemark.records.timeline.rows import ROW_HEIGHT, TimelineRow
from tidemark.records.vital_formats import VITAL_FORMATS, format_reading

ARROW_WIDTH = 5
ARROWS = {"low": symbols.draw_down_arrow, "high": symbols.draw_up_arrow}

VALUE_STYLE = theme.align_center(theme.create_style(REGULAR_FONT, 7.5))
UNMEASURED_STYLE = theme.align_center(theme.create_style(REGULAR_FONT, 7, theme.MUTED_TEXT))
OUTSIDE_TARGET_STYLE = theme.align_center(theme.create_style(BOLD_FONT, 7.5, theme.WARNING))


class VitalRow(TimelineRow):
    def __init__(self, axis: TimeAxis, chart: ChartResponse, kind: VitalKind) -> None:
        super().__init__(axis, ROW_HEIGHT)
        self.vital = VITAL_FORMATS[kind]
        self.template = chart.template
        columns = set(axis.times)
        self.readings = [
            reading for reading in chart.vital_readings if reading.kind is kind and reading.column in columns
        ]

    def draw(self) -> None:
        super().draw()
        self.draw_label(self.vital.label, self.vital.unit, self.vital.color)
        for reading in self.readings:
            self._draw_cell(reading)

    def _draw_cell(self, reading: VitalReading) -> None:
        left = self.axis.get_x(reading.column)
        right, center_y = left + COLUMN_WIDTH, self.height / 2
        style, text_width = VALUE_STYLE, COLUMN_WIDTH - 2
        if deviations := find_deviations(reading, self.template):
            self.canv.setFillColor(theme.WARNING_TINT)
            self.canv.roundRect(left + 1, 1, text_width, self.height - 2, 2, stroke=0, fill=1)
            for direction in deviations:
                ARROWS[direction](self.canv, right - 1.5 - ARROW_WIDTH / 2, center_y)
            style, text_width = OUTSIDE_TARGET_STYLE, text_width - ARROW_WIDTH
        if reading.is_artifact or reading.source == "default":
            style = UNMEASURED_STYLE
        text = format_reading(reading)
        draw_text(
            self.canv, left + 1 + text_width / 2, center_y, text, shrink_to_fit(text, style, text_width)
        )
        if reading.source == "manual":
            inset = symbols.CORNER_MARK_RADIUS
            symbols.draw_corner_mark(self.canv, right - inset, self.height - inset)
