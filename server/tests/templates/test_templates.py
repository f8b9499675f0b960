import pytest

from tests.support.practice import generate_id
from tests.support.responses import get_problem

BOLUS = {"drug": "Propofol", "amount": 1.5, "unit": "mg", "isPerKg": True, "route": "iv", "offsetMin": 5}


@pytest.fixture
def path():
    return f"/templates/{generate_id()}"


@pytest.fixture
def save_template(provider, path):
    return lambda **fields: provider.put(path, {"ownerId": provider.id, "name": "Pediatric"} | fields)


def list_names(user):
    return [template["name"] for template in user.get("/templates").json()]


@pytest.mark.parametrize(
    ("field", "value"),
    [("doses", [BOLUS]), ("targets", {"spo2": {"low": 94, "high": None}}), ("defaultValues", {"temp": 36.6})],
)
def test_content_is_read_back_as_saved(provider, save_template, field, value):
    save_template(**{field: value})

    assert provider.get("/templates").json()[0][field] == value


def test_repeated_save_changes_nothing(save_template):
    save_template()
    save_template(doses=[BOLUS], version=1)

    assert save_template(doses=[BOLUS], version=1).json()["version"] == 2


def test_outdated_version_is_refused(save_template):
    save_template()
    save_template(name="First", version=1)

    assert get_problem(save_template(name="Second", version=1)) == (409, "versionConflict")


@pytest.mark.parametrize(
    "fields",
    [
        {"targets": {"hr": {"low": 120, "high": 60}}},
        {"targets": {"temp": {"high": 100.4}}},
        {"defaultValues": {"spo2": 101}},
        {"doses": [BOLUS | {"unit": "mcg/kg/min"}]},
        {"doses": [BOLUS | {"amount": 0}]},
        {"doses": [BOLUS] * 31},
    ],
)
def test_impossible_content_is_refused(save_template, fields):
    assert get_problem(save_template(**fields)) == (422, "invalidRequest")


def test_owner_must_be_a_provider(practice, save_template):
    response = save_template(ownerId=practice.add_user("admin").id)

    assert get_problem(response) == (422, "templateOwnerNotProvider")


def test_owner_from_another_practice_is_not_found(other_practice, save_template):
    assert get_problem(save_template(ownerId=other_practice.provider.id)) == (404, "notFound")


def test_another_practice_cannot_overwrite_a_template(other_practice, save_template, path):
    save_template()
    other_provider = other_practice.provider

    response = other_provider.put(path, {"ownerId": other_provider.id, "name": "Replaced"})

    assert get_problem(response) == (404, "notFound")


def test_office_staff_can_save_a_providers_template(practice, provider, path):
    practice.add_user("officeStaff").put(path, {"ownerId": provider.id, "name": "Adult"})

    assert list_names(provider) == ["Adult"]


def test_deleted_template_is_not_listed(provider, save_template, path):
    save_template().raise_for_status()

    provider.delete(path)

    assert list_names(provider) == []
