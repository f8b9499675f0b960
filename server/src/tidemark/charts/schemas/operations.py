from typing import Annotated, Literal
from uuid import UUID

from pydantic import ConfigDict, Field

from tidemark.charts.schemas.cells import CellAddress, EnteredCell
from tidemark.charts.schemas.drugs import DrugEntry
from tidemark.charts.schemas.events import ChartEvent, RecoveryScore
from tidemark.charts.schemas.fields import ChartFields
from tidemark.core.schemas import ApiModel, Instant

MAX_BATCH_SIZE = 500


class BaseOperation(ApiModel):
    id: UUID
    edited_at: Instant


class UpdateFieldsOperation(BaseOperation):
    type: Literal["updateFields"]
    fields: ChartFields


class ShiftTimesOperation(BaseOperation):
    type: Literal["shiftTimes"]
    hours: Literal[-12, 12]
    anes_start: Instant


class SetVitalReadingOperation(BaseOperation):
    type: Literal["setVitalReading"]
    cell: EnteredCell


class DeleteVitalReadingOperation(BaseOperation):
    type: Literal["deleteVitalReading"]
    cell: CellAddress


class UpsertDrugEntryOperation(BaseOperation):
    type: Literal["upsertDrugEntry"]
    entry: DrugEntry
    is_create_only: bool = Field(
        False, description="Loses to every other edit of the entry. Applying a template sets it."
    )


class UpsertEventOperation(BaseOperation):
    type: Literal["upsertEvent"]
    entry: ChartEvent


class UpsertRecoveryScoreOperation(BaseOperation):
    type: Literal["upsertRecoveryScore"]
    entry: RecoveryScore


class DeleteEntryOperation(BaseOperation):
    type: Literal["deleteDrugEntry", "deleteEvent", "deleteRecoveryScore"]
    entry_id: UUID


EntryOperation = (
    SetVitalReadingOperation
    | DeleteVitalReadingOperation
    | UpsertDrugEntryOperation
    | UpsertEventOperation
    | UpsertRecoveryScoreOperation
    | DeleteEntryOperation
)
Operation = Annotated[
    UpdateFieldsOperation | ShiftTimesOperation | EntryOperation, Field(discriminator="type")
]


class MalformedOperation(ApiModel):
    """Anything else that has an id. It is stored and rejected, and does not fail its batch."""

    model_config = ConfigDict(extra="allow")

    id: UUID


ReceivedOperation = Annotated[Operation | MalformedOperation, Field(union_mode="left_to_right")]


class OperationBatchRequest(ApiModel):
    patient_id: UUID | None = Field(None, description="When given, a chart of another patient is refused.")
    operations: list[ReceivedOperation] = Field(max_length=MAX_BATCH_SIZE)


class OperationRejection(ApiModel):
    operation_id: UUID
    code: str


class OperationBatchResponse(ApiModel):
    version: int
    rejections: list[OperationRejection]
