"""Chooses the 5-minute columns to print, and maps times to x coordinates."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import pairwise

from tidemark.charts.dose_totals import is_given
from tidemark.charts.schemas.fields import ChartFields
from tidemark.charts.vitals import COLUMN_DURATION, floor_to_column
from tidemark.pdf.theme import CONTENT_WIDTH
from tidemark.records.chart_record import ChartRecord

COLUMNS_PER_AXIS = 18
LABEL_WIDTH = 108
COLUMN_WIDTH = (CONTENT_WIDTH - LABEL_WIDTH) / COLUMNS_PER_AXIS

# A longer interval without entries collapses into one break column.
MAX_GAP_WITHIN_CASE = timedelta(hours=8)
MAX_GAP_OUTSIDE_CASE = timedelta(minutes=45)


@dataclass(frozen=True)
class TimeAxis:
    """One page width of ascending columns. None is a break column."""

    columns: list[datetime | None]

    def __contains__(self, instant: datetime) -> bool:
        return floor_to_column(instant) in self.columns

    @property
    def times(self) -> list[datetime]:
        return [column for column in self.columns if column is not None]

    def get_column_center(self, instant: datetime) -> float:
        return get_column_x(self.columns.index(floor_to_column(instant)) + 0.5)

    def get_x(self, instant: datetime) -> float:
        """Return the exact position of `instant`, or the next column edge if it is not on this axis."""
        for index, column in enumerate(self.columns):
            if column is not None and instant < column + COLUMN_DURATION:
                return get_column_x(index + max(0, (instant - column) / COLUMN_DURATION))
        return CONTENT_WIDTH


def get_column_x(column_index: float) -> float:
    return LABEL_WIDTH + column_index * COLUMN_WIDTH


def build_time_axes(record: ChartRecord) -> list[TimeAxis]:
    occupied_columns = _list_occupied_columns(record)
    if not occupied_columns:
        return []
    columns: list[datetime | None] = [occupied_columns[0]]
    for previous, current in pairwise(occupied_columns):
        if current - previous > _get_max_gap(record.chart, previous, current):
            columns += [None, current]
        else:
            columns += _list_next_columns(previous, (current - previous) // COLUMN_DURATION)
    padding_count = -len(columns) % COLUMNS_PER_AXIS
    columns += _list_next_columns(occupied_columns[-1], padding_count)
    return [
        TimeAxis(columns[index : index + COLUMNS_PER_AXIS])
        for index in range(0, len(columns), COLUMNS_PER_AXIS)
    ]


def _list_occupied_columns(record: ChartRecord) -> list[datetime]:
    chart = record.chart
    instants = {chart.anes_start, chart.anes_end}
    instants.update(reading.column for reading in chart.vital_readings)
    instants.update(event.occurred_at for event in chart.events)
    for entry in chart.drug_entries:
        if is_given(entry, record.dose_context):
            instants.update((entry.start, entry.end))
    return sorted({floor_to_column(instant) for instant in instants if instant is not None})


def _get_max_gap(chart: ChartFields, gap_start: datetime, gap_end: datetime) -> timedelta:
    if chart.anes_start is None or chart.anes_end is None:
        return MAX_GAP_OUTSIDE_CASE
    is_within_case = floor_to_column(chart.anes_start) <= gap_start and gap_end <= chart.anes_end
    return MAX_GAP_WITHIN_CASE if is_within_case else MAX_GAP_OUTSIDE_CASE


def _list_next_columns(column: datetime, count: int) -> list[datetime]:
    return [column + offset * COLUMN_DURATION for offset in range(1, count + 1)]
