"""Generated appointments from four weeks before today to two weeks after."""

from calendar import FRIDAY, MONDAY, THURSDAY, TUESDAY, WEDNESDAY
from collections.abc import Collection, Iterator, Sequence
from datetime import date, time, timedelta
from random import Random
from typing import NamedTuple

from dev.seed.appointments import (
    ADULT_PROCEDURES,
    PEDIATRIC_PROCEDURES,
    Booking,
    find_appointment,
    is_unmodified,
    seed_appointment,
)
from dev.seed.designations import seed_designations
from dev.seed.offices import ASPEN, CEDAR, HARBOR, MAPLE, OfficeProfile
from dev.seed.patients import generate_patient_profile
from dev.seed.practice import Practice
from tidemark.appointments.models import AppointmentStatus

PAST_DAY_COUNT = 28
FUTURE_DAY_COUNT = 14
FIRST_CASE_TIME = time(8)
TURNOVER_MINUTES = 45
CONFIRMATION_LEAD_TIME = timedelta(days=7)
CANCELLATION_INTERVAL_DAYS = 6
PAYER_ROTATION = ["Self-pay", "Insurance", "Self-pay", "Medicaid", "Self-pay"]
CANCEL_REASONS = ["Cough and fever", "Ate breakfast", "Family rescheduled", "No ride home"]


class Shift(NamedTuple):
    weekday: int
    office: OfficeProfile
    provider_index: int
    case_count: int


MAIN_SHIFTS = [
    Shift(MONDAY, MAPLE, provider_index=0, case_count=3),
    Shift(TUESDAY, MAPLE, provider_index=0, case_count=2),
    Shift(TUESDAY, MAPLE, provider_index=1, case_count=1),
    Shift(WEDNESDAY, CEDAR, provider_index=0, case_count=2),
    Shift(THURSDAY, MAPLE, provider_index=0, case_count=2),
    Shift(THURSDAY, HARBOR, provider_index=1, case_count=2),
    Shift(FRIDAY, CEDAR, provider_index=1, case_count=2),
]
SECOND_SHIFTS = [Shift(WEDNESDAY, ASPEN, provider_index=0, case_count=1)]


def list_window_dates(practice: Practice) -> list[date]:
    return [
        practice.today + timedelta(days=offset) for offset in range(-PAST_DAY_COUNT, FUTURE_DAY_COUNT + 1)
    ]


def seed_schedule(practice: Practice, shifts: Sequence[Shift], excluded_dates: Collection[date] = ()) -> None:
    for local_date in list_window_dates(practice):
        day_shifts = [shift for shift in shifts if shift.weekday == local_date.weekday()]
        bookings = [item for shift in day_shifts for item in _generate_bookings(practice, local_date, shift)]
        if local_date in excluded_dates:
            _delete_unmodified_appointments(practice, local_date, bookings)
            continue
        seed_designations(practice, local_date, [shift.office for shift in day_shifts])
        for booking in bookings:
            seed_appointment(practice, booking)


def _generate_bookings(practice: Practice, local_date: date, shift: Shift) -> Iterator[Booking]:
    random = Random(f"{local_date}/{shift.office.name}/{shift.provider_index}")
    is_adult = shift.office.treats_adults
    has_cancellation = shift.case_count > 1 and local_date.toordinal() % CANCELLATION_INTERVAL_DAYS == 0
    is_confirmed = local_date <= practice.today + CONFIRMATION_LEAD_TIME
    status = AppointmentStatus.CONFIRMED if is_confirmed else AppointmentStatus.EVALUATION
    scheduled_start = practice.build_instant(local_date, FIRST_CASE_TIME)
    for index in range(shift.case_count):
        procedure = random.choice(ADULT_PROCEDURES if is_adult else PEDIATRIC_PROCEDURES)
        is_cancelled = has_cancellation and index == shift.case_count - 1
        yield Booking(
            patient=generate_patient_profile(random, is_adult=is_adult),
            office=shift.office,
            procedure=procedure,
            scheduled_start=scheduled_start,
            provider_index=shift.provider_index,
            status=AppointmentStatus.CANCELLED if is_cancelled else status,
            cancel_reason=random.choice(CANCEL_REASONS) if is_cancelled else None,
            payer_name=PAYER_ROTATION[(local_date.toordinal() + index) % len(PAYER_ROTATION)],
        )
        scheduled_start += timedelta(minutes=procedure.expected_minutes + TURNOVER_MINUTES)


def _delete_unmodified_appointments(practice: Practice, local_date: date, bookings: list[Booking]) -> None:
    """Remove what an earlier run generated for `local_date` while it was in the future."""
    for booking in bookings:
        appointment = find_appointment(practice, local_date, booking.patient)
        if appointment is not None and is_unmodified(appointment):
            appointment.deleted_at = practice.now
