"""Stores, charts and relays the frames of many kits in one transaction.

The statements are constants, because building one costs more than running it.
"""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from tidemark.charts.monitor_cells import Measurement
from tidemark.core.clock import get_current_time
from tidemark.core.models import JsonObject
from tidemark.core.queries import build_upsert
from tidemark.kits.charting import chart_measurements
from tidemark.kits.models import Kit
from tidemark.kits.readings import MeasurementsByKit, store_measurements
from tidemark.kits.stream import publish_measurements

LOCK_KITS = (
    select(Kit.id, Kit.org_id, Kit.name, Kit.office_id, Kit.token_hash, Kit.last_reading_at)
    .where(Kit.id.in_(bindparam("kit_ids")))
    .order_by(Kit.id)
    .with_for_update()
)
# The driver sends an UPDATE for each row, but one upsert for all of them.
UPDATE_KIT_TIMES = build_upsert(Kit, "last_seen_at", "last_reading_at", "oldest_buffered_at")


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
    chart_measurements(db, measurements_by_kit)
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
