import pytest

from tests.support.responses import list_invalid_fields


def test_any_user_can_change_their_name(practice):
    assistant = practice.add_user("anesAssistant")

    assistant.patch("/me", {"displayName": " Zoë  O'Brien "})

    assert assistant.get("/me").json()["displayName"] == "Zoë O'Brien"


def test_account_update_cannot_change_the_role(practice):
    response = practice.add_user("officeStaff").patch("/me", {"role": "provider"})

    assert response.json()["role"] == "officeStaff"


@pytest.mark.parametrize("npi", ["1234567893", " 1234-567-893 ", "123 456 7893", "123.456.7893"])
def test_npi_is_stored_without_separators(provider, npi):
    assert provider.patch("/me", {"npi": npi}).json()["npi"] == "1234567893"


@pytest.mark.parametrize("npi", ["1234567890", "2134567893", "123456789", "12345678930", "123456789x"])
def test_mistyped_npi_is_refused(provider, npi):
    assert list_invalid_fields(provider.patch("/me", {"npi": npi})) == ["npi"]


def test_npi_can_be_cleared(provider):
    provider.patch("/me", {"npi": "1234567893"})

    assert provider.patch("/me", {"npi": " "}).json()["npi"] == ""
