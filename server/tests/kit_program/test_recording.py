from datetime import UTC, datetime

import pytest

from tidemark_kit.errors import MalformedRecordingError
from tidemark_kit.readings import Reading, pack_frames
from tidemark_kit.recording import generate_readings
from tidemark_kit.recording_file import read_recording

START = datetime(2025, 1, 10, 9, 58, tzinfo=UTC)


@pytest.fixture
def load_readings(tmp_path):
    def load_text(text, encoding="utf-8"):
        path = tmp_path / "recording.csv"
        path.write_bytes(text.encode(encoding))
        return [(item.kind, item.value, item.held) for item in generate_readings(read_recording(path), START)]

    return load_text


def test_heart_rate_falls_back_to_pulse(load_readings):
    assert load_readings("elapsed_seconds,hr,pulse\n0,,82") == [("hr", 82, False)]


def test_heart_rate_of_zero_does_not_fall_back_to_pulse(load_readings):
    assert load_readings("elapsed_seconds,hr,pulse\n0,0,82") == [("hr", 0, False)]


def test_repeated_cuff_pair_is_held(load_readings):
    readings = load_readings("elapsed_seconds,sbp,dbp\n0,120,80\n2,,\n4,120,80\n6,120,78")

    assert [held for kind, _, held in readings if kind == "sbp"] == [False, True, False]


def test_half_a_cuff_pair_is_no_reading(load_readings):
    assert load_readings("elapsed_seconds,sbp,dbp\n0,120,\n2,,80") == []


def test_mean_pressure_is_no_reading(load_readings):
    assert load_readings("elapsed_seconds,map\n0,93") == []


@pytest.mark.parametrize(
    "text",
    [
        "elapsed_seconds;temp\n0;36,5",
        "elapsed_seconds\ttemp\n0\t36.5",
        'elapsed_seconds,temp\n0,"36,5"',
        " Elapsed Seconds , TEMP \n 0 , 36.5 ",
        "Case 12; room 2\n\nelapsed_seconds,temp\n0,36.5",
        "elapsed_seconds,temp\n\n,\n0,36.5\n\n",
        "\ufeffelapsed_seconds,temp\r\n0,36.5\r\n",
        "temp,elapsed_seconds\n36.5,0",
    ],
)
def test_spreadsheet_variant_gives_the_same_reading(load_readings, text):
    assert load_readings(text) == [("temp", 36.5, False)]


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "Line 1: expected a header row"),
        ("elapsed_seconds,sp02\n0,99", "Line 1: unknown column 'sp02'"),
        ("elapsed_seconds,hr,hr\n0,80,81", "Line 1: column hr appears more than once"),
        ("Title\nelapsed_seconds,hr\n\n0,fast", "Line 4: hr='fast' is not a number"),
        ("elapsed_seconds,hr\n0,inf", "Line 2: hr='inf' is not a number"),
        ("elapsed_seconds,temp\n0,36,5", "Line 2: expected 2 fields, as in the header, but found 3"),
        ("elapsed_seconds;hr\n1,234;80", "Line 2: elapsed_seconds='1,234' is ambiguous"),
        ("elapsed_seconds,hr\n,80", "Line 2: elapsed_seconds must be a number from 0 to 604800"),
        ("elapsed_seconds,hr\n4,80\n2,80", "Line 3: elapsed_seconds=2 is less than the previous row's 4"),
    ],
)
def test_malformed_file_error_names_the_line(load_readings, text, expected_message):
    with pytest.raises(MalformedRecordingError, match=expected_message):
        load_readings(text)


def test_file_in_another_encoding_is_refused(load_readings):
    with pytest.raises(MalformedRecordingError, match="Line 1: the text is not UTF-8"):
        load_readings("elapsed_seconds,hr\n0,80", encoding="utf-16")


def test_frame_holds_at_most_1000_readings():
    frames = pack_frames([Reading(START, "hr", 80)] * 2001)

    assert [len(frame) for frame in frames] == [1000, 1000, 1]


def test_cuff_pair_is_not_split_between_frames():
    readings = [Reading(START, "hr", 80)] * 999 + [Reading(START, "sbp", 120), Reading(START, "dbp", 80)]

    assert [len(frame) for frame in pack_frames(readings)] == [999, 2]
