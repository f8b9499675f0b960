import sqlite3
from datetime import UTC, datetime
from unittest.mock import Mock

import pytest

from tests.support.hl7_messages import (
    ETCO2,
    HR,
    PATIENT_NAME,
    build_cuff_pair,
    build_message,
    build_observation,
    get_msa_segment,
)
from tidemark_kit.receiver import MessageReceiver

BOOT_TIME = datetime(2025, 1, 10, 10, tzinfo=UTC).timestamp()
HEART_RATE = build_observation(HR, 80)
CUFF_AT_0950 = build_cuff_pair(120, 80, time="20250110095000")


@pytest.fixture
def buffer(open_kit_buffer):
    """Uptime 0 is 10:00 UTC."""
    with open_kit_buffer() as buffer:
        buffer.set_boot_time(BOOT_TIME)
        yield buffer


@pytest.fixture
def receiver(buffer):
    return MessageReceiver(buffer, Mock())


def list_times(buffer, kind):
    """Return the time and held flag of each buffered reading of `kind`."""
    readings = buffer.get_next_batch().readings
    return [(f"{item.measured_at:%H:%M:%S}", item.held) for item in readings if item.kind == kind]


def test_acknowledgment_carries_the_control_id(receiver):
    assert get_msa_segment(receiver.receive_message(build_message(HEART_RATE), 0)) == "MSA|AA|MESSAGE7"


def test_refusal_carries_the_control_id(receiver):
    assert get_msa_segment(receiver.receive_message(build_message(sent_at=""), 0)) == "MSA|AR|MESSAGE7"


def test_acknowledged_reading_is_committed(receiver, open_kit_buffer):
    receiver.receive_message(build_message(HEART_RATE), receipt_uptime=5)

    with open_kit_buffer() as reopened_buffer:
        assert list_times(reopened_buffer, "hr") == [("10:00:05", False)]


def test_failed_write_is_acknowledged_as_an_error(receiver, buffer, monkeypatch):
    monkeypatch.setattr(buffer, "add_readings", Mock(side_effect=sqlite3.OperationalError("disk is full")))

    assert get_msa_segment(receiver.receive_message(build_message(HEART_RATE), 0)) == "MSA|AE|MESSAGE7"


def test_wrong_monitor_clock_gives_receipt_time_minus_age(receiver, buffer):
    message = build_message(HEART_RATE, sent_at="20130103021743", observed_at="20130103021700")

    receiver.receive_message(message, receipt_uptime=60)

    assert buffer.get_next_batch().readings[0].measured_at.isoformat() == "2025-01-10T10:00:17+00:00"


def test_readings_continue_after_the_monitor_clock_jumps_back_70_minutes(receiver, buffer):
    receiver.receive_message(build_message(HEART_RATE, sent_at="20250110100000"), receipt_uptime=0)

    receiver.receive_message(build_message(HEART_RATE, sent_at="20250110085100"), receipt_uptime=60)

    assert list_times(buffer, "hr") == [("10:00:00", False), ("10:01:00", False)]


def test_cuff_pressure_from_before_a_backward_clock_jump_is_held(receiver, buffer):
    receiver.receive_message(build_message(*CUFF_AT_0950, sent_at="20250110085100"), receipt_uptime=60)

    assert list_times(buffer, "sbp") == [("10:01:00", True)]


def test_observation_slightly_after_its_message_gets_the_receipt_time(receiver, buffer):
    message = build_message(HEART_RATE, sent_at="20250110100000", observed_at="20250110100003")

    receiver.receive_message(message, receipt_uptime=0)

    assert list_times(buffer, "hr") == [("10:00:00", False)]


def test_old_cuff_pressure_keeps_its_time_when_first_received(receiver, buffer):
    receiver.receive_message(build_message(*CUFF_AT_0950, sent_at="20250110100100"), receipt_uptime=60)

    assert list_times(buffer, "sbp") == [("09:50:00", False)]


def test_repeated_cuff_pressure_is_held_after_a_restart(receiver, buffer, open_kit_buffer):
    receiver.receive_message(build_message(*CUFF_AT_0950, sent_at="20250110100000"), receipt_uptime=0)

    with open_kit_buffer() as reopened_buffer:
        message = build_message(*CUFF_AT_0950, sent_at="20250110100100")
        MessageReceiver(reopened_buffer, Mock()).receive_message(message, receipt_uptime=60)

    assert list_times(buffer, "sbp") == [("09:50:00", False), ("09:50:00", True)]


def test_buffer_holds_no_patient_details(receiver, tmp_path):
    receiver.receive_message(build_message(HEART_RATE), 0)

    assert b"TORRES" not in b"".join(path.read_bytes() for path in tmp_path.iterdir())


@pytest.mark.parametrize(
    "payload",
    [
        PATIENT_NAME.encode(),
        build_message(sent_at=PATIENT_NAME),
        build_message(build_observation(HR, PATIENT_NAME)),
        build_message(build_observation(HR, 80, time=PATIENT_NAME)),
        build_message(build_observation(ETCO2, 38, unit=PATIENT_NAME)),
    ],
)
def test_log_holds_no_message_content(receiver, caplog, payload):
    receiver.receive_message(payload, 0)

    [line] = caplog.messages
    assert "TOR" not in line


def test_repeated_warning_is_logged_once(receiver, caplog):
    for uptime in range(3):
        receiver.receive_message(build_message(build_observation(ETCO2, 5, "%")), uptime)

    assert len(caplog.messages) == 1
