"""Reads and writes a chart's fields. For each field, the highest stamp wins."""

from collections.abc import Sequence
from datetime import timedelta
from operator import itemgetter

from tidemark.charts.errors import CaseTooLongError, EndBeforeStartError
from tidemark.charts.models import Chart
from tidemark.charts.schemas.chart import TimeShift
from tidemark.charts.schemas.fields import MERGED_FIELDS, ChartFields
from tidemark.charts.time_shifts import get_time_shifts, shift_optional_time
from tidemark.core.models import JsonObject

MAX_CASE_DURATION = timedelta(hours=24)


def get_fields(chart: Chart) -> ChartFields:
    return _resolve_fields(chart.fields, get_time_shifts(chart))


def update_fields(chart: Chart, patch: ChartFields, stamp: str) -> None:
    """Apply the fields that `patch` sets. An invalid result raises and leaves `chart` unchanged."""
    _write_fields(chart, patch, stamp, chart.time_shifts)


def add_time_shift(chart: Chart, shift: TimeShift, stamp: str) -> None:
    stored_shift = shift.model_dump(mode="json") | {"stamp": stamp}
    stored_shifts = sorted([*chart.time_shifts, stored_shift], key=itemgetter("stamp"))
    _write_fields(chart, ChartFields(anes_start=shift.anes_start), stamp, stored_shifts)


def _write_fields(chart: Chart, patch: ChartFields, stamp: str, stored_shifts: list[JsonObject]) -> None:
    values, stamps = dict(chart.fields), dict(chart.field_stamps)
    for name, value in patch.model_dump(mode="json", exclude_unset=True).items():
        if name in MERGED_FIELDS:
            newer_items = {
                key: item for key, item in value.items() if stamp > stamps.get(f"{name}.{key}", "")
            }
            values[name] = values.get(name, {}) | newer_items
            stamps |= {f"{name}.{key}": stamp for key in newer_items}
        elif stamp > stamps.get(name, ""):
            values[name] = value
            stamps[name] = stamp

    fields = _resolve_fields(values, [TimeShift.model_validate(shift) for shift in stored_shifts])
    _check_case_times(fields)
    chart.fields, chart.field_stamps, chart.time_shifts = values, stamps, stored_shifts
    chart.anes_start, chart.anes_end = fields.anes_start, fields.anes_end


def _resolve_fields(values: JsonObject, shifts: Sequence[TimeShift]) -> ChartFields:
    fields = ChartFields.model_validate(values)
    # `anes_start` was set back without a shift, so shifting the end would lengthen the case by 12 hours.
    if shift_optional_time(fields.anes_start, shifts) != fields.anes_start:
        return fields
    fields.anes_end = shift_optional_time(fields.anes_end, shifts)
    fields.proposed_anes_end = shift_optional_time(fields.proposed_anes_end, shifts)
    fields.discharged_at = shift_optional_time(fields.discharged_at, shifts)
    return fields


def _check_case_times(fields: ChartFields) -> None:
    if fields.anes_start is None or fields.anes_end is None:
        return
    if fields.anes_end < fields.anes_start:
        raise EndBeforeStartError("anes_end is before anes_start")
    if fields.anes_end - fields.anes_start > MAX_CASE_DURATION:
        raise CaseTooLongError(f"anes_end is more than {MAX_CASE_DURATION} after anes_start")
