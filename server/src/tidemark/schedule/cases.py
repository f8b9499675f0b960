from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, false, func, or_, select
from sqlalchemy.orm import Session, contains_eager, load_only

from tidemark.appointments.models import Appointment, AppointmentStatus
from tidemark.charts.models import Chart
from tidemark.charts.schemas.chart import ChartSummary
from tidemark.core.errors import NotFoundError
from tidemark.intake.service import find_ids_with_intake
from tidemark.schedule.schemas import OverlapRequest, ScheduledCase, VisitSummary
from tidemark.schedule.visits import load_past_visits

MAX_EXPECTED_DURATION = timedelta(days=1)


def list_cases(db: Session, *conditions: ColumnElement[bool]) -> list[ScheduledCase]:
    """Return cases in time order. `conditions` may use `Appointment`, `Patient`, `Office` and `Chart`."""
    rows = db.execute(
        select(Appointment, Chart)
        .join(Appointment.patient)
        .join(Appointment.office)
        .outerjoin(Chart, Chart.id == Appointment.id)
        .options(contains_eager(Appointment.patient), contains_eager(Appointment.office))
        .options(load_only(Chart.state, Chart.version, Chart.anes_start, Chart.anes_end))
        .where(Appointment.deleted_at.is_(None), *conditions)
        .order_by(Appointment.scheduled_start, Appointment.id)
    ).all()
    visits = load_past_visits(db, {appointment.patient_id for appointment, _chart in rows})
    ids_with_intake = find_ids_with_intake(db, [appointment for appointment, _chart in rows])
    cases = [_build_case(appointment, chart, visits[appointment.patient_id]) for appointment, chart in rows]
    for case in cases:
        case.has_intake = case.id in ids_with_intake
    return cases


def get_case(db: Session, appointment_id: UUID) -> ScheduledCase:
    cases = list_cases(db, Appointment.id == appointment_id)
    if not cases:
        raise NotFoundError(Appointment.__name__, appointment_id)
    return cases[0]


def build_provider_filter(provider_ids: list[UUID]) -> ColumnElement[bool]:
    """Match the appointments that have any of `provider_ids`."""
    conditions = [
        func.json_contains(Appointment.provider_ids, func.json_quote(str(provider_id)))
        for provider_id in provider_ids
    ]
    return or_(false(), *conditions)


def list_overlapping_cases(db: Session, request: OverlapRequest) -> list[ScheduledCase]:
    start = request.scheduled_start
    candidates = list_cases(
        db,
        build_provider_filter(request.provider_ids),
        Appointment.id != request.excluded_appointment_id,
        Appointment.status != AppointmentStatus.CANCELLED,
        Appointment.scheduled_start > start - MAX_EXPECTED_DURATION,
        Appointment.scheduled_start < _get_expected_end(request),
    )
    return [case for case in candidates if _get_expected_end(case) > start]


def _get_expected_end(booking: OverlapRequest | ScheduledCase) -> datetime:
    return booking.scheduled_start + timedelta(minutes=booking.expected_minutes)


def _build_case(appointment: Appointment, chart: Chart | None, visits: list[VisitSummary]) -> ScheduledCase:
    scheduled_case = ScheduledCase.model_validate(appointment)
    if chart is not None:
        scheduled_case.chart = ChartSummary.model_validate(chart)
    scheduled_case.set_last_visit(
        [visit for visit in visits if visit.scheduled_start < appointment.scheduled_start]
    )
    outcomes = {visit.appointment_id: visit.outcome for visit in visits}
    scheduled_case.outcome = outcomes.get(appointment.id)
    return scheduled_case
