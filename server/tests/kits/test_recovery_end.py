from tests.support.concurrency import run_concurrently
from tests.support.kit_client import get_open_session, get_value_range, list_sessions, list_values
from tests.support.times import build_time


def test_session_charts_recovery_but_not_the_next_patient(connected_kit, chart):
    chart.set_times("10:00", "10:30")
    connected_kit.send_signal(72, "10:25", "10:41")

    connected_kit.send_signal(110, "10:44", "10:50")

    assert list_values(chart) == [72, 72, 72, 72]


def test_gap_of_exactly_two_minutes_does_not_end_the_session(connected_kit, chart):
    chart.set_times("10:00", "10:30")
    connected_kit.send_signal(72, "10:30", "10:34")

    connected_kit.send_signal(80, "10:36", "10:37")

    assert list_values(chart) == [72, 80]


def test_heart_rate_of_zero_does_not_extend_the_signal(connected_kit, chart):
    chart.set_times("10:00", "10:30")
    connected_kit.send_signal(72, "10:30", "10:34")
    connected_kit.send_signal(0, "10:35", "10:39")

    connected_kit.send_signal(110, "10:40", "10:41")

    assert list_values(chart) == [72]


def test_gap_before_anesthesia_end_does_not_end_the_session(connected_kit, chart):
    chart.set_times("10:00", "10:30")
    connected_kit.send_signal(72, "10:00", "10:04")

    connected_kit.send_signal(80, "10:20", "10:24")

    assert list_values(chart) == [72, 80]


def test_signal_that_starts_after_anesthesia_end_is_not_charted(connected_kit, chart):
    chart.set_times("10:00", "10:30")
    connected_kit.send_signal(72, "10:20", "10:24")

    connected_kit.send_signal(110, "10:31", "10:40")

    assert list_values(chart) == [72]


def test_end_entered_late_removes_the_next_patients_readings(connected_kit, chart):
    connected_kit.send_signal(72, "10:25", "10:34")
    connected_kit.send_signal(110, "10:44", "10:50")

    chart.set_times("10:00", "10:30")

    assert list_values(chart) == [72, 72]


def test_cleared_end_reopens_the_session(provider, connected_kit, chart):
    connected_kit.send_signal(72, "10:25", "10:34")
    chart.set_times("10:00", "10:30")

    chart.set_times("10:00", None)

    assert get_open_session(provider)["chartId"] == chart.id


def test_cleared_end_does_not_extend_into_the_next_session(connected_kit, chart, next_chart):
    connected_kit.send_signal(72, "10:25", "10:34")
    chart.set_times("10:00", "10:30")
    connected_kit.connect_chart(next_chart, "10:44").raise_for_status()

    chart.set_times("10:00", None)

    assert list_sessions(chart)[0]["endedAt"] == build_time("10:44")


def test_backlog_fills_the_gap_before_live_readings(connected_kit, chart):
    chart.set_times("10:00", "10:30")
    connected_kit.send_signal(72, "10:30", "10:34")
    connected_kit.send_signal(76, "10:40", "10:44")

    connected_kit.send_signal(74, "10:35", "10:39")

    assert list_values(chart) == [72, 74, 76]


def test_heartbeat_after_the_gap_frees_the_kit(provider, connected_kit, chart):
    chart.set_times("10:00", "10:30")

    connected_kit.send_frame([])

    assert get_open_session(provider) is None


def test_session_of_a_shifted_chart_ends_with_its_signal(connected_kit, chart):
    chart.set_times("10:00", "10:30")
    chart.apply_operation("shiftTimes", hours=12, anesStart=build_time("22:00"))
    connected_kit.send_signal(72, "10:25", "10:34")

    connected_kit.send_signal(110, "10:44", "10:50")

    assert list_values(chart) == [72, 72]


def test_end_concurrent_with_a_frame_excludes_the_next_patient(connected_kit, chart):
    connected_kit.send_signal(72, "10:25", "10:34")

    run_concurrently(
        lambda: chart.set_times("10:00", "10:30"), lambda: connected_kit.send_signal(110, "10:44", "10:50")
    )

    assert get_value_range(chart) == (72, 72)
