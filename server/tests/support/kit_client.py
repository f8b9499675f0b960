from contextlib import contextmanager

from tests.support.times import build_time


def build_reading(kind, value, measured_at, held=False):
    return {"measuredAt": build_time(measured_at), "kind": kind, "value": value, "held": held}


class KitClient:
    """A new kit at the practice's office. Times are UTC clock times on `CASE_DATE`."""

    def __init__(self, practice):
        kit = practice.create_record("/kits", {"name": "Kit 1", "officeId": practice.office["id"]})
        self.client = practice.client
        self.id = kit["id"]
        self.token = kit["token"]
        self.path = f"/kits/{self.id}"

    def connect_chart(self, chart, started_at):
        return chart.user.post(
            f"{self.path}/connect", {"chartId": chart.id, "startedAt": build_time(started_at)}
        )

    def release_chart(self, chart, ended_at):
        return chart.user.post(f"{self.path}/release", {"chartId": chart.id, "endedAt": build_time(ended_at)})

    @contextmanager
    def open_ingest_socket(self):
        with self.client.websocket_connect(f"{self.path}/ingest") as socket:
            socket.send_json({"token": self.token})
            yield socket

    def send_frame(self, readings, sequence_number=1):
        """Return the server's acknowledgment."""
        with self.open_ingest_socket() as socket:
            socket.send_json({"sequenceNumber": sequence_number, "readings": readings})
            return socket.receive_json()

    def send_reading(self, kind, value, measured_at, held=False):
        return self.send_frame([build_reading(kind, value, measured_at, held)])
