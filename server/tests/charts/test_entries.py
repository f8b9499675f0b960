import pytest

from tests.support.chart_client import ChartClient, build_bolus
from tests.support.practice import generate_id
from tests.support.responses import list_rejection_codes
from tests.support.times import build_time

INFUSION = {"type": "infusion", "unit": "mcg/kg/min"}
EVENT = {"id": generate_id(), "kind": "timeOut", "occurredAt": build_time("10:00")}
SCORE = {"id": generate_id(), "scoredAt": build_time("11:00")} | dict.fromkeys(
    ["activity", "breathing", "circulation", "consciousness", "oxygenation"], 2
)

parametrize_entry_types = pytest.mark.parametrize(
    ("type_name", "list_name", "entry"),
    [
        ("DrugEntry", "drugEntries", build_bolus()),
        ("Event", "events", EVENT),
        ("RecoveryScore", "recoveryScores", SCORE),
    ],
)


@parametrize_entry_types
def test_entry_names_its_author(practice, chart, type_name, list_name, entry):
    assistant = practice.add_user("anesAssistant")

    ChartClient(assistant, chart.appointment).apply_operation(f"upsert{type_name}", entry=entry)

    assert [item["authorId"] for item in chart.get_chart()[list_name]] == [assistant.id]


@parametrize_entry_types
def test_delete_removes_an_entry(chart, type_name, list_name, entry):
    chart.apply_operation(f"upsert{type_name}", entry=entry)

    chart.apply_operation(f"delete{type_name}", entryId=entry["id"])

    assert chart.get_chart()[list_name] == []


@parametrize_entry_types
def test_earlier_edit_does_not_restore_a_deleted_entry(chart, type_name, list_name, entry):
    chart.apply_operation(f"delete{type_name}", edited_at="10:02", entryId=entry["id"])

    chart.apply_operation(f"upsert{type_name}", edited_at="10:01", entry=entry)

    assert chart.get_chart()[list_name] == []


@parametrize_entry_types
def test_later_edit_restores_a_deleted_entry(chart, type_name, list_name, entry):
    chart.apply_operation(f"delete{type_name}", edited_at="10:02", entryId=entry["id"])

    chart.apply_operation(f"upsert{type_name}", edited_at="10:03", entry=entry)

    assert len(chart.get_chart()[list_name]) == 1


def test_later_edit_of_a_dose_wins_when_it_arrives_first(chart):
    entry = build_bolus()
    chart.apply_operation("upsertDrugEntry", edited_at="10:02", entry=entry | {"amount": 30})

    chart.apply_operation("upsertDrugEntry", edited_at="10:01", entry=entry | {"amount": 20})

    assert [dose["amount"] for dose in chart.get_chart()["drugEntries"]] == [30]


def test_doses_are_in_time_order_across_midnight(chart):
    chart.add_drug(drug="Ondansetron", start="2025-01-11T00:05:00Z")
    chart.add_drug(drug="Propofol", start="2025-01-10T23:55:00Z")

    assert [dose["drug"] for dose in chart.get_chart()["drugEntries"]] == ["Propofol", "Ondansetron"]


def test_events_are_in_time_order(chart):
    chart.add_event("throatPackOut", "10:30")
    chart.add_event("throatPackIn", "10:05")

    assert [event["kind"] for event in chart.get_chart()["events"]] == ["throatPackIn", "throatPackOut"]


def test_infusion_can_end_after_anesthesia_end(chart):
    chart.set_times("10:00", "10:30")

    chart.add_drug(**INFUSION, endMode="endsAt", end=build_time("10:45"))

    assert chart.get_chart()["drugEntries"][0]["end"] == "2025-01-10T10:45:00Z"


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"amount": 0}, id="zero amount"),
        pytest.param({"amount": None}, id="no amount"),
        pytest.param({"start": None}, id="no start"),
        pytest.param({"unit": "mg/hr"}, id="bolus with a rate unit"),
        pytest.param({"type": "infusion"}, id="infusion with a dose unit"),
        pytest.param(INFUSION | {"endMode": "endsAt"}, id="endsAt without end"),
        pytest.param(INFUSION | {"endMode": "endsAt", "end": build_time("09:00")}, id="end before start"),
    ],
)
def test_inconsistent_dose_is_rejected(chart, fields):
    result = chart.apply_operation("upsertDrugEntry", entry=build_bolus(**fields))

    assert list_rejection_codes(result) == ["invalidRequest"]
