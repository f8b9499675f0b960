"""Relates the monitor's and the server's clocks to the kit's uptime. The kit's wall clock is never read."""

import sys
import time
from datetime import datetime
from pathlib import Path

from tidemark_kit.errors import KitError

BOOT_ID_PATH = Path("/proc/sys/kernel/random/boot_id")
MAX_FIRST_ROUND_TRIP_SECONDS = 5


def read_boot_id() -> str:
    try:
        return BOOT_ID_PATH.read_text().strip()
    except OSError:
        raise KitError(f"Cannot read {BOOT_ID_PATH}. This command needs Linux.") from None


def get_uptime() -> float:
    """Return the monotonic seconds since boot, which every process of one boot shares."""
    if sys.platform != "linux":
        raise KitError("This command needs Linux.")
    # Unlike `time.monotonic`, this clock also advances during suspend.
    return time.clock_gettime(time.CLOCK_BOOTTIME)


def compute_age_seconds(measured_at: datetime, sent_at: datetime) -> float:
    """Both times are by the monitor's clock, so its error and its time zone cancel out."""
    if sent_at.tzinfo is None:
        measured_at = measured_at.replace(tzinfo=None)
    return (sent_at - measured_at).total_seconds()


def estimate_boot_time(
    previous_estimate: float | None, server_time: datetime, request_uptime: float, response_uptime: float
) -> float | None:
    """Return the server's Unix time at uptime 0, or None while no exchange has been precise enough.

    The server read `server_time` between `request_uptime` and `response_uptime`, which bounds the
    result. An estimate within the bounds is kept, so a delayed response does not move readings.
    """
    lower_bound = server_time.timestamp() - response_uptime
    upper_bound = server_time.timestamp() - request_uptime
    if previous_estimate is not None:
        return min(max(previous_estimate, lower_bound), upper_bound)
    # The lower bound never puts a reading in the server's future.
    return lower_bound if response_uptime - request_uptime <= MAX_FIRST_ROUND_TRIP_SECONDS else None
