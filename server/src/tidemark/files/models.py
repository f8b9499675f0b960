from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from tidemark.core.encrypted_columns import EncryptedText
from tidemark.core.models import TABLE_OPTIONS, Base, OrganizationOwned


class FileKind(StrEnum):
    UPLOAD = "upload"
    ID_CARD = "idCard"
    INSURANCE_CARD = "insuranceCard"
    CONSENT = "consent"
    HEALTH_HISTORY = "healthHistory"
    SIGNATURE = "signature"


SIGNED_KINDS = frozenset({FileKind.CONSENT, FileKind.HEALTH_HISTORY, FileKind.SIGNATURE})


class FileRecord(OrganizationOwned, Base):
    __tablename__ = "files"
    __table_args__ = (Index(None, "patient_id", "created_at"), TABLE_OPTIONS)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    patient_id: Mapped[UUID] = mapped_column(ForeignKey("patients.id"))
    kind: Mapped[FileKind]
    name: Mapped[str] = mapped_column(EncryptedText)
    mime: Mapped[str] = mapped_column(String(40))
    size: Mapped[int]
    storage_key: Mapped[str] = mapped_column(String(255))
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]

    @property
    def is_deletable(self) -> bool:
        return self.kind not in SIGNED_KINDS
