import datetime
from uuid import UUID

from pydantic import Field

from tidemark.core.schemas import ApiModel, CalendarDate
from tidemark.rates.schemas import AgeBand, Rate


class ProductionFilter(ApiModel):
    first_date: CalendarDate
    last_date: CalendarDate
    provider_id: UUID | None = None
    office_id: UUID | None = None

    @property
    def boundary_dates(self) -> list[datetime.date]:
        """The first and last date, or the only one."""
        return sorted({self.first_date, self.last_date})


class ProductionLine(ApiModel):
    appointment_id: UUID
    date: datetime.date
    patient_id: UUID
    patient_name: str
    office_name: str
    provider_names: list[str]
    payer_id: UUID
    payer_name: str
    age_band: AgeBand
    rate: Rate | None = Field(description="Null when the rate is missing.")
    minutes: int | None = Field(description="Null until anesthesia start and end are charted.")
    unit_count: int | None = Field(description="The started units of `rate.unit`.")
    amount_cents: int | None = Field(description="Null without `rate` or `minutes`.")
    is_raised_to_minimum: bool


class ProductionTotal(ApiModel):
    amount_cents: int | None = Field(description="Null when every charted case lacks a rate.")
    minutes: int
    charted_count: int
    missing_rate_count: int


class PayerSubtotal(ProductionTotal):
    payer_id: UUID
    payer_name: str


class AgeBandSubtotal(ProductionTotal):
    age_band: AgeBand


class ProductionWorksheet(ApiModel):
    lines: list[ProductionLine]
    total: ProductionTotal
    payer_subtotals: list[PayerSubtotal]
    age_band_subtotals: list[AgeBandSubtotal]
