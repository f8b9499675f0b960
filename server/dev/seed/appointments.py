from dataclasses import dataclass
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from dev.seed.offices import OfficeProfile, get_office_id
from dev.seed.patients import PatientProfile, get_patient_id, seed_patient
from dev.seed.practice import Practice
from tidemark.appointments.models import Appointment, AppointmentStatus
from tidemark.appointments.schemas import AppointmentCreateRequest
from tidemark.appointments.service import create_appointment
from tidemark.payers.service import list_payers

DEPOSIT_CENTS_PER_MINUTE = 1500


class Procedure(NamedTuple):
    name: str
    expected_minutes: int


CROWNS = Procedure("Crowns and fillings", 60)
REHABILITATION = Procedure("Full-mouth rehabilitation", 90)
EXTRACTIONS = Procedure("Extractions", 60)
PULPOTOMIES = Procedure("Pulpotomies and crowns", 75)
IMPLANT = Procedure("Implant placement", 90)
PEDIATRIC_PROCEDURES = [
    CROWNS,
    REHABILITATION,
    EXTRACTIONS,
    PULPOTOMIES,
    Procedure("Fillings and sealants", 60),
]
ADULT_PROCEDURES = [IMPLANT, Procedure("Wisdom teeth removal", 60), Procedure("Bone graft", 75)]


@dataclass(frozen=True)
class Booking:
    patient: PatientProfile
    office: OfficeProfile
    procedure: Procedure
    scheduled_start: datetime
    provider_index: int = 0
    status: AppointmentStatus = AppointmentStatus.CONFIRMED
    cancel_reason: str | None = None
    payer_name: str = "Self-pay"


def get_appointment_id(practice: Practice, local_date: date, patient_id: UUID) -> UUID:
    return practice.derive_id("appointment", local_date, patient_id)


def find_appointment(practice: Practice, local_date: date, patient: PatientProfile) -> Appointment | None:
    appointment_id = get_appointment_id(practice, local_date, get_patient_id(practice, patient))
    return practice.db.get(Appointment, appointment_id)


def is_unmodified(appointment: Appointment) -> bool:
    return appointment.version == 1 and not appointment.has_chart and appointment.deleted_at is None


def seed_appointment(practice: Practice, booking: Booking) -> Appointment:
    local_date = practice.get_local_date(booking.scheduled_start)
    if appointment := find_appointment(practice, local_date, booking.patient):
        return appointment
    patient = seed_patient(practice, booking.patient)
    payer_ids = {
        payer.name: payer.id
        for payer in list_payers(practice.db, patient.org_id)
        if not (payer.is_default or payer.is_archived)
    }
    request = AppointmentCreateRequest(
        id=get_appointment_id(practice, local_date, patient.id),
        patient_id=patient.id,
        office_id=get_office_id(practice, booking.office),
        provider_ids=[practice.providers[booking.provider_index].id],
        anes_assistant_ids=[user.id for user in practice.assistants if booking.provider_index == 0],
        scheduled_start=booking.scheduled_start,
        expected_minutes=booking.procedure.expected_minutes,
        procedure=booking.procedure.name,
        dentist=booking.office.dentist,
        status=booking.status,
        cancel_reason=booking.cancel_reason,
        payer_id=payer_ids.get(booking.payer_name),
        deposit_cents=booking.procedure.expected_minutes * DEPOSIT_CENTS_PER_MINUTE,
        deposit_covers_min=booking.procedure.expected_minutes,
    )
    return create_appointment(practice.db, request)
