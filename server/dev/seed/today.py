"""Today's demo cases, timed relative to now: one finished, one in progress and three upcoming."""

from datetime import date, datetime, time, timedelta

from dev.seed.appointments import (
    CROWNS,
    EXTRACTIONS,
    IMPLANT,
    PULPOTOMIES,
    REHABILITATION,
    Booking,
    find_appointment,
    seed_appointment,
)
from dev.seed.case import Case
from dev.seed.chart_vitals import seed_induction_flags, seed_vitals
from dev.seed.charts import seed_chart
from dev.seed.designations import seed_designations
from dev.seed.kits import FAKE_KIT_ID, connect_fake_kit
from dev.seed.offices import HARBOR, MAPLE
from dev.seed.patients import AVA, ELI, GRACE, MAYA, NOAH, get_patient_id
from dev.seed.practice import Practice
from dev.seed.schedule import list_window_dates
from tidemark.appointments.models import AppointmentStatus
from tidemark.charts.models import Chart
from tidemark.core.queries import get_record
from tidemark.patients.models import Patient

SLOT_MINUTES = 15
SCHEDULE_OFFSETS_MINUTES = [-150, -45, 60, 90, 210]
MIN_APPOINTMENT_SPACING = timedelta(minutes=5)


def list_demo_dates(practice: Practice) -> list[date]:
    """Return today, and each date on which an earlier run added the demo cases."""
    return [
        local_date
        for local_date in list_window_dates(practice)
        if local_date == practice.today or find_appointment(practice, local_date, MAYA)
    ]


def seed_previous_visit(practice: Practice) -> None:
    """Book the earlier visit of today's repeat patient."""
    if practice.db.get(Patient, get_patient_id(practice, ELI)) is None:
        monday = practice.today - timedelta(weeks=3, days=practice.today.weekday())
        seed_appointment(practice, Booking(ELI, MAPLE, CROWNS, practice.build_instant(monday, time(15))))


def seed_today(practice: Practice) -> Chart:
    """Return the chart that starts on the fake kit."""
    if appointment := find_appointment(practice, practice.today, MAYA):
        return get_record(practice.db, Chart, appointment.id)

    noah_start, maya_start, eli_start, ava_start, grace_start = _list_scheduled_starts(practice)
    seed_designations(practice, practice.today, [MAPLE, MAPLE, HARBOR])
    seed_appointment(practice, Booking(ELI, MAPLE, EXTRACTIONS, eli_start))
    seed_appointment(practice, Booking(AVA, MAPLE, PULPOTOMIES, ava_start, provider_index=1))
    seed_appointment(
        practice, Booking(GRACE, HARBOR, IMPLANT, grace_start, status=AppointmentStatus.EVALUATION)
    )
    _seed_finished_case(practice, Booking(NOAH, MAPLE, CROWNS, noah_start))
    return _seed_active_case(practice, Booking(MAYA, MAPLE, REHABILITATION, maya_start))


def _list_scheduled_starts(practice: Practice) -> list[datetime]:
    """Return times around now, clamped to today's local date and still in ascending order."""
    current_slot = practice.now - timedelta(minutes=practice.now.minute % SLOT_MINUTES)
    day_end = practice.build_instant(practice.today + timedelta(days=1), time.min)
    starts = []
    for index, offset_minutes in enumerate(SCHEDULE_OFFSETS_MINUTES):
        earliest = practice.day_start + index * MIN_APPOINTMENT_SPACING
        latest = day_end - (len(SCHEDULE_OFFSETS_MINUTES) - index) * MIN_APPOINTMENT_SPACING
        starts.append(min(latest, max(earliest, current_slot + timedelta(minutes=offset_minutes))))
    return starts


def _seed_finished_case(practice: Practice, booking: Booking) -> None:
    anes_start = practice.now - timedelta(minutes=146)
    case = Case(seed_appointment(practice, booking), anes_start, duration_minutes=75)
    seed_chart(practice, case)
    seed_vitals(practice, case, FAKE_KIT_ID)


def _seed_active_case(practice: Practice, booking: Booking) -> Chart:
    anes_start = practice.now - timedelta(minutes=34)
    case = Case(seed_appointment(practice, booking), anes_start, booking.procedure.expected_minutes)
    chart = seed_chart(practice, case)
    seed_induction_flags(practice, case)
    connect_fake_kit(practice, case)
    return chart
