from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from tidemark.core.queries import apply_changes, insert_once, lock_record
from tidemark.offices.errors import OfficeInUseError
from tidemark.offices.models import Office
from tidemark.offices.schemas import OfficeCreateRequest, OfficeUpdateRequest


def list_offices(db: Session) -> Sequence[Office]:
    return db.scalars(select(Office).order_by(Office.name)).all()


def create_office(db: Session, request: OfficeCreateRequest) -> Office:
    return insert_once(db, Office(**dict(request)), request.id)


def update_office(db: Session, office_id: UUID, request: OfficeUpdateRequest) -> Office:
    office = lock_record(db, Office, office_id)
    apply_changes(office, request.get_changes(), request.version)
    return office


def delete_office(db: Session, office_id: UUID) -> None:
    """Delete an unused office. The foreign keys detect every use, including a concurrent one."""
    db.delete(lock_record(db, Office, office_id))
    try:
        db.flush()
    except IntegrityError:
        raise OfficeInUseError(f"Office with id={office_id} is referenced by other records") from None
