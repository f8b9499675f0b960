from datetime import UTC, datetime

from tests.support.intake import build_answers, post_intake, submit_intake


def get_patient(practice, patient):
    return practice.provider.get(f"/patients/{patient['id']}").raise_for_status().json()


def build_details(**fields):
    return {"name": "Maya Torres", "dob": "2018-06-02"} | fields


def test_allergy_that_the_intake_omits_stays(practice, patient):
    submit_intake(practice, patient, allergies=[{"substance": "Peanuts"}])

    assert get_patient(practice, patient)["allergies"] == ["Latex", "Peanuts"]


def test_allergy_in_another_letter_case_is_not_doubled(practice, patient):
    submit_intake(practice, patient, allergies=[{"substance": " LATEX "}])

    assert get_patient(practice, patient)["allergies"] == ["Latex"]


def test_different_date_of_birth_resets_the_confirmation_and_keeps_the_date(practice, patient):
    submit_intake(practice, patient, details=build_details(dob="2018-02-06"))

    updated = get_patient(practice, patient)
    assert (updated["dob"], updated["dobConfirmed"]) == ("2018-06-02", False)


def test_same_date_of_birth_keeps_the_confirmation(practice, patient):
    submit_intake(practice, patient)

    assert get_patient(practice, patient)["dobConfirmed"] is True


def test_contact_details_and_guardian_are_updated(practice, patient):
    submit_intake(practice, patient, details=build_details(phone="555-0199"))

    updated = get_patient(practice, patient)
    assert (updated["phone"], updated["guardianName"]) == ("555-0199", "Elena Torres")


def test_blank_answers_clear_nothing(practice, patient):
    submit_intake(practice, patient)

    updated = get_patient(practice, patient)
    assert (updated["phone"], updated["weightKg"], updated["sex"]) == ("555-0100", 21, "female")


def test_intake_does_not_rename_the_patient(practice, patient):
    submit_intake(practice, patient, details=build_details(name="Leo Torres"))

    assert get_patient(practice, patient)["name"] == "Maya Torres"


def test_older_intake_adds_its_allergies_but_not_its_details(practice, patient):
    submit_intake(practice, patient, details=build_details(phone="555-0199"))

    submit_intake(
        practice,
        patient,
        submitted_at=datetime(2025, 1, 10, tzinfo=UTC),
        details=build_details(phone="555-0111"),
        allergies=[{"substance": "Eggs"}],
    )

    updated = get_patient(practice, patient)
    assert (updated["phone"], updated["allergies"]) == ("555-0199", ["Latex", "Eggs"])


def test_repeated_request_does_not_undo_a_staff_edit(practice, patient):
    answers = build_answers(patient, details=build_details(phone="555-0199"))
    intake_id = post_intake(practice, patient, answers=answers).json()["id"]
    practice.provider.patch(f"/patients/{patient['id']}", {"phone": "555-0123"})

    post_intake(practice, patient, id=intake_id, answers=answers).raise_for_status()

    assert get_patient(practice, patient)["phone"] == "555-0123"


def test_intake_with_another_name_and_date_of_birth_changes_no_detail(practice, patient):
    submit_intake(practice, patient, details={"name": "Leo Torres", "dob": "2012-01-01", "weightKg": 48})

    assert get_patient(practice, patient)["weightKg"] == 21
