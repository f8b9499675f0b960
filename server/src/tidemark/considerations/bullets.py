"""Drafts the bullets from the patient's record, the latest intake and the earlier visits."""

from collections.abc import Iterator
from datetime import date

from sqlalchemy.orm import Session

from tidemark.appointments.models import Appointment
from tidemark.considerations.condition_rules import CONDITION_RULES, FOLLOW_UP_RULES
from tidemark.considerations.last_visit import describe_last_visits
from tidemark.considerations.medication_rules import match_medication
from tidemark.considerations.schemas import ConsiderationBullet, SectionKey, derive_item_key
from tidemark.intake.answers import IntakeAnswers, IntakeCondition
from tidemark.intake.models import IntakeForm
from tidemark.patients.models import Patient
from tidemark.pdf.formatting import format_date, join_parts


def draft_bullets(
    db: Session, appointment: Appointment, intake: IntakeForm | None
) -> list[ConsiderationBullet]:
    bullets = [
        *_draft_allergies(appointment.patient, intake.parse_answers() if intake else None),
        *(_draft_health_history(appointment.patient, intake) if intake else []),
        *(_build_bullet("anesthesia", text) for text in describe_last_visits(db, appointment)),
    ]
    return list({bullet.key: bullet for bullet in bullets}.values())


def _build_bullet(section: SectionKey, text: str, *, is_critical: bool = False) -> ConsiderationBullet:
    """The key depends on `text`, so an edit never hides an answer that has changed since."""
    key = derive_item_key(f"{section}:{text}")
    return ConsiderationBullet(key=key, section=section, text=text, is_critical=is_critical)


def _draft_allergies(patient: Patient, answers: IntakeAnswers | None) -> list[ConsiderationBullet]:
    reported_allergies = answers.allergies if answers else []
    reported_names = {allergy.substance.casefold() for allergy in reported_allergies}
    texts = [
        *(join_parts(allergy.substance, allergy.reaction, separator=": ") for allergy in reported_allergies),
        *(name for name in patient.allergies if name.casefold() not in reported_names),
    ]
    if answers and not texts:
        return [_build_bullet("allergies", "No known allergies")]
    return [_build_bullet("allergies", text[0].upper() + text[1:], is_critical=True) for text in texts]


def _draft_health_history(patient: Patient, intake: IntakeForm) -> Iterator[ConsiderationBullet]:
    answers = intake.parse_answers()
    for condition in answers.conditions:
        yield _draft_condition(condition, intake.submitted_on)
    if not answers.conditions:
        yield _build_bullet("medical", "No conditions reported")
    for medication in answers.medications:
        for rule in match_medication(medication.name).rules:
            if rule.airway_note:
                yield _build_bullet("airway", rule.airway_note)
    if notes := answers.notes.strip():
        yield _build_bullet("notes", f"From the intake: “{notes}”")
    if answers.details.dob != patient.dob:
        intake_dob = format_date(answers.details.dob)
        yield _build_bullet("notes", f"The intake gives another date of birth: {intake_dob}")


def _draft_condition(condition: IntakeCondition, signed_on: date) -> ConsiderationBullet:
    rule = CONDITION_RULES[condition.key]
    follow_ups = [FOLLOW_UP_RULES[key] for key in condition.follow_ups]
    label = next((item.label for item in follow_ups if item.replaces_label), rule.label)
    details = ", ".join(item.label for item in follow_ups if not item.replaces_label)
    text = join_parts(label, details, separator=": ")
    if rule.is_dated:
        text += f" (as of {format_date(signed_on)})"
    if condition.note:
        text += f". “{condition.note}”"
    is_critical = rule.is_critical or any(item.is_critical for item in follow_ups)
    return _build_bullet(rule.section, text, is_critical=is_critical)
