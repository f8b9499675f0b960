"""Age bands and charges as documents print them."""

from tidemark.pdf.formatting import format_money
from tidemark.rates.models import RateUnit
from tidemark.rates.pricing import count_units
from tidemark.rates.schemas import AgeBand, Rate


def format_age_band(band: AgeBand) -> str:
    if band.max_age is None:
        return f"{band.min_age} and over" if band.min_age else "All ages"
    if band.min_age == 0:
        return f"Under {band.max_age + 1}"
    return f"Age {band.min_age}" if band.min_age == band.max_age else f"Ages {band.min_age}–{band.max_age}"


def format_time_charge(rate: Rate, minutes: int) -> str:
    """Return "75 min × $12.50" or "80 min = 6 units × $145.00"."""
    quantity = f"{minutes} min"
    if rate.unit is RateUnit.QUARTER_HOUR:
        unit_count = count_units(rate.unit, minutes)
        quantity += f" = {unit_count} {'unit' if unit_count == 1 else 'units'}"
    return f"{quantity} × {format_money(rate.amount_cents)}"
