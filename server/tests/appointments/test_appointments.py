import pytest

from tests.support.responses import get_problem, list_invalid_fields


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
