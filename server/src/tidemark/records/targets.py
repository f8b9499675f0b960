"""Compares vital signs with the targets of the chart's template."""

from typing import Literal

from tidemark.charts.schemas.cells import VitalReading
from tidemark.charts.schemas.fields import AppliedTemplate, TargetRange
from tidemark.pdf.formatting import format_number, join_parts
from tidemark.records.vital_formats import VITAL_FORMATS

Direction = Literal["low", "high"]


def find_deviations(reading: VitalReading, template: AppliedTemplate | None) -> dict[Direction, float]:
    """Return the cell's extremes that are outside the target. A correction replaces the monitor's range."""
    target = template.targets.get(reading.kind) if template else None
    if target is None or reading.value is None:
        return {}
    lowest = highest = reading.value
    if reading.source == "monitor" and reading.monitor is not None:
        lowest, highest = reading.monitor.lowest, reading.monitor.highest
    deviations: dict[Direction, float] = {}
    if target.low is not None and lowest < target.low:
        deviations["low"] = lowest
    if target.high is not None and highest > target.high:
        deviations["high"] = highest
    return deviations


def format_targets(template: AppliedTemplate) -> str:
    return join_parts(
        *(
            f"{vital.label} {range_text}"
            for kind, vital in VITAL_FORMATS.items()
            if (range_text := _format_range(template.targets.get(kind, TargetRange())))
        )
    )


def _format_range(target: TargetRange) -> str | None:
    if target.low is None:
        return None if target.high is None else f"at most {format_number(target.high)}"
    if target.high is None:
        return f"at least {format_number(target.low)}"
    return f"{format_number(target.low)}–{format_number(target.high)}"
