from datetime import date, datetime
from typing import Annotated, Literal
from uuid import NAMESPACE_URL, UUID, uuid5

from pydantic import Field, StringConstraints

from tidemark.core.schemas import ApiModel, CalendarDate, Name, ShortText

ConsiderationsStatus = Literal["draft", "waitingStaff", "ready"]
SectionKey = Literal["allergies", "airway", "anesthesia", "medical", "notes"]
MedicationAction = Literal["continue", "hold", "stop", "adjust"]
# `provider` is an item that the draft does not have: a provider added it, or its source has changed.
ItemOrigin = Literal["draft", "edited", "provider"]
HoldWarning = Literal["takenInHoldPeriod", "lastDoseUnknown"]


def derive_item_key(identity: str) -> UUID:
    """Return the same key in every draft, so that an edit finds its item again."""
    return uuid5(NAMESPACE_URL, f"tidemark:consideration:{identity}")


class ConsiderationBullet(ApiModel):
    key: UUID
    section: SectionKey
    text: str
    is_critical: bool = Field(default=False, description="No edit changes or removes a critical bullet.")
    origin: ItemOrigin = "draft"


class ConsiderationSection(ApiModel):
    key: SectionKey
    bullets: list[ConsiderationBullet]


class ConsiderationMedication(ApiModel):
    key: UUID
    name: str
    dose: str = ""
    action: MedicationAction | None = Field(description="Null until a provider decides.")
    instruction: str
    last_taken_on: date | None = None
    hold_warning: HoldWarning | None = None
    origin: ItemOrigin = "draft"


class ConsiderationsContent(ApiModel):
    """Everything that an approval covers."""

    patient_id: UUID
    dob: date
    intake_id: UUID | None
    sections: list[ConsiderationSection]
    meds: list[ConsiderationMedication]


class ApprovalResponse(ApiModel):
    approver_name: str
    approved_at: datetime


class ConsiderationsResponse(ConsiderationsContent):
    status: ConsiderationsStatus
    revision: str = Field(description="A digest of the content, which an approval must quote.")
    approval: ApprovalResponse | None
    intake_signed_on: date | None
    conflicting_dob: date | None = Field(description="The intake's date of birth, if it differs from `dob`.")
    removed_bullets: list[ConsiderationBullet]


class BulletEdit(ApiModel):
    key: UUID
    section: SectionKey
    text: Annotated[str, StringConstraints(strip_whitespace=True, max_length=10_100)] = Field(
        description="Empty text removes the bullet."
    )


class MedicationEdit(ApiModel):
    key: UUID
    name: Name
    action: MedicationAction
    instruction: ShortText


class EditResetRequest(ApiModel):
    key: UUID


class ApprovalRequest(ApiModel):
    revision: ShortText


class DobConfirmationRequest(ApiModel):
    dob: CalendarDate = Field(description="The date that was shown: the record's or the latest intake's.")
