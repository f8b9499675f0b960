import pytest
import time_machine

from tests.support.kit_client import list_values
from tests.support.times import build_time

EARLY_START = build_time("22:00", "2025-01-09")
LATE_START = build_time("22:00")


@pytest.mark.parametrize(
    ("mistyped_start", "hours", "connected_at"),
    [
        (EARLY_START, 12, EARLY_START),
        (EARLY_START, 12, build_time("07:45")),
        (LATE_START, -12, build_time("07:45")),
    ],
)
def test_session_that_started_long_before_the_corrected_start_ends_with_its_signal(
    kit, chart, mistyped_start, hours, connected_at
):
    chart.update_fields(anesStart=mistyped_start)
    chart.user.post(f"{kit.path}/connect", {"chartId": chart.id, "startedAt": connected_at})
    chart.apply_operation("shiftTimes", hours=hours, anesStart=build_time("10:00"))
    kit.send_signal(72, "10:25", "10:34")
    kit.send_signal(110, "10:44", "10:50")

    chart.update_fields(anesEnd=build_time("10:30"))

    assert list_values(chart) == [72, 72]


def test_signal_long_before_the_corrected_start_does_not_end_the_session(kit, chart):
    kit.connect_chart(chart, "07:45")
    kit.send_signal(90, "07:45", "07:46")
    chart.apply_operation("shiftTimes", hours=12, anesStart=build_time("10:00"))
    kit.send_signal(72, "10:25", "10:34")

    chart.update_fields(anesEnd=build_time("10:30"))

    assert list_values(chart) == [72, 72, 90]


def test_next_chart_can_start_when_the_sent_shifted_case_ended(connected_kit, chart, next_chart):
    with time_machine.travel(build_time("10:10")):
        connected_kit.send_signal(72, "10:00", "10:10")
    chart.set_times("10:00", "10:30")
    chart.apply_operation("shiftTimes", hours=12, anesStart=build_time("22:00"))

    chart.send_chart().raise_for_status()

    assert connected_kit.connect_chart(next_chart, "10:30").status_code == 200
