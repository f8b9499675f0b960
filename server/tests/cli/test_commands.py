import json
from pathlib import Path
from uuid import uuid4

import pytest
from click.testing import CliRunner

from dev.databases import create_database, drop_database, get_database_url
from tidemark.cli import main
from tidemark.core.settings import ProductionSettings


def run_command(*arguments, **environment):
    unset_settings = dict.fromkeys(name.upper() for name in ProductionSettings.model_fields)
    return CliRunner().invoke(main, arguments, env=unset_settings | environment, catch_exceptions=False)


def create_organization(database_url, email):
    options = ["--name", "Harbor Anesthesia", "--email", email, "--display-name", "Dr. Lee"]
    return run_command("create-organization", *options, DATABASE_URL=database_url)


@pytest.fixture
def empty_database_url(worker_id):
    url = get_database_url(suffix=f"_empty_{worker_id}")
    drop_database(url)
    create_database(url)
    yield url
    drop_database(url)


def test_migrate_prepares_an_empty_database(empty_database_url):
    run_command("migrate", DATABASE_URL=empty_database_url)

    result = create_organization(empty_database_url, "lee@example.com")

    assert result.output == "Created Harbor Anesthesia. lee@example.com can now sign in.\n"


def test_migrate_accepts_an_up_to_date_database(database_url):
    result = run_command("migrate", DATABASE_URL=database_url)

    assert (result.exit_code, result.output) == (0, "The database is up to date.\n")


def test_migrate_reports_an_absent_database():
    result = run_command("migrate", DATABASE_URL=get_database_url(suffix="_absent"))

    assert result.stderr.startswith("Error: Cannot use the database at DATABASE_URL")


@pytest.mark.parametrize("invalid_url", [None, "", "tidemark", "sqlite://"])
def test_migrate_refuses_a_missing_or_malformed_database_url(invalid_url):
    result = run_command("migrate", DATABASE_URL=invalid_url)

    assert result.stderr.startswith("Error: Invalid settings: DATABASE_URL (")


def test_first_user_of_a_new_organization_signs_in_as_a_provider(client, mailer, database_url):
    email = f"{uuid4().hex}@example.com"
    create_organization(database_url, f" {email.upper()} ")
    client.post("/auth/email/start", json={"email": email})

    body = {"email": email, "code": mailer.find_sign_in_code(email), "deviceName": "Phone"}
    user = client.post("/auth/email/verify", json=body).json()["user"]

    assert (user["displayName"], user["role"]) == ("Dr. Lee", "provider")


def test_create_organization_refuses_an_email_in_use(database_url, provider):
    result = create_organization(database_url, provider.email)

    assert (result.exit_code, result.stderr) == (1, "Error: A user with this email already exists\n")


def test_create_organization_refuses_a_malformed_email(database_url):
    result = create_organization(database_url, "lee")

    assert result.stderr.endswith("Error: Invalid value for --email: 'lee' is not valid\n")


@pytest.mark.parametrize(
    "name",
    [
        "DATABASE_URL",
        "SECRET_KEY",
        "ENCRYPTION_KEYS",
        "REDIS_URL",
        "FILE_DIRECTORY",
        "SMTP_HOST",
        "SMTP_SENDER",
    ],
)
def test_serve_refuses_to_start_without_a_setting(name):
    result = run_command("serve")

    assert result.exit_code == 1
    assert f"{name} (Field required)" in result.stderr


def test_serve_refuses_a_malformed_encryption_key():
    assert (
        "ENCRYPTION_KEYS (Value error, Fernet key must be"
        in run_command("serve", ENCRYPTION_KEYS="key").stderr
    )


def test_serve_does_not_print_an_invalid_secret():
    assert "short-secret" not in run_command("serve", SECRET_KEY="short-secret").output


def test_openapi_prints_the_committed_document():
    expected_document = json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes())

    assert json.loads(run_command("openapi").stdout) == expected_document
