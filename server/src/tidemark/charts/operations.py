"""Applies batches of edits to a chart."""

import json
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tidemark.accounts.models import User
from tidemark.appointments.models import AppointmentStatus
from tidemark.appointments.service import advance_status
from tidemark.auth.sessions import Actor
from tidemark.charts.entry_updates import update_entry
from tidemark.charts.field_updates import add_time_shift, update_fields
from tidemark.charts.models import Chart, ChartOperation
from tidemark.charts.schemas.chart import TimeShift
from tidemark.charts.schemas.operations import (
    MalformedOperation,
    OperationBatchRequest,
    OperationRejection,
    ReceivedOperation,
    ShiftTimesOperation,
    UpdateFieldsOperation,
)
from tidemark.charts.service import check_draft, check_patient
from tidemark.charts.stamps import build_stamp
from tidemark.charts.stream import publish_version
from tidemark.core.clock import get_current_time
from tidemark.core.errors import DomainError, InvalidRequestError
from tidemark.core.models import JsonObject
from tidemark.core.queries import get_record, lock_record


class BatchResult(NamedTuple):
    chart: Chart
    rejections: list[OperationRejection]
    has_anes_end_changed: bool


def apply_operations(
    db: Session, actor: Actor, chart_id: UUID, request: OperationBatchRequest
) -> BatchResult:
    """Store and apply each operation once. A repeated operation gets its first result again."""
    chart = lock_record(db, Chart, chart_id)
    check_patient(db, chart.patient_id, request.patient_id)
    _check_team_references(db, request.operations)
    was_started = chart.anes_start is not None
    previous_anes_end = chart.anes_end

    rejection_codes = _load_rejection_codes(db, chart_id, [operation.id for operation in request.operations])
    applied_count = 0
    for operation in request.operations:
        if operation.id not in rejection_codes:
            rejection_codes[operation.id] = _store_and_apply(db, actor, chart, operation)
            applied_count += rejection_codes[operation.id] is None

    if applied_count:
        chart.version += 1
        publish_version(db, chart)
    if chart.anes_start is not None and not was_started:
        advance_status(db, chart.id, AppointmentStatus.IN_PROGRESS)
    rejections = [
        OperationRejection(operation_id=operation_id, code=code)
        for operation_id, code in rejection_codes.items()
        if code is not None
    ]
    return BatchResult(chart, rejections, has_anes_end_changed=chart.anes_end != previous_anes_end)


def _check_team_references(db: Session, operations: list[ReceivedOperation]) -> None:
    for operation in operations:
        if isinstance(operation, UpdateFieldsOperation):
            for user_id in [*operation.fields.provider_ids, *operation.fields.anes_assistant_ids]:
                get_record(db, User, user_id)


def _load_rejection_codes(db: Session, chart_id: UUID, operation_ids: list[UUID]) -> dict[UUID, str | None]:
    """Return the stored result of each known operation. None means that it was applied."""
    rows = db.execute(
        select(ChartOperation.id, ChartOperation.rejection_code).where(
            ChartOperation.chart_id == chart_id, ChartOperation.id.in_(operation_ids)
        )
    )
    return {row.id: row.rejection_code for row in rows}


def _store_and_apply(db: Session, actor: Actor, chart: Chart, operation: ReceivedOperation) -> str | None:
    rejection_code = None
    try:
        _apply_operation(db, actor, chart, operation)
    except DomainError as error:
        rejection_code = error.code
    db.add(
        ChartOperation(
            chart_id=chart.id,
            id=operation.id,
            content=_serialize_operation(operation),
            author_id=actor.user.id,
            device_name=actor.device.name,
            received_at=get_current_time(),
            rejection_code=rejection_code,
        )
    )
    return rejection_code


def _serialize_operation(operation: ReceivedOperation) -> JsonObject:
    if isinstance(operation, MalformedOperation):
        # Stored as escaped text, because a JSON column refuses lone surrogates and deep nesting.
        return {"id": str(operation.id), "rawJson": json.dumps(operation.model_extra)}
    return operation.model_dump(mode="json", exclude_unset=True)


def _apply_operation(db: Session, actor: Actor, chart: Chart, operation: ReceivedOperation) -> None:
    if isinstance(operation, MalformedOperation):
        raise InvalidRequestError(f"Operation with id={operation.id} matches no operation schema")
    check_draft(chart)
    stamp = build_stamp(operation)
    if isinstance(operation, UpdateFieldsOperation):
        update_fields(chart, operation.fields, stamp)
    elif isinstance(operation, ShiftTimesOperation):
        add_time_shift(chart, TimeShift.model_validate(operation), stamp)
        chart.monitor_revision += 1
    else:
        update_entry(db, chart.id, operation, stamp, actor.user.id)
