from typing import Literal

from tidemark.appointments.schemas import AppointmentResponse
from tidemark.charts.schemas.chart import ChartSummary
from tidemark.core.schemas import ApiModel
from tidemark.offices.schemas import OfficeResponse
from tidemark.patients.schemas import PatientResponse

Designation = Literal["dualProvider", "newOffice", "adultOffice"]


class ScheduledCase(AppointmentResponse):
    """An appointment with what its card, drawer and chart header show."""

    patient: PatientResponse
    office: OfficeResponse
    chart: ChartSummary | None = None


class OfficeDay(OfficeResponse):
    patient_count: int
    designations: list[Designation]
    appointments: list[ScheduledCase]


class DaySchedule(ApiModel):
    offices: list[OfficeDay]
