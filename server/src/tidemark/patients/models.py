from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from tidemark.core.column_types import create_binary_string
from tidemark.core.models import TABLE_OPTIONS, Base, OrganizationOwned, Versioned
from tidemark.patients.search_tokens import MAX_TOKEN_LENGTH


class Sex(StrEnum):
    FEMALE = "female"
    MALE = "male"
    OTHER = "other"
    UNKNOWN = "unknown"


class Patient(OrganizationOwned, Versioned, Base):
    __tablename__ = "patients"
    __table_args__ = (Index(None, "org_id", "name"), Index(None, "org_id", "dob"), TABLE_OPTIONS)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(String(120))
    dob: Mapped[date]
    dob_confirmed: Mapped[bool]
    sex: Mapped[Sex]
    weight_kg: Mapped[float | None]
    allergies: Mapped[list[str]]
    guardian_name: Mapped[str] = mapped_column(String(255))
    phone: Mapped[str] = mapped_column(String(255))
    email: Mapped[str | None] = mapped_column(String(254))
    insurance_carrier: Mapped[str] = mapped_column(String(255), default="")
    insurance_member_id: Mapped[str] = mapped_column(String(255), default="")
    insurance_group_number: Mapped[str] = mapped_column(String(255), default="")


class PatientSearchToken(OrganizationOwned, Base):
    __tablename__ = "patient_search_tokens"
    __table_args__ = (Index(None, "org_id", "token"), TABLE_OPTIONS)

    patient_id: Mapped[UUID] = mapped_column(ForeignKey("patients.id"), primary_key=True)
    token: Mapped[str] = mapped_column(create_binary_string(MAX_TOKEN_LENGTH), primary_key=True)


class PatientNamePrefix(OrganizationOwned, Base):
    """Keeps each prefix's patients in name order, so a page of them needs no sort of all its matches."""

    __tablename__ = "patient_name_prefixes"
    __table_args__ = (Index(None, "org_id", "prefix", "name"), TABLE_OPTIONS)

    patient_id: Mapped[UUID] = mapped_column(ForeignKey("patients.id"), primary_key=True)
    prefix: Mapped[str] = mapped_column(create_binary_string(MAX_TOKEN_LENGTH), primary_key=True)
    name: Mapped[str] = mapped_column(String(120))
