import pytest

from tidemark_kit.buffer import UptimeReading
from tidemark_kit.errors import KitError


def add_heart_rates(buffer, uptimes):
    buffer.add_readings([UptimeReading(uptime, "hr", 80) for uptime in uptimes], {})


def list_timestamps(buffer):
    return [reading.measured_at.timestamp() for reading in buffer.get_next_batch().readings]


@pytest.fixture
def buffer(open_kit_buffer):
    """Holds one reading from uptime 5, before any clock check."""
    with open_kit_buffer() as buffer:
        add_heart_rates(buffer, [5])
        yield buffer


@pytest.fixture
def checked_buffer(buffer):
    buffer.set_boot_time(1000)
    return buffer


@pytest.fixture
def next_boot_buffer(buffer, open_kit_buffer):
    with open_kit_buffer(boot_id="boot-2") as next_boot_buffer:
        next_boot_buffer.set_boot_time(9000)
        yield next_boot_buffer


def test_nothing_is_sent_before_the_clock_is_checked(buffer):
    assert list_timestamps(buffer) == []


def test_restarted_process_delivers_the_same_boot(buffer, open_kit_buffer):
    with open_kit_buffer() as reopened_buffer:
        reopened_buffer.set_boot_time(1000)

        assert list_timestamps(reopened_buffer) == [1005]


def test_checked_boot_is_delivered_after_a_reboot(checked_buffer, next_boot_buffer):
    assert list_timestamps(next_boot_buffer) == [1005]


def test_unchecked_boot_is_not_delivered_after_a_reboot(next_boot_buffer):
    assert list_timestamps(next_boot_buffer) == []


def test_unchecked_boot_stays_buffered_when_later_readings_are_deleted(next_boot_buffer):
    add_heart_rates(next_boot_buffer, [1])

    next_boot_buffer.delete_batch(next_boot_buffer.get_next_batch())

    assert next_boot_buffer.count_undeliverable_readings() == 1


def test_clock_correction_moves_only_later_readings(checked_buffer):
    checked_buffer.set_boot_time(1002)
    add_heart_rates(checked_buffer, [10])

    assert list_timestamps(checked_buffer) == [1005, 1012]


def test_reading_added_during_a_send_is_not_deleted(checked_buffer):
    batch = checked_buffer.get_next_batch()
    add_heart_rates(checked_buffer, [6])

    checked_buffer.delete_batch(batch)

    assert list_timestamps(checked_buffer) == [1006]


def test_live_reading_is_sent_ahead_of_the_backlog(checked_buffer):
    add_heart_rates(checked_buffer, range(10, 3000))

    add_heart_rates(checked_buffer, [5000])

    assert list_timestamps(checked_buffer)[-1] == 6000


def test_batch_reports_the_oldest_remaining_reading(checked_buffer):
    add_heart_rates(checked_buffer, range(10, 3000))

    assert checked_buffer.get_next_batch().oldest_remaining_at.timestamp() == 1005


def test_last_batch_reports_no_remaining_reading(checked_buffer):
    assert checked_buffer.get_next_batch().oldest_remaining_at is None


def test_batch_of_complete_samples_fits_one_frame(checked_buffer):
    kinds = ["hr", "sbp", "dbp", "spo2", "etco2", "rr", "temp"]
    checked_buffer.add_readings(
        [UptimeReading(uptime, kind, 40) for uptime in range(200) for kind in kinds], {}
    )

    assert [reading.kind for reading in checked_buffer.get_next_batch().readings] == kinds * 142


def test_buffer_of_another_kit_is_refused(buffer, open_kit_buffer):
    with pytest.raises(KitError, match="belongs to kit kit-1, not kit-2"), open_kit_buffer(kit_id="kit-2"):
        pass


def test_file_of_another_format_is_refused(open_kit_buffer, tmp_path):
    (tmp_path / "buffer.sqlite3").write_text("not a database")

    with pytest.raises(KitError, match="Cannot use the buffer at"), open_kit_buffer():
        pass


def test_only_the_owner_can_read_the_buffer(buffer, tmp_path):
    assert {path.stat().st_mode & 0o777 for path in tmp_path.iterdir()} == {0o600}
