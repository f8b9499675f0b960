import pytest

from tests.support.responses import list_rejection_codes
from tests.support.times import build_time


def get_heart_rate(chart):
    cell = chart.get_cell("hr", column="10:00")
    return cell["source"], cell["value"]


def clear_heart_rate(chart, edited_at=None):
    chart.apply_operation(
        "deleteVitalReading", edited_at=edited_at, cell={"kind": "hr", "column": build_time("10:00")}
    )


def test_entered_time_is_floored_to_its_column(chart):
    chart.set_cell("hr", "10:04:59.700", value=90)

    assert get_heart_rate(chart) == ("manual", 90)


@pytest.mark.parametrize("flag", ["plus", "sv"])
@pytest.mark.parametrize("kind", ["etco2", "rr"])
def test_etco2_and_respiration_save_plus_and_sv(chart, kind, flag):
    chart.set_cell(kind, "10:00", flag=flag)

    assert chart.get_cell(kind, column="10:00")["flag"] == flag


@pytest.mark.parametrize("kind", ["hr", "sbp", "dbp", "spo2", "temp"])
def test_other_kinds_reject_a_flag(chart, kind):
    assert list_rejection_codes(chart.set_cell(kind, "10:00", flag="sv")) == ["invalidRequest"]


@pytest.mark.parametrize("content", [{"value": "abc"}, {"flag": "abc"}])
def test_etco2_rejects_other_text(chart, content):
    assert list_rejection_codes(chart.set_cell("etco2", "10:00", **content)) == ["invalidRequest"]


def test_manual_value_overrides_a_later_monitor_reading(connected_kit, chart):
    chart.set_cell("hr", "10:00", value=90)

    connected_kit.send_reading("hr", 72, measured_at="10:04")

    assert get_heart_rate(chart) == ("manual", 90)


def test_monitor_reading_overrides_a_default(connected_kit, chart):
    chart.set_cell("hr", "10:00", value=100, source="default")

    connected_kit.send_reading("hr", 72, measured_at="10:01")

    assert get_heart_rate(chart) == ("monitor", 72)


def test_later_default_does_not_override_a_monitor_reading(connected_kit, chart):
    connected_kit.send_reading("hr", 72, measured_at="10:01")

    chart.set_cell("hr", "10:00", value=100, source="default")

    assert get_heart_rate(chart) == ("monitor", 72)


def test_later_default_does_not_override_a_manual_value(chart):
    chart.set_cell("hr", "10:00", value=90)

    chart.set_cell("hr", "10:00", value=100, source="default")

    assert get_heart_rate(chart) == ("manual", 90)


def test_artifact_hides_the_value_and_keeps_the_monitor_reading(connected_kit, chart):
    connected_kit.send_reading("hr", 240, measured_at="10:01")

    chart.set_cell("hr", "10:00", isArtifact=True)

    cell = chart.get_cell("hr", column="10:00")
    assert (cell["isArtifact"], cell["value"], cell["monitor"]["value"]) == (True, None, 240)


def test_clearing_a_manual_value_restores_the_monitor_reading(connected_kit, chart):
    connected_kit.send_reading("hr", 72, measured_at="10:01")
    chart.set_cell("hr", "10:00", value=90)

    clear_heart_rate(chart)

    assert get_heart_rate(chart) == ("monitor", 72)


def test_clearing_a_manual_value_restores_the_default(chart):
    chart.set_cell("hr", "10:00", value=100, source="default")
    chart.set_cell("hr", "10:00", value=90)

    clear_heart_rate(chart)

    assert get_heart_rate(chart) == ("default", 100)


def test_clearing_the_only_value_empties_the_cell(chart):
    chart.set_cell("hr", "10:00", value=90)

    clear_heart_rate(chart)

    assert chart.get_chart()["vitalReadings"] == []


def test_earlier_clear_does_not_remove_a_later_value(chart):
    chart.set_cell("hr", "10:00", value=90)

    clear_heart_rate(chart, edited_at="10:01")

    assert get_heart_rate(chart) == ("manual", 90)


def test_readings_around_midnight_fill_consecutive_columns(connected_kit, chart):
    times = ["2025-01-11T00:00:00Z", "2025-01-10T23:59:59Z"]

    connected_kit.send_frame([{"measuredAt": time, "kind": "hr", "value": 72} for time in times])

    columns = [cell["column"] for cell in chart.get_chart()["vitalReadings"]]
    assert columns == ["2025-01-10T23:55:00Z", "2025-01-11T00:00:00Z"]
