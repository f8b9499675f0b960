"""Signed forms for the patients from yesterday to tomorrow. Ava Lindqvist's are left to fill in."""

import math
from datetime import timedelta
from random import Random

from sqlalchemy import select

from dev.seed.insurance_card import draw_insurance_card
from dev.seed.patients import AVA, ELI, GRACE, MAYA, NOAH
from dev.seed.practice import Practice
from tidemark.appointments.date_ranges import build_date_range_filter
from tidemark.appointments.models import Appointment
from tidemark.core.models import JsonObject
from tidemark.files.models import FileKind
from tidemark.files.service import store_file
from tidemark.intake.consent_texts import list_consent_texts
from tidemark.intake.labels import CONDITION_LABELS
from tidemark.intake.models import IntakeLanguage
from tidemark.intake.schemas import IntakeRequest
from tidemark.intake.service import find_ids_with_intake
from tidemark.intake.submission import submit_intake
from tidemark.patients.models import Patient

ONE_DAY = timedelta(days=1)
ARRIVAL_LEAD_TIME = timedelta(minutes=30)
AGE_SPECIFIC_CONDITIONS = {"prematureBirth", "pregnancy", "substanceUse"}

HEALTHY: JsonObject = {"conditions": [], "medications": []}
ASTHMATIC: JsonObject = {
    "conditions": [{"key": "asthma", "note": "Mostly with colds"}],
    "medications": [{"name": "Albuterol", "dose": "2 puffs as needed", "last_taken": "overWeekAgo"}],
}
HISTORIES_BY_NAME: dict[str, JsonObject] = {
    NOAH.name: HEALTHY,
    MAYA.name: HEALTHY,
    ELI.name: HEALTHY | {"conditions": [{"key": "anesthesiaProblems", "follow_ups": ["ponv"]}]},
    GRACE.name: {
        "conditions": [
            {"key": "sleepApnea", "follow_ups": ["apneaDiagnosed", "usesCpap"]},
        ],
        "denied_conditions": ["recentIllness", "asthma", "anesthesiaProblems", "malignantHyperthermia"],
        "medications": [
            {"name": "Metoprolol", "dose": "50 mg daily", "last_taken": "today"},
            {"name": "Lisinopril", "dose": "10 mg daily", "last_taken": "yesterday"},
            {"name": "Empagliflozin", "dose": "10 mg daily", "last_taken": "fourDaysAgo"},
            {"name": "Insulin glargine", "dose": "20 units at night", "last_taken": "yesterday"},
            {"name": "Semaglutide", "dose": "1 mg weekly", "last_taken": "withinWeek"},
        ],
    },
}


def seed_intakes(practice: Practice) -> None:
    db = practice.db
    is_near_today = build_date_range_filter(db, practice.today - ONE_DAY, practice.today + ONE_DAY)
    query = select(Appointment).join(Appointment.office).where(is_near_today)
    appointments = db.scalars(query).all()
    ids_with_intake = find_ids_with_intake(db, appointments)
    for appointment in appointments:
        name = appointment.patient.name
        is_seeded_patient = appointment.patient_id == practice.derive_id("patient", name)
        if is_seeded_patient and name != AVA.name and appointment.id not in ids_with_intake:
            _seed_intake(practice, appointment)


def _seed_intake(practice: Practice, appointment: Appointment) -> None:
    patient = appointment.patient
    texts = list_consent_texts(practice.db)
    request = {
        "id": practice.derive_id("intake", appointment.id, patient.id),
        "patient_id": patient.id,
        "appointment_id": appointment.id,
        "submitted_at": appointment.scheduled_start - ARRIVAL_LEAD_TIME,
        "timezone": practice.zone.key,
        "answers": _build_answers(patient),
        "consents": [text for text in texts if text.language is IntakeLanguage.ENGLISH],
        "signature": [_generate_stroke(Random(patient.name))],
    }
    submit_intake(practice.db, practice.files, IntakeRequest.model_validate(request))
    if patient.name == GRACE.name:
        store_file(
            practice.db,
            practice.files,
            file_id=practice.derive_id("insuranceCard", patient.id),
            patient_id=patient.id,
            name="Insurance card",
            content=draw_insurance_card(patient),
            kind=FileKind.INSURANCE_CARD,
        )


def _build_answers(patient: Patient) -> JsonObject:
    history = HISTORIES_BY_NAME.get(patient.name) or Random(patient.name).choice(
        [HEALTHY, HEALTHY, ASTHMATIC]
    )
    excluded_keys = AGE_SPECIFIC_CONDITIONS | {condition["key"] for condition in history["conditions"]}
    return {
        "signer": {
            "name": patient.guardian_name or patient.name,
            "relationship": "parent" if patient.guardian_name else "self",
        },
        "details": patient,
        "denied_conditions": [key for key in CONDITION_LABELS if key not in excluded_keys],
        "allergies": [{"substance": name, "reaction": "Rash or hives"} for name in patient.allergies],
    } | history


def _generate_stroke(random: Random) -> list[JsonObject]:
    """Return a row of loops with random heights, which resembles handwriting."""
    points_per_loop = 16
    heights = [random.uniform(25, 85) for _ in range(8)]
    points: list[JsonObject] = []
    for index in range(len(heights) * points_per_loop):
        angle = index * math.tau / points_per_loop
        rise = heights[index // points_per_loop] * (1 - math.cos(angle))
        points.append({"x": 50 + index * 3.5 + 26 * math.sin(angle) + rise / 4, "y": 230 - rise})
    return points
