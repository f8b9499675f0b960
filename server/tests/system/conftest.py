"""One deployment for the whole session. A test that stops a process starts it again before it ends.

`database_url` and `client` replace the fixtures of the parent directory, so `practice`, `chart` and `kit`
use `server`. The in-process `app` only creates organizations and their users.
"""

import shutil

import pytest
from aiosmtpd.controller import Controller

from dev.databases import create_database
from dev.settings import create_dev_settings
from tests.support.live_server import LiveClient
from tests.support.processes import find_free_port
from tests.system.services import MysqlProcess, RedisProcess, ServerProcess, SmtpRecorder, run_tidemark


@pytest.fixture(scope="session")
def mysql(tmp_path_factory):
    with MysqlProcess(tmp_path_factory.mktemp("mysql")) as process:
        yield process
    # pytest keeps the temporary directories of its last three runs.
    shutil.rmtree(process.directory / "data")


@pytest.fixture(scope="session")
def redis(tmp_path_factory):
    with RedisProcess(tmp_path_factory.mktemp("redis")) as process:
        yield process


@pytest.fixture(scope="session")
def smtp_server():
    controller = Controller(SmtpRecorder(), "127.0.0.1", find_free_port(), server_hostname="localhost")
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture(scope="session")
def database_url(mysql):
    url = mysql.build_url("tidemark")
    create_database(url)
    run_tidemark({"DATABASE_URL": url}, "migrate")
    return url


@pytest.fixture(scope="session")
def production_environment(database_url, redis, smtp_server, file_directory):
    """The settings of `tidemark serve`, with the keys of the in-process `app`."""
    settings = create_dev_settings(database_url)
    return {
        "DATABASE_URL": database_url,
        "REDIS_URL": redis.url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "ENCRYPTION_KEYS": settings.encryption_keys[0].get_secret_value(),
        "FILE_DIRECTORY": str(file_directory),
        "SMTP_HOST": smtp_server.hostname,
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": "Tidemark <codes@example.com>",
    }


@pytest.fixture(scope="session")
def server(tmp_path_factory, production_environment):
    with ServerProcess(tmp_path_factory.mktemp("server"), production_environment) as process:
        yield process


@pytest.fixture(scope="session")
def second_server(tmp_path_factory, production_environment):
    with ServerProcess(tmp_path_factory.mktemp("server"), production_environment) as process:
        yield process


@pytest.fixture
def client(app, server):
    with LiveClient(app, server.url) as live_client:
        yield live_client


@pytest.fixture
def second_client(app, second_server):
    with LiveClient(app, second_server.url) as live_client:
        yield live_client
