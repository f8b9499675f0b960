"""Text that the PDF and the CSV share."""

from tidemark.pdf.formatting import format_quantity
from tidemark.substances.balance import compute_difference
from tidemark.substances.schemas import ControlledDrug, SubstanceLine, SubstanceProblem

PROBLEM_LABELS: dict[SubstanceProblem, str] = {
    "notLogged": "Not logged",
    "unknownTotal": "Amount given unknown",
    "noWitness": "No witness",
}


def format_strength(drug: ControlledDrug) -> str:
    if drug.concentration_mg_per_ml is None:
        return ""
    if drug.unit == "mcg":
        return format_quantity(drug.concentration_mg_per_ml * 1000, "mcg/mL")
    return format_quantity(drug.concentration_mg_per_ml, "mg/mL")


def format_status(line: SubstanceLine) -> str:
    labels = [
        _format_difference(line) if problem == "unbalanced" else PROBLEM_LABELS[problem]
        for problem in line.problems
    ]
    return "; ".join(labels) or "Adds up"


def _format_difference(line: SubstanceLine) -> str:
    difference = (compute_difference(line.entry, line.given) if line.entry else None) or 0
    quantity = format_quantity(abs(difference), line.drug.unit)
    return f"{quantity} unaccounted for" if difference > 0 else f"{quantity} more than drawn"
