from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, String, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tidemark.core.models import TABLE_OPTIONS, Base, JsonObject, OrganizationOwned


class Submission(OrganizationOwned, Base):
    """The PDF that a provider signed."""

    __tablename__ = "submissions"

    chart_id: Mapped[UUID] = mapped_column(ForeignKey("charts.id"), primary_key=True)
    reviewed_version: Mapped[int]
    acknowledged_warnings: Mapped[list[str]]
    pdf_storage_key: Mapped[str] = mapped_column(String(255))
    pdf_sha256: Mapped[str] = mapped_column(String(64))
    last_reading_at: Mapped[datetime | None] = mapped_column(doc="The PDF has every reading up to this time.")


class Addendum(OrganizationOwned, Base):
    """A signed addition to a sent chart. It is never updated or deleted."""

    __tablename__ = "addenda"
    __table_args__ = (UniqueConstraint("chart_id", "number"), TABLE_OPTIONS)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    chart_id: Mapped[UUID] = mapped_column(ForeignKey("charts.id"))
    number: Mapped[int] = mapped_column(doc="Counts from 1 within the chart.")
    text: Mapped[str] = mapped_column(Text)
    anes_start: Mapped[datetime | None] = mapped_column(doc="None unless this addendum corrects it.")
    anes_end: Mapped[datetime | None] = mapped_column(doc="None unless this addendum corrects it.")
    late_edits: Mapped[list[JsonObject]]
    late_readings: Mapped[list[JsonObject]]
    signed_at: Mapped[datetime]
    signer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Copies, so that editing the user changes no signature.
    signer_name: Mapped[str] = mapped_column(String(120))
    signer_credentials: Mapped[str] = mapped_column(String(255))
    signer_license_number: Mapped[str] = mapped_column(String(255))
