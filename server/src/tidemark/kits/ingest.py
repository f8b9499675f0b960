"""Stores, charts and relays the frames of many kits in one transaction."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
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
from tidemark.kits.sessions import build_ends_after_filter

MeasurementsByKit = Mapping[str, Sequence[Measurement]]


@dataclass(frozen=True)
class ReceivedFrame:
    kit_id: str
    token_hash: str
    measurements: list[Measurement]


def get_kit_channel(kit_id: str) -> str:
    return f"kit:{kit_id}"


def ingest_frames(db: Session, frames: Sequence[ReceivedFrame]) -> list[bool]:
    """Return, for each frame, whether its kit token is still valid and its readings were stored."""
    kit_query = select(Kit).where(Kit.id.in_({frame.kit_id for frame in frames})).order_by(Kit.id)
    kits = {kit.id: kit for kit in db.scalars(kit_query.with_for_update())}
    accepted_flags = [kits[frame.kit_id].token_hash == frame.token_hash for frame in frames]

    measurements_by_kit: defaultdict[str, list[Measurement]] = defaultdict(list)
    for frame, is_accepted in zip(frames, accepted_flags, strict=True):
        if is_accepted:
            measurements_by_kit[frame.kit_id] += frame.measurements

    store_measurements(db, measurements_by_kit)
    _chart_measurements(db, measurements_by_kit)
    _update_kit_times(db, kits, measurements_by_kit)
    for kit_id, measurements in measurements_by_kit.items():
        for measurement in measurements:
            publish_after_commit(db, get_kit_channel(kit_id), Reading(**measurement._asdict()))
    return accepted_flags


def _chart_measurements(db: Session, measurements_by_kit: MeasurementsByKit) -> None:
    """Give each reading to the chart whose interval contains it, whichever chart is connected now."""
    times = [item.measured_at for measurements in measurements_by_kit.values() for item in measurements]
    if not times:
        return
    sessions = db.scalars(
        select(KitSession).where(
            KitSession.kit_id.in_(measurements_by_kit), build_ends_after_filter(min(times))
        )
    )
    measurements_by_chart_id: defaultdict[UUID, list[Measurement]] = defaultdict(list)
    for session in sessions:
        for measurement in measurements_by_kit[session.kit_id]:
            if session.contains_time(measurement.measured_at):
                measurements_by_chart_id[session.chart_id].append(measurement)

    charts = db.scalars(
        select(Chart).where(Chart.id.in_(measurements_by_chart_id)).order_by(Chart.id).with_for_update()
    )
    add_measurements(
        db, {chart: measurements_by_chart_id[chart.id] for chart in charts if chart.state is ChartState.DRAFT}
    )


def _update_kit_times(db: Session, kits: Mapping[str, Kit], measurements_by_kit: MeasurementsByKit) -> None:
    """Update every kit with one statement; the ORM would send one for each kit."""
    if not measurements_by_kit:
        return
    last_reading_times = {}
    for kit_id, measurements in measurements_by_kit.items():
        times = [kits[kit_id].last_reading_at, *(item.measured_at for item in measurements)]
        last_reading_times[kit_id] = max(filter(None, times), default=None)
    db.connection().execute(
        update(Kit)
        .where(Kit.id.in_(measurements_by_kit))
        .values(last_seen_at=get_current_time(), last_reading_at=case(last_reading_times, value=Kit.id))
    )
