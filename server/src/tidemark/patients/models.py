from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from tidemark.core.models import Base, OrganizationOwned, Versioned


class Sex(StrEnum):
    FEMALE = "female"
    MALE = "male"
    OTHER = "other"
    UNKNOWN = "unknown"


class Patient(OrganizationOwned, Versioned, Base):
    __tablename__ = "patients"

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
