import socket
from contextlib import suppress
from copy import copy
from functools import partial
from itertools import product

import pytest
from redis import Redis
from starlette.websockets import WebSocketDisconnect

from tests.support.chart_client import ChartClient
from tests.support.kit_client import build_reading
from tests.support.live_server import LiveClient, wait_until
from tests.support.responses import receive_close_frame
from tests.system.services import ServerProcess

EVENTS_MISSED = (1013, "eventsMissed")
READING = build_reading("hr", 72, "10:01")
FULL_FRAME = [READING] * 1000
# Enough full frames to fill the kernel's socket buffers and then the subscriber's queue.
OVERFLOW_FRAME_COUNT = 100


def is_edit_relayed(chart, author, subscriber):
    with suppress(WebSocketDisconnect), subscriber.open_socket(f"{chart.path}/stream") as stream:
        version = stream.receive_json()["version"]
        ChartClient(author, chart.appointment).add_drug()
        return stream.receive_json()["version"] == version + 1
    return False


def count_acknowledgments(kit, frames):
    """Send `frames` on one connection, each after the previous acknowledgment, as a kit does."""
    acknowledgment_count = 0
    with kit.open_ingest_socket() as ingest_socket:
        for sequence_number, readings in enumerate(frames):
            ingest_socket.send_json({"sequenceNumber": sequence_number, "readings": readings})
            acknowledgment_count += ingest_socket.receive_json()["ackSequenceNumber"] == sequence_number
    return acknowledgment_count


def receive_until_closed(stream):
    try:
        while True:
            stream.receive_json()
    except WebSocketDisconnect as disconnect:
        return disconnect.code, disconnect.reason


@pytest.fixture
def subscriber(provider, second_client):
    """The provider, connected to the second server process."""
    user = copy(provider)
    user.client = second_client
    return user


@pytest.fixture(autouse=True)
def wait_for_relay(chart, provider, subscriber):
    """Also waits before each test, because the previous one may have interrupted Redis."""

    def wait_for_every_direction():
        for users in product([provider, subscriber], repeat=2):
            wait_until(partial(is_edit_relayed, chart, *users))

    wait_for_every_direction()
    return wait_for_every_direction


@pytest.fixture
def chart_stream(subscriber, chart, connected_kit):
    """The chart's stream from the second server process, after its initial message."""
    # The relay is ordered, so this edit's arrival shows that the kit's connection event has passed.
    wait_until(partial(is_edit_relayed, chart, chart.user, subscriber))
    with subscriber.open_socket(f"{chart.path}/stream") as stream:
        stream.receive_json()
        yield stream


def test_chart_edit_reaches_another_process(chart, chart_stream):
    result = chart.update_fields(officeAssistants="Sam")

    assert chart_stream.receive_json()["version"] == result["version"]


def test_reading_reaches_another_process(connected_kit, chart_stream):
    connected_kit.send_frame([READING])

    assert chart_stream.receive_json()["cells"][0]["monitor"]["value"] == 72


def test_subscriber_is_disconnected_when_redis_dies(redis, chart_stream):
    with redis.kill_temporarily():
        assert receive_close_frame(chart_stream) == EVENTS_MISSED


def test_subscriber_is_disconnected_when_redis_hangs(redis, chart_stream):
    with redis.suspend_temporarily():
        assert receive_close_frame(chart_stream) == EVENTS_MISSED


def test_subscriber_is_disconnected_when_another_process_drops_an_event(redis, chart, chart_stream):
    with Redis.from_url(redis.url) as redis_client:
        redis_client.execute_command("ACL SETUSER default -publish")
        try:
            chart.add_drug()
            redis_client.acl_log_reset()
            wait_until(redis_client.acl_log)
        finally:
            redis_client.execute_command("ACL SETUSER default +publish")

    assert receive_close_frame(chart_stream) == EVENTS_MISSED


def test_relay_resumes_after_redis_restarts(redis, wait_for_relay, chart, provider, subscriber):
    with redis.kill_temporarily():
        chart.add_drug()

    wait_for_relay()

    assert is_edit_relayed(chart, provider, subscriber) is True


def test_reading_is_charted_while_redis_is_dead(redis, connected_kit, chart):
    with redis.kill_temporarily():
        connected_kit.send_frame([READING])

        assert chart.get_cell("hr", "10:00")["value"] == 72


def test_hung_redis_does_not_block_a_kit(app, redis, production_environment, connected_kit, tmp_path):
    # With this timeout, a commit that waited for Redis would never be acknowledged.
    environment = production_environment | {"REDIS_URL": f"{redis.url}?socket_timeout=3600"}

    with ServerProcess(tmp_path, environment) as server, LiveClient(app, server.url) as client:
        connected_kit.client = client
        with redis.suspend_temporarily():
            assert count_acknowledgments(connected_kit, [[READING]] * 20) == 20


def test_stalled_subscriber_is_disconnected_instead_of_blocking_a_kit(provider, kit):
    with provider.open_socket(f"{kit.path}/stream") as stream:
        assert count_acknowledgments(kit, [FULL_FRAME] * OVERFLOW_FRAME_COUNT) == 100
        assert receive_until_closed(stream) == EVENTS_MISSED


def test_dead_subscriber_does_not_block_a_kit(provider, connected_kit, chart):
    with provider.open_socket(f"{chart.path}/stream") as stream:
        stream.receive_json()
        stream.connection.socket.shutdown(socket.SHUT_RDWR)

        assert count_acknowledgments(connected_kit, [[READING]] * 20) == 20


def test_hung_subscriber_process_does_not_block_a_kit(second_server, connected_kit, chart_stream):
    with second_server.suspend_temporarily():
        assert count_acknowledgments(connected_kit, [FULL_FRAME] * 5) == 5
