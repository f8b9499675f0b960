"""Titled sections of a document."""

from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import CondPageBreak, Flowable

from tidemark.pdf.text import build_paragraph, draw_text
from tidemark.pdf.theme import CELL_PADDING, CONTENT_WIDTH, HEADING_STYLE, MUTED_STYLE, PRIMARY_TINT

HEADING_HEIGHT = 15
SECTION_SPACING = 8
# A table's header and its first rows.
MIN_CONTENT_HEIGHT = 48

NOTE_STYLE = ParagraphStyle("Section note", MUTED_STYLE, leftIndent=CELL_PADDING, spaceBefore=3)


class SectionHeading(Flowable):
    def __init__(self, title: str) -> None:
        super().__init__()
        self.title = title
        self.width, self.height = CONTENT_WIDTH, HEADING_HEIGHT
        self.spaceBefore = SECTION_SPACING

    def draw(self) -> None:
        self.canv.setFillColor(PRIMARY_TINT)
        self.canv.roundRect(0, 0, self.width, self.height, 3, stroke=0, fill=1)
        draw_text(self.canv, CELL_PADDING, self.height / 2, self.title, HEADING_STYLE)


def build_section(title: str, *content: Flowable, min_height: float = MIN_CONTENT_HEIGHT) -> list[Flowable]:
    """The section starts on the next page unless `min_height` of its content fits under the heading."""
    if not content:
        content, min_height = (build_paragraph("None recorded", NOTE_STYLE),), HEADING_HEIGHT
    return [CondPageBreak(SECTION_SPACING + HEADING_HEIGHT + min_height), SectionHeading(title), *content]
