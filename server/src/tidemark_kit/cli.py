import asyncio
import json
import logging
from datetime import datetime
from pathlib import Path
from zoneinfo import ZoneInfo

import click

from tidemark_kit.buffer import open_buffer
from tidemark_kit.capture import decode_capture
from tidemark_kit.clock import read_boot_id
from tidemark_kit.errors import KitError
from tidemark_kit.ingest_url import build_ingest_url
from tidemark_kit.monitor_listener import IpAddress, ListenerConfig
from tidemark_kit.options import (
    add_server_options,
    environment_option,
    parse_ip_address,
    parse_start,
    parse_timezone,
    validate_speed,
)
from tidemark_kit.readings import serialize_reading
from tidemark_kit.recording_file import read_recording
from tidemark_kit.replay import replay_recording
from tidemark_kit.service import run_service

INPUT_FILE = click.Path(exists=True, dir_okay=False, path_type=Path)
LOG_FORMAT = "%(levelname)s: %(message)s"


class CommandGroup(click.Group):
    """Reports a `KitError` as one line instead of a traceback."""

    def invoke(self, ctx: click.Context) -> None:
        try:
            super().invoke(ctx)
        except KitError as error:
            raise click.ClickException(str(error)) from error


@click.group(cls=CommandGroup)
@click.version_option(package_name="tidemark")
def main() -> None:
    """Send a monitor's readings to a Tidemark server."""


@main.command("run")
@environment_option(
    "--monitor-address",
    metavar="IP",
    required=True,
    envvar="TIDEMARK_MONITOR_ADDRESS",
    callback=parse_ip_address,
    help="The monitor's address. Every other peer is refused.",
)
@environment_option(
    "--listen-address",
    metavar="IP",
    required=True,
    envvar="TIDEMARK_LISTEN_ADDRESS",
    callback=parse_ip_address,
    help="This computer's address on the monitor's network.",
)
@environment_option(
    "--listen-port",
    metavar="PORT",
    type=click.IntRange(1, 65535),
    default=2575,
    envvar="TIDEMARK_LISTEN_PORT",
    help="The TCP port to which the monitor connects.",
)
@environment_option(
    "--buffer",
    "buffer_path",
    type=click.Path(dir_okay=False, path_type=Path),
    default="~/.local/state/tidemark-kit/buffer.sqlite3",
    envvar="TIDEMARK_BUFFER",
    help="The file that holds readings until the server has them.",
)
@add_server_options
def run_kit(
    monitor_address: IpAddress,
    listen_address: IpAddress,
    listen_port: int,
    buffer_path: Path,
    server_url: str,
    kit_id: str,
    token: str,
    allow_unencrypted: bool,
) -> None:
    """Receive HL7 from one monitor and send its readings to the server."""
    logging.basicConfig(level=logging.INFO, format=LOG_FORMAT)
    ingest_url = build_ingest_url(server_url, kit_id, allow_unencrypted=allow_unencrypted)
    config = ListenerConfig(listen_address, listen_port, monitor_address)
    with open_buffer(buffer_path.expanduser(), kit_id.strip(), read_boot_id()) as buffer:
        asyncio.run(run_service(buffer, config, ingest_url, token.strip()))


@main.command("decode")
@click.argument("path", metavar="FILE", type=INPUT_FILE)
@click.option(
    "--timezone",
    metavar="ZONE",
    required=True,
    callback=parse_timezone,
    help="The zone of times that have no offset, such as America/Denver.",
)
def decode_file(path: Path, timezone: ZoneInfo) -> None:
    """Print each reading of an HL7 capture as one line of JSON.

    FILE holds HL7 v2 messages, MLLP-framed or plain. Times are the monitor's own, in UTC.
    """
    logging.basicConfig(format=LOG_FORMAT)
    encoder = json.JSONEncoder(separators=(",", ":"))
    lines = [f"{encoder.encode(serialize_reading(reading))}\n" for reading in decode_capture(path, timezone)]
    click.echo("".join(lines), nl=False)


@main.command("replay")
@click.argument("path", metavar="FILE.csv", type=INPUT_FILE)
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
@add_server_options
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
    ingest_url = build_ingest_url(server_url, kit_id, allow_unencrypted=allow_unencrypted)
    rows = read_recording(path)
    reading_count = asyncio.run(replay_recording(rows, ingest_url, token.strip(), start, speed))
    click.echo(f"Readings sent: {reading_count}")
