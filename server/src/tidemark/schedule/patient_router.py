"""The patient routes whose responses include visits, which the `patients` package cannot import."""

from uuid import UUID

from fastapi import status

from tidemark.appointments.models import Appointment
from tidemark.appointments.service import redact_money
from tidemark.audit.models import AuditAction
from tidemark.audit.service import record_access
from tidemark.auth.access import Coordinator, Database, Member, ProtectedRouter
from tidemark.core.queries import get_record
from tidemark.patients import service
from tidemark.patients.models import Patient
from tidemark.patients.schemas import PatientCreateRequest, PatientUpdateRequest
from tidemark.schedule.cases import list_cases
from tidemark.schedule.schemas import PatientWithLastVisit, ScheduledCase
from tidemark.schedule.service import attach_last_visit

router = ProtectedRouter(prefix="/patients")


@router.post("", status_code=status.HTTP_201_CREATED)
def create_patient(request: PatientCreateRequest, actor: Coordinator, db: Database) -> PatientWithLastVisit:
    patient = service.create_patient(db, request)
    record_access(db, actor, AuditAction.CREATE, "patient", patient.id)
    return attach_last_visit(db, patient)


@router.get("/{patient_id}")
def get_patient(patient_id: UUID, actor: Member, db: Database) -> PatientWithLastVisit:
    patient = get_record(db, Patient, patient_id)
    record_access(db, actor, AuditAction.READ, "patient", patient.id)
    return attach_last_visit(db, patient)


@router.patch("/{patient_id}")
def update_patient(
    patient_id: UUID, request: PatientUpdateRequest, actor: Coordinator, db: Database
) -> PatientWithLastVisit:
    patient = service.update_patient(db, patient_id, request)
    record_access(db, actor, AuditAction.UPDATE, "patient", patient.id)
    return attach_last_visit(db, patient)


@router.get("/{patient_id}/visits")
def list_patient_visits(patient_id: UUID, actor: Member, db: Database) -> list[ScheduledCase]:
    """List the patient's past and upcoming cases, newest first."""
    patient = get_record(db, Patient, patient_id)
    record_access(db, actor, AuditAction.READ, "appointment", patient.id)
    visits = list_cases(db, Appointment.patient_id == patient.id)[::-1]
    redact_money(actor.user, visits)
    return visits
