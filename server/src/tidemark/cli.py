import json
from typing import TypeVar

import click
import uvicorn
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.exc import OperationalError

from tidemark.accounts import service as accounts
from tidemark.accounts.models import Role
from tidemark.accounts.schemas import EmailAddress
from tidemark.adapters.file_storage import DirectoryFileStorage
from tidemark.asgi import create_production_adapters
from tidemark.core.context import AppContext
from tidemark.core.database import create_database_engine, create_session_factory
from tidemark.core.errors import DomainError
from tidemark.core.key_rotation import KeyRotation
from tidemark.core.log_redaction import install_log_redaction
from tidemark.core.schemas import Name
from tidemark.core.settings import DatabaseSettings, KeyRotationSettings, ProductionSettings
from tidemark.metadata import load_metadata
from tidemark.migrations.runner import upgrade_database
from tidemark.openapi import build_openapi_document
from tidemark.worker import run_worker

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)

MAX_SOCKET_MESSAGE_BYTES = 1024 * 1024


class CommandGroup(click.Group):
    """Reports expected failures as one line instead of a traceback."""

    def invoke(self, ctx: click.Context) -> None:
        try:
            super().invoke(ctx)
        except DomainError as error:
            raise click.ClickException(str(error)) from error
        except OperationalError as error:
            raise click.ClickException(f"Cannot use the database at DATABASE_URL: {error.orig}") from error


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()} ({item['msg']})" for item in error.errors()]
        raise click.ClickException(f"Invalid settings: {', '.join(problems)}") from None


def validate_option(option_name: str, value: str, adapter: TypeAdapter[str]) -> str:
    try:
        return adapter.validate_python(value)
    except ValidationError:
        raise click.BadParameter(f"{value!r} is not valid", param_hint=option_name) from None


@click.group(cls=CommandGroup)
@click.version_option(package_name="tidemark")
def main() -> None:
    """Run and administer a Tidemark server. Settings come from environment variables."""


@main.command("serve")
@click.option("--host", default="127.0.0.1", envvar="HOST", show_default=True)
@click.option("--port", default=8000, envvar="PORT", show_default=True)
def serve_api(host: str, port: int) -> None:
    """Serve the API."""
    load_settings(ProductionSettings)
    uvicorn.run(
        "tidemark.asgi:create_production_app",
        factory=True,
        host=host,
        port=port,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        # Messages are small, so compression would only cost CPU and memory for each socket.
        ws_per_message_deflate=False,
    )


@main.command("worker")
@click.option(
    "--scheduler/--no-scheduler",
    "has_scheduler",
    default=True,
    show_default=True,
    help="Also start the periodic tasks. One scheduler is enough for any number of workers.",
)
def start_worker(has_scheduler: bool) -> None:
    """Send billing emails, settle payments and purge expired rows."""
    settings = load_settings(ProductionSettings)
    install_log_redaction()
    run_worker(AppContext(settings, create_production_adapters(settings)), has_scheduler=has_scheduler)


@main.command("migrate")
def migrate_database() -> None:
    """Bring the database schema up to date."""
    upgrade_database(load_settings(DatabaseSettings).database_url)
    click.echo("The database is up to date.")


@main.command("create-organization")
@click.option("--name", required=True, help="The practice's name.")
@click.option("--email", required=True, help="The first user's sign-in address.")
@click.option("--display-name", required=True, help="The first user's name.")
@click.option("--role", type=click.Choice(["provider", "admin"]), default="provider", show_default=True)
def create_organization(name: str, email: str, display_name: str, role: str) -> None:
    """Create a practice and its first user."""
    name = validate_option("--name", name, TypeAdapter(Name))
    email = validate_option("--email", email, TypeAdapter(EmailAddress))
    display_name = validate_option("--display-name", display_name, TypeAdapter(Name))
    engine = create_database_engine(load_settings(DatabaseSettings).database_url)
    with create_session_factory(engine).begin() as db:
        accounts.create_organization(db, name=name, email=email, display_name=display_name, role=Role(role))
    engine.dispose()
    click.echo(f"Created {name}. {email} can now sign in.")


@main.command("rotate-keys")
def rotate_keys() -> None:
    """Re-encrypt files and sensitive columns with the first of ENCRYPTION_KEYS.

    It is safe to interrupt, to repeat, and to run while the server runs.
    """
    settings = load_settings(KeyRotationSettings)
    rotation = KeyRotation(settings)
    engine = create_database_engine(settings.database_url)
    rotation.rotate_columns(engine, load_metadata())
    engine.dispose()
    rotation.rotate_files(DirectoryFileStorage(settings.file_directory))
    click.echo(f"Re-encrypted files: {rotation.file_count}. Re-encrypted values: {rotation.value_count}.")
    if rotation.unreadable_locations:
        locations = "\n".join(rotation.unreadable_locations)
        raise click.ClickException(
            f"No key in ENCRYPTION_KEYS decrypts these, which are unchanged:\n{locations}"
        )


@main.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    click.echo(json.dumps(build_openapi_document(), indent=2))
