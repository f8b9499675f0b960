"""The chart is sent at 10:50, while its kit has been offline since 10:20."""

import pytest

from tests.support.addenda import finish_chart, get_addenda, list_reminder_ids, sign_addendum
from tests.support.chart_client import ChartClient
from tests.support.kit_client import list_values, purge_readings
from tests.support.responses import get_problem
from tests.support.times import build_time


@pytest.fixture(autouse=True)
def send_chart(time_machine, connected_kit, chart):
    time_machine.move_to(build_time("10:20"))
    connected_kit.send_signal(72, "10:15", "10:19")
    time_machine.move_to(build_time("10:50"))
    finish_chart(chart)
    time_machine.move_to(build_time("11:00"))


def list_offered_values(chart):
    """Return the lowest and highest offered value of each column after anesthesia end."""
    return {
        cell["column"][11:16]: (cell["monitor"]["lowest"], cell["monitor"]["highest"])
        for cell in get_addenda(chart)["lateEntries"]["readings"]
        if cell["column"] >= build_time("10:30")
    }


def sign_late_readings(chart):
    sign_addendum(chart, lateReadings=get_addenda(chart)["lateEntries"]["readings"]).raise_for_status()


def test_buffered_recovery_is_offered(connected_kit, chart):
    connected_kit.send_signal(72, "10:20", "10:39")

    assert list_offered_values(chart) == {"10:30": (72, 72), "10:35": (72, 72)}


def test_buffered_recovery_leaves_the_sent_chart_unchanged(connected_kit, chart):
    expected_chart = chart.get_chart()

    connected_kit.send_signal(72, "10:20", "10:39")

    assert chart.get_chart() == expected_chart


def test_buffered_recovery_causes_a_reminder(connected_kit, chart):
    connected_kit.send_signal(72, "10:30", "10:34")

    assert list_reminder_ids(chart) == [chart.id]


def test_signal_after_a_gap_is_not_offered(connected_kit, chart):
    connected_kit.send_signal(72, "10:20", "10:34")

    connected_kit.send_signal(110, "10:37", "10:45")

    assert list_offered_values(chart) == {"10:30": (72, 72)}


def test_signal_measured_after_sending_is_not_offered(connected_kit, chart):
    connected_kit.send_signal(72, "10:20", "10:59")

    assert max(list_offered_values(chart)) == "10:45"


def test_readings_of_the_next_charts_session_are_not_offered(practice, connected_kit, chart):
    connected_kit.connect_chart(ChartClient.open_new(practice), "10:35").raise_for_status()

    connected_kit.send_signal(72, "10:20", "10:34")
    connected_kit.send_signal(110, "10:35", "10:45")

    assert list_offered_values(chart) == {"10:30": (72, 72)}


def test_next_chart_can_claim_readings_that_are_only_offered(practice, connected_kit, chart):
    next_chart = ChartClient.open_new(practice)
    connected_kit.send_signal(72, "10:20", "10:34")
    connected_kit.send_signal(110, "10:35", "10:39")

    connected_kit.connect_chart(next_chart, "10:35").raise_for_status()

    assert (list_offered_values(chart), list_values(next_chart)) == ({"10:30": (72, 72)}, [110])


def test_next_chart_cannot_take_signed_recovery_readings(practice, connected_kit, chart):
    connected_kit.send_signal(72, "10:20", "10:39")
    sign_late_readings(chart)

    response = connected_kit.take_over(ChartClient.open_new(practice), "10:35")

    assert get_problem(response) == (409, "readingsSent")


def test_purge_keeps_offered_readings(practice, connected_kit, chart, time_machine):
    connected_kit.send_signal(72, "10:20", "10:34")
    time_machine.move_to(build_time("11:00", "2025-01-20"))

    purge_readings(practice)

    assert list_offered_values(chart) == {"10:30": (72, 72)}


def test_next_chart_can_claim_readings_that_arrived_while_the_addendum_was_written(
    practice, connected_kit, chart
):
    next_chart = ChartClient.open_new(practice)
    connected_kit.send_signal(72, "10:20", "10:34")
    offered_readings = get_addenda(chart)["lateEntries"]["readings"]
    connected_kit.send_signal(110, "10:35", "10:39")
    sign_addendum(chart, lateReadings=offered_readings).raise_for_status()

    connected_kit.connect_chart(next_chart, "10:35").raise_for_status()

    assert list_values(next_chart) == [110]


def test_connects_that_arrive_out_of_order_divide_a_gapless_signal(practice, connected_kit, chart):
    second_chart, third_chart = ChartClient.open_new(practice), ChartClient.open_new(practice)
    connected_kit.send_signal(72, "10:20", "10:34")
    connected_kit.send_signal(110, "10:35", "10:39")
    connected_kit.send_signal(90, "10:40", "10:44")

    connected_kit.connect_chart(third_chart, "10:40").raise_for_status()
    connected_kit.connect_chart(second_chart, "10:35", "10:40").raise_for_status()

    assert list_offered_values(chart) == {"10:30": (72, 72)}
    assert (list_values(second_chart), list_values(third_chart)) == ([110], [90])


def test_start_is_proposed_for_a_signal_that_began_before_sending(practice, connected_kit, chart):
    connected_kit.send_signal(72, "10:20", "10:34")
    connected_kit.send_signal(110, "10:40", "10:59")

    signal = chart.user.get(f"{connected_kit.path}/signal?chartId={ChartClient.open_new(practice).id}").json()

    assert signal["proposedStart"] == build_time("10:40")
