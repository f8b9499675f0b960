"""Finishes and sends the sample cases of earlier days."""

from collections.abc import Mapping
from datetime import timedelta
from random import Random
from uuid import UUID

import time_machine
from sqlalchemy import select

from dev.seed.appointments import get_appointment_id, is_unmodified
from dev.seed.case import Case
from dev.seed.chart_fields import RECOVERY_MINUTES
from dev.seed.chart_vitals import seed_vitals
from dev.seed.charts import SEED_DEVICE_NAME, get_actor, seed_chart
from dev.seed.practice import Practice
from tidemark.appointments.models import Appointment, AppointmentStatus
from tidemark.charts.models import Chart, ChartOperation, ChartState
from tidemark.submissions.schemas import ChartSendRequest
from tidemark.workflows.service import send_chart

SEND_DELAY = timedelta(minutes=RECOVERY_MINUTES + 6)


def seed_past_charts(practice: Practice, kit_ids_by_provider_id: Mapping[UUID, str]) -> None:
    """The first provider's latest chart stays unsent."""
    cases = [_plan_case(practice, appointment) for appointment in _list_pending_appointments(practice)]
    finished_cases = [case for case in cases if case.anes_end + SEND_DELAY <= practice.now]
    latest_cases_by_provider_id = {case.appointment.provider_ids[0]: case for case in finished_cases}
    for case in finished_cases:
        provider = get_actor(practice, case).user
        chart = seed_chart(practice, case)
        seed_vitals(practice, case, kit_ids_by_provider_id.get(provider.id))
        if case is not latest_cases_by_provider_id.get(practice.providers[0].id):
            request = ChartSendRequest(version=chart.version, acknowledge_warnings=True)
            with time_machine.travel(case.anes_end + SEND_DELAY, tick=False):
                send_chart(practice.db, practice.files, provider, chart.id, request)


def _list_pending_appointments(practice: Practice) -> list[Appointment]:
    """Return them in time order, because a kit accepts a session only after its latest one."""
    query = select(Appointment).where(
        Appointment.scheduled_start < practice.day_start,
        Appointment.status.not_in([AppointmentStatus.COMPLETED, AppointmentStatus.CANCELLED]),
        Appointment.deleted_at.is_(None),
    )
    appointments = practice.db.scalars(query.order_by(Appointment.scheduled_start)).all()
    return [appointment for appointment in appointments if _has_only_seed_data(practice, appointment)]


def _has_only_seed_data(practice: Practice, appointment: Appointment) -> bool:
    local_date = practice.get_local_date(appointment.scheduled_start)
    if appointment.id != get_appointment_id(practice, local_date, appointment.patient_id):
        return False
    chart = practice.db.get(Chart, appointment.id)
    if chart is None:
        return is_unmodified(appointment)
    query = select(ChartOperation.device_name).where(ChartOperation.chart_id == chart.id)
    device_names = set(practice.db.scalars(query))
    # Starting anesthesia increments the appointment's version once.
    return appointment.version == 2 and chart.state is ChartState.DRAFT and device_names == {SEED_DEVICE_NAME}


def _plan_case(practice: Practice, appointment: Appointment) -> Case:
    """Generate the case's times, keeping those that an earlier run charted."""
    random = Random(appointment.id.int)
    anes_start = appointment.scheduled_start + timedelta(minutes=random.randint(1, 12))
    duration_minutes = appointment.expected_minutes + random.randint(-14, 12)
    chart = practice.db.get(Chart, appointment.id)
    if chart is not None and chart.anes_start is not None:
        anes_start = chart.anes_start
    if chart is not None and chart.anes_end is not None:
        duration_minutes = (chart.anes_end - anes_start) // timedelta(minutes=1)
    return Case(appointment, anes_start, duration_minutes)
