from sqlalchemy import text

from dev.fakes.payment_gateway import FakeOutcome
from tests.support.responses import get_problem

PATH = "/billing/gateway"


def test_settings_do_not_reveal_the_key(provider, gateway):
    assert provider.get(PATH).json() == {"isAvailable": True, "isConnected": True}


def test_key_is_stored_encrypted(practice, gateway):
    query = text("SELECT api_key FROM gateway_accounts WHERE org_id = :org_id")
    with practice.context.session_factory() as db:
        stored_value = db.scalar(query, {"org_id": practice.id.hex})

    assert gateway.api_key.encode() not in stored_value


def test_key_that_the_gateway_rejects_is_refused(provider, gateway):
    gateway.fake.outcomes_by_api_key["mistyped"] = FakeOutcome.REJECT_KEY

    assert get_problem(provider.put(PATH, {"apiKey": "mistyped"})) == (409, "gatewayKeyRejected")


def test_key_cannot_be_replaced_while_a_link_needs_it(case, gateway):
    case.create_deposit_link()

    assert get_problem(case.user.put(PATH, {"apiKey": "new-key"})) == (409, "gatewayInUse")


def test_key_cannot_be_removed_while_a_link_needs_it(case, gateway):
    case.create_deposit_link()

    assert get_problem(case.user.delete(PATH)) == (409, "gatewayInUse")


def test_revoked_key_can_always_be_replaced(case, gateway):
    case.create_deposit_link()
    gateway.set_outcome("rejectKey")

    assert case.user.put(PATH, {"apiKey": "new-key"}).status_code == 204


def test_removing_a_key_leaves_other_organizations_connected(provider, gateway, other_practice):
    other_practice.provider.delete(PATH).raise_for_status()

    assert provider.get(PATH).json()["isConnected"] is True


def test_saved_card_is_not_offered_without_a_gateway(card_case):
    card_case.user.delete(PATH).raise_for_status()

    assert card_case.get_billing()["savedCard"] is None
