import asyncio
import math
from datetime import datetime
from pathlib import Path

import click

from tidemark_kit.errors import KitError
from tidemark_kit.ingest_url import build_ingest_url
from tidemark_kit.recording_file import read_recording
from tidemark_kit.replay import replay_recording

# The server discards readings from earlier years.
MIN_START_YEAR = 1900


def parse_start(_context: click.Context, _parameter: click.Parameter, text: str | None) -> datetime | None:
    if text is None:
        return None
    message = f"{text!r} is not a date and time with an offset, such as 2025-01-10T09:58:00-06:00."
    try:
        start = datetime.fromisoformat(text.strip().upper())
    except ValueError:
        raise click.BadParameter(message) from None
    if start.tzinfo is None:
        raise click.BadParameter(message)
    if start.year < MIN_START_YEAR:
        raise click.BadParameter(f"{text!r} is before the year {MIN_START_YEAR}.")
    return start


def validate_speed(_context: click.Context, _parameter: click.Parameter, speed: float) -> float:
    if not 0 < speed < math.inf:
        raise click.BadParameter(f"{speed:g} is not a finite number greater than 0.")
    return speed


@click.group()
@click.version_option(package_name="tidemark")
def main() -> None:
    """Send a monitor's readings to a Tidemark server."""


@main.command("replay")
@click.argument("path", metavar="FILE.csv", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option(
    "--start",
    metavar="TIME",
    callback=parse_start,
    help="When the recording begins, with an offset: 2025-01-10T09:58:00-06:00.  [default: now]",
)
@click.option(
    "--speed",
    metavar="N",
    default=1.0,
    callback=validate_speed,
    show_default=True,
    help="Multiple of real time.",
)
@click.option("--server-url", required=True, envvar="TIDEMARK_SERVER_URL", show_envvar=True)
@click.option("--kit-id", required=True, envvar="TIDEMARK_KIT_ID", show_envvar=True)
@click.option("--token", required=True, envvar="TIDEMARK_KIT_TOKEN", show_envvar=True)
@click.option("--allow-unencrypted", is_flag=True, help="Allow an http or ws URL of another machine.")
def replay_file(
    path: Path,
    start: datetime | None,
    speed: float,
    server_url: str,
    kit_id: str,
    token: str,
    allow_unencrypted: bool,
) -> None:
    """Stream a recording as if a monitor were producing it.

    FILE.csv has the column elapsed_seconds and any of hr, pulse, sbp, dbp, map, spo2, etco2, rr and temp.
    """
    try:
        ingest_url = build_ingest_url(server_url, kit_id, allow_unencrypted=allow_unencrypted)
        rows = read_recording(path)
        reading_count = asyncio.run(replay_recording(rows, ingest_url, token.strip(), start, speed))
    except KitError as error:
        raise click.ClickException(str(error)) from error
    click.echo(f"Readings sent: {reading_count}")
