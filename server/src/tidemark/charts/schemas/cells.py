from datetime import datetime
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, model_validator

from tidemark.charts.vitals import FLAG_KINDS, VitalFlag, VitalKind, floor_to_column, is_plausible
from tidemark.core.schemas import ApiModel, Instant


class CellAddress(ApiModel):
    column: Annotated[Instant, AfterValidator(floor_to_column)]
    kind: VitalKind
    source: Literal["manual", "default"] = "manual"


class EnteredCell(CellAddress):
    """A cell that a person filled: with a number, with a flag, or with an artifact mark."""

    value: float | None = None
    flag: VitalFlag = VitalFlag.NONE
    is_artifact: bool = False

    @model_validator(mode="after")
    def check_content(self) -> Self:
        has_flag = self.flag is not VitalFlag.NONE
        if [self.value is not None, has_flag, self.is_artifact].count(True) != 1:
            raise ValueError("exactly one of value, flag and isArtifact must be set")
        if has_flag and self.kind not in FLAG_KINDS:
            raise ValueError(f"kind={self.kind} does not accept a flag")
        if self.value is not None and not is_plausible(self.kind, self.value):
            raise ValueError(f"value is outside the plausible range of kind={self.kind}")
        return self


class MonitorSummary(ApiModel):
    """The newest reading of one cell, and the range that the newest reading would hide."""

    value: float
    measured_at: datetime
    lowest: float
    highest: float


Summaries = dict[VitalKind, MonitorSummary]


class MonitorCell(ApiModel):
    column: datetime
    kind: VitalKind
    monitor: MonitorSummary


class VitalReading(ApiModel):
    """One resolved cell of the grid."""

    column: datetime
    kind: VitalKind
    source: Literal["monitor", "manual", "default"]
    measured_at: datetime
    value: float | None
    flag: VitalFlag = VitalFlag.NONE
    is_artifact: bool = False
    monitor: MonitorSummary | None = None
