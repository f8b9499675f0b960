"""Lists the charts that one clinician still has to finish."""

from datetime import date, timedelta

from sqlalchemy.orm import Session

from tidemark.accounts.models import User
from tidemark.appointments.date_ranges import build_date_range_filter
from tidemark.appointments.models import AppointmentStatus
from tidemark.appointments.service import get_appointment
from tidemark.charts.chart_view import build_chart_view
from tidemark.charts.dose_totals import DoseContext, is_given
from tidemark.charts.field_updates import get_fields
from tidemark.charts.models import Chart, ChartState
from tidemark.core.clock import get_current_time
from tidemark.core.queries import get_record
from tidemark.schedule.cases import list_cases
from tidemark.schedule.schemas import ScheduledCase
from tidemark.submissions.addenda import list_addenda
from tidemark.submissions.late_entries import build_late_arrival_filter, find_late_entries
from tidemark.submissions.review import review_chart
from tidemark.submissions.schemas import CaseReview

# After this, late entries are offered only on the chart itself.
LATE_ENTRY_REMINDER_PERIOD = timedelta(days=14)


def review_day(db: Session, user: User, local_date: date) -> list[CaseReview]:
    cases = list_cases(db, build_date_range_filter(db, local_date, local_date))
    return [_review_case(db, case) for case in cases if _is_responsible(db, user, case)]


def has_anesthesia_record(db: Session, case: ScheduledCase) -> bool:
    """A cancelled case's draft counts as a record only if the patient was given a drug."""
    if case.chart is None:
        return False
    if case.status is not AppointmentStatus.CANCELLED or case.chart.state is ChartState.SENT:
        return True
    return _has_given_drug(db, get_record(db, Chart, case.id))


def list_unsent_cases(db: Session, user: User, before_date: date) -> list[ScheduledCase]:
    return [
        case
        for case in list_cases(db, Chart.state == ChartState.DRAFT)
        if get_appointment(db, case.id).local_date < before_date
        and _is_responsible(db, user, case)
        and has_anesthesia_record(db, case)
    ]


def list_cases_with_late_entries(db: Session, user: User) -> list[ScheduledCase]:
    is_recent = Chart.sent_at > get_current_time() - LATE_ENTRY_REMINDER_PERIOD
    cases = list_cases(db, is_recent, build_late_arrival_filter())
    return [case for case in cases if _is_responsible(db, user, case) and _has_late_entries(db, case)]


def _review_case(db: Session, case: ScheduledCase) -> CaseReview:
    if case.chart is None or case.chart.state is ChartState.SENT:
        return CaseReview(scheduled_case=case)
    chart = get_record(db, Chart, case.id)
    # The times shown must be those of the reviewed version, even if an edit landed in between.
    case.chart = case.chart.model_copy(update={"anes_start": chart.anes_start, "anes_end": chart.anes_end})
    return CaseReview(
        scheduled_case=case, review=review_chart(db, chart), has_given_drug=_has_given_drug(db, chart)
    )


def _is_responsible(db: Session, user: User, case: ScheduledCase) -> bool:
    """True for the scheduled or charted team and the signer, and for everyone if there is no provider."""
    provider_ids, assistant_ids = set(case.provider_ids), set(case.anes_assistant_ids)
    if case.chart is not None:
        chart = get_record(db, Chart, case.id)
        if chart.sent_by_id == user.id:
            return True
        fields = get_fields(chart)
        provider_ids.update(fields.provider_ids)
        assistant_ids.update(fields.anes_assistant_ids)
    return not provider_ids or user.id in provider_ids | assistant_ids


def _has_given_drug(db: Session, chart: Chart) -> bool:
    view = build_chart_view(db, chart)
    context = DoseContext(weight_kg=view.weight_kg, anes_end=view.anes_end, now=get_current_time())
    return any(is_given(dose, context) for dose in view.drug_entries)


def _has_late_entries(db: Session, case: ScheduledCase) -> bool:
    late_entries = find_late_entries(db, get_record(db, Chart, case.id), list_addenda(db, case.id))
    return bool(late_entries.edits or late_entries.readings)
