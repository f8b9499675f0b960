import pytest

from tests.support.chart_client import ChartClient
from tests.support.considerations_client import ConsiderationsClient
from tests.support.responses import get_problem

RECORD_DOB = "2018-06-02"
INTAKE_DOB = "2018-02-06"


@pytest.fixture
def visit(practice):
    visit = ConsiderationsClient(practice, dob=RECORD_DOB, dobConfirmed=False)
    visit.submit_intake(details={"name": "Maya Torres", "dob": INTAKE_DOB})
    return visit


def test_approved_considerations_wait_for_the_date_of_birth(visit):
    visit.approve_draft().raise_for_status()

    assert visit.get_status() == "waitingStaff"


def test_confirming_the_recorded_date_keeps_the_approval(visit):
    visit.approve_draft()

    visit.confirm_dob(RECORD_DOB)

    assert visit.get_status() == "ready"


def test_both_dates_are_given_when_they_differ(visit):
    considerations = visit.get_considerations()

    assert (considerations["dob"], considerations["conflictingDob"]) == ("2018-06-02", "2018-02-06")


def test_choosing_the_intakes_date_corrects_the_record(provider, visit):
    visit.confirm_dob(INTAKE_DOB)

    patient = provider.get(visit.patient_path).json()

    assert (patient["dob"], patient["dobConfirmed"]) == ("2018-02-06", True)


def test_repeated_confirmation_succeeds(visit):
    visit.confirm_dob(INTAKE_DOB)

    assert visit.confirm_dob(INTAKE_DOB).status_code == 204


def test_date_that_changed_after_it_was_shown_is_refused(provider, visit):
    provider.patch(visit.patient_path, {"dob": "2017-06-02"})

    assert get_problem(visit.confirm_dob(RECORD_DOB)) == (409, "dobChanged")


def test_intakes_date_cannot_replace_a_confirmed_date(visit):
    visit.confirm_dob(RECORD_DOB)

    assert get_problem(visit.confirm_dob(INTAKE_DOB)) == (409, "dobChanged")


def test_unconfirmed_date_does_not_block_a_chart(practice, visit):
    chart = ChartClient.open_new(practice, patientId=visit.patient["id"])

    chart.set_times("10:00")

    assert chart.get_chart()["anesStart"] == "2025-01-10T10:00:00Z"
