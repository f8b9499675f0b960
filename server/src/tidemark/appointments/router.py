from uuid import UUID

from fastapi import status

from tidemark.appointments import service
from tidemark.appointments.schemas import AppointmentCreateRequest, AppointmentResponse
from tidemark.audit.models import AuditAction
from tidemark.audit.service import record_access
from tidemark.auth.access import Coordinator, Database, Member, ProtectedRouter

router = ProtectedRouter(prefix="/appointments", tags=["appointments"])


@router.post("", status_code=status.HTTP_201_CREATED)
def create_appointment(
    request: AppointmentCreateRequest, actor: Coordinator, db: Database
) -> AppointmentResponse:
    appointment = service.create_appointment(db, request)
    record_access(db, actor, AuditAction.CREATE, "appointment", appointment.patient_id)
    return service.build_appointment_response(actor.user, appointment)


@router.get("/{appointment_id}")
def get_appointment(appointment_id: UUID, actor: Member, db: Database) -> AppointmentResponse:
    appointment = service.get_appointment(db, appointment_id)
    record_access(db, actor, AuditAction.READ, "appointment", appointment.patient_id)
    return service.build_appointment_response(actor.user, appointment)


@router.delete("/{appointment_id}", status_code=status.HTTP_204_NO_CONTENT)
def delete_appointment(appointment_id: UUID, actor: Coordinator, db: Database) -> None:
    """An appointment with a chart or a payment can only be cancelled."""
    appointment = service.delete_appointment(db, appointment_id)
    record_access(db, actor, AuditAction.DELETE, "appointment", appointment.patient_id)
