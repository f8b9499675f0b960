from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from tidemark.core.clock import get_current_time
from tidemark.core.schemas import ApiModel, Instant, Name

# Paths use this type too: MySQL ignores trailing spaces, so "a " would select the kit "a".
KitId = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,64}$")]


class KitCreateRequest(ApiModel):
    id: KitId = Field(default_factory=lambda: str(uuid4()))
    name: Name
    office_id: UUID


class KitTokenResponse(ApiModel):
    id: str
    token: str


class KitConnectRequest(ApiModel):
    chart_id: UUID
    started_at: Instant = Field(default_factory=get_current_time)


class KitReleaseRequest(ApiModel):
    chart_id: UUID
    ended_at: Instant = Field(default_factory=get_current_time)


class KitSessionResponse(ApiModel):
    id: UUID
    kit_id: str
    chart_id: UUID
    started_at: datetime
    ended_at: datetime | None
    owner_user_id: UUID
    device_name: str


class KitResponse(ApiModel):
    id: str
    name: str
    office_id: UUID
    last_seen_at: datetime | None
    last_reading_at: datetime | None
    open_session: KitSessionResponse | None = None
