import shutil
import signal
from contextlib import suppress
from pathlib import Path

import click
import uvicorn
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from dev.app import create_dev_adapters, create_dev_app
from dev.databases import create_database, drop_database, get_database_url
from dev.listener import bind_listener, get_listener_url
from dev.seed import seed_database
from dev.settings import REPOSITORY_DIRECTORY, create_dev_settings
from tidemark.cli import MAX_SOCKET_MESSAGE_BYTES
from tidemark.migrations.runner import upgrade_database

SHUTDOWN_TIMEOUT_SECONDS = 3


@click.command()
@click.option("--host", default="127.0.0.1", envvar="HOST", show_default=True, show_envvar=True)
@click.option("--port", default=8000, envvar="PORT", show_default=True, show_envvar=True)
@click.option("--reset", "should_reset", is_flag=True, help="Drop the database and its files first.")
@click.option("--seed/--no-seed", "should_seed", default=True, help="Add the sample schedule and charts.")
def main(host: str, port: int, should_reset: bool, should_seed: bool) -> None:
    """Create, migrate and seed the database at DATABASE_URL, then serve the API with fake adapters."""
    # uvicorn raises the signal again after its shutdown, and SIGTERM's default action is a failure status.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    # Bound first, so that a second instance fails before it changes the database of the first.
    with suppress(KeyboardInterrupt), bind_listener(host, port) as listener:
        database_url = get_database_url()
        file_directory = REPOSITORY_DIRECTORY / ".dev-data" / str(make_url(database_url).database)
        prepare_database(database_url, file_directory, should_reset=should_reset)

        settings = create_dev_settings(database_url)
        server_url = get_listener_url(listener)
        adapters = create_dev_adapters(file_directory, server_url)
        kit_configs = seed_database(settings, adapters) if should_seed else []

        config = uvicorn.Config(
            create_dev_app(settings, adapters, server_url, kit_configs),
            log_level="warning",
            ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
            timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        )
        listener.listen()
        click.echo(f"Tidemark API: {server_url}")
        uvicorn.Server(config).run(sockets=[listener])


def prepare_database(database_url: str, file_directory: Path, *, should_reset: bool) -> None:
    try:
        if should_reset:
            drop_database(database_url)
            shutil.rmtree(file_directory, ignore_errors=True)
        create_database(database_url)
    except OperationalError as error:
        raise click.ClickException(
            f"Cannot use MySQL at {make_url(database_url)}. Start it, or set DATABASE_URL. {error.orig}"
        ) from error
    upgrade_database(database_url)


if __name__ == "__main__":
    main()
