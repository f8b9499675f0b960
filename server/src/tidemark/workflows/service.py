from uuid import UUID

from sqlalchemy.orm import Session

from tidemark.accounts.models import User
from tidemark.adapters.file_storage import FileStorage
from tidemark.appointments import service as appointments
from tidemark.appointments.models import Appointment, AppointmentStatus
from tidemark.appointments.schemas import AppointmentUpdateRequest
from tidemark.auth.sessions import Actor
from tidemark.charts import operations
from tidemark.charts.models import Chart
from tidemark.charts.schemas.operations import OperationBatchRequest
from tidemark.kits.sessions import release_chart_kits, update_session_ends
from tidemark.rates.pricing import freeze_case_rate
from tidemark.submissions import service as submissions
from tidemark.submissions.schemas import ChartSendRequest


def update_appointment(
    db: Session, user: User, appointment_id: UUID, request: AppointmentUpdateRequest
) -> Appointment:
    """Cancelling releases the kit, so that the next patient's readings stay out of this chart."""
    previous_status = appointments.get_appointment(db, appointment_id).status
    # Kits and charts are locked before their appointment.
    if request.status is AppointmentStatus.CANCELLED and previous_status is not AppointmentStatus.CANCELLED:
        release_chart_kits(db, appointment_id)
    return appointments.update_appointment(db, user, appointment_id, request)


def apply_operations(
    db: Session, actor: Actor, chart_id: UUID, request: OperationBatchRequest
) -> operations.BatchResult:
    result = operations.apply_operations(db, actor, chart_id, request)
    if result.has_anes_end_changed:
        update_session_ends(db, result.chart)
    return result


def send_chart(
    db: Session, files: FileStorage, user: User, chart_id: UUID, request: ChartSendRequest
) -> Chart:
    chart = submissions.send_chart(db, files, user, chart_id, request)
    freeze_case_rate(db, appointments.get_appointment(db, chart_id))
    return chart
