from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from tidemark.core.schemas import ApiModel, Instant, Name

DoseUnit = Literal["g", "mg", "mcg", "mL", "units", "puffs"]
RateUnit = Literal["mcg/kg/min", "mcg/kg/hr", "mg/kg/hr", "mcg/min", "mg/hr", "mL/hr", "%", "L/min"]
DrugRoute = Literal["iv", "im", "oral", "intranasal", "inhaled", "local", "rectal", "subcutaneous", "topical"]
DrugCategory = Literal[
    "induction",
    "benzodiazepine",
    "opioid",
    "relaxant",
    "vasopressor",
    "anticholinergic",
    "antiemetic",
    "localAnesthetic",
    "inhaled",
    "fluid",
    "other",
]
Amount = Annotated[float, Field(gt=0, le=100_000)]
OffsetMinutes = Annotated[int, Field(ge=-120, le=600)]


def is_rate_unit(unit: str) -> bool:
    return "/" in unit or unit == "%"


class DoseLimit(ApiModel):
    """A local anesthetic's maximum dose is the lower of these two."""

    mg_per_kg: Amount
    mg: Amount


class DrugEntry(ApiModel):
    """One bolus or infusion. It copies the drug's details, so editing the drug list changes no chart."""

    id: UUID
    drug: Name
    category: DrugCategory = "other"
    concentration_mg_per_ml: Amount | None = None
    limit: DoseLimit | None = None
    type: Literal["bolus", "infusion"]
    amount: Amount | None = Field(None, description="A bolus's dose or an infusion's rate.")
    unit: DoseUnit | RateUnit
    cartridge_count: Amount | None = None
    route: DrugRoute = "iv"
    start: Instant | None = None
    end_mode: Literal["untilEnded", "endsAt"] | None = None
    end: Instant | None = None
    template_id: UUID | None = None
    offset_min: OffsetMinutes | None = Field(None, description="While set, start is anesStart plus this.")
    amount_per_kg: Amount | None = Field(None, description="Until confirmed, amount is this times weightKg.")
    is_confirmed: bool = Field(True, description="False for a template dose that nobody has confirmed.")

    @model_validator(mode="after")
    def check_consistency(self) -> Self:
        if is_rate_unit(self.unit) != (self.type == "infusion"):
            raise ValueError(f"unit={self.unit} does not apply to type={self.type}")
        if self.amount is None and (self.is_confirmed or self.amount_per_kg is None):
            raise ValueError("amount is required, except for an unconfirmed dose with amountPerKg")
        if self.start is None and self.offset_min is None:
            raise ValueError("start or offsetMin is required")
        if (self.end is not None) != (self.end_mode == "endsAt"):
            raise ValueError("end must be set exactly when endMode is endsAt")
        if self.start is not None and self.end is not None and self.end < self.start:
            raise ValueError("end must not be before start")
        return self


class ChartedDrugEntry(DrugEntry):
    author_id: UUID
