from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from tidemark.charts.dose_totals import round_amount
from tidemark.charts.schemas.drugs import DoseUnit, DrugCategory
from tidemark.core.schemas import ApiModel, CalendarDate, Name, ShortText

LoggedAmount = Annotated[float, Field(ge=0, le=100_000), AfterValidator(round_amount)]
SubstanceProblem = Literal["notLogged", "unknownTotal", "unbalanced", "noWitness"]


class ControlledDrug(ApiModel):
    name: str
    category: DrugCategory
    schedule: str
    concentration_mg_per_ml: float | None
    unit: DoseUnit = Field(description="The unit of every amount that is logged for the drug.")


class SubstanceEntry(ApiModel):
    drawn: LoggedAmount
    wasted: LoggedAmount = 0
    returned: LoggedAmount = 0
    witness_id: UUID | None = None
    witness_name: Name | None = Field(None, description="With witnessId, it is that user's display name.")
    note: ShortText = ""


class SubstanceSaveRequest(SubstanceEntry):
    drug_name: Name
    unit: DoseUnit
    version: int = Field(ge=0, description="The version that the save replaces, or 0 for a first save.")


class SubstanceRevisionResponse(SubstanceEntry):
    version: int
    recorded_by_name: str
    recorded_at: datetime


class GivenAmount(ApiModel):
    amount: float | None = Field(description="Null if the chart lacks a weight or a concentration.")
    tolerance: float = Field(description="The largest difference at which an entry still balances.")


class SubstanceLine(ApiModel):
    drug: ControlledDrug
    given: GivenAmount
    problems: list[SubstanceProblem]
    revisions: list[SubstanceRevisionResponse] = Field(description="Newest first.")

    @property
    def entry(self) -> SubstanceRevisionResponse | None:
        return self.revisions[0] if self.revisions else None


class SubstanceCase(ApiModel):
    chart_id: UUID
    date: date
    timezone: str
    patient_id: UUID
    patient_name: str
    office_name: str
    provider_names: list[str]
    lines: list[SubstanceLine]


class SubstanceLogFilter(ApiModel):
    first_date: CalendarDate
    last_date: CalendarDate
    provider_id: UUID | None = None
