from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, Numeric, String
from sqlalchemy.orm import Mapped, mapped_column

from tidemark.core.column_types import create_binary_string
from tidemark.core.models import TABLE_OPTIONS, Base, OrganizationOwned

READING_DECIMALS = 2
READING_TYPE = Numeric(5, READING_DECIMALS, asdecimal=False)


class Kit(OrganizationOwned, Base):
    __tablename__ = "kits"

    id: Mapped[str] = mapped_column(create_binary_string(64), primary_key=True)
    name: Mapped[str] = mapped_column(String(120))
    office_id: Mapped[UUID] = mapped_column(ForeignKey("offices.id"))
    token_hash: Mapped[str | None] = mapped_column(String(64), doc="None when the kit is revoked.")
    last_seen_at: Mapped[datetime | None]
    last_reading_at: Mapped[datetime | None]


class KitSession(OrganizationOwned, Base):
    """Assigns a kit's readings with `started_at <= measured_at < ended_at` to one chart."""

    __tablename__ = "kit_sessions"
    __table_args__ = (Index(None, "kit_id", "ended_at"), TABLE_OPTIONS)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    kit_id: Mapped[str] = mapped_column(ForeignKey("kits.id"))
    chart_id: Mapped[UUID] = mapped_column(ForeignKey("charts.id"))
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    owner_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    device_name: Mapped[str] = mapped_column(String(120))

    def contains_time(self, instant: datetime) -> bool:
        return self.started_at <= instant and (self.ended_at is None or instant < self.ended_at)


class KitReading(Base):
    """One second of one kit. Its primary key removes duplicates. Read it only by a scoped kit's id."""

    __tablename__ = "kit_readings"

    kit_id: Mapped[str] = mapped_column(ForeignKey("kits.id"), primary_key=True)
    measured_at: Mapped[datetime] = mapped_column(primary_key=True)
    hr: Mapped[float | None] = mapped_column(READING_TYPE)
    sbp: Mapped[float | None] = mapped_column(READING_TYPE)
    dbp: Mapped[float | None] = mapped_column(READING_TYPE)
    spo2: Mapped[float | None] = mapped_column(READING_TYPE)
    etco2: Mapped[float | None] = mapped_column(READING_TYPE)
    rr: Mapped[float | None] = mapped_column(READING_TYPE)
    temp: Mapped[float | None] = mapped_column(READING_TYPE)
