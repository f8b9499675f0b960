"""Edit stamps: strings that order the edits of one value the same way whatever their arrival order."""

from datetime import timedelta

from tidemark.charts.schemas.operations import BaseOperation, UpsertDrugEntryOperation
from tidemark.core.clock import get_current_time

MAX_CLOCK_SKEW = timedelta(minutes=10)


def build_stamp(operation: BaseOperation) -> str:
    """Return a stamp that sorts by priority, then `edited_at`, then id."""
    now = get_current_time()
    # An edit dated far in the future would otherwise defeat every later correction.
    edited_at = now if operation.edited_at > now + MAX_CLOCK_SKEW else operation.edited_at
    is_create_only = isinstance(operation, UpsertDrugEntryOperation) and operation.is_create_only
    priority = 0 if is_create_only else 1
    return f"{priority}/{edited_at:%Y-%m-%dT%H:%M:%S.%f}/{operation.id.hex}"
