"""Stores a signed intake with its documents, and updates the patient."""

import math
from datetime import date
from itertools import pairwise
from uuid import uuid5

from sqlalchemy.orm import Session

from tidemark.accounts.models import Organization
from tidemark.adapters.file_storage import FileStorage
from tidemark.appointments.models import Appointment
from tidemark.core.clock import get_current_time
from tidemark.core.errors import InvalidRequestError
from tidemark.core.queries import apply_changes, get_record, insert_once, lock_record
from tidemark.files.models import FileKind
from tidemark.files.service import store_file
from tidemark.intake.consent_pdf import render_consent
from tidemark.intake.errors import EmptySignatureError, GuardianRequiredError
from tidemark.intake.history_pdf import render_health_history
from tidemark.intake.labels import CONSENT_FILE_NAMES
from tidemark.intake.models import ConsentKind, IntakeForm
from tidemark.intake.patient_updates import build_detail_changes, build_safety_changes
from tidemark.intake.schemas import Consent, IntakeRequest, SignatureStroke
from tidemark.intake.service import find_latest_intake
from tidemark.intake.signed_documents import SignedIntake
from tidemark.patients.models import Patient
from tidemark.patients.search import index_patient

ADULT_AGE_YEARS = 18
# In pad units. A tap or a slip of the finger is shorter.
MIN_SIGNATURE_LENGTH = 60


def submit_intake(db: Session, storage: FileStorage, request: IntakeRequest) -> IntakeForm:
    """A repeated request returns the stored form and changes nothing."""
    patient = lock_record(db, Patient, request.patient_id)
    new_form = _build_form(db, request)
    form = insert_once(db, new_form, request.id)
    if form.patient_id != patient.id:
        raise InvalidRequestError(f"id={request.id} belongs to another patient than {patient.id}")
    if form is new_form:
        _check_signature(request.signature)
        if request.answers.signer.relationship == "self":
            _check_adult(max(patient.dob, request.answers.details.dob), form.submitted_on)
        practice_name = get_record(db, Organization, patient.org_id).name
        intake = SignedIntake(form, request.answers, request.signature, patient, practice_name)
        _store_documents(db, storage, intake, request.consents)
        _update_patient(db, intake)
    return form


def _build_form(db: Session, request: IntakeRequest) -> IntakeForm:
    if request.appointment_id is not None:
        get_record(db, Appointment, request.appointment_id)
    return IntakeForm(
        id=request.id,
        patient_id=request.patient_id,
        appointment_id=request.appointment_id,
        answers=request.answers.model_dump(mode="json"),
        language=request.language,
        signature_file_id=uuid5(request.id, CONSENT_FILE_NAMES[ConsentKind.ANESTHESIA]),
        # A time in the future would make this form outrank later ones.
        submitted_at=min(request.submitted_at, get_current_time()),
        timezone=request.timezone,
    )


def _check_signature(strokes: list[SignatureStroke]) -> None:
    length = sum(
        math.hypot(end.x - start.x, end.y - start.y) for stroke in strokes for start, end in pairwise(stroke)
    )
    if length < MIN_SIGNATURE_LENGTH:
        raise EmptySignatureError(f"signature has {length=:.0f}, below {MIN_SIGNATURE_LENGTH=}")


def _check_adult(dob: date, on_date: date) -> None:
    if (dob.year + ADULT_AGE_YEARS, dob.month, dob.day) > (on_date.year, on_date.month, on_date.day):
        raise GuardianRequiredError(f"relationship=self needs an age of at least {ADULT_AGE_YEARS}")


def _store_documents(
    db: Session, storage: FileStorage, intake: SignedIntake, consents: list[Consent]
) -> None:
    documents = [
        (CONSENT_FILE_NAMES[consent.kind], FileKind.CONSENT, render_consent(intake, consent))
        for consent in consents
    ]
    documents.append(("Health history", FileKind.HEALTH_HISTORY, render_health_history(intake)))
    # Files are listed newest first.
    for name, kind, content in reversed(documents):
        file_id = uuid5(intake.form.id, name)
        store_file(
            db, storage, file_id=file_id, patient_id=intake.patient.id, name=name, content=content, kind=kind
        )


def _update_patient(db: Session, intake: SignedIntake) -> None:
    changes = build_safety_changes(intake.patient, intake.answers)
    # A form that was signed offline can arrive after a newer one.
    if find_latest_intake(db, intake.patient.id) is intake.form:
        changes |= build_detail_changes(intake.patient, intake.answers)
    apply_changes(intake.patient, changes, expected_version=None)
    index_patient(db, intake.patient)
