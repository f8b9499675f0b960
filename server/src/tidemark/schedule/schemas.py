from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from tidemark.appointments.schemas import AppointmentResponse, Minutes, UserIds
from tidemark.charts.schemas.chart import ChartSummary
from tidemark.core.schemas import ApiModel, CalendarDate, Instant
from tidemark.offices.schemas import OfficeResponse
from tidemark.patients.schemas import PatientResponse

Designation = Literal["dualProvider", "newOffice", "adultOffice"]


class VisitSummary(ApiModel):
    appointment_id: UUID
    scheduled_start: datetime
    local_date: date
    office_name: str
    procedure: str
    provider_ids: list[UUID]
    has_chart: bool
    outcome: str = Field(examples=["completed, PONV"])


class LastVisitFields(ApiModel):
    last_visit: VisitSummary | None = None
    last_visit_summary: str | None = Field(default=None, description="The `outcome` of `lastVisit`.")

    def set_last_visit(self, earlier_visits: list[VisitSummary]) -> None:
        """`earlier_visits` is ordered newest first."""
        if earlier_visits:
            self.last_visit = earlier_visits[0]
            self.last_visit_summary = self.last_visit.outcome


class PatientWithLastVisit(LastVisitFields, PatientResponse):
    pass


class ScheduledCase(LastVisitFields, AppointmentResponse):
    """An appointment with what its card, drawer and chart header show."""

    patient: PatientResponse
    office: OfficeResponse
    chart: ChartSummary | None = None
    has_intake: bool = Field(default=False, description="Whether the forms for this visit are signed.")
    outcome: str | None = Field(default=None, description="The outcome of this case, once it has one.")


class OfficeDay(OfficeResponse):
    patient_count: int
    designations: list[Designation]
    appointments: list[ScheduledCase]


class DaySchedule(ApiModel):
    offices: list[OfficeDay]


class OfficeCount(ApiModel):
    id: UUID
    name: str
    patient_count: int


class MonthDay(ApiModel):
    date: date
    patient_count: int
    offices: list[OfficeCount]


class MonthSchedule(ApiModel):
    days: list[MonthDay]


class DesignationsRequest(ApiModel):
    office_id: UUID
    date: CalendarDate
    tags: set[Designation] = Field(fail_fast=True)


class OverlapRequest(ApiModel):
    provider_ids: UserIds
    scheduled_start: Instant
    expected_minutes: Minutes
    excluded_appointment_id: UUID | None = None


class SetupProgress(ApiModel):
    has_appointments: bool
