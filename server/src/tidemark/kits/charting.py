"""Gives the new readings of locked kits to their charts."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, load_only

from tidemark.charts.models import Chart, ChartState
from tidemark.charts.monitor_cells import Measurement, add_measurements
from tidemark.core.clock import get_current_time
from tidemark.core.models import JsonObject
from tidemark.core.queries import get_record
from tidemark.kits.models import Interval, KitSession
from tidemark.kits.readings import MeasurementsByKit
from tidemark.kits.recovery import update_session_end
from tidemark.kits.sessions import build_released_after_filter, rebuild_monitor_cells
from tidemark.kits.signal_intervals import MAX_SIGNAL_GAP

SESSION_FILTERS = [
    KitSession.kit_id.in_(bindparam("kit_ids")),
    build_released_after_filter(bindparam("since")),
]
SELECT_CHART_IDS = select(KitSession.chart_id).where(*SESSION_FILTERS)
SELECT_SESSIONS = select(
    KitSession.id,
    KitSession.kit_id,
    KitSession.chart_id,
    KitSession.started_at,
    KitSession.ended_at,
    KitSession.recovery_signal_at,
).where(*SESSION_FILTERS)
LOCK_CHARTS = (
    select(Chart)
    .options(load_only(Chart.org_id, Chart.state, Chart.monitor_revision, Chart.time_shifts, Chart.anes_end))
    .where(Chart.id.in_(bindparam("chart_ids")))
    .order_by(Chart.id)
    .with_for_update()
)


class SessionRow(NamedTuple):
    """A row of `SELECT_SESSIONS`."""

    id: UUID
    kit_id: str
    chart_id: UUID
    started_at: datetime
    ended_at: datetime | None
    recovery_signal_at: datetime | None


def chart_measurements(db: Session, measurements_by_kit: MeasurementsByKit) -> None:
    """Give each reading to the chart whose interval contains it, whichever chart is connected now."""
    times = [item.measured_at for measurements in measurements_by_kit.values() for item in measurements]
    since = min(times, default=get_current_time())
    parameters = {"kit_ids": list(measurements_by_kit), "since": since}
    charts = _lock_draft_charts(db, db.connection().scalars(SELECT_CHART_IDS, parameters).all())
    # Read after the charts are locked, because an edit of `anes_end` changes `ended_at`.
    sessions = _load_sessions(db, parameters)
    if _update_recovery_ends(db, charts, sessions, measurements_by_kit):
        sessions = _load_sessions(db, parameters)

    measurements_by_chart: defaultdict[Chart, list[Measurement]] = defaultdict(list)
    for session in sessions:
        if chart := charts.get(session.chart_id):
            interval = Interval(session.started_at, session.ended_at)
            measurements = measurements_by_kit[session.kit_id]
            measurements_by_chart[chart] += [
                item for item in measurements if interval.contains_time(item.measured_at)
            ]
    add_measurements(db, measurements_by_chart)


def _lock_draft_charts(db: Session, chart_ids: Sequence[UUID]) -> dict[UUID, Chart]:
    charts = db.scalars(LOCK_CHARTS, {"chart_ids": chart_ids})
    return {chart.id: chart for chart in charts if chart.state is ChartState.DRAFT}


def _load_sessions(db: Session, parameters: JsonObject) -> list[SessionRow]:
    db.flush()
    return [SessionRow(*row) for row in db.connection().execute(SELECT_SESSIONS, parameters).all()]


def _update_recovery_ends(
    db: Session,
    charts: Mapping[UUID, Chart],
    sessions: Sequence[SessionRow],
    measurements_by_kit: MeasurementsByKit,
) -> bool:
    """Return whether the end of any session changed."""
    now = get_current_time()
    has_changed = False
    for session in sessions:
        chart = charts.get(session.chart_id)
        if chart is None or chart.anes_end is None:
            continue
        may_change = _may_change_end(session, measurements_by_kit[session.kit_id], now)
        if may_change and update_session_end(db, get_record(db, KitSession, session.id), chart, now):
            rebuild_monitor_cells(db, chart)
            has_changed = True
    return has_changed


def _may_change_end(session: SessionRow, measurements: Sequence[Measurement], now: datetime) -> bool:
    if session.ended_at is not None:
        return any(item.measured_at <= session.ended_at + MAX_SIGNAL_GAP for item in measurements)
    return session.recovery_signal_at is None or now > session.recovery_signal_at + MAX_SIGNAL_GAP
