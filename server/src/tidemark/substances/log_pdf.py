from collections.abc import Sequence
from datetime import date, timedelta
from itertools import groupby
from zoneinfo import ZoneInfo

from reportlab.platypus import Flowable
from sqlalchemy.orm import Session

from tidemark.accounts.models import Organization, User
from tidemark.core.clock import get_current_time
from tidemark.core.queries import get_record
from tidemark.pdf.document import DocumentInfo, render_document
from tidemark.pdf.fonts import BOLD_FONT, REGULAR_FONT
from tidemark.pdf.formatting import format_date, format_number, format_time, format_timestamp, join_parts
from tidemark.pdf.sections import NOTE_STYLE, build_section
from tidemark.pdf.tables import Cell, Column, build_table
from tidemark.pdf.text import build_paragraph, shrink_to_fit
from tidemark.pdf.text_lines import StyledText
from tidemark.pdf.theme import CAPTION_STYLE, CELL_PADDING, DANGER, align_right, create_style
from tidemark.substances.balance import INFUSION_TOLERANCE_PERCENT
from tidemark.substances.formatting import format_status, format_strength
from tidemark.substances.schemas import SubstanceCase, SubstanceLine, SubstanceLogFilter

CELL_STYLE = create_style(REGULAR_FONT, 7)
PROBLEM_STYLE = create_style(BOLD_FONT, 7, DANGER)
AMOUNT_STYLE = align_right(CELL_STYLE)
AMOUNT_WIDTH = 40
# The widths are in points, because they add up to CONTENT_WIDTH.
COLUMNS = (
    Column("Date", 32, CELL_STYLE),
    Column("Patient and office", 80, CELL_STYLE),
    Column("Drug, strength", 62, CELL_STYLE),
    *(Column(title, AMOUNT_WIDTH, AMOUNT_STYLE) for title in ("Drawn", "Given", "Wasted", "Returned")),
    Column("Given by", 53, CELL_STYLE),
    Column("Witness", 47, CELL_STYLE),
    Column("Status", 53, CELL_STYLE),
    Column("Recorded", 53, CAPTION_STYLE),
)
BALANCE_NOTE = (
    "An entry adds up when drawn equals given plus wasted plus returned, "
    f"within {INFUSION_TOLERANCE_PERCENT}% of any amount infused."
)


def render_log_pdf(
    db: Session, user: User, log_filter: SubstanceLogFilter, cases: Sequence[SubstanceCase]
) -> bytes:
    content: list[Flowable] = [build_paragraph(_summarize_cases(cases), NOTE_STYLE)]
    # reportlab lays out the rest of a table again for each page, so one long table takes quadratic time.
    for week_start, week_cases in groupby(sorted(cases, key=lambda case: case.date), _get_week_start):
        rows = [_build_row(case, line) for case in week_cases for line in case.lines]
        content += build_section(f"Week of {format_date(week_start)}", build_table(COLUMNS, rows))

    provider = get_record(db, User, log_filter.provider_id) if log_filter.provider_id else None
    zone = ZoneInfo(cases[0].timezone if cases else "UTC")
    info = DocumentInfo(
        title="Controlled-substance log",
        practice_name=get_record(db, Organization, user.org_id).name,
        subject=provider.display_name if provider else "All providers",
        subject_details=" to ".join(map(format_date, sorted({log_filter.first_date, log_filter.last_date}))),
        footer=join_parts(
            "Confidential patient information", f"Generated {format_timestamp(get_current_time(), zone)}"
        ),
    )
    return render_document(info, content)


def _get_week_start(case: SubstanceCase) -> date:
    return case.date - timedelta(days=case.date.weekday())


def _summarize_cases(cases: Sequence[SubstanceCase]) -> str:
    lines = [line for case in cases for line in case.lines]
    if not lines:
        return "No controlled substances were charted or logged on these dates."
    complete_count = sum(not line.problems for line in lines)
    return f"Complete entries: {complete_count} of {len(lines)}. {BALANCE_NOTE}"


def _build_row(case: SubstanceCase, line: SubstanceLine) -> list[Cell]:
    drug, entry = line.drug, line.entry
    if entry is None:
        amounts = [None, line.given.amount, None, None]
        witness_name = note = recording_details = ""
    else:
        amounts = [entry.drawn, line.given.amount, entry.wasted, entry.returned]
        witness_name, note = entry.witness_name or "", entry.note
        recording_details = join_parts(
            entry.recorded_by_name,
            format_time(entry.recorded_at, ZoneInfo(case.timezone), case.date),
            f"Revision {entry.version}" if entry.version > 1 else None,
            separator="\n",
        )
    return [
        f"{case.date:%b} {case.date.day}\n{case.date.year}",
        f"{case.patient_name}\n{case.office_name}",
        f"{drug.name}\n{join_parts(f'C-{drug.schedule}', format_strength(drug), separator=', ')}",
        *(_build_amount_cell(amount, drug.unit) for amount in amounts),
        "\n".join(case.provider_names),
        witness_name,
        StyledText(
            join_parts(format_status(line), note, separator="\n"),
            PROBLEM_STYLE if line.problems else CELL_STYLE,
        ),
        recording_details,
    ]


def _build_amount_cell(amount: float | None, unit: str) -> Cell:
    if amount is None:
        return "—"
    number = format_number(amount)
    # A number that wraps reads as two numbers. One point of margin absorbs rounding.
    style = shrink_to_fit(number, AMOUNT_STYLE, AMOUNT_WIDTH - 2 * CELL_PADDING - 1)
    return StyledText(f"{number} {unit}", style)
