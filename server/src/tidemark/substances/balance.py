"""Checks that drawn = given + wasted + returned.

The app repeats these rules offline; tests/substances/shared_rules.json checks both.
"""

from collections.abc import Iterable

from tidemark.charts.dose_totals import MG_PER_UNIT, DoseContext, compute_dose_totals, round_amount
from tidemark.charts.schemas.drugs import DrugEntry
from tidemark.substances.schemas import GivenAmount, SubstanceEntry, SubstanceProblem

# An infused amount is computed from a rate and two times, so it never matches a syringe exactly.
INFUSION_TOLERANCE_PERCENT = 2


def sum_given_doses(doses: Iterable[DrugEntry], unit: str, context: DoseContext) -> GivenAmount:
    total = infused_total = 0.0
    for dose in doses:
        amount = _convert_dose(dose, unit, context)
        if amount is None:
            return GivenAmount(amount=None, tolerance=0)
        total += amount
        if dose.type == "infusion":
            infused_total += amount
    tolerance = infused_total * INFUSION_TOLERANCE_PERCENT / 100
    return GivenAmount(amount=round_amount(total), tolerance=round_amount(tolerance))


def compute_difference(entry: SubstanceEntry, given: GivenAmount) -> float | None:
    """Return the amount drawn but not accounted for. It is negative if more was used than drawn."""
    if given.amount is None:
        return None
    return round_amount(entry.drawn - given.amount - entry.wasted - entry.returned)


def list_problems(entry: SubstanceEntry | None, given: GivenAmount) -> list[SubstanceProblem]:
    if entry is None:
        return ["notLogged"]
    problems: list[SubstanceProblem] = []
    difference = compute_difference(entry, given)
    if difference is None:
        problems.append("unknownTotal")
    elif abs(difference) > given.tolerance:
        problems.append("unbalanced")
    if entry.drawn > 0 and not entry.witness_name:
        problems.append("noWitness")
    return problems


def _convert_dose(dose: DrugEntry, unit: str, context: DoseContext) -> float | None:
    total = next(iter(compute_dose_totals([dose], context)), None)
    if total is None or total.amount is None:
        return None
    if total.unit == unit:
        return total.amount
    mg_per_unit = {**MG_PER_UNIT, "mL": dose.concentration_mg_per_ml}
    source_factor, target_factor = mg_per_unit.get(total.unit), mg_per_unit.get(unit)
    return total.amount * source_factor / target_factor if source_factor and target_factor else None
