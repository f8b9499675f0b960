"""Wraps plain text ahead of layout, so that a table can divide a tall cell between rows."""

from collections.abc import Iterator, Sequence
from typing import NamedTuple

from reportlab.lib.enums import TA_CENTER, TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable

from tidemark.pdf.text import draw_text, measure_text, split_lines


class StyledText(NamedTuple):
    text: str
    style: ParagraphStyle


class TextLines(Flowable):
    """Draws `lines` that are already wrapped to `width`."""

    def __init__(self, lines: Sequence[StyledText], width: float) -> None:
        super().__init__()
        self.lines = lines
        self.width, self.height = width, sum(line.style.leading for line in lines)

    def draw(self) -> None:
        x_by_alignment: dict[object, float] = {TA_CENTER: self.width / 2, TA_RIGHT: self.width}
        top = self.height
        for text, style in self.lines:
            draw_text(self.canv, x_by_alignment.get(style.alignment, 0), top - style.leading / 2, text, style)
            top -= style.leading


def wrap_text(content: StyledText, max_width: float) -> list[StyledText]:
    return [
        StyledText(wrapped_line, content.style)
        for line in split_lines(content.text)
        for wrapped_line in _wrap_line(line, content.style, max_width)
    ]


def _wrap_line(line: str, style: ParagraphStyle, max_width: float) -> Iterator[str]:
    """Break at the last space that fits, or within a word that is wider than `max_width`."""
    if measure_text(line, style) <= max_width:
        yield line
        return
    current = ""
    for character in line:
        if current and character != " " and measure_text(current + character, style) > max_width:
            head, space, tail = current.rpartition(" ")
            yield head if space else current
            current = tail if space else ""
        current += character
    yield current
