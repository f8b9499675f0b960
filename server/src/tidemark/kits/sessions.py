"""Assigns a kit's readings to charts by time interval.

A transaction locks kits before charts, each in id order. Changing a session's `started_at` or `released_at`
takes both locks. Deriving its `ended_at` takes only the chart's.
"""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BindParameter, ColumnElement, or_, select
from sqlalchemy.orm import Session

from tidemark.auth.sessions import Actor
from tidemark.charts.models import Chart, ChartState
from tidemark.charts.monitor_cells import replace_measurements
from tidemark.charts.service import check_draft, check_patient
from tidemark.core.clock import floor_to_second, get_current_time
from tidemark.core.queries import get_record, insert_once, lock_record
from tidemark.kits.errors import ChartHasKitError, KitInUseError
from tidemark.kits.models import READING_RESOLUTION, Interval, Kit, KitSession
from tidemark.kits.readings import load_measurements
from tidemark.kits.recovery import convert_to_kit_time, update_session_end
from tidemark.kits.schemas import KitConnectRequest, KitReleaseRequest


def clamp_to_now(instant: datetime) -> datetime:
    """An interval that ended in the future would take the next patient's readings."""
    return floor_to_second(min(instant, get_current_time()))


def build_interval(started_at: datetime, ended_at: datetime | None) -> Interval:
    start = clamp_to_now(started_at)
    return Interval(start, max(start, clamp_to_now(ended_at)) if ended_at else None)


def build_released_after_filter(instant: datetime | BindParameter[datetime]) -> ColumnElement[bool]:
    return or_(KitSession.released_at.is_(None), KitSession.released_at > instant)


def list_sessions(db: Session, *filters: ColumnElement[bool]) -> Sequence[KitSession]:
    query = select(KitSession).where(*filters).order_by(KitSession.started_at)
    return db.scalars(query.execution_options(populate_existing=True)).all()


def list_chart_sessions(db: Session, chart_id: UUID) -> Sequence[KitSession]:
    return list_sessions(db, KitSession.chart_id == chart_id)


def lock_competing_sessions(
    db: Session, kit_id: str, chart_id: UUID, start: datetime
) -> tuple[Chart, Sequence[KitSession]]:
    """Return the locked draft chart, and the sessions of the kit or the chart that may pass `start`."""
    for locked_kit_id in sorted({kit_id, *list_chart_kit_ids(db, chart_id)}):
        lock_record(db, Kit, locked_kit_id)
    filters = [
        or_(KitSession.kit_id == kit_id, KitSession.chart_id == chart_id),
        build_released_after_filter(start),
    ]
    for locked_chart_id in sorted({chart_id, *db.scalars(select(KitSession.chart_id).where(*filters))}):
        lock_record(db, Chart, locked_chart_id)
    chart = get_record(db, Chart, chart_id)
    check_draft(chart)
    return chart, list_sessions(db, *filters)


def reserve_interval(kit_id: str, interval: Interval, competing_sessions: Sequence[KitSession]) -> None:
    """Refuse an overlap, and prevent sessions that ended with their signal from extending into `interval`."""
    for session in competing_sessions:
        if session.interval.overlaps(interval):
            if session.kit_id != kit_id:
                raise ChartHasKitError(f"chart_id={session.chart_id} already has kit_id={session.kit_id}")
            raise KitInUseError(f"Kit with id={kit_id} is assigned to chart_id={session.chart_id}")
        if Interval(session.started_at, session.released_at).overlaps(interval):
            session.release_at(interval.start)


def add_session(
    db: Session, actor: Actor, kit_id: str, chart: Chart, interval: Interval, session_id: UUID | None = None
) -> KitSession:
    session = KitSession(
        id=session_id or uuid4(),
        kit_id=kit_id,
        chart_id=chart.id,
        started_at=interval.start,
        ended_at=interval.end,
        released_at=interval.end,
        owner_user_id=actor.user.id,
        device_name=actor.device.name,
    )
    return insert_once(db, session, session.id)


