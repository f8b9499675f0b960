from contextlib import contextmanager
from datetime import date, datetime
from zoneinfo import ZoneInfo

import pytest
import time_machine
from sqlalchemy import func, select

from dev.app import create_dev_adapters
from dev.databases import create_database, drop_database, get_database_url
from dev.seed import seed_database
from dev.settings import create_dev_settings
from tests.support.chart_client import build_operation
from tidemark.accounts.service import find_user_by_email
from tidemark.auth.models import Device
from tidemark.auth.sessions import Actor
from tidemark.charts.operations import apply_operations
from tidemark.charts.schemas.operations import OperationBatchRequest
from tidemark.core.context import AppContext
from tidemark.core.database import scope_to_organization
from tidemark.kits.service import list_kits
from tidemark.metadata import load_metadata
from tidemark.migrations.runner import upgrade_database
from tidemark.schedule.service import get_day_schedule

ZONE = ZoneInfo("America/Denver")
PROVIDER_EMAIL = "ana.reyes@example.com"
DEMO_PATIENT_NAMES = ["Noah Bennett", "Maya Torres", "Eli Whitaker", "Ava Lindqvist", "Grace Okafor"]


class SeededDatabase:
    """Runs the seed at a local time, and reads the result as the first provider."""

    def __init__(self, context):
        self.context = context

    def run_seed(self, local_time):
        with time_machine.travel(datetime.fromisoformat(local_time).replace(tzinfo=ZONE).timestamp()):
            seed_database(self.context.settings, self.context.adapters)

    @contextmanager
    def open_session(self):
        with self.context.session_factory.begin() as db:
            scope_to_organization(db, find_user_by_email(db, PROVIDER_EMAIL).org_id)
            yield db

    def get_cases(self, local_date):
        with self.open_session() as db:
            offices = get_day_schedule(db, date.fromisoformat(local_date)).offices
        return {case.patient.name: case for office in offices for case in office.appointments}

    def count_rows(self):
        with self.open_session() as db:
            tables = load_metadata().tables
            return {name: db.scalar(select(func.count()).select_from(tables[name])) for name in tables}

    def edit_chart(self, chart_id, **fields):
        request = OperationBatchRequest(operations=[build_operation("updateFields", fields=fields)])
        with self.open_session() as db:
            actor = Actor(find_user_by_email(db, PROVIDER_EMAIL), Device(name="Test phone"))
            apply_operations(db, actor, chart_id, request)


@pytest.fixture
def database(worker_id, tmp_path, monkeypatch):
    """The seed's ids are fixed, so each test needs an empty database. A short window keeps it fast."""
    monkeypatch.setattr("dev.seed.practice.get_localzone_name", lambda: ZONE.key)
    monkeypatch.setattr("dev.seed.schedule.PAST_DAY_COUNT", 1)
    monkeypatch.setattr("dev.seed.schedule.FUTURE_DAY_COUNT", 1)
    url = get_database_url(suffix=f"_test_seed_{worker_id}")
    drop_database(url)
    create_database(url)
    upgrade_database(url)
    context = AppContext(create_dev_settings(url), create_dev_adapters(tmp_path))
    yield SeededDatabase(context)
    context.engine.dispose()
    drop_database(url)


@pytest.mark.parametrize("local_time", ["00:10", "10:32", "23:50"])
def test_demo_cases_are_on_todays_local_date(database, local_time):
    database.run_seed(f"2025-03-09T{local_time}")

    assert list(database.get_cases("2025-03-09")) == DEMO_PATIENT_NAMES


def test_only_the_latest_past_chart_is_unsent(database):
    database.run_seed("2025-01-14T10:32")

    assert [case.chart.state for case in database.get_cases("2025-01-13").values()] == [
        "sent",
        "sent",
        "draft",
    ]


def test_second_run_on_the_same_day_adds_no_rows(database):
    database.run_seed("2025-01-14T10:32")
    row_counts = database.count_rows()

    database.run_seed("2025-01-14T16:00")

    assert database.count_rows() == row_counts


def test_later_day_replaces_its_generated_cases_with_the_demo_cases(database):
    database.run_seed("2025-01-14T10:32")

    database.run_seed("2025-01-15T10:32")

    assert list(database.get_cases("2025-01-15")) == DEMO_PATIENT_NAMES


def test_run_after_midnight_moves_the_fake_kit_to_a_new_case(database):
    database.run_seed("2025-01-14T23:50")

    database.run_seed("2025-01-15T00:10")

    with database.open_session() as db:
        chart_ids = {kit.name: kit.open_session.chart_id for kit in list_kits(db) if kit.open_session}
    assert chart_ids == {"Kit 2": database.get_cases("2025-01-15")["Maya Torres"].id}


def test_later_day_sends_the_previous_case_in_progress(database):
    database.run_seed("2025-01-14T10:32")

    database.run_seed("2025-01-15T10:32")

    assert database.get_cases("2025-01-14")["Maya Torres"].chart.state == "sent"


def test_later_day_does_not_change_a_chart_that_a_developer_edited(database):
    database.run_seed("2025-01-14T10:32")
    database.edit_chart(database.get_cases("2025-01-14")["Maya Torres"].id, notes="Loose tooth")

    database.run_seed("2025-01-15T10:32")

    chart = database.get_cases("2025-01-14")["Maya Torres"].chart
    assert (chart.state, chart.anes_end) == ("draft", None)
