"""Page geometry, colors and text styles. Lengths are in points."""

from reportlab.lib.colors import Color, HexColor
from reportlab.lib.enums import TA_CENTER, TA_RIGHT
from reportlab.lib.pagesizes import LETTER
from reportlab.lib.styles import ParagraphStyle

from tidemark.pdf.fonts import BOLD_FONT, REGULAR_FONT

PAGE_WIDTH, PAGE_HEIGHT = LETTER
PAGE_MARGIN = 36
CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN
CELL_PADDING = 5
HAIRLINE_WIDTH = 0.5
LINE_HEIGHT_RATIO = 1.25

BRAND = HexColor("#23A2A4")
PRIMARY = HexColor("#007575")
PRIMARY_TINT = HexColor("#E4F1EF")
BACKGROUND = HexColor("#EFF5F5")
WHITE = HexColor("#FFFFFF")
BORDER = HexColor("#DCE6E6")
STRONG_BORDER = HexColor("#C5D3D3")
TEXT = HexColor("#1F2D35")
MUTED_TEXT = HexColor("#5B6B74")
WARNING = HexColor("#8A5300")
WARNING_TINT = HexColor("#FFF3D6")
DANGER = HexColor("#B42318")
DANGER_TINT = HexColor("#FDECEA")


def create_style(font_name: str, font_size: float, color: Color = TEXT) -> ParagraphStyle:
    return ParagraphStyle(
        f"{font_name} {font_size}",
        fontName=font_name,
        fontSize=font_size,
        leading=font_size * LINE_HEIGHT_RATIO,
        textColor=color,
    )


def align_right(style: ParagraphStyle) -> ParagraphStyle:
    return ParagraphStyle(f"{style.name} right", style, alignment=TA_RIGHT)


def align_center(style: ParagraphStyle) -> ParagraphStyle:
    return ParagraphStyle(f"{style.name} center", style, alignment=TA_CENTER)


TITLE_STYLE = create_style(BOLD_FONT, 13)
HEADING_STYLE = create_style(BOLD_FONT, 9.5, PRIMARY)
BODY_STYLE = create_style(REGULAR_FONT, 8.5)
STRONG_STYLE = create_style(BOLD_FONT, 8.5)
MUTED_STYLE = create_style(REGULAR_FONT, 8.5, MUTED_TEXT)
ALERT_STYLE = create_style(BOLD_FONT, 8.5, DANGER)
LABEL_STYLE = create_style(BOLD_FONT, 6.5, MUTED_TEXT)
CAPTION_STYLE = create_style(REGULAR_FONT, 7, MUTED_TEXT)
