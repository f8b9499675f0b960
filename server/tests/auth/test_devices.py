from datetime import timedelta

import pytest

from tests.support.responses import get_problem, receive_close_frame
from tests.support.rows import update_row
from tests.support.sign_in import sign_in_tablet
from tidemark.auth.models import Device
from tidemark.core.clock import get_current_time


def list_device_names(user):
    return [device["name"] for device in user.get("/devices").json()]


@pytest.fixture
def tablet(provider):
    return sign_in_tablet(provider)


@pytest.fixture
def tablet_id(tablet):
    return next(device["id"] for device in tablet.get("/devices").json() if device["isCurrent"])


@pytest.mark.usefixtures("tablet")
def test_list_marks_the_current_device(provider):
    devices = provider.get("/devices").json()

    assert {device["name"]: device["isCurrent"] for device in devices} == {
        "Tablet": False,
        "Test phone": True,
    }


@pytest.mark.usefixtures("tablet")
def test_list_starts_with_the_most_recently_used_device(provider, clock):
    clock.shift(timedelta(minutes=1))

    assert list_device_names(provider) == ["Test phone", "Tablet"]


def test_list_omits_the_devices_of_other_users(practice, provider):
    practice.add_user("admin", device_name="Front desk")

    assert list_device_names(provider) == ["Test phone"]


def test_list_omits_a_revoked_device(provider, tablet_id):
    provider.delete(f"/devices/{tablet_id}")

    assert list_device_names(provider) == ["Test phone"]


def test_list_omits_an_expired_device(practice, provider, tablet_id):
    update_row(practice, Device, tablet_id, last_used_at=get_current_time() - timedelta(days=31))

    assert list_device_names(provider) == ["Test phone"]


def test_revocation_ends_the_session(provider, tablet, tablet_id):
    provider.delete(f"/devices/{tablet_id}")

    assert get_problem(tablet.get("/me")) == (401, "deviceRevoked")


def test_revocation_closes_an_open_stream(chart, provider, tablet, tablet_id):
    with tablet.open_socket(f"{chart.path}/stream") as socket:
        socket.receive_json()

        provider.delete(f"/devices/{tablet_id}")

        assert receive_close_frame(socket) == (4401, "deviceRevoked")


def test_revocation_keeps_the_streams_of_other_devices_open(chart, provider, tablet_id):
    with provider.open_socket(f"{chart.path}/stream") as socket:
        socket.receive_json()
        provider.delete(f"/devices/{tablet_id}")

        chart.set_times("10:00")

        assert socket.receive_json()["version"] == 2


def test_revocation_can_be_repeated(provider, tablet_id):
    provider.delete(f"/devices/{tablet_id}")

    assert provider.delete(f"/devices/{tablet_id}").status_code == 204


def test_device_of_another_user_is_not_found(practice, tablet_id):
    assert get_problem(practice.add_user("admin").delete(f"/devices/{tablet_id}")) == (404, "notFound")
