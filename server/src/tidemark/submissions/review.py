"""Lists what a chart lacks. Blockers prevent sending; warnings need an acknowledgment."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.orm import Session

from tidemark.appointments.models import Appointment
from tidemark.charts.chart_view import build_chart_view
from tidemark.charts.models import Chart
from tidemark.charts.schemas.chart import ChartResponse
from tidemark.charts.vitals import COLUMN_DURATION, floor_to_column
from tidemark.core.queries import get_record
from tidemark.intake.service import find_ids_with_intake
from tidemark.kits.delivery import has_undelivered_readings
from tidemark.submissions.schemas import ChartReview, FindingCode, ReviewFinding


@dataclass(frozen=True)
class ReviewContext:
    db: Session
    chart_row: Chart
    chart: ChartResponse


# A rule returns whether its finding applies, or the grid columns to which it applies.
Rule = Callable[[ReviewContext], bool | list[datetime]]

BLOCKER_RULES: dict[FindingCode, Rule] = {
    "noStart": lambda context: not context.chart.anes_start,
    "noEnd": lambda context: not context.chart.anes_end and not context.chart.proposed_anes_end,
    "proposedEnd": lambda context: not context.chart.anes_end and bool(context.chart.proposed_anes_end),
    "unconfirmedDoses": lambda context: not all(dose.is_confirmed for dose in context.chart.drug_entries),
}

WARNING_RULES: dict[FindingCode, Rule] = {
    "throatPackNotRemoved": lambda context: _is_throat_pack_in(context.chart),
    "vitalsGap": lambda context: _find_empty_columns(context.chart),
    "defaultValues": lambda context: _find_default_columns(context.chart),
    "undeliveredReadings": lambda context: has_undelivered_readings(context.db, context.chart_row),
    "noConsent": lambda context: not _has_consent(context),
    "noAnesthesiaType": lambda context: not context.chart.anesthesia_type,
    "noAsaClass": lambda context: not context.chart.asa_class,
    "noFasting": lambda context: not context.chart.last_solids_at or not context.chart.last_liquids_at,
    "noRecoveryScore": lambda context: not context.chart.recovery_scores,
    "noDischarge": lambda context: not context.chart.discharged_at,
}


def review_chart(db: Session, chart: Chart) -> ChartReview:
    context = ReviewContext(db, chart, build_chart_view(db, chart))
    return ChartReview(
        version=chart.version,
        blockers=_apply_rules(BLOCKER_RULES, context),
        warnings=_apply_rules(WARNING_RULES, context),
    )


def _apply_rules(rules: Mapping[FindingCode, Rule], context: ReviewContext) -> list[ReviewFinding]:
    return [
        ReviewFinding(code=code, columns=result if isinstance(result, list) else [])
        for code, rule in rules.items()
        if (result := rule(context))
    ]


def _has_consent(context: ReviewContext) -> bool:
    """A consent is signed in the kiosk, or on paper and then confirmed in Pre-op."""
    appointment = get_record(context.db, Appointment, context.chart.id)
    return context.chart.consent_confirmed or bool(find_ids_with_intake(context.db, [appointment]))


def _is_throat_pack_in(chart: ChartResponse) -> bool:
    """Each pack needs its own removal, at or after its insertion."""
    pack_count = 0
    for event in sorted(chart.events, key=lambda event: (event.occurred_at, event.kind == "throatPackOut")):
        if event.kind == "throatPackIn":
            pack_count += 1
        elif event.kind == "throatPackOut":
            pack_count = max(0, pack_count - 1)
    return pack_count > 0


def _find_default_columns(chart: ChartResponse) -> list[datetime]:
    return sorted({reading.column for reading in chart.vital_readings if reading.source == "default"})


def _find_empty_columns(chart: ChartResponse) -> list[datetime]:
    if chart.anes_start is None or chart.anes_end is None:
        return []
    filled_columns = {reading.column for reading in chart.vital_readings if not reading.is_artifact}
    empty_columns = []
    column = floor_to_column(chart.anes_start)
    while column < chart.anes_end:
        if column not in filled_columns:
            empty_columns.append(column)
        column += COLUMN_DURATION
    return empty_columns
