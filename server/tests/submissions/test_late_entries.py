import pytest

from tests.support.addenda import finish_chart, get_addenda, list_reminder_ids, sign_addendum
from tests.support.chart_client import ChartClient
from tests.support.kit_client import KitClient, build_reading
from tests.support.pdf_text import extract_pdf_pages
from tests.support.responses import get_problem
from tests.support.times import build_time


@pytest.fixture(autouse=True)
def send_chart(connected_kit, chart):
    connected_kit.send_reading("spo2", 98, measured_at="10:04")
    connected_kit.send_reading("temp", 36.666, measured_at="10:04:01.700")
    finish_chart(chart)


def get_late_entries(chart):
    return get_addenda(chart)["lateEntries"]


def sign_late_entries(chart, entries):
    edits = [{"operationId": item["id"], "description": "Propofol 20 mg"} for item in entries["edits"]]
    return sign_addendum(chart, lateEdits=edits, lateReadings=entries["readings"])


def test_signed_readings_are_not_offered(chart):
    assert get_late_entries(chart) == {"edits": [], "readings": []}


def test_late_operation_is_offered(chart):
    dose = chart.add_drug()

    assert [item["operation"]["entry"] for item in get_late_entries(chart)["edits"]] == [dose]


def test_late_reading_that_widens_a_signed_range_is_offered(connected_kit, chart):
    connected_kit.send_reading("spo2", 85, measured_at="10:02")

    [cell] = get_late_entries(chart)["readings"]

    assert (cell["monitor"]["value"], cell["monitor"]["lowest"]) == (98, 85)


def test_reading_after_the_kit_session_is_not_offered(connected_kit, chart):
    connected_kit.send_reading("hr", 80, measured_at="10:50")

    assert get_late_entries(chart)["readings"] == []


def test_late_operation_causes_a_reminder(chart):
    chart.add_drug()

    assert list_reminder_ids(chart) == [chart.id]


def test_late_reading_causes_a_reminder(connected_kit, chart):
    connected_kit.send_reading("hr", 80, measured_at="10:12")

    assert list_reminder_ids(chart) == [chart.id]


def test_addendum_clears_the_reminder(connected_kit, chart):
    chart.add_drug()
    connected_kit.send_reading("hr", 80, measured_at="10:12")

    sign_late_entries(chart, get_late_entries(chart)).raise_for_status()

    assert list_reminder_ids(chart) == []


def test_operation_cannot_be_in_two_addenda(chart):
    chart.add_drug()
    entries = get_late_entries(chart)
    sign_late_entries(chart, entries)

    assert get_problem(sign_late_entries(chart, entries)) == (409, "lateEntriesChanged")


def test_reading_that_changed_since_it_was_offered_is_refused(connected_kit, chart):
    connected_kit.send_reading("hr", 80, measured_at="10:12")
    entries = get_late_entries(chart)
    connected_kit.send_reading("hr", 60, measured_at="10:13")

    assert get_problem(sign_late_entries(chart, entries)) == (409, "lateEntriesChanged")


@pytest.mark.parametrize("expected_text", ["Propofol 20 mg", "HR 10:10 AM 80 bpm"])
def test_export_prints_signed_late_entries(connected_kit, chart, expected_text):
    chart.add_drug()
    connected_kit.send_reading("hr", 80, measured_at="10:12")
    sign_late_entries(chart, get_late_entries(chart))

    assert expected_text in extract_pdf_pages(chart.user.get(f"/exports/chart/{chart.id}").content)[-1]


def test_backlog_older_than_the_signed_readings_causes_a_reminder(practice):
    kit, backlog_chart = KitClient(practice), ChartClient.open_new(practice)
    kit.connect_chart(backlog_chart, "09:58")
    kit.send_frame([build_reading("hr", 72, "10:29")], oldestBufferedAt=build_time("10:12:00.400"))
    finish_chart(backlog_chart)

    kit.send_reading("spo2", 85, measured_at="10:12:00.400")

    assert list_reminder_ids(backlog_chart) == [backlog_chart.id]
