from datetime import date

from sqlalchemy import select
from sqlalchemy.orm import Session

from tidemark.appointments.date_ranges import build_date_range_filter
from tidemark.appointments.models import AppointmentStatus
from tidemark.offices.schemas import OfficeResponse
from tidemark.schedule.cases import list_cases
from tidemark.schedule.models import DayDesignation
from tidemark.schedule.schemas import DaySchedule, OfficeDay, ScheduledCase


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


def _build_office_day(office: OfficeResponse, cases: list[ScheduledCase], tags: list[str]) -> OfficeDay:
    office_cases = [case for case in cases if case.office_id == office.id]
    return OfficeDay(
        **dict(office),
        patient_count=sum(case.status is not AppointmentStatus.CANCELLED for case in office_cases),
        designations=tags,
        appointments=office_cases,
    )
