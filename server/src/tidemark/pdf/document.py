"""Lays content out on US Letter pages with a running header and footer."""

from collections.abc import Sequence
from dataclasses import dataclass
from io import BytesIO
from threading import Lock

from reportlab import rl_config
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, KeepInFrame, PageTemplate, Table

from tidemark.pdf import theme
from tidemark.pdf.fonts import BOLD_FONT, REGULAR_FONT
from tidemark.pdf.shapes import draw_logo, set_stroke
from tidemark.pdf.tables import UNPADDED_STYLE
from tidemark.pdf.text import build_paragraph, draw_text

HEADER_TOP = theme.PAGE_HEIGHT - 28
HEADER_SPACING = 9
MAX_HEADER_HEIGHT = 150
FOOTER_CENTER_Y = 27
CONTENT_BOTTOM = 38
LOGO_SIZE = 28
LOGO_COLUMN_WIDTH = 36
TITLE_COLUMN_WIDTH = 190
BADGE_WIDTH = 60
BADGE_HEIGHT = 19
BADGE_COLUMN_WIDTH = 70

BADGE_STYLE = theme.align_center(theme.create_style(BOLD_FONT, 12, theme.DANGER))
SUBJECT_STYLE = theme.align_right(theme.TITLE_STYLE)
SUBJECT_DETAILS_STYLE = theme.align_right(theme.BODY_STYLE)
PAGE_NUMBER_STYLE = theme.align_right(theme.create_style(BOLD_FONT, 7.5))

# A registered TTFont has one read offset for the process, so concurrent subsetting corrupts it.
RENDER_LOCK = Lock()

# ASCII85 makes streams a quarter larger, and its encoder is pure Python.
rl_config.useA85 = 0


@dataclass(frozen=True)
class DocumentInfo:
    """What every page repeats. `subject` is whom or what the document is about, such as a patient."""

    title: str
    practice_name: str
    subject: str = ""
    subject_details: str = ""
    footer: str = ""
    is_draft: bool = False


class NumberedCanvas(Canvas):
    """Each page references a form that `save` defines, when the page count is known."""

    def showPage(self) -> None:  # noqa: N802
        self.doForm(f"pageNumber{self.getPageNumber()}")
        super().showPage()

    def save(self) -> None:
        page_count = self.getPageNumber() - 1
        right = theme.PAGE_WIDTH - theme.PAGE_MARGIN
        for page_number in range(1, page_count + 1):
            self.beginForm(f"pageNumber{page_number}")
            draw_text(self, right, FOOTER_CENTER_Y, f"Page {page_number} of {page_count}", PAGE_NUMBER_STYLE)
            self.endForm()
        super().save()


def render_document(info: DocumentInfo, content: Sequence[Flowable]) -> bytes:
    output = BytesIO()
    document = BaseDocTemplate(
        output,
        pagesize=(theme.PAGE_WIDTH, theme.PAGE_HEIGHT),
        pageTemplates=[_build_page_template(info)],
        title=info.title,
        author=info.practice_name,
        subject=info.subject,
        creator="Tidemark",
        lang="en-US",
        initialFontName=REGULAR_FONT,
    )
    with RENDER_LOCK:
        document.build(list(content), canvasmaker=NumberedCanvas)
    return output.getvalue()


def _build_page_template(info: DocumentInfo) -> PageTemplate:
    # A long name whose characters print as code points would otherwise leave no room for content.
    header = KeepInFrame(theme.CONTENT_WIDTH, MAX_HEADER_HEIGHT, [_build_header(info)], mode="shrink")
    _, header_height = header.wrapOn(Canvas(BytesIO()), theme.CONTENT_WIDTH, MAX_HEADER_HEIGHT)
    header_bottom = HEADER_TOP - header_height

    def draw_header_and_footer(canvas: Canvas, _document: BaseDocTemplate) -> None:
        canvas.saveState()
        draw_logo(canvas, theme.PAGE_MARGIN, HEADER_TOP - LOGO_SIZE, LOGO_SIZE)
        header.drawOn(canvas, theme.PAGE_MARGIN, header_bottom)
        if info.is_draft:
            _draw_draft_badge(canvas)
        draw_text(canvas, theme.PAGE_MARGIN, FOOTER_CENTER_Y, info.footer, theme.CAPTION_STYLE)
        canvas.restoreState()

    frame = Frame(
        theme.PAGE_MARGIN,
        CONTENT_BOTTOM,
        theme.CONTENT_WIDTH,
        header_bottom - HEADER_SPACING - CONTENT_BOTTOM,
        leftPadding=0,
        bottomPadding=0,
        rightPadding=0,
        topPadding=0,
    )
    return PageTemplate(frames=[frame], onPage=draw_header_and_footer)


def _build_header(info: DocumentInfo) -> Table:
    title = [
        build_paragraph(info.title, theme.TITLE_STYLE),
        build_paragraph(info.practice_name, theme.MUTED_STYLE),
    ]
    subject = [
        build_paragraph(info.subject, SUBJECT_STYLE),
        build_paragraph(info.subject_details, SUBJECT_DETAILS_STYLE),
    ]
    widths = [LOGO_COLUMN_WIDTH, TITLE_COLUMN_WIDTH, BADGE_COLUMN_WIDTH]
    return Table(
        [["", title, "", subject]], [*widths, theme.CONTENT_WIDTH - sum(widths)], style=UNPADDED_STYLE
    )


def _draw_draft_badge(canvas: Canvas) -> None:
    left = theme.PAGE_MARGIN + LOGO_COLUMN_WIDTH + TITLE_COLUMN_WIDTH
    center_y = HEADER_TOP - LOGO_SIZE / 2
    set_stroke(canvas, theme.DANGER, 1)
    canvas.setFillColor(theme.DANGER_TINT)
    canvas.roundRect(left, center_y - BADGE_HEIGHT / 2, BADGE_WIDTH, BADGE_HEIGHT, 5, fill=1)
    draw_text(canvas, left + BADGE_WIDTH / 2, center_y, "DRAFT", BADGE_STYLE)
