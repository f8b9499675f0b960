import pytest

from tests.support.concurrency import run_concurrently
from tests.support.responses import get_problem


def list_payers(user):
    return user.get("/payers").raise_for_status().json()


@pytest.fixture
def payer(practice):
    return practice.create_record("/payers", {"name": "Delta"})


def test_practice_starts_with_three_payers(provider):
    assert [(payer["name"], payer["kind"], payer["canBillOverage"]) for payer in list_payers(provider)] == [
        ("Self-pay", "selfPay", True),
        ("Insurance", "insurance", False),
        ("Medicaid", "insurance", False),
    ]


def test_concurrent_first_reads_create_each_payer_once(provider):
    results = run_concurrently(*[lambda: list_payers(provider)] * 3)

    assert [len(payers) for payers in results] == [3, 3, 3]


@pytest.mark.usefixtures("payer")
def test_added_payer_is_listed_by_name_after_the_default(provider):
    assert [payer["name"] for payer in list_payers(provider)] == [
        "Self-pay",
        "Delta",
        "Insurance",
        "Medicaid",
    ]


@pytest.mark.parametrize("changes", [{"isArchived": True}, {"kind": "insurance"}])
def test_default_payer_stays_active_and_self_pay(provider, changes):
    response = provider.patch(f"/payers/{list_payers(provider)[0]['id']}", changes)

    assert get_problem(response) == (409, "defaultPayerRequired")


def test_archived_payer_cannot_be_assigned(practice, provider, payer):
    provider.patch(f"/payers/{payer['id']}", {"isArchived": True})

    response = provider.patch(
        f"/appointments/{practice.create_appointment()['id']}", {"payerId": payer["id"]}
    )

    assert get_problem(response) == (409, "payerArchived")


def test_payer_of_another_organization_cannot_be_assigned(other_practice, payer):
    path = f"/appointments/{other_practice.create_appointment()['id']}"

    assert get_problem(other_practice.provider.patch(path, {"payerId": payer["id"]})) == (404, "notFound")


def test_assistant_cannot_add_a_payer(practice):
    assert practice.add_user("anesAssistant").post("/payers", {"name": "Delta"}).status_code == 403
