"""Writes a chart's cells, doses, events and scores. For each entry, the highest stamp wins."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy.orm import Session

from tidemark.charts.models import ChartEntry, EntryType
from tidemark.charts.schemas.operations import (
    DeleteEntryOperation,
    DeleteVitalReadingOperation,
    EntryOperation,
    SetVitalReadingOperation,
)
from tidemark.core.models import JsonObject

ENTRY_TYPE_BY_OPERATION = {
    "upsertDrugEntry": EntryType.DRUG,
    "deleteDrugEntry": EntryType.DRUG,
    "upsertEvent": EntryType.EVENT,
    "deleteEvent": EntryType.EVENT,
    "upsertRecoveryScore": EntryType.RECOVERY_SCORE,
    "deleteRecoveryScore": EntryType.RECOVERY_SCORE,
}


class EntryChange(NamedTuple):
    entry_type: EntryType
    entry_key: str
    content: JsonObject
    is_deleted: bool


def update_entry(db: Session, chart_id: UUID, operation: EntryOperation, stamp: str, author_id: UUID) -> None:
    change = _describe_change(operation)
    entry = db.get(ChartEntry, (chart_id, change.entry_type, change.entry_key))
    if entry is None:
        entry = ChartEntry(chart_id=chart_id, entry_type=change.entry_type, entry_key=change.entry_key)
        db.add(entry)
    elif entry.stamp > stamp:
        return
    entry.content = change.content
    entry.is_deleted = change.is_deleted
    entry.stamp = stamp
    entry.author_id = author_id


def _describe_change(operation: EntryOperation) -> EntryChange:
    if isinstance(operation, SetVitalReadingOperation | DeleteVitalReadingOperation):
        cell = operation.cell
        return EntryChange(
            entry_type=EntryType.MANUAL_CELL if cell.source == "manual" else EntryType.DEFAULT_CELL,
            entry_key=f"{cell.column.isoformat()}/{cell.kind}",
            content=cell.model_dump(mode="json"),
            is_deleted=isinstance(operation, DeleteVitalReadingOperation),
        )
    entry_type = ENTRY_TYPE_BY_OPERATION[operation.type]
    if isinstance(operation, DeleteEntryOperation):
        return EntryChange(entry_type, str(operation.entry_id), content={}, is_deleted=True)
    content = operation.entry.model_dump(mode="json")
    return EntryChange(entry_type, str(operation.entry.id), content, is_deleted=False)
