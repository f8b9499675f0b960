from datetime import timedelta
from uuid import UUID

import pytest

from tests.support.chart_client import ChartClient
from tests.support.kit_client import build_reading, build_signal, get_value_range, list_values, purge_readings
from tests.support.times import build_time
from tidemark.charts.models import Chart
from tidemark.core.clock import get_current_time
from tidemark.kits.delivery import has_undelivered_readings


def test_readings_buffered_during_a_case_go_to_it_after_a_takeover(connected_kit, chart, next_chart):
    connected_kit.take_over(next_chart, "10:30")
    connected_kit.send_signal(110, "10:30", "10:34")

    connected_kit.send_signal(72, "10:20", "10:24")

    assert (list_values(chart), list_values(next_chart)) == ([72], [110])


def test_three_offline_cases_get_their_own_readings_when_the_kit_reconnects_first(practice, kit):
    first, second, third = charts = [ChartClient.open_new(practice) for _ in range(3)]
    kit.connect_chart(first, "08:00")
    kit.send_signal(70, "08:00", "08:50")
    kit.send_signal(90, "08:58", "09:50")
    kit.send_signal(110, "09:58", "10:50")

    first.set_times("08:00", "08:40")
    kit.release_chart(first, "09:00")
    kit.connect_chart(second, "09:00", "10:00")
    second.set_times("09:00", "09:40")
    kit.connect_chart(third, "10:00")

    assert [get_value_range(chart) for chart in charts] == [(70, 70), (90, 90), (110, 110)]


def test_offline_session_that_ended_before_the_current_one_is_accepted(connected_kit, next_chart):
    assert connected_kit.connect_chart(next_chart, "09:00", "09:45").status_code == 200


def test_resent_cuff_pressure_is_not_in_the_next_patients_chart(kit, chart, next_chart):
    cuff_pressure = [build_reading("sbp", 120, "09:50"), build_reading("dbp", 80, "09:50")]
    kit.connect_chart(chart, "09:00")
    kit.send_frame(cuff_pressure)
    kit.take_over(next_chart, "10:00")

    kit.send_frame([*cuff_pressure, build_reading("hr", 110, "10:01")])

    assert list_values(next_chart) == [110]


def test_case_across_midnight_fills_consecutive_columns(kit, chart):
    start, end = build_time("23:40"), build_time("00:25", date="2025-01-11")
    kit.connect_chart(chart, "23:40")
    chart.update_fields(anesStart=start, anesEnd=end)

    kit.send_frame(build_signal(72, start, end))

    columns = " ".join(cell["column"][11:16] for cell in chart.get_chart()["vitalReadings"])
    assert columns == "23:40 23:45 23:50 23:55 00:00 00:05 00:10 00:15 00:20 00:25"


@pytest.mark.parametrize(
    ("oldest_buffered_at", "expected"),
    [(build_time("10:10"), True), (build_time("10:40"), False), (None, False)],
)
def test_backlog_from_before_the_end_is_undelivered(
    practice, connected_kit, chart, oldest_buffered_at, expected
):
    chart.set_times("10:00", "10:30")
    connected_kit.send_frame([], oldestBufferedAt=build_time("10:00"))

    connected_kit.send_frame([], oldestBufferedAt=oldest_buffered_at)

    with practice.context.session_factory() as db:
        assert has_undelivered_readings(db, db.get(Chart, UUID(chart.id))) is expected


def test_purge_deletes_only_readings_outside_sessions(practice, kit, chart):
    kit.connect_chart(chart, "10:01", "10:02")
    kit.connect_chart(chart, "10:03")
    kit.send_signal(72, "10:00", "10:04")

    purge_readings(practice)

    trend = chart.user.get(
        f"{kit.path}/trend", params={"start": build_time("10:00"), "end": build_time("10:05")}
    )
    [points] = trend.json()["signalIntervals"]
    assert [point["measuredAt"][11:16] for point in points] == ["10:01", "10:03", "10:04"]


@pytest.mark.parametrize(("age_days", "row_count"), [(6, 0), (8, 1)])
def test_purge_keeps_unassigned_readings_for_seven_days(practice, kit, age_days, row_count):
    measured_at = (get_current_time() - timedelta(days=age_days)).isoformat()
    kit.send_frame(build_signal(72, measured_at, measured_at))

    assert purge_readings(practice) == row_count
