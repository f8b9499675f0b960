"""The doses of a sample chart. They are sample data, not dosing guidance."""

from typing import NamedTuple

from dev.seed.case import Case
from tidemark.charts.schemas.drugs import DoseUnit, DrugCategory
from tidemark.core.models import JsonObject


class Drug(NamedTuple):
    name: str
    category: DrugCategory
    unit: DoseUnit
    concentration_mg_per_ml: float | None


PROPOFOL = Drug("Propofol", "induction", "mg", 10)
FENTANYL = Drug("Fentanyl", "opioid", "mcg", 0.05)
DEXAMETHASONE = Drug("Dexamethasone", "other", "mg", 4)
ONDANSETRON = Drug("Ondansetron", "antiemetic", "mg", 2)
KETOROLAC = Drug("Ketorolac", "other", "mg", 30)
LACTATED_RINGERS = Drug("Lactated Ringer's", "fluid", "mL", None)


def build_drug_operations(case: Case) -> list[JsonObject]:
    weight_kg, end_minute = case.weight_kg, case.duration_minutes
    boluses = [
        (PROPOFOL, 3, 1.5 * weight_kg),
        (FENTANYL, 4, 0.5 * weight_kg),
        (DEXAMETHASONE, 10, min(8, 0.2 * weight_kg)),
        (FENTANYL, 24, 0.5 * weight_kg),
        (ONDANSETRON, end_minute - 18, min(4, 0.1 * weight_kg)),
        (KETOROLAC, end_minute - 16, min(30, 0.5 * weight_kg)),
        (LACTATED_RINGERS, end_minute - 2, 10 * round(weight_kg)),
    ]
    operations = _build_infusion_operations(case)
    for index, (drug, minute, amount) in enumerate(boluses):
        key = f"bolus/{index}"
        entry = _build_entry(case, key, drug, minute) | {"type": "bolus", "amount": max(1, round(amount))}
        operations.append(case.build_operation("upsertDrugEntry", key, minute, entry=entry))
    return operations


def _build_infusion_operations(case: Case) -> list[JsonObject]:
    start_minute, stop_minute = 7, case.duration_minutes - 10
    running_entry = _build_entry(case, "infusion", PROPOFOL, start_minute) | {
        "type": "infusion",
        "amount": 120 if case.is_adult else 150,
        "unit": "mcg/kg/min",
        "end_mode": "untilEnded",
    }
    stopped_entry = running_entry | {"end_mode": "endsAt", "end": case.get_time(stop_minute)}
    return [
        case.build_operation("upsertDrugEntry", "infusion/start", start_minute, entry=running_entry),
        case.build_operation("upsertDrugEntry", "infusion/stop", stop_minute, entry=stopped_entry),
    ]


def _build_entry(case: Case, key: str, drug: Drug, minute: int) -> JsonObject:
    return {
        "id": case.derive_id(key),
        "drug": drug.name,
        "category": drug.category,
        "concentration_mg_per_ml": drug.concentration_mg_per_ml,
        "unit": drug.unit,
        "start": case.get_time(minute),
    }
