from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, contains_eager, joinedload

from tidemark.accounts.models import User
from tidemark.accounts.service import list_users
from tidemark.appointments.date_ranges import build_date_range_filter
from tidemark.appointments.models import Appointment
from tidemark.charts.field_updates import get_fields
from tidemark.charts.models import Chart
from tidemark.core.queries import get_record
from tidemark.substances.drug_history import DrugHistory
from tidemark.substances.lines import ChartedCase, load_lines
from tidemark.substances.schemas import SubstanceCase, SubstanceLogFilter


def list_log_cases(db: Session, log_filter: SubstanceLogFilter) -> list[SubstanceCase]:
    """Return the cases that have a line, in time order. A cancelled case can have drugs drawn for it."""
    cases = _load_cases(db, log_filter)
    if log_filter.provider_id is not None:
        provider = get_record(db, User, log_filter.provider_id)
        cases = [case for case in cases if provider.id in _get_provider_ids(case)]

    lines_by_chart_id = load_lines(db, DrugHistory(db), cases)
    user_names = {user.id: user.display_name for user in list_users(db)}
    return [
        SubstanceCase(
            chart_id=case.chart.id,
            date=case.appointment.local_date,
            timezone=case.appointment.office.timezone,
            patient_id=case.chart.patient_id,
            patient_name=case.appointment.patient.name,
            office_name=case.appointment.office.name,
            provider_names=[user_names[user_id] for user_id in _get_provider_ids(case)],
            lines=lines_by_chart_id[case.chart.id],
        )
        for case in cases
        if lines_by_chart_id[case.chart.id]
    ]


def _load_cases(db: Session, log_filter: SubstanceLogFilter) -> list[ChartedCase]:
    query = (
        select(Chart, Appointment)
        .join(Appointment, Appointment.id == Chart.id)
        .join(Appointment.office)
        .options(contains_eager(Appointment.office), joinedload(Appointment.patient))
        .where(build_date_range_filter(db, log_filter.first_date, log_filter.last_date))
        .order_by(Appointment.scheduled_start, Appointment.id)
    )
    return [ChartedCase(chart, appointment) for chart, appointment in db.execute(query)]


def _get_provider_ids(case: ChartedCase) -> list[UUID]:
    """The chart names who worked the case, which can differ from who was scheduled."""
    return get_fields(case.chart).provider_ids or case.appointment.provider_ids
