from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.orm import Session

from tidemark.accounts.models import User
from tidemark.audit.models import AuditEvent
from tidemark.audit_log.schemas import AuditEventFilter, AuditEventResponse
from tidemark.auth.models import Device
from tidemark.core.paging import PAGE_SIZE, Page
from tidemark.core.queries import get_record
from tidemark.patients.models import Patient


def list_events(db: Session, event_filter: AuditEventFilter) -> Page[AuditEventResponse]:
    rows = db.execute(
        select(
            AuditEvent.id,
            AuditEvent.occurred_at,
            AuditEvent.action,
            AuditEvent.resource,
            AuditEvent.user_id,
            AuditEvent.device_id,
            AuditEvent.patient_id,
            User.display_name.label("user_name"),
            Device.name.label("device_name"),
            Patient.name.label("patient_name"),
        )
        # Without the hint, the optimizer can scan or sort all of the organization's events.
        .with_hint(AuditEvent, f"FORCE INDEX ({_choose_index(event_filter)})")
        .outerjoin(User, User.id == AuditEvent.user_id)
        .outerjoin(Device, Device.id == AuditEvent.device_id)
        .outerjoin(Patient, Patient.id == AuditEvent.patient_id)
        .where(*_build_conditions(db, event_filter))
        # Each index ends with `occurred_at` and, implicitly, `id`, so a page needs no sort.
        .order_by(AuditEvent.occurred_at.desc(), AuditEvent.id.desc())
        .limit(PAGE_SIZE + 1)
    ).all()
    events = [AuditEventResponse.model_validate(row) for row in rows[:PAGE_SIZE]]
    return Page(items=events, next_cursor=str(events[-1].id) if len(rows) > PAGE_SIZE else None)


def _choose_index(event_filter: AuditEventFilter) -> str:
    if event_filter.patient_id:
        return "ix_audit_events_patient_id_occurred_at"
    if event_filter.user_id:
        return "ix_audit_events_user_id_occurred_at"
    return "ix_audit_events_org_id_occurred_at"


def _build_conditions(db: Session, event_filter: AuditEventFilter) -> list[ColumnElement[bool]]:
    conditions = []
    if event_filter.patient_id:
        conditions.append(AuditEvent.patient_id == get_record(db, Patient, event_filter.patient_id).id)
    if event_filter.user_id:
        conditions.append(AuditEvent.user_id == get_record(db, User, event_filter.user_id).id)
    if event_filter.since:
        conditions.append(AuditEvent.occurred_at >= event_filter.since)
    if event_filter.until:
        conditions.append(AuditEvent.occurred_at < event_filter.until)
    if event_filter.cursor:
        last_event = get_record(db, AuditEvent, int(event_filter.cursor))
        conditions.append(AuditEvent.occurred_at <= last_event.occurred_at)
        conditions.append(or_(AuditEvent.occurred_at < last_event.occurred_at, AuditEvent.id < last_event.id))
    return conditions
