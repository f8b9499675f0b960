from tests.support.chart_client import ChartClient
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_problem
from tests.support.rows import update_row
from tidemark.appointments.models import Appointment
from tidemark.core.clock import get_current_time


def open_chart(user, appointment):
    return user.put(f"/charts/{appointment['id']}", {"patientId": appointment["patientId"]})


def test_chart_is_absent_until_opened(practice, provider):
    assert get_problem(provider.get(f"/charts/{practice.create_appointment()['id']}")) == (404, "notFound")


def test_new_chart_is_a_draft_at_version_1(practice, provider):
    chart = open_chart(provider, practice.create_appointment()).json()

    assert (chart["state"], chart["version"]) == ("draft", 1)


def test_scheduled_team_fills_only_the_anesthesia_assistant_field(practice):
    assistant = practice.add_user("anesAssistant")

    chart = ChartClient.open_new(practice, anesAssistantIds=[assistant.id]).get_chart()

    assert (chart["anesAssistantIds"], chart["officeAssistants"]) == ([assistant.id], "")


def test_new_chart_does_not_copy_the_patient_weight(chart):
    assert chart.get_chart()["weightKg"] is None


def test_reopening_keeps_edits(provider, chart):
    chart.update_fields(procedure="Extractions")

    assert open_chart(provider, chart.appointment).json()["procedure"] == "Extractions"


def test_concurrent_opens_all_succeed(practice, provider):
    appointment = practice.create_appointment()

    responses = run_concurrently(*[lambda: open_chart(provider, appointment)] * 3)

    assert [response.status_code for response in responses] == [200, 200, 200]


def test_opening_with_another_patient_is_refused(practice, provider):
    appointment = practice.create_appointment() | {"patientId": practice.create_patient()["id"]}

    assert get_problem(open_chart(provider, appointment)) == (409, "patientMismatch")


def test_opening_restores_a_deleted_appointment(practice, provider):
    appointment = practice.create_appointment()
    update_row(practice, Appointment, appointment["id"], deleted_at=get_current_time())

    open_chart(provider, appointment)

    assert provider.get(f"/appointments/{appointment['id']}").status_code == 200
