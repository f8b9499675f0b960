from datetime import datetime

import pytest

from tests.support.addenda import finish_chart
from tests.support.kit_client import get_open_session
from tests.support.times import build_time


@pytest.fixture(autouse=True)
def set_clock_to_eleven(time_machine):
    time_machine.move_to(datetime.fromisoformat(build_time("11:00:30")))


def get_signal(kit, chart):
    return chart.user.get(f"{kit.path}/signal", params={"chartId": chart.id}).raise_for_status().json()


def test_start_of_the_current_signal_interval_is_proposed(kit, chart):
    kit.send_signal(72, "10:00", "10:40")
    kit.send_signal(110, "10:43", "11:00")

    assert get_signal(kit, chart)["proposedStart"] == build_time("10:43")


def test_signal_that_has_stopped_is_not_proposed(kit, chart):
    kit.send_signal(72, "10:00", "10:58")

    assert get_signal(kit, chart) == {"hasSignal": False, "proposedStart": None}


def test_signal_after_a_gap_in_an_open_session_is_proposed(connected_kit, next_chart):
    connected_kit.send_signal(72, "10:00", "10:40")
    connected_kit.send_signal(110, "10:50", "11:00")

    assert get_signal(connected_kit, next_chart)["proposedStart"] == build_time("10:50")


def test_first_signal_of_another_charts_session_is_not_proposed(connected_kit, next_chart):
    connected_kit.send_signal(72, "10:10", "11:00")

    assert get_signal(connected_kit, next_chart) == {"hasSignal": True, "proposedStart": None}


def test_signal_that_continues_from_a_sent_chart_is_not_proposed(connected_kit, chart, next_chart):
    connected_kit.send_signal(72, "10:00", "10:40")
    finish_chart(chart)
    connected_kit.send_signal(110, "10:41", "11:00")

    assert get_signal(connected_kit, next_chart)["proposedStart"] is None


def test_proposal_for_a_connected_chart_stays_within_its_session(connected_kit, chart):
    connected_kit.send_signal(72, "09:00", "11:00")

    assert get_signal(connected_kit, chart)["proposedStart"] == build_time("09:58")


def test_signal_is_not_proposed_while_an_earlier_backlog_is_undelivered(kit, chart):
    kit.send_signal(72, "10:59", "11:00")

    kit.send_frame([], oldestBufferedAt=build_time("10:00"))

    assert get_signal(kit, chart)["proposedStart"] is None


def test_kit_stays_in_use_during_recovery(provider, connected_kit, chart):
    chart.set_times("10:00", "10:30")

    connected_kit.send_signal(72, "10:00", "11:00")

    assert get_open_session(provider)["chartId"] == chart.id
