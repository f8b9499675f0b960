"""Derives each visit's outcome from its chart or its cancellation."""

from collections import defaultdict
from collections.abc import Collection
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Row, and_, bindparam, or_, select
from sqlalchemy.orm import Session

from tidemark.appointments.models import Appointment, AppointmentStatus
from tidemark.charts.models import Chart, ChartEntry, EntryType
from tidemark.core.clock import get_current_time
from tidemark.offices.models import Office
from tidemark.schedule.schemas import VisitSummary

NO_COMPLICATION_TEXTS = {"", "none", "none noted", "no", "no complications", "nil", "n/a", "na"}

HAS_COMPLICATION_EVENT = (
    select(ChartEntry.chart_id)
    .where(
        ChartEntry.chart_id == Appointment.id,
        ChartEntry.entry_type == EntryType.EVENT,
        ChartEntry.content["kind"].as_string() == "complication",
        ~ChartEntry.is_deleted,
    )
    .exists()
)
HAS_OUTCOME = or_(
    Chart.anes_start.is_not(None),
    Appointment.status == AppointmentStatus.COMPLETED,
    and_(Appointment.status == AppointmentStatus.CANCELLED, Appointment.scheduled_start <= bindparam("now")),
)
SELECT_VISITS = (
    select(
        Appointment.id.label("appointment_id"),
        Appointment.patient_id,
        Appointment.scheduled_start,
        Appointment.procedure,
        Appointment.provider_ids,
        Appointment.has_chart,
        Appointment.status,
        Appointment.cancel_reason,
        Office.name.label("office_name"),
        Office.timezone,
        Chart.anes_end,
        Chart.fields["ponv"].label("ponv"),
        Chart.fields["complications"].label("complications"),
        HAS_COMPLICATION_EVENT.label("has_complication_event"),
    )
    .join(Appointment.office)
    .outerjoin(Chart, Chart.id == Appointment.id)
    .where(
        Appointment.patient_id.in_(bindparam("patient_ids")), Appointment.deleted_at.is_(None), HAS_OUTCOME
    )
)


def load_past_visits(db: Session, patient_ids: Collection[UUID]) -> defaultdict[UUID, list[VisitSummary]]:
    """Return the visits that have an outcome, newest first, by patient id."""
    rows = db.execute(SELECT_VISITS, {"patient_ids": list(patient_ids), "now": get_current_time()})
    visits_by_patient_id = defaultdict(list)
    # ORDER BY would let MySQL scan the organization's whole (org_id, scheduled_start) index.
    for row in sorted(rows, key=lambda row: row.scheduled_start, reverse=True):
        local_date = row.scheduled_start.astimezone(ZoneInfo(row.timezone)).date()
        visit = VisitSummary(**row._asdict(), local_date=local_date, outcome=_describe_outcome(row))
        visits_by_patient_id[row.patient_id].append(visit)
    return visits_by_patient_id


def _describe_outcome(visit: Row[*tuple[Any, ...]]) -> str:
    if visit.status is AppointmentStatus.CANCELLED:
        parts = [f"cancelled ({visit.cancel_reason})" if visit.cancel_reason else "cancelled"]
    elif visit.status is AppointmentStatus.COMPLETED or visit.anes_end:
        parts = ["completed"]
    else:
        parts = ["in progress"]
    if visit.ponv:
        parts.append("PONV")
    if visit.has_complication_event or describes_complication(visit.complications or ""):
        parts.append("complication noted")
    return ", ".join(parts)


def describes_complication(text: str) -> bool:
    """False for an empty field, and for text such as "None"."""
    return text.strip(" .-\n").lower() not in NO_COMPLICATION_TEXTS
