"""Stores, charts and relays the frames of many kits in one transaction.

The statements are constants, because building one costs more than running it.
"""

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
from tidemark.core.queries import build_upsert
from tidemark.kits.models import Interval, Kit, KitSession
from tidemark.kits.readings import store_measurements
from tidemark.kits.recovery import update_session_end
from tidemark.kits.sessions import build_released_after_filter, list_sessions, rebuild_monitor_cells
from tidemark.kits.signal_intervals import MAX_SIGNAL_GAP
from tidemark.kits.stream import publish_measurements

MeasurementsByKit = Mapping[str, Sequence[Measurement]]

LOCK_KITS = (
    select(Kit.id, Kit.org_id, Kit.name, Kit.office_id, Kit.token_hash, Kit.last_reading_at)
    .where(Kit.id.in_(bindparam("kit_ids")))
    .order_by(Kit.id)
    .with_for_update()
)
# The driver sends an UPDATE for each row, but one upsert for all of them.
UPDATE_KIT_TIMES = build_upsert(Kit, "last_seen_at", "last_reading_at", "oldest_buffered_at")
SESSION_FILTERS = [
    KitSession.kit_id.in_(bindparam("kit_ids")),
    build_released_after_filter(bindparam("since")),
]
SELECT_CHART_IDS = select(KitSession.chart_id).where(*SESSION_FILTERS)
SELECT_INTERVALS = select(
    KitSession.kit_id, KitSession.chart_id, KitSession.started_at, KitSession.ended_at
).where(*SESSION_FILTERS)
LOCK_CHARTS = (
    select(Chart)
    .options(load_only(Chart.org_id, Chart.state, Chart.monitor_revision, Chart.time_shifts, Chart.anes_end))
    .where(Chart.id.in_(bindparam("chart_ids")))
    .order_by(Chart.id)
    .with_for_update()
)


class ReceivedFrame(NamedTuple):
    kit_id: str
    token_hash: str
    measurements: list[Measurement]
    oldest_buffered_at: datetime | None = None


def ingest_frames(db: Session, frames: Sequence[ReceivedFrame]) -> list[bool]:
    """Return, for each frame, whether its kit token is still valid and its readings were stored."""
    kit_rows = db.connection().execute(LOCK_KITS, {"kit_ids": list({frame.kit_id for frame in frames})})
    kits = {row.id: row._asdict() for row in kit_rows.all()}
    accepted_flags = [kits[frame.kit_id]["token_hash"] == frame.token_hash for frame in frames]

    measurements_by_kit: defaultdict[str, list[Measurement]] = defaultdict(list)
    for frame, is_accepted in zip(frames, accepted_flags, strict=True):
        if is_accepted:
            measurements_by_kit[frame.kit_id] += frame.measurements
            kits[frame.kit_id]["oldest_buffered_at"] = frame.oldest_buffered_at
    if not measurements_by_kit:
        return accepted_flags

    store_measurements(db, measurements_by_kit)
    _update_kit_times(db, kits, measurements_by_kit)
    _chart_measurements(db, measurements_by_kit)
    for kit_id, measurements in measurements_by_kit.items():
        publish_measurements(db, kit_id, measurements)
    return accepted_flags


def _update_kit_times(
    db: Session, kits: Mapping[str, JsonObject], measurements_by_kit: MeasurementsByKit
) -> None:
    now = get_current_time()
    rows = []
    for kit_id, measurements in measurements_by_kit.items():
        times = [kits[kit_id]["last_reading_at"], *(item.measured_at for item in measurements)]
        rows.append(
            kits[kit_id] | {"last_seen_at": now, "last_reading_at": max(filter(None, times), default=None)}
        )
    db.connection().execute(UPDATE_KIT_TIMES, rows)


def _chart_measurements(db: Session, measurements_by_kit: MeasurementsByKit) -> None:
    """Give each reading to the chart whose interval contains it, whichever chart is connected now."""
    times = [item.measured_at for measurements in measurements_by_kit.values() for item in measurements]
    since = min(times, default=get_current_time())
    parameters = {"kit_ids": list(measurements_by_kit), "since": since}
    charts = _lock_draft_charts(db, db.connection().scalars(SELECT_CHART_IDS, parameters).all())
    _update_recovery_ends(db, charts, measurements_by_kit, since)

    measurements_by_chart: defaultdict[Chart, list[Measurement]] = defaultdict(list)
    # Read after the charts are locked, because an edit of `anes_end` changes `ended_at`.
    for kit_id, chart_id, started_at, ended_at in db.connection().execute(SELECT_INTERVALS, parameters).all():
        if chart := charts.get(chart_id):
            interval = Interval(started_at, ended_at)
            measurements_by_chart[chart] += [
                item for item in measurements_by_kit[kit_id] if interval.contains_time(item.measured_at)
            ]
    add_measurements(db, measurements_by_chart)


def _lock_draft_charts(db: Session, chart_ids: Sequence[UUID]) -> dict[UUID, Chart]:
    charts = db.scalars(LOCK_CHARTS, {"chart_ids": chart_ids})
    return {chart.id: chart for chart in charts if chart.state is ChartState.DRAFT}


def _update_recovery_ends(
    db: Session, charts: Mapping[UUID, Chart], measurements_by_kit: MeasurementsByKit, since: datetime
) -> None:
    ended_chart_ids = [chart.id for chart in charts.values() if chart.anes_end is not None]
    if not ended_chart_ids:
        return
    now = get_current_time()
    for session in list_sessions(
        db,
        KitSession.chart_id.in_(ended_chart_ids),
        KitSession.kit_id.in_(measurements_by_kit),
        build_released_after_filter(since),
    ):
        chart, measurements = charts[session.chart_id], measurements_by_kit[session.kit_id]
        if _may_change_end(session, measurements) and update_session_end(db, session, chart, now):
            rebuild_monitor_cells(db, chart)


def _may_change_end(session: KitSession, measurements: Sequence[Measurement]) -> bool:
    end = session.ended_at
    return end is None or any(item.measured_at <= end + MAX_SIGNAL_GAP for item in measurements)
