"""Prints one office's patient list for one day."""

from collections.abc import Mapping
from datetime import date
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from tidemark.accounts.models import Organization
from tidemark.accounts.service import list_users
from tidemark.appointments.date_ranges import build_date_range_filter
from tidemark.appointments.models import Appointment, AppointmentStatus
from tidemark.core.clock import get_current_time
from tidemark.core.queries import get_record
from tidemark.offices.models import Office
from tidemark.pdf.ages import format_age
from tidemark.pdf.document import DocumentInfo, render_document
from tidemark.pdf.formatting import format_date, format_quantity, format_time, format_timestamp, join_parts
from tidemark.pdf.sections import NOTE_STYLE, build_section
from tidemark.pdf.tables import Column, build_table
from tidemark.pdf.text import build_paragraph
from tidemark.pdf.theme import ALERT_STYLE, STRONG_STYLE
from tidemark.schedule.cases import list_cases
from tidemark.schedule.schemas import ScheduledCase

PATIENT_COLUMNS = (
    Column("Time", 48, STRONG_STYLE),
    Column("Patient", 84, STRONG_STYLE),
    Column("Date of birth", 66),
    Column("Allergies", 79, ALERT_STYLE),
    Column("Procedure, dentist", 72),
    Column("Providers", 64),
    Column("Guardian and phone", 74),
    Column("Status", 53),
)
CANCELLED_COLUMNS = (Column("Time", 48), Column("Patient", 150), Column("Reason", 342))
STATUS_LABELS = {
    AppointmentStatus.EVALUATION: "Evaluation",
    AppointmentStatus.CONFIRMED: "Confirmed",
    AppointmentStatus.IN_PROGRESS: "In progress",
    AppointmentStatus.COMPLETED: "Completed",
}


def list_office_cases(db: Session, office: Office, local_date: date) -> list[ScheduledCase]:
    is_on_date = build_date_range_filter(db, local_date, local_date)
    return list_cases(db, is_on_date, Appointment.office_id == office.id)


def render_day_list(db: Session, office: Office, local_date: date, cases: list[ScheduledCase]) -> bytes:
    zone = office.zone_info
    user_names = {user.id: user.display_name for user in list_users(db)}
    patient_rows = [
        _build_patient_row(case, zone, local_date, user_names)
        for case in cases
        if case.status is not AppointmentStatus.CANCELLED
    ]
    cancelled_rows = [
        [format_time(case.scheduled_start, zone, local_date), case.patient.name, case.cancel_reason or ""]
        for case in cases
        if case.status is AppointmentStatus.CANCELLED
    ]

    content = build_section(
        "1 patient" if len(patient_rows) == 1 else f"{len(patient_rows)} patients",
        build_table(PATIENT_COLUMNS, patient_rows)
        if patient_rows
        else build_paragraph("No patients are scheduled.", NOTE_STYLE),
    )
    if cancelled_rows:
        content += build_section("Cancelled", build_table(CANCELLED_COLUMNS, cancelled_rows))
    info = DocumentInfo(
        title="Patient list",
        practice_name=get_record(db, Organization, office.org_id).name,
        subject=office.name,
        subject_details=_join_lines(f"{local_date:%A}, {format_date(local_date)}", office.address),
        footer=join_parts(
            "Confidential patient information",
            f"Generated {format_timestamp(get_current_time(), zone)}",
            f"Times are in {zone.key}",
        ),
    )
    return render_document(info, content)


def _build_patient_row(
    case: ScheduledCase, zone: ZoneInfo, local_date: date, user_names: Mapping[UUID, str]
) -> list[str]:
    patient = case.patient
    weight = format_quantity(round(patient.weight_kg, 1), "kg") if patient.weight_kg else None
    return [
        _join_lines(format_time(case.scheduled_start, zone, local_date), f"{case.expected_minutes} min"),
        patient.name,
        _join_lines(format_date(patient.dob), join_parts(format_age(patient.dob, local_date), weight)),
        ", ".join(patient.allergies),
        _join_lines(case.procedure, case.dentist),
        _join_lines(*(user_names[user_id] for user_id in case.provider_ids)),
        _join_lines(patient.guardian_name, patient.phone),
        STATUS_LABELS[case.status],
    ]


def _join_lines(*lines: str) -> str:
    return join_parts(*lines, separator="\n")
