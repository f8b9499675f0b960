from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from tidemark.charts.schemas.cells import Summaries
from tidemark.core.column_types import ValidatedJson
from tidemark.core.models import TABLE_OPTIONS, Base, JsonObject, OrganizationOwned


class ChartState(StrEnum):
    DRAFT = "draft"
    SENT = "sent"


class EntryType(StrEnum):
    MANUAL_CELL = "manualCell"
    DEFAULT_CELL = "defaultCell"
    DRUG = "drug"
    EVENT = "event"
    RECOVERY_SCORE = "recoveryScore"


class Chart(OrganizationOwned, Base):
    __tablename__ = "charts"
    __table_args__ = (Index(None, "org_id", "state"), TABLE_OPTIONS)

    # The appointment's id, so that two offline devices open the same chart.
    id: Mapped[UUID] = mapped_column(ForeignKey("appointments.id"), primary_key=True)
    patient_id: Mapped[UUID] = mapped_column(ForeignKey("patients.id"))
    state: Mapped[ChartState] = mapped_column(default=ChartState.DRAFT)
    version: Mapped[int] = mapped_column(default=1)
    monitor_revision: Mapped[int] = mapped_column(default=1, doc="Increments when monitor cells are rebuilt.")
    fields: Mapped[JsonObject] = mapped_column(doc="`ChartFields`, before time shifts.")
    field_stamps: Mapped[JsonObject] = mapped_column(default=dict, doc="The edit stamp of each field.")
    time_shifts: Mapped[list[JsonObject]] = mapped_column(default=list)
    # Copies of two fields with the time shifts applied, for queries.
    anes_start: Mapped[datetime | None]
    anes_end: Mapped[datetime | None]
    sent_at: Mapped[datetime | None]
    sent_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))


class ChartEntry(OrganizationOwned, Base):
    """The last-written value of one cell, dose, event or score."""

    __tablename__ = "chart_entries"

    chart_id: Mapped[UUID] = mapped_column(ForeignKey("charts.id"), primary_key=True)
    entry_type: Mapped[EntryType] = mapped_column(primary_key=True)
    entry_key: Mapped[str] = mapped_column(String(64), primary_key=True)
    content: Mapped[JsonObject]
    # A deleted entry keeps its row, so that an older edit arriving later cannot restore it.
    is_deleted: Mapped[bool]
    stamp: Mapped[str] = mapped_column(String(80))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))


class MonitorColumn(OrganizationOwned, Base):
    """The monitor's readings in one five-minute column of one chart."""

    __tablename__ = "monitor_columns"

    chart_id: Mapped[UUID] = mapped_column(ForeignKey("charts.id"), primary_key=True)
    column_start: Mapped[datetime] = mapped_column(primary_key=True)
    summaries: Mapped[Summaries] = mapped_column(ValidatedJson(TypeAdapter(Summaries)))


class ChartOperation(OrganizationOwned, Base):
    """Every operation received, applied or not. These rows are the chart's edit history."""

    __tablename__ = "chart_operations"

    chart_id: Mapped[UUID] = mapped_column(ForeignKey("charts.id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    content: Mapped[JsonObject]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    device_name: Mapped[str] = mapped_column(String(120))
    received_at: Mapped[datetime]
    rejection_code: Mapped[str | None] = mapped_column(String(40))
