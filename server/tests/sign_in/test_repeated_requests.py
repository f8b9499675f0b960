from datetime import timedelta

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.practice import generate_id
from tests.support.responses import get_problem
from tests.support.sign_in import request_code, verify_code

REQUEST_ID = "00000000-0000-4000-8000-000000000001"


@pytest.fixture
def send_verification(client, provider, code):
    return lambda: verify_code(client, provider.email, code, requestId=REQUEST_ID)


def test_repeated_start_sends_one_code(client, mailer, provider):
    run_concurrently(
        *[lambda: request_code(client, provider.email, requestId=REQUEST_ID).raise_for_status()] * 3
    )

    assert len(mailer.messages) == 1


def test_start_with_a_new_request_id_sends_a_new_code(client, mailer, provider):
    request_code(client, provider.email, requestId=REQUEST_ID)

    request_code(client, provider.email, requestId=generate_id())

    assert len(mailer.messages) == 2


def test_repeated_start_sends_the_code_after_a_mail_failure(client, mailer, provider):
    mailer.is_failing = True
    request_code(client, provider.email, requestId=REQUEST_ID)
    mailer.is_failing = False

    request_code(client, provider.email, requestId=REQUEST_ID)

    assert len(mailer.messages) == 1


def test_repeated_verification_returns_the_same_device_token(send_verification):
    responses = run_concurrently(*[send_verification] * 3)

    assert len({response.json()["deviceToken"] for response in responses}) == 1


def test_used_code_is_refused_with_another_request_id(client, provider, code, send_verification):
    send_verification()

    response = verify_code(client, provider.email, code, requestId=generate_id())

    assert get_problem(response) == (401, "expiredCode")


def test_request_id_does_not_replace_the_code(client, provider, wrong_code, send_verification):
    send_verification()

    assert verify_code(client, provider.email, wrong_code, requestId=REQUEST_ID).status_code == 401


def test_repeated_verification_is_refused_after_the_code_expires(send_verification, clock):
    send_verification()

    clock.shift(timedelta(minutes=10, seconds=1))

    assert get_problem(send_verification()) == (401, "expiredCode")


def test_repeated_verification_does_not_restore_a_revoked_device(provider, send_verification):
    provider.session_token = send_verification().json()["sessionToken"]

    provider.post("/auth/sign-out")

    assert get_problem(send_verification()) == (401, "deviceRevoked")
