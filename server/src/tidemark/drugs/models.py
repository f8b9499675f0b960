from uuid import UUID

from sqlalchemy import PrimaryKeyConstraint
from sqlalchemy.orm import Mapped

from tidemark.core.models import TABLE_OPTIONS, Base, JsonObject, OrganizationOwned, Versioned


class PracticeDrug(OrganizationOwned, Versioned, Base):
    """A drug that a practice added, or its replacement for the default drug with the same id."""

    __tablename__ = "practice_drugs"
    __table_args__ = (PrimaryKeyConstraint("org_id", "id"), TABLE_OPTIONS)

    id: Mapped[UUID]
    definition: Mapped[JsonObject]
