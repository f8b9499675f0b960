"""The General, Pre-op and Post-op fields of a sample chart."""

from typing import get_args

from dev.seed.case import Case
from dev.seed.patients import ELI
from tidemark.charts.schemas.fields import ChecklistItem, DischargeCriterion
from tidemark.core.models import JsonObject

RECOVERY_MINUTES = 28


def build_field_operations(case: Case) -> list[JsonObject]:
    discharge_minute = case.duration_minutes + RECOVERY_MINUTES
    updates = [
        ("preop", -6, _build_preop_fields(case)),
        ("start", 0, {"stage": "intraop", "anes_start": case.anes_start, "ecg_rhythm": "sinus"}),
        ("end", case.duration_minutes, {"stage": "postop", "anes_end": case.anes_end}),
        ("postop", discharge_minute, _build_postop_fields(case, discharge_minute)),
    ]
    return [
        case.build_operation("updateFields", key, minute, fields=fields) for key, minute, fields in updates
    ]


def _build_preop_fields(case: Case) -> JsonObject:
    previous_day = case.get_time(-24 * 60).astimezone(case.appointment.office.zone_info)
    previous_dinner_at = previous_day.replace(hour=19, minute=30)
    return {
        "anesthesia_type": "general",
        "office_assistants": "Kelly Moran",
        "weight_kg": case.weight_kg,
        "height_cm": 170 if case.is_adult else min(170, round(30 * case.weight_kg**0.44)),
        "history_reviewed": True,
        "medications": "Lisinopril 10 mg daily" if case.is_adult else "None",
        "allergies": [
            {"substance": name, "reaction": "Hives"} for name in case.appointment.patient.allergies
        ],
        "baseline": _get_vital_values(case, elapsed_seconds=0),
        "asa_class": 2 if case.is_adult else 1,
        "last_solids_at": min(previous_dinner_at, case.get_time(-8 * 60)),
        "last_liquids_at": case.get_time(-150).replace(minute=0),
        "mallampati_class": 2 if case.is_adult else 1,
        "tonsil_grade": 1 if case.is_adult else 2,
        "airway_exam": "Normal mouth opening and neck movement",
        "heart_exam": "Regular rate and rhythm, no murmur",
        "lung_exam": "Clear on both sides",
        "plan": f"{'IV' if case.is_adult else 'Mask'} induction, nasal intubation, propofol infusion.",
        "consent_confirmed": True,
        "checklist": {item: {"is_done": True} for item in get_args(ChecklistItem)},
    }


def _build_postop_fields(case: Case, discharge_minute: int) -> JsonObject:
    patient = case.appointment.patient
    has_ponv = patient.name == ELI.name
    return {
        "recovery_vitals": _get_vital_values(case, elapsed_seconds=180),
        "pain_score": case.duration_minutes % 3,
        "ponv": has_ponv,
        "complications": "None",
        "iv_removed": True,
        "discharge_criteria": dict.fromkeys(get_args(DischargeCriterion), True),
        "discharged_at": case.get_time(discharge_minute),
        "escort_name": patient.guardian_name or f"Alex {patient.name.split()[-1]}",
        "escort_relationship": "Spouse" if case.is_adult else "Parent",
        "instructions_given": True,
    }


def _get_vital_values(case: Case, elapsed_seconds: int) -> dict[str, float]:
    readings = case.vitals_script.build_readings(elapsed_seconds)
    # An awake patient has no capnography.
    return {reading.kind: reading.value for reading in readings if reading.kind != "etco2"}
