from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field, StringConstraints

from tidemark.core.clock import get_current_time
from tidemark.core.schemas import ApiModel, Instant, Name
from tidemark.intake.answers import IntakeAnswers
from tidemark.intake.models import ConsentKind, IntakeLanguage
from tidemark.offices.schemas import TimezoneName

SIGNATURE_WIDTH = 600
SIGNATURE_HEIGHT = 300
MAX_STROKE_COUNT = 1000
MAX_POINTS_PER_STROKE = 20_000

ConsentBody = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=15_000)]


class Consent(ApiModel):
    kind: ConsentKind
    title: Name
    body: ConsentBody


class ConsentTextRequest(Consent):
    language: IntakeLanguage
    version: int | None = Field(None, description="When given, the request is refused if the text changed.")


class ConsentTextResponse(Consent):
    language: IntakeLanguage
    version: int
    is_starter: bool


class SignaturePoint(ApiModel):
    """The origin is the pad's top left corner."""

    x: float = Field(ge=0, le=SIGNATURE_WIDTH)
    y: float = Field(ge=0, le=SIGNATURE_HEIGHT)


def require_each_kind(consents: list[Consent]) -> list[Consent]:
    if sorted(consent.kind for consent in consents) != sorted(ConsentKind):
        raise ValueError(f"consents must have one of each kind: {', '.join(ConsentKind)}")
    return consents


SignedConsents = Annotated[
    list[Consent], Field(max_length=len(ConsentKind)), AfterValidator(require_each_kind)
]
SignatureStroke = Annotated[
    list[SignaturePoint], Field(min_length=1, max_length=MAX_POINTS_PER_STROKE, fail_fast=True)
]


class IntakeRequest(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    patient_id: UUID
    appointment_id: UUID | None = None
    language: IntakeLanguage = IntakeLanguage.ENGLISH
    submitted_at: Instant = Field(default_factory=get_current_time)
    timezone: TimezoneName
    answers: IntakeAnswers
    consents: SignedConsents = Field(
        description="The texts that the signer saw, which the practice may have edited since."
    )
    # Without `fail_fast`, one body could yield an error for each of 500,000 points.
    signature: list[SignatureStroke] = Field(max_length=MAX_STROKE_COUNT, fail_fast=True)


class IntakeResponse(ApiModel):
    id: UUID
    patient_id: UUID
    appointment_id: UUID | None
    language: IntakeLanguage
    answers: IntakeAnswers
    signature_file_id: UUID
    submitted_at: datetime
    timezone: str


class PatientIntake(ApiModel):
    latest: IntakeResponse | None
