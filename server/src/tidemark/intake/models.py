from datetime import date, datetime
from enum import StrEnum
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ForeignKey, Index, String, Text
from sqlalchemy.orm import Mapped, mapped_column

from tidemark.core.encrypted_columns import EncryptedJson
from tidemark.core.models import TABLE_OPTIONS, Base, JsonObject, OrganizationOwned, Versioned
from tidemark.intake.answers import IntakeAnswers


class IntakeLanguage(StrEnum):
    ENGLISH = "en"
    SPANISH = "es"


class ConsentKind(StrEnum):
    ANESTHESIA = "anesthesia"
    FINANCIAL = "financial"
    PRIVACY = "privacy"


class IntakeForm(OrganizationOwned, Base):
    """One signed set of forms. It never changes; a patient's newest one is current."""

    __tablename__ = "intake_forms"
    __table_args__ = (Index(None, "patient_id", "submitted_at"), TABLE_OPTIONS)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    patient_id: Mapped[UUID] = mapped_column(ForeignKey("patients.id"))
    # Null for forms that were started from the patient's page.
    appointment_id: Mapped[UUID | None]
    answers: Mapped[JsonObject] = mapped_column(EncryptedJson)
    language: Mapped[IntakeLanguage]
    # The signed anesthesia consent.
    signature_file_id: Mapped[UUID]
    # When it was signed, which precedes its upload.
    submitted_at: Mapped[datetime]
    timezone: Mapped[str] = mapped_column(String(64))

    @property
    def submitted_on(self) -> date:
        return self.submitted_at.astimezone(ZoneInfo(self.timezone)).date()

    def parse_answers(self) -> IntakeAnswers:
        return IntakeAnswers.model_validate(self.answers)


class ConsentText(OrganizationOwned, Versioned, Base):
    """A practice's edit of a starter text."""

    __tablename__ = "consent_texts"

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), primary_key=True)
    kind: Mapped[ConsentKind] = mapped_column(primary_key=True)
    language: Mapped[IntakeLanguage] = mapped_column(primary_key=True)
    title: Mapped[str] = mapped_column(String(120))
    body: Mapped[str] = mapped_column(Text)
