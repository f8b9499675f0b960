from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from tidemark.charts.schemas.cells import MonitorCell
from tidemark.core.models import JsonObject
from tidemark.core.schemas import ApiModel, Instant
from tidemark.schedule.schemas import ScheduledCase

MAX_LATE_EDIT_COUNT = 1000
MAX_LATE_CELL_COUNT = 5000
# One operation can set every text field of a chart.
MAX_DESCRIPTION_LENGTH = 100_000

FindingCode = Literal[
    "noStart",
    "noEnd",
    "proposedEnd",
    "unconfirmedDoses",
    "vitalsGap",
    "defaultValues",
    "undeliveredReadings",
    "throatPackNotRemoved",
    "noConsent",
    "noAnesthesiaType",
    "noAsaClass",
    "noFasting",
    "noRecoveryScore",
    "noDischarge",
]


class ReviewFinding(ApiModel):
    code: FindingCode
    columns: list[datetime] = Field(default_factory=list, description="The grid columns concerned.")


class ChartReview(ApiModel):
    version: int
    blockers: list[ReviewFinding]
    warnings: list[ReviewFinding]


class ChartSendRequest(ApiModel):
    version: int
    acknowledge_warnings: bool = False


class CaseReview(ApiModel):
    scheduled_case: ScheduledCase
    review: ChartReview | None = Field(None, description="Null unless the case has a draft chart.")
    has_given_drug: bool = Field(False, description="Such a draft is sent even if its case is cancelled.")


class OutstandingCharts(ApiModel):
    unsent: list[ScheduledCase] = Field(description="Drafts of earlier days, oldest first.")
    with_late_entries: list[ScheduledCase] = Field(description="Recently sent charts that need an addendum.")


class HistoryItem(ApiModel):
    id: UUID
    author_id: UUID
    device_name: str
    edited_at: datetime
    rejection_code: str | None
    # Untyped, because a response model would add the fields that the edit left unset.
    operation: JsonObject | None = Field(description="The operation as posted. Null if it was malformed.")
    replaced_operation: JsonObject | None = Field(description="The previous write of the same entry.")


class LateEntries(ApiModel):
    """What reached the server after the chart was sent, and is in no addendum."""

    edits: list[HistoryItem]
    readings: list[MonitorCell]


class LateEdit(ApiModel):
    operation_id: UUID
    description: str = Field(
        min_length=1,
        max_length=MAX_DESCRIPTION_LENGTH,
        description="The operation in the words that the signer read.",
    )


class AddendumContent(ApiModel):
    id: UUID
    text: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=10_000)]
    anes_start: Instant | None = Field(None, description="Corrects the start that billing uses.")
    anes_end: Instant | None = Field(None, description="Corrects the end that billing uses.")
    late_edits: list[LateEdit] = Field(default_factory=list, max_length=MAX_LATE_EDIT_COUNT)
    late_readings: list[MonitorCell] = Field(default_factory=list, max_length=MAX_LATE_CELL_COUNT)


class AddendumResponse(AddendumContent):
    number: int
    signed_at: datetime
    signer_name: str
    signer_credentials: str
    signer_license_number: str


class BillableTimes(ApiModel):
    anes_start: datetime | None
    anes_end: datetime | None


class ChartAddenda(ApiModel):
    addenda: list[AddendumResponse]
    billable_times: BillableTimes
    late_entries: LateEntries
