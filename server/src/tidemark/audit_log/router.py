from typing import Annotated

from fastapi import Query

from tidemark.audit.models import AuditAction
from tidemark.audit.service import record_event
from tidemark.audit_log import service
from tidemark.audit_log.schemas import AuditEventFilter, AuditEventResponse
from tidemark.auth.access import Database, Manager, ProtectedRouter
from tidemark.core.paging import Page

router = ProtectedRouter(prefix="/audit-events", tags=["audit"])


@router.get("")
def list_audit_events(
    event_filter: Annotated[AuditEventFilter, Query()], actor: Manager, db: Database
) -> Page[AuditEventResponse]:
    """Newest first."""
    page = service.list_events(db, event_filter)
    # One event for each patient on the page would fill the log with reads of itself.
    record_event(db, actor, AuditAction.READ, "auditLog", event_filter.patient_id)
    return page
