"""The vitals grid of a sample chart."""

from dev.fakes.vitals_script import CUFF_INTERVAL_SECONDS
from dev.seed.case import Case
from dev.seed.charts import apply_due_operations, get_actor
from dev.seed.practice import Practice
from tidemark.charts.monitor_cells import Measurement
from tidemark.charts.vitals import COLUMN_MINUTES, VitalKind
from tidemark.core.models import JsonObject
from tidemark.kits.errors import KitInUseError
from tidemark.kits.readings import store_measurements
from tidemark.kits.schemas import KitConnectRequest, KitReleaseRequest
from tidemark.kits.sessions import connect_kit, release_kit


def seed_vitals(practice: Practice, case: Case, kit_id: str | None) -> None:
    """Fill a finished case's grid from the kit, or with manual values when no kit is available."""
    if kit_id is None:
        _seed_manual_vitals(practice, case)
        return
    try:
        _seed_monitor_vitals(practice, case, kit_id)
    except KitInUseError:
        _seed_manual_vitals(practice, case)


def seed_induction_flags(practice: Practice, case: Case) -> None:
    operations = [_build_cell(case, "etco2", 0, flag="plus"), _build_cell(case, "rr", 0, flag="sv")]
    apply_due_operations(practice, case, operations)


def _seed_monitor_vitals(practice: Practice, case: Case, kit_id: str) -> None:
    chart_id = case.appointment.id
    request = KitConnectRequest(chart_id=chart_id, started_at=case.anes_start)
    connect_kit(practice.db, get_actor(practice, case), kit_id, request)
    duration_seconds = case.duration_minutes * 60
    measurements = [
        Measurement(reading.measured_at, VitalKind(reading.kind), reading.value)
        for second in [*range(0, duration_seconds, CUFF_INTERVAL_SECONDS), duration_seconds - 1]
        for reading in case.vitals_script.build_readings(second)
        if not reading.held
    ]
    store_measurements(practice.db, {kit_id: measurements})
    release_kit(practice.db, kit_id, KitReleaseRequest(chart_id=chart_id, ended_at=case.anes_end))


def _seed_manual_vitals(practice: Practice, case: Case) -> None:
    operations = [
        _build_cell(case, reading.kind, minute, value=reading.value)
        for minute in [*range(0, case.duration_minutes, COLUMN_MINUTES), case.duration_minutes - 1]
        for reading in case.vitals_script.build_readings(minute * 60)
    ]
    apply_due_operations(practice, case, operations)


def _build_cell(case: Case, kind: str, minute: int, **content: object) -> JsonObject:
    cell = {"kind": kind, "column": case.get_time(minute), **content}
    return case.build_operation("setVitalReading", f"{kind}/{minute}", minute, cell=cell)
