"""Rows of boluses, infusion bars and numbered events."""

from collections.abc import Sequence
from typing import NamedTuple

from reportlab.lib.colors import Color, HexColor
from reportlab.lib.styles import ParagraphStyle

from tidemark.charts.dose_totals import DoseContext, get_infusion_end, is_given
from tidemark.charts.schemas.drugs import DrugCategory, DrugEntry
from tidemark.charts.schemas.events import ChartEvent
from tidemark.pdf import theme
from tidemark.pdf.fonts import BOLD_FONT
from tidemark.pdf.formatting import format_number
from tidemark.pdf.shapes import set_stroke
from tidemark.pdf.text import draw_text, measure_text
from tidemark.records.timeline.axis import LABEL_WIDTH, TimeAxis
from tidemark.records.timeline.rows import ROW_HEIGHT, TimelineRow

MARK_HEIGHT = 9
TEXT_PADDING = 2.5
MIN_BOLUS_WIDTH = 16
MIN_BAR_WIDTH = 1

DOSE_STYLE = theme.create_style(BOLD_FONT, 7)
EVENT_STYLE = theme.create_style(BOLD_FONT, 6, theme.WHITE)
# Tints of the ISO 26825 syringe label colors. Other categories have no label color.
CATEGORY_TINTS: dict[DrugCategory, Color] = {
    "induction": HexColor("#FAECA8"),
    "benzodiazepine": HexColor("#FFD9B0"),
    "opioid": HexColor("#C8E4F7"),
    "relaxant": HexColor("#FBC4C0"),
    "vasopressor": HexColor("#E3D2EE"),
    "anticholinergic": HexColor("#CFEBC0"),
    "antiemetic": HexColor("#FBD9CF"),
    "localAnesthetic": HexColor("#E1E5E7"),
}


class Mark(NamedTuple):
    """A rounded rectangle and its text, which starts at `text_left` and may lie beside it."""

    left: float
    right: float
    corner_radius: float
    fill: Color
    text: str
    text_left: float
    style: ParagraphStyle

    @property
    def outer_left(self) -> float:
        return min(self.left, self.text_left)

    @property
    def outer_right(self) -> float:
        return max(self.right, self.text_left + measure_text(self.text, self.style))


class MarkRow(TimelineRow):
    def __init__(self, axis: TimeAxis, label: str, unit: str, marks: Sequence[Mark]) -> None:
        super().__init__(axis, ROW_HEIGHT)
        self.label, self.unit, self.marks = label, unit, marks

    def draw(self) -> None:
        super().draw()
        self.draw_label(self.label, self.unit)
        bottom = (self.height - MARK_HEIGHT) / 2
        # The outline keeps a pale tint visible in a black-and-white copy.
        set_stroke(self.canv, theme.MUTED_TEXT, 0.4)
        for mark in self.marks:
            self.canv.setFillColor(mark.fill)
            self.canv.roundRect(
                mark.left, bottom, mark.right - mark.left, MARK_HEIGHT, mark.corner_radius, fill=1
            )
            draw_text(self.canv, mark.text_left, self.height / 2, mark.text, mark.style)


def build_drug_rows(axis: TimeAxis, entries: Sequence[DrugEntry], context: DoseContext) -> list[MarkRow]:
    """Return rows for each drug and unit that was given during `axis`."""
    groups: dict[tuple[str, str], list[DrugEntry]] = {}
    for entry in entries:
        groups.setdefault((entry.drug.lower(), entry.unit), []).append(entry)
    drug_order = [drug for drug, _unit in groups]
    rows = []
    for group in sorted(groups.values(), key=lambda group: drug_order.index(group[0].drug.lower())):
        marks = [mark for entry in group if (mark := _build_dose_mark(axis, entry, context))]
        rows += _distribute_marks(axis, group[0].drug, group[0].unit, marks)
    return rows


def build_event_rows(axis: TimeAxis, events: Sequence[ChartEvent]) -> list[MarkRow]:
    marks = [
        _build_pill(axis.get_x(event.occurred_at), MARK_HEIGHT, theme.PRIMARY, str(number), EVENT_STYLE)
        for number, event in enumerate(events, start=1)
        if event.occurred_at in axis
    ]
    return _distribute_marks(axis, "Events", "", marks)


def _build_dose_mark(axis: TimeAxis, entry: DrugEntry, context: DoseContext) -> Mark | None:
    if entry.start is None or not is_given(entry, context):
        return None
    text = "?" if entry.amount is None else format_number(entry.amount)
    fill = CATEGORY_TINTS.get(entry.category, theme.BACKGROUND)
    if entry.type == "infusion":
        left, right = axis.get_x(entry.start), axis.get_x(get_infusion_end(entry, context))
        return _build_bar(left, right, fill, text) if left < right or entry.start in axis else None
    if entry.start not in axis:
        return None
    return _build_pill(axis.get_column_center(entry.start), MIN_BOLUS_WIDTH, fill, text, DOSE_STYLE)


def _build_pill(center_x: float, min_width: float, fill: Color, text: str, style: ParagraphStyle) -> Mark:
    text_width = measure_text(text, style)
    width = max(min_width, text_width + TEXT_PADDING)
    left = min(max(center_x - width / 2, LABEL_WIDTH), theme.CONTENT_WIDTH - width)
    return Mark(left, left + width, MARK_HEIGHT / 2, fill, text, left + (width - text_width) / 2, style)


def _build_bar(left: float, right: float, fill: Color, text: str) -> Mark:
    """The bar's length is its duration, so `text` goes beside a bar that is too short for it."""
    right = max(right, left + MIN_BAR_WIDTH)
    padded_width = measure_text(text, DOSE_STYLE) + 2 * TEXT_PADDING
    if padded_width <= right - left:
        text_left = left
    elif right + padded_width <= theme.CONTENT_WIDTH:
        text_left = right
    else:
        text_left = left - padded_width
    return Mark(left, right, MIN_BAR_WIDTH / 2, fill, text, text_left + TEXT_PADDING, DOSE_STYLE)


def _distribute_marks(axis: TimeAxis, label: str, unit: str, marks: Sequence[Mark]) -> list[MarkRow]:
    """Put each mark in the first row where it overlaps no other."""
    rows: list[list[Mark]] = []
    for mark in sorted(marks, key=lambda mark: mark.outer_left):
        free_row = next((row for row in rows if row[-1].outer_right <= mark.outer_left), None)
        if free_row is None:
            rows.append([mark])
        else:
            free_row.append(mark)
    return [MarkRow(axis, label, unit, row) for row in rows]
