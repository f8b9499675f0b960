from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tidemark.core.clock import get_current_time
from tidemark.kits.models import Kit, KitReading, KitSession
from tidemark.kits.recovery import find_late_recovery_end
from tidemark.kits.sessions import list_sessions

UNASSIGNED_RETENTION = timedelta(days=7)


def purge_unassigned_readings(db: Session) -> int:
    """Delete the rows older than `UNASSIGNED_RETENTION` that no session contains, and return their count."""
    cutoff = get_current_time() - UNASSIGNED_RETENTION
    return sum(_purge_kit_readings(db, kit_id, cutoff) for kit_id in db.scalars(select(Kit.id)).all())


def _purge_kit_readings(db: Session, kit_id: str, cutoff: datetime) -> int:
    """Delete the ranges between sessions, so that assigned rows are neither scanned nor locked."""
    row_count = 0
    range_start = None
    for session in list_sessions(db, KitSession.kit_id == kit_id, KitSession.started_at < cutoff):
        session_end = find_late_recovery_end(db, session)
        if session_end == session.started_at:
            continue
        row_count += _delete_readings(db, kit_id, range_start, session.started_at)
        if session_end is None:
            return row_count
        range_start = session_end
    return row_count + _delete_readings(db, kit_id, range_start, cutoff)


def _delete_readings(db: Session, kit_id: str, start: datetime | None, end: datetime) -> int:
    statement = delete(KitReading).where(KitReading.kit_id == kit_id, KitReading.measured_at < end)
    if start is not None:
        statement = statement.where(KitReading.measured_at >= start)
    return db.connection().execute(statement).rowcount
