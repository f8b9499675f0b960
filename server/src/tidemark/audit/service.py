from collections.abc import Sequence
from datetime import timedelta
from typing import Protocol
from uuid import UUID

from sqlalchemy import insert, select
from sqlalchemy.orm import Session

from tidemark.accounts.models import User
from tidemark.audit.models import AuditAction, AuditEvent
from tidemark.core.clock import get_current_time

# The app polls, so a device's repeats of a recorded read within this interval add no event.
READ_COALESCING_INTERVAL = timedelta(minutes=5)


class AuditActor(Protocol):
    @property
    def user(self) -> User: ...

    @property
    def device_id(self) -> UUID: ...


def record_access(
    db: Session, actor: AuditActor, action: AuditAction, resource: str, *patient_ids: UUID
) -> None:
    """Append one event for each distinct patient. `resource` is a camelCase noun, such as "chart"."""
    if patient_ids:
        _append_events(db, actor, action, resource, list(dict.fromkeys(patient_ids)))


def record_event(
    db: Session, actor: AuditActor, action: AuditAction, resource: str, patient_id: UUID | None = None
) -> None:
    """Append one event, whether or not it concerns a patient."""
    _append_events(db, actor, action, resource, [patient_id])


def record_failed_sign_in(db: Session, user: User, method: str) -> None:
    db.add(
        AuditEvent(
            org_id=user.org_id,
            occurred_at=get_current_time(),
            user_id=user.id,
            action=AuditAction.FAILED_SIGN_IN,
            resource=method,
        )
    )


def _append_events(
    db: Session, actor: AuditActor, action: AuditAction, resource: str, patient_ids: Sequence[UUID | None]
) -> None:
    recorded_ids = (
        _find_recent_reads(db, actor, resource, patient_ids) if action is AuditAction.READ else set()
    )
    event = {
        "org_id": actor.user.org_id,
        "occurred_at": get_current_time(),
        "user_id": actor.user.id,
        "device_id": actor.device_id,
        "action": action,
        "resource": resource,
    }
    rows = [
        event | {"patient_id": patient_id} for patient_id in patient_ids if patient_id not in recorded_ids
    ]
    if rows:
        db.connection().execute(insert(AuditEvent), rows)


def _find_recent_reads(
    db: Session, actor: AuditActor, resource: str, patient_ids: Sequence[UUID | None]
) -> set[UUID | None]:
    # IN never matches NULL.
    is_same_patient = (
        AuditEvent.patient_id.is_(None) if None in patient_ids else AuditEvent.patient_id.in_(patient_ids)
    )
    query = select(AuditEvent.patient_id).where(
        is_same_patient,
        AuditEvent.user_id == actor.user.id,
        AuditEvent.device_id == actor.device_id,
        AuditEvent.action == AuditAction.READ,
        AuditEvent.resource == resource,
        AuditEvent.occurred_at > get_current_time() - READ_COALESCING_INTERVAL,
    )
    return set(db.connection().scalars(query))
