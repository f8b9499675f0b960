from datetime import UTC, datetime, timedelta

import pytest

from dev.fakes.kit import FakeKitConfig
from dev.fakes.vitals_script import VitalsScript
from tests.support.live_server import run_live_server, wait_until
from tidemark.core.clock import get_current_time


@pytest.fixture
def kit_config(connected_kit):
    started_at = get_current_time() - timedelta(minutes=20)
    return FakeKitConfig(kit_id=connected_kit.id, token=connected_kit.token, started_at=started_at)


@pytest.fixture
def fake_kit_path(client, kit_config):
    client.post("/dev/fake-kits", json=kit_config.model_dump(mode="json")).raise_for_status()
    path = f"/dev/fake-kits/{kit_config.kit_id}"
    yield path
    client.delete(path).raise_for_status()


def list_summaries(chart, kind):
    return [cell["monitor"] for cell in chart.get_chart()["vitalReadings"] if cell["kind"] == kind]


@pytest.mark.usefixtures("fake_kit_path")
def test_fake_kit_backfills_from_its_start(chart):
    assert list_summaries(chart, "sbp")[0]["highest"] == 103


@pytest.mark.usefixtures("fake_kit_path")
def test_fake_kit_keeps_streaming_after_its_backfill(chart):
    backfill_end = list_summaries(chart, "hr")[-1]["measuredAt"]

    assert wait_until(lambda: list_summaries(chart, "hr")[-1]["measuredAt"] > backfill_end)


def test_fake_kit_that_starts_with_the_server_connects(database_url, file_directory, kit_config, chart):
    with run_live_server(database_url, file_directory, [kit_config]):
        summaries = wait_until(lambda: list_summaries(chart, "sbp"))

    assert summaries[0]["highest"] == 103


@pytest.mark.parametrize(("fault", "kind", "value"), [("held", "sbp", 180), ("implausible", "temp", 22.4)])
def test_faulty_reading_is_not_charted(client, fake_kit_path, chart, fault, kind, value):
    client.post(f"{fake_kit_path}/faults", json={"fault": fault}).raise_for_status()

    assert [item for item in list_summaries(chart, kind) if item["lowest"] <= value <= item["highest"]] == []


def test_stopped_fake_kit_is_not_found(client, fake_kit_path):
    client.delete(fake_kit_path)

    assert client.post(f"{fake_kit_path}/faults", json={"fault": "late"}).status_code == 404


def test_fake_kit_with_a_wrong_token_is_refused(client, kit):
    assert client.post("/dev/fake-kits", json={"kitId": kit.id, "token": "wrong"}).status_code == 401


def test_cuff_pressure_is_held_between_three_minute_cycles():
    script = VitalsScript(datetime(2025, 1, 10, tzinfo=UTC))

    measured_seconds = [
        second
        for second in range(400)
        for reading in script.build_readings(second)
        if reading.kind == "sbp" and not reading.held
    ]

    assert measured_seconds == [0, 180, 360]
