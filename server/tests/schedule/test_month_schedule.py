import pytest

from tests.support.times import CASE_DATE, build_time


def list_days(user, local_date=CASE_DATE, **params):
    return (
        user.get("/schedule/month", params={"date": local_date, **params}).raise_for_status().json()["days"]
    )


def test_day_counts_each_office_without_cancelled_patients(practice, provider):
    for status in ["evaluation", "confirmed", "cancelled"]:
        practice.create_appointment(status=status)
    office = practice.create_office(name="Harbor")
    practice.create_appointment(officeId=office["id"], scheduledStart=build_time("14:00"))

    [day] = list_days(provider)

    assert (day["date"], day["patientCount"]) == ("2025-01-10", 3)
    assert [(item["name"], item["patientCount"]) for item in day["offices"]] == [
        ("Maple Dental", 2),
        ("Harbor", 1),
    ]


def test_provider_filter_counts_only_their_cases(practice, provider):
    partner = practice.add_user("provider")
    practice.create_appointment()
    practice.create_appointment(providerIds=[provider.id, partner.id])

    assert [day["patientCount"] for day in list_days(provider, providerId=partner.id)] == [1]


def test_month_omits_another_organization(practice, other_practice):
    practice.create_appointment()
    other_practice.create_office()

    assert list_days(other_practice.provider) == []


@pytest.mark.parametrize(
    ("local_date", "utc_offset"),
    [("2025-01-31", "-08:00"), ("2025-03-09", "-07:00"), ("2025-11-02", "-08:00")],
)
def test_late_appointment_stays_on_its_office_date(practice, provider, local_date, utc_offset):
    office = practice.create_office(timezone="America/Los_Angeles")
    practice.create_appointment(officeId=office["id"], scheduledStart=f"{local_date}T23:30:00{utc_offset}")

    assert [day["date"] for day in list_days(provider, local_date)] == [local_date]
