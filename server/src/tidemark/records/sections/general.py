from datetime import datetime

from reportlab.platypus import Flowable

from tidemark.charts.schemas.fields import Allergy
from tidemark.pdf.ages import format_age
from tidemark.pdf.formatting import format_date, format_duration, format_quantity, join_parts
from tidemark.pdf.sections import build_section
from tidemark.pdf.tables import LabeledValue, build_value_grid
from tidemark.pdf.theme import ALERT_STYLE, STRONG_STYLE
from tidemark.records.chart_record import ChartRecord
from tidemark.records.labels import ANESTHESIA_TYPES


def build_general_section(record: ChartRecord) -> list[Flowable]:
    chart, office = record.chart, record.case.office
    grid = build_value_grid(
        _build_patient_row(record),
        [
            _build_chart_allergies(chart.allergies),
            LabeledValue(
                "Allergies in the patient record",
                ", ".join(record.case.patient.allergies),
                style=ALERT_STYLE,
                placeholder="None listed",
            ),
        ],
        [
            LabeledValue("Office", join_parts(office.name, office.address)),
            LabeledValue("Procedure", chart.procedure),
        ],
        [
            LabeledValue("Anesthesia providers", ", ".join(map(record.get_user_name, chart.provider_ids))),
            LabeledValue(
                "Anesthesia assistants", ", ".join(map(record.get_user_name, chart.anes_assistant_ids))
            ),
            LabeledValue("Dentist", chart.dentist),
            LabeledValue("Office assistants", chart.office_assistants),
        ],
        _build_anesthesia_row(record),
    )
    return build_section("General", *grid)


def _build_patient_row(record: ChartRecord) -> list[LabeledValue]:
    chart, patient = record.chart, record.case.patient
    weight = format_quantity(chart.weight_kg, "kg") if chart.weight_kg else None
    return [
        LabeledValue("Date of service", format_date(record.service_date), 2, STRONG_STYLE),
        LabeledValue("Age", format_age(patient.dob, record.service_date)),
        LabeledValue("Sex", patient.sex.capitalize()),
        LabeledValue("Weight", weight, style=STRONG_STYLE),
        LabeledValue("Height", format_quantity(chart.height_cm, "cm") if chart.height_cm else None),
        LabeledValue("Guardian", patient.guardian_name, 2, placeholder="None listed"),
    ]


def _build_anesthesia_row(record: ChartRecord) -> list[LabeledValue]:
    chart = record.chart
    start, end = chart.anes_start, chart.anes_end
    return [
        LabeledValue("Anesthesia type", chart.anesthesia_type and ANESTHESIA_TYPES[chart.anesthesia_type]),
        LabeledValue("Anesthesia start", _format_zoned_time(record, start), style=STRONG_STYLE),
        LabeledValue("Anesthesia end", _format_zoned_time(record, end), style=STRONG_STYLE),
        LabeledValue("Duration", format_duration(end - start) if start and end else None, style=STRONG_STYLE),
    ]


def _build_chart_allergies(allergies: list[Allergy] | None) -> LabeledValue:
    label = "Allergies at pre-op"
    if allergies is None:
        return LabeledValue(label, None)
    if not allergies:
        return LabeledValue(label, "None known")
    descriptions = (
        f"{allergy.substance} ({allergy.reaction})" if allergy.reaction else allergy.substance
        for allergy in allergies
    )
    return LabeledValue(label, ", ".join(descriptions), style=ALERT_STYLE)


def _format_zoned_time(record: ChartRecord, instant: datetime | None) -> str | None:
    if instant is None:
        return None
    return f"{record.format_time(instant)} {instant.astimezone(record.zone):%Z}"
