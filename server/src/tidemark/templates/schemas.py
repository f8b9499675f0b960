from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from tidemark.charts.schemas.drugs import Amount, DoseUnit, DrugRoute, OffsetMinutes, RateUnit, is_rate_unit
from tidemark.charts.schemas.fields import TargetRange, VitalValues
from tidemark.charts.vitals import VitalKind, is_plausible
from tidemark.core.schemas import ApiModel, Name

MAX_DOSE_COUNT = 30


class TemplateDose(ApiModel):
    """A bolus, or an infusion when `unit` is a rate."""

    drug: Name
    amount: Amount
    unit: DoseUnit | RateUnit
    is_per_kg: bool = False
    route: DrugRoute = "iv"
    offset_min: OffsetMinutes = 0

    @model_validator(mode="after")
    def check_per_kg(self) -> Self:
        if self.is_per_kg and is_rate_unit(self.unit):
            raise ValueError(f"isPerKg does not apply to the rate unit={self.unit}")
        return self


class TemplateContent(ApiModel):
    owner_id: UUID
    name: Name
    targets: dict[VitalKind, TargetRange] = Field(default_factory=dict)
    default_values: VitalValues = Field(default_factory=dict)
    doses: list[TemplateDose] = Field(default_factory=list, max_length=MAX_DOSE_COUNT)

    @model_validator(mode="after")
    def check_targets(self) -> Self:
        for kind, target in self.targets.items():
            if not all(is_plausible(kind, bound) for bound in (target.low, target.high) if bound is not None):
                raise ValueError(f"The target of kind={kind} is outside the plausible range")
            if target.low is not None and target.high is not None and target.low > target.high:
                raise ValueError(f"The target of kind={kind} has low={target.low} above high={target.high}")
        return self


class TemplateSaveRequest(TemplateContent):
    version: int | None = Field(None, description="When given, the request is refused if it is outdated.")


class TemplateResponse(TemplateContent):
    id: UUID
    version: int
