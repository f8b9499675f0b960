from uuid import UUID

from tidemark.audit.models import AuditAction
from tidemark.audit.service import record_access
from tidemark.auth.access import Database, Member, ProtectedRouter
from tidemark.core.schemas import CalendarDate
from tidemark.schedule import cases, service
from tidemark.schedule.schemas import DaySchedule, ScheduledCase

router = ProtectedRouter(prefix="/schedule", tags=["schedule"])


@router.get("")
def get_day_schedule(date: CalendarDate, actor: Member, db: Database) -> DaySchedule:
    schedule = service.get_day_schedule(db, date)
    patient_ids = [case.patient_id for office in schedule.offices for case in office.appointments]
    record_access(db, actor, AuditAction.READ, "schedule", *patient_ids)
    return schedule


@router.get("/cases/{appointment_id}")
def get_case(appointment_id: UUID, actor: Member, db: Database) -> ScheduledCase:
    scheduled_case = cases.get_case(db, appointment_id)
    record_access(db, actor, AuditAction.READ, "appointment", scheduled_case.patient_id)
    return scheduled_case
