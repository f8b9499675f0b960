"""Reads a chart's stored operations as its edit history."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tidemark.charts.models import ChartOperation
from tidemark.charts.schemas.cells import CellAddress
from tidemark.core.errors import InvalidRequestError
from tidemark.core.models import JsonObject
from tidemark.core.paging import PAGE_SIZE, Page
from tidemark.submissions.schemas import HistoryItem


def list_history(db: Session, chart_id: UUID) -> list[HistoryItem]:
    """Return the edits in the order in which they were made, whenever they were synced."""
    rows = db.scalars(select(ChartOperation).where(ChartOperation.chart_id == chart_id))
    items = [_build_item(row) for row in rows if row.content.get("fields", {}).keys() != {"stage"}]
    items.sort(key=lambda item: (item.edited_at, item.id))

    last_writes: dict[str, JsonObject] = {}
    for item in items:
        if item.operation and (entry_key := _get_entry_key(item.operation)):
            if item.operation.get("isCreateOnly") and entry_key in last_writes:
                continue
            item.replaced_operation = last_writes.get(entry_key)
            last_writes[entry_key] = item.operation
    return items


def get_history_page(db: Session, chart_id: UUID, cursor: UUID | None) -> Page[HistoryItem]:
    """Return the newest edits first. `cursor` is the id of the previous page's last item."""
    items = list_history(db, chart_id)[::-1]
    if cursor is not None:
        item_ids = [item.id for item in items]
        if cursor not in item_ids:
            raise InvalidRequestError(f"cursor={cursor} is not an operation of chart_id={chart_id}")
        items = items[item_ids.index(cursor) + 1 :]
    next_cursor = str(items[PAGE_SIZE - 1].id) if len(items) > PAGE_SIZE else None
    return Page(items=items[:PAGE_SIZE], next_cursor=next_cursor)


def _build_item(row: ChartOperation) -> HistoryItem:
    is_malformed = "type" not in row.content
    return HistoryItem(
        id=row.id,
        author_id=row.author_id,
        device_name=row.device_name,
        edited_at=row.received_at if is_malformed else datetime.fromisoformat(row.content["editedAt"]),
        rejection_code=row.rejection_code,
        operation=None if is_malformed else row.content,
        replaced_operation=None,
    )


def _get_entry_key(operation: JsonObject) -> str | None:
    """Identify the cell, dose, event or score that `operation` writes."""
    if "cell" in operation:
        return CellAddress.model_validate(operation["cell"]).model_dump_json()
    if "entry" in operation:
        return str(operation["entry"]["id"])
    return operation.get("entryId")
