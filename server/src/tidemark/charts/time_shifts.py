from collections.abc import Sequence
from datetime import datetime, timedelta

from tidemark.charts.models import Chart
from tidemark.charts.schemas.chart import TimeShift
from tidemark.core.schemas import MAX_INSTANT, MIN_INSTANT

# A time this close to the new start was entered correctly, so a shift leaves it in place.
UNSHIFTED_BEFORE = timedelta(hours=2)
UNSHIFTED_AFTER = timedelta(hours=10)


def get_time_shifts(chart: Chart) -> list[TimeShift]:
    return [TimeShift.model_validate(shift) for shift in chart.time_shifts]


def shift_time(instant: datetime, shifts: Sequence[TimeShift]) -> datetime:
    """Shifts apply on reading, so they also move entries and readings that arrive later."""
    for shift in shifts:
        if not shift.anes_start - UNSHIFTED_BEFORE <= instant < shift.anes_start + UNSHIFTED_AFTER:
            instant += timedelta(hours=shift.hours)
    return instant


def shift_optional_time(instant: datetime | None, shifts: Sequence[TimeShift]) -> datetime | None:
    """The result is clamped, because a response validates it as an `Instant`."""
    return None if instant is None else min(max(shift_time(instant, shifts), MIN_INSTANT), MAX_INSTANT)
