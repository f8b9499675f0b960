"""Parses and validates command-line options."""

import math
from collections.abc import Callable
from datetime import datetime
from functools import partial
from ipaddress import IPv4Address, IPv6Address, ip_address
from zoneinfo import ZoneInfo, available_timezones

import click

# The server discards readings from earlier years.
MIN_START_YEAR = 1900

environment_option = partial(click.option, show_envvar=True, show_default=True)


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


def parse_timezone(_context: click.Context, _parameter: click.Parameter, text: str) -> ZoneInfo:
    names = {name.lower(): name for name in available_timezones()}
    name = names.get(text.strip().lower().replace(" ", "_"))
    if name is None:
        raise click.BadParameter(f"{text!r} is not a time zone name, such as America/Denver.")
    return ZoneInfo(name)


def parse_ip_address(
    _context: click.Context, _parameter: click.Parameter, text: str
) -> IPv4Address | IPv6Address:
    try:
        return ip_address(text.strip())
    except ValueError:
        raise click.BadParameter(f"{text!r} is not an IP address, such as 192.168.50.2.") from None


def add_server_options(command: Callable[..., None]) -> Callable[..., None]:
    options = [
        environment_option(
            "--server-url", required=True, envvar="TIDEMARK_SERVER_URL", help="The server's address."
        ),
        environment_option(
            "--kit-id", required=True, envvar="TIDEMARK_KIT_ID", help="The kit's id in the app."
        ),
        environment_option("--token", required=True, envvar="TIDEMARK_KIT_TOKEN", help="The kit's token."),
        click.option("--allow-unencrypted", is_flag=True, help="Allow an http or ws URL of another machine."),
    ]
    for add_option in reversed(options):
        command = add_option(command)
    return command
