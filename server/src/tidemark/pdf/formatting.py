"""Dates, times and quantities as documents print them."""

from datetime import date, datetime, timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo


def format_date(day: date) -> str:
    return f"{day:%b} {day.day}, {day.year}"


def format_clock_time(instant: datetime, zone: ZoneInfo) -> str:
    """Return "9:05", without AM or PM."""
    return f"{instant.astimezone(zone):%I:%M}".removeprefix("0")


def format_time(instant: datetime, zone: ZoneInfo, reference_date: date) -> str:
    """Return "9:05 AM". A time that is not on `reference_date` is prefixed with its date."""
    local_time = instant.astimezone(zone)
    time_text = f"{format_clock_time(instant, zone)} {local_time:%p}"
    if local_time.date() == reference_date:
        return time_text
    date_text = format_date(local_time).removesuffix(f", {reference_date.year}")
    return f"{date_text}, {time_text}"


def format_timestamp(instant: datetime, zone: ZoneInfo) -> str:
    """Return "Jan 10, 2025, 9:05 AM CST"."""
    local_time = instant.astimezone(zone)
    return f"{format_date(local_time)}, {format_time(instant, zone, local_time.date())} {local_time:%Z}"


def format_duration(duration: timedelta) -> str:
    """Return "1 h 5 min", rounded down to whole minutes. `duration` must not be negative."""
    hours, minutes = divmod(duration // timedelta(minutes=1), 60)
    if not hours:
        return f"{minutes} min"
    return f"{hours} h {minutes} min" if minutes else f"{hours} h"


def format_number(value: float) -> str:
    """Follow ISMP: a leading zero, no trailing zero, and commas from 1,000."""
    # Twelve significant digits drop binary floating-point error, and never round a small dose to 0.
    return f"{Decimal(f'{value:.12g}'):,f}"


def format_money(cents: int) -> str:
    """Return "$1,200.50" or "-$5.00"."""
    dollars, fraction = divmod(abs(cents), 100)
    return f"{'-' if cents < 0 else ''}${dollars:,}.{fraction:02}"


def format_quantity(amount: float, unit: str) -> str:
    """Return "0.5 mg", "1 mg" or "2%"."""
    return f"{format_number(amount)}%" if unit == "%" else f"{format_number(amount)} {unit}"


def join_parts(*parts: str | None, separator: str = " · ") -> str:
    """Join the `parts` that are not empty."""
    return separator.join(part for part in parts if part)
