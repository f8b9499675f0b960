import pytest

from tests.support.hl7_messages import (
    ETCO2,
    HR,
    PULSE,
    RR,
    SBP,
    SPO2,
    TEMP,
    build_cuff_pair,
    build_message,
    build_observation,
)
from tidemark_kit.decoder import decode_message
from tidemark_kit.errors import MalformedMessageError


def decode_values(*segments, **fields):
    readings = decode_message(build_message(*segments, **fields)).readings
    return [(reading.kind, reading.value) for reading in readings]


def decode_time(time="", **fields):
    [reading] = decode_message(build_message(build_observation(HR, 80, time=time), **fields)).readings
    return reading.measured_at.isoformat()


@pytest.mark.parametrize(
    ("expected_kind", "codes"),
    [
        ("hr", "147842 149530 149538 149514 149522 149546 0002-4182 0002-480a"),
        ("sbp", "150021 150301 0002-4a05"),
        ("dbp", "150022 150302 0002-4a06"),
        ("spo2", "150456 0002-4bb8 0002-4BB8"),
        ("etco2", "151708 151712 151728 0002-50b0"),
        ("rr", "151594 151570 151578 151562 194600 0002-5000"),
        ("temp", "150344 188420 188496 192711 0002-4b60 0002-f0c7"),
    ],
)
def test_codes_decode_to_their_kind(expected_kind, codes):
    unit = "266016" if expected_kind == "etco2" else ""

    results = {code: decode_values(build_observation(code, 37, unit)) for code in codes.split()}

    assert results == {code: [(expected_kind, 37)] for code in codes.split()}


def test_arterial_pressure_is_not_a_cuff_pressure():
    assert decode_values(build_observation("150037", 120), build_observation("150038", 70)) == []


@pytest.mark.parametrize("unit", ["266560^MDC_DIM_FAHR^MDC", "0004-1140", "[degF]^^UCUM"])
def test_fahrenheit_is_converted_to_celsius(unit):
    assert decode_values(build_observation(TEMP, 99.5, unit)) == [("temp", 37.5)]


@pytest.mark.parametrize("unit", ["265987", "0004-0f03", "kPa", "^kPa"])
def test_kilopascals_are_converted_to_mmhg(unit):
    segments = [build_observation(ETCO2, 5, unit), *build_cuff_pair(16, 10, unit=unit)]

    assert decode_values(*segments) == [("etco2", 37.5), ("sbp", 120), ("dbp", 75)]


@pytest.mark.parametrize("unit", ["262688^MDC_DIM_PERCENT^MDC", ""])
def test_etco2_without_a_pressure_unit_is_dropped_with_a_warning(unit):
    message = decode_message(build_message(build_observation(ETCO2, 5, unit)))

    assert message.readings == []
    assert message.warnings == ["dropped etco2 (code 151708): the unit in OBX-6 is not mmHg or kPa"]


def test_ecg_rate_is_preferred_to_pulse():
    assert decode_values(build_observation(PULSE, 88), build_observation(HR, 80)) == [("hr", 80)]


def test_ecg_rate_of_zero_is_preferred_to_pulse():
    assert decode_values(build_observation(PULSE, 88), build_observation(HR, 0)) == [("hr", 0)]


def test_pulse_replaces_an_invalid_ecg_rate():
    assert decode_values(build_observation(HR, -100), build_observation(PULSE, 88)) == [("hr", 88)]


def test_capnograph_rate_is_preferred_to_the_generic_rate():
    assert decode_values(build_observation(RR, 22), build_observation("151594", 14)) == [("rr", 14)]


@pytest.mark.parametrize("first_code", [TEMP, "188420"])
def test_only_the_first_temperature_channel_is_used(first_code):
    assert decode_values(build_observation(first_code, 36.4), build_observation(TEMP, 33)) == [("temp", 36.4)]


@pytest.mark.parametrize("value", ["", '""', -100, -999, -99.9, -1000, 8388607, "---", "nan", "1e2", "80^81"])
def test_invalid_value_is_dropped(value):
    assert decode_values(build_observation(HR, value), build_observation(SPO2, 98)) == [("spo2", 98)]


