"""Plots pulse and blood pressure, and marks anesthesia start and end."""

import math

from tidemark.charts.schemas.chart import ChartResponse
from tidemark.charts.vitals import COLUMN_DURATION, VitalKind
from tidemark.pdf import theme
from tidemark.pdf.shapes import draw_polyline
from tidemark.pdf.text import draw_text
from tidemark.records.timeline import symbols
from tidemark.records.timeline.axis import LABEL_WIDTH, TimeAxis, get_column_x
from tidemark.records.timeline.rows import ROW_HEIGHT, UNIT_STYLE, TimelineRow

GRAPH_HEIGHT = 104
GRAPH_PADDING = 6
TICK_INTERVAL = 20
# The scale always spans these values, and grows to include every plotted one.
MIN_SCALE_RANGE = (40, 140)

SERIES_SYMBOLS = {
    VitalKind.SBP: symbols.draw_systolic,
    VitalKind.DBP: symbols.draw_diastolic,
    VitalKind.HR: symbols.draw_pulse,
}
LEGEND_SYMBOLS = {
    "Systolic": symbols.draw_systolic,
    "Diastolic": symbols.draw_diastolic,
    "Pulse": symbols.draw_pulse,
    "Anesthesia start, end": symbols.draw_cross,
}
BREAK_STYLE = theme.align_center(theme.CAPTION_STYLE)


class TrendGraph(TimelineRow):
    """Defaults are not measurements, so they are not plotted. All graphs of a chart share one scale."""

    def __init__(self, axis: TimeAxis, chart: ChartResponse) -> None:
        super().__init__(axis, GRAPH_HEIGHT)
        self.chart = chart
        self.values = {
            (reading.kind, reading.column): reading.value
            for reading in chart.vital_readings
            if reading.kind in SERIES_SYMBOLS and reading.value is not None and reading.source != "default"
        }
        scale_values = [*MIN_SCALE_RANGE, *self.values.values()]
        self.minimum = math.floor(min(scale_values) / TICK_INTERVAL) * TICK_INTERVAL
        self.maximum = math.ceil(max(scale_values) / TICK_INTERVAL) * TICK_INTERVAL

    def draw(self) -> None:
        self._draw_scale()
        super().draw()
        self._draw_legend()
        self._draw_break_labels()
        self._draw_start_and_end()
        for kind in SERIES_SYMBOLS:
            self._draw_series(kind)

    def _get_y(self, value: float) -> float:
        fraction = (value - self.minimum) / (self.maximum - self.minimum)
        return GRAPH_PADDING + fraction * (self.height - 2 * GRAPH_PADDING)

    def _draw_scale(self) -> None:
        for tick in range(self.minimum, self.maximum + 1, TICK_INTERVAL):
            y = self._get_y(tick)
            draw_polyline(self.canv, [(LABEL_WIDTH, y), (self.width, y)], theme.BORDER)
            draw_text(self.canv, LABEL_WIDTH - theme.CELL_PADDING, y, str(tick), UNIT_STYLE)

    def _draw_legend(self) -> None:
        for line_number, (label, draw_symbol) in enumerate(LEGEND_SYMBOLS.items(), start=1):
            y = self.height - line_number * ROW_HEIGHT
            draw_symbol(self.canv, theme.CELL_PADDING + 3, y)
            draw_text(self.canv, theme.CELL_PADDING + 10, y, label, theme.CAPTION_STYLE)

    def _draw_break_labels(self) -> None:
        for index, column in enumerate(self.axis.columns):
            if column is None:
                self.canv.saveState()
                self.canv.translate(get_column_x(index + 0.5), self.height / 2)
                self.canv.rotate(90)
                draw_text(self.canv, 0, 0, "Time skipped: no entries", BREAK_STYLE)
                self.canv.restoreState()

    def _draw_start_and_end(self) -> None:
        for instant in (self.chart.anes_start, self.chart.anes_end):
            if instant is not None and instant in self.axis:
                x = self.axis.get_x(instant)
                self.canv.setDash([1, 2])
                draw_polyline(self.canv, [(x, 0), (x, self.height)], theme.MUTED_TEXT)
                self.canv.setDash([])
                symbols.draw_cross(self.canv, x, self.height - GRAPH_PADDING)

    def _draw_series(self, kind: VitalKind) -> None:
        points = {
            column: (self.axis.get_column_center(column), self._get_y(self.values[kind, column]))
            for column in self.axis.times
            if (kind, column) in self.values
        }
        for column, point in points.items():
            previous_point = points.get(column - COLUMN_DURATION)
            if kind is VitalKind.HR and previous_point is not None:
                draw_polyline(self.canv, [previous_point, point], symbols.PULSE_COLOR, 0.7)
            SERIES_SYMBOLS[kind](self.canv, *point)
