"""Runs the commands of docs/deployment.md, so the page cannot differ from what is tested."""

import os
import re
from copy import copy

import pytest
from sqlalchemy import make_url

from dev.databases import create_database
from dev.settings import REPOSITORY_DIRECTORY
from tests.support.addenda import finish_chart, sign_addendum
from tests.support.chart_client import ChartClient
from tests.support.files import upload_file
from tests.support.intake import submit_intake
from tests.support.live_server import LiveClient
from tests.system.services import ServerProcess, run_command, run_tidemark

DEPLOYMENT_PAGE_PATH = REPOSITORY_DIRECTORY / "docs" / "deployment.md"


def run_documented_commands(heading, server_environment, backup_environment):
    """Run the first shell block under `heading`."""
    pattern = rf"^## {heading}$.*?^```sh$(.*?)^```$"
    script = re.search(pattern, DEPLOYMENT_PAGE_PATH.read_text(), re.DOTALL | re.MULTILINE)[1]
    environment = backup_environment | {
        "DATABASE_NAME": make_url(server_environment["DATABASE_URL"]).database,
        "FILE_DIRECTORY": server_environment["FILE_DIRECTORY"],
    }
    run_command("bash", "-euo", "pipefail", "-c", script, environment=environment)


def download_resources(user, paths):
    return {path: user.get(path).raise_for_status().content for path in paths}


@pytest.fixture
def backup_environment(mysql, tmp_path, tmp_path_factory):
    option_path = tmp_path / "client.cnf"
    option_path.write_text(f"[client]\nhost=127.0.0.1\nport={mysql.port}\nuser=root\n")
    return {
        "PATH": os.environ["PATH"],
        "MYSQL_OPTION_FILE": str(option_path),
        "BACKUP_DIRECTORY": str(tmp_path_factory.mktemp("backup")),
    }


@pytest.fixture
def empty_environment(production_environment, mysql, tmp_path_factory):
    database_url = mysql.build_url("tidemark_restored")
    create_database(database_url)
    return production_environment | {
        "DATABASE_URL": database_url,
        "FILE_DIRECTORY": str(tmp_path_factory.mktemp("restored_files")),
    }


@pytest.fixture
def chart_paths(practice, chart, connected_kit):
    """The routes of a sent chart, a sent chart with an addendum, and a draft."""
    connected_kit.send_signal(72, "10:00", "10:30")
    chart.update_fields(notes="Zoë's \\ “señal” 🦷")
    finish_chart(chart)
    amended_chart = finish_chart(ChartClient.open_new(practice))
    sign_addendum(amended_chart).raise_for_status()
    draft_chart = ChartClient.open_new(practice)
    draft_chart.add_drug()
    return [
        chart.path,
        f"{chart.path}/history",
        f"/exports/chart/{chart.id}",
        amended_chart.path,
        f"{amended_chart.path}/addenda",
        draft_chart.path,
    ]


@pytest.fixture
def patient_paths(practice):
    """The routes of an intake's encrypted answers, its signed documents and an upload."""
    patient = practice.create_patient()
    submit_intake(practice, patient)
    upload_file(practice.provider, patient["id"]).raise_for_status()
    files = practice.provider.get(f"/patients/{patient['id']}/files").json()
    return [f"/patients/{patient['id']}/intake", *(f"/files/{file['id']}" for file in files)]


def test_restored_backup_serves_identical_charts_signed_pdfs_and_files(
    app,
    provider,
    chart_paths,
    patient_paths,
    production_environment,
    backup_environment,
    empty_environment,
    tmp_path,
):
    paths = chart_paths + patient_paths
    expected_contents = download_resources(provider, paths)

    run_documented_commands("Backup", production_environment, backup_environment)
    run_documented_commands("Restore", empty_environment, backup_environment)
    run_tidemark(empty_environment, "migrate")

    restored_provider = copy(provider)
    with ServerProcess(tmp_path, empty_environment) as server, LiveClient(app, server.url) as client:
        restored_provider.client = client
        assert download_resources(restored_provider, paths) == expected_contents
