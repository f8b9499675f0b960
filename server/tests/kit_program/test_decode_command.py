import json

import pytest
from click.testing import CliRunner

from tests.support.hl7_messages import HR, build_cuff_pair, build_frame, build_message, build_observation
from tidemark_kit.cli import main

FIRST_MESSAGE = build_message(build_observation(HR, 72), sent_at="20270105141000")
SECOND_MESSAGE = build_message(build_observation(HR, 74), sent_at="20270705141000")
EXPECTED_OUTPUT = (
    '{"measuredAt":"2027-01-05T21:10:00Z","kind":"hr","value":72,"held":false}\n'
    '{"measuredAt":"2027-07-05T20:10:00Z","kind":"hr","value":74,"held":false}\n'
)
PLAIN_CAPTURE = FIRST_MESSAGE + SECOND_MESSAGE
FRAMED_CAPTURE = build_frame(FIRST_MESSAGE) + build_frame(SECOND_MESSAGE)


@pytest.fixture
def run_decode(tmp_path):
    def run_command(capture, timezone="America/Denver"):
        path = tmp_path / "capture.hl7"
        path.write_bytes(capture)
        return CliRunner().invoke(main, ["decode", str(path), "--timezone", timezone], catch_exceptions=False)

    return run_command


@pytest.mark.parametrize("line_ending", [b"\r", b"\n", b"\r\n"])
@pytest.mark.parametrize("capture", [PLAIN_CAPTURE, FRAMED_CAPTURE], ids=["plain", "framed"])
def test_local_times_are_printed_in_utc(run_decode, capture, line_ending):
    assert run_decode(capture.replace(b"\r", line_ending)).stdout == EXPECTED_OUTPUT


@pytest.mark.parametrize(
    "capture",
    [
        pytest.param(b"\xef\xbb\xbf" + PLAIN_CAPTURE, id="byte order mark"),
        pytest.param(b"Room 2\n\n" + PLAIN_CAPTURE, id="title"),
        pytest.param(PLAIN_CAPTURE.replace(b"\r", b" \n\n  "), id="blank lines and spaces"),
        pytest.param(FIRST_MESSAGE.strip() + SECOND_MESSAGE.strip(), id="no final line endings"),
    ],
)
def test_edited_capture_gives_the_same_readings(run_decode, capture):
    assert run_decode(capture).stdout == EXPECTED_OUTPUT


def test_timezone_ignores_letter_case(run_decode):
    assert run_decode(PLAIN_CAPTURE, " america/denver ").stdout == EXPECTED_OUTPUT


def test_unknown_timezone_is_refused(run_decode):
    assert "'Denver' is not a time zone name" in run_decode(PLAIN_CAPTURE, "Denver").stderr


def test_repeated_cuff_pressure_is_held(run_decode):
    cuff_message = build_message(*build_cuff_pair(120, 80, time="20250110095000"))

    lines = run_decode(cuff_message + FIRST_MESSAGE + cuff_message).stdout.splitlines()

    assert [json.loads(line)["held"] for line in lines] == [False, False, False, True, True]


def test_decoding_continues_after_a_malformed_message(run_decode, caplog):
    assert run_decode(build_frame(b"noise") + FRAMED_CAPTURE).stdout == EXPECTED_OUTPUT
    assert caplog.messages == ["Message 1: refused: the message does not begin with a valid MSH segment"]


def test_truncated_last_frame_is_reported(run_decode, caplog):
    run_decode(FRAMED_CAPTURE + b"\x0bMSH|")

    assert caplog.messages == ["Discarded a frame with no end byte: byte_count=4"]


def test_file_without_hl7_is_refused(run_decode):
    result = run_decode(b"elapsed_seconds,hr\n0,80\n")

    assert result.exit_code == 1
    assert result.stderr.startswith("Error: The file has no valid HL7 v2 message.")
