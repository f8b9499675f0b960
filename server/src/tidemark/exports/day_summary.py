"""The summary page of a day's ZIP: every case with its chart's state, and every cancellation's reason."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from reportlab.platypus import Flowable
from sqlalchemy.orm import Session

from tidemark.accounts.models import Organization
from tidemark.appointments.date_ranges import build_date_range_filter
from tidemark.appointments.models import AppointmentStatus
from tidemark.charts.models import ChartState
from tidemark.core.queries import get_record
from tidemark.pdf.document import DocumentInfo, render_document
from tidemark.pdf.formatting import format_date, format_time, join_parts
from tidemark.pdf.sections import build_section
from tidemark.pdf.tables import Column, build_table
from tidemark.pdf.theme import STRONG_STYLE
from tidemark.schedule.cases import list_cases
from tidemark.schedule.schemas import ScheduledCase
from tidemark.submissions.billable_times import load_billable_times
from tidemark.submissions.day_reviews import has_anesthesia_record
from tidemark.submissions.schemas import BillableTimes

CASE_COLUMNS = (
    Column("Scheduled"),
    Column("Patient", 2.2, STRONG_STYLE),
    Column("Date of birth", 1.2),
    Column("Office", 2),
)
CHART_COLUMN = Column("Chart", 1.4)
TREATED_COLUMNS = (*CASE_COLUMNS, Column("Anesthesia", 2.2), CHART_COLUMN)
CANCELLED_COLUMNS = (*CASE_COLUMNS, Column("Reason", 2.2, STRONG_STYLE), CHART_COLUMN)


@dataclass(frozen=True)
class DaySummary:
    practice_name: str
    local_date: date
    cases: list[ScheduledCase]
    chart_ids: list[UUID]
    times_by_chart_id: dict[UUID, BillableTimes]

    def format_time(self, case: ScheduledCase, instant: datetime) -> str:
        return format_time(instant, ZoneInfo(case.office.timezone), self.local_date)


def load_day_summary(db: Session, org_id: UUID, local_date: date) -> DaySummary:
    cases = list_cases(db, build_date_range_filter(db, local_date, local_date))
    chart_ids = [case.id for case in cases if has_anesthesia_record(db, case)]
    practice_name = get_record(db, Organization, org_id).name
    return DaySummary(practice_name, local_date, cases, chart_ids, load_billable_times(db, chart_ids))


def render_day_summary(summary: DaySummary) -> bytes:
    treated_rows, cancelled_rows = [], []
    for case in summary.cases:
        if case.status is AppointmentStatus.CANCELLED:
            cancelled_rows.append(_build_row(summary, case, case.cancel_reason or "No reason given"))
        else:
            treated_rows.append(_build_row(summary, case, _format_anesthesia_times(summary, case)))

    info = DocumentInfo(
        title="Day summary",
        practice_name=summary.practice_name,
        subject=format_date(summary.local_date),
        subject_details=join_parts(f"Patients: {len(treated_rows)}", f"Cancelled: {len(cancelled_rows)}"),
        footer="Times are in each office's time zone.",
    )
    return render_document(
        info,
        [
            *_build_table_section("Patients", TREATED_COLUMNS, treated_rows),
            *_build_table_section("Cancellations", CANCELLED_COLUMNS, cancelled_rows),
        ],
    )


def _build_table_section(title: str, columns: Sequence[Column], rows: list[list[str]]) -> list[Flowable]:
    return build_section(title, build_table(columns, rows)) if rows else build_section(title)


def _build_row(summary: DaySummary, case: ScheduledCase, details: str) -> list[str]:
    chart_state = "No chart"
    if case.chart is not None and case.id in summary.chart_ids:
        chart_state = "Signed" if case.chart.state is ChartState.SENT else "DRAFT, not sent"
    return [
        summary.format_time(case, case.scheduled_start),
        case.patient.name,
        format_date(case.patient.dob),
        case.office.name,
        details,
        chart_state,
    ]


def _format_anesthesia_times(summary: DaySummary, case: ScheduledCase) -> str:
    times = summary.times_by_chart_id.get(case.id)
    if case.chart is None or times is None or times.anes_start is None:
        return "Not started"
    start_text = summary.format_time(case, times.anes_start)
    if times.anes_end is None:
        return f"Started {start_text}"
    text = f"{start_text} to {summary.format_time(case, times.anes_end)}"
    is_corrected = (times.anes_start, times.anes_end) != (case.chart.anes_start, case.chart.anes_end)
    return f"{text}\nCorrected by addendum" if is_corrected else text
