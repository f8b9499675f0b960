"""CDT codes for anesthesia time. The labels are Tidemark's own, not the ADA's descriptors."""

from typing import NamedTuple

from tidemark.charts.schemas.chart import ChartResponse
from tidemark.charts.schemas.events import AirwayDevice
from tidemark.rates.models import RateUnit
from tidemark.rates.pricing import MINUTES_BY_UNIT, compute_charge_cents, count_units
from tidemark.rates.schemas import Rate
from tidemark.records.labels import ANESTHESIA_TYPES

ADVANCED_AIRWAYS: set[AirwayDevice] = {"nasalTube", "oralTube", "laryngealMask"}


class ServiceCodes(NamedTuple):
    label: str
    first_unit_code: str | None
    further_unit_code: str | None


class ServiceLine(NamedTuple):
    code: str | None
    label: str
    unit_count: int
    fee_cents: int


def select_codes(chart: ChartResponse) -> ServiceCodes:
    """A chart with no anesthesia type gets no codes, because a guess could make a false claim."""
    if chart.anesthesia_type is None:
        return ServiceCodes("Anesthesia", None, None)
    label = ANESTHESIA_TYPES[chart.anesthesia_type]
    if chart.anesthesia_type == "moderateSedation":
        return ServiceCodes(label, "D9239", "D9243")
    if chart.anesthesia_type == "general" and ADVANCED_AIRWAYS.intersection(list_airway_devices(chart)):
        return ServiceCodes(f"{label}, tube or laryngeal mask", "D9224", "D9225")
    return ServiceCodes(label, "D9222", "D9223")


def list_airway_devices(chart: ChartResponse) -> list[AirwayDevice]:
    devices = [event.airway_device for event in chart.events if event.kind == "airwayPlaced"]
    return [device for device in dict.fromkeys(devices) if device]


def build_service_lines(codes: ServiceCodes, rate: Rate, minutes: int, total_cents: int) -> list[ServiceLine]:
    """The fees add up to `total_cents`: the first unit includes any raise to the insurance minimum."""
    further_minutes = max(0, minutes - MINUTES_BY_UNIT[RateUnit.QUARTER_HOUR])
    further_line = ServiceLine(
        code=codes.further_unit_code,
        label=f"{codes.label}: further 15 min, or part",
        unit_count=count_units(RateUnit.QUARTER_HOUR, further_minutes),
        fee_cents=compute_charge_cents(rate, further_minutes),
    )
    first_line = ServiceLine(
        code=codes.first_unit_code,
        label=f"{codes.label}: first 15 min",
        unit_count=1,
        fee_cents=total_cents - further_line.fee_cents,
    )
    return [first_line, further_line] if further_minutes else [first_line]
