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
from tidemark.pdf.formatting import format_date, format_quantity, format_time, format_timestamp, join_parts
from tidemark.pdf.sections import NOTE_STYLE, build_section
from tidemark.pdf.tables import Cell, Column, build_table
from tidemark.pdf.text import build_paragraph
from tidemark.pdf.text_lines import StyledText
from tidemark.pdf.theme import ALERT_STYLE, BODY_STYLE, CAPTION_STYLE, align_right
from tidemark.substances.balance import INFUSION_TOLERANCE_PERCENT
from tidemark.substances.formatting import format_status, format_strength
from tidemark.substances.schemas import SubstanceCase, SubstanceLine, SubstanceLogFilter

AMOUNT_STYLE = align_right(BODY_STYLE)
COLUMNS = (
    Column("Date", 34),
    Column("Patient and office", 88),
    Column("Drug and strength", 66),
    *(Column(title, 39, AMOUNT_STYLE) for title in ("Drawn", "Given", "Wasted", "Returned")),
    Column("Given by", 48),
    Column("Witness", 48),
    Column("Status", 60),
    Column("Recorded", 54, CAPTION_STYLE),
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
        *("—" if amount is None else format_quantity(amount, drug.unit) for amount in amounts),
        "\n".join(case.provider_names),
        witness_name,
        StyledText(
            join_parts(format_status(line), note, separator="\n"),
            ALERT_STYLE if line.problems else BODY_STYLE,
        ),
        recording_details,
    ]
