from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from tidemark.charts.schemas.drugs import Amount, DoseLimit, DoseUnit, DrugCategory, DrugRoute, RateUnit
from tidemark.core.schemas import ApiModel, Name


def sort_distinct(amounts: list[float]) -> list[float]:
    return sorted(set(amounts))


Presets = Annotated[list[Amount], Field(max_length=5), AfterValidator(sort_distinct)]


class DrugDefinition(ApiModel):
    name: Name
    category: DrugCategory = "other"
    dose_units: list[DoseUnit] = Field(["mg"], max_length=3, description="Empty if it is never a bolus.")
    rate_unit: RateUnit | None = Field(None, description="Null if it is never an infusion.")
    concentration_mg_per_ml: Amount | None = None
    routes: list[DrugRoute] = Field(["iv"], min_length=1, max_length=9)
    dose_presets: Presets = Field([], description="In the first dose unit, or in cartridges.")
    rate_presets: Presets = Field([])
    limit: DoseLimit | None = None
    cartridge_ml: Amount | None = None
    controlled_schedule: Literal["II", "III", "IV", "V"] | None = None
    allergy_terms: list[Name] = Field([], max_length=40, description="Brands, classes and related drugs.")
    is_favorite: bool = False
    is_archived: bool = False

    @model_validator(mode="after")
    def check_consistency(self) -> Self:
        if not self.dose_units and self.rate_unit is None:
            raise ValueError("doseUnits or rateUnit is required")
        is_bolus_in_mg = self.dose_units == ["mg"] and self.rate_unit is None
        if self.cartridge_ml is not None and not (self.concentration_mg_per_ml and is_bolus_in_mg):
            raise ValueError('cartridgeMl needs concentrationMgPerMl, doseUnits=["mg"] and no rateUnit')
        return self


class DrugSaveRequest(DrugDefinition):
    version: int | None = Field(None, description="When given, the request is refused if the drug changed.")


class DrugResponse(DrugDefinition):
    id: UUID
    version: int
