from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from tidemark.charts.models import ChartState
from tidemark.core.clock import get_current_time
from tidemark.core.schemas import ApiModel, Instant, Name

# Paths use this type too: MySQL ignores trailing spaces, so "a " would select the kit "a".
KitId = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,64}$")]


class KitCreateRequest(ApiModel):
    id: KitId = Field(default_factory=lambda: str(uuid4()))
    name: Name
    office_id: UUID


class KitMoveRequest(ApiModel):
    office_id: UUID


class KitUpdateRequest(ApiModel):
    name: Name | None = None
    office_id: UUID | None = None


class KitTokenResponse(ApiModel):
    id: str
    token: str


class KitChartRequest(ApiModel):
    chart_id: UUID
    patient_id: UUID | None = Field(
        default=None, description="When given, another patient's chart is refused."
    )


class KitConnectRequest(KitChartRequest):
    started_at: Instant = Field(default_factory=get_current_time)
    ended_at: Instant | None = Field(None, description="Set for an interval that is already over.")


class KitTakeoverRequest(KitConnectRequest):
    id: UUID | None = Field(None, description="The new session's id, which identifies a repeated request.")


class KitSessionRequest(ApiModel):
    chart_id: UUID
    started_at: Instant
    ended_at: Instant | None = Field(None, description="Without it, the session's end is unchanged.")


class KitReleaseRequest(KitChartRequest):
    ended_at: Instant = Field(default_factory=get_current_time)


class KitSessionResponse(ApiModel):
    id: UUID
    kit_id: str
    chart_id: UUID
    patient_id: UUID
    started_at: datetime
    ended_at: datetime | None
    owner_user_id: UUID
    device_name: str
    taken_at: datetime | None
    taken_by_id: UUID | None
    taken_by_device_name: str | None


class KitResponse(ApiModel):
    id: str
    name: str
    office_id: UUID
    last_seen_at: datetime | None
    last_reading_at: datetime | None
    oldest_buffered_at: datetime | None
    is_revoked: bool
    open_session: KitSessionResponse | None = None


class KitSignal(ApiModel):
    has_signal: bool
    proposed_start: datetime | None = Field(description="Null when the provider must pick the boundary.")


class TrendPoint(ApiModel):
    measured_at: datetime
    hr: float | None
    spo2: float | None


class TrendSession(KitSessionResponse):
    patient_name: str
    chart_state: ChartState


class KitTrend(ApiModel):
    signal_intervals: list[list[TrendPoint]]
    sessions: list[TrendSession]
