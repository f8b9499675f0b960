"""Prints plain text, as a wrapping paragraph or as one line on a canvas."""

import re
from html import escape

from reportlab.lib.enums import TA_CENTER, TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Paragraph

from tidemark.core.schemas import collapse_whitespace
from tidemark.pdf.fonts import split_font_runs
from tidemark.pdf.theme import BODY_STYLE

REPEATED_BLANK_LINES = re.compile(r"\n\s*\n")


def split_lines(text: str) -> list[str]:
    """Split `text` at its line breaks, and collapse repeated spaces and blank lines."""
    lines = REPEATED_BLANK_LINES.sub("\n\n", text.strip()).splitlines()
    return [collapse_whitespace(line) for line in lines]


def build_paragraph(text: str, style: ParagraphStyle = BODY_STYLE) -> Paragraph:
    """Keep the line breaks of `text`, and escape what reportlab would parse as markup."""
    return Paragraph("<br/>".join(_escape_line(line, style.fontName) for line in split_lines(text)), style)


def measure_text(text: str, style: ParagraphStyle) -> float:
    runs = split_font_runs(text, style.fontName)
    return sum(stringWidth(run.text, run.font_name, style.fontSize) for run in runs)


def truncate_text(text: str, style: ParagraphStyle, max_width: float) -> str:
    """Shorten `text` with an ellipsis. The document must print the full text elsewhere."""
    if measure_text(text, style) <= max_width:
        return text
    while text and measure_text(f"{text}…", style) > max_width:
        text = text[:-1]
    return f"{text.rstrip()}…"


def shrink_to_fit(text: str, style: ParagraphStyle, max_width: float) -> ParagraphStyle:
    """Return `style`, with a smaller font if `text` would be wider than `max_width`."""
    width = measure_text(text, style)
    if width <= max_width:
        return style
    return ParagraphStyle(f"{style.name} shrunk", style, fontSize=style.fontSize * max_width / width)


def draw_text(canvas: Canvas, x: float, center_y: float, text: str, style: ParagraphStyle) -> None:
    """Draw one line. `style.alignment` makes `x` its left edge, center or right edge."""
    if style.alignment == TA_CENTER:
        x -= measure_text(text, style) / 2
    elif style.alignment == TA_RIGHT:
        x -= measure_text(text, style)
    # Cairo's digits and capitals are about two thirds of the font size high.
    text_object = canvas.beginText(x, center_y - style.fontSize / 3)
    text_object.setFillColor(style.textColor)
    for run in split_font_runs(text, style.fontName):
        text_object.setFont(run.font_name, style.fontSize)
        text_object.textOut(run.text)
    canvas.drawText(text_object)


def _escape_line(line: str, font_name: str) -> str:
    markup = ""
    for run in split_font_runs(line, font_name):
        text = escape(run.text, quote=False)
        markup += text if run.font_name == font_name else f'<font name="{run.font_name}">{text}</font>'
    return markup
