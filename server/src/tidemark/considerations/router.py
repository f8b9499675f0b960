from uuid import UUID

from fastapi import status

from tidemark.appointments.service import get_appointment
from tidemark.audit.models import AuditAction
from tidemark.audit.service import record_access
from tidemark.auth.access import Database, Member, ProtectedRouter, Provider
from tidemark.considerations import edits, service
from tidemark.considerations.schemas import (
    ApprovalRequest,
    BulletEdit,
    ConsiderationsResponse,
    DobConfirmationRequest,
    EditResetRequest,
    MedicationEdit,
)

router = ProtectedRouter(tags=["considerations"])


@router.get("/appointments/{appointment_id}/considerations")
def get_considerations(appointment_id: UUID, actor: Member, db: Database) -> ConsiderationsResponse:
    appointment = get_appointment(db, appointment_id)
    record_access(db, actor, AuditAction.READ, "considerations", appointment.patient_id)
    return service.build_considerations(db, appointment)


@router.post("/appointments/{appointment_id}/considerations/approve", status_code=status.HTTP_204_NO_CONTENT)
def approve_considerations(
    appointment_id: UUID, request: ApprovalRequest, actor: Provider, db: Database
) -> None:
    appointment = get_appointment(db, appointment_id)
    service.approve_considerations(db, actor.user, appointment, request.revision)
    record_access(db, actor, AuditAction.CREATE, "considerationsApproval", appointment.patient_id)


@router.put("/patients/{patient_id}/considerations/bullets", status_code=status.HTTP_204_NO_CONTENT)
def save_consideration_bullet(patient_id: UUID, request: BulletEdit, actor: Provider, db: Database) -> None:
    edits.save_bullet_edit(db, patient_id, request)
    record_access(db, actor, AuditAction.UPDATE, "considerations", patient_id)


@router.put("/patients/{patient_id}/considerations/medications", status_code=status.HTTP_204_NO_CONTENT)
def save_consideration_medication(
    patient_id: UUID, request: MedicationEdit, actor: Provider, db: Database
) -> None:
    edits.save_medication_edit(db, patient_id, request)
    record_access(db, actor, AuditAction.UPDATE, "considerations", patient_id)


@router.post("/patients/{patient_id}/considerations/reset", status_code=status.HTTP_204_NO_CONTENT)
def reset_consideration(patient_id: UUID, request: EditResetRequest, actor: Provider, db: Database) -> None:
    """Discard the edit of one bullet or medication."""
    edits.reset_edit(db, patient_id, request.key)
    record_access(db, actor, AuditAction.UPDATE, "considerations", patient_id)


@router.post("/patients/{patient_id}/confirm-dob", status_code=status.HTTP_204_NO_CONTENT)
def confirm_dob(patient_id: UUID, request: DobConfirmationRequest, actor: Member, db: Database) -> None:
    service.confirm_dob(db, patient_id, request.dob)
    record_access(db, actor, AuditAction.UPDATE, "dateOfBirth", patient_id)
