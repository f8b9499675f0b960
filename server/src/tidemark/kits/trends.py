"""What a provider needs to decide where one patient's readings end and the next patient's start."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tidemark.core.clock import get_current_time
from tidemark.core.errors import InvalidRequestError
from tidemark.core.queries import get_record
from tidemark.kits.models import Interval, Kit, KitReading, KitSession
from tidemark.kits.schemas import KitSessionResponse, KitSignal, KitTrend, TrendPoint, TrendSession
from tidemark.kits.sessions import build_released_after_filter, list_sessions
from tidemark.kits.signal_intervals import HAS_SIGNAL, MAX_SIGNAL_GAP, find_interval_start, find_last_signal
from tidemark.patients.models import Patient

MAX_PROPOSAL_AGE = timedelta(hours=12)
MAX_TREND_DURATION = timedelta(hours=26)
TREND_POINT_COUNT = 200


def get_current_signal(db: Session, kit_id: str, chart_id: UUID) -> KitSignal:
    """Propose the start of the current signal interval, unless it may hold another patient's readings."""
    kit = get_record(db, Kit, kit_id)
    now = get_current_time()
    last_signal_at = find_last_signal(db, kit.id, now - MAX_SIGNAL_GAP, now)
    if last_signal_at is None:
        return KitSignal(has_signal=False, proposed_start=None)

    earliest_start = now - MAX_PROPOSAL_AGE
    sessions = _list_overlapping_sessions(db, kit.id, Interval(earliest_start, None))
    last_session = sessions[-1] if sessions else None
    if last_session:
        earliest_start = max(earliest_start, last_session.started_at)
    start = find_interval_start(db, kit.id, last_signal_at, earliest_start - MAX_SIGNAL_GAP)

    if last_session and last_session.chart_id == chart_id and last_session.ended_at is None:
        start = max(start, earliest_start)
        is_separated = True
    else:
        is_separated = start >= earliest_start and (
            last_session is None or _is_before_signal(db, last_session, start)
        )
    # Live readings arrive ahead of the backlog, which may still fill the gap before `start`.
    has_backlog = kit.oldest_buffered_at is not None and kit.oldest_buffered_at < start
    return KitSignal(has_signal=True, proposed_start=start if is_separated and not has_backlog else None)


def get_trend(db: Session, kit_id: str, start: datetime, end: datetime) -> KitTrend:
    kit = get_record(db, Kit, kit_id)
    if not start < end <= start + MAX_TREND_DURATION:
        raise InvalidRequestError(f"end must be after start by at most {MAX_TREND_DURATION}")
    sessions = [
        TrendSession(
            **dict(KitSessionResponse.model_validate(session)),
            patient_name=get_record(db, Patient, session.patient_id).name,
            chart_state=session.chart.state,
        )
        for session in _list_overlapping_sessions(db, kit.id, Interval(start, end))
    ]
    return KitTrend(signal_intervals=_load_signal_intervals(db, kit.id, start, end), sessions=sessions)


def _list_overlapping_sessions(db: Session, kit_id: str, interval: Interval) -> list[KitSession]:
    sessions = list_sessions(db, KitSession.kit_id == kit_id, build_released_after_filter(interval.start))
    return [session for session in sessions if session.interval.overlaps(interval)]


def _is_before_signal(db: Session, session: KitSession, signal_start: datetime) -> bool:
    """Return whether the session's patient left the monitor before `signal_start`."""
    if session.ended_at is not None:
        return session.ended_at <= signal_start
    # A session with no earlier signal was connected before its own patient was put on the monitor.
    return find_last_signal(db, session.kit_id, session.started_at, signal_start) is not None


def _load_signal_intervals(
    db: Session, kit_id: str, start: datetime, end: datetime
) -> list[list[TrendPoint]]:
    """Return each interval's points, downsampled to about `TREND_POINT_COUNT` in all."""
    rows = db.execute(
        select(KitReading.measured_at, KitReading.hr, KitReading.spo2)
        .where(KitReading.kit_id == kit_id, KitReading.measured_at.between(start, end), HAS_SIGNAL)
        .order_by(KitReading.measured_at)
    )
    step = (end - start) / TREND_POINT_COUNT
    intervals: list[list[TrendPoint]] = []
    previous_time = None
    for measured_at, hr, spo2 in rows:
        if previous_time is None or measured_at - previous_time > MAX_SIGNAL_GAP:
            intervals.append([])
        points = intervals[-1]
        if not points or measured_at - points[-1].measured_at >= step:
            points.append(TrendPoint(measured_at=measured_at, hr=None, spo2=None))
        # A monitor may report the two kinds in different seconds.
        points[-1].hr = hr or points[-1].hr
        points[-1].spo2 = spo2 or points[-1].spo2
        previous_time = measured_at
    return intervals
