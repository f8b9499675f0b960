from datetime import datetime, timedelta

from reportlab.platypus import Flowable

from tidemark.charts.schemas.fields import ChartFields, MealType
from tidemark.pdf.formatting import format_duration, join_parts
from tidemark.pdf.sections import build_section
from tidemark.pdf.tables import LabeledValue, build_value_grid
from tidemark.pdf.theme import ALERT_STYLE, STRONG_STYLE
from tidemark.records.chart_record import ChartRecord
from tidemark.records.labels import MEAL_TYPES, ROMAN_NUMERALS
from tidemark.records.vital_formats import format_vital_values

LIQUID_FASTING_HOURS = 2
MEAL_FASTING_HOURS: dict[MealType, int] = {"breastMilk": 4, "lightMeal": 6, "fattyMeal": 8}


def build_preop_section(record: ChartRecord) -> list[Flowable]:
    chart = record.chart
    solids_label = (
        f"Last solids ({MEAL_TYPES[chart.last_meal_type]})" if chart.last_solids_at else "Last solids"
    )
    omission = chart.baseline_omission_reason and f"Not taken: {chart.baseline_omission_reason}"
    grid = build_value_grid(
        [
            LabeledValue("Physical status", _format_asa_class(chart), style=STRONG_STYLE),
            LabeledValue("History", "Reviewed" if chart.history_reviewed else None),
            LabeledValue("Consent", "Confirmed" if chart.consent_confirmed else None, 2),
            LabeledValue("Medications", chart.medications, 4),
        ],
        [
            _build_fasting(
                record, solids_label, chart.last_solids_at, MEAL_FASTING_HOURS[chart.last_meal_type]
            ),
            _build_fasting(record, "Last clear liquids", chart.last_liquids_at, LIQUID_FASTING_HOURS),
        ],
        [
            LabeledValue("Airway", _format_airway(chart), 2),
            LabeledValue("Heart", chart.heart_exam),
            LabeledValue("Lungs", chart.lung_exam),
        ],
        [LabeledValue("Baseline vitals", join_parts(format_vital_values(chart.baseline), omission))],
        [LabeledValue("Plan", chart.plan)],
    )
    return build_section("Pre-op", *grid)


def _build_fasting(
    record: ChartRecord, label: str, intake_at: datetime | None, guideline_hours: int
) -> LabeledValue:
    intake_time = record.format_time(intake_at)
    if intake_at is None or record.chart.anes_start is None:
        return LabeledValue(label, intake_time)
    if intake_at > record.chart.anes_start:
        return LabeledValue(label, f"{intake_time} · after anesthesia start", style=ALERT_STYLE)
    duration = record.chart.anes_start - intake_at
    summary = f"{intake_time} · fasted {format_duration(duration)} at start"
    if duration < timedelta(hours=guideline_hours):
        return LabeledValue(label, f"{summary} (under the {guideline_hours} h guideline)", style=ALERT_STYLE)
    return LabeledValue(label, f"{summary} (guideline {guideline_hours} h)")


def _format_asa_class(chart: ChartFields) -> str | None:
    if chart.asa_class is None:
        return "Emergency" if chart.asa_emergency else None
    return f"ASA {ROMAN_NUMERALS[chart.asa_class]}{' E' if chart.asa_emergency else ''}"


def _format_airway(chart: ChartFields) -> str:
    return join_parts(
        None if chart.mallampati_class is None else f"Mallampati {ROMAN_NUMERALS[chart.mallampati_class]}",
        None if chart.tonsil_grade is None else f"Tonsils grade {chart.tonsil_grade}",
        chart.airway_exam,
    )
