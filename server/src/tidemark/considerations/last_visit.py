from collections.abc import Iterator
from uuid import UUID

from sqlalchemy.orm import Session

from tidemark.appointments.models import Appointment
from tidemark.charts.chart_view import build_chart_view
from tidemark.charts.models import Chart
from tidemark.pdf.formatting import format_date
from tidemark.schedule.visits import describes_complication, load_past_visits


def describe_last_visits(db: Session, appointment: Appointment) -> Iterator[str]:
    """Describe the last visit and, if it had no anesthesia, also the last one that did."""
    visits = load_past_visits(db, [appointment.patient_id])[appointment.patient_id]
    earlier_visits = [visit for visit in visits if visit.scheduled_start < appointment.scheduled_start]
    for index, visit in enumerate(earlier_visits):
        chart = _find_started_chart(db, visit.appointment_id)
        if index == 0 or chart:
            label = "Last visit" if index == 0 else "Last anesthesia"
            yield f"{label}, {format_date(visit.local_date)}: {visit.outcome}"
        if chart:
            yield from _describe_chart(db, chart)
            return


def _find_started_chart(db: Session, chart_id: UUID) -> Chart | None:
    chart = db.get(Chart, chart_id)
    return chart if chart and chart.anes_start else None


def _describe_chart(db: Session, chart: Chart) -> Iterator[str]:
    view = build_chart_view(db, chart)
    if describes_complication(view.complications):
        yield f"Complications then: {view.complications.strip()}"
    for event in view.events:
        if event.kind == "complication" and event.note.strip():
            yield f"Complications then: {event.note.strip()}"
        if event.kind == "airwayPlaced" and (event.attempt_count or 1) > 1:
            yield f"The airway took {event.attempt_count} attempts"
