import pytest

from tests.support.times import build_time

NEXT_VISIT_START = build_time("09:00", "2025-02-10")


def book_next_case(practice, appointment):
    next_appointment = practice.create_appointment(
        patientId=appointment["patientId"], scheduledStart=NEXT_VISIT_START
    )
    return practice.provider.get(f"/schedule/cases/{next_appointment['id']}").json()


@pytest.mark.parametrize(
    ("fields", "expected_summary"),
    [
        ({"ponv": False}, "completed"),
        ({"ponv": True}, "completed, PONV"),
        ({"complications": "Laryngospasm"}, "completed, complication noted"),
        ({"complications": "None."}, "completed"),
    ],
)
def test_last_visit_outcome_comes_from_its_chart(practice, chart, fields, expected_summary):
    chart.set_times("10:00", "11:00")
    chart.update_fields(**fields)

    assert book_next_case(practice, chart.appointment)["lastVisitSummary"] == expected_summary


def test_complication_event_is_in_the_outcome(practice, chart):
    chart.set_times("10:00", "11:00")
    chart.add_event("complication", "10:20")

    assert book_next_case(practice, chart.appointment)["lastVisitSummary"] == "completed, complication noted"


def test_cancelled_last_visit_has_its_reason(practice):
    appointment = practice.create_appointment(status="cancelled", cancelReason="Fever")

    assert book_next_case(practice, appointment)["lastVisitSummary"] == "cancelled (Fever)"


def test_appointment_without_an_outcome_is_not_a_last_visit(practice):
    assert book_next_case(practice, practice.create_appointment())["lastVisit"] is None


def test_case_is_not_its_own_last_visit(provider, chart):
    chart.set_times("10:00", "11:00")

    case = provider.get(f"/schedule/cases/{chart.id}").json()

    assert (case["outcome"], case["lastVisit"]) == ("completed", None)


def test_patient_has_the_newest_outcome(practice, provider):
    patient_id = practice.create_appointment(status="cancelled")["patientId"]
    practice.create_appointment(patientId=patient_id, scheduledStart=NEXT_VISIT_START, status="completed")

    assert provider.get(f"/patients/{patient_id}").json()["lastVisitSummary"] == "completed"


def test_patient_visits_are_newest_first(practice, provider):
    appointment = practice.create_appointment()
    book_next_case(practice, appointment)

    visits = provider.get(f"/patients/{appointment['patientId']}/visits").json()

    assert [visit["scheduledStart"] for visit in visits] == ["2025-02-10T09:00:00Z", "2025-01-10T09:45:00Z"]
