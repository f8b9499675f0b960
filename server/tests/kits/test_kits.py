from tests.support.chart_client import ChartClient
from tests.support.concurrency import run_concurrently
from tests.support.kit_client import KitClient, build_reading
from tests.support.practice import generate_id
from tests.support.responses import get_problem, list_invalid_fields, receive_close_frame
from tests.support.times import build_time


def reissue_token(practice, kit):
    return practice.create_record(
        "/kits", {"id": kit.id, "name": "Kit 1", "officeId": practice.office["id"]}
    )["token"]


def test_repeated_create_issues_a_valid_token(practice, kit):
    kit.token = reissue_token(practice, kit)

    assert kit.send_frame([])["ackSequenceNumber"] == 1


def test_repeated_create_does_not_restore_a_revoked_kit(practice, provider, kit):
    provider.delete(f"{kit.path}/token")

    response = provider.post("/kits", {"id": kit.id, "name": "Kit 1", "officeId": practice.office["id"]})

    assert get_problem(response) == (409, "kitRevoked")


def test_concurrent_creates_of_one_kit_all_succeed(practice, provider):
    fields = {"id": generate_id(), "name": "Kit 1", "officeId": practice.office["id"]}

    responses = run_concurrently(*[lambda: provider.post("/kits", fields)] * 3)

    assert [response.status_code for response in responses] == [201, 201, 201]


def test_replaced_token_closes_an_open_ingest_socket(practice, kit):
    heartbeat = {"sequenceNumber": 1, "readings": []}
    with kit.open_ingest_socket() as socket:
        socket.send_json(heartbeat)
        socket.receive_json()

        reissue_token(practice, kit)
        socket.send_json(heartbeat)

        assert receive_close_frame(socket) == (4401, "unauthenticated")


def test_kit_id_with_a_trailing_space_is_refused(provider, kit, chart):
    response = provider.post(f"{kit.path}%20/connect", {"chartId": chart.id})

    assert list_invalid_fields(response) == ["kit_id"]


def test_late_reading_keeps_the_last_reading_time(provider, kit):
    kit.send_reading("hr", 80, measured_at="10:08")

    kit.send_reading("hr", 72, measured_at="10:06")

    assert provider.get("/kits").json()[0]["lastReadingAt"] == build_time("10:08")


def test_concurrent_frames_of_two_kits_fill_their_own_charts(practice, connected_kit, chart):
    other_kit, other_chart = KitClient(practice), ChartClient.open_new(practice)
    other_kit.connect_chart(other_chart, started_at="09:58")

    run_concurrently(
        lambda: connected_kit.send_reading("hr", 72, measured_at="10:01"),
        lambda: other_kit.send_reading("hr", 110, measured_at="10:01"),
    )

    assert [item.get_cell("hr", column="10:00")["value"] for item in (chart, other_chart)] == [72, 110]


def test_stream_relays_a_reading(provider, kit):
    with provider.open_socket(f"{kit.path}/stream") as socket:
        kit.send_reading("hr", 72, measured_at="09:58:05")

        message = socket.receive_json()

    assert message == {"measuredAt": "2025-01-10T09:58:05Z", "kind": "hr", "value": 72, "held": False}


def test_stream_omits_held_and_implausible_readings(provider, kit):
    with provider.open_socket(f"{kit.path}/stream") as socket:
        kit.send_frame([build_reading("hr", 72, "10:01", held=True), build_reading("temp", 50, "10:01")])
        kit.send_reading("spo2", 98, measured_at="10:02")

        assert socket.receive_json()["kind"] == "spo2"


def test_stream_omits_readings_of_another_kit(practice, provider, kit):
    with provider.open_socket(f"{kit.path}/stream") as socket:
        KitClient(practice).send_reading("hr", 110, measured_at="10:01")
        kit.send_reading("hr", 72, measured_at="10:01")

        assert socket.receive_json()["value"] == 72
