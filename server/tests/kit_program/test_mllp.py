from itertools import pairwise

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from tests.support.hl7_messages import build_frame
from tidemark_kit.mllp import FrameReader

payloads = st.binary(max_size=40).map(lambda data: data.translate(None, b"\x0b\x1c"))
paddings = st.sampled_from([b"", b"\n", b"\r\n", b"\x00\x00"])
split_offsets = st.lists(st.integers(0, 300)).map(sorted)


def read_chunks(*chunks):
    reader = FrameReader()
    return [payload for chunk in chunks for payload in reader.read_payloads(chunk)]


def test_frame_split_across_reads_is_read_once():
    assert read_chunks(b"\x0bfir", b"st\x1c", b"\r") == [b"first"]


@pytest.mark.parametrize("padding", [b"", b"\n", b"\x00\x00\x00"])
def test_two_frames_in_one_read_are_each_read_once(padding):
    assert read_chunks(build_frame(b"first") + padding + build_frame(b"second")) == [b"first", b"second"]


def test_truncated_frame_is_not_joined_to_the_next():
    assert read_chunks(b"\x0btrunca", build_frame(b"second")) == [b"second"]


def test_unframed_bytes_are_logged_once(caplog):
    read_chunks(b"MSH|first\r", b"MSH|second\r")

    assert caplog.messages == ["Discarding bytes outside MLLP frames"]


def test_oversized_payload_is_truncated_past_the_limit():
    [payload] = read_chunks(b"\x0b", *[b"x" * 600_000] * 4, b"\x1c\r")

    assert len(payload) == 1_000_001


@seed(1)
@settings(deadline=None)
@given(st.lists(st.tuples(payloads, paddings), max_size=6), split_offsets)
def test_any_chunking_yields_each_payload_once(frames, offsets):
    stream = b"".join(build_frame(payload) + padding for payload, padding in frames)
    chunks = [stream[start:end] for start, end in pairwise([0, *offsets, None])]

    assert read_chunks(*chunks) == [payload for payload, _ in frames]


@seed(2)
@settings(deadline=None)
@given(st.lists(st.binary() | st.sampled_from([b"\x0b", b"\x1c"])))
def test_frame_after_any_bytes_is_read(chunks):
    assert read_chunks(*chunks, build_frame(b"valid"))[-1] == b"valid"
