from datetime import UTC, datetime, timedelta

import pytest
from click.testing import CliRunner

from dev.listener import bind_listener, get_listener_url
from tests.support.times import build_time
from tidemark_kit.cli import main
from tidemark_kit.errors import KitError
from tidemark_kit.replay import check_no_future_times

RECORDING = "elapsed_seconds,hr,pulse,sbp,dbp,temp\n0,80,,120,80,22\n130,,84,120,80,36.5\n"
PAST_OPTIONS = ["--start", "2025-01-10T03:58:00-06:00", "--speed", "10000"]
NOON = datetime(2025, 1, 10, 12, tzinfo=UTC)


@pytest.fixture
def run_replay(client, connected_kit, tmp_path):
    def run_command(text, *options):
        path = tmp_path / "recording.csv"
        path.write_text(text)
        environment = {
            "TIDEMARK_SERVER_URL": client.server_url,
            "TIDEMARK_KIT_ID": connected_kit.id,
            "TIDEMARK_KIT_TOKEN": connected_kit.token,
        }
        return CliRunner().invoke(
            main, ["replay", str(path), *options], env=environment, catch_exceptions=False
        )

    return run_command


def get_last_seen_time(provider):
    return provider.get("/kits").json()[0]["lastSeenAt"]


def test_replay_fills_the_connected_chart(run_replay, chart):
    run_replay(RECORDING, *PAST_OPTIONS)

    assert {(cell["column"], cell["kind"]): cell["value"] for cell in chart.get_chart()["vitalReadings"]} == {
        (build_time("09:55"), "hr"): 80,
        (build_time("09:55"), "sbp"): 120,
        (build_time("09:55"), "dbp"): 80,
        (build_time("10:00"), "hr"): 84,
        (build_time("10:00"), "temp"): 36.5,
    }


def test_replay_without_a_start_is_charted(run_replay, chart):
    run_replay("elapsed_seconds,hr\n0,80\n")

    assert [cell["value"] for cell in chart.get_chart()["vitalReadings"]] == [80]


def test_malformed_file_sends_nothing(run_replay, provider):
    result = run_replay(f"{RECORDING}132,fast,,,,\n", *PAST_OPTIONS)

    assert result.stderr.startswith("Error: Line 4: hr='fast' is not a number.")
    assert get_last_seen_time(provider) is None


def test_replay_with_future_times_sends_nothing(run_replay, provider):
    result = run_replay(RECORDING, "--speed", "60")

    assert result.stderr.startswith("Error: This replay would send times in the future.")
    assert get_last_seen_time(provider) is None


def test_file_without_readings_is_refused(run_replay):
    assert run_replay("elapsed_seconds,hr\n").stderr == "Error: The file has no readings.\n"


def test_start_without_an_offset_is_refused(run_replay):
    assert (
        "is not a date and time with an offset" in run_replay(RECORDING, "--start", "2025-01-10T09:58").stderr
    )


@pytest.mark.parametrize("speed", ["0", "-1", "nan", "inf"])
def test_invalid_speed_is_refused(run_replay, speed):
    assert "is not a finite number greater than 0" in run_replay(RECORDING, "--speed", speed).stderr


def test_wrong_token_is_reported_in_one_line(run_replay):
    result = run_replay(RECORDING, *PAST_OPTIONS, "--token", "wrong")

    assert (result.exit_code, result.stderr) == (1, "Error: The server rejected the kit id or token.\n")


def test_unreachable_server_is_reported_in_one_line(run_replay):
    with bind_listener("127.0.0.1", 0) as refusing_socket:
        result = run_replay(RECORDING, *PAST_OPTIONS, "--server-url", get_listener_url(refusing_socket))

    [line] = result.stderr.splitlines()
    assert line.startswith("Error: Cannot connect to ws://127.0.0.1:")


@pytest.mark.parametrize(
    ("speed", "latest_start"), [(0.5, "12:00"), (1, "12:00"), (2, "11:30"), (60, "11:01")]
)
def test_future_time_error_names_the_latest_valid_start(speed, latest_start):
    start = datetime.fromisoformat(build_time(latest_start)) + timedelta(seconds=1)

    with pytest.raises(KitError, match=f"use --start 2025-01-10T{latest_start}:00"):
        check_no_future_times(start, timedelta(hours=1), speed, now=NOON)
