"""Builds the medication table from an intake and the providers' edits."""

from collections import Counter
from datetime import date
from uuid import UUID

from tidemark.considerations.medication_rules import match_medication
from tidemark.considerations.schemas import (
    ConsiderationMedication,
    HoldWarning,
    MedicationAction,
    MedicationEdit,
    derive_item_key,
)
from tidemark.intake.answers import IntakeMedication
from tidemark.intake.models import IntakeForm

# These answers bound the date of the last dose without naming it.
APPROXIMATE_ANSWERS = ("withinWeek", "overWeekAgo")


def build_medication_table(
    intake: IntakeForm | None, edits: list[MedicationEdit], visit_date: date
) -> list[ConsiderationMedication]:
    unused_edits = {edit.key: edit for edit in edits}
    rows = []
    if intake:
        medications = intake.parse_answers().medications
        for key, medication in zip(_list_keys(medications), medications, strict=True):
            edit = unused_edits.pop(key, None)
            rows.append(_build_row(key, medication, edit, intake.submitted_on, visit_date))
    return rows + [ConsiderationMedication(**dict(edit), origin="provider") for edit in unused_edits.values()]


def _build_row(
    key: UUID, medication: IntakeMedication, edit: MedicationEdit | None, signed_on: date, visit_date: date
) -> ConsiderationMedication:
    match = match_medication(medication.name)
    decision = edit or match
    hold_days = _get_hold_days(decision.action, match.hold_days)
    last_dose_date = medication.get_last_dose_date(signed_on)
    return ConsiderationMedication(
        key=key,
        name=medication.name,
        dose=medication.dose,
        action=decision.action,
        instruction=decision.instruction,
        last_taken_on=None if medication.last_taken in APPROXIMATE_ANSWERS else last_dose_date,
        hold_warning=_find_hold_warning(hold_days, last_dose_date, signed_on, visit_date),
        origin="edited" if edit else "draft",
    )


def _list_keys(medications: list[IntakeMedication]) -> list[UUID]:
    """Key a row by its drug. Rows of one drug, such as two release forms, also use their text."""
    identities = [match_medication(item.name).identity or item.name.casefold() for item in medications]
    occurrence_counts: Counter[str] = Counter()
    keys = []
    for identity, item in zip(identities, medications, strict=True):
        label = identity if identities.count(identity) == 1 else f"{item.name}/{item.dose}".casefold()
        occurrence_counts[label] += 1
        keys.append(derive_item_key(f"medication:{label}:{occurrence_counts[label]}"))
    return keys


def _get_hold_days(action: MedicationAction | None, rule_hold_days: int) -> int:
    """A provider's own hold or stop covers at least the day of the visit."""
    if action == "continue":
        return 0
    return max(rule_hold_days, 1) if action in ("hold", "stop") else rule_hold_days


def _find_hold_warning(
    hold_days: int, last_dose_date: date | None, signed_on: date, visit_date: date
) -> HoldWarning | None:
    if hold_days == 0 or signed_on > visit_date:
        return None
    if last_dose_date is not None and (visit_date - last_dose_date).days < hold_days:
        return "takenInHoldPeriod"
    # An intake from an earlier day says nothing about the doses since.
    if last_dose_date is None or signed_on < visit_date:
        return "lastDoseUnknown"
    return None
