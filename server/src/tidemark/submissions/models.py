from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from tidemark.core.models import Base, OrganizationOwned


class Submission(OrganizationOwned, Base):
    """The PDF that a provider signed."""

    __tablename__ = "submissions"

    chart_id: Mapped[UUID] = mapped_column(ForeignKey("charts.id"), primary_key=True)
    reviewed_version: Mapped[int]
    acknowledged_warnings: Mapped[list[str]]
    pdf_storage_key: Mapped[str] = mapped_column(String(255))
    pdf_sha256: Mapped[str] = mapped_column(String(64))
