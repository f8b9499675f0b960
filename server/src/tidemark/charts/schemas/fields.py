from typing import Annotated, Literal, get_args
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, ConfigDict, Field

from tidemark.appointments.schemas import UserIds
from tidemark.charts.vitals import VitalKind, is_plausible
from tidemark.core.schemas import ApiModel, Instant, LongText, Name, ShortText
from tidemark.patients.schemas import WeightKg

ChartStage = Literal["general", "preop", "intraop", "postop"]
AnesthesiaType = Literal["general", "deepSedation", "moderateSedation"]
MealType = Literal["breastMilk", "lightMeal", "fattyMeal"]
EcgRhythm = Literal["sinus", "sinusTachycardia", "sinusBradycardia", "sinusArrhythmia", "other"]
ChecklistItem = Literal[
    "medicalHistory",
    "allergies",
    "anestheticHistory",
    "familyHistory",
    "medications",
    "instructions",
    "consults",
    "physicalStatus",
    "vitals",
    "airway",
    "heartAndLungs",
    "equipment",
    "patientAndProcedure",
    "riskFactors",
]
DischargeCriterion = Literal["stable", "rousable", "talksAndSits", "hydrated", "adultPresent"]


def check_plausible_values(values: dict[VitalKind, float | None]) -> dict[VitalKind, float | None]:
    for kind, value in values.items():
        if value is not None and not is_plausible(kind, value):
            raise ValueError(f"value is outside the plausible range of kind={kind}")
    return values


VitalValues = Annotated[dict[VitalKind, float | None], AfterValidator(check_plausible_values)]


class Allergy(ApiModel):
    substance: Name
    reaction: ShortText = ""


class ChecklistAnswer(ApiModel):
    is_done: bool
    omission_reason: ShortText = ""


def expand_null_checklist(checklist: object) -> object:
    """A patch names only the answers that it changes, so null becomes a null for each item."""
    return dict.fromkeys(get_args(ChecklistItem)) if checklist is None else checklist


ChecklistAnswers = dict[ChecklistItem, ChecklistAnswer | None]
Checklist = Annotated[
    ChecklistAnswers, BeforeValidator(expand_null_checklist, json_schema_input_type=ChecklistAnswers | None)
]


class TargetRange(ApiModel):
    low: float | None = None
    high: float | None = None


class AppliedTemplate(ApiModel):
    """A copy of the template's targets and defaults, so editing the template changes no chart."""

    id: UUID
    name: Name
    targets: dict[VitalKind, TargetRange]
    default_values: VitalValues


class ChartFields(ApiModel):
    model_config = ConfigDict(extra="forbid")

    stage: ChartStage = "general"

    # General
    provider_ids: UserIds = Field(default_factory=list)
    anes_assistant_ids: UserIds = Field(default_factory=list)
    office_assistants: ShortText = ""
    dentist: ShortText = ""
    procedure: ShortText = ""
    anesthesia_type: AnesthesiaType | None = None
    anes_start: Instant | None = None
    anes_end: Instant | None = None
    proposed_anes_end: Instant | None = Field(None, description="Set when another case takes the kit.")
    template: AppliedTemplate | None = None
    notes: LongText = ""

    # Pre-op
    weight_kg: WeightKg | None = None
    height_cm: Annotated[float, Field(ge=20, le=280)] | None = None
    history_reviewed: bool = False
    medications: LongText = ""
    allergies: Annotated[list[Allergy], Field(max_length=50)] | None = Field(
        None, description="Null is unanswered; an empty list is none known."
    )
    baseline: VitalValues = Field(default_factory=dict)
    baseline_omission_reason: ShortText = ""
    asa_class: Annotated[int, Field(ge=1, le=5)] | None = None
    asa_emergency: bool = False
    last_solids_at: Instant | None = None
    last_meal_type: MealType = "lightMeal"
    last_liquids_at: Instant | None = None
    mallampati_class: Annotated[int, Field(ge=1, le=4)] | None = None
    tonsil_grade: Annotated[int, Field(ge=0, le=4)] | None = None
    airway_exam: ShortText = ""
    heart_exam: ShortText = ""
    lung_exam: ShortText = ""
    plan: LongText = ""
    consent_confirmed: bool = False
    checklist: Checklist = Field(default_factory=dict)

    # Intra-op
    ecg_rhythm: EcgRhythm | None = None

    # Post-op
    recovery_vitals: VitalValues = Field(default_factory=dict)
    pain_score: Annotated[int, Field(ge=0, le=10)] | None = None
    ponv: bool | None = None
    complications: LongText = ""
    iv_removed: bool = False
    discharge_criteria: dict[DischargeCriterion, bool | None] = Field(default_factory=dict)
    discharged_at: Instant | None = None
    escort_name: ShortText = ""
    escort_relationship: ShortText = ""
    instructions_given: bool = False


# An update to one of these fields patches only the keys that it names, so two devices' answers merge.
MERGED_FIELDS = frozenset({"baseline", "checklist", "recoveryVitals", "dischargeCriteria"})
