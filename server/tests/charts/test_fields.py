import pytest

from tests.support.chart_client import ChartClient, build_operation
from tests.support.responses import list_rejection_codes
from tests.support.times import build_time


def test_later_edit_wins_when_it_arrives_last(chart):
    chart.update_fields(edited_at="10:01", asaClass=1)

    chart.update_fields(edited_at="10:02", asaClass=2)

    assert chart.get_chart()["asaClass"] == 2


def test_later_edit_wins_when_it_arrives_first(chart):
    chart.update_fields(edited_at="10:02", asaClass=2)

    chart.update_fields(edited_at="10:01", asaClass=1)

    assert chart.get_chart()["asaClass"] == 2


def test_earlier_edit_still_sets_its_other_fields(chart):
    chart.update_fields(edited_at="10:02", asaClass=2)

    chart.update_fields(edited_at="10:01", asaClass=1, weightKg=21)

    assert chart.get_chart()["weightKg"] == 21


def test_edit_dated_in_the_future_can_be_corrected(chart):
    chart.apply_operations(
        build_operation("updateFields", fields={"asaClass": 1}, editedAt="2199-01-01T00:00:00Z")
    )

    chart.update_fields(asaClass=2)

    assert chart.get_chart()["asaClass"] == 2


def test_null_clears_a_field(chart):
    chart.update_fields(asaClass=2)

    chart.update_fields(asaClass=None)

    assert chart.get_chart()["asaClass"] is None


def test_notes_are_stored_unchanged(chart):
    chart.update_fields(notes='Nguyễn said "ok" 🦷\n\x00\\')

    assert chart.get_chart()["notes"] == 'Nguyễn said "ok" 🦷\n\x00\\'


@pytest.mark.parametrize(
    ("field_name", "first_key", "second_key", "value"),
    [
        ("baseline", "hr", "spo2", 98),
        ("recoveryVitals", "hr", "spo2", 98),
        ("dischargeCriteria", "stable", "hydrated", True),
        ("checklist", "airway", "equipment", {"isDone": True, "omissionReason": ""}),
    ],
)
def test_edits_to_different_keys_of_a_field_merge(chart, field_name, first_key, second_key, value):
    chart.update_fields(edited_at="10:02", **{field_name: {first_key: value}})

    chart.update_fields(edited_at="10:01", **{field_name: {second_key: value}})

    assert chart.get_chart()[field_name] == {first_key: value, second_key: value}


def test_later_edit_of_one_key_wins(chart):
    chart.update_fields(edited_at="10:02", baseline={"hr": 90})

    chart.update_fields(edited_at="10:01", baseline={"hr": 80})

    assert chart.get_chart()["baseline"] == {"hr": 90}


def test_end_before_start_is_rejected(chart):
    assert list_rejection_codes(chart.set_times("10:00", "09:59")) == ["endBeforeStart"]


def test_case_longer_than_24_hours_is_rejected(chart):
    result = chart.update_fields(anesStart=build_time("10:00"), anesEnd="2025-01-11T10:01:00Z")

    assert list_rejection_codes(result) == ["caseTooLong"]


def test_case_can_cross_midnight(chart):
    chart.update_fields(anesStart=build_time("23:30"), anesEnd="2025-01-11T00:45:00Z")

    assert chart.get_chart()["anesEnd"] == "2025-01-11T00:45:00Z"


@pytest.mark.parametrize(
    ("status", "expected_status"), [("confirmed", "inProgress"), ("cancelled", "cancelled")]
)
def test_start_advances_an_appointment_unless_cancelled(practice, provider, status, expected_status):
    chart = ChartClient.open_new(practice, status=status)

    chart.set_times("10:00")

    assert provider.get(f"/appointments/{chart.id}").json()["status"] == expected_status


def test_null_checklist_clears_every_answer(chart):
    chart.update_fields(checklist={"allergies": {"isDone": True}})

    chart.update_fields(checklist=None)

    assert set(chart.get_chart()["checklist"].values()) == {None}
