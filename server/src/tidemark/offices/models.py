from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import String, false
from sqlalchemy.orm import Mapped, mapped_column

from tidemark.core.models import Base, OrganizationOwned, Versioned


class Office(OrganizationOwned, Versioned, Base):
    __tablename__ = "offices"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(String(120))
    timezone: Mapped[str] = mapped_column(String(64))
    address: Mapped[str] = mapped_column(String(255), default="")
    is_archived: Mapped[bool] = mapped_column(default=False, server_default=false())

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)
