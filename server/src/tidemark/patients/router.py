from uuid import UUID

from fastapi import status

from tidemark.audit.models import AuditAction
from tidemark.audit.service import record_access
from tidemark.auth.access import Coordinator, Database, Member, ProtectedRouter
from tidemark.core.queries import get_record
from tidemark.patients import service
from tidemark.patients.models import Patient
from tidemark.patients.schemas import PatientCreateRequest, PatientResponse, PatientUpdateRequest

router = ProtectedRouter(prefix="/patients", tags=["patients"])


@router.post("", status_code=status.HTTP_201_CREATED)
def create_patient(request: PatientCreateRequest, actor: Coordinator, db: Database) -> PatientResponse:
    patient = service.create_patient(db, request)
    record_access(db, actor, AuditAction.CREATE, "patient", patient.id)
    return PatientResponse.model_validate(patient)


@router.get("/{patient_id}")
def get_patient(patient_id: UUID, actor: Member, db: Database) -> PatientResponse:
    patient = get_record(db, Patient, patient_id)
    record_access(db, actor, AuditAction.READ, "patient", patient.id)
    return PatientResponse.model_validate(patient)


@router.patch("/{patient_id}")
def update_patient(
    patient_id: UUID, request: PatientUpdateRequest, actor: Coordinator, db: Database
) -> PatientResponse:
    patient = service.update_patient(db, patient_id, request)
    record_access(db, actor, AuditAction.UPDATE, "patient", patient.id)
    return PatientResponse.model_validate(patient)
