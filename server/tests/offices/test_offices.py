import pytest

from tests.support.responses import list_invalid_fields


def test_offices_are_listed_by_name(practice, provider):
    for name in ["Willow Dental", "birch Smiles", "Cedar Kids"]:
        practice.create_office(name=name)

    names = [office["name"] for office in provider.get("/offices").json()]

    assert names == ["birch Smiles", "Cedar Kids", "Willow Dental"]


def test_timezone_spelling_is_normalized(practice):
    assert practice.create_office(timezone=" america/new york ")["timezone"] == "America/New_York"


@pytest.mark.parametrize("timezone", ["", "Central", "localtime"])
def test_unknown_timezone_is_refused(provider, timezone):
    response = provider.post("/offices", {"name": "Maple Dental", "timezone": timezone})

    assert list_invalid_fields(response) == ["timezone"]