def connect_kit(db: Session, actor: Actor, kit_id: str, request: KitConnectRequest) -> KitSession:
    interval = build_interval(request.started_at, request.ended_at)
    chart, competing_sessions = lock_competing_sessions(db, kit_id, request.chart_id, interval.start)
    check_patient(db, chart.patient_id, request.patient_id)
    first_overlap = next((item for item in competing_sessions if item.interval.overlaps(interval)), None)
    if first_overlap and (first_overlap.kit_id, first_overlap.chart_id) == (kit_id, chart.id):
        return first_overlap

    reserve_interval(kit_id, interval, competing_sessions)
    session = add_session(db, actor, kit_id, chart, interval)
    rebuild_monitor_cells(db, chart)
    return session


def release_kit(db: Session, kit_id: str, request: KitReleaseRequest) -> None:
    """End the session that contains `ended_at`, even if another case has taken the kit since."""
    lock_record(db, Kit, kit_id)
    chart = lock_record(db, Chart, request.chart_id)
    check_patient(db, chart.patient_id, request.patient_id)
    if chart.state is ChartState.SENT:
        return
    ended_at = clamp_to_now(request.ended_at)
    sessions = list_sessions(db, KitSession.chart_id == chart.id, KitSession.kit_id == kit_id)
    for session in sessions:
        # A delayed or repeated release of an earlier session must not end the session that followed it.
        is_first_and_open = session is sessions[0] and session.released_at is None
        contains_end = Interval(session.started_at, session.released_at).contains_time(ended_at)
        if is_first_and_open or (contains_end and not session.is_end_fixed):
            session.release_at(ended_at)
            rebuild_monitor_cells(db, chart)


def list_chart_kit_ids(db: Session, chart_id: UUID) -> list[str]:
    return sorted({session.kit_id for session in list_chart_sessions(db, chart_id)})


def lock_chart_kits(db: Session, chart_id: UUID) -> list[str]:
    """Call this before locking the chart. Return the ids of the locked kits."""
    kit_ids = list_chart_kit_ids(db, chart_id)
    for kit_id in kit_ids:
        lock_record(db, Kit, kit_id)
    return kit_ids


def release_chart_kits(db: Session, chart_id: UUID) -> None:
    for kit_id in lock_chart_kits(db, chart_id):
        release_kit(db, kit_id, KitReleaseRequest(chart_id=chart_id))


def close_sent_sessions(db: Session, chart: Chart) -> None:
    """End each open session after the case's end and the last delivered reading.

    `released_at` becomes the time of sending, up to which the kit may still deliver recovery readings.
    """
    for session in list_chart_sessions(db, chart.id):
        kit = lock_record(db, Kit, session.kit_id)
        readings_end = kit.last_reading_at + READING_RESOLUTION if kit.last_reading_at else None
        anes_end = convert_to_kit_time(db, chart.anes_end, chart, session) if chart.anes_end else None
        open_end = clamp_to_now(max(filter(None, [session.started_at, anes_end, readings_end])))
        session.ended_at = session.ended_at or open_end
        session.release_at(session.released_at or floor_to_second(get_current_time()))


def update_session_ends(db: Session, chart: Chart) -> None:
    """Follow a change of `chart.anes_end`, under the chart's lock."""
    if _derive_session_ends(db, chart):
        rebuild_monitor_cells(db, chart)


def rebuild_monitor_cells(db: Session, chart: Chart) -> None:
    """Derive a draft chart's session ends and monitor cells from the stored readings."""
    if chart.state is ChartState.SENT:
        return
    _derive_session_ends(db, chart)
    measurements = [
        measurement
        for session in list_chart_sessions(db, chart.id)
        for measurement in load_measurements(db, session.kit_id, session.started_at, session.ended_at)
    ]
    replace_measurements(db, chart, measurements)


def _derive_session_ends(db: Session, chart: Chart) -> bool:
    """Return whether any session's `ended_at` changed."""
    has_changed = False
    for session in list_chart_sessions(db, chart.id):
        session.recovery_signal_at = None
        last_seen_at = db.scalar(select(Kit.last_seen_at).where(Kit.id == session.kit_id))
        has_changed |= update_session_end(db, session, chart, last_seen_at)
    return has_changed
