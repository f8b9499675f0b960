"""Tables and label/value grids. Both continue on the next page, within a row if necessary."""

from collections.abc import Iterable, Sequence
from typing import NamedTuple

from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, Table, TableStyle

from tidemark.pdf import theme
from tidemark.pdf.fonts import REGULAR_FONT
from tidemark.pdf.text_lines import StyledText, TextLines, wrap_text

Cell = str | StyledText

# Tall rows are divided here: reportlab's splitInRow raises LayoutError for a row just over a page tall.
MAX_LINES_PER_ROW = 4
ROW_PADDING = 1.75

UNPADDED_STYLE = TableStyle(
    [
        ("FONTNAME", (0, 0), (-1, -1), REGULAR_FONT),
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ("LEFTPADDING", (0, 0), (-1, -1), 0),
        ("RIGHTPADDING", (0, 0), (-1, -1), 0),
        ("TOPPADDING", (0, 0), (-1, -1), 0),
        ("BOTTOMPADDING", (0, 0), (-1, -1), 0),
    ]
)


class Column(NamedTuple):
    title: str
    relative_width: float = 1
    style: ParagraphStyle = theme.BODY_STYLE


class LabeledValue(NamedTuple):
    label: str
    value: str | None
    relative_width: float = 1
    style: ParagraphStyle = theme.BODY_STYLE
    placeholder: str = "Not recorded"


def build_table(columns: Sequence[Column], rows: Iterable[Sequence[Cell]]) -> Table:
    """The header repeats on each page. A `str` cell is printed in its column's style."""
    header = [[_style_title(column)] for column in columns]
    body = [
        [
            [StyledText(cell, column.style) if isinstance(cell, str) else cell]
            for column, cell in zip(columns, row, strict=True)
        ]
        for row in rows
    ]
    return _create_table([header, *body], [column.relative_width for column in columns], header_row_count=1)


def build_value_grid(*rows: Sequence[LabeledValue]) -> list[Flowable]:
    """Each row divides the page width by its own `relative_width` values."""
    return [
        _create_table([[_style_labeled_value(item) for item in row]], [item.relative_width for item in row])
        for row in rows
    ]


def _style_title(column: Column) -> StyledText:
    style = ParagraphStyle("Column title", theme.LABEL_STYLE, alignment=column.style.alignment)
    return StyledText(column.title, style)


def _style_labeled_value(item: LabeledValue) -> list[StyledText]:
    label = StyledText(item.label, theme.LABEL_STYLE)
    if item.value and item.value.strip():
        return [label, StyledText(item.value, item.style)]
    return [label, StyledText(item.placeholder, theme.MUTED_STYLE)]


def _create_table(
    rows: Sequence[Sequence[list[StyledText]]], relative_widths: Sequence[float], header_row_count: int = 0
) -> Table:
    widths = [theme.CONTENT_WIDTH * width / sum(relative_widths) for width in relative_widths]
    text_widths = [width - 2 * theme.CELL_PADDING for width in widths]
    style = TableStyle([("LEFTPADDING", (0, 0), (-1, -1), theme.CELL_PADDING)], parent=UNPADDED_STYLE)
    table_rows: list[list[TextLines]] = []
    for row in rows:
        first_index = len(table_rows)
        table_rows += _divide_row(row, text_widths)
        last_index = len(table_rows) - 1
        style.add("TOPPADDING", (0, first_index), (-1, first_index), ROW_PADDING)
        style.add("BOTTOMPADDING", (0, last_index), (-1, last_index), ROW_PADDING)
        style.add("LINEBELOW", (0, last_index), (-1, last_index), theme.HAIRLINE_WIDTH, theme.BORDER)
    return Table(table_rows, widths, style=style, repeatRows=header_row_count)


def _divide_row(row: Sequence[list[StyledText]], text_widths: Sequence[float]) -> list[list[TextLines]]:
    """Return `row` as consecutive rows of at most `MAX_LINES_PER_ROW` lines."""
    lines_by_cell = [
        [line for text in cell for line in wrap_text(text, width)]
        for cell, width in zip(row, text_widths, strict=True)
    ]
    line_count = max(1, *map(len, lines_by_cell))
    return [
        [
            TextLines(lines[offset : offset + MAX_LINES_PER_ROW], width)
            for lines, width in zip(lines_by_cell, text_widths, strict=True)
        ]
        for offset in range(0, line_count, MAX_LINES_PER_ROW)
    ]
