import pytest

from tests.support.pdf_text import extract_pdf_text
from tests.support.responses import get_problem
from tests.support.times import CASE_DATE


def export_day_list(user, office, local_date=CASE_DATE):
    return user.get("/exports/day-pdf", params={"officeId": office["id"], "date": local_date})


def read_day_list(user, office, local_date=CASE_DATE):
    return extract_pdf_text(export_day_list(user, office, local_date).raise_for_status().content)


def test_row_has_the_time_and_the_patient_as_typed(practice, provider):
    patient = practice.create_patient(name="Zoë <b>O'Neil", allergies=["latex"])
    practice.create_appointment(patientId=patient["id"])

    text = read_day_list(provider, practice.office)

    assert "9:45 AM 60 min Zoë <b>O'Neil Jun 2, 2018 6 y · 21 kg latex" in text


def test_cancelled_patient_is_listed_apart_and_not_counted(practice, provider):
    practice.create_appointment(status="cancelled", cancelReason="Fever")

    text = read_day_list(provider, practice.office)

    assert (
        "0 patients No patients are scheduled. Cancelled Time Patient Reason 9:45 AM Maya Torres Fever"
        in text
    )


def test_list_omits_another_office(practice, provider):
    practice.create_appointment()

    assert "Maya Torres" not in read_day_list(provider, practice.create_office(name="Harbor"))


def test_office_of_another_organization_is_not_found(practice, other_practice):
    assert get_problem(export_day_list(other_practice.provider, practice.office)) == (404, "notFound")


@pytest.mark.parametrize(
    ("local_date", "utc_offset", "next_date"),
    [
        ("2025-01-10", "-08:00", "2025-01-11"),
        ("2025-03-09", "-07:00", "2025-03-10"),
        ("2025-11-02", "-08:00", "2025-11-03"),
    ],
)
def test_late_appointment_prints_on_its_office_date(practice, provider, local_date, utc_offset, next_date):
    office = practice.create_office(timezone="America/Los_Angeles")
    practice.create_appointment(officeId=office["id"], scheduledStart=f"{local_date}T23:30:00{utc_offset}")

    assert "11:30 PM 60 min Maya Torres" in read_day_list(provider, office, local_date)
    assert "Maya Torres" not in read_day_list(provider, office, next_date)
