"""After anesthesia end, a session goes on for recovery and ends with the signal interval.

That end is derived from the stored readings, so a backlog that fills a gap extends or reopens the session.
"""

from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from tidemark.charts.models import Chart
from tidemark.charts.time_shifts import get_time_shifts, shift_time
from tidemark.kits.models import READING_RESOLUTION, KitSession
from tidemark.kits.signal_intervals import (
    MAX_SIGNAL_GAP,
    find_first_signal,
    find_interval_end,
    find_last_signal,
)

# Providers enter anesthesia end to the minute.
END_TIME_RESOLUTION = timedelta(minutes=1)


def convert_to_kit_time(db: Session, chart_time: datetime, chart: Chart, session: KitSession) -> datetime:
    """Undo the chart's 12-hour shifts, if they move the session's first signal closer to `anes_start`.

    Otherwise they corrected a mistyped start, and chart time already equals kit time.
    """
    shifts = get_time_shifts(chart)
    signal_at = find_first_signal(db, session.kit_id, session.started_at) if shifts else None
    if signal_at is None:
        return chart_time
    anes_start = chart.anes_start or chart_time
    offset = shift_time(signal_at, shifts) - signal_at
    is_closer = abs(signal_at + offset - anes_start) < abs(signal_at - anes_start)
    return chart_time - offset if is_closer else chart_time


def update_session_end(db: Session, session: KitSession, chart: Chart, last_seen_at: datetime | None) -> bool:
    """Derive `session.ended_at` under the chart's lock, and return whether it changed."""
    previous_end = session.ended_at
    recovery_end = None
    if chart.anes_end is not None and last_seen_at is not None and not session.is_end_fixed:
        anes_end = convert_to_kit_time(db, chart.anes_end, chart, session)
        session.recovery_signal_at = _find_last_recovery_signal(db, session, anes_end)
        recovery_end = _get_recovery_end(anes_end, session.recovery_signal_at, last_seen_at)
    session.ended_at = min(filter(None, [session.released_at, recovery_end]), default=None)
    return session.ended_at != previous_end


def find_late_recovery_end(db: Session, session: KitSession) -> datetime | None:
    """Return `session.ended_at`, extended over the recovery signal that arrived after its chart was sent.

    Those readings stay unassigned until an addendum signs them, so another chart can still claim them.
    Its session then lowers `released_at`, which bounds the result.
    """
    ended_at, released_at = session.ended_at, session.released_at
    if ended_at is None or released_at is None:
        return ended_at
    if not find_last_signal(db, session.kit_id, ended_at, released_at) or session.chart.anes_end is None:
        return ended_at
    anes_end = convert_to_kit_time(db, session.chart.anes_end, session.chart, session)
    signal_at = _find_last_recovery_signal(db, session, anes_end)
    return min(released_at, max(ended_at, signal_at + READING_RESOLUTION)) if signal_at else ended_at


def _find_last_recovery_signal(db: Session, session: KitSession, anes_end: datetime) -> datetime | None:
    known_times = [
        find_last_signal(db, session.kit_id, anes_end - MAX_SIGNAL_GAP, anes_end + END_TIME_RESOLUTION),
        session.recovery_signal_at,
        # A kit that is connected during recovery follows the signal from its connection.
        session.started_at if session.started_at >= anes_end else None,
    ]
    signal_at = max(filter(None, known_times), default=None)
    return find_interval_end(db, session.kit_id, signal_at) if signal_at else None


def _get_recovery_end(
    anes_end: datetime, last_signal_at: datetime | None, last_seen_at: datetime
) -> datetime | None:
    """Return None until the kit has been seen after the gap, because an offline kit may be buffering."""
    if last_seen_at < anes_end + END_TIME_RESOLUTION:
        return None
    if last_signal_at is None:
        return anes_end
    if last_seen_at <= last_signal_at + MAX_SIGNAL_GAP:
        return None
    return max(anes_end, last_signal_at + READING_RESOLUTION)
