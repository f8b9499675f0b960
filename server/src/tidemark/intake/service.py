from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, defer

from tidemark.appointments.models import Appointment
from tidemark.intake.models import IntakeForm

UNASSIGNED_INTAKE_VALIDITY = timedelta(days=30)


def find_latest_intake(db: Session, patient_id: UUID) -> IntakeForm | None:
    query = select(IntakeForm).where(IntakeForm.patient_id == patient_id)
    return db.scalar(query.order_by(IntakeForm.submitted_at.desc(), IntakeForm.id).limit(1))


def find_ids_with_intake(db: Session, appointments: Sequence[Appointment]) -> set[UUID]:
    """Return the ids of the `appointments` whose forms are signed."""
    patient_ids = {appointment.patient_id for appointment in appointments}
    query = select(IntakeForm).where(IntakeForm.patient_id.in_(patient_ids))
    forms = db.scalars(query.options(defer(IntakeForm.answers))).all()
    return {
        appointment.id
        for appointment in appointments
        if any(_covers_appointment(form, appointment) for form in forms)
    }


def _covers_appointment(form: IntakeForm, appointment: Appointment) -> bool:
    if form.patient_id != appointment.patient_id:
        return False
    if form.appointment_id is not None:
        return form.appointment_id == appointment.id
    return form.submitted_on <= appointment.local_date <= form.submitted_on + UNASSIGNED_INTAKE_VALIDITY
