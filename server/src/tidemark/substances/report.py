from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, defer, joinedload

from tidemark.accounts.models import User
from tidemark.accounts.service import list_users
from tidemark.appointments.date_ranges import DATE_INDEX_HINT, build_date_range_filter
from tidemark.appointments.models import Appointment
from tidemark.charts.field_updates import get_fields
from tidemark.charts.models import Chart
from tidemark.core.batches import split_into_batches
from tidemark.core.queries import get_record
from tidemark.offices.models import Office
from tidemark.patients.models import Patient
from tidemark.substances.drug_history import DrugHistory
from tidemark.substances.lines import ChartedCase, load_lines
from tidemark.substances.schemas import SubstanceCase, SubstanceLine, SubstanceLogFilter


def list_log_cases(db: Session, log_filter: SubstanceLogFilter) -> list[SubstanceCase]:
    """Return the cases that have a line, in time order. A cancelled case can have drugs drawn for it."""
    provider = get_record(db, User, log_filter.provider_id) if log_filter.provider_id else None
    history = DrugHistory(db)
    user_names = {user.id: user.display_name for user in list_users(db)}
    log_cases = []
    for chart_ids in split_into_batches(_list_chart_ids(db, log_filter)):
        cases = _load_cases(db, chart_ids)
        if provider is not None:
            cases = [case for case in cases if provider.id in _get_provider_ids(case)]
        lines_by_chart_id = load_lines(db, history, cases)
        log_cases += [
            _build_log_case(case, lines, user_names)
            for case in cases
            if (lines := lines_by_chart_id[case.chart.id])
        ]
    return log_cases


def _list_chart_ids(db: Session, log_filter: SubstanceLogFilter) -> Sequence[UUID]:
    query = (
        select(Chart.id)
        .join(Appointment, Appointment.id == Chart.id)
        .join(Appointment.office)
        .with_hint(Appointment, DATE_INDEX_HINT)
        .where(build_date_range_filter(db, log_filter.first_date, log_filter.last_date))
        .order_by(Appointment.scheduled_start, Appointment.id)
    )
    return db.scalars(query).all()


def _load_cases(db: Session, chart_ids: Sequence[UUID]) -> list[ChartedCase]:
    """Return the cases in the order of `chart_ids`."""
    query = (
        select(Chart, Appointment)
        .join(Appointment, Appointment.id == Chart.id)
        .options(
            defer(Chart.field_stamps),
            joinedload(Appointment.office).load_only(Office.name, Office.timezone),
            joinedload(Appointment.patient).load_only(Patient.name),
        )
        .where(Chart.id.in_(chart_ids))
    )
    cases = {chart.id: ChartedCase(chart, appointment) for chart, appointment in db.execute(query)}
    return [cases[chart_id] for chart_id in chart_ids]


def _build_log_case(
    case: ChartedCase, lines: list[SubstanceLine], user_names: Mapping[UUID, str]
) -> SubstanceCase:
    return SubstanceCase(
        chart_id=case.chart.id,
        date=case.appointment.local_date,
        timezone=case.appointment.office.timezone,
        patient_id=case.chart.patient_id,
        patient_name=case.appointment.patient.name,
        office_name=case.appointment.office.name,
        provider_names=[user_names[user_id] for user_id in _get_provider_ids(case)],
        lines=lines,
    )


def _get_provider_ids(case: ChartedCase) -> list[UUID]:
    """The chart names who worked the case, which can differ from who was scheduled."""
    return get_fields(case.chart).provider_ids or case.appointment.provider_ids
