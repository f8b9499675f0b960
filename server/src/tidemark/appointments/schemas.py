from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field

from tidemark.appointments.models import AppointmentStatus
from tidemark.core.schemas import ApiModel, Cents, Instant, PatchRequest, ShortText, allow_omission


def remove_duplicates(user_ids: list[UUID]) -> list[UUID]:
    return list(dict.fromkeys(user_ids))


UserIds = Annotated[list[UUID], Field(max_length=10), AfterValidator(remove_duplicates)]
Minutes = Annotated[int, Field(ge=0, le=24 * 60)]


class AppointmentCreateRequest(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    patient_id: UUID
    office_id: UUID
    provider_ids: UserIds = Field(default_factory=list)
    anes_assistant_ids: UserIds = Field(default_factory=list)
    scheduled_start: Instant
    expected_minutes: Minutes = 60
    procedure: ShortText = ""
    dentist: ShortText = ""
    status: AppointmentStatus = AppointmentStatus.EVALUATION
    cancel_reason: ShortText | None = None
    payer_id: UUID | None = Field(default=None, description="Absent or null is self-pay.")
    deposit_cents: Cents = 0
    deposit_covers_min: Minutes = 0


class AppointmentUpdateRequest(PatchRequest):
    patient_id: UUID = allow_omission()
    office_id: UUID = allow_omission()
    provider_ids: UserIds = allow_omission()
    anes_assistant_ids: UserIds = allow_omission()
    scheduled_start: Instant = allow_omission()
    expected_minutes: Minutes = allow_omission()
    procedure: ShortText = allow_omission()
    dentist: ShortText = allow_omission()
    status: AppointmentStatus = allow_omission()
    cancel_reason: ShortText | None = None
    payer_id: UUID | None = None
    deposit_cents: Cents = allow_omission()
    deposit_covers_min: Minutes = allow_omission()


class AppointmentResponse(ApiModel):
    id: UUID
    version: int
    patient_id: UUID
    office_id: UUID
    provider_ids: list[UUID]
    anes_assistant_ids: list[UUID]
    scheduled_start: datetime
    expected_minutes: int
    procedure: str
    dentist: str
    status: AppointmentStatus
    cancel_reason: str | None
    payer_id: UUID | None
    deposit_cents: int | None = Field(description="Null for an anesthesia assistant.")
    deposit_covers_min: int
    payment_method_ref: UUID | None = Field(
        default=None,
        exclude_if=lambda value: value is None,
        description="Present once a payer has saved a card. Only the server sets it.",
    )
    is_deletable: bool
