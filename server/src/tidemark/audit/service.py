from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import insert
from sqlalchemy.orm import Session

from tidemark.audit.models import AuditAction, AuditEvent
from tidemark.auth.sessions import Actor
from tidemark.core.clock import get_current_time


def record_access(db: Session, actor: Actor, action: AuditAction, resource: str, *patient_ids: UUID) -> None:
    """Append one event for each distinct patient. `resource` is a camelCase noun, such as "chart"."""
    if patient_ids:
        _append_events(db, actor, action, resource, dict.fromkeys(patient_ids))


def record_sign_in(db: Session, actor: Actor, method: str) -> None:
    _append_events(db, actor, AuditAction.SIGN_IN, method, [None])


def _append_events(
    db: Session, actor: Actor, action: AuditAction, resource: str, patient_ids: Iterable[UUID | None]
) -> None:
    event = {
        "org_id": actor.user.org_id,
        "occurred_at": get_current_time(),
        "user_id": actor.user.id,
        "device_id": actor.device.id,
        "action": action,
        "resource": resource,
    }
    rows = [event | {"patient_id": patient_id} for patient_id in patient_ids]
    db.connection().execute(insert(AuditEvent), rows)
