from uuid import UUID

from sqlalchemy.orm import Session

from tidemark.appointments.models import Appointment
from tidemark.charts.errors import ChartSentError, PatientMismatchError
from tidemark.charts.models import Chart, ChartState
from tidemark.charts.schemas.fields import ChartFields
from tidemark.core.queries import get_record, lock_record
from tidemark.patients.models import Patient


def open_chart(db: Session, chart_id: UUID, patient_id: UUID) -> Chart:
    """Return the appointment's chart, creating it from the scheduled team if it is absent."""
    appointment = lock_record(db, Appointment, chart_id)
    check_patient(db, appointment.patient_id, patient_id)
    if appointment.has_chart:
        return get_record(db, Chart, chart_id)

    appointment.has_chart = True
    # An offline device can chart a case while someone else deletes its appointment.
    appointment.deleted_at = None
    fields = ChartFields(
        provider_ids=appointment.provider_ids,
        anes_assistant_ids=appointment.anes_assistant_ids,
        dentist=appointment.dentist,
        procedure=appointment.procedure,
    )
    chart = Chart(
        id=chart_id, patient_id=patient_id, fields=fields.model_dump(mode="json", exclude_unset=True)
    )
    db.add(chart)
    db.flush()
    return chart


def check_patient(db: Session, expected_patient_id: UUID, patient_id: UUID | None) -> None:
    """A request may omit `patient_id`. That of another organization is not found."""
    if patient_id is not None and patient_id != expected_patient_id:
        get_record(db, Patient, patient_id)
        raise PatientMismatchError(f"patient_id={patient_id} is not the appointment's patient")


def check_draft(chart: Chart) -> None:
    if chart.state is ChartState.SENT:
        raise ChartSentError(f"Chart with id={chart.id} is sent and cannot change")
