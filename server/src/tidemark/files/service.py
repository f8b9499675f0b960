import re
from collections.abc import Iterator, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tidemark.adapters.file_storage import FileStorage
from tidemark.core.clock import get_current_time
from tidemark.core.downloads import ExportedFile, build_file_name
from tidemark.core.errors import NotFoundError
from tidemark.core.queries import get_record, insert_once
from tidemark.core.zip_streams import stream_zip
from tidemark.files.errors import FilePatientMismatchError, FileSignedError, FileTooLargeError
from tidemark.files.file_types import detect_file_type
from tidemark.files.models import FileKind, FileRecord
from tidemark.patients.models import Patient

MAX_FILE_BYTES = 25 * 1024 * 1024
ACCEPTED_EXTENSION = re.compile(r"\.(jpe?g|png|hei[cf]|pdf)\s*$", re.IGNORECASE)


def store_file(
    db: Session,
    storage: FileStorage,
    *,
    file_id: UUID,
    patient_id: UUID,
    name: str,
    content: bytes,
    kind: FileKind,
) -> FileRecord:
    """Store `content` once per `file_id`. `name` is sanitized, and takes the extension of the content."""
    if len(content) > MAX_FILE_BYTES:
        raise FileTooLargeError(f"size={len(content)} exceeds {MAX_FILE_BYTES=}")
    get_record(db, Patient, patient_id)
    file_type = detect_file_type(content)
    new_record = FileRecord(
        id=file_id,
        patient_id=patient_id,
        kind=kind,
        name=build_file_name(ACCEPTED_EXTENSION.sub("", name), file_type.extension),
        mime=file_type.mime,
        size=len(content),
        storage_key=f"files/{file_id}",
        created_at=get_current_time(),
    )
    record = insert_once(db, new_record, file_id)
    if record is new_record:
        storage.write_file(record.storage_key, content)
    elif record.patient_id != patient_id:
        raise FilePatientMismatchError(f"file_id={file_id} belongs to another patient than {patient_id}")
    return record


def get_file(db: Session, file_id: UUID) -> FileRecord:
    record = get_record(db, FileRecord, file_id)
    if record.deleted_at is not None:
        raise NotFoundError(FileRecord.__name__, file_id)
    return record


def read_file(storage: FileStorage, record: FileRecord) -> ExportedFile:
    return ExportedFile(record.name, storage.read_file(record.storage_key))


def list_files(db: Session, patient_id: UUID) -> Sequence[FileRecord]:
    """List the newest first. Signatures are omitted, because they appear in the signed documents."""
    query = (
        select(FileRecord)
        .where(
            FileRecord.patient_id == patient_id,
            FileRecord.kind != FileKind.SIGNATURE,
            FileRecord.deleted_at.is_(None),
        )
        .order_by(FileRecord.created_at.desc(), FileRecord.id)
    )
    return db.scalars(query).all()


def stream_archive(storage: FileStorage, records: Sequence[FileRecord]) -> Iterator[bytes]:
    return stream_zip(read_file(storage, record) for record in records)


def measure_archive(storage: FileStorage, records: Sequence[FileRecord]) -> int:
    """Build and discard the archive, so that it is never whole in memory or unencrypted on disk."""
    return sum(len(chunk) for chunk in stream_archive(storage, records))


def delete_file(db: Session, file_id: UUID) -> FileRecord:
    """Soft-delete a file, such as one added to the wrong patient. Its content stays in storage."""
    record = get_record(db, FileRecord, file_id)
    if not record.is_deletable:
        raise FileSignedError(f"A file with kind={record.kind} cannot be deleted")
    record.deleted_at = record.deleted_at or get_current_time()
    return record
