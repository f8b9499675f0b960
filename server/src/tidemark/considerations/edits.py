"""Stores the providers' edits, and lays them over a draft."""

from uuid import UUID

from sqlalchemy.orm import Session

from tidemark.considerations.errors import TooManyConsiderationEditsError
from tidemark.considerations.models import ConsiderationEdits
from tidemark.considerations.schemas import BulletEdit, ConsiderationBullet, MedicationEdit
from tidemark.core.models import JsonObject
from tidemark.core.queries import lock_record
from tidemark.patients.models import Patient

# This many bullets of the maximum length still fit in one encrypted column.
MAX_EDIT_COUNT = 100


def load_edits(db: Session, patient_id: UUID) -> ConsiderationEdits:
    return db.get(ConsiderationEdits, patient_id) or ConsiderationEdits(
        patient_id=patient_id, bullets_by_key={}, medications_by_key={}
    )


def save_bullet_edit(db: Session, patient_id: UUID, edit: BulletEdit) -> None:
    edits = _lock_edits(db, patient_id)
    edits.bullets_by_key = _add_edit(edits.bullets_by_key, edit)


def save_medication_edit(db: Session, patient_id: UUID, edit: MedicationEdit) -> None:
    edits = _lock_edits(db, patient_id)
    edits.medications_by_key = _add_edit(edits.medications_by_key, edit)


def reset_edit(db: Session, patient_id: UUID, key: UUID) -> None:
    """Restore a drafted item, or delete one that the draft does not have."""
    edits = _lock_edits(db, patient_id)
    edits.bullets_by_key = _omit_key(edits.bullets_by_key, key)
    edits.medications_by_key = _omit_key(edits.medications_by_key, key)


def apply_bullet_edits(
    draft: list[ConsiderationBullet], edits: ConsiderationEdits
) -> list[ConsiderationBullet]:
    bullets = {bullet.key: bullet for bullet in draft}
    for edit in map(BulletEdit.model_validate, edits.bullets_by_key.values()):
        drafted_bullet = bullets.get(edit.key)
        if drafted_bullet is None:
            bullets[edit.key] = ConsiderationBullet(**dict(edit), origin="provider")
        elif not drafted_bullet.is_critical:
            bullets[edit.key] = ConsiderationBullet(**dict(edit), origin="edited")
    return [bullet for bullet in bullets.values() if bullet.text]


def list_medication_edits(edits: ConsiderationEdits) -> list[MedicationEdit]:
    return [MedicationEdit.model_validate(edit) for edit in edits.medications_by_key.values()]


def _lock_edits(db: Session, patient_id: UUID) -> ConsiderationEdits:
    # The patient's row is locked because the edits may not have a row yet.
    lock_record(db, Patient, patient_id)
    edits = load_edits(db, patient_id)
    db.add(edits)
    return edits


def _add_edit(edits_by_key: JsonObject, edit: BulletEdit | MedicationEdit) -> JsonObject:
    updated_edits = edits_by_key | {str(edit.key): edit.model_dump(mode="json")}
    if len(updated_edits) > MAX_EDIT_COUNT:
        raise TooManyConsiderationEditsError(f"key={edit.key} would exceed {MAX_EDIT_COUNT=}")
    return updated_edits


def _omit_key(edits_by_key: JsonObject, omitted_key: UUID) -> JsonObject:
    return {key: edit for key, edit in edits_by_key.items() if key != str(omitted_key)}
