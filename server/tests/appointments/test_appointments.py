import pytest

from tests.support.practice import generate_id
from tests.support.responses import get_problem, list_invalid_fields
from tests.support.rows import update_row
from tidemark.appointments.models import Appointment


def patch_appointment(user, appointment, **fields):
    return user.patch(f"/appointments/{appointment['id']}", fields)


@pytest.fixture
def appointment(practice):
    return practice.create_appointment()


def test_scheduled_start_is_converted_to_utc(practice):
    appointment = practice.create_appointment(scheduledStart="2025-01-10T09:45:00-06:00")

    assert appointment["scheduledStart"] == "2025-01-10T15:45:00Z"


@pytest.mark.parametrize("scheduled_start", ["2025-01-10T09:45:00", "0001-01-01T00:00:00+14:00"])
def test_scheduled_start_without_an_offset_or_out_of_range_is_refused(provider, appointment, scheduled_start):
    response = patch_appointment(provider, appointment, scheduledStart=scheduled_start)

    assert list_invalid_fields(response) == ["scheduledStart"]


def test_repeated_provider_is_stored_once(practice, provider):
    assert practice.create_appointment(providerIds=[provider.id] * 2)["providerIds"] == [provider.id]


def test_patient_can_change_before_charting(practice, provider, appointment):
    patient_id = practice.create_patient()["id"]

    assert patch_appointment(provider, appointment, patientId=patient_id).json()["patientId"] == patient_id


def test_patient_is_fixed_once_charted(practice, provider, chart):
    response = patch_appointment(provider, chart.appointment, patientId=practice.create_patient()["id"])

    assert get_problem(response) == (409, "appointmentHasChart")


def test_charted_appointment_accepts_its_own_patient(provider, chart):
    response = patch_appointment(provider, chart.appointment, patientId=chart.appointment["patientId"])

    assert response.status_code == 200


def test_assistant_can_cancel_with_a_reason(practice, appointment):
    assistant = practice.add_user("anesAssistant")

    result = patch_appointment(assistant, appointment, status="cancelled", cancelReason="Fever").json()

    assert (result["status"], result["cancelReason"]) == ("cancelled", "Fever")


def test_assistant_cannot_change_other_fields(practice, appointment):
    response = patch_appointment(practice.add_user("anesAssistant"), appointment, depositCents=100)

    assert get_problem(response) == (403, "forbidden")


def test_restoring_a_cancelled_appointment_clears_its_reason(practice, provider):
    appointment = practice.create_appointment(status="cancelled", cancelReason="Fever")

    assert patch_appointment(provider, appointment, status="confirmed").json()["cancelReason"] is None


def test_edit_of_a_stale_version_is_refused(provider, appointment):
    patch_appointment(provider, appointment, version=1, procedure="Crowns")

    response = patch_appointment(provider, appointment, version=1, procedure="Extractions")

    assert get_problem(response) == (409, "versionConflict")


def test_deleted_appointment_is_not_found(provider, appointment):
    provider.delete(f"/appointments/{appointment['id']}")

    assert get_problem(provider.get(f"/appointments/{appointment['id']}")) == (404, "notFound")


def test_repeated_delete_succeeds(provider, appointment):
    assert [provider.delete(f"/appointments/{appointment['id']}").status_code for _ in range(2)] == [204, 204]


def test_charted_appointment_cannot_be_deleted(provider, chart):
    assert get_problem(provider.delete(f"/appointments/{chart.id}")) == (409, "appointmentNotDeletable")


def test_paid_appointment_cannot_be_deleted(practice, provider, appointment):
    update_row(practice, Appointment, appointment["id"], has_payment=True)

    assert get_problem(provider.delete(f"/appointments/{appointment['id']}")) == (
        409,
        "appointmentNotDeletable",
    )


def test_assistant_cannot_delete(practice, appointment):
    assert practice.add_user("anesAssistant").delete(f"/appointments/{appointment['id']}").status_code == 403


def test_archived_office_refuses_a_new_appointment(provider, appointment):
    provider.patch(f"/offices/{appointment['officeId']}", {"isArchived": True})

    response = provider.post("/appointments", appointment | {"id": generate_id()})

    assert get_problem(response) == (409, "officeArchived")


def test_appointment_at_an_archived_office_stays_editable(provider, appointment):
    provider.patch(f"/offices/{appointment['officeId']}", {"isArchived": True})

    response = patch_appointment(provider, appointment, officeId=appointment["officeId"], dentist="Dr. Lee")

    assert response.json()["dentist"] == "Dr. Lee"
