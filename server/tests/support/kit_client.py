from contextlib import contextmanager
from datetime import datetime, timedelta

from sqlalchemy import func, select

from tests.support.times import build_time
from tidemark.core.database import scope_to_organization
from tidemark.kits.models import KitReading
from tidemark.kits.retention import purge_unassigned_readings


def build_reading(kind, value, measured_at, held=False):
    return {"measuredAt": build_time(measured_at), "kind": kind, "value": value, "held": held}


def build_signal(heart_rate, start, end):
    """Return one HR reading a minute, from the ISO time `start` to `end` inclusive."""
    first_time, minute = datetime.fromisoformat(start), timedelta(minutes=1)
    minute_count = (datetime.fromisoformat(end) - first_time) // minute
    return [
        {"measuredAt": (first_time + index * minute).isoformat(), "kind": "hr", "value": heart_rate}
        for index in range(minute_count + 1)
    ]


def build_interval_body(chart, started_at, ended_at):
    body = {"chartId": chart.id, "startedAt": build_time(started_at)}
    return body | {"endedAt": build_time(ended_at)} if ended_at else body


def list_values(chart):
    return [cell["value"] for cell in chart.get_chart()["vitalReadings"]]


def get_value_range(chart):
    """Return the lowest and highest monitor reading, which reveal one that a newer value hides."""
    summaries = [cell["monitor"] for cell in chart.get_chart()["vitalReadings"]]
    return min(item["lowest"] for item in summaries), max(item["highest"] for item in summaries)


def list_sessions(chart):
    return chart.user.get("/kits/sessions", params={"chartId": chart.id}).raise_for_status().json()


def get_open_session(user):
    [kit] = user.get("/kits").json()
    return kit["openSession"]


def purge_readings(practice):
    with practice.context.session_factory.begin() as db:
        scope_to_organization(db, practice.id)
        return purge_unassigned_readings(db)


class KitClient:
    """A new kit at the practice's office. Times are UTC clock times on `CASE_DATE`."""

    def __init__(self, practice):
        kit = practice.create_record("/kits", {"name": "Kit 1", "officeId": practice.office["id"]})
        self.client = practice.client
        self.id = kit["id"]
        self.token = kit["token"]
        self.path = f"/kits/{self.id}"

    def connect_chart(self, chart, started_at, ended_at=None):
        return chart.user.post(f"{self.path}/connect", build_interval_body(chart, started_at, ended_at))

    def take_over(self, chart, started_at, ended_at=None, **fields):
        return chart.user.post(
            f"{self.path}/takeover", build_interval_body(chart, started_at, ended_at) | fields
        )

    def save_session(self, chart, session_id, started_at, ended_at=None):
        body = build_interval_body(chart, started_at, ended_at)
        return chart.user.put(f"{self.path}/sessions/{session_id}", body)

    def end_case(self, chart, ended_at):
        return chart.user.post(
            f"{self.path}/end-case", {"chartId": chart.id, "endedAt": build_time(ended_at)}
        )

    def release_chart(self, chart, ended_at):
        return chart.user.post(f"{self.path}/release", {"chartId": chart.id, "endedAt": build_time(ended_at)})

    @contextmanager
    def open_ingest_socket(self):
        with self.client.websocket_connect(f"{self.path}/ingest") as socket:
            socket.send_json({"token": self.token})
            yield socket

    def send_frame(self, readings, sequence_number=1, **fields):
        """Return the server's acknowledgment."""
        with self.open_ingest_socket() as socket:
            socket.send_json({"sequenceNumber": sequence_number, "readings": readings, **fields})
            return socket.receive_json()

    def send_reading(self, kind, value, measured_at, held=False):
        return self.send_frame([build_reading(kind, value, measured_at, held)])

    def send_signal(self, heart_rate, start, end):
        return self.send_frame(build_signal(heart_rate, build_time(start), build_time(end)))

    def count_stored_rows(self):
        with self.client.app.state.context.session_factory() as db:
            return db.scalar(select(func.count()).where(KitReading.kit_id == self.id))
