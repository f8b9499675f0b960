from datetime import timedelta

import pytest

from tests.support.responses import receive_close_frame
from tests.support.rows import update_row
from tidemark.accounts.models import User


@pytest.fixture(params=["chart", "kit"])
def stream_path(request):
    return f"{request.getfixturevalue(request.param).path}/stream"


def test_stream_refuses_a_first_message_without_a_token(client, stream_path):
    with client.websocket_connect(stream_path) as socket:
        socket.send_text("text")

        assert receive_close_frame(socket) == (4401, "unauthenticated")


def test_stream_refuses_an_expired_session(provider, stream_path, clock):
    clock.shift(timedelta(minutes=16))

    with provider.open_socket(stream_path) as socket:
        assert receive_close_frame(socket) == (4401, "sessionExpired")


def test_sign_out_closes_an_open_stream(chart, provider):
    with provider.open_socket(f"{chart.path}/stream") as socket:
        socket.receive_json()

        provider.post("/auth/sign-out")

        assert receive_close_frame(socket) == (4401, "deviceRevoked")


@pytest.mark.parametrize(
    ("changes", "expected_frame"),
    [({"isActive": False}, (4401, "deviceRevoked")), ({"role": "officeStaff"}, (4403, "forbidden"))],
)
def test_staff_change_closes_an_open_stream(practice, chart, provider, changes, expected_frame):
    assistant = practice.add_user("anesAssistant")
    with assistant.open_socket(f"{chart.path}/stream") as socket:
        socket.receive_json()

        provider.patch(f"/staff/{assistant.id}", changes).raise_for_status()

        assert receive_close_frame(socket) == expected_frame


def test_periodic_check_closes_the_stream_of_an_inactive_user(practice, chart, provider, monkeypatch):
    monkeypatch.setattr("tidemark.auth.sockets.SESSION_CHECK_INTERVAL_SECONDS", 0.01)
    with provider.open_socket(f"{chart.path}/stream") as socket:
        socket.receive_json()

        update_row(practice, User, provider.id, is_active=False)

        assert receive_close_frame(socket) == (4401, "deviceRevoked")
