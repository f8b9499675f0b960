from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tidemark.core.models import TABLE_OPTIONS, Base, OrganizationOwned, Versioned
from tidemark.offices.models import Office
from tidemark.patients.models import Patient


class AppointmentStatus(StrEnum):
    EVALUATION = "evaluation"
    CONFIRMED = "confirmed"
    IN_PROGRESS = "inProgress"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


class Appointment(OrganizationOwned, Versioned, Base):
    __tablename__ = "appointments"
    __table_args__ = (
        Index(None, "org_id", "scheduled_start"),
        Index(None, "patient_id", "scheduled_start"),
        TABLE_OPTIONS,
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    patient_id: Mapped[UUID] = mapped_column(ForeignKey("patients.id"))
    office_id: Mapped[UUID] = mapped_column(ForeignKey("offices.id"))
    provider_ids: Mapped[list[UUID]]
    anes_assistant_ids: Mapped[list[UUID]]
    scheduled_start: Mapped[datetime]
    expected_minutes: Mapped[int]
    procedure: Mapped[str] = mapped_column(String(255))
    dentist: Mapped[str] = mapped_column(String(255))
    status: Mapped[AppointmentStatus]
    cancel_reason: Mapped[str | None] = mapped_column(String(255))
    payer_id: Mapped[UUID | None] = mapped_column(ForeignKey("payers.id"), doc="Null is self-pay.")
    deposit_cents: Mapped[int]
    deposit_covers_min: Mapped[int]
    has_chart: Mapped[bool] = mapped_column(default=False)
    has_payment: Mapped[bool] = mapped_column(default=False)
    payment_method_ref: Mapped[UUID | None] = mapped_column(doc="The payment that saved the payer's card.")
    deleted_at: Mapped[datetime | None]

    patient: Mapped[Patient] = relationship()
    office: Mapped[Office] = relationship()

    @property
    def local_date(self) -> date:
        """The day of service, in the office's time zone."""
        return self.scheduled_start.astimezone(self.office.zone_info).date()

    @property
    def is_deletable(self) -> bool:
        return not (self.has_chart or self.has_payment)
