from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tidemark.appointments.models import Appointment, AppointmentStatus
from tidemark.charts.models import Chart, ChartState
from tidemark.core.clock import get_current_time

# A chart that nobody ends must not keep its devices signed in indefinitely.
MAX_ACTIVE_DURATION = timedelta(hours=12)


def is_case_active(db: Session, chart_id: UUID) -> bool:
    now = get_current_time()
    query = (
        select(Chart.id)
        .join(Appointment, Appointment.id == Chart.id)
        .where(
            Chart.id == chart_id,
            Chart.state == ChartState.DRAFT,
            Chart.anes_start.between(now - MAX_ACTIVE_DURATION, now),
            Chart.anes_end.is_(None),
            Appointment.status != AppointmentStatus.CANCELLED,
        )
    )
    return db.scalar(query) is not None
