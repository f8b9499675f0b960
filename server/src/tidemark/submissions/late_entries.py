"""Finds the edits and monitor readings that reached the server after a chart was sent."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, or_, select, text
from sqlalchemy.orm import Session

from tidemark.charts.cell_resolution import merge_shifted_columns
from tidemark.charts.chart_view import build_chart_view
from tidemark.charts.errors import ChartSentError
from tidemark.charts.models import Chart, ChartOperation, ChartState
from tidemark.charts.monitor_cells import summarize_by_column
from tidemark.charts.schemas.cells import MonitorCell, MonitorSummary
from tidemark.charts.time_shifts import get_time_shifts, shift_time
from tidemark.core.clock import floor_to_second
from tidemark.kits.models import READING_RESOLUTION, Kit, KitReading, KitSession
from tidemark.kits.readings import load_measurements
from tidemark.kits.recovery import find_late_recovery_end
from tidemark.kits.sessions import list_chart_sessions
from tidemark.kits.signal_intervals import HAS_SIGNAL, MAX_SIGNAL_GAP
from tidemark.submissions.history import list_history
from tidemark.submissions.models import Submission
from tidemark.submissions.schemas import AddendumResponse, HistoryItem, LateEntries

# Sending ends every session, so `ended_at` is never null here.
READING_IS_IN_SESSION = and_(
    KitReading.kit_id == KitSession.kit_id,
    KitReading.measured_at >= KitSession.started_at,
    KitReading.measured_at < KitSession.ended_at,
)
SIGNAL_CONTINUES_SESSION = and_(
    KitReading.kit_id == KitSession.kit_id,
    KitReading.measured_at.between(
        KitSession.ended_at, func.timestampadd(text("SECOND"), MAX_SIGNAL_GAP.seconds, KitSession.ended_at)
    ),
    KitReading.measured_at < KitSession.released_at,
    HAS_SIGNAL,
)


def find_last_reading_time(db: Session, chart_id: UUID) -> datetime | None:
    """Return the time of the chart's last reading that precedes every kit's undelivered backlog."""
    is_chart_session = KitSession.chart_id == chart_id
    query = select(func.max(KitReading.measured_at)).join(KitSession, READING_IS_IN_SESSION)
    backlog_query = select(func.min(Kit.oldest_buffered_at)).join(KitSession).where(is_chart_session)
    if backlog_start := db.scalar(backlog_query):
        query = query.where(KitReading.measured_at < floor_to_second(backlog_start))
    return db.scalar(query.where(is_chart_session))


def build_late_arrival_filter() -> ColumnElement[bool]:
    """Match the charts that may have received anything after sending."""
    has_late_operation = exists().where(
        ChartOperation.chart_id == Chart.id, ChartOperation.rejection_code == ChartSentError.code
    )
    has_late_reading = exists().where(
        Submission.chart_id == Chart.id,
        KitSession.chart_id == Submission.chart_id,
        READING_IS_IN_SESSION,
        or_(Submission.last_reading_at.is_(None), KitReading.measured_at > Submission.last_reading_at),
    )
    has_late_recovery = exists().where(KitSession.chart_id == Chart.id, SIGNAL_CONTINUES_SESSION)
    return or_(has_late_operation, has_late_reading, has_late_recovery)


def find_late_entries(db: Session, chart: Chart, addenda: Sequence[AddendumResponse]) -> LateEntries:
    """Return the late entries that are in none of `addenda`."""
    if chart.state is ChartState.DRAFT:
        return LateEntries(edits=[], readings=[])
    return LateEntries(
        edits=_find_late_edits(db, chart, addenda), readings=_find_late_readings(db, chart, addenda)
    )


def assign_late_recovery(db: Session, chart: Chart, signed_cells: Sequence[MonitorCell]) -> None:
    """Extend the locked chart's sessions over `signed_cells`, so that no other chart takes their readings.

    Later readings stay unassigned, because the signer has not seen them.
    """
    last_signed_at = max(cell.monitor.measured_at for cell in signed_cells)
    shifts = get_time_shifts(chart)
    for session in list_chart_sessions(db, chart.id):
        ended_at = session.ended_at or session.started_at
        recovery = load_measurements(db, session.kit_id, ended_at, find_late_recovery_end(db, session))
        signed_times = [
            item.measured_at for item in recovery if shift_time(item.measured_at, shifts) <= last_signed_at
        ]
        if signed_times:
            session.ended_at = max(signed_times) + READING_RESOLUTION


def _find_late_edits(db: Session, chart: Chart, addenda: Sequence[AddendumResponse]) -> list[HistoryItem]:
    signed_ids = {edit.operation_id for addendum in addenda for edit in addendum.late_edits}
    return [
        item
        for item in list_history(db, chart.id)
        if item.rejection_code == ChartSentError.code and item.id not in signed_ids
    ]


def _find_late_readings(db: Session, chart: Chart, addenda: Sequence[AddendumResponse]) -> list[MonitorCell]:
    signed = {(cell.column, cell.kind): cell.monitor for cell in build_chart_view(db, chart).vital_readings}
    for addendum in addenda:
        signed |= {(cell.column, cell.kind): cell.monitor for cell in addendum.late_readings}
    columns = summarize_by_column(
        measurement
        for session in list_chart_sessions(db, chart.id)
        for measurement in load_measurements(
            db, session.kit_id, session.started_at, find_late_recovery_end(db, session)
        )
    )
    return [
        MonitorCell(column=column, kind=kind, monitor=summary)
        for (column, kind), summary in sorted(merge_shifted_columns(columns, get_time_shifts(chart)).items())
        if _has_new_values(summary, signed.get((column, kind)))
    ]


def _has_new_values(stored: MonitorSummary, signed: MonitorSummary | None) -> bool:
    if signed is None:
        return True
    has_newer_value = stored.measured_at > signed.measured_at and stored.value != signed.value
    return has_newer_value or stored.lowest < signed.lowest or stored.highest > signed.highest
