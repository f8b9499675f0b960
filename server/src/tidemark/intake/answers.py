"""What a patient or guardian answers in the kiosk."""

from datetime import date, timedelta
from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from tidemark.accounts.schemas import EmailAddress
from tidemark.core.schemas import ApiModel, LongText, Name, ShortText
from tidemark.patients.models import Sex
from tidemark.patients.schemas import DateOfBirth, SexInput, WeightKg

ConditionKey = Literal[
    "recentIllness",
    "asthma",
    "sleepApnea",
    "prematureBirth",
    "heartDisease",
    "seizures",
    "diabetes",
    "reflux",
    "bleeding",
    "kidneyOrLiverDisease",
    "developmentalNeeds",
    "pregnancy",
    "anesthesiaProblems",
    "malignantHyperthermia",
    "substanceUse",
]
FollowUpKey = Literal[
    "fever",
    "wetCough",
    "stillSick",
    "weeklyRescueInhaler",
    "asthmaHospitalVisit",
    "apneaDiagnosed",
    "breathingPauses",
    "usesCpap",
    "largeTonsils",
    "nicuStay",
    "newbornBreathingSupport",
    "congenitalHeartDefect",
    "highBloodPressure",
    "heartAttackOrStent",
    "pacemaker",
    "chestPainOrFainting",
    "recentSeizure",
    "usesInsulin",
    "insulinPump",
    "dialysis",
    "autism",
    "adhd",
    "downSyndrome",
    "ponv",
    "difficultAirway",
    "slowWaking",
    "hyperthermiaInPatient",
    "tobacco",
    "alcohol",
    "cannabis",
    "otherDrugs",
]
LastTaken = Literal[
    "today", "yesterday", "twoDaysAgo", "threeDaysAgo", "fourDaysAgo", "withinWeek", "overWeekAgo", "unknown"
]
Relationship = Literal["self", "mother", "father", "parent", "legalGuardian"]

FOLLOW_UPS_BY_CONDITION: dict[ConditionKey, tuple[FollowUpKey, ...]] = {
    "recentIllness": ("fever", "wetCough", "stillSick"),
    "asthma": ("weeklyRescueInhaler", "asthmaHospitalVisit"),
    "sleepApnea": ("apneaDiagnosed", "breathingPauses", "usesCpap", "largeTonsils"),
    "prematureBirth": ("nicuStay", "newbornBreathingSupport"),
    "heartDisease": (
        "congenitalHeartDefect",
        "highBloodPressure",
        "heartAttackOrStent",
        "pacemaker",
        "chestPainOrFainting",
    ),
    "seizures": ("recentSeizure",),
    "diabetes": ("usesInsulin", "insulinPump"),
    "kidneyOrLiverDisease": ("dialysis",),
    "developmentalNeeds": ("autism", "adhd", "downSyndrome"),
    "anesthesiaProblems": ("ponv", "difficultAirway", "slowWaking"),
    "malignantHyperthermia": ("hyperthermiaInPatient",),
    "substanceUse": ("tobacco", "alcohol", "cannabis", "otherDrugs"),
}
MIN_DAYS_SINCE_DOSE: dict[LastTaken, int] = {
    "today": 0,
    "yesterday": 1,
    "twoDaysAgo": 2,
    "threeDaysAgo": 3,
    "fourDaysAgo": 4,
    "withinWeek": 5,
    "overWeekAgo": 8,
}


class IntakeSigner(ApiModel):
    name: Name
    relationship: Relationship


class IntakeDetails(ApiModel):
    name: Name
    dob: DateOfBirth
    sex: SexInput = Sex.UNKNOWN
    weight_kg: WeightKg | None = None
    phone: ShortText = ""
    email: EmailAddress | None = None
    insurance_carrier: ShortText = ""
    insurance_member_id: ShortText = ""


class IntakeCondition(ApiModel):
    """A question answered with yes. `sleepApnea` with no follow-up means snoring only."""

    key: ConditionKey
    follow_ups: list[FollowUpKey] = Field(default_factory=list, max_length=10)
    note: ShortText = ""

    @model_validator(mode="after")
    def check_follow_ups(self) -> Self:
        if not set(self.follow_ups) <= set(FOLLOW_UPS_BY_CONDITION.get(self.key, ())):
            raise ValueError("followUps must belong to the condition")
        return self


class IntakeMedication(ApiModel):
    name: Name
    dose: ShortText = ""
    last_taken: LastTaken = Field("unknown", description="Relative to the day of signing.")

    def get_last_dose_date(self, submitted_on: date) -> date | None:
        """Return the latest date that `last_taken` can mean, or None if it is unknown."""
        day_count = MIN_DAYS_SINCE_DOSE.get(self.last_taken)
        return None if day_count is None else submitted_on - timedelta(days=day_count)


class IntakeAllergy(ApiModel):
    substance: Name
    reaction: ShortText = ""


class IntakeAnswers(ApiModel):
    signer: IntakeSigner
    details: IntakeDetails
    conditions: Annotated[list[IntakeCondition], Field(max_length=30)]
    denied_conditions: list[ConditionKey] = Field(
        default_factory=list, max_length=30, description="The questions answered with no."
    )
    medications: Annotated[list[IntakeMedication], Field(max_length=50)]
    allergies: Annotated[list[IntakeAllergy], Field(max_length=25)]
    notes: LongText = ""
