from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, false, or_, select
from sqlalchemy.orm import Session

from tidemark.appointments.errors import InvalidDateRangeError
from tidemark.appointments.models import Appointment
from tidemark.offices.models import Office

MAX_DAY_COUNT = 366
# For a long range, the optimizer prefers the office index, which reads every appointment of every year.
DATE_INDEX_HINT = "FORCE INDEX (ix_appointments_org_id_scheduled_start)"


def build_date_range_filter(db: Session, first_date: date, last_date: date) -> ColumnElement[bool]:
    """Match the undeleted appointments on these office-local dates. The query must join `Office`."""
    day_count = (last_date - first_date).days + 1
    if not 1 <= day_count <= MAX_DAY_COUNT:
        raise InvalidDateRangeError(f"{day_count=} is not between 1 and {MAX_DAY_COUNT}")
    conditions = [
        and_(
            Office.timezone == timezone,
            Appointment.scheduled_start >= _get_day_start(first_date, timezone),
            Appointment.scheduled_start < _get_day_start(last_date + timedelta(days=1), timezone),
        )
        for timezone in db.scalars(select(Office.timezone).distinct())
    ]
    return and_(Appointment.deleted_at.is_(None), or_(false(), *conditions))


def _get_day_start(local_date: date, timezone: str) -> datetime:
    return datetime.combine(local_date, time.min, ZoneInfo(timezone))
