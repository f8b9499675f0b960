from datetime import datetime
from typing import Literal
from uuid import UUID

from tidemark.charts.models import ChartState
from tidemark.charts.schemas.cells import MonitorCell, VitalReading
from tidemark.charts.schemas.drugs import ChartedDrugEntry
from tidemark.charts.schemas.events import ChartedEvent, ChartedRecoveryScore
from tidemark.charts.schemas.fields import ChartFields
from tidemark.core.schemas import ApiModel


class ChartOpenRequest(ApiModel):
    patient_id: UUID


class TimeShift(ApiModel):
    hours: int
    anes_start: datetime


class ChartResponse(ChartFields):
    id: UUID
    appointment_id: UUID
    patient_id: UUID
    state: ChartState
    version: int
    monitor_revision: int
    sent_at: datetime | None
    sent_by_id: UUID | None
    time_shifts: list[TimeShift]
    vital_readings: list[VitalReading]
    drug_entries: list[ChartedDrugEntry]
    events: list[ChartedEvent]
    recovery_scores: list[ChartedRecoveryScore]


class ChartSummary(ApiModel):
    state: ChartState
    version: int
    anes_start: datetime | None
    anes_end: datetime | None


class VersionMessage(ApiModel):
    """Sent on the chart stream when it opens, and whenever either counter changes."""

    type: Literal["version"] = "version"
    version: int
    monitor_revision: int


class CellsMessage(ApiModel):
    """Sent on the chart stream when readings change monitor cells."""

    type: Literal["cells"] = "cells"
    monitor_revision: int
    cells: list[MonitorCell]
