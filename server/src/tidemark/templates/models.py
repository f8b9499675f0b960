from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from tidemark.core.models import Base, JsonObject, OrganizationOwned, Versioned


class Template(OrganizationOwned, Versioned, Base):
    __tablename__ = "templates"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    name: Mapped[str] = mapped_column(String(120))
    targets: Mapped[JsonObject]
    default_values: Mapped[JsonObject]
    doses: Mapped[list[JsonObject]]
