from contextlib import suppress
from datetime import datetime, timedelta, timezone

from hypothesis import given, seed, settings
from hypothesis import strategies as st

from tests.support.hl7_messages import (
    DBP,
    ETCO2,
    HR,
    RR,
    SBP,
    SPO2,
    TEMP,
    build_cuff_pair,
    build_message,
    build_observation,
    get_msa_segment,
)
from tidemark_kit.decoder import decode_message
from tidemark_kit.errors import MalformedMessageError
from tidemark_kit.hl7_message import build_acknowledgment
from tidemark_kit.readings import Reading

CODES = {"hr": HR, "sbp": SBP, "dbp": DBP, "spo2": SPO2, "etco2": ETCO2, "rr": RR, "temp": TEMP}
UNITS = {"etco2": "mm[Hg]", "temp": "Cel"}
VALID_MESSAGE = build_message(
    build_observation(HR, 80),
    build_observation(ETCO2, 5.1, "kPa"),
    *build_cuff_pair(120, 80, time="20250110095000.5-0600"),
    observed_at="20250110100000",
)

values_by_kind = st.dictionaries(st.sampled_from(list(CODES)), st.integers(0, 3000).map(lambda n: n / 10))
offsets = st.integers(-12 * 60, 14 * 60).map(lambda minutes: timezone(timedelta(minutes=minutes)))
times = st.builds(datetime.fromtimestamp, st.integers(0, 2**32), offsets)
replacements = st.binary(max_size=3) | st.sampled_from(
    [b"|", b"^", b"~", b"\\", b"&", b"\r", b"-", b"9", b"\rMSH"]
)


@st.composite
def corrupt_message(draw):
    payload = bytearray(VALID_MESSAGE)
    for _ in range(draw(st.integers(1, 6))):
        offset = draw(st.integers(0, len(payload)))
        payload[offset : offset + draw(st.integers(0, 80))] = draw(replacements)
    return bytes(payload)


def decode_or_refuse(payload):
    with suppress(MalformedMessageError):
        return decode_message(payload).readings
    return []


@seed(3)
@settings(deadline=None)
@given(values_by_kind, times, st.sampled_from([b"\r", b"\n", b"\r\n"]))
def test_encoded_readings_decode_unchanged(values, time, line_ending):
    segments = [build_observation(CODES[kind], value, UNITS.get(kind, "")) for kind, value in values.items()]
    payload = build_message(*segments, observed_at=f"{time:%Y%m%d%H%M%S%z}").replace(b"\r", line_ending)

    assert decode_message(payload).readings == [Reading(time, kind, value) for kind, value in values.items()]


@seed(4)
@settings(deadline=None, max_examples=500)
@given(corrupt_message())
def test_corrupted_message_is_refused_or_has_no_sentinel(payload):
    assert [reading for reading in decode_or_refuse(payload) if reading.value < 0] == []


@seed(5)
@settings(deadline=None, max_examples=300)
@given(corrupt_message() | st.binary())
def test_any_payload_can_be_acknowledged(payload):
    assert get_msa_segment(build_acknowledgment(payload, "AR"))[4:6] == "AR"
