"""Derives each visit's outcome from its chart or its cancellation."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import and_, or_, select
from sqlalchemy.orm import Session, joinedload

from tidemark.appointments.models import Appointment, AppointmentStatus
from tidemark.charts.models import Chart, ChartEntry, EntryType
from tidemark.core.clock import get_current_time
from tidemark.schedule.schemas import VisitSummary

NO_COMPLICATION_TEXTS = {"", "none", "none noted", "no", "no complications", "nil", "n/a", "na"}


def load_past_visits(db: Session, patient_ids: Collection[UUID]) -> defaultdict[UUID, list[VisitSummary]]:
    """Return the visits that have an outcome, newest first, by patient id."""
    has_complication_event = (
        select(ChartEntry.chart_id)
        .where(
            ChartEntry.chart_id == Appointment.id,
            ChartEntry.entry_type == EntryType.EVENT,
            ChartEntry.content["kind"].as_string() == "complication",
            ~ChartEntry.is_deleted,
        )
        .exists()
    )
    has_outcome = or_(
        Chart.anes_start.is_not(None),
        Appointment.status == AppointmentStatus.COMPLETED,
        and_(
            Appointment.status == AppointmentStatus.CANCELLED,
            Appointment.scheduled_start <= get_current_time(),
        ),
    )
    rows = db.execute(
        select(Appointment, Chart, has_complication_event)
        .outerjoin(Chart, Chart.id == Appointment.id)
        .options(joinedload(Appointment.office))
        .where(Appointment.patient_id.in_(patient_ids), Appointment.deleted_at.is_(None), has_outcome)
    )
    visits_by_patient_id = defaultdict(list)
    # ORDER BY would let MySQL scan the organization's whole (org_id, scheduled_start) index.
    for appointment, chart, has_event in sorted(rows, key=lambda row: row[0].scheduled_start, reverse=True):
        visit = VisitSummary(
            appointment_id=appointment.id,
            scheduled_start=appointment.scheduled_start,
            local_date=appointment.local_date,
            office_name=appointment.office.name,
            procedure=appointment.procedure,
            provider_ids=appointment.provider_ids,
            has_chart=appointment.has_chart,
            outcome=_describe_outcome(appointment, chart, has_complication_event=has_event),
        )
        visits_by_patient_id[appointment.patient_id].append(visit)
    return visits_by_patient_id


def _describe_outcome(appointment: Appointment, chart: Chart | None, *, has_complication_event: bool) -> str:
    if appointment.status is AppointmentStatus.CANCELLED:
        parts = [f"cancelled ({appointment.cancel_reason})" if appointment.cancel_reason else "cancelled"]
    elif appointment.status is AppointmentStatus.COMPLETED or (chart and chart.anes_end):
        parts = ["completed"]
    else:
        parts = ["in progress"]
    fields = chart.fields if chart else {}
    if fields.get("ponv"):
        parts.append("PONV")
    if has_complication_event or _names_complication(fields.get("complications", "")):
        parts.append("complication noted")
    return ", ".join(parts)


def _names_complication(text: str) -> bool:
    return text.strip(" .-\n").lower() not in NO_COMPLICATION_TEXTS
