"""Each case was charted from 10:00, and a shift moves its start to 22:00."""

import pytest

from tests.support.responses import list_rejection_codes
from tests.support.rows import update_row
from tests.support.times import build_time
from tidemark.charts.models import Chart


@pytest.fixture(autouse=True)
def start_case(chart):
    chart.set_times("10:00", "10:30")


def shift_times(chart, hours=12, anes_start="22:00"):
    return chart.apply_operation("shiftTimes", hours=hours, anesStart=build_time(anes_start))


def list_dose_times(chart):
    return [dose["start"] for dose in chart.get_chart()["drugEntries"]]


def list_cells(chart):
    return [(cell["column"], cell["value"]) for cell in chart.get_chart()["vitalReadings"]]


def test_shift_moves_the_start_and_end(chart):
    shift_times(chart)

    result = chart.get_chart()

    assert (result["anesStart"], result["anesEnd"]) == (build_time("22:00"), build_time("22:30"))


def test_shift_moves_both_ends_of_an_infusion(chart):
    chart.add_drug(type="infusion", unit="mL/hr", endMode="endsAt", end=build_time("12:15"))

    shift_times(chart)

    [infusion] = chart.get_chart()["drugEntries"]
    assert (infusion["start"], infusion["end"]) == ("2025-01-10T22:01:00Z", "2025-01-11T00:15:00Z")


def test_shift_moves_a_template_dose_once(chart):
    chart.add_drug(start=None, offsetMin=5)

    shift_times(chart)

    assert list_dose_times(chart) == [build_time("22:05")]


def test_shift_moves_an_event(chart):
    chart.add_event("ivPlaced", "10:03")

    shift_times(chart)

    assert chart.get_chart()["events"][0]["occurredAt"] == build_time("22:03")


def test_shift_moves_manual_and_monitor_cells(connected_kit, chart):
    connected_kit.send_reading("hr", 72, measured_at="10:01")
    chart.set_cell("hr", "10:05", value=90)

    shift_times(chart)

    assert list_cells(chart) == [(build_time("22:00"), 72), (build_time("22:05"), 90)]


def test_shift_moves_a_dose_that_arrives_later(chart):
    shift_times(chart)

    chart.add_drug(start=build_time("10:10"))

    assert list_dose_times(chart) == [build_time("22:10")]


def test_shift_moves_a_reading_that_arrives_later(connected_kit, chart):
    shift_times(chart)

    connected_kit.send_reading("hr", 72, measured_at="10:01")

    assert chart.get_cell("hr", column="22:00")["measuredAt"] == build_time("22:01")


def test_shift_applies_to_rebuilt_cells(connected_kit, chart):
    connected_kit.send_reading("hr", 72, measured_at="10:01")
    shift_times(chart)

    connected_kit.release_chart(chart, ended_at="10:30").raise_for_status()

    assert list_cells(chart) == [(build_time("22:00"), 72)]


def test_shift_does_not_move_a_dose_near_the_new_start(chart):
    chart.add_drug(start=build_time("22:10"))

    shift_times(chart)

    assert list_dose_times(chart) == [build_time("22:10")]


def test_shifted_cell_can_be_corrected(chart):
    chart.set_cell("hr", "10:05", value=90)
    shift_times(chart)

    chart.set_cell("hr", "22:05", value=95)

    assert list_cells(chart) == [(build_time("22:05"), 95)]


def test_shifted_cell_can_be_cleared(chart):
    chart.set_cell("hr", "10:05", value=90)
    shift_times(chart)

    chart.apply_operation("deleteVitalReading", cell={"kind": "hr", "column": build_time("22:05")})

    assert list_cells(chart) == []


def test_same_shift_from_two_devices_moves_a_dose_once(chart):
    chart.add_drug(start=build_time("10:10"))
    shift_times(chart)

    shift_times(chart)

    assert list_dose_times(chart) == [build_time("22:10")]


def test_opposite_shift_restores_the_original_time(chart):
    chart.add_drug(start=build_time("10:10"))
    shift_times(chart)

    shift_times(chart, hours=-12, anes_start="10:00")

    assert list_dose_times(chart) == [build_time("10:10")]


def test_changing_the_start_without_a_shift_moves_no_dose(chart):
    chart.add_drug(start=build_time("10:10"))

    chart.set_times("22:00")

    assert list_dose_times(chart) == [build_time("10:10")]


def test_shift_of_other_than_12_hours_is_rejected(chart):
    assert list_rejection_codes(shift_times(chart, hours=6, anes_start="16:00")) == ["invalidRequest"]


def test_shift_stops_at_the_last_valid_time(chart):
    chart.update_fields(anesEnd=None, dischargedAt="2200-12-31T13:00:00Z")

    chart.apply_operation("shiftTimes", hours=12, anesStart="2200-12-31T23:00:00Z")

    assert chart.get_chart()["dischargedAt"] == "2200-12-31T23:59:59.999999Z"


def test_end_is_not_shifted_after_the_start_was_set_back(chart):
    shift_times(chart)

    chart.set_times("10:00", "11:15")

    assert chart.get_chart()["anesEnd"] == build_time("11:15")


@pytest.mark.parametrize("dose_time", ["10:10", "22:10"])
def test_setting_the_start_back_moves_a_dose_back(chart, dose_time):
    shift_times(chart)
    chart.add_drug(start=build_time(dose_time))

    chart.update_fields(anesStart=build_time("10:00"))

    assert list_dose_times(chart) == [build_time("10:10")]


def test_setting_the_start_back_moves_a_reading_back(connected_kit, chart):
    connected_kit.send_reading("hr", 72, measured_at="10:01")
    shift_times(chart)

    chart.update_fields(anesStart=build_time("10:00"))

    assert list_cells(chart) == [(build_time("10:00"), 72)]


def test_setting_the_start_back_invalidates_streamed_cells(chart):
    shift_times(chart)
    shifted_revision = chart.get_chart()["monitorRevision"]

    chart.update_fields(anesStart=build_time("10:00"))

    assert chart.get_chart()["monitorRevision"] == shifted_revision + 1


def test_dose_entered_after_the_start_was_set_back_keeps_its_time(chart):
    shift_times(chart)
    chart.update_fields(anesStart=build_time("10:00"))

    chart.add_drug(start=build_time("07:00"))

    assert list_dose_times(chart) == [build_time("07:00")]


def test_stored_shift_that_is_not_aligned_does_not_move_the_end(practice, chart):
    update_row(practice, Chart, chart.id, time_shifts=[{"hours": 12, "anesStart": build_time("22:00")}])

    assert chart.get_chart()["anesEnd"] == build_time("10:30")
