from uuid import UUID

import pytest
from sqlalchemy import text

from tests.support.intake import CONSENTS, build_answers, post_intake, submit_intake
from tests.support.practice import generate_id
from tests.support.responses import get_problem, list_invalid_fields

SELF_SIGNER = {"name": "Maya Torres", "relationship": "self"}


def get_latest(practice, patient):
    return practice.provider.get(f"/patients/{patient['id']}/intake").raise_for_status().json()["latest"]


def test_latest_intake_is_the_last_signed_not_the_last_uploaded(practice, patient):
    for notes, submitted_at in [("newer", "2025-01-10T09:00:00Z"), ("older", "2025-01-09T09:00:00Z")]:
        post_intake(practice, patient, submittedAt=submitted_at, answers=build_answers(patient, notes=notes))

    assert get_latest(practice, patient)["answers"]["notes"] == "newer"


def test_signing_time_in_the_future_does_not_outrank_a_later_intake(practice, patient):
    post_intake(practice, patient, submittedAt="2099-01-01T00:00:00Z").raise_for_status()

    submit_intake(practice, patient, notes="later")

    assert get_latest(practice, patient)["answers"]["notes"] == "later"


def test_repeated_request_adds_no_files(practice, patient):
    intake_id = generate_id()

    for _ in range(2):
        post_intake(practice, patient, id=intake_id).raise_for_status()

    assert len(practice.provider.get(f"/patients/{patient['id']}/files").json()) == 4


def test_id_of_another_patients_intake_is_refused(practice, patient):
    intake_id = submit_intake(practice, practice.create_patient())

    assert get_problem(post_intake(practice, patient, id=intake_id)) == (422, "invalidRequest")


@pytest.mark.parametrize("signature", [[], [[{"x": 5, "y": 5}]], [[{"x": 5, "y": 5}, {"x": 20, "y": 5}]]])
def test_empty_signature_is_refused(practice, patient, signature):
    assert get_problem(post_intake(practice, patient, signature=signature)) == (422, "emptySignature")


def test_refused_intake_is_not_stored(practice, patient):
    post_intake(practice, patient, signature=[])

    assert get_latest(practice, patient) is None


def test_missing_consent_is_refused(practice, patient):
    assert list_invalid_fields(post_intake(practice, patient, consents=CONSENTS[:2])) == ["consents"]


def test_follow_up_of_another_condition_is_refused(practice, patient):
    answers = build_answers(patient, conditions=[{"key": "asthma", "followUps": ["usesCpap"]}])

    assert get_problem(post_intake(practice, patient, answers=answers)) == (422, "invalidRequest")


@pytest.mark.parametrize(
    ("recorded_dob", "entered_dob", "expected_problem"),
    [
        ("2007-01-10", "2007-01-10", (201, None)),
        ("2007-01-11", "2007-01-11", (422, "guardianRequired")),
        ("2007-01-11", "1990-01-01", (422, "guardianRequired")),
        ("1990-01-01", "2007-01-11", (422, "guardianRequired")),
    ],
)
def test_patient_signs_only_from_the_18th_birthday(practice, recorded_dob, entered_dob, expected_problem):
    patient = practice.create_patient(dob=recorded_dob)
    answers = build_answers(patient | {"dob": entered_dob}, signer=SELF_SIGNER)

    response = post_intake(practice, patient, answers=answers, submittedAt="2025-01-10T09:00:00Z")

    assert get_problem(response) == expected_problem


def test_intake_of_a_deleted_appointment_is_accepted(practice, patient):
    appointment_id = practice.create_appointment(patientId=patient["id"])["id"]
    practice.provider.delete(f"/appointments/{appointment_id}").raise_for_status()

    assert post_intake(practice, patient, appointmentId=appointment_id).status_code == 201


def test_answers_are_encrypted_in_the_database(practice, patient):
    intake_id = submit_intake(practice, patient)

    with practice.context.session_factory() as db:
        query = text("SELECT answers FROM intake_forms WHERE id = :id")
        stored_answers = db.scalar(query, {"id": UUID(intake_id).hex})

    assert b"Torres" not in stored_answers
