from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ScalarSelect, func, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from tidemark.charts.models import Chart
from tidemark.submissions.models import Addendum
from tidemark.submissions.schemas import BillableTimes


def load_billable_times(db: Session, chart_ids: Collection[UUID]) -> dict[UUID, BillableTimes]:
    """Return each chart's start and end as its addenda corrected them. An id with no chart is omitted."""
    rows = db.execute(
        select(
            Chart.id,
            func.coalesce(_select_last_correction(Addendum.anes_start), Chart.anes_start),
            func.coalesce(_select_last_correction(Addendum.anes_end), Chart.anes_end),
        ).where(Chart.id.in_(chart_ids))
    )
    return {chart_id: BillableTimes(anes_start=start, anes_end=end) for chart_id, start, end in rows}


def _select_last_correction(column: InstrumentedAttribute[datetime | None]) -> ScalarSelect[datetime | None]:
    return (
        select(column)
        .where(Addendum.chart_id == Chart.id, column.is_not(None))
        .order_by(Addendum.number.desc())
        .limit(1)
        .scalar_subquery()
    )
