from calendar import monthrange
from collections import Counter, defaultdict
from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tidemark.appointments.date_ranges import build_date_range_filter
from tidemark.appointments.models import Appointment, AppointmentStatus
from tidemark.offices.models import Office
from tidemark.schedule.cases import build_provider_filter
from tidemark.schedule.schemas import MonthDay, MonthSchedule, OfficeCount


def get_month_schedule(db: Session, month_date: date, provider_id: UUID | None) -> MonthSchedule:
    """Count the patients of each office and day in the month of `month_date`, without cancelled ones."""
    _, day_count = monthrange(month_date.year, month_date.month)
    statement = (
        select(Appointment.office_id, Appointment.scheduled_start, func.count())
        .join(Appointment.office)
        .where(
            build_date_range_filter(db, month_date.replace(day=1), month_date.replace(day=day_count)),
            Appointment.status != AppointmentStatus.CANCELLED,
        )
        .group_by(Appointment.scheduled_start, Appointment.office_id)
        .order_by(Appointment.scheduled_start, Appointment.office_id)
    )
    if provider_id is not None:
        statement = statement.where(build_provider_filter([provider_id]))
    rows = db.execute(statement).all()

    offices = {office.id: office for office in db.scalars(select(Office))}
    counts_by_date: defaultdict[date, Counter[Office]] = defaultdict(Counter)
    for office_id, scheduled_start, patient_count in rows:
        office = offices[office_id]
        counts_by_date[scheduled_start.astimezone(office.zone_info).date()][office] += patient_count
    return MonthSchedule(days=[_build_day(day, counts_by_date[day]) for day in sorted(counts_by_date)])


def _build_day(local_date: date, counts: Counter[Office]) -> MonthDay:
    return MonthDay(
        date=local_date,
        patient_count=counts.total(),
        offices=[
            OfficeCount(id=office.id, name=office.name, patient_count=patient_count)
            for office, patient_count in counts.items()
        ],
    )
