from tests.support.practice import generate_id
from tests.support.responses import get_problem

ASTHMA = [{"key": "asthma"}]


def test_repeated_save_adds_one_bullet(visit):
    key = generate_id()
    visit.save_bullet("notes", "Premedicate", key)

    visit.save_bullet("notes", "Premedicate", key)

    assert visit.list_texts("notes") == ["Premedicate"]


def test_edited_bullet_survives_a_new_intake(visit):
    visit.submit_intake(conditions=ASTHMA)
    visit.edit_first_bullet("airway", "Mild asthma")

    visit.submit_intake("09:00", conditions=ASTHMA)

    assert visit.list_texts("airway") == ["Mild asthma"]


def test_changed_answer_appears_beside_the_edit_of_the_old_answer(visit):
    visit.submit_intake(conditions=ASTHMA)
    visit.edit_first_bullet("airway", "Mild asthma")

    visit.submit_intake("09:00", conditions=[{"key": "asthma", "followUps": ["asthmaHospitalVisit"]}])

    assert visit.list_texts("airway") == ["Asthma: ER or hospital in the last year", "Mild asthma"]


def test_removed_bullet_is_listed_separately(visit):
    visit.submit_intake(conditions=ASTHMA)

    visit.edit_first_bullet("airway", "")

    assert visit.list_texts("airway") == []
    assert [bullet["text"] for bullet in visit.get_considerations()["removedBullets"]] == ["Asthma"]


def test_removing_an_illness_does_not_hide_a_later_one(visit):
    visit.submit_intake(date="2024-06-01", conditions=[{"key": "recentIllness"}])
    visit.edit_first_bullet("airway", "")

    visit.submit_intake(conditions=[{"key": "recentIllness"}])

    assert visit.list_texts("airway") == ["Recent cold, cough or fever (as of Jan 10, 2025)"]


def test_edit_cannot_remove_an_allergy(visit):
    visit.submit_intake(allergies=[{"substance": "Latex"}])

    visit.edit_first_bullet("allergies", "")

    assert visit.list_texts("allergies") == ["Latex"]


def test_reset_restores_the_drafted_bullet(visit):
    visit.submit_intake(conditions=ASTHMA)
    key = visit.edit_first_bullet("airway", "")

    visit.reset_edit(key)

    assert visit.list_texts("airway") == ["Asthma"]


def test_reset_restores_the_drafted_action(visit):
    visit.submit_intake(medications=[{"name": "Lisinopril"}])
    key = visit.edit_first_medication("continue")

    visit.reset_edit(key)

    assert visit.list_medications("action", "origin") == [("hold", "draft")]


def test_medication_edit_follows_the_drug_to_a_new_name_and_strength(visit):
    visit.submit_intake(medications=[{"name": "Zestril 10 mg"}])
    visit.edit_first_medication("continue", "Per cardiology")

    visit.submit_intake("09:00", medications=[{"name": "Keppra"}, {"name": "lisinopril 20mg"}])

    assert visit.list_medications("name", "action", "instruction")[1:] == [
        ("lisinopril 20mg", "continue", "Per cardiology")
    ]


def test_edit_of_a_medication_that_a_new_intake_omits_stays_as_the_providers_row(visit):
    visit.submit_intake(medications=[{"name": "Vitamin B12"}])
    visit.edit_first_medication("continue")

    visit.submit_intake("09:00", medications=[{"name": "Vitamin B6"}])

    assert visit.list_medications("name", "action", "origin") == [
        ("Vitamin B6", None, "draft"),
        ("Vitamin B12", "continue", "provider"),
    ]


def test_two_rows_of_one_drug_are_edited_separately(visit):
    visit.submit_intake(medications=[{"name": "Adderall XR"}, {"name": "Adderall"}])

    visit.edit_first_medication("continue")

    assert visit.list_medications("name", "action") == [("Adderall XR", "continue"), ("Adderall", "hold")]


def test_bullet_past_the_hundredth_is_refused(visit):
    for index in range(100):
        visit.save_bullet("notes", f"Note {index}")
    body = {"key": generate_id(), "section": "notes", "text": "Premedicate"}

    response = visit.provider.put(f"{visit.patient_path}/considerations/bullets", body)

    assert get_problem(response) == (422, "tooManyConsiderationEdits")
