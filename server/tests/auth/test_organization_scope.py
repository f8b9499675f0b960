import pytest

from tests.support.times import CASE_DATE


@pytest.fixture
def other_provider(other_practice):
    return other_practice.provider


@pytest.mark.usefixtures("connected_kit")
@pytest.mark.parametrize(
    ("path", "expected_body"),
    [("/offices", []), ("/kits", []), (f"/schedule?date={CASE_DATE}", {"offices": []})],
)
def test_list_omits_records_of_another_organization(other_provider, path, expected_body):
    assert other_provider.get(path).json() == expected_body


@pytest.mark.usefixtures("other_practice")
def test_staff_list_omits_users_of_another_organization(provider):
    assert [user["id"] for user in provider.get("/staff").json()] == [provider.id]
