from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session, contains_eager

from tidemark.appointments.models import Appointment
from tidemark.charts.models import Chart
from tidemark.charts.schemas.chart import ChartSummary
from tidemark.core.errors import NotFoundError
from tidemark.schedule.schemas import ScheduledCase


def list_cases(db: Session, *conditions: ColumnElement[bool]) -> list[ScheduledCase]:
    """Return cases in time order. `conditions` may use `Appointment`, `Patient`, `Office` and `Chart`."""
    rows = db.execute(
        select(Appointment, Chart)
        .join(Appointment.patient)
        .join(Appointment.office)
        .outerjoin(Chart, Chart.id == Appointment.id)
        .options(contains_eager(Appointment.patient), contains_eager(Appointment.office))
        .where(Appointment.deleted_at.is_(None), *conditions)
        .order_by(Appointment.scheduled_start, Appointment.id)
    )
    return [_build_case(appointment, chart) for appointment, chart in rows]


def get_case(db: Session, appointment_id: UUID) -> ScheduledCase:
    cases = list_cases(db, Appointment.id == appointment_id)
    if not cases:
        raise NotFoundError(Appointment.__name__, appointment_id)
    return cases[0]


def _build_case(appointment: Appointment, chart: Chart | None) -> ScheduledCase:
    scheduled_case = ScheduledCase.model_validate(appointment)
    if chart is not None:
        scheduled_case.chart = ChartSummary.model_validate(chart)
    return scheduled_case
