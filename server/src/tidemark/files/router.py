from typing import Annotated
from urllib.parse import unquote
from uuid import UUID

from fastapi import Form, Response, status

from tidemark.audit.models import AuditAction
from tidemark.audit.service import record_access
from tidemark.auth.access import Database, Member, ProtectedRouter
from tidemark.core.context import Context
from tidemark.core.downloads import build_download_headers, build_file_name
from tidemark.core.queries import get_record
from tidemark.core.zip_streams import ZipResponse
from tidemark.files import service
from tidemark.files.schemas import FileUploadRequest, PatientFileResponse
from tidemark.files.upload_route import UploadRoute
from tidemark.patients.models import Patient

MULTIPART_OVERHEAD_BYTES = 16 * 1024


class BinaryResponse(Response):
    media_type = "application/octet-stream"


upload_router = ProtectedRouter(route_class=UploadRoute)


@upload_router.post(
    "/files",
    status_code=status.HTTP_201_CREATED,
    max_body_size=service.MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES,
)
def upload_file(
    request: Annotated[FileUploadRequest, Form(media_type="multipart/form-data")],
    actor: Member,
    db: Database,
    context: Context,
) -> PatientFileResponse:
    """Accepts JPEG, PNG, HEIC and PDF content of up to 25 MiB."""
    record = service.store_file(
        db,
        context.files,
        file_id=request.id,
        patient_id=request.patient_id,
        # React Native percent-encodes a part's file name.
        name=unquote(request.file.filename or ""),
        content=request.file.file.read(),
        kind=request.kind,
    )
    record_access(db, actor, AuditAction.CREATE, "file", record.patient_id)
    return PatientFileResponse.model_validate(record)


router = ProtectedRouter(tags=["files"])
router.include_router(upload_router)


@router.get("/files/{file_id}", response_class=BinaryResponse)
def download_file(file_id: UUID, actor: Member, db: Database, context: Context) -> BinaryResponse:
    record = service.get_file(db, file_id)
    file_name, content = service.read_file(context.files, record)
    record_access(db, actor, AuditAction.EXPORT, "file", record.patient_id)
    return BinaryResponse(content, media_type=record.mime, headers=build_download_headers(file_name))


@router.delete("/files/{file_id}", status_code=status.HTTP_204_NO_CONTENT)
def delete_file(file_id: UUID, actor: Member, db: Database) -> None:
    record = service.delete_file(db, file_id)
    record_access(db, actor, AuditAction.DELETE, "file", record.patient_id)


@router.get("/patients/{patient_id}/files")
def list_patient_files(patient_id: UUID, actor: Member, db: Database) -> list[PatientFileResponse]:
    patient = get_record(db, Patient, patient_id)
    record_access(db, actor, AuditAction.READ, "file", patient.id)
    return [PatientFileResponse.model_validate(record) for record in service.list_files(db, patient.id)]


@router.get("/patients/{patient_id}/files/zip", response_class=ZipResponse)
def export_patient_files(patient_id: UUID, actor: Member, db: Database, context: Context) -> ZipResponse:
    patient = get_record(db, Patient, patient_id)
    records = service.list_files(db, patient.id)
    record_access(db, actor, AuditAction.EXPORT, "file", patient.id)
    headers = build_download_headers(build_file_name(f"Files {patient.name}", "zip"))
    # The app needs the length to show progress.
    headers["Content-Length"] = str(service.measure_archive(context.files, records))
    return ZipResponse(service.stream_archive(context.files, records), headers=headers)
