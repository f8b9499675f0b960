import pytest

from tests.support.responses import get_problem, list_invalid_fields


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


def test_unused_office_can_be_deleted(practice, provider):
    provider.delete(f"/offices/{practice.office['id']}").raise_for_status()

    assert provider.get("/offices").json() == []


def test_office_with_an_appointment_cannot_be_deleted(practice, provider):
    practice.create_appointment()

    response = provider.delete(f"/offices/{practice.office['id']}")

    assert get_problem(response) == (409, "officeInUse")


def test_archived_office_stays_listed(practice, provider):
    provider.patch(f"/offices/{practice.office['id']}", {"isArchived": True})

    offices = provider.get("/offices").json()

    assert [(office["name"], office["isArchived"]) for office in offices] == [("Maple Dental", True)]


def test_archived_office_keeps_its_appointments_on_the_schedule(practice, provider):
    date = practice.create_appointment()["scheduledStart"][:10]
    provider.patch(f"/offices/{practice.office['id']}", {"isArchived": True})

    offices = provider.get(f"/schedule?date={date}").json()["offices"]

    assert [office["patientCount"] for office in offices] == [1]
