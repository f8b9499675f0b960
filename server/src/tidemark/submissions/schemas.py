from datetime import datetime
from typing import Literal

from pydantic import Field

from tidemark.core.schemas import ApiModel

FindingCode = Literal["noStart", "noEnd", "vitalsGap"]


class ReviewFinding(ApiModel):
    code: FindingCode
    columns: list[datetime] = Field(default_factory=list, description="The grid columns concerned.")


class ChartReview(ApiModel):
    version: int
    blockers: list[ReviewFinding]
    warnings: list[ReviewFinding]


class ChartSendRequest(ApiModel):
    version: int
    acknowledge_warnings: bool = False
