import pytest

from tests.support.chart_client import build_operation
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_problem, list_rejection_codes
from tests.support.rows import load_operation_row
from tidemark.adapters.file_storage import DirectoryFileStorage
from tidemark.kits.sessions import lock_chart_kits


@pytest.fixture(autouse=True)
def end_case(chart):
    """Leaves the chart at version 2, with a warning for its missing vitals."""
    chart.set_times("10:00", "10:10")


def test_send_signs_the_chart(provider, chart):
    result = chart.send_chart().json()

    assert (result["state"], result["version"], result["sentById"]) == ("sent", 3, provider.id)


def test_send_completes_the_appointment(provider, chart):
    chart.send_chart()

    assert provider.get(f"/appointments/{chart.id}").json()["status"] == "completed"


def test_send_keeps_a_cancelled_appointment_cancelled(provider, chart):
    provider.patch(f"/appointments/{chart.id}", {"status": "cancelled"})

    chart.send_chart().raise_for_status()

    assert provider.get(f"/appointments/{chart.id}").json()["status"] == "cancelled"


def test_stale_version_is_refused(chart):
    chart.add_drug()

    assert get_problem(chart.send_chart(version=2)) == (409, "versionConflict")


@pytest.mark.parametrize("field_name", ["anesStart", "anesEnd"])
def test_missing_time_blocks_sending(chart, field_name):
    chart.update_fields(**{field_name: None})

    assert get_problem(chart.send_chart()) == (422, "chartIncomplete")


def test_unacknowledged_warning_blocks_sending(chart):
    assert get_problem(chart.send_chart(acknowledgeWarnings=False)) == (422, "warningsNotAcknowledged")


def test_repeated_send_returns_the_same_chart(chart):
    expected_chart = chart.send_chart(version=2).raise_for_status().json()

    assert chart.send_chart(version=2).json() == expected_chart


def test_concurrent_sends_sign_once(chart):
    responses = run_concurrently(*[lambda: chart.send_chart(version=2)] * 2)

    assert [response.json()["version"] for response in responses] == [3, 3]


def test_sending_a_sent_chart_with_another_version_is_refused(chart):
    chart.send_chart(version=2)

    assert get_problem(chart.send_chart(version=1)) == (409, "chartSent")


def test_either_a_send_or_its_concurrent_edit_is_refused(connected_kit, chart):
    response, batch_result, _ = run_concurrently(
        lambda: chart.send_chart(version=2),
        lambda: chart.update_fields(notes="Calm"),
        lambda: connected_kit.send_reading("hr", 72, measured_at="10:01"),
    )

    assert (response.status_code, list_rejection_codes(batch_result)) in [(200, ["chartSent"]), (409, [])]


def test_kit_that_connects_during_a_send_causes_a_conflict(kit, chart, monkeypatch):
    def lock_kits_then_connect(db, chart_id):
        kit_ids = lock_chart_kits(db, chart_id)
        kit.connect_chart(chart, started_at="10:00").raise_for_status()
        return kit_ids

    monkeypatch.setattr("tidemark.submissions.service.lock_chart_kits", lock_kits_then_connect)

    assert get_problem(chart.send_chart()) == (409, "versionConflict")


def test_operation_after_send_is_rejected(chart):
    chart.send_chart()

    assert list_rejection_codes(chart.update_fields(notes="Calm")) == ["chartSent"]


def test_operation_after_send_changes_nothing(chart):
    expected_chart = chart.send_chart().json()

    chart.add_drug()

    assert chart.get_chart() == expected_chart


def test_operation_after_send_is_stored(practice, chart):
    chart.send_chart()
    operation = build_operation("updateFields", fields={"notes": "Calm"})

    chart.apply_operations(operation)

    assert load_operation_row(practice, chart, operation).content["fields"] == {"notes": "Calm"}


def test_applied_operation_repeated_after_send_is_not_rejected(chart):
    operation = build_operation("updateFields", fields={"notes": "Calm"})
    chart.apply_operations(operation)
    chart.send_chart()

    assert chart.apply_operations(operation) == {"version": 4, "rejections": []}


def test_storage_failure_leaves_the_chart_a_draft(chart, monkeypatch):
    def raise_disk_error(*_args):
        raise OSError("No space left on device")

    monkeypatch.setattr(DirectoryFileStorage, "write_file", raise_disk_error)

    with pytest.raises(OSError, match="No space left"):
        chart.send_chart()

    assert chart.get_chart()["state"] == "draft"
