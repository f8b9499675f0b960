import pytest

from tests.support.responses import get_problem, list_invalid_fields


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("name", " Bayside  Anesthesia ", "Bayside Anesthesia"),
        ("address", "2200 Bayside Parkway ", "2200 Bayside Parkway"),
        ("phone", "(415) 555-0142", "(415) 555-0142"),
        ("email", " Office@Example.com", "office@example.com"),
        ("email", "", ""),
        ("taxId", "123456789", "12-3456789"),
        ("taxId", " 12 345 6789", "12-3456789"),
        ("preopChecklistEnabled", True, True),
        ("insuranceMinimum", 80_000, 80_000),
    ],
)
def test_detail_is_saved_in_its_normal_form(provider, field, value, expected):
    provider.patch("/organization", {field: value}).raise_for_status()

    assert provider.get("/organization").json()[field] == expected


@pytest.mark.parametrize(("field", "value"), [("name", " "), ("taxId", "12-345"), ("insuranceMinimum", -1)])
def test_invalid_detail_is_refused(provider, field, value):
    assert list_invalid_fields(provider.patch("/organization", {field: value})) == [field]


def test_outdated_version_is_refused(provider):
    provider.patch("/organization", {"name": "First", "version": 1})

    response = provider.patch("/organization", {"name": "Second", "version": 1})

    assert get_problem(response) == (409, "versionConflict")


def test_assistant_cannot_change_the_practice(practice):
    response = practice.add_user("anesAssistant").patch("/organization", {"name": "Renamed"})

    assert get_problem(response) == (403, "forbidden")
