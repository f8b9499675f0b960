import pytest

from tests.support.chart_client import ChartClient
from tests.support.times import build_time


@pytest.fixture
def socket(provider, chart):
    """The chart's stream, after its initial message."""
    with provider.open_socket(f"{chart.path}/stream") as socket:
        socket.receive_json()
        yield socket


def test_stream_opens_with_the_current_version(provider, chart):
    chart.add_drug()

    with provider.open_socket(f"{chart.path}/stream") as socket:
        assert socket.receive_json() == {"type": "version", "version": 2, "monitorRevision": 1}


def test_edit_from_another_device_publishes_the_version(practice, chart, socket):
    ChartClient(practice.add_user("anesAssistant"), chart.appointment).add_drug()

    assert socket.receive_json() == {"type": "version", "version": 2, "monitorRevision": 1}


def test_connecting_a_kit_publishes_the_monitor_revision(kit, chart, socket):
    kit.connect_chart(chart, started_at="09:58")

    assert socket.receive_json() == {"type": "version", "version": 1, "monitorRevision": 2}


def test_reading_publishes_its_cell(connected_kit, socket):
    connected_kit.send_reading("hr", 72, measured_at="10:01")

    monitor = {"value": 72, "measuredAt": build_time("10:01"), "lowest": 72, "highest": 72}
    assert socket.receive_json() == {
        "type": "cells",
        "monitorRevision": 2,
        "cells": [{"column": build_time("10:00"), "kind": "hr", "monitor": monitor}],
    }


def test_published_cell_has_shifted_times(connected_kit, chart, socket):
    chart.apply_operation("shiftTimes", hours=12, anesStart=build_time("22:00"))
    socket.receive_json()

    connected_kit.send_reading("hr", 72, measured_at="10:01")

    [cell] = socket.receive_json()["cells"]
    assert (cell["column"], cell["monitor"]["measuredAt"]) == (build_time("22:00"), build_time("22:01"))


def test_stream_omits_edits_of_another_chart(practice, connected_kit, socket):
    ChartClient.open_new(practice).add_drug()

    connected_kit.send_reading("hr", 72, measured_at="10:01")

    assert socket.receive_json()["type"] == "cells"


def test_send_publishes_the_version(chart, socket):
    chart.set_times("10:00", "10:30")
    socket.receive_json()

    chart.send_chart().raise_for_status()

    assert socket.receive_json()["version"] == 3
