"""How vital signs are named, colored and written."""

from collections.abc import Mapping
from typing import NamedTuple

from reportlab.lib.colors import Color, HexColor

from tidemark.charts.schemas.cells import MonitorSummary, VitalReading
from tidemark.charts.vitals import VitalFlag, VitalKind
from tidemark.pdf.formatting import format_number, format_quantity, join_parts
from tidemark.pdf.theme import MUTED_TEXT


class VitalFormat(NamedTuple):
    label: str
    unit: str
    color: Color


VITAL_FORMATS = {
    VitalKind.HR: VitalFormat("HR", "bpm", HexColor("#17803D")),
    VitalKind.SBP: VitalFormat("Systolic", "mmHg", HexColor("#C0302B")),
    VitalKind.DBP: VitalFormat("Diastolic", "mmHg", HexColor("#C0302B")),
    VitalKind.SPO2: VitalFormat("SpO2", "%", HexColor("#1D5BB5")),
    VitalKind.ETCO2: VitalFormat("EtCO2", "mmHg", HexColor("#8A5300")),
    VitalKind.RR: VitalFormat("Resp", "per min", HexColor("#6941C6")),
    VitalKind.TEMP: VitalFormat("Temp", "°C", MUTED_TEXT),
}
FLAG_TEXTS = {VitalFlag.PLUS: "+", VitalFlag.SV: "SV"}
ARTIFACT_TEXT = "Artif."


def format_reading(reading: VitalReading) -> str:
    if reading.is_artifact:
        return ARTIFACT_TEXT
    text = FLAG_TEXTS[reading.flag] if reading.value is None else format_number(reading.value)
    return f"[{text}]" if reading.source == "default" else text


def format_monitor_range(monitor: MonitorSummary) -> str:
    return f"{format_number(monitor.lowest)} to {format_number(monitor.highest)}"


def format_vital_values(values: Mapping[VitalKind, float | None]) -> str:
    return join_parts(
        *(
            f"{vital.label} {format_quantity(value, vital.unit)}"
            for kind, vital in VITAL_FORMATS.items()
            if (value := values.get(kind)) is not None
        )
    )
