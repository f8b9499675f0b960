from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tidemark.core.models import TABLE_OPTIONS, Base, OrganizationOwned
from tidemark.offices.models import Office


class DayDesignation(OrganizationOwned, Base):
    __tablename__ = "day_designations"
    __table_args__ = (Index(None, "org_id", "local_date"), TABLE_OPTIONS)

    office_id: Mapped[UUID] = mapped_column(ForeignKey("offices.id"), primary_key=True)
    local_date: Mapped[date] = mapped_column(primary_key=True)
    tags: Mapped[list[str]]

    office: Mapped[Office] = relationship(lazy="joined", innerjoin=True)
