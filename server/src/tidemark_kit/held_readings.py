"""Detects held readings. No monitor flags one: it sends the old value again with its old time."""

from collections.abc import Iterable

from tidemark_kit.readings import Reading

# For each kind, the time and value of its readings in the last message that had that kind. A longer
# history would match new readings after the monitor's clock is set back.
Fingerprints = dict[str, list[str]]


def mark_held_readings(
    readings: Iterable[Reading], previous_fingerprints: Fingerprints
) -> tuple[list[Reading], Fingerprints]:
    """Return one message's `readings` with `held` set, and the fingerprints for the next message."""
    marked_readings = []
    fingerprints: Fingerprints = {}
    for measured_at, kind, value, _ in readings:
        fingerprint = f"{measured_at.date()}T{measured_at.time()} {value}"
        fingerprints.setdefault(kind, []).append(fingerprint)
        is_held = fingerprint in previous_fingerprints.get(kind, ())
        marked_readings.append(Reading(measured_at, kind, value, is_held))
    return marked_readings, previous_fingerprints | fingerprints
