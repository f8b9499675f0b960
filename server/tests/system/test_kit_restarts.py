from datetime import UTC, datetime

from tests.support.chart_client import ChartClient
from tests.support.hl7_messages import (
    HR,
    SPO2,
    build_cuff_pair,
    build_message,
    build_observation,
    send_messages,
)
from tests.support.kit_client import KitClient
from tests.support.live_server import wait_until
from tests.support.processes import KitProcess

MESSAGE_COUNT = 12


def build_vitals_message(index):
    """Each message has a column of its own, so a lost one changes the grid. Odd ones repeat the cuff."""
    cuff_index = index - index % 2
    return build_message(
        build_observation(HR, 70 + index),
        build_observation(SPO2, 100 - index),
        *build_cuff_pair(110 + cuff_index, 60 + cuff_index, time=format_observation_time(cuff_index)),
        observed_at=format_observation_time(index),
        sent_at=f"{datetime.now(UTC):%Y%m%d%H%M%S}",
    )


def format_observation_time(index):
    return f"2025011010{5 * index + 2:02}00"


class MonitoredCase:
    """A chart with a connected kit, and that kit's process."""

    def __init__(self, practice, server, directory):
        self._chart = ChartClient.open_new(practice)
        self.kit = KitClient(practice)
        self.kit.connect_chart(self._chart, started_at="09:58").raise_for_status()
        self.kit_process = KitProcess(directory, self.kit, server.url)

    def send_vitals(self, indexes):
        segments = send_messages(self.kit_process.port, *map(build_vitals_message, indexes))
        assert set(segments) == {"MSA|AA|MESSAGE7"}

    def get_grid(self):
        return {
            (cell["column"], cell["kind"]): cell["value"] for cell in self._chart.get_chart()["vitalReadings"]
        }


def test_killing_the_kit_and_the_server_gives_the_grid_of_an_undisturbed_run(practice, server, tmp_path):
    undisturbed_case = MonitoredCase(practice, server, tmp_path)
    with undisturbed_case.kit_process:
        undisturbed_case.send_vitals(range(MESSAGE_COUNT))
        wait_until(undisturbed_case.kit_process.is_buffer_empty)

    case = MonitoredCase(practice, server, tmp_path)
    with case.kit_process as kit_process:
        case.send_vitals(range(2))
        wait_until(kit_process.is_buffer_empty)
        # The kit dies with a frame in flight, which the server then commits and the kit sends again.
        with server.suspend_temporarily():
            case.send_vitals(range(2, 5))
            kit_process.stop_process()
        kit_process.start_process()
        case.send_vitals(range(5, 7))
        with server.kill_temporarily():
            case.send_vitals(range(7, 10))
        case.send_vitals(range(10, MESSAGE_COUNT))
        wait_until(kit_process.is_buffer_empty)

    assert case.get_grid() == undisturbed_case.get_grid()
    assert (len(case.get_grid()), case.kit.count_stored_rows()) == (36, 12)
