from collections.abc import Iterable, Iterator
from datetime import UTC, datetime
from typing import NamedTuple

MAX_FRAME_READINGS = 1000
CUFF_KINDS = ("sbp", "dbp")


class Reading(NamedTuple):
    measured_at: datetime
    kind: str
    value: float
    held: bool = False


def format_time(time: datetime) -> str:
    return time.astimezone(UTC).isoformat().replace("+00:00", "Z")


def serialize_reading(reading: Reading) -> dict[str, object]:
    measured_at, kind, value, held = reading
    number = int(value) if value % 1 == 0 else value
    return {"measuredAt": format_time(measured_at), "kind": kind, "value": number, "held": held}


def pack_frames(readings: Iterable[Reading]) -> Iterator[list[Reading]]:
    """Split `readings` into frames, keeping each sbp with the dbp that follows it.

    The server discards a failed cuff cycle only if both of its numbers are in the same frame.
    """
    frame: list[Reading] = []
    for reading in readings:
        required_capacity = len(CUFF_KINDS) if reading.kind == "sbp" else 1
        if len(frame) + required_capacity > MAX_FRAME_READINGS:
            yield frame
            frame = []
        frame.append(reading)
    if frame:
        yield frame
