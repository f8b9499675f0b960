import pytest

from tests.support.billing_client import BillingClient, GatewayClient


@pytest.fixture
def case(practice):
    return BillingClient(practice)


@pytest.fixture
def gateway(practice):
    return GatewayClient(practice)


@pytest.fixture
def card_case(case, gateway):
    """A case whose deposit was paid by link, with consent to save the card."""
    gateway.pay_link(case.create_deposit_link())
    case.get_billing()
    return case
