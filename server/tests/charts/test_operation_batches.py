import json

import pytest

from tests.support.chart_client import ChartClient, build_bolus, build_operation
from tests.support.concurrency import run_concurrently
from tests.support.practice import generate_id
from tests.support.responses import get_problem, list_invalid_fields, list_rejection_codes
from tests.support.rows import load_operation_row
from tests.support.times import build_time


def build_dose_operation():
    return build_operation("upsertDrugEntry", entry=build_bolus())


def test_batch_increments_the_version_once(chart):
    result = chart.apply_operations(build_dose_operation(), build_dose_operation())

    assert result == {"version": 2, "rejections": []}


def test_repeated_operation_keeps_the_version(chart):
    operation = build_dose_operation()
    chart.apply_operations(operation)

    assert chart.apply_operations(operation) == {"version": 2, "rejections": []}


def test_operation_repeated_within_a_batch_is_applied_once(chart):
    operation = build_dose_operation()

    chart.apply_operations(operation, operation)

    assert len(chart.get_chart()["drugEntries"]) == 1


def test_operation_repeated_concurrently_is_applied_once(chart):
    operation = build_dose_operation()

    results = run_concurrently(*[lambda: chart.apply_operations(operation)] * 3)

    assert [result["version"] for result in results] == [2, 2, 2]


def test_concurrent_batches_lose_no_edit(chart):
    run_concurrently(lambda: chart.update_fields(asaClass=2), lambda: chart.update_fields(weightKg=21))

    result = chart.get_chart()

    assert (result["asaClass"], result["weightKg"], result["version"]) == (2, 21, 3)


def test_operation_is_stored_with_its_author_and_device(practice, chart):
    assistant = practice.add_user("anesAssistant", device_name="Tablet")
    operation = build_dose_operation()

    ChartClient(assistant, chart.appointment).apply_operations(operation)

    row = load_operation_row(practice, chart, operation)
    assert (str(row.author_id), row.device_name) == (assistant.id, "Tablet")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param({"type": "unknown"}, id="unknown type"),
        pytest.param({"editedAt": "yesterday"}, id="invalid time"),
        pytest.param({"fields": {"state": "sent"}}, id="unknown field"),
        pytest.param({"fields": {"asaClass": 9}}, id="out of range"),
        pytest.param({"fields": {"weightKg": float("nan")}}, id="NaN"),
        pytest.param({"fields": {"asaClass": 10**400}}, id="number overflow"),
        pytest.param({"fields": {"notes": "Calm \ud83d"}}, id="lone surrogate"),
        pytest.param({"fields": {"notes": json.loads("[" * 120 + "]" * 120)}}, id="deep nesting"),
        pytest.param({"fields": {"allergies": [{"substance": "\x1f"}]}}, id="unprintable name"),
    ],
)
def test_malformed_operation_does_not_block_its_batch(provider, chart, content):
    operation = build_operation("updateFields", fields={}) | content
    body = json.dumps({"operations": [operation, build_dose_operation()]})

    response = provider.post(
        f"{chart.path}/operations", content=body, headers={"Content-Type": "application/json"}
    )

    assert response.json() == {
        "version": 2,
        "rejections": [{"operationId": operation["id"], "code": "invalidRequest"}],
    }


def test_malformed_operation_is_stored(practice, chart):
    operation = {"id": generate_id(), "type": "unknown"}

    chart.apply_operations(operation)

    assert load_operation_row(practice, chart, operation).content["rawJson"] == '{"type": "unknown"}'


def test_rejected_operation_does_not_block_its_batch(chart):
    chart.set_times("10:00")

    chart.apply_operations(
        build_operation("updateFields", fields={"anesEnd": build_time("09:00")}), build_dose_operation()
    )

    assert len(chart.get_chart()["drugEntries"]) == 1


def test_rejected_operation_changes_nothing(chart):
    chart.set_times("10:00")
    expected_chart = chart.get_chart()

    chart.update_fields(notes="Calm", anesEnd=build_time("09:00"))

    assert chart.get_chart() == expected_chart


def test_repeated_rejected_operation_gets_its_first_result(chart):
    chart.set_times("10:00")
    operation = build_operation("updateFields", fields={"anesEnd": build_time("09:00")})
    chart.apply_operations(operation)
    chart.set_times("08:00")

    assert list_rejection_codes(chart.apply_operations(operation)) == ["endBeforeStart"]


def test_batch_for_another_patient_is_refused(practice, provider, chart):
    body = {"patientId": practice.create_patient()["id"], "operations": [build_dose_operation()]}

    assert get_problem(provider.post(f"{chart.path}/operations", body)) == (409, "patientMismatch")


def test_batch_of_more_than_500_operations_is_refused(provider, chart):
    response = provider.post(f"{chart.path}/operations", {"operations": [build_dose_operation()] * 501})

    assert list_invalid_fields(response) == ["operations"]
