"""The base of every timeline row, and the row of column times."""

from zoneinfo import ZoneInfo

from reportlab.lib.colors import Color
from reportlab.platypus import Flowable

from tidemark.pdf import theme
from tidemark.pdf.fonts import BOLD_FONT, REGULAR_FONT
from tidemark.pdf.formatting import format_clock_time
from tidemark.pdf.shapes import set_stroke
from tidemark.pdf.text import draw_text, measure_text, truncate_text
from tidemark.records.timeline.axis import COLUMN_WIDTH, LABEL_WIDTH, TimeAxis, get_column_x

ROW_HEIGHT = 12
HEADER_HEIGHT = 19
MAJOR_LINE_MINUTES = 15

UNIT_STYLE = theme.align_right(theme.create_style(REGULAR_FONT, 6, theme.MUTED_TEXT))
DATE_STYLE = theme.align_center(theme.create_style(REGULAR_FONT, 5.5, theme.MUTED_TEXT))
TIME_STYLE = theme.align_center(theme.create_style(BOLD_FONT, 7))


class TimelineRow(Flowable):
    """A page-wide row with a label area and column lines. Subclasses extend `draw`."""

    def __init__(self, axis: TimeAxis, height: float) -> None:
        super().__init__()
        self.axis = axis
        self.width, self.height = theme.CONTENT_WIDTH, height

    def draw(self) -> None:
        minor_lines, major_lines = [], [(self.width, 0, self.width, self.height)]
        for index, column in enumerate(self.axis.columns):
            x = get_column_x(index)
            if column is None:
                self.canv.setFillColor(theme.BACKGROUND)
                self.canv.rect(x, 0, COLUMN_WIDTH, self.height, stroke=0, fill=1)
            if column is None or column.minute % MAJOR_LINE_MINUTES == 0:
                major_lines.append((x, 0, x, self.height))
            else:
                minor_lines.append((x, 0, x, self.height))
        set_stroke(self.canv, theme.BORDER)
        self.canv.lines(minor_lines)
        self.canv.setStrokeColor(theme.STRONG_BORDER)
        self.canv.lines([*major_lines, (0, 0, self.width, 0)])

    def draw_label(self, label: str, unit: str, color: Color = theme.TEXT) -> None:
        style = theme.create_style(BOLD_FONT, 7.5, color)
        unit_right = LABEL_WIDTH - 3
        max_width = unit_right - measure_text(f" {unit}", UNIT_STYLE) - theme.CELL_PADDING
        draw_text(
            self.canv, theme.CELL_PADDING, self.height / 2, truncate_text(label, style, max_width), style
        )
        draw_text(self.canv, unit_right, self.height / 2, unit, UNIT_STYLE)


class TimeHeaderRow(TimelineRow):
    """Column times. The date and AM or PM are printed above the first column and where they change."""

    def __init__(self, axis: TimeAxis, zone: ZoneInfo) -> None:
        super().__init__(axis, HEADER_HEIGHT)
        self.zone = zone

    def draw(self) -> None:
        super().draw()
        previous_caption = None
        for column in self.axis.times:
            local_time = column.astimezone(self.zone)
            caption = f"{local_time.month}/{local_time.day} {local_time:%p}"
            if caption != previous_caption:
                draw_text(self.canv, self.axis.get_column_center(column), 14, caption, DATE_STYLE)
            previous_caption = caption
        center_y = ROW_HEIGHT / 2
        draw_text(self.canv, theme.CELL_PADDING, center_y, "Time", theme.LABEL_STYLE)
        for column in self.axis.times:
            time_text = format_clock_time(column, self.zone)
            draw_text(self.canv, self.axis.get_column_center(column), center_y, time_text, TIME_STYLE)
