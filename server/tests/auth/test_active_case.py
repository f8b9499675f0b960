from datetime import datetime, timedelta

import pytest

from tests.support.live_server import wait_until
from tests.support.responses import receive_close_frame
from tests.support.sign_in import sign_in_tablet
from tidemark.core.clock import get_current_time

BACKGROUND = {"X-Background-Request": "1"}


def format_hours_ago(hours):
    return None if hours is None else (get_current_time() - timedelta(hours=hours)).isoformat()


def get_last_use(user):
    return datetime.fromisoformat(user.get("/devices", headers=BACKGROUND).json()[0]["lastUsedAt"])


@pytest.fixture
def frequent_checks(monkeypatch):
    monkeypatch.setattr("tidemark.auth.sockets.SESSION_CHECK_INTERVAL_SECONDS", 0.01)


def open_stream_during_28_idle_minutes(chart, clock):
    clock.shift(timedelta(minutes=14))
    with chart.user.open_socket(f"{chart.path}/stream") as socket:
        socket.receive_json()
    clock.shift(timedelta(minutes=14))


@pytest.mark.parametrize(
    ("start_hours_ago", "end_hours_ago", "expected_status"),
    [(1, None, 200), (11.5, None, 200), (12, None, 401), (-12, None, 401), (None, None, 401), (2, 1, 401)],
)
def test_stream_is_activity_only_in_the_first_12_hours_of_a_running_case(
    chart, provider, clock, start_hours_ago, end_hours_ago, expected_status
):
    chart.update_fields(anesStart=format_hours_ago(start_hours_ago), anesEnd=format_hours_ago(end_hours_ago))

    open_stream_during_28_idle_minutes(chart, clock)

    assert provider.get("/me").status_code == expected_status


def test_running_case_is_not_activity_on_a_device_without_its_stream(chart, provider, clock):
    tablet = sign_in_tablet(provider)
    chart.update_fields(anesStart=format_hours_ago(1))

    open_stream_during_28_idle_minutes(chart, clock)

    assert tablet.get("/me").status_code == 401


@pytest.mark.usefixtures("frequent_checks")
def test_stream_of_a_running_case_keeps_extending_the_session(chart, provider, clock):
    chart.update_fields(anesStart=format_hours_ago(1))
    with provider.open_socket(f"{chart.path}/stream") as socket:
        socket.receive_json()
        first_use = get_last_use(provider)
        clock.shift(timedelta(minutes=14))
        wait_until(lambda: get_last_use(provider) > first_use)

    clock.shift(timedelta(minutes=14))

    assert provider.get("/me").status_code == 200


@pytest.mark.usefixtures("frequent_checks")
def test_stream_without_a_running_case_closes_when_the_session_expires(chart, provider, clock):
    with provider.open_socket(f"{chart.path}/stream") as socket:
        socket.receive_json()

        clock.shift(timedelta(minutes=16))

        assert receive_close_frame(socket) == (4401, "sessionExpired")
