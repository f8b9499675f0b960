import pytest
from starlette.websockets import WebSocketDisconnect

from tests.support.kit_client import build_reading


def send_heart_rates(socket, heart_rates):
    for sequence_number, heart_rate in enumerate(heart_rates):
        reading = build_reading("hr", heart_rate, f"10:01:{sequence_number:02d}")
        socket.send_json({"sequenceNumber": sequence_number, "readings": [reading]})


def receive_sequence_numbers(socket, count):
    return [socket.receive_json()["ackSequenceNumber"] for _ in range(count)]


def test_frames_sent_ahead_are_acknowledged_in_order(kit):
    with kit.open_ingest_socket() as socket:
        send_heart_rates(socket, [72] * 50)

        assert receive_sequence_numbers(socket, 50) == list(range(50))


def test_frames_sent_ahead_are_all_charted(connected_kit, chart):
    with connected_kit.open_ingest_socket() as socket:
        send_heart_rates(socket, [60, 140, 72])
        receive_sequence_numbers(socket, 3)

    monitor = chart.get_cell("hr", column="10:00")["monitor"]

    assert (monitor["lowest"], monitor["highest"], monitor["value"]) == (60, 140, 72)


def test_frames_before_a_malformed_one_are_acknowledged(kit):
    with kit.open_ingest_socket() as socket:
        send_heart_rates(socket, [72, 73])
        socket.send_text("not a frame")

        assert receive_sequence_numbers(socket, 2) == [0, 1]
        with pytest.raises(WebSocketDisconnect):
            socket.receive_json()
