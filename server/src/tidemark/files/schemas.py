from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from fastapi import UploadFile
from pydantic import Field

from tidemark.core.schemas import ApiModel
from tidemark.files.models import FileKind

# Consents and health histories are rendered by the server, so no client can upload one.
UploadKind = Literal[FileKind.UPLOAD, FileKind.ID_CARD, FileKind.INSURANCE_CARD, FileKind.SIGNATURE]


class FileUploadRequest(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    patient_id: UUID
    kind: UploadKind = FileKind.UPLOAD
    file: UploadFile


class PatientFileResponse(ApiModel):
    id: UUID
    patient_id: UUID
    kind: FileKind
    name: str
    mime: str
    size: int
    created_at: datetime
    is_deletable: bool
