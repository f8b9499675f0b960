from typing import Annotated
from uuid import UUID

from fastapi import Query, status

from tidemark.accounts.models import User
from tidemark.appointments.service import redact_money
from tidemark.audit.models import AuditAction
from tidemark.audit.service import record_access
from tidemark.auth.access import Coordinator, Database, Member, ProtectedRouter
from tidemark.core.queries import get_record
from tidemark.core.schemas import CalendarDate
from tidemark.schedule import cases, months, patient_router, service
from tidemark.schedule.schemas import (
    DaySchedule,
    DesignationsRequest,
    MonthSchedule,
    OverlapRequest,
    ScheduledCase,
    SetupProgress,
)

router = ProtectedRouter(tags=["schedule"])
router.include_router(patient_router.router)


@router.get("/schedule")
def get_day_schedule(date: CalendarDate, actor: Member, db: Database) -> DaySchedule:
    schedule = service.get_day_schedule(db, date)
    day_cases = [case for office in schedule.offices for case in office.appointments]
    redact_money(actor.user, day_cases)
    record_access(db, actor, AuditAction.READ, "schedule", *(case.patient_id for case in day_cases))
    return schedule


@router.get("/schedule/month")
def get_month_schedule(
    date: CalendarDate,
    _actor: Member,
    db: Database,
    provider_id: Annotated[UUID | None, Query(alias="providerId")] = None,
) -> MonthSchedule:
    """`date` is any date in the month. Days without patients are omitted."""
    if provider_id:
        get_record(db, User, provider_id)
    return months.get_month_schedule(db, date, provider_id)


@router.get("/schedule/setup")
def get_setup_progress(_actor: Member, db: Database) -> SetupProgress:
    return SetupProgress(has_appointments=service.has_appointments(db))


@router.put("/schedule/designations", status_code=status.HTTP_204_NO_CONTENT)
def set_designations(request: DesignationsRequest, _actor: Coordinator, db: Database) -> None:
    service.set_designations(db, request)


@router.post("/schedule/overlaps")
def list_overlaps(request: OverlapRequest, actor: Coordinator, db: Database) -> list[ScheduledCase]:
    """List the cases that book one of `providerIds` during the given interval."""
    for provider_id in request.provider_ids:
        get_record(db, User, provider_id)
    overlaps = cases.list_overlapping_cases(db, request)
    record_access(db, actor, AuditAction.READ, "schedule", *(case.patient_id for case in overlaps))
    return overlaps


@router.get("/schedule/cases/{appointment_id}")
def get_case(appointment_id: UUID, actor: Member, db: Database) -> ScheduledCase:
    scheduled_case = cases.get_case(db, appointment_id)
    redact_money(actor.user, [scheduled_case])
    record_access(db, actor, AuditAction.READ, "appointment", scheduled_case.patient_id)
    return scheduled_case
