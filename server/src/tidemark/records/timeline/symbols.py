"""The symbols of the graph, the grid and their legend. Each is centered on (`x`, `y`)."""

from collections.abc import Callable

from reportlab.pdfgen.canvas import Canvas

from tidemark.charts.vitals import VitalKind
from tidemark.pdf import theme
from tidemark.pdf.shapes import draw_polyline
from tidemark.records.vital_formats import VITAL_FORMATS

DrawSymbol = Callable[[Canvas, float, float], None]

PRESSURE_COLOR = VITAL_FORMATS[VitalKind.SBP].color
PULSE_COLOR = VITAL_FORMATS[VitalKind.HR].color
CORNER_MARK_RADIUS = 2


def draw_systolic(canvas: Canvas, x: float, y: float) -> None:
    draw_polyline(canvas, [(x - 3, y + 2), (x, y - 2), (x + 3, y + 2)], PRESSURE_COLOR, 1)


def draw_diastolic(canvas: Canvas, x: float, y: float) -> None:
    draw_polyline(canvas, [(x - 3, y - 2), (x, y + 2), (x + 3, y - 2)], PRESSURE_COLOR, 1)


def draw_pulse(canvas: Canvas, x: float, y: float) -> None:
    canvas.setFillColor(PULSE_COLOR)
    canvas.circle(x, y, 1.7, stroke=0, fill=1)


def draw_cross(canvas: Canvas, x: float, y: float) -> None:
    draw_polyline(canvas, [(x - 2.5, y - 2.5), (x + 2.5, y + 2.5)], theme.TEXT, 1.3)
    draw_polyline(canvas, [(x - 2.5, y + 2.5), (x + 2.5, y - 2.5)], theme.TEXT, 1.3)


def draw_corner_mark(canvas: Canvas, x: float, y: float) -> None:
    path = canvas.beginPath()
    path.moveTo(x - CORNER_MARK_RADIUS, y + CORNER_MARK_RADIUS)
    path.lineTo(x + CORNER_MARK_RADIUS, y + CORNER_MARK_RADIUS)
    path.lineTo(x + CORNER_MARK_RADIUS, y - CORNER_MARK_RADIUS)
    path.close()
    canvas.setFillColor(theme.PRIMARY)
    canvas.drawPath(path, stroke=0, fill=1)


def draw_up_arrow(canvas: Canvas, x: float, y: float) -> None:
    _draw_arrow(canvas, x, y, direction=1)


def draw_down_arrow(canvas: Canvas, x: float, y: float) -> None:
    _draw_arrow(canvas, x, y, direction=-1)


def _draw_arrow(canvas: Canvas, x: float, y: float, direction: int) -> None:
    tip = (x, y + 2.8 * direction)
    draw_polyline(canvas, [(x, y - 2.8 * direction), tip], theme.WARNING, 0.7)
    draw_polyline(canvas, [(x - 1.4, y + direction), tip, (x + 1.4, y + direction)], theme.WARNING, 0.7)
