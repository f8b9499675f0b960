"""Joins charted doses with log entries, into one line for each case and controlled drug."""

from collections import defaultdict
from collections.abc import Callable, Iterable, Sequence
from datetime import datetime
from typing import NamedTuple, TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tidemark.appointments.models import Appointment
from tidemark.charts.chart_view import resolve_doses
from tidemark.charts.dose_totals import DoseContext, is_given
from tidemark.charts.field_updates import get_fields
from tidemark.charts.models import Chart, ChartEntry, EntryType
from tidemark.charts.schemas.drugs import DrugEntry
from tidemark.charts.time_shifts import get_time_shifts
from tidemark.core.clock import get_current_time
from tidemark.substances.balance import list_problems, sum_given_doses
from tidemark.substances.drug_history import MAX_TIME, DrugHistory
from tidemark.substances.models import SubstanceRevision
from tidemark.substances.schemas import ControlledDrug, SubstanceLine, SubstanceRevisionResponse

ItemT = TypeVar("ItemT")
KeyT = TypeVar("KeyT")


class ChartedCase(NamedTuple):
    chart: Chart
    appointment: Appointment

    def get_interval(self) -> tuple[datetime, datetime]:
        """Return the times between which the drug list applies to this case."""
        scheduled_start = self.appointment.scheduled_start
        return min(scheduled_start, self.chart.anes_start or MAX_TIME), self.chart.sent_at or MAX_TIME


def load_lines(
    db: Session, history: DrugHistory, cases: Sequence[ChartedCase]
) -> dict[UUID, list[SubstanceLine]]:
    """Return the lines by chart id, in two queries for any number of `cases`."""
    chart_ids = [case.chart.id for case in cases]
    dose_query = select(ChartEntry).where(
        ChartEntry.chart_id.in_(chart_ids), ChartEntry.entry_type == EntryType.DRUG
    )
    revision_query = (
        select(SubstanceRevision)
        .where(SubstanceRevision.chart_id.in_(chart_ids))
        .order_by(SubstanceRevision.version.desc())
    )
    dose_rows = _group_by(db.scalars(dose_query), lambda row: row.chart_id)
    revisions = _group_by(db.scalars(revision_query), lambda row: row.chart_id)
    return {
        case.chart.id: _build_lines(case, history, dose_rows[case.chart.id], revisions[case.chart.id])
        for case in cases
    }


def _build_lines(
    case: ChartedCase, history: DrugHistory, dose_rows: list[ChartEntry], revisions: list[SubstanceRevision]
) -> list[SubstanceLine]:
    fields = get_fields(case.chart)
    # A sent chart's totals never change, even if it has a dose timed after it was sent.
    context = DoseContext(fields.weight_kg, fields.anes_end, now=case.chart.sent_at or get_current_time())
    doses = resolve_doses(dose_rows, fields, get_time_shifts(case.chart))
    given_doses = [dose for dose in doses if is_given(dose, context)]
    doses_by_name = _group_by(given_doses, lambda dose: dose.drug.lower())
    revisions_by_name = _group_by(revisions, lambda revision: revision.drug["name"].lower())

    lines = []
    for name in sorted({*doses_by_name, *revisions_by_name}):
        drug_revisions = revisions_by_name[name]
        drug = (
            ControlledDrug.model_validate(drug_revisions[0].drug)
            if drug_revisions
            else history.find_controlled_drug(name, *case.get_interval())
        )
        if drug is not None:
            lines.append(_build_line(drug, doses_by_name[name], drug_revisions, context))
    return lines


def _build_line(
    drug: ControlledDrug, doses: Sequence[DrugEntry], rows: list[SubstanceRevision], context: DoseContext
) -> SubstanceLine:
    if doses and doses[0].concentration_mg_per_ml is not None:
        drug = drug.model_copy(update={"concentration_mg_per_ml": doses[0].concentration_mg_per_ml})
    given = sum_given_doses(doses, drug.unit, context)
    revisions = [SubstanceRevisionResponse.model_validate(row) for row in rows]
    problems = list_problems(revisions[0] if revisions else None, given)
    return SubstanceLine(drug=drug, given=given, problems=problems, revisions=revisions)


def _group_by(items: Iterable[ItemT], get_key: Callable[[ItemT], KeyT]) -> defaultdict[KeyT, list[ItemT]]:
    groups: defaultdict[KeyT, list[ItemT]] = defaultdict(list)
    for item in items:
        groups[get_key(item)].append(item)
    return groups
