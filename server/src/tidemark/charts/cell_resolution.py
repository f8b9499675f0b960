"""Decides what each grid cell shows: a manual value, else the monitor's, else a default."""

from collections.abc import Iterable, Mapping, Sequence
from datetime import datetime

from tidemark.charts.models import ChartEntry, EntryType, MonitorColumn
from tidemark.charts.monitor_cells import build_shifted_cells, merge_summaries
from tidemark.charts.schemas.cells import CellAddress, EnteredCell, MonitorSummary, Summaries, VitalReading
from tidemark.charts.schemas.chart import TimeShift
from tidemark.charts.time_shifts import shift_time
from tidemark.charts.vitals import VitalKind

CellKey = tuple[datetime, VitalKind]


def resolve_cells(
    monitor_columns: Iterable[MonitorColumn], entries: Sequence[ChartEntry], shifts: Sequence[TimeShift]
) -> list[VitalReading]:
    columns = {row.column_start: row.summaries for row in monitor_columns}
    monitor_cells = merge_shifted_columns(columns, shifts)
    manual_cells = _collect_entered_cells(entries, EntryType.MANUAL_CELL, shifts)
    default_cells = _collect_entered_cells(entries, EntryType.DEFAULT_CELL, shifts)

    readings = {key: _build_entered_reading(key, cell, None) for key, cell in default_cells.items()}
    for key, monitor in monitor_cells.items():
        readings[key] = _build_monitor_reading(key, monitor)
    for key, cell in manual_cells.items():
        readings[key] = _build_entered_reading(key, cell, monitor_cells.get(key))
    return [readings[key] for key in sorted(readings)]


def merge_shifted_columns(
    columns: Mapping[datetime, Summaries], shifts: Sequence[TimeShift]
) -> dict[CellKey, MonitorSummary]:
    cells: dict[CellKey, MonitorSummary] = {}
    for column, summaries in columns.items():
        for cell in build_shifted_cells(column, summaries, shifts):
            key = (cell.column, cell.kind)
            cells[key] = merge_summaries(cells.get(key), cell.monitor)
    return cells


def _build_monitor_reading(key: CellKey, monitor: MonitorSummary) -> VitalReading:
    column, kind = key
    return VitalReading(
        column=column,
        kind=kind,
        source="monitor",
        measured_at=monitor.measured_at,
        value=monitor.value,
        monitor=monitor,
    )


def _build_entered_reading(key: CellKey, cell: EnteredCell, monitor: MonitorSummary | None) -> VitalReading:
    column, kind = key
    return VitalReading(
        column=column,
        kind=kind,
        source=cell.source,
        measured_at=column,
        value=cell.value,
        flag=cell.flag,
        is_artifact=cell.is_artifact,
        monitor=monitor,
    )


def _collect_entered_cells(
    entries: Sequence[ChartEntry], entry_type: EntryType, shifts: Sequence[TimeShift]
) -> dict[CellKey, EnteredCell]:
    cells: dict[CellKey, EnteredCell] = {}
    cell_entries = [entry for entry in entries if entry.entry_type is entry_type]
    # A shift can move two stored entries into one cell, so they are replayed in stamp order.
    for entry in sorted(cell_entries, key=lambda entry: entry.stamp):
        address = CellAddress.model_validate(entry.content)
        key = (shift_time(address.column, shifts), address.kind)
        if entry.is_deleted:
            cells.pop(key, None)
        else:
            cells[key] = EnteredCell.model_validate(entry.content)
    return cells
