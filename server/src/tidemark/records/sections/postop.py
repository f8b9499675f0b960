from reportlab.platypus import Flowable

from tidemark.charts.schemas.events import ChartedRecoveryScore
from tidemark.pdf.formatting import join_parts
from tidemark.pdf.sections import build_section
from tidemark.pdf.tables import Column, LabeledValue, build_table, build_value_grid
from tidemark.pdf.theme import STRONG_STYLE
from tidemark.records.chart_record import ChartRecord
from tidemark.records.labels import DISCHARGE_CRITERIA
from tidemark.records.vital_formats import format_vital_values

SCORE_COLUMNS = (
    Column("Modified Aldrete score at", 2),
    Column("Activity"),
    Column("Breathing"),
    Column("Circulation"),
    Column("Consciousness", 1.15),
    Column("Oxygenation", 1.15),
    Column("Total", style=STRONG_STYLE),
    Column("Charted by", 1.66),
)
ANSWER_TEXTS = {True: "Yes", False: "No", None: None}


def build_postop_section(record: ChartRecord) -> list[Flowable]:
    chart = record.chart
    grid = build_value_grid(
        [LabeledValue("Recovery vitals", format_vital_values(chart.recovery_vitals))],
        [
            LabeledValue("Pain", None if chart.pain_score is None else f"{chart.pain_score} of 10"),
            LabeledValue("Nausea or vomiting", ANSWER_TEXTS[chart.ponv]),
            LabeledValue("Complications", chart.complications, 3),
        ],
        [
            LabeledValue(label, ANSWER_TEXTS[chart.discharge_criteria.get(criterion)])
            for criterion, label in DISCHARGE_CRITERIA.items()
        ],
        [
            LabeledValue("IV removed", "Yes" if chart.iv_removed else None),
            LabeledValue("Instructions given", "Yes" if chart.instructions_given else None),
            LabeledValue("Discharged", record.format_time(chart.discharged_at), style=STRONG_STYLE),
            LabeledValue("Escort", join_parts(chart.escort_name, chart.escort_relationship), 2),
        ],
    )
    return build_section("Recovery and discharge", *_build_scores(record), *grid)


def _build_scores(record: ChartRecord) -> list[Flowable]:
    rows = [_build_score_row(record, score) for score in record.chart.recovery_scores]
    if not rows:
        return build_value_grid([LabeledValue("Modified Aldrete score", None)])
    return [build_table(SCORE_COLUMNS, rows)]


def _build_score_row(record: ChartRecord, score: ChartedRecoveryScore) -> list[str]:
    items = (score.activity, score.breathing, score.circulation, score.consciousness, score.oxygenation)
    return [
        record.format_time(score.scored_at),
        *map(str, items),
        f"{score.total} of 10",
        record.get_user_name(score.author_id),
    ]
