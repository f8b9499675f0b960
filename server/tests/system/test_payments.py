"""`tidemark serve` and `tidemark worker`, with the Hyperswitch adapter pointed at a mock."""

from concurrent.futures import ThreadPoolExecutor
from threading import Event
from uuid import UUID

import pytest
from sqlalchemy import text

from tests.support.billing_client import BillingClient
from tests.support.hyperswitch_mock import PAID_LINK, run_hyperswitch_mock
from tests.support.live_server import wait_until
from tests.support.responses import get_problem
from tests.system.services import ServerProcess, WorkerProcess
from tidemark.appointments.service import lock_appointment

LINK_URL = "https://pay.test/1"
OPEN_LINK = {"status": "requires_payment_method", "payment_link": {"link": LINK_URL}}
LOCK_WAIT_QUERY = text("SELECT COUNT(*) FROM information_schema.processlist WHERE info LIKE '%FOR UPDATE'")


@pytest.fixture
def hyperswitch():
    with run_hyperswitch_mock() as mock:
        yield mock


@pytest.fixture
def environment(production_environment, hyperswitch):
    return production_environment | {"PAYMENT_GATEWAY_URL": hyperswitch.url}


@pytest.fixture
def server(tmp_path, environment):
    with ServerProcess(tmp_path, environment) as process:
        yield process


@pytest.fixture
def case(practice, hyperswitch):
    practice.provider.put("/billing/gateway", {"apiKey": "key"}).raise_for_status()
    hyperswitch.set_response(200, OPEN_LINK)
    return BillingClient(practice)


def kill_server_before_commit(server, hyperswitch, practice, case):
    """Take the appointment's lock as the gateway answers, and kill the server while it waits for it."""
    has_lock = Event()
    with practice.context.session_factory() as blocker, ThreadPoolExecutor() as executor:

        def answer_charge(_request):
            lock_appointment(blocker, UUID(case.chart.id))
            has_lock.set()
            return 200, PAID_LINK

        hyperswitch.build_response = answer_charge
        executor.submit(case.pay_overage)
        wait_until(has_lock.is_set)
        wait_until(lambda: blocker.scalar(LOCK_WAIT_QUERY))
        server.stop_process()
    hyperswitch.set_response(200, PAID_LINK)
    server.start_process()


def test_server_killed_between_the_answer_and_the_commit_charges_once(server, hyperswitch, practice, case):
    case.create_deposit_link()
    hyperswitch.set_response(200, PAID_LINK)
    case.get_billing()
    hyperswitch.requests.clear()

    kill_server_before_commit(server, hyperswitch, practice, case)

    assert get_problem(case.pay_overage()) == (409, "paymentUnconfirmed")
    assert case.get_billing()["balanceCents"] == 0
    assert [request.route for request in hyperswitch.requests].count("POST /payments") == 1


def test_worker_emails_an_invoice_that_was_queued_before_it_started(case, environment, smtp_server, tmp_path):
    case.send_invoice().raise_for_status()

    with WorkerProcess(tmp_path, environment):
        wait_until(lambda: case.get_billing()["emails"][0]["state"] == "sent")

    [message] = [item for item in smtp_server.handler.messages if item["To"] == "payer@example.com"]
    assert LINK_URL in message.get_body().get_content()


def test_invoice_is_saved_while_redis_is_down(case, redis, server):
    with redis.kill_temporarily():
        case.send_invoice(email="waiting@example.com").raise_for_status()
        server.wait_for_log("waits for the periodic task")

    assert case.get_billing()["emails"][0]["state"] == "queued"
