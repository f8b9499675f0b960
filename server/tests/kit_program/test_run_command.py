import signal
from datetime import UTC, datetime

import pytest
from click.testing import CliRunner

from tests.support.hl7_messages import HR, build_cuff_pair, build_message, build_observation, send_messages
from tests.support.live_server import wait_until
from tests.support.processes import KitProcess
from tidemark_kit.buffer import UptimeReading, open_buffer
from tidemark_kit.cli import main

VALID_MESSAGE = build_message(build_observation(HR, 80))


@pytest.fixture
def kit_process(tmp_path, kit, client):
    """Not started."""
    return KitProcess(tmp_path, kit, client.server_url)


def test_previous_patients_cuff_pressure_is_not_in_the_next_chart(kit_process, kit, chart):
    kit.connect_chart(chart, started_at="10:00")
    message = build_message(
        *build_cuff_pair(120, 80, time="20250110095000"),
        build_observation(HR, 80, time="20250110100100"),
        sent_at=f"{datetime.now(UTC):%Y%m%d%H%M%S}",
    )

    with kit_process:
        send_messages(kit_process.port, message)
        cells = wait_until(lambda: chart.get_chart()["vitalReadings"])

    assert [(cell["kind"], cell["value"]) for cell in cells] == [("hr", 80)]


def test_stream_continues_after_malformed_and_oversized_frames(kit_process):
    oversized_message = build_message("NTE|" + "x" * 1_000_000)

    with kit_process:
        segments = send_messages(kit_process.port, b"noise", oversized_message, VALID_MESSAGE)

    assert segments == ["MSA|AR|", "MSA|AR|MESSAGE7", "MSA|AA|MESSAGE7"]


def test_peer_other_than_the_monitor_is_refused(kit_process):
    kit_process.environment["TIDEMARK_MONITOR_ADDRESS"] = "127.0.0.2"

    with kit_process, pytest.raises(ConnectionError):
        send_messages(kit_process.port, VALID_MESSAGE)


def test_readings_of_an_unchecked_boot_are_reported(kit_process, kit):
    with open_buffer(kit_process.buffer_path, kit.id, "earlier-boot") as buffer:
        buffer.add_readings([UptimeReading(5, "hr", 80), UptimeReading(5, "spo2", 98)], {})

    with kit_process:
        assert "reading_count=2 from an earlier boot will not be charted" in kit_process.read_log()


def test_sigterm_exits_with_code_0(kit_process):
    with kit_process:
        kit_process.wait_for_log("Connected to the server")

        assert kit_process.stop_process(signal.SIGTERM) == 0


@pytest.mark.parametrize(
    "variable", ["TIDEMARK_MONITOR_ADDRESS", "TIDEMARK_LISTEN_ADDRESS", "TIDEMARK_SERVER_URL"]
)
def test_address_has_no_default(kit_process, variable):
    result = CliRunner().invoke(main, ["run"], env=kit_process.environment | {variable: None})

    assert result.exit_code == 2
    assert variable in result.stderr


def test_port_in_use_is_reported_in_one_line(kit_process, client):
    options = ["--listen-port", client.base_url.port]

    [line] = CliRunner().invoke(main, ["run", *options], env=kit_process.environment).stderr.splitlines()

    assert line.startswith(f"Error: Cannot listen on 127.0.0.1 port {client.base_url.port}")
