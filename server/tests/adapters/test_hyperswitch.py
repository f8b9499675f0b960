from threading import Event
from uuid import UUID

import pytest

from tests.support.hyperswitch_mock import PAID_LINK, run_hyperswitch_mock
from tidemark.adapters.hyperswitch import HyperswitchGateway
from tidemark.adapters.payment_gateway import GatewayError, GatewayOrder, GatewayRejectionError, GatewayStatus

PAYMENT_ID, CUSTOMER_ID, REFUND_ID = UUID(int=1), UUID(int=2), UUID(int=3)
ORDER = GatewayOrder(PAYMENT_ID, CUSTOMER_ID, 18_750)
ORDER_BODY = {
    "payment_id": str(PAYMENT_ID),
    "amount": 18_750,
    "currency": "USD",
    "capture_method": "automatic",
    "customer": {"id": str(CUSTOMER_ID)},
}


@pytest.fixture
def mock(monkeypatch):
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    with run_hyperswitch_mock() as server:
        server.set_response(200, {"status": "succeeded", "payment_link": None, "payment_method_data": None})
        yield server


@pytest.fixture
def gateway(mock):
    return HyperswitchGateway(f"{mock.url}/")


def test_charge_is_an_off_session_payment_with_the_orders_id(gateway, mock):
    gateway.charge_saved_card("key", ORDER, "pm_1")

    expected_body = ORDER_BODY | {
        "confirm": True,
        "off_session": True,
        "authentication_type": "no_three_ds",
        "recurring_details": {"type": "payment_method_id", "data": "pm_1"},
    }
    assert mock.requests == [("POST /payments", "key", expected_body)]


def test_link_shows_the_consent_text(gateway, mock):
    gateway.create_payment_link("key", ORDER, "Bayside", "You agree.")

    assert mock.requests[0].body == ORDER_BODY | {
        "payment_link": True,
        "session_expiry": 2_592_000,
        "setup_future_usage": "off_session",
        "payment_link_config": {
            "seller_name": "Bayside",
            "custom_message_for_card_terms": "You agree.",
            "show_card_terms": "always",
        },
    }


def test_link_without_consent_text_saves_no_card(gateway, mock):
    gateway.create_payment_link("key", ORDER, "Bayside", None)

    assert "setup_future_usage" not in mock.requests[0].body


def test_link_result_has_its_url(gateway, mock):
    mock.set_response(
        200, {"status": "requires_payment_method", "payment_link": {"link": "https://pay.test/1"}}
    )

    assert gateway.create_payment_link("key", ORDER, "Bayside", None).link_url == "https://pay.test/1"


def test_refund_has_its_own_id(gateway, mock):
    gateway.refund_payment("key", REFUND_ID, PAYMENT_ID, 500)

    expected_body = {"refund_id": str(REFUND_ID), "payment_id": str(PAYMENT_ID), "amount": 500}
    assert mock.requests == [("POST /refunds", "key", expected_body)]


def test_status_reads_force_a_sync(gateway, mock):
    gateway.get_payment_status("key", PAYMENT_ID)
    gateway.get_refund_status("key", REFUND_ID)

    assert [request.route for request in mock.requests] == [
        f"GET /payments/{PAYMENT_ID}?force_sync=true",
        f"GET /refunds/{REFUND_ID}?force_sync=true",
    ]


@pytest.mark.parametrize(
    ("status", "expected_name"),
    [
        ("succeeded", "SUCCEEDED"),
        ("failed", "DECLINED"),
        ("cancelled", "CANCELLED"),
        ("cancelled_post_capture", "CANCELLED"),
        ("expired", "EXPIRED"),
        ("requires_payment_method", "AWAITING_PAYER"),
        ("requires_confirmation", "AWAITING_PAYER"),
        ("requires_customer_action", "AWAITING_PAYER"),
        ("processing", "PROCESSING"),
        ("requires_merchant_action", "PROCESSING"),
        ("requires_capture", "PROCESSING"),
        ("partially_captured", "PROCESSING"),
        ("partially_captured_and_capturable", "PROCESSING"),
        ("partially_authorized_and_requires_capture", "PROCESSING"),
        ("partially_captured_and_processing", "PROCESSING"),
        ("conflicted", "PROCESSING"),
        ("review", "PROCESSING"),
    ],
)
def test_payment_status_is_mapped(gateway, mock, status, expected_name):
    mock.set_response(200, {"status": status})

    assert gateway.get_payment_status("key", PAYMENT_ID).status.name == expected_name


@pytest.mark.parametrize(
    ("status", "expected_name"),
    [("succeeded", "SUCCEEDED"), ("failed", "DECLINED"), ("pending", "PROCESSING"), ("review", "PROCESSING")],
)
def test_refund_status_is_mapped(gateway, mock, status, expected_name):
    mock.set_response(200, {"status": status})

    assert gateway.get_refund_status("key", REFUND_ID).status.name == expected_name


def test_paid_link_reports_its_card(gateway, mock):
    mock.set_response(200, PAID_LINK)

    result = gateway.get_payment_status("key", PAYMENT_ID)

    assert (result.card_brand, result.card_last4, result.consented_card_token) == ("Visa", "4242", "pm_1")


@pytest.mark.parametrize("changes", [{"customer_acceptance": None}, {"setup_future_usage": "on_session"}])
def test_card_token_is_dropped_without_consent(gateway, mock, changes):
    mock.set_response(200, PAID_LINK | changes)

    assert gateway.get_payment_status("key", PAYMENT_ID).consented_card_token is None


def test_refused_cancellation_reports_the_current_status(gateway, mock):
    responses = {f"POST /payments/{PAYMENT_ID}/cancel": (400, {"code": "IR_16"})}
    mock.build_response = lambda request: responses.get(request.route, (200, PAID_LINK))

    assert gateway.cancel_payment_link("key", PAYMENT_ID).status is GatewayStatus.SUCCEEDED


@pytest.mark.parametrize("body", [{"code": "HE_02"}, {"error": {"code": "HE_02"}}])
def test_missing_payment_is_not_found(gateway, mock, body):
    mock.set_response(404, body)

    assert gateway.get_payment_status("key", PAYMENT_ID).status is GatewayStatus.NOT_FOUND


def test_404_from_a_proxy_is_a_gateway_error(gateway, mock):
    mock.set_response(404, "Not Found")

    with pytest.raises(GatewayError):
        gateway.get_payment_status("key", PAYMENT_ID)


@pytest.mark.parametrize(
    ("status", "body", "expected_error"),
    [
        (401, {"code": "IR_01"}, GatewayRejectionError),
        (400, {"code": "IR_04"}, GatewayRejectionError),
        (400, {"code": "HE_01"}, GatewayError),
        (500, {"code": "HE_00"}, GatewayError),
        (504, "Gateway Timeout", GatewayError),
        (200, "Sign in", GatewayError),
    ],
)
def test_only_an_invalid_request_is_a_rejection(gateway, mock, status, body, expected_error):
    mock.set_response(status, body)

    with pytest.raises(GatewayError) as error:
        gateway.charge_saved_card("key", ORDER, "pm_1")

    assert error.type is expected_error


def test_timeout_is_an_unknown_outcome(mock):
    release = Event()

    def stall_request(_request):
        release.wait()
        return 200, PAID_LINK

    mock.build_response = stall_request

    with pytest.raises(GatewayError) as error:
        HyperswitchGateway(mock.url, timeout_seconds=0.1).charge_saved_card("key", ORDER, "pm_1")
    release.set()

    assert error.type is GatewayError
