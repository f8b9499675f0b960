"""Reads and writes a chart's fields. For each field, the highest stamp wins."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from operator import itemgetter

from tidemark.charts.errors import CaseTooLongError, EndBeforeStartError
from tidemark.charts.models import Chart
from tidemark.charts.schemas.chart import TimeShift
from tidemark.charts.schemas.fields import MERGED_FIELDS, ChartFields
from tidemark.charts.time_shifts import align_shift, get_time_shifts, shift_optional_time
from tidemark.core.models import JsonObject

MAX_CASE_DURATION = timedelta(hours=24)


def get_fields(chart: Chart) -> ChartFields:
    fields = ChartFields.model_validate(chart.fields)
    shifts = get_time_shifts(chart)
    # A sent chart may hold a shift that is not aligned with `anes_start`, which would move only its end.
    if shift_optional_time(fields.anes_start, shifts) == fields.anes_start:
        _shift_fields(fields, shifts)
    return fields


def update_fields(chart: Chart, patch: ChartFields, stamp: str) -> None:
    """Apply the fields that `patch` sets. An invalid result raises and leaves `chart` unchanged."""
    previous_shifts = chart.time_shifts
    _write_fields(chart, patch, stamp, previous_shifts)
    if chart.time_shifts != previous_shifts:
        # The monitor cells that devices have received may now be in other columns.
        chart.monitor_revision += 1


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

    fields = ChartFields.model_validate(values)
    aligned_shifts = [_align_stored_shift(shift, fields.anes_start) for shift in stored_shifts]
    _shift_fields(fields, [TimeShift.model_validate(shift) for shift in aligned_shifts])
    _check_case_times(fields)
    chart.fields, chart.field_stamps, chart.time_shifts = values, stamps, aligned_shifts
    chart.anes_start, chart.anes_end = fields.anes_start, fields.anes_end


def _align_stored_shift(stored_shift: JsonObject, anes_start: datetime | None) -> JsonObject:
    """Always starts from the entered shift, so the result does not depend on the order of arrival."""
    entered: JsonObject = stored_shift.get("entered", stored_shift)
    aligned = entered | align_shift(TimeShift.model_validate(entered), anes_start).model_dump(mode="json")
    return entered if aligned == entered else aligned | {"entered": entered}


def _shift_fields(fields: ChartFields, shifts: Sequence[TimeShift]) -> None:
    fields.anes_end = shift_optional_time(fields.anes_end, shifts)
    fields.proposed_anes_end = shift_optional_time(fields.proposed_anes_end, shifts)
    fields.discharged_at = shift_optional_time(fields.discharged_at, shifts)


def _check_case_times(fields: ChartFields) -> None:
    if fields.anes_start is None or fields.anes_end is None:
        return
    if fields.anes_end < fields.anes_start:
        raise EndBeforeStartError("anes_end is before anes_start")
    if fields.anes_end - fields.anes_start > MAX_CASE_DURATION:
        raise CaseTooLongError(f"anes_end is more than {MAX_CASE_DURATION} after anes_start")