@pytest.mark.parametrize(
    "fields", [{"status": "X"}, {"flags": "INV"}, {"flags": "DEMO"}, {"flags": "H~DEMO"}]
)
def test_value_marked_invalid_or_simulated_is_dropped(fields):
    assert decode_values(build_observation(HR, 80, **fields)) == []


@pytest.mark.parametrize(
    "fields",
    [
        {"message_type": "ORU^R40^ORU_R40"},
        {"message_type": "ADT^A01"},
        {"service": "ALARM"},
        {"service": "196616^MDC_EVT_ALARM^MDC"},
        {"service": "CONTINUOUS WAVEFORM"},
    ],
)
def test_number_outside_a_vitals_report_is_no_reading(fields):
    assert decode_values(build_observation(HR, 150), **fields) == []


def test_waveform_sample_is_no_reading():
    assert decode_values(build_observation(SPO2, 51, value_type="NA")) == []


@pytest.mark.parametrize(("systolic", "diastolic"), [(2047, 238), (120, -999), ("", 80)])
def test_failed_cuff_cycle_yields_neither_number(systolic, diastolic):
    assert decode_values(*build_cuff_pair(systolic, diastolic)) == []


def test_failed_cuff_cycle_keeps_the_previous_cycle():
    segments = [*build_cuff_pair(120, 80, time="20250110095500"), *build_cuff_pair(2047, 238)]

    assert decode_values(*segments) == [("sbp", 120), ("dbp", 80)]


def test_equal_values_with_different_times_are_two_readings():
    segments = [build_observation(SBP, 120, time=time) for time in ("202501100950", "202501100955")]

    assert decode_values(*segments) == [("sbp", 120), ("sbp", 120)]


def test_repeated_observation_is_one_reading():
    assert decode_values(*[build_observation(HR, 80)] * 2) == [("hr", 80)]


def test_observation_time_is_preferred_to_the_request_time():
    assert decode_time("20250110095000", observed_at="20250110100000") == "2025-01-10T09:50:00"


def test_request_time_is_preferred_to_the_message_time():
    assert decode_time(observed_at="20250110100000") == "2025-01-10T10:00:00"


def test_time_without_an_offset_takes_the_message_offset():
    assert decode_time("20250110095000", sent_at="20250110100100-0330") == "2025-01-10T09:50:00-03:30"


def test_time_of_17_digits_has_milliseconds():
    assert decode_time("20250110095012345") == "2025-01-10T09:50:12.345000"


@pytest.mark.parametrize("time", ["2025-03-05", "20250110", "20251310095000", "00000000000000"])
def test_invalid_time_drops_only_its_observation(time):
    assert decode_values(build_observation(HR, 80, time=time), build_observation(RR, 12)) == [("rr", 12)]


def test_message_can_declare_other_delimiters():
    payload = build_message(build_observation(HR, 80), build_observation(RR, 12, flags="H~INV"))

    readings = decode_message(payload.translate(bytes.maketrans(b"|^~", b"#$!"))).readings

    assert [reading.value for reading in readings] == [80]


def test_patient_name_in_any_encoding_is_ignored():
    payload = build_message(build_observation(HR, 80)).replace(b"MAYA", b"JOS\xc9\x85")

    assert [reading.value for reading in decode_message(payload).readings] == [80]


@pytest.mark.parametrize(
    ("payload", "expected_error"),
    [
        (b"", "does not begin with a valid MSH segment"),
        (b"MSH|||||", "does not begin with a valid MSH segment"),
        (build_message(sent_at=""), "MSH-7 is empty"),
        (build_message(sent_at="today"), "MSH-7 is not a time"),
        (build_message("PID|||2"), "more than one PID segment"),
        (build_message(r"MSH|^~\&|"), "more than one MSH segment"),
    ],
)
def test_malformed_message_error_names_the_cause(payload, expected_error):
    with pytest.raises(MalformedMessageError, match=expected_error):
        decode_message(payload)
