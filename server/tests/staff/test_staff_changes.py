import pytest

from tests.support.concurrency import run_concurrently
from tests.support.responses import get_problem

REMOVALS = [{"role": "officeStaff"}, {"isActive": False}]


@pytest.mark.parametrize("role", ["anesAssistant", "officeStaff"])
def test_only_managers_change_staff(practice, role):
    user = practice.add_user(role)

    assert get_problem(user.patch(f"/staff/{user.id}", {"role": "admin"})) == (403, "forbidden")


def test_admin_can_make_another_user_a_provider(practice):
    assistant = practice.add_user("anesAssistant")

    practice.add_user("admin").patch(f"/staff/{assistant.id}", {"role": "provider"})

    assert assistant.get("/me").json()["role"] == "provider"


@pytest.mark.parametrize("role", ["provider", "anesAssistant"])
def test_admin_cannot_take_a_clinical_role(practice, role):
    admin = practice.add_user("admin")

    assert get_problem(admin.patch(f"/staff/{admin.id}", {"role": role})) == (403, "selfPromotion")


def test_admin_can_lower_their_own_role(practice):
    admin = practice.add_user("admin")

    assert admin.patch(f"/staff/{admin.id}", {"role": "officeStaff"}).json()["role"] == "officeStaff"


@pytest.mark.parametrize("change", REMOVALS)
def test_last_active_manager_cannot_be_removed(practice, provider, change):
    provider.patch(f"/staff/{practice.add_user('admin').id}", {"isActive": False})

    assert get_problem(provider.patch(f"/staff/{provider.id}", change)) == (409, "lastManager")


@pytest.mark.parametrize("change", REMOVALS)
def test_one_of_two_managers_who_remove_each_other_at_once_is_refused(practice, provider, change):
    admin = practice.add_user("admin")

    responses = run_concurrently(
        lambda: provider.patch(f"/staff/{admin.id}", change),
        lambda: admin.patch(f"/staff/{provider.id}", change),
    )

    assert sorted(response.status_code // 100 for response in responses) == [2, 4]


@pytest.mark.parametrize("change", REMOVALS)
def test_one_of_two_managers_who_remove_themselves_at_once_is_refused(practice, provider, change):
    admin = practice.add_user("admin")

    responses = run_concurrently(
        lambda: provider.patch(f"/staff/{provider.id}", change),
        lambda: admin.patch(f"/staff/{admin.id}", change),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_deactivation_ends_the_users_session(practice, provider):
    assistant = practice.add_user("anesAssistant")

    provider.patch(f"/staff/{assistant.id}", {"isActive": False})

    assert get_problem(assistant.get("/me")) == (401, "deviceRevoked")


def test_reactivation_does_not_revive_a_device_token(client, practice, provider):
    assistant = practice.add_user("anesAssistant")
    provider.patch(f"/staff/{assistant.id}", {"isActive": False})
    provider.patch(f"/staff/{assistant.id}", {"isActive": True}).raise_for_status()

    response = client.post("/auth/unlock", json={"deviceToken": assistant.device_token})

    assert get_problem(response) == (401, "deviceRevoked")


def test_saving_an_active_user_as_active_keeps_their_session(practice, provider):
    assistant = practice.add_user("anesAssistant")

    provider.patch(f"/staff/{assistant.id}", {"isActive": True})

    assert assistant.get("/me").status_code == 200


def test_user_of_another_practice_is_not_found(provider, other_practice):
    response = provider.patch(f"/staff/{other_practice.provider.id}", {"isActive": False})

    assert get_problem(response) == (404, "notFound")
