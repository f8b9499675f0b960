"""Stores and loads the readings of kits."""

from collections.abc import Mapping, Sequence
from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from tidemark.charts.monitor_cells import Measurement
from tidemark.charts.vitals import VitalKind
from tidemark.core.models import JsonObject
from tidemark.kits.models import KitReading

MeasurementsByKit = Mapping[str, Sequence[Measurement]]

KIND_COLUMNS = {kind.value: KitReading.__table__.c[kind.value] for kind in VitalKind}
EMPTY_VALUES = dict.fromkeys(KIND_COLUMNS)
INSERT_READINGS = insert(KitReading)
UPSERT_READINGS = INSERT_READINGS.on_duplicate_key_update(
    {name: func.coalesce(INSERT_READINGS.inserted[name], column) for name, column in KIND_COLUMNS.items()}
)


def store_measurements(db: Session, measurements_by_kit: MeasurementsByKit) -> None:
    rows: dict[tuple[str, datetime], JsonObject] = {}
    for kit_id, measurements in measurements_by_kit.items():
        for measured_at, kind, value in measurements:
            key = (kit_id, measured_at)
            if key not in rows:
                rows[key] = {"kit_id": kit_id, "measured_at": measured_at, **EMPTY_VALUES}
            rows[key][kind] = value
    if rows:
        db.connection().execute(UPSERT_READINGS, list(rows.values()))


def load_measurements(db: Session, kit_id: str, start: datetime, end: datetime | None) -> list[Measurement]:
    """Return the kit's readings with `start <= measured_at < end`."""
    query = select(KitReading.measured_at, *KIND_COLUMNS.values()).where(
        KitReading.kit_id == kit_id, KitReading.measured_at >= start
    )
    if end is not None:
        query = query.where(KitReading.measured_at < end)
    return [
        Measurement(measured_at, kind, value)
        for measured_at, *values in db.execute(query.order_by(KitReading.measured_at))
        for kind, value in zip(VitalKind, values, strict=True)
        if value is not None
    ]
