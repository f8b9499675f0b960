from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from tidemark.core.models import TABLE_OPTIONS, Base, JsonObject, OrganizationOwned


class SubstanceRevision(OrganizationOwned, Base):
    """One save of a case's entry for one drug. The highest `version` is the current entry."""

    __tablename__ = "substance_revisions"
    __table_args__ = ({**TABLE_OPTIONS, "info": {"is_append_only": True}},)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    chart_id: Mapped[UUID] = mapped_column(ForeignKey("charts.id"))
    drug: Mapped[JsonObject] = mapped_column(doc="The `ControlledDrug` at the time of the save.")
    version: Mapped[int]
    drawn: Mapped[float]
    wasted: Mapped[float]
    returned: Mapped[float]
    witness_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    witness_name: Mapped[str | None] = mapped_column(String(120))
    note: Mapped[str] = mapped_column(String(255))
    recorded_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    recorded_by_name: Mapped[str] = mapped_column(String(120))
    recorded_at: Mapped[datetime]


class SupersededDrug(OrganizationOwned, Base):
    """A drug's definition as it was until an edit replaced it."""

    __tablename__ = "superseded_drugs"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    definition: Mapped[JsonObject]
    superseded_at: Mapped[datetime]
