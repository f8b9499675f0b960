"""Line art that documents share."""

from collections.abc import Sequence

from reportlab.lib.colors import Color
from reportlab.pdfgen.canvas import Canvas

from tidemark.pdf.theme import BRAND, HAIRLINE_WIDTH, WHITE

Point = tuple[float, float]

# The PDF operand for both a round line cap and a round line join.
ROUND_LINE_MODE = 1
LOGO_VIEWBOX_SIZE = 64


def set_stroke(canvas: Canvas, color: Color, width: float = HAIRLINE_WIDTH) -> None:
    canvas.setStrokeColor(color)
    canvas.setLineWidth(width)
    canvas.setLineCap(ROUND_LINE_MODE)
    canvas.setLineJoin(ROUND_LINE_MODE)


def draw_polyline(
    canvas: Canvas, points: Sequence[Point], color: Color, width: float = HAIRLINE_WIDTH
) -> None:
    set_stroke(canvas, color, width)
    path = canvas.beginPath()
    path.moveTo(*points[0])
    for point in points[1:]:
        path.lineTo(*point)
    canvas.drawPath(path)


def draw_logo(canvas: Canvas, left: float, bottom: float, size: float) -> None:
    """Draw the Tidemark mark: one white capnogram wave on brand teal."""
    canvas.saveState()
    canvas.translate(left, bottom)
    canvas.scale(size / LOGO_VIEWBOX_SIZE, size / LOGO_VIEWBOX_SIZE)
    canvas.setFillColor(BRAND)
    canvas.roundRect(0, 0, LOGO_VIEWBOX_SIZE, LOGO_VIEWBOX_SIZE, 16, stroke=0, fill=1)
    wave = canvas.beginPath()
    wave.moveTo(9, 21)
    wave.lineTo(16.5, 21)
    wave.curveTo(18.5, 21, 19.3, 22.2, 19.7, 24)
    wave.lineTo(22.5, 37.2)
    wave.curveTo(23, 39.4, 24.2, 40.3, 26.2, 40.7)
    wave.lineTo(38.2, 42.9)
    wave.curveTo(39.8, 43.2, 40.6, 42.4, 40.8, 40.9)
    wave.lineTo(43, 23.9)
    wave.curveTo(43.3, 21.9, 44.2, 21, 46, 21)
    wave.lineTo(55, 21)
    set_stroke(canvas, WHITE, 4.5)
    canvas.drawPath(wave)
    canvas.restoreState()
