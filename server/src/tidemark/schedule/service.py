from datetime import date
from typing import get_args

from sqlalchemy import select
from sqlalchemy.orm import Session

from tidemark.appointments.date_ranges import build_date_range_filter
from tidemark.appointments.models import Appointment, AppointmentStatus
from tidemark.core.queries import get_record, insert_once
from tidemark.offices.models import Office
from tidemark.offices.schemas import OfficeResponse
from tidemark.patients.models import Patient
from tidemark.schedule.cases import list_cases
from tidemark.schedule.models import DayDesignation
from tidemark.schedule.schemas import (
    DaySchedule,
    Designation,
    DesignationsRequest,
    OfficeDay,
    PatientWithLastVisit,
    ScheduledCase,
)
from tidemark.schedule.visits import load_past_visits


def get_day_schedule(db: Session, local_date: date) -> DaySchedule:
    """Return the offices that have a case or a designation, in the order of their first case."""
    cases = list_cases(db, build_date_range_filter(db, local_date, local_date))
    designations = db.scalars(select(DayDesignation).where(DayDesignation.local_date == local_date)).all()

    offices = {case.office_id: case.office for case in cases}
    offices |= {
        item.office_id: OfficeResponse.model_validate(item.office) for item in designations if item.tags
    }
    tags_by_office_id = {item.office_id: item.tags for item in designations}
    return DaySchedule(
        offices=[
            _build_office_day(office, cases, tags_by_office_id.get(office.id, []))
            for office in offices.values()
        ]
    )


def has_appointments(db: Session) -> bool:
    return db.scalar(select(Appointment.id).limit(1)) is not None


def set_designations(db: Session, request: DesignationsRequest) -> None:
    office = get_record(db, Office, request.office_id)
    primary_key = (office.id, request.date)
    designation = db.get(DayDesignation, primary_key) or insert_once(
        db, DayDesignation(office_id=office.id, local_date=request.date, tags=[]), primary_key
    )
    designation.tags = [tag for tag in get_args(Designation) if tag in request.tags]


def attach_last_visit(db: Session, patient: Patient) -> PatientWithLastVisit:
    response = PatientWithLastVisit.model_validate(patient)
    response.set_last_visit(load_past_visits(db, [patient.id])[patient.id])
    return response


def _build_office_day(office: OfficeResponse, cases: list[ScheduledCase], tags: list[str]) -> OfficeDay:
    office_cases = [case for case in cases if case.office_id == office.id]
    return OfficeDay(
        **dict(office),
        patient_count=sum(case.status is not AppointmentStatus.CANCELLED for case in office_cases),
        designations=tags,
        appointments=office_cases,
    )
