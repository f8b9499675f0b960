"""Stores, charts and relays the frames of many kits in one transaction."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import case, select, update
from sqlalchemy.orm import Session

from tidemark.charts.models import Chart, ChartState
from tidemark.charts.monitor_cells import Measurement, add_measurements
from tidemark.core.clock import get_current_time
from tidemark.core.events import publish_after_commit
from tidemark.kits.frames import Reading
from tidemark.kits.models import Kit, KitSession
from tidemark.kits.readings import store_measurements
from tidemark.kits.recovery import update_session_end
from tidemark.kits.sessions import build_released_after_filter, list_sessions, rebuild_monitor_cells
from tidemark.kits.signal_intervals import MAX_SIGNAL_GAP

MeasurementsByKit = Mapping[str, Sequence[Measurement]]


@dataclass(frozen=True)
class ReceivedFrame:
    kit_id: str
    token_hash: str
    measurements: list[Measurement]
    oldest_buffered_at: datetime | None = None


def get_kit_channel(kit_id: str) -> str:
    return f"kit:{kit_id}"


def ingest_frames(db: Session, frames: Sequence[ReceivedFrame]) -> list[bool]:
    """Return, for each frame, whether its kit token is still valid and its readings were stored."""
    kit_query = select(Kit).where(Kit.id.in_({frame.kit_id for frame in frames})).order_by(Kit.id)
    kits = {kit.id: kit for kit in db.scalars(kit_query.with_for_update())}
    accepted_flags = [kits[frame.kit_id].token_hash == frame.token_hash for frame in frames]

    measurements_by_kit: defaultdict[str, list[Measurement]] = defaultdict(list)
    oldest_buffered_times: dict[str, datetime | None] = {}
    for frame, is_accepted in zip(frames, accepted_flags, strict=True):
        if is_accepted:
            measurements_by_kit[frame.kit_id] += frame.measurements
            oldest_buffered_times[frame.kit_id] = frame.oldest_buffered_at
    if not measurements_by_kit:
        return accepted_flags

    store_measurements(db, measurements_by_kit)
    _update_kit_times(db, kits, measurements_by_kit, oldest_buffered_times)
    _chart_measurements(db, measurements_by_kit)
    for kit_id, measurements in measurements_by_kit.items():
        for measurement in measurements:
            publish_after_commit(db, get_kit_channel(kit_id), Reading(**measurement._asdict()))
    return accepted_flags


def _chart_measurements(db: Session, measurements_by_kit: MeasurementsByKit) -> None:
    """Give each reading to the chart whose interval contains it, whichever chart is connected now."""
    now = get_current_time()
    times = [item.measured_at for measurements in measurements_by_kit.values() for item in measurements]
    filters = [
        KitSession.kit_id.in_(measurements_by_kit),
        build_released_after_filter(min(times, default=now)),
    ]
    charts = _lock_draft_charts(db, db.scalars(select(KitSession.chart_id).where(*filters)).all())

    measurements_by_chart: defaultdict[Chart, list[Measurement]] = defaultdict(list)
    # Read after the charts are locked, because an edit of `anes_end` changes `ended_at`.
    for session in list_sessions(db, KitSession.chart_id.in_(charts), *filters):
        chart = charts[session.chart_id]
        measurements = measurements_by_kit[session.kit_id]
        if _may_change_end(session, measurements) and update_session_end(db, session, chart, now):
            rebuild_monitor_cells(db, chart)
        interval = session.interval
        measurements_by_chart[chart] += [
            item for item in measurements if interval.contains_time(item.measured_at)
        ]
    add_measurements(db, measurements_by_chart)


def _lock_draft_charts(db: Session, chart_ids: Sequence[UUID]) -> dict[UUID, Chart]:
    charts = db.scalars(select(Chart).where(Chart.id.in_(chart_ids)).order_by(Chart.id).with_for_update())
    return {chart.id: chart for chart in charts if chart.state is ChartState.DRAFT}


def _may_change_end(session: KitSession, measurements: Sequence[Measurement]) -> bool:
    end = session.ended_at
    return end is None or any(item.measured_at <= end + MAX_SIGNAL_GAP for item in measurements)


def _update_kit_times(
    db: Session,
    kits: Mapping[str, Kit],
    measurements_by_kit: MeasurementsByKit,
    oldest_buffered_times: Mapping[str, datetime | None],
) -> None:
    """Update every kit with one statement; the ORM would send one for each kit."""
    last_reading_times = {}
    for kit_id, measurements in measurements_by_kit.items():
        times = [kits[kit_id].last_reading_at, *(item.measured_at for item in measurements)]
        last_reading_times[kit_id] = max(filter(None, times), default=None)
    db.connection().execute(
        update(Kit)
        .where(Kit.id.in_(measurements_by_kit))
        .values(
            last_seen_at=get_current_time(),
            last_reading_at=case(last_reading_times, value=Kit.id),
            oldest_buffered_at=case(oldest_buffered_times, value=Kit.id),
        )
    )
