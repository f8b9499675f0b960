from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, delete, or_, select
from sqlalchemy.orm import Session

from tidemark.core.paging import PAGE_SIZE, Page
from tidemark.core.queries import get_record
from tidemark.patients.models import Patient, PatientNamePrefix, PatientSearchToken
from tidemark.patients.schemas import PatientResponse
from tidemark.patients.search_tokens import (
    is_same_name,
    list_name_prefixes,
    list_patient_tokens,
    list_search_terms,
)


def index_patient(db: Session, patient: Patient) -> None:
    """Replace the search tokens and name prefixes of a new or locked `patient`."""
    db.execute(delete(PatientSearchToken).where(PatientSearchToken.patient_id == patient.id))
    tokens = list_patient_tokens(patient.name, patient.dob, patient.phone)
    db.add_all(PatientSearchToken(patient_id=patient.id, token=token) for token in tokens)
    db.execute(delete(PatientNamePrefix).where(PatientNamePrefix.patient_id == patient.id))
    db.add_all(
        PatientNamePrefix(patient_id=patient.id, prefix=prefix, name=patient.name)
        for prefix in list_name_prefixes(patient.name)
    )


def search_patients(db: Session, text: str, cursor: UUID | None) -> Page[PatientResponse]:
    """Return matches by name. `cursor` is the id of the previous page's last patient."""
    matches = _select_matches(list(list_search_terms(text)))
    name, patient_id = matches.selected_columns
    if cursor is not None:
        last_name = get_record(db, Patient, cursor).name
        matches = matches.where(or_(name > last_name, and_(name == last_name, patient_id > cursor)))
    page = matches.order_by(name, patient_id).limit(PAGE_SIZE + 1).subquery()
    patients = db.scalars(
        select(Patient).join(page, page.c.id == Patient.id).order_by(page.c.name, page.c.id)
    ).all()
    return Page(
        items=[PatientResponse.model_validate(patient) for patient in patients[:PAGE_SIZE]],
        next_cursor=str(patients[PAGE_SIZE - 1].id) if len(patients) > PAGE_SIZE else None,
    )


def find_duplicates(db: Session, name: str, dob: date) -> list[Patient]:
    candidates = db.scalars(select(Patient).where(Patient.dob == dob))
    return [patient for patient in candidates if is_same_name(patient.name, name)]


def _select_matches(terms: list[str]) -> Select[str, UUID]:
    """Select the `name` and `id` of the patients who match every term."""
    if len(terms) == 1 and terms[0].isalpha():
        query = select(PatientNamePrefix.name, PatientNamePrefix.patient_id.label("id"))
        return query.where(PatientNamePrefix.prefix == terms[0])
    return select(Patient.name, Patient.id).where(*map(_build_term_filter, terms))


def _build_term_filter(term: str) -> ColumnElement[bool]:
    # `term` is alphanumeric, so it holds no LIKE wildcard.
    is_match = PatientSearchToken.token.like(f"{term}%")
    return Patient.id.in_(select(PatientSearchToken.patient_id).where(is_match))
