from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from tidemark.core.schemas import ApiModel, Instant, LongText

EventKind = Literal[
    "timeOut",
    "ivPlaced",
    "airwayPlaced",
    "eyesProtected",
    "throatPackIn",
    "throatPackOut",
    "procedureStart",
    "procedureEnd",
    "airwayRemoved",
    "complication",
    "note",
]
IvSite = Literal["leftHand", "rightHand", "leftArm", "rightArm", "leftFoot", "rightFoot"]
AirwayDevice = Literal["nasalTube", "oralTube", "laryngealMask", "nasalAirway", "nasalCannula"]
AldreteItem = Annotated[int, Field(ge=0, le=2)]


class ChartEvent(ApiModel):
    id: UUID
    kind: EventKind
    occurred_at: Instant
    note: LongText = ""
    iv_gauge: Annotated[int, Field(ge=14, le=26)] | None = None
    iv_site: IvSite | None = None
    airway_device: AirwayDevice | None = None
    airway_size: Annotated[float, Field(gt=0, le=40)] | None = None
    attempt_count: Annotated[int, Field(ge=1, le=10)] | None = None


class ChartedEvent(ChartEvent):
    author_id: UUID


class RecoveryScore(ApiModel):
    """A modified Aldrete score."""

    id: UUID
    scored_at: Instant
    activity: AldreteItem
    breathing: AldreteItem
    circulation: AldreteItem
    consciousness: AldreteItem
    oxygenation: AldreteItem

    @property
    def total(self) -> int:
        return self.activity + self.breathing + self.circulation + self.consciousness + self.oxygenation


class ChartedRecoveryScore(RecoveryScore):
    author_id: UUID
