"""Assembles a chart as it is shown and printed."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from typing import TypeVar

from sqlalchemy import select
from sqlalchemy.orm import Session

from tidemark.charts.cell_resolution import resolve_cells
from tidemark.charts.dose_totals import round_amount
from tidemark.charts.field_updates import get_fields
from tidemark.charts.models import Chart, ChartEntry, EntryType, MonitorColumn
from tidemark.charts.schemas.chart import ChartResponse, TimeShift
from tidemark.charts.schemas.drugs import ChartedDrugEntry
from tidemark.charts.schemas.events import ChartedEvent, ChartedRecoveryScore
from tidemark.charts.schemas.fields import ChartFields
from tidemark.charts.time_shifts import get_time_shifts, shift_optional_time, shift_time
from tidemark.core.schemas import ApiModel

EntryT = TypeVar("EntryT", bound=ApiModel)

# Sorts doses that have no time yet after all others.
PENDING_TIME = datetime.max.replace(tzinfo=UTC)


def build_chart_view(db: Session, chart: Chart) -> ChartResponse:
    entries = db.scalars(select(ChartEntry).where(ChartEntry.chart_id == chart.id)).all()
    monitor_columns = db.scalars(select(MonitorColumn).where(MonitorColumn.chart_id == chart.id))
    fields = get_fields(chart)
    shifts = get_time_shifts(chart)

    events = _parse_entries(entries, EntryType.EVENT, ChartedEvent)
    for event in events:
        event.occurred_at = shift_time(event.occurred_at, shifts)
    scores = _parse_entries(entries, EntryType.RECOVERY_SCORE, ChartedRecoveryScore)
    for score in scores:
        score.scored_at = shift_time(score.scored_at, shifts)

    return ChartResponse(
        **dict(fields),
        id=chart.id,
        appointment_id=chart.id,
        patient_id=chart.patient_id,
        state=chart.state,
        version=chart.version,
        monitor_revision=chart.monitor_revision,
        sent_at=chart.sent_at,
        sent_by_id=chart.sent_by_id,
        time_shifts=shifts,
        vital_readings=resolve_cells(monitor_columns, entries, shifts),
        drug_entries=resolve_doses(entries, fields, shifts),
        events=sorted(events, key=lambda event: (event.occurred_at, event.id)),
        recovery_scores=sorted(scores, key=lambda score: (score.scored_at, score.id)),
    )


def resolve_doses(
    entries: Sequence[ChartEntry], fields: ChartFields, shifts: Sequence[TimeShift]
) -> list[ChartedDrugEntry]:
    """Return the doses among one chart's `entries`, in time order."""
    doses = _parse_entries(entries, EntryType.DRUG, ChartedDrugEntry)
    for dose in doses:
        _resolve_dose(dose, fields, shifts)
    return sorted(doses, key=lambda dose: (dose.start or PENDING_TIME, dose.id))


def _parse_entries(
    entries: Sequence[ChartEntry], entry_type: EntryType, schema: type[EntryT]
) -> list[EntryT]:
    return [
        schema.model_validate(entry.content | {"authorId": entry.author_id})
        for entry in entries
        if entry.entry_type is entry_type and not entry.is_deleted
    ]


def _resolve_dose(dose: ChartedDrugEntry, fields: ChartFields, shifts: Sequence[TimeShift]) -> None:
    """Set the time and amount that follow from the chart's start, weight and shifts."""
    if dose.offset_min is None:
        dose.start = shift_optional_time(dose.start, shifts)
    else:
        dose.start = fields.anes_start + timedelta(minutes=dose.offset_min) if fields.anes_start else None
    dose.end = shift_optional_time(dose.end, shifts)
    if dose.start is not None and dose.end is not None:
        dose.end = max(dose.start, dose.end)
    if dose.amount_per_kg is not None and not dose.is_confirmed:
        dose.amount = round_amount(dose.amount_per_kg * fields.weight_kg) if fields.weight_kg else None
