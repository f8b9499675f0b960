import hashlib
from datetime import date
from typing import get_args
from uuid import UUID

from sqlalchemy.orm import Session

from tidemark.accounts.models import User
from tidemark.appointments.models import Appointment
from tidemark.considerations.bullets import draft_bullets
from tidemark.considerations.edits import apply_bullet_edits, list_medication_edits, load_edits
from tidemark.considerations.errors import (
    ConsiderationsChangedError,
    DobChangedError,
    MedicationUndecidedError,
)
from tidemark.considerations.medications import build_medication_table
from tidemark.considerations.models import ConsiderationApproval
from tidemark.considerations.schemas import (
    ConsiderationBullet,
    ConsiderationsContent,
    ConsiderationSection,
    ConsiderationsResponse,
    ConsiderationsStatus,
    SectionKey,
)
from tidemark.core.clock import get_current_time
from tidemark.core.queries import insert_once, lock_record
from tidemark.intake.models import IntakeForm
from tidemark.intake.service import find_latest_intake
from tidemark.patients.models import Patient
from tidemark.patients.schemas import PatientUpdateRequest
from tidemark.patients.service import update_patient


def build_considerations(db: Session, appointment: Appointment) -> ConsiderationsResponse:
    patient = appointment.patient
    intake = find_latest_intake(db, patient.id)
    edits = load_edits(db, patient.id)
    drafted_bullets = draft_bullets(db, appointment, intake)
    bullets = apply_bullet_edits(drafted_bullets, edits)
    content = ConsiderationsContent(
        patient_id=patient.id,
        dob=patient.dob,
        intake_id=intake.id if intake else None,
        sections=_group_by_section(bullets),
        meds=build_medication_table(intake, list_medication_edits(edits), appointment.local_date),
    )
    revision = hashlib.sha256(content.model_dump_json().encode()).hexdigest()
    approval = db.get(ConsiderationApproval, (appointment.id, revision))
    shown_keys = {bullet.key for bullet in bullets}
    return ConsiderationsResponse(
        **dict(content),
        status=_get_status(patient, approval),
        revision=revision,
        approval=approval,
        intake_signed_on=intake.submitted_on if intake else None,
        conflicting_dob=_find_conflicting_dob(patient, intake),
        removed_bullets=[bullet for bullet in drafted_bullets if bullet.key not in shown_keys],
    )


def approve_considerations(db: Session, approver: User, appointment: Appointment, revision: str) -> None:
    considerations = build_considerations(db, appointment)
    if revision != considerations.revision:
        raise ConsiderationsChangedError(f"revision does not match {considerations.revision=}")
    if any(medication.action is None for medication in considerations.meds):
        raise MedicationUndecidedError("A medication has action=None")
    approval = ConsiderationApproval(
        appointment_id=appointment.id,
        revision=revision,
        approver_id=approver.id,
        approver_name=approver.display_name,
        approved_at=get_current_time(),
    )
    insert_once(db, approval, (appointment.id, revision))


def confirm_dob(db: Session, patient_id: UUID, dob: date) -> None:
    """Confirm the record's date or, while that is unconfirmed, replace it with the latest intake's."""
    patient = lock_record(db, Patient, patient_id)
    intake_dob = _find_conflicting_dob(patient, find_latest_intake(db, patient_id))
    if dob != patient.dob and (patient.dob_confirmed or dob != intake_dob):
        raise DobChangedError(f"dob is not a date that patient_id={patient_id} can confirm")
    update_patient(db, patient_id, PatientUpdateRequest(dob=dob, dob_confirmed=True))


def _group_by_section(bullets: list[ConsiderationBullet]) -> list[ConsiderationSection]:
    critical_first = sorted(bullets, key=lambda bullet: not bullet.is_critical)
    sections = [
        ConsiderationSection(key=key, bullets=[bullet for bullet in critical_first if bullet.section == key])
        for key in get_args(SectionKey)
    ]
    return [section for section in sections if section.bullets]


def _get_status(patient: Patient, approval: ConsiderationApproval | None) -> ConsiderationsStatus:
    if not patient.dob_confirmed:
        return "waitingStaff"
    return "ready" if approval else "draft"


def _find_conflicting_dob(patient: Patient, intake: IntakeForm | None) -> date | None:
    intake_dob = intake.parse_answers().details.dob if intake else None
    return None if intake_dob == patient.dob else intake_dob
