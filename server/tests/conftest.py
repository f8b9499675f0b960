"""Each worker process migrates one database. Each test works in an organization of its own."""

import pytest
from fastapi.testclient import TestClient

from dev.databases import create_database, drop_database, get_database_url
from dev.fakes.event_bus import InProcessEventBus
from dev.fakes.identity_keys import FakeIdentityKeys
from dev.fakes.mailer import FakeMailer
from dev.fakes.payment_gateway import FakePaymentGateway
from dev.fakes.task_queue import create_eager_task_queue
from dev.settings import create_dev_settings
from tests.support.chart_client import ChartClient
from tests.support.kit_client import KitClient
from tests.support.practice import Practice
from tidemark.adapters.file_storage import DirectoryFileStorage
from tidemark.core.clock import get_current_time
from tidemark.core.context import Adapters
from tidemark.main import create_app
from tidemark.migrations.runner import upgrade_database


@pytest.fixture(scope="session")
def database_url(worker_id):
    url = get_database_url(suffix=f"_test_{worker_id}")
    drop_database(url)
    create_database(url)
    upgrade_database(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def file_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("files")


@pytest.fixture(scope="session")
def adapters(file_directory):
    return Adapters(
        mailer=FakeMailer(),
        file_storage=DirectoryFileStorage(file_directory),
        event_bus=InProcessEventBus(),
        identity_keys=FakeIdentityKeys(),
        task_queue=create_eager_task_queue(),
        payment_gateway=FakePaymentGateway(),
    )


@pytest.fixture(scope="session")
def app(database_url, adapters):
    return create_app(create_dev_settings(database_url), adapters)


@pytest.fixture(scope="session")
def client(app):
    """A client with no credentials."""
    with TestClient(app) as test_client:
        yield test_client


@pytest.fixture
def mailer(adapters):
    adapters.mailer.messages.clear()
    yield adapters.mailer
    adapters.mailer.is_failing = False


@pytest.fixture
def clock(time_machine):
    """The process's clock, which `clock.shift(delta)` advances."""
    time_machine.move_to(get_current_time())
    return time_machine


@pytest.fixture
def practice(client):
    return Practice(client)


@pytest.fixture
def other_practice(client):
    return Practice(client)


@pytest.fixture
def provider(practice):
    return practice.provider


@pytest.fixture
def chart(practice):
    return ChartClient.open_new(practice)


@pytest.fixture
def kit(practice):
    return KitClient(practice)


@pytest.fixture
def connected_kit(kit, chart):
    kit.connect_chart(chart, started_at="09:58").raise_for_status()
    return kit


@pytest.fixture
def run_task(app, adapters):
    return lambda name, *arguments: adapters.task_queue.tasks[name].delay(*arguments)
