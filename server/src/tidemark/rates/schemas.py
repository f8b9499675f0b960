from typing import Annotated
from uuid import UUID

from pydantic import ConfigDict, Field

from tidemark.core.schemas import ApiModel
from tidemark.rates.models import RateUnit

MAX_AGE = 120
MAX_RATE_CENTS = 1_000_000

BandBoundary = Annotated[int, Field(ge=1, le=MAX_AGE)]


class Rate(ApiModel):
    amount_cents: int = Field(ge=0, le=MAX_RATE_CENTS)
    unit: RateUnit = Field(description="`quarterHour` bills each started 15 minutes.")


class AgeBand(ApiModel):
    model_config = ConfigDict(frozen=True)

    min_age: int
    max_age: int | None = Field(description="Inclusive. Null in the last band.")


class PayerRateResponse(Rate):
    payer_id: UUID
    min_age: int


class RateTable(ApiModel):
    age_bands: list[AgeBand]
    rates: list[PayerRateResponse] = Field(description="A missing rate has no item.")


class RateSetRequest(ApiModel):
    payer_id: UUID
    min_age: int | None = Field(None, description="The first age of a band. Null sets every band.")
    rate: Rate | None = Field(description="Null removes the rate.")


class AgeBandAddRequest(ApiModel):
    min_age: BandBoundary


class AgeBandMoveRequest(ApiModel):
    min_age: BandBoundary
    new_min_age: BandBoundary
