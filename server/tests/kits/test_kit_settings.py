import pytest

from tests.support.kit_client import get_open_session
from tests.support.responses import get_problem, receive_close_frame
from tests.support.times import build_time

TREND_PATH = f"/trend?start={build_time('10:00')}&end={build_time('11:00')}"


def test_kit_is_renamed(provider, kit):
    provider.patch(kit.path, {"name": "Travel kit"}).raise_for_status()

    assert provider.get("/kits").json()[0]["name"] == "Travel kit"


def test_assistant_moves_a_kit_to_another_office(practice, kit):
    assistant, office = practice.add_user("anesAssistant"), practice.create_office(name="Lakeside")

    assistant.post(f"{kit.path}/move", {"officeId": office["id"]}).raise_for_status()

    assert assistant.get("/kits").json()[0]["officeId"] == office["id"]


def test_rotated_token_is_accepted(provider, kit):
    kit.token = provider.post(f"{kit.path}/token").json()["token"]

    assert kit.send_frame([])["ackSequenceNumber"] == 1


@pytest.mark.parametrize("method", ["POST", "DELETE"])
def test_replaced_or_revoked_token_is_refused(provider, kit, method):
    provider.send_request(method, f"{kit.path}/token").raise_for_status()

    with kit.open_ingest_socket() as socket:
        assert receive_close_frame(socket) == (4401, "unauthenticated")


def test_revoked_kit_is_released(provider, connected_kit):
    provider.delete(f"{connected_kit.path}/token")

    assert get_open_session(provider) is None


@pytest.mark.parametrize(
    ("role", "method", "path"), [("anesAssistant", "POST", "/token"), ("officeStaff", "GET", TREND_PATH)]
)
def test_role_without_permission_is_refused(practice, kit, role, method, path):
    assert get_problem(practice.add_user(role).send_request(method, kit.path + path)) == (403, "forbidden")


@pytest.mark.parametrize(("method", "path"), [("POST", "/token"), ("DELETE", "/token"), ("GET", TREND_PATH)])
def test_kit_of_another_organization_is_not_found(other_practice, kit, method, path):
    assert get_problem(other_practice.provider.send_request(method, kit.path + path)) == (404, "notFound")
