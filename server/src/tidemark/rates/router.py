from typing import Annotated

from fastapi import Query

from tidemark.auth.access import Coordinator, Database, ProtectedRouter
from tidemark.rates import service
from tidemark.rates.rate_table import load_rate_table
from tidemark.rates.schemas import (
    AgeBandAddRequest,
    AgeBandMoveRequest,
    BandBoundary,
    RateSetRequest,
    RateTable,
)

router = ProtectedRouter(prefix="/rates", tags=["rates"])


@router.get("")
def get_rate_table(actor: Coordinator, db: Database) -> RateTable:
    return load_rate_table(db, actor.user.org_id)


@router.put("")
def set_rate(request: RateSetRequest, actor: Coordinator, db: Database) -> RateTable:
    service.set_rate(db, actor.user.org_id, request)
    return load_rate_table(db, actor.user.org_id)


@router.post("/age-bands")
def add_age_band(request: AgeBandAddRequest, actor: Coordinator, db: Database) -> RateTable:
    service.add_age_band(db, actor.user.org_id, request.min_age)
    return load_rate_table(db, actor.user.org_id)


@router.patch("/age-bands")
def move_age_band(request: AgeBandMoveRequest, actor: Coordinator, db: Database) -> RateTable:
    service.move_age_band(db, actor.user.org_id, request.min_age, request.new_min_age)
    return load_rate_table(db, actor.user.org_id)


@router.delete("/age-bands")
def remove_age_band(
    min_age: Annotated[BandBoundary, Query(alias="minAge")], actor: Coordinator, db: Database
) -> RateTable:
    service.remove_age_band(db, actor.user.org_id, min_age)
    return load_rate_table(db, actor.user.org_id)
