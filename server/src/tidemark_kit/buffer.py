"""The SQLite file that holds readings until the server has acknowledged them."""

import json
import sqlite3
from collections import defaultdict
from collections.abc import Iterable, Iterator
from contextlib import closing, contextmanager
from datetime import UTC, datetime
from pathlib import Path
from typing import NamedTuple

from tidemark_kit.codes import SOURCES_BY_CODE
from tidemark_kit.errors import KitError
from tidemark_kit.held_readings import Fingerprints
from tidemark_kit.readings import MAX_FRAME_READINGS, Reading

# A sample is a message's readings of one instant, so a cuff pair is never split between frames.
# `measured_at` is NULL until its boot's clock is checked. It is then fixed, so a resent frame is identical.
SCHEMA = """
PRAGMA journal_mode = WAL;
PRAGMA synchronous = FULL;
CREATE TABLE IF NOT EXISTS kit (id TEXT PRIMARY KEY, fingerprints TEXT NOT NULL);
CREATE TABLE IF NOT EXISTS boots (id TEXT PRIMARY KEY, boot_time REAL NOT NULL);
CREATE TABLE IF NOT EXISTS samples (
    id INTEGER PRIMARY KEY,
    boot_id TEXT NOT NULL,
    uptime REAL NOT NULL,
    measured_at REAL,
    readings TEXT NOT NULL
);
CREATE INDEX IF NOT EXISTS samples_by_time ON samples (measured_at);
"""
MAX_BATCH_SAMPLES = MAX_FRAME_READINGS // len({source.kind for source in SOURCES_BY_CODE.values()})


class UptimeReading(NamedTuple):
    uptime: float
    kind: str
    value: float
    held: bool = False


class Batch(NamedTuple):
    sample_ids: list[int]
    readings: list[Reading]
    oldest_remaining_at: datetime | None


class ReadingBuffer:
    """A method that writes returns after the data is on disk."""

    def __init__(self, connection: sqlite3.Connection, boot_id: str) -> None:
        self._connection = connection
        self._boot_id = boot_id

    def add_readings(self, readings: Iterable[UptimeReading], fingerprints: Fingerprints) -> None:
        samples = defaultdict(list)
        for uptime, kind, value, held in readings:
            samples[uptime].append((kind, value, held))
        boot_time = self.get_boot_time()
        rows = [
            (self._boot_id, uptime, None if boot_time is None else boot_time + uptime, json.dumps(sample))
            for uptime, sample in samples.items()
        ]
        with self._connection:
            self._connection.executemany(
                "INSERT INTO samples (boot_id, uptime, measured_at, readings) VALUES (?, ?, ?, ?)", rows
            )
            self._connection.execute("UPDATE kit SET fingerprints = ?", [json.dumps(fingerprints)])

    def get_fingerprints(self) -> Fingerprints:
        [text] = self._connection.execute("SELECT fingerprints FROM kit").fetchone()
        return dict(json.loads(text))

    def get_boot_time(self) -> float | None:
        row = self._connection.execute("SELECT boot_time FROM boots WHERE id = ?", [self._boot_id]).fetchone()
        return row[0] if row else None

    def set_boot_time(self, boot_time: float) -> None:
        """Store the server's Unix time at uptime 0, which makes this boot's readings deliverable."""
        with self._connection:
            self._connection.execute("REPLACE INTO boots VALUES (?, ?)", [self._boot_id, boot_time])
            self._connection.execute(
                "UPDATE samples SET measured_at = uptime + ? WHERE measured_at IS NULL AND boot_id = ?",
                [boot_time, self._boot_id],
            )

    def get_next_batch(self) -> Batch:
        """Return one frame of the readings received last, so live readings precede a backlog."""
        rows = self._connection.execute(
            "SELECT id, measured_at, readings FROM samples WHERE measured_at IS NOT NULL"
            " ORDER BY id DESC LIMIT ?",
            [MAX_BATCH_SAMPLES],
        ).fetchall()
        sample_ids = [row[0] for row in rows]
        readings = [
            Reading(datetime.fromtimestamp(measured_at, UTC), *fields)
            for _, measured_at, sample in reversed(rows)
            for fields in json.loads(sample)
        ]
        [oldest_time] = self._connection.execute(
            "SELECT MIN(measured_at) FROM samples INDEXED BY samples_by_time WHERE id < ?",
            [min(sample_ids, default=0)],
        ).fetchone()
        oldest_remaining_at = None if oldest_time is None else datetime.fromtimestamp(oldest_time, UTC)
        return Batch(sample_ids, readings, oldest_remaining_at)

    def delete_batch(self, batch: Batch) -> None:
        with self._connection:
            self._connection.executemany(
                "DELETE FROM samples WHERE id = ?", [[sample_id] for sample_id in batch.sample_ids]
            )

    def count_undeliverable_readings(self) -> int:
        """Count the readings of earlier boots whose clock was never checked."""
        rows = self._connection.execute(
            "SELECT readings FROM samples WHERE measured_at IS NULL AND boot_id != ?", [self._boot_id]
        )
        return sum(len(json.loads(sample)) for [sample] in rows)


@contextmanager
def open_buffer(path: Path, kit_id: str, boot_id: str) -> Iterator[ReadingBuffer]:
    """Create the file if it is absent. A storage error, also within the block, becomes a `KitError`."""
    try:
        path.parent.mkdir(parents=True, exist_ok=True)
        path.touch(mode=0o600)
        with closing(sqlite3.connect(path)) as connection:
            connection.executescript(SCHEMA)
            _claim_buffer(connection, kit_id)
            yield ReadingBuffer(connection, boot_id)
    except (OSError, sqlite3.Error) as error:
        raise KitError(f"Cannot use the buffer at {path}: {error}") from error


def _claim_buffer(connection: sqlite3.Connection, kit_id: str) -> None:
    """Refuse another kit's buffer, whose readings would reach the charts of this kit's patients."""
    with connection:
        owner = connection.execute("SELECT id FROM kit").fetchone()
        if owner is None:
            connection.execute("INSERT INTO kit VALUES (?, '{}')", [kit_id])
        elif owner[0] != kit_id:
            raise KitError(f"The buffer belongs to kit {owner[0]}, not {kit_id}. Use another --buffer file.")
