from datetime import date
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, BeforeValidator, Field

from tidemark.accounts.schemas import EmailAddress
from tidemark.core.clock import get_current_time
from tidemark.core.schemas import ApiModel, CalendarDate, Name, PatchRequest, ShortText, allow_omission
from tidemark.patients.models import Sex
from tidemark.patients.search_tokens import list_search_terms

MAX_SEARCH_TERMS = 10
SEX_BY_INITIAL = {sex[0]: sex for sex in Sex}


def normalize_sex(value: object) -> object:
    if not isinstance(value, str):
        return value
    text = value.strip().lower()
    return SEX_BY_INITIAL.get(text, text)


def reject_future_date(value: date) -> date:
    if value > get_current_time().date():
        raise ValueError("dob must not be in the future")
    return value


def check_term_count(text: str) -> str:
    if len(list_search_terms(text)) > MAX_SEARCH_TERMS:
        raise ValueError(f"text must have at most {MAX_SEARCH_TERMS} terms")
    return text


SearchText = Annotated[ShortText, AfterValidator(check_term_count)]
DateOfBirth = Annotated[CalendarDate, AfterValidator(reject_future_date)]
SexInput = Annotated[Sex, BeforeValidator(normalize_sex)]
WeightKg = Annotated[float, Field(gt=0, le=500)]
AllergyNames = Annotated[list[Name], Field(max_length=50)]


class PatientCreateRequest(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    name: Name
    dob: DateOfBirth
    dob_confirmed: bool = False
    sex: SexInput = Sex.UNKNOWN
    weight_kg: WeightKg | None = None
    allergies: AllergyNames = Field(default_factory=list)
    guardian_name: ShortText = ""
    phone: ShortText = ""
    email: EmailAddress | None = None
    insurance_carrier: ShortText = ""
    insurance_member_id: ShortText = ""
    insurance_group_number: ShortText = ""


class PatientUpdateRequest(PatchRequest):
    name: Name = allow_omission()
    dob: DateOfBirth = allow_omission()
    dob_confirmed: bool = allow_omission()
    sex: SexInput = allow_omission()
    weight_kg: WeightKg | None = None
    allergies: AllergyNames = allow_omission()
    guardian_name: ShortText = allow_omission()
    phone: ShortText = allow_omission()
    email: EmailAddress | None = None
    insurance_carrier: ShortText = allow_omission()
    insurance_member_id: ShortText = allow_omission()
    insurance_group_number: ShortText = allow_omission()


class PatientSearchRequest(ApiModel):
    text: SearchText = Field(default_factory=str, description="Names, a date of birth or a phone number.")
    cursor: UUID | None = None


class DuplicateSearchRequest(ApiModel):
    name: Name
    dob: CalendarDate


class PatientResponse(ApiModel):
    id: UUID
    version: int
    name: str
    dob: date
    dob_confirmed: bool
    sex: Sex
    weight_kg: float | None
    allergies: list[str]
    guardian_name: str
    phone: str
    email: str | None
    insurance_carrier: str
    insurance_member_id: str
    insurance_group_number: str
