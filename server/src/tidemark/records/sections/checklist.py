from reportlab.platypus import Flowable, PageBreak

from tidemark.charts.schemas.fields import ChecklistAnswer
from tidemark.pdf.sections import build_section
from tidemark.pdf.tables import Cell, Column, build_table
from tidemark.pdf.text_lines import StyledText
from tidemark.pdf.theme import ALERT_STYLE, MUTED_STYLE, STRONG_STYLE
from tidemark.records.chart_record import ChartRecord
from tidemark.records.labels import CHECKLIST_ITEMS
from tidemark.records.sections.signature import build_signature_section

# Texas prescribes this exact title.
CHECKLIST_TITLE = "Preoperative sedation/anesthesia checklist"
COLUMNS = (Column("Item", 2), Column("Status", style=STRONG_STYLE), Column("Reason for omission", 2))


def build_checklist_page(record: ChartRecord) -> list[Flowable]:
    rows = [_build_row(label, record.chart.checklist.get(item)) for item, label in CHECKLIST_ITEMS.items()]
    return [
        PageBreak(),
        *build_section(CHECKLIST_TITLE, build_table(COLUMNS, rows)),
        *build_signature_section(record),
    ]


def _build_row(label: str, answer: ChecklistAnswer | None) -> list[Cell]:
    if answer is None:
        return [label, StyledText("Not recorded", MUTED_STYLE), ""]
    if answer.is_done:
        return [label, "Done", ""]
    return [label, StyledText("Omitted", ALERT_STYLE), answer.omission_reason or "No reason recorded"]
