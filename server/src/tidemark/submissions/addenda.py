"""Signs and lists the addenda of sent charts."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tidemark.accounts.models import User
from tidemark.charts.errors import CaseTooLongError, EndBeforeStartError
from tidemark.charts.field_updates import MAX_CASE_DURATION
from tidemark.charts.models import Chart, ChartState
from tidemark.core.clock import get_current_time
from tidemark.core.queries import insert_once
from tidemark.submissions.billable_times import load_billable_times
from tidemark.submissions.errors import AddendumAlreadySignedError, ChartNotSentError, LateEntriesChangedError
from tidemark.submissions.late_entries import assign_late_recovery, find_late_entries
from tidemark.submissions.models import Addendum
from tidemark.submissions.schemas import (
    AddendumContent,
    AddendumResponse,
    BillableTimes,
    ChartAddenda,
    LateEntries,
)


def list_addenda(db: Session, chart_id: UUID) -> list[AddendumResponse]:
    rows = db.scalars(select(Addendum).where(Addendum.chart_id == chart_id).order_by(Addendum.number))
    return [AddendumResponse.model_validate(row) for row in rows]


def get_chart_addenda(db: Session, chart: Chart) -> ChartAddenda:
    addenda = list_addenda(db, chart.id)
    return ChartAddenda(
        addenda=addenda,
        billable_times=load_billable_times(db, [chart.id])[chart.id],
        late_entries=find_late_entries(db, chart, addenda),
    )


def sign_addendum(db: Session, signer: User, chart: Chart, content: AddendumContent) -> Addendum:
    """Store `content` once. The caller holds the lock of `chart`."""
    addendum = db.get(Addendum, content.id) or _insert_addendum(db, signer, chart, content)
    if addendum.chart_id != chart.id or dict(AddendumContent.model_validate(addendum)) != dict(content):
        raise AddendumAlreadySignedError(f"Addendum with id={content.id} has different content")
    return addendum


def _insert_addendum(db: Session, signer: User, chart: Chart, content: AddendumContent) -> Addendum:
    if chart.state is not ChartState.SENT:
        raise ChartNotSentError(f"Chart with id={chart.id} is a draft")
    existing = get_chart_addenda(db, chart)
    _check_corrected_times(content, existing.billable_times)
    _check_late_entries(content, existing.late_entries)
    if content.late_readings:
        assign_late_recovery(db, chart, content.late_readings)
    addendum = Addendum(
        id=content.id,
        chart_id=chart.id,
        number=len(existing.addenda) + 1,
        text=content.text,
        anes_start=content.anes_start,
        anes_end=content.anes_end,
        late_edits=[edit.model_dump(mode="json") for edit in content.late_edits],
        late_readings=[cell.model_dump(mode="json") for cell in content.late_readings],
        signed_at=get_current_time(),
        signer_id=signer.id,
        signer_name=signer.display_name,
        signer_credentials=signer.credentials,
        signer_license_number=signer.license_number,
    )
    return insert_once(db, addendum, content.id)


def _check_corrected_times(content: AddendumContent, current: BillableTimes) -> None:
    start, end = content.anes_start or current.anes_start, content.anes_end or current.anes_end
    if start and end and end < start:
        raise EndBeforeStartError("The corrected anes_end is before anes_start")
    if start and end and end - start > MAX_CASE_DURATION:
        raise CaseTooLongError(f"The corrected anes_end is more than {MAX_CASE_DURATION} after anes_start")


def _check_late_entries(content: AddendumContent, offered: LateEntries) -> None:
    if not {edit.operation_id for edit in content.late_edits} <= {item.id for item in offered.edits}:
        raise LateEntriesChangedError("late_edits has an operation that is not awaiting an addendum")
    if not all(cell in offered.readings for cell in content.late_readings):
        raise LateEntriesChangedError("late_readings has a cell that differs from the kit's stored readings")
