from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, Numeric, String, false
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tidemark.charts.models import Chart
from tidemark.core.column_types import create_binary_string
from tidemark.core.models import TABLE_OPTIONS, Base, OrganizationOwned

READING_DECIMALS = 2
READING_TYPE = Numeric(5, READING_DECIMALS, asdecimal=False)
READING_RESOLUTION = timedelta(seconds=1)


class Interval(NamedTuple):
    """The instants with `start <= instant < end`. It is unbounded when `end` is None."""

    start: datetime
    end: datetime | None

    def contains_time(self, instant: datetime) -> bool:
        return self.start <= instant and (self.end is None or instant < self.end)

    def overlaps(self, other: "Interval") -> bool:
        later_start = max(self.start, other.start)
        return self.contains_time(later_start) and other.contains_time(later_start)


class Kit(OrganizationOwned, Base):
    __tablename__ = "kits"

    id: Mapped[str] = mapped_column(create_binary_string(64), primary_key=True)
    name: Mapped[str] = mapped_column(String(120))
    office_id: Mapped[UUID] = mapped_column(ForeignKey("offices.id"))
    token_hash: Mapped[str | None] = mapped_column(String(64), doc="None when the kit is revoked.")
    last_seen_at: Mapped[datetime | None]
    last_reading_at: Mapped[datetime | None]
    oldest_buffered_at: Mapped[datetime | None] = mapped_column(doc="As reported by the kit's last frame.")

    @property
    def is_revoked(self) -> bool:
        return self.token_hash is None


class KitSession(OrganizationOwned, Base):
    """Assigns a kit's readings with `started_at <= measured_at < ended_at` to one chart."""

    __tablename__ = "kit_sessions"
    # `ended_at` must stay out of this index: it changes under the chart's lock alone, and InnoDB locks
    # the kit's row when an entry of the foreign key's index changes.
    __table_args__ = (Index(None, "kit_id", "released_at"), TABLE_OPTIONS)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    kit_id: Mapped[str] = mapped_column(ForeignKey("kits.id"))
    chart_id: Mapped[UUID] = mapped_column(ForeignKey("charts.id"))
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None] = mapped_column(doc="The earlier of `released_at` and recovery's end.")
    released_at: Mapped[datetime | None] = mapped_column(doc="The upper bound of `ended_at`.")
    is_end_fixed: Mapped[bool] = mapped_column(
        default=False, server_default=false(), doc="The provider picked the end, so no signal gap moves it."
    )
    recovery_signal_at: Mapped[datetime | None] = mapped_column(
        doc="The last signal time found in recovery, from which the next search resumes."
    )
    owner_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    device_name: Mapped[str] = mapped_column(String(120))
    # Set by Take over and End that case, for the notice on this session's chart.
    taken_at: Mapped[datetime | None]
    taken_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    taken_by_device_name: Mapped[str | None] = mapped_column(String(120))

    chart: Mapped[Chart] = relationship(viewonly=True)

    @property
    def patient_id(self) -> UUID:
        return self.chart.patient_id

    @property
    def interval(self) -> Interval:
        return Interval(self.started_at, self.ended_at)

    def release_at(self, instant: datetime) -> None:
        self.released_at = max(self.started_at, instant)
        self.ended_at = min(self.released_at, self.ended_at or self.released_at)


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
