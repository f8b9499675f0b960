import pytest

from tests.support.responses import list_invalid_fields
from tests.support.rows import update_row
from tests.support.times import CASE_DATE, build_time
from tidemark.appointments.models import Appointment
from tidemark.core.clock import get_current_time


def list_offices(user, local_date=CASE_DATE):
    return user.get(f"/schedule?date={local_date}").raise_for_status().json()["offices"]


def set_designations(user, office, tags):
    return user.put("/schedule/designations", {"officeId": office["id"], "date": CASE_DATE, "tags": tags})


def test_day_without_appointments_has_no_offices(practice, provider):
    practice.create_appointment()

    assert list_offices(provider, "2025-01-11") == []


def test_cancelled_patient_is_listed_but_not_counted(practice, provider):
    for status in ["evaluation", "confirmed", "cancelled"]:
        practice.create_appointment(status=status)

    [office] = list_offices(provider)

    assert (office["patientCount"], len(office["appointments"])) == (2, 3)


def test_deleted_appointment_is_omitted(practice, provider):
    update_row(practice, Appointment, practice.create_appointment()["id"], deleted_at=get_current_time())

    assert list_offices(provider) == []


def test_appointments_are_in_time_order(practice, provider):
    practice.create_appointment(scheduledStart=build_time("13:00"), procedure="Second")
    practice.create_appointment(scheduledStart=build_time("08:00"), procedure="First")

    [office] = list_offices(provider)

    assert [case["procedure"] for case in office["appointments"]] == ["First", "Second"]


def test_offices_are_in_the_order_of_their_first_case(practice, provider):
    for name, start in [("Birch", "13:00"), ("Willow", "08:00")]:
        office = practice.create_office(name=name)
        practice.create_appointment(officeId=office["id"], scheduledStart=build_time(start))

    assert [office["name"] for office in list_offices(provider)] == ["Willow", "Birch"]


@pytest.mark.parametrize(
    ("scheduled_start", "expected_dates"),
    [
        ("2025-11-01T23:59:59-05:00", ["2025-11-01"]),
        # Daylight saving time ends on November 2, which therefore has 25 hours.
        ("2025-11-02T00:00:00-05:00", ["2025-11-02"]),
        ("2025-11-02T23:59:59-06:00", ["2025-11-02"]),
        ("2025-11-03T00:00:00-06:00", ["2025-11-03"]),
    ],
)
def test_appointment_is_on_its_office_local_date(practice, provider, scheduled_start, expected_dates):
    office = practice.create_office(timezone="America/Chicago")
    practice.create_appointment(officeId=office["id"], scheduledStart=scheduled_start)

    dates = [day for day in ["2025-11-01", "2025-11-02", "2025-11-03"] if list_offices(provider, day)]

    assert dates == expected_dates


@pytest.mark.parametrize("scheduled_start", ["2025-03-09T23:30:00-05:00", "2025-11-02T23:30:00-06:00"])
def test_late_appointment_stays_on_a_daylight_saving_date(practice, provider, scheduled_start):
    office = practice.create_office(timezone="America/Chicago")
    practice.create_appointment(officeId=office["id"], scheduledStart=scheduled_start)

    assert [office["patientCount"] for office in list_offices(provider, scheduled_start[:10])] == [1]


def test_each_office_uses_its_own_time_zone(practice, provider):
    for timezone in ["America/New_York", "America/Los_Angeles"]:
        office = practice.create_office(timezone=timezone)
        practice.create_appointment(officeId=office["id"], scheduledStart=build_time("06:00"))

    assert [office["timezone"] for office in list_offices(provider)] == ["America/New_York"]


def test_case_has_its_actual_start_beside_the_scheduled_one(provider, chart):
    chart.set_times("10:00")

    [case] = list_offices(provider)[0]["appointments"]

    assert (case["scheduledStart"], case["chart"]["anesStart"]) == (build_time("09:45"), build_time("10:00"))


def test_uncharted_case_has_its_patient_and_no_chart(practice, provider):
    case = provider.get(f"/schedule/cases/{practice.create_appointment()['id']}").json()

    assert (case["patient"]["name"], case["chart"]) == ("Maya Torres", None)


def test_designated_office_is_listed_without_appointments(practice, provider):
    set_designations(provider, practice.office, ["newOffice"])

    assert [office["designations"] for office in list_offices(provider)] == [["newOffice"]]


def test_designations_replace_the_previous_ones(practice, provider):
    set_designations(provider, practice.office, ["newOffice"])

    set_designations(provider, practice.office, ["adultOffice", "dualProvider"])

    assert list_offices(provider)[0]["designations"] == ["dualProvider", "adultOffice"]


def test_validation_stops_at_the_first_unknown_tag(practice, provider):
    assert list_invalid_fields(set_designations(provider, practice.office, ["unknown"] * 1000)) == ["tags.0"]


def test_office_of_another_organization_cannot_be_designated(practice, other_practice):
    assert set_designations(other_practice.provider, practice.office, ["newOffice"]).status_code == 404


def test_setup_progress_counts_only_own_appointments(practice, other_practice):
    practice.create_appointment()

    results = [item.provider.get("/schedule/setup").json() for item in [practice, other_practice]]

    assert results == [{"hasAppointments": True}, {"hasAppointments": False}]
