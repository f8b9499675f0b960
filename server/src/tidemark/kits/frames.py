"""The messages of the ingest socket, and which of their readings are charted."""

from datetime import datetime, timedelta
from typing import Annotated

from pydantic import Field

from tidemark.charts.monitor_cells import Measurement
from tidemark.charts.vitals import VitalKind, is_plausible
from tidemark.core.clock import floor_to_second
from tidemark.core.schemas import ApiModel, Instant
from tidemark.kits.models import READING_DECIMALS

MAX_FRAME_READINGS = 1000
MAX_CLOCK_SKEW = timedelta(seconds=10)
PRESSURE_KINDS = (VitalKind.SBP, VitalKind.DBP)


class Reading(ApiModel):
    measured_at: Instant
    kind: VitalKind
    value: float = Field(strict=True)
    held: bool = False


class Frame(ApiModel):
    sequence_number: int
    # A malformed reading stays a plain object, so that it does not fail its frame.
    readings: list[Annotated[Reading | object, Field(union_mode="left_to_right")]] = Field(
        max_length=MAX_FRAME_READINGS
    )
    # The oldest reading that is still in the kit's buffer after this frame.
    oldest_buffered_at: Instant | None = None


class FrameAcknowledgment(ApiModel):
    ack_sequence_number: int
    server_time: datetime


def select_measurements(frame: Frame, now: datetime) -> list[Measurement]:
    """Return the frame's readings in time order, without held, implausible and future ones."""
    readings = [item for item in frame.readings if isinstance(item, Reading)]
    readings.sort(key=lambda reading: reading.measured_at)
    latest_time = now + MAX_CLOCK_SKEW
    # An aborted cuff cycle can report one plausible number, such as the 238 of 2047/238.
    failed_cuff_times = {
        reading.measured_at
        for reading in readings
        if reading.kind in PRESSURE_KINDS and not is_plausible(reading.kind, reading.value)
    }
    return [
        Measurement(
            floor_to_second(reading.measured_at), reading.kind, round(reading.value, READING_DECIMALS)
        )
        for reading in readings
        if not reading.held
        and is_plausible(reading.kind, reading.value)
        and reading.measured_at <= latest_time
        and not (reading.kind in PRESSURE_KINDS and reading.measured_at in failed_cuff_times)
    ]
