"""The reads and writes that every service repeats."""

from collections.abc import Mapping
from typing import TypeVar
from uuid import UUID

from sqlalchemy.dialects.mysql import Insert, insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from tidemark.core.errors import NotFoundError, VersionConflictError
from tidemark.core.models import Base, Versioned

ModelT = TypeVar("ModelT", bound=Base)
PrimaryKey = UUID | int | str | tuple[object, ...]

MYSQL_DUPLICATE_KEY = 1062


def get_record(db: Session, model: type[ModelT], record_id: PrimaryKey) -> ModelT:
    record = db.get(model, record_id)
    if record is None:
        raise NotFoundError(model.__name__, record_id)
    return record


def lock_record(db: Session, model: type[ModelT], record_id: PrimaryKey) -> ModelT:
    """Read a row's current values and hold its lock until the transaction ends."""
    record = db.get(model, record_id, with_for_update=True, populate_existing=True)
    if record is None:
        raise NotFoundError(model.__name__, record_id)
    return record


def insert_once(db: Session, record: ModelT, record_id: PrimaryKey) -> ModelT:
    """Insert `record`, or return the row that an earlier request stored under `record_id`."""
    try:
        with db.begin_nested():
            db.add(record)
    except IntegrityError as error:
        if error.orig is None or error.orig.args[0] != MYSQL_DUPLICATE_KEY:
            raise
        return get_record(db, type(record), record_id)
    return record


def build_upsert(model: type[Base], *updated_columns: str) -> Insert:
    """Return an INSERT that sets only `updated_columns` in a row that exists."""
    statement = insert(model)
    return statement.on_duplicate_key_update({name: statement.inserted[name] for name in updated_columns})


def apply_changes(record: Versioned, changes: Mapping[str, object], expected_version: int | None) -> None:
    """Set attributes on a locked row and increment its version.

    A request that changes nothing succeeds with any `expected_version`, so a retry is safe.
    """
    new_values = {name: value for name, value in changes.items() if getattr(record, name) != value}
    if not new_values:
        return
    if expected_version is not None and expected_version != record.version:
        raise VersionConflictError(expected_version, record.version)
    for name, value in new_values.items():
        setattr(record, name, value)
    record.version += 1
