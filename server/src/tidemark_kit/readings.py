from collections.abc import Iterable, Iterator
from datetime import datetime
from itertools import groupby
from typing import NamedTuple

MAX_FRAME_READINGS = 1000
CUFF_KINDS = ("sbp", "dbp")


class Reading(NamedTuple):
    measured_at: datetime
    kind: str
    value: float
    held: bool = False


def pack_frames(readings: Iterable[Reading]) -> Iterator[list[Reading]]:
    """Split `readings` into frames, keeping consecutive readings of one instant together.

    The server discards a failed cuff cycle only if both of its numbers are in the same frame.
    """
    frame: list[Reading] = []
    for _, group in groupby(readings, key=lambda reading: reading.measured_at):
        simultaneous_readings = list(group)
        if len(frame) + len(simultaneous_readings) > MAX_FRAME_READINGS:
            yield frame
            frame = []
        frame += simultaneous_readings
    if frame:
        yield frame
