from uuid import UUID

from sqlalchemy.orm import Session

from tidemark.core.queries import apply_changes, insert_once, lock_record
from tidemark.patients.models import Patient
from tidemark.patients.schemas import PatientCreateRequest, PatientUpdateRequest
from tidemark.patients.search import index_patient


def create_patient(db: Session, request: PatientCreateRequest) -> Patient:
    new_patient = Patient(**dict(request))
    patient = insert_once(db, new_patient, request.id)
    if patient is new_patient:
        index_patient(db, patient)
    return patient


def update_patient(db: Session, patient_id: UUID, request: PatientUpdateRequest) -> Patient:
    patient = lock_record(db, Patient, patient_id)
    changes = request.get_changes()
    if changes.get("dob", patient.dob) != patient.dob:
        changes.setdefault("dob_confirmed", False)
    apply_changes(patient, changes, request.version)
    index_patient(db, patient)
    return patient
