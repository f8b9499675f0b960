from enum import StrEnum
from uuid import UUID

from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tidemark.core.models import Base, OrganizationOwned


class RateUnit(StrEnum):
    MINUTE = "minute"
    QUARTER_HOUR = "quarterHour"


class RateSchedule(OrganizationOwned, Base):
    """An organization's age bands. Its row lock serializes changes to bands and rates."""

    __tablename__ = "rate_schedules"

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), primary_key=True)
    min_ages: Mapped[list[int]] = mapped_column(
        JSON, doc="Each band's first age, ascending from 0, so bands have no gap or overlap."
    )


class PayerRate(OrganizationOwned, Base):
    __tablename__ = "payer_rates"

    payer_id: Mapped[UUID] = mapped_column(ForeignKey("payers.id"), primary_key=True)
    min_age: Mapped[int] = mapped_column(primary_key=True)
    amount_cents: Mapped[int]
    unit: Mapped[RateUnit]


class FrozenRate(OrganizationOwned, Base):
    """The terms that a case was billed or sent with. They apply while the case has this payer."""

    __tablename__ = "frozen_rates"

    appointment_id: Mapped[UUID] = mapped_column(ForeignKey("appointments.id"), primary_key=True)
    payer_id: Mapped[UUID] = mapped_column(ForeignKey("payers.id"), primary_key=True)
    min_age: Mapped[int]
    max_age: Mapped[int | None]
    amount_cents: Mapped[int]
    unit: Mapped[RateUnit]
    minimum_cents: Mapped[int]
    can_bill_overage: Mapped[bool]
