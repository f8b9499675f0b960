"""The app has the same rules. tests/shared_rules.json checks both."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from tidemark.charts.models import Chart
from tidemark.charts.schemas.chart import TimeShift
from tidemark.core.schemas import MAX_INSTANT, MIN_INSTANT

# A time this close to the new start was entered correctly, so a shift does not move it.
UNSHIFTED_BEFORE = timedelta(hours=2)
UNSHIFTED_AFTER = timedelta(hours=10)
# A start that is further than this from a shift's start is nearer to the one that the shift replaced.
REVERSAL_DISTANCE = timedelta(hours=6)


def get_time_shifts(chart: Chart) -> list[TimeShift]:
    return [TimeShift.model_validate(shift) for shift in chart.time_shifts]


def align_shift(shift: TimeShift, anes_start: datetime | None) -> TimeShift:
    """Return a shift that moves times toward `anes_start`, which may have been edited after `shift`."""
    if anes_start is None or not _is_moved(anes_start, shift):
        return shift
    is_reversed = abs(anes_start - shift.anes_start) > REVERSAL_DISTANCE
    return TimeShift(hours=-shift.hours if is_reversed else shift.hours, anes_start=anes_start)


def shift_time(instant: datetime, shifts: Sequence[TimeShift]) -> datetime:
    """Shifts apply on reading, so they also move entries and readings that arrive later."""
    for shift in shifts:
        if _is_moved(instant, shift):
            instant += timedelta(hours=shift.hours)
    return instant


def shift_optional_time(instant: datetime | None, shifts: Sequence[TimeShift]) -> datetime | None:
    """The result is clamped, because a response validates it as an `Instant`."""
    return None if instant is None else min(max(shift_time(instant, shifts), MIN_INSTANT), MAX_INSTANT)


def _is_moved(instant: datetime, shift: TimeShift) -> bool:
    if shift.hours > 0:
        return instant < shift.anes_start - UNSHIFTED_BEFORE
    return instant >= shift.anes_start + UNSHIFTED_AFTER
