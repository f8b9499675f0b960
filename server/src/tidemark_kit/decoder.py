"""Extracts vital signs from an HL7 message. It reads no field that identifies a patient."""

import re
from collections.abc import Iterator
from datetime import datetime
from typing import NamedTuple

from tidemark_kit.codes import SOURCES_BY_CODE, convert_to_chart_unit
from tidemark_kit.errors import MalformedMessageError
from tidemark_kit.hl7_message import Segment, get_field, list_components, parse_message, parse_time
from tidemark_kit.readings import CUFF_KINDS, Reading

OBSERVATION_MESSAGE_TYPES = (["ORU", "R01"], ["ORU"])
NON_VITAL_REQUEST_PATTERN = re.compile("ALARM|WAVE")
SCALAR_VALUE_TYPES = {"NM", "ST", ""}
# Not obtained, deleted, and posted in error.
INVALID_STATUSES = {"X", "D", "W"}
INVALID_FLAGS = {"INV", "DEMO"}
EMPTY_VALUES = ([""], ['""'])
NUMBER_PATTERN = re.compile(r"[+-]?(\d+([.,]\d*)?|[.,]\d+)", re.ASCII)
# Negative numbers are sentinels too. An aborted cuff cycle reports 2047.
MIN_POSITIVE_SENTINEL = 999


class DecodedMessage(NamedTuple):
    """Times are by the monitor's clock, and are naive if it sent no offset."""

    sent_at: datetime
    readings: list[Reading]
    warnings: list[str]


class Observation(NamedTuple):
    code: str
    reading: Reading


def decode_message(payload: bytes) -> DecodedMessage:
    """Raise `MalformedMessageError` for an unusable message. One unusable observation is only a warning."""
    message = parse_message(payload)
    sent_at = parse_time(message[0], 7)
    if sent_at is None:
        raise MalformedMessageError("MSH-7 is empty, so the age of the readings is unknown")
    if [segment.name for segment in message].count("PID") > 1:
        raise MalformedMessageError("the message has more than one PID segment")

    observations = []
    warnings = []
    has_failed_cuff_value = False
    for code, segment, request in _find_vital_segments(message):
        kind = SOURCES_BY_CODE[code].kind
        try:
            if (value := _parse_value(segment, kind)) is not None:
                measured_at = _parse_observation_time(segment, request, sent_at)
                observations.append(Observation(code, Reading(measured_at, kind, value)))
                continue
        except MalformedMessageError as error:
            warnings.append(f"dropped {kind} (code {code}): {error}")
        has_failed_cuff_value |= kind in CUFF_KINDS

    readings = _select_preferred_readings(observations)
    if has_failed_cuff_value:
        readings = _remove_unpaired_pressures(readings)
    return DecodedMessage(sent_at, readings, warnings)


def _find_vital_segments(message: list[Segment]) -> Iterator[tuple[str, Segment, Segment | None]]:
    """Yield the code, the OBX segment and the preceding OBR segment of each vital sign."""
    if list_components(message[0], 9)[:2] not in OBSERVATION_MESSAGE_TYPES:
        return
    request = None
    is_vital_request = True
    for segment in message[1:]:
        match segment.name:
            case "MSH":
                raise MalformedMessageError("the frame has more than one MSH segment")
            case "OBR":
                request = segment
                is_vital_request = not NON_VITAL_REQUEST_PATTERN.search(" ".join(list_components(segment, 4)))
            case "OBX" if is_vital_request:
                code = get_field(segment, 3)
                if code in SOURCES_BY_CODE and get_field(segment, 2) in SCALAR_VALUE_TYPES:
                    yield code, segment, request


def _parse_value(segment: Segment, kind: str) -> float | None:
    """Return the value in the chart's unit, or None if the monitor marks it as invalid or simulated."""
    components = list_components(segment, 5)
    if (
        components in EMPTY_VALUES
        or get_field(segment, 11) in INVALID_STATUSES
        or INVALID_FLAGS.intersection(list_components(segment, 8))
    ):
        return None
    if len(components) > 1 or not NUMBER_PATTERN.fullmatch(components[0]):
        raise MalformedMessageError("OBX-5 is not a number")
    value = float(components[0].replace(",", "."))
    if not 0 <= value < MIN_POSITIVE_SENTINEL:
        return None
    return convert_to_chart_unit(kind, value, unit=next(filter(None, list_components(segment, 6)), ""))


def _parse_observation_time(segment: Segment, request: Segment | None, sent_at: datetime) -> datetime:
    time = parse_time(segment, 14) or (parse_time(request, 7) if request else None) or sent_at
    return time if time.tzinfo else time.replace(tzinfo=sent_at.tzinfo)


def _select_preferred_readings(observations: list[Observation]) -> list[Reading]:
    """Keep one code for each kind, and that code's first reading for each time."""
    preferred_codes: dict[str, str] = {}
    for code, reading in sorted(observations, key=lambda item: SOURCES_BY_CODE[item.code].rank):
        preferred_codes.setdefault(reading.kind, code)
    readings: dict[tuple[str, datetime], Reading] = {}
    for code, reading in observations:
        if code == preferred_codes[reading.kind]:
            readings.setdefault((reading.kind, reading.measured_at), reading)
    return list(readings.values())


def _remove_unpaired_pressures(readings: list[Reading]) -> list[Reading]:
    """A failed cuff cycle can report one plausible number, such as the 238 of 2047/238."""
    keys = {(reading.kind, reading.measured_at) for reading in readings}
    return [
        reading
        for reading in readings
        if reading.kind not in CUFF_KINDS or all((kind, reading.measured_at) in keys for kind in CUFF_KINDS)
    ]
