"""The events and recovery scores of a sample chart."""

from dev.seed.case import Case
from tidemark.charts.schemas.events import EventKind
from tidemark.core.models import JsonObject


def build_event_operations(case: Case) -> list[JsonObject]:
    end_minute = case.duration_minutes
    pediatric_tube_size = 5 if case.weight_kg >= 20 else 4.5
    tube_size = 7 if case.is_adult else pediatric_tube_size
    return [
        _build_event(case, "timeOut", 1),
        _build_event(case, "ivPlaced", 2, iv_gauge=20 if case.is_adult else 22, iv_site="leftHand"),
        _build_event(
            case, "airwayPlaced", 8, airway_device="nasalTube", airway_size=tube_size, attempt_count=1
        ),
        _build_event(case, "throatPackIn", 13),
        _build_event(case, "procedureStart", 18),
        _build_event(case, "procedureEnd", end_minute - 10),
        _build_event(case, "throatPackOut", end_minute - 9),
        _build_event(case, "airwayRemoved", end_minute - 3),
        _build_recovery_score(case, end_minute + 5, is_awake=False),
        _build_recovery_score(case, end_minute + 22, is_awake=True),
    ]


def _build_event(case: Case, kind: EventKind, minute: int, **details: object) -> JsonObject:
    entry = {"id": case.derive_id(kind), "kind": kind, "occurred_at": case.get_time(minute), **details}
    return case.build_operation("upsertEvent", kind, minute, entry=entry)


def _build_recovery_score(case: Case, minute: int, *, is_awake: bool) -> JsonObject:
    key = f"recoveryScore/{is_awake=}"
    entry = {
        "id": case.derive_id(key),
        "scored_at": case.get_time(minute),
        "breathing": 2,
        "circulation": 2,
        **dict.fromkeys(["activity", "consciousness", "oxygenation"], 2 if is_awake else 1),
    }
    return case.build_operation("upsertRecoveryScore", key, minute, entry=entry)
