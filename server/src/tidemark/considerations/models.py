from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from tidemark.core.encrypted_columns import EncryptedJson
from tidemark.core.models import Base, JsonObject, OrganizationOwned


class ConsiderationEdits(OrganizationOwned, Base):
    """The providers' overrides for one patient. The draft is derived on each read, and never stored."""

    __tablename__ = "consideration_edits"

    patient_id: Mapped[UUID] = mapped_column(ForeignKey("patients.id"), primary_key=True)
    bullets_by_key: Mapped[JsonObject] = mapped_column(EncryptedJson)
    medications_by_key: Mapped[JsonObject] = mapped_column(EncryptedJson)


class ConsiderationApproval(OrganizationOwned, Base):
    """Counts only while `revision` matches the appointment's considerations."""

    __tablename__ = "consideration_approvals"

    appointment_id: Mapped[UUID] = mapped_column(ForeignKey("appointments.id"), primary_key=True)
    revision: Mapped[str] = mapped_column(String(64), primary_key=True)
    approver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    approver_name: Mapped[str] = mapped_column(String(120))
    approved_at: Mapped[datetime]
