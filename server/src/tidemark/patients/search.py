from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, or_, select
from sqlalchemy.orm import Session

from tidemark.core.paging import PAGE_SIZE, Page
from tidemark.core.queries import get_record
from tidemark.patients.models import Patient, PatientSearchToken
from tidemark.patients.schemas import PatientResponse
from tidemark.patients.search_tokens import is_same_name, list_patient_tokens, list_search_terms


def index_patient(db: Session, patient: Patient) -> None:
    """Replace the search tokens of a new or locked `patient`."""
    db.execute(delete(PatientSearchToken).where(PatientSearchToken.patient_id == patient.id))
    tokens = list_patient_tokens(patient.name, patient.dob, patient.phone)
    db.add_all(PatientSearchToken(patient_id=patient.id, token=token) for token in tokens)


def search_patients(db: Session, text: str, cursor: UUID | None) -> Page[PatientResponse]:
    """Return matches by name. `cursor` is the id of the previous page's last patient."""
    conditions = [_build_term_filter(term) for term in list_search_terms(text)]
    if cursor is not None:
        last_name = get_record(db, Patient, cursor).name
        conditions.append(or_(Patient.name > last_name, and_(Patient.name == last_name, Patient.id > cursor)))
    patients = db.scalars(
        select(Patient).where(*conditions).order_by(Patient.name, Patient.id).limit(PAGE_SIZE + 1)
    ).all()
    return Page(
        items=[PatientResponse.model_validate(patient) for patient in patients[:PAGE_SIZE]],
        next_cursor=str(patients[PAGE_SIZE - 1].id) if len(patients) > PAGE_SIZE else None,
    )


def find_duplicates(db: Session, name: str, dob: date) -> list[Patient]:
    candidates = db.scalars(select(Patient).where(Patient.dob == dob))
    return [patient for patient in candidates if is_same_name(patient.name, name)]


def _build_term_filter(term: str) -> ColumnElement[bool]:
    # `term` is alphanumeric, so it holds no LIKE wildcard.
    is_match = PatientSearchToken.token.like(f"{term}%")
    return Patient.id.in_(select(PatientSearchToken.patient_id).where(is_match))
