from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from tidemark.core.models import TABLE_OPTIONS, Base, OrganizationOwned


class AuditAction(StrEnum):
    SIGN_IN = "signIn"
    FAILED_SIGN_IN = "failedSignIn"
    READ = "read"
    CREATE = "create"
    UPDATE = "update"
    DELETE = "delete"
    SEND = "send"
    EXPORT = "export"
    PAYMENT = "payment"


class AuditEvent(OrganizationOwned, Base):
    """The user, device and patient ids have no foreign keys, whose checks would lock those rows."""

    __tablename__ = "audit_events"
    __table_args__ = (
        Index(None, "org_id", "occurred_at"),
        Index(None, "patient_id", "occurred_at"),
        Index(None, "user_id", "occurred_at"),
        {**TABLE_OPTIONS, "info": {"is_append_only": True}},
    )

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    occurred_at: Mapped[datetime]
    user_id: Mapped[UUID]
    device_id: Mapped[UUID | None] = mapped_column(doc="None for a failed sign-in.")
    action: Mapped[AuditAction]
    resource: Mapped[str] = mapped_column(String(40))
    patient_id: Mapped[UUID | None]
