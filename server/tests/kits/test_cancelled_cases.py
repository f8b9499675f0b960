import time_machine

from tests.support.kit_client import get_open_session, list_values
from tests.support.times import build_time


def patch_appointment(chart, **fields):
    return chart.user.patch(f"/appointments/{chart.id}", fields)


def test_cancelling_frees_the_kit(provider, connected_kit, chart):
    patch_appointment(chart, status="cancelled").raise_for_status()

    assert get_open_session(provider) is None


def test_cancelled_chart_keeps_only_the_readings_from_before_the_cancellation(connected_kit, chart):
    with time_machine.travel(build_time("10:05")):
        patch_appointment(chart, status="cancelled").raise_for_status()

    connected_kit.send_signal(72, "10:00", "10:04")
    connected_kit.send_signal(110, "10:05", "10:09")

    assert list_values(chart) == [72]


def test_refused_cancellation_keeps_the_kit_connected(provider, connected_kit, chart):
    patch_appointment(chart, status="cancelled", version=7)

    assert get_open_session(provider)["chartId"] == chart.id


def test_new_cancel_reason_keeps_a_reconnected_kit(provider, kit, chart):
    patch_appointment(chart, status="cancelled")
    kit.connect_chart(chart, "10:00")

    patch_appointment(chart, status="cancelled", cancelReason="Laryngospasm").raise_for_status()

    assert get_open_session(provider)["chartId"] == chart.id
