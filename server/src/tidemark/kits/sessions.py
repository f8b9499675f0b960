"""Assigns a kit's readings to charts by time interval.

A transaction that needs both locks takes the kit's before the chart's.
"""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.orm import Session

from tidemark.auth.sessions import Actor
from tidemark.charts.models import Chart, ChartState
from tidemark.charts.monitor_cells import replace_measurements
from tidemark.charts.service import check_draft
from tidemark.core.clock import floor_to_second, get_current_time
from tidemark.core.queries import lock_record
from tidemark.kits.errors import KitInUseError
from tidemark.kits.models import Kit, KitSession
from tidemark.kits.readings import load_measurements
from tidemark.kits.schemas import KitConnectRequest, KitReleaseRequest


def build_ends_after_filter(instant: datetime) -> ColumnElement[bool]:
    return or_(KitSession.ended_at.is_(None), KitSession.ended_at > instant)


def list_chart_sessions(db: Session, chart_id: UUID) -> Sequence[KitSession]:
    query = select(KitSession).where(KitSession.chart_id == chart_id).order_by(KitSession.started_at)
    return db.scalars(query.execution_options(populate_existing=True)).all()


def connect_kit(db: Session, actor: Actor, kit_id: str, request: KitConnectRequest) -> KitSession:
    lock_record(db, Kit, kit_id)
    chart = lock_record(db, Chart, request.chart_id)
    check_draft(chart)
    started_at = _clamp_to_now(request.started_at)

    overlapping_sessions = db.scalars(
        select(KitSession)
        .where(KitSession.kit_id == kit_id, build_ends_after_filter(started_at))
        # An empty interval holds no readings, so it overlaps nothing.
        .where(KitSession.ended_at.is_distinct_from(KitSession.started_at))
        .order_by(KitSession.started_at)
    ).all()
    if overlapping_sessions and overlapping_sessions[0].chart_id == chart.id:
        return overlapping_sessions[0]
    if overlapping_sessions:
        raise KitInUseError(
            f"Kit with id={kit_id} is assigned to chart_id={overlapping_sessions[0].chart_id}"
        )

    session = KitSession(
        kit_id=kit_id,
        chart_id=chart.id,
        started_at=started_at,
        owner_user_id=actor.user.id,
        device_name=actor.device.name,
    )
    db.add(session)
    rebuild_monitor_cells(db, chart)
    return session


def release_kit(db: Session, kit_id: str, request: KitReleaseRequest) -> None:
    lock_record(db, Kit, kit_id)
    chart = lock_record(db, Chart, request.chart_id)
    ended_at = _clamp_to_now(request.ended_at)
    sessions = [session for session in list_chart_sessions(db, chart.id) if session.kit_id == kit_id]
    for session in sessions:
        # A delayed or repeated release of an earlier session must not end the session that followed it.
        is_stale = session is not sessions[0] and ended_at < session.started_at
        if session.ended_at is None and not is_stale:
            session.ended_at = max(session.started_at, ended_at)
            rebuild_monitor_cells(db, chart)


def list_chart_kit_ids(db: Session, chart_id: UUID) -> list[str]:
    return sorted({session.kit_id for session in list_chart_sessions(db, chart_id)})


def lock_chart_kits(db: Session, chart_id: UUID) -> list[str]:
    """Lock the kits that `release_chart_kits` needs, before locking the chart. Return their ids."""
    kit_ids = list_chart_kit_ids(db, chart_id)
    for kit_id in kit_ids:
        lock_record(db, Kit, kit_id)
    return kit_ids


def release_chart_kits(db: Session, chart: Chart) -> None:
    """End the chart's open sessions after the case's end and the last reading, whichever is later."""
    for session in list_chart_sessions(db, chart.id):
        if session.ended_at is None:
            kit = lock_record(db, Kit, session.kit_id)
            readings_end = kit.last_reading_at + timedelta(seconds=1) if kit.last_reading_at else None
            ended_at = _clamp_to_now(max(filter(None, [session.started_at, chart.anes_end, readings_end])))
            session.ended_at = max(session.started_at, ended_at)


def rebuild_monitor_cells(db: Session, chart: Chart) -> None:
    """Derive a draft chart's monitor cells from its sessions and the stored readings."""
    if chart.state is ChartState.SENT:
        return
    measurements = [
        measurement
        for session in list_chart_sessions(db, chart.id)
        for measurement in load_measurements(db, session.kit_id, session.started_at, session.ended_at)
    ]
    replace_measurements(db, chart, measurements)


def _clamp_to_now(instant: datetime) -> datetime:
    """An interval that ended in the future would take the next patient's readings."""
    return floor_to_second(min(instant, get_current_time()))
