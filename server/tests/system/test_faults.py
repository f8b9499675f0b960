"""`FAULT_SEED` picks the order of the faults, the steps that they span and the responses that are lost."""

import os
from contextlib import ExitStack, contextmanager
from random import Random

import pytest

from tests.support.kit_client import list_sessions, list_values
from tests.support.live_server import wait_until
from tests.support.processes import KitProcess
from tests.system.case_day import CaseDay
from tests.system.device import Device

# With the default, three outages span the end of one case and the start of the next.
SEED = os.environ.get("FAULT_SEED", "6")
EXPECTED_VALUES = [
    [60, 61, 62, 63, 64, 65],
    [70, 71, 72, 73, 74, 75],
    [80, 81, 82, 83, 84, 85],
    [90, 91, 92, 93, 94, 95],
    [100, 101, 102, 103, 104, 105],
]


@pytest.fixture
def kit_process(kit, server, tmp_path):
    with KitProcess(tmp_path, kit, server.url) as process:
        yield process


@pytest.fixture
def devices(practice):
    with (
        Device(practice.provider, Random(f"{SEED} provider")) as provider_device,
        Device(practice.add_user("anesAssistant"), Random(f"{SEED} assistant")) as assistant_device,
    ):
        yield provider_device, assistant_device


@contextmanager
def kill_processes(*processes):
    with ExitStack() as stack:
        for process in processes:
            stack.enter_context(process.kill_temporarily())
        yield


@contextmanager
def kill_kit_before_acknowledgment(kit_process, server):
    """The server commits the kit's last frame after the kit has died, so the kit sends it again."""
    with server.suspend_temporarily():
        yield
        kit_process.stop_process()
    kit_process.start_process()


def wait_for_delivery(devices, kit_process):
    for device in devices:
        wait_until(device.is_outbox_empty)
    wait_until(kit_process.is_buffer_empty)


def list_doses(chart):
    return sorted(entry["amount"] for entry in chart.get_chart()["drugEntries"])


def list_notes(chart):
    return sorted(int(event["note"]) for event in chart.get_chart()["events"])


def list_history_ids(chart):
    return sorted(item["id"] for item in chart.user.get(f"{chart.path}/history").json()["items"])


def test_day_of_faults_loses_doubles_and_misassigns_nothing(
    practice, kit, kit_process, devices, server, mysql, redis
):
    random = Random(SEED)
    day = CaseDay(practice, kit, kit_process, *devices)
    faults = [
        kill_processes(server),
        kill_processes(mysql),
        kill_processes(redis),
        kill_processes(server, mysql, redis),
        kill_kit_before_acknowledgment(kit_process, server),
    ]
    random.shuffle(faults)

    for fault in faults:
        # Each fault interrupts clients that have reconnected and have requests in flight.
        day.run_steps(1)
        wait_for_delivery(devices, kit_process)
        day.run_steps(1)
        with fault:
            day.run_steps(random.randint(2, 4))
    day.run_steps()
    wait_for_delivery(devices, kit_process)

    assert [list_values(chart) for chart in day.charts] == EXPECTED_VALUES
    assert [list_doses(chart) for chart in day.charts] == EXPECTED_VALUES
    assert [list_notes(chart) for chart in day.charts] == EXPECTED_VALUES
    assert [len(list_sessions(chart)) for chart in day.charts] == [1, 1, 1, 1, 1]
    assert kit.count_stored_rows() == 30
    for chart in day.charts:
        assert list_history_ids(chart) == sorted(day.operation_ids_by_chart[chart.id])
    assert all(device.lost_response_count > 0 for device in devices)
