from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from tidemark.core.column_types import create_binary_string
from tidemark.core.models import Base, OrganizationOwned, Versioned


class Role(StrEnum):
    PROVIDER = "provider"
    ANES_ASSISTANT = "anesAssistant"
    OFFICE_STAFF = "officeStaff"
    ADMIN = "admin"


class Organization(Versioned, Base):
    __tablename__ = "organizations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str] = mapped_column(String(120))
    address: Mapped[str] = mapped_column(String(255), default="")
    phone: Mapped[str] = mapped_column(String(255), default="")
    email: Mapped[str] = mapped_column(String(254), default="")
    tax_id: Mapped[str] = mapped_column(String(10), default="")
    preop_checklist_enabled: Mapped[bool] = mapped_column(default=False)
    insurance_minimum: Mapped[int] = mapped_column(default=0, doc="In cents.")


class User(OrganizationOwned, Versioned, Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(create_binary_string(254), unique=True)
    display_name: Mapped[str] = mapped_column(String(120))
    role: Mapped[Role]
    is_active: Mapped[bool] = mapped_column(default=True)
    credentials: Mapped[str] = mapped_column(String(255), default="")
    license_number: Mapped[str] = mapped_column(String(255), default="")
    npi: Mapped[str] = mapped_column(String(10), default="")
    invited_at: Mapped[datetime | None] = mapped_column(doc="When the mail server accepted the invitation.")

    @property
    def can_see_money(self) -> bool:
        return self.role is not Role.ANES_ASSISTANT
