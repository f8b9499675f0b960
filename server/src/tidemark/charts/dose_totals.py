"""Adds up doses. The app repeats these rules offline; tests/shared_rules.json checks both."""

import math
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime

from tidemark.charts.schemas.drugs import DrugEntry

MG_PER_UNIT = {"g": 1000, "mg": 1, "mcg": 0.001}
MINUTES_PER_UNIT = {"min": 1, "hr": 60}
GAS_UNITS = ("%", "L/min")


@dataclass(frozen=True)
class DoseContext:
    weight_kg: float | None
    anes_end: datetime | None
    now: datetime


@dataclass(frozen=True)
class DoseTotal:
    drug: str
    unit: str
    # None while a per-kg dose or rate waits for the chart's weight.
    amount: float | None


def round_amount(amount: float) -> float:
    """Round half up to three decimals, as JavaScript's `Math.round` does."""
    return math.floor(amount * 1000 + 0.5) / 1000


def is_given(entry: DrugEntry, context: DoseContext) -> bool:
    if entry.start is None or entry.start > context.now:
        return False
    is_after_end = context.anes_end is not None and entry.start > context.anes_end
    return not (entry.offset_min is not None and is_after_end)


def get_infusion_end(entry: DrugEntry, context: DoseContext) -> datetime:
    """Return the time up to which an infusion has run."""
    return min(entry.end or context.anes_end or context.now, context.now)


def get_amount_unit(entry: DrugEntry) -> str:
    return entry.unit.split("/")[0]


def compute_given_amount(entry: DrugEntry, context: DoseContext) -> float | None:
    """Return the amount given so far in `get_amount_unit(entry)`, or None if it needs the weight."""
    if entry.start is None or not is_given(entry, context):
        return 0
    if entry.type == "bolus" or entry.amount is None:
        return entry.amount
    minutes = max(0, (get_infusion_end(entry, context) - entry.start).total_seconds() / 60)
    amount = entry.amount * minutes / MINUTES_PER_UNIT[entry.unit.split("/")[-1]]
    if "/kg/" not in entry.unit:
        return amount
    return None if context.weight_kg is None else amount * context.weight_kg


def compute_dose_totals(entries: Iterable[DrugEntry], context: DoseContext) -> list[DoseTotal]:
    """Return one total for each drug's mass units, and one for each of its other units. Gases have none."""
    groups: dict[tuple[str, str], list[DrugEntry]] = {}
    for entry in entries:
        if entry.unit not in GAS_UNITS and is_given(entry, context):
            unit = get_amount_unit(entry)
            groups.setdefault((entry.drug.lower(), "mass" if unit in MG_PER_UNIT else unit), []).append(entry)
    return [_sum_group(group, context) for group in groups.values()]


def compute_limit_fraction(entries: Iterable[DrugEntry], context: DoseContext) -> float | None:
    """Return the share of the local anesthetic limit used. Shares of different agents add up."""
    if context.weight_kg is None:
        return None
    return sum(
        (_convert_given_amount(entry, "mg", context) or 0)
        / min(entry.limit.mg_per_kg * context.weight_kg, entry.limit.mg)
        for entry in entries
        if entry.limit is not None and get_amount_unit(entry) in MG_PER_UNIT
    )


def _convert_given_amount(entry: DrugEntry, unit: str, context: DoseContext) -> float | None:
    amount = compute_given_amount(entry, context)
    if amount is None or unit not in MG_PER_UNIT:
        return amount
    return amount * MG_PER_UNIT[get_amount_unit(entry)] / MG_PER_UNIT[unit]


def _sum_group(entries: list[DrugEntry], context: DoseContext) -> DoseTotal:
    """Sum in the unit of the first bolus. Without a bolus, 1,000 mcg or more is given in mg."""
    drug = entries[0].drug
    boluses = [entry for entry in entries if entry.type == "bolus"]
    unit = get_amount_unit((boluses or entries)[0])
    amounts = [_convert_given_amount(entry, unit, context) for entry in entries]
    if None in amounts:
        return DoseTotal(drug, unit, None)
    total = sum(amount or 0 for amount in amounts)
    if not boluses and unit == "mcg" and total >= 1000:
        return DoseTotal(drug, "mg", round_amount(total / 1000))
    return DoseTotal(drug, unit, round_amount(total))
