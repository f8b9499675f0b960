from contextlib import ExitStack
from dataclasses import replace
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from dev.fakes.event_bus import InProcessEventBus
from dev.fakes.task_queue import create_eager_task_queue
from dev.settings import create_dev_settings
from tests.support.concurrency import run_concurrently
from tests.support.practice import generate_id
from tests.support.responses import get_problem
from tests.support.sign_in import request_code
from tidemark.core.clock import get_current_time
from tidemark.main import create_app


@pytest.fixture
def open_limited_client(database_url, adapters):
    """Each call starts another application, with limits of 2 for an address and 5 for a client."""
    limits = {"sign_in_limit_per_address": 2, "sign_in_limit_per_client": 5}
    settings = create_dev_settings(database_url).model_copy(update=limits)
    with ExitStack() as stack:

        def open_client():
            own_adapters = replace(
                adapters, event_bus=InProcessEventBus(), task_queue=create_eager_task_queue()
            )
            app = create_app(settings, own_adapters)
            return stack.enter_context(TestClient(app, client=(f"client-{generate_id()}", 1)))

        yield open_client


@pytest.fixture
def limited_client(open_limited_client):
    return open_limited_client()


def request_codes(client, email, count, **fields):
    return [request_code(client, email, **fields).status_code for _ in range(count)]


def test_address_limit_refuses_further_codes(limited_client, provider):
    assert request_codes(limited_client, provider.email, 3) == [204, 204, 429]


def test_address_limit_holds_across_applications_and_clients(open_limited_client, provider):
    request_codes(open_limited_client(), provider.email, 2)

    assert get_problem(request_code(open_limited_client(), provider.email)) == (429, "rateLimited")


def test_concurrent_requests_do_not_exceed_the_limit(limited_client, provider):
    responses = run_concurrently(*[lambda: request_code(limited_client, provider.email)] * 4)

    assert sorted(response.status_code for response in responses) == [204, 204, 429, 429]


def test_repeated_request_counts_once_for_the_address(limited_client, provider):
    assert request_codes(limited_client, provider.email, 3, requestId=generate_id()) == [204, 204, 204]


def test_client_limit_counts_refused_requests(limited_client):
    assert request_codes(limited_client, "nobody@example.com", 6) == [404, 404, 404, 404, 404, 429]


@pytest.mark.parametrize("path", ["/auth/email/verify", "/auth/apple", "/auth/google"])
def test_client_limit_covers_every_sign_in_route(limited_client, path):
    request_codes(limited_client, "nobody@example.com", 5)

    assert limited_client.post(path, json={}).status_code == 429


def test_client_limit_does_not_affect_another_client(open_limited_client, provider):
    request_codes(open_limited_client(), "nobody@example.com", 6)

    assert request_code(open_limited_client(), provider.email).status_code == 204


def test_retry_after_is_the_remainder_of_the_window(limited_client, provider, time_machine):
    time_machine.move_to(get_current_time().replace(microsecond=0), tick=False)
    request_codes(limited_client, provider.email, 2)

    time_machine.shift(timedelta(minutes=5))

    assert request_code(limited_client, provider.email).headers["Retry-After"] == "600"


def test_limit_resets_after_15_minutes(limited_client, provider, clock):
    request_codes(limited_client, provider.email, 3)

    clock.shift(timedelta(minutes=15))

    assert request_code(limited_client, provider.email).status_code == 204
