"""Take over, End that case, and corrections of a session's interval."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from tidemark.auth.sessions import Actor
from tidemark.charts.models import Chart, ChartState
from tidemark.charts.operations import apply_operations
from tidemark.charts.schemas.fields import ChartFields
from tidemark.charts.schemas.operations import OperationBatchRequest, UpdateFieldsOperation
from tidemark.charts.service import check_patient
from tidemark.core.clock import get_current_time
from tidemark.core.errors import NotFoundError
from tidemark.kits.errors import ReadingsSentError
from tidemark.kits.models import Interval, KitSession
from tidemark.kits.recovery import convert_to_kit_time
from tidemark.kits.schemas import KitReleaseRequest, KitSessionRequest, KitTakeoverRequest
from tidemark.kits.sessions import (
    add_session,
    build_interval,
    clamp_to_now,
    lock_competing_sessions,
    rebuild_monitor_cells,
    reserve_interval,
)
from tidemark.kits.signal_intervals import find_last_signal


def take_over_kit(db: Session, actor: Actor, kit_id: str, request: KitTakeoverRequest) -> list[KitSession]:
    """Return the chart's session, followed by the sessions that lost readings to it."""
    interval = build_interval(request.started_at, request.ended_at)
    chart, competing_sessions = lock_competing_sessions(db, kit_id, request.chart_id, interval.start)
    check_patient(db, chart.patient_id, request.patient_id)
    overlaps = [
        item for item in competing_sessions if item.kit_id == kit_id and item.interval.overlaps(interval)
    ]
    if request.id:
        repeated_session = _find_session(db, request.id, kit_id, chart)
    else:
        is_owned = overlaps and all(overlap.chart_id == chart.id for overlap in overlaps)
        repeated_session = overlaps[0] if is_owned else None
    if repeated_session:
        return [repeated_session]

    for overlap in overlaps:
        _remove_interval(overlap, interval)
        if overlap.chart_id != chart.id:
            _mark_taken(overlap, actor, interval.start)
            rebuild_monitor_cells(db, overlap.chart)
    reserve_interval(kit_id, interval, competing_sessions)
    session = add_session(db, actor, kit_id, chart, interval, request.id)
    rebuild_monitor_cells(db, chart)
    return [session, *overlaps]


def end_case(db: Session, actor: Actor, kit_id: str, request: KitReleaseRequest) -> None:
    """Release the kit from `request.chart_id`, and propose an anesthesia end to that chart's provider."""
    chart, competing_sessions = lock_competing_sessions(db, kit_id, request.chart_id, get_current_time())
    check_patient(db, chart.patient_id, request.patient_id)
    for session in competing_sessions:
        if (session.kit_id, session.chart_id, session.released_at) == (kit_id, chart.id, None):
            ended_at = max(session.started_at, clamp_to_now(request.ended_at))
            session.release_at(ended_at)
            _mark_taken(session, actor, ended_at)
            rebuild_monitor_cells(db, chart)
            _propose_anes_end(db, actor, session, ended_at)


def save_session(
    db: Session, actor: Actor, kit_id: str, session_id: UUID, request: KitSessionRequest
) -> KitSession:
    """Move a session, or create one for unassigned readings. Without `ended_at`, its end is unchanged."""
    interval = build_interval(request.started_at, request.ended_at)
    chart, competing_sessions = lock_competing_sessions(db, kit_id, request.chart_id, interval.start)
    session = _find_session(db, session_id, kit_id, chart)
    if session is None:
        session = add_session(db, actor, kit_id, chart, interval, session_id)
    if request.ended_at is None:
        interval = build_interval(interval.start, session.released_at)
    else:
        session.is_end_fixed = True

    reserve_interval(kit_id, interval, [item for item in competing_sessions if item is not session])
    session.started_at, session.released_at = interval
    rebuild_monitor_cells(db, chart)
    return session


def _find_session(db: Session, session_id: UUID, kit_id: str, chart: Chart) -> KitSession | None:
    session = db.get(KitSession, session_id)
    if session and (session.kit_id, session.chart_id) != (kit_id, chart.id):
        raise NotFoundError(KitSession.__name__, session_id)
    return session


def _remove_interval(session: KitSession, interval: Interval) -> None:
    """Keep the part of `session` before `interval` or, if there is none, the part after it."""
    if session.chart.state is ChartState.SENT:
        raise ReadingsSentError(f"The interval overlaps the sent chart with id={session.chart_id}")
    if interval.end and session.started_at >= interval.start and session.interval.contains_time(interval.end):
        session.started_at = interval.end
    else:
        session.release_at(interval.start)


def _mark_taken(session: KitSession, actor: Actor, taken_at: datetime) -> None:
    session.taken_at = taken_at
    session.taken_by_id = actor.user.id
    session.taken_by_device_name = actor.device.name


def _propose_anes_end(db: Session, actor: Actor, session: KitSession, ended_at: datetime) -> None:
    """Propose the session's last signal time, as an operation so that the edit history names its author."""
    chart = session.chart
    if chart.anes_start is None or chart.anes_end is not None:
        return
    anes_start = convert_to_kit_time(db, chart.anes_start, chart, session)
    last_signal_at = find_last_signal(db, session.kit_id, session.started_at, ended_at)
    operation = UpdateFieldsOperation(
        id=uuid4(),
        type="updateFields",
        edited_at=get_current_time(),
        fields=ChartFields(proposed_anes_end=max(anes_start, last_signal_at or ended_at)),
    )
    apply_operations(db, actor, chart.id, OperationBatchRequest(operations=[operation]))
