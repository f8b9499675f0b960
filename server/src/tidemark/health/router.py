from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from tidemark.core.context import UnscopedDatabase
from tidemark.core.schemas import ApiModel

public_router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"] = "ok"


@public_router.get("/health")
def check_health(db: UnscopedDatabase) -> HealthResponse:
    """Respond with 200 when the database answers, and with 503 otherwise."""
    db.execute(select(1))
    return HealthResponse()
