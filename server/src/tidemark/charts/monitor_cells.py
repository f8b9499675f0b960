"""Summarizes monitor readings into a chart's columns. Callers hold the lock of each chart."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from datetime import datetime
from itertools import groupby
from operator import attrgetter
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, delete, select, tuple_
from sqlalchemy.orm import Session

from tidemark.charts.models import Chart, MonitorColumn
from tidemark.charts.schemas.cells import MonitorCell, MonitorSummary, Summaries
from tidemark.charts.schemas.chart import TimeShift
from tidemark.charts.stream import publish_cells, publish_version
from tidemark.charts.time_shifts import get_time_shifts, shift_time
from tidemark.charts.vitals import VitalKind, floor_to_column
from tidemark.core.models import JsonObject
from tidemark.core.queries import build_upsert

SELECT_COLUMNS = select(MonitorColumn.chart_id, MonitorColumn.column_start, MonitorColumn.summaries).where(
    tuple_(MonitorColumn.chart_id, MonitorColumn.column_start).in_(bindparam("keys"))
)
UPSERT_COLUMNS = build_upsert(MonitorColumn, "summaries")


class Measurement(NamedTuple):
    measured_at: datetime
    kind: VitalKind
    value: float


def merge_summaries(stored: MonitorSummary | None, received: MonitorSummary) -> MonitorSummary:
    """Keep the value that was measured last, so a late reading only widens the range."""
    if stored is None:
        return received
    newest = stored if stored.measured_at > received.measured_at else received
    return MonitorSummary(
        value=newest.value,
        measured_at=newest.measured_at,
        lowest=min(stored.lowest, received.lowest),
        highest=max(stored.highest, received.highest),
    )


def build_shifted_cells(
    column: datetime, summaries: Summaries, shifts: Sequence[TimeShift]
) -> list[MonitorCell]:
    if offset := shift_time(column, shifts) - column:
        column += offset
        summaries = {
            kind: summary.model_copy(update={"measured_at": summary.measured_at + offset})
            for kind, summary in summaries.items()
        }
    return [MonitorCell(column=column, kind=kind, monitor=summary) for kind, summary in summaries.items()]


def add_measurements(db: Session, measurements_by_chart: Mapping[Chart, Sequence[Measurement]]) -> None:
    """Merge measurements into any number of charts with one read and one write."""
    received_columns = [
        (chart, column, summaries)
        for chart, measurements in measurements_by_chart.items()
        for column, summaries in summarize_by_column(measurements).items()
    ]
    if not received_columns:
        return
    stored_columns = _load_columns(db, [(chart.id, column) for chart, column, _ in received_columns])

    rows = []
    for chart, column, received in received_columns:
        stored = stored_columns.get((chart.id, column), {})
        merged = {kind: merge_summaries(stored.get(kind), summary) for kind, summary in received.items()}
        rows.append(_build_row(chart, column, stored | merged))
        publish_cells(db, chart, build_shifted_cells(column, merged, get_time_shifts(chart)))
    _upsert_rows(db, rows)


def replace_measurements(db: Session, chart: Chart, measurements: Iterable[Measurement]) -> None:
    db.execute(delete(MonitorColumn).where(MonitorColumn.chart_id == chart.id))
    columns = summarize_by_column(measurements)
    _upsert_rows(db, [_build_row(chart, column, summaries) for column, summaries in columns.items()])
    chart.monitor_revision += 1
    publish_version(db, chart)


def summarize_by_column(measurements: Iterable[Measurement]) -> dict[datetime, Summaries]:
    get_time = attrgetter("measured_at")
    groups: defaultdict[tuple[datetime, VitalKind], list[Measurement]] = defaultdict(list)
    for measured_at, simultaneous in groupby(sorted(measurements, key=get_time), get_time):
        column = floor_to_column(measured_at)
        for measurement in simultaneous:
            groups[column, measurement.kind].append(measurement)

    columns: dict[datetime, Summaries] = {}
    for (column, kind), group in groups.items():
        values = [measurement.value for measurement in group]
        columns.setdefault(column, {})[kind] = MonitorSummary(
            value=values[-1], measured_at=group[-1].measured_at, lowest=min(values), highest=max(values)
        )
    return columns


def _load_columns(db: Session, keys: list[tuple[UUID, datetime]]) -> dict[tuple[UUID, datetime], Summaries]:
    rows = db.connection().execute(SELECT_COLUMNS, {"keys": keys}).all()
    return {(chart_id, column): summaries for chart_id, column, summaries in rows}


def _build_row(chart: Chart, column: datetime, summaries: Summaries) -> JsonObject:
    return {"org_id": chart.org_id, "chart_id": chart.id, "column_start": column, "summaries": summaries}


def _upsert_rows(db: Session, rows: list[JsonObject]) -> None:
    if rows:
        db.connection().execute(UPSERT_COLUMNS, rows)
