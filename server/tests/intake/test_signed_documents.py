from tests.support.intake import CONSENTS, post_intake, submit_intake
from tests.support.pdf_text import extract_pdf_text


def list_files(practice, patient):
    return practice.provider.get(f"/patients/{patient['id']}/files").raise_for_status().json()


def read_document(practice, patient, name):
    [file] = [file for file in list_files(practice, patient) if file["name"] == name]
    return extract_pdf_text(practice.provider.get(f"/files/{file['id']}").content)


def sign_consent(practice, patient, body, **fields):
    consents = [CONSENTS[0] | {"body": body}, *CONSENTS[1:]]
    post_intake(practice, patient, consents=consents, **fields).raise_for_status()
    return read_document(practice, patient, "Anesthesia consent.pdf")


def test_consents_and_health_history_join_the_patients_files(practice, patient):
    submit_intake(practice, patient)

    assert [file["name"] for file in list_files(practice, patient)] == [
        "Anesthesia consent.pdf",
        "Financial agreement.pdf",
        "Privacy notice.pdf",
        "Health history.pdf",
    ]


def test_signature_file_is_the_anesthesia_consent(practice, patient):
    file_id = post_intake(practice, patient).json()["signatureFileId"]

    assert "I agree to anesthesia." in extract_pdf_text(practice.provider.get(f"/files/{file_id}").content)


def test_consent_holds_the_text_that_the_signer_saw_after_an_edit(practice, patient):
    edit = {"kind": "anesthesia", "language": "es", "title": "Nuevo", "body": "Texto nuevo."}
    practice.provider.put("/consent-texts", edit).raise_for_status()

    text = sign_consent(practice, patient, "¿Sedación? Sí, <b>acepto</b> & firmo.", language="es")

    assert "¿Sedación? Sí, <b>acepto</b> & firmo." in text


def test_consent_names_the_signer_the_relationship_and_the_local_time(practice, patient):
    text = sign_consent(
        practice, patient, "I agree.", submittedAt="2025-01-10T15:05:00Z", timezone="America/Chicago"
    )

    assert (
        "Signed by Elena Torres Relationship to the patient Mother "
        "Signed electronically Jan 10, 2025, 9:05 AM CST"
    ) in text


def test_long_consent_continues_on_further_pages(practice, patient):
    text = sign_consent(practice, patient, "I understand this risk.\n" * 600 + "Final sentence.")

    assert "Final sentence." in text


def test_health_history_lists_the_answers(practice, patient):
    submit_intake(
        practice,
        patient,
        conditions=[{"key": "sleepApnea", "followUps": ["usesCpap"], "note": "Since May"}],
        deniedConditions=["seizures"],
        medications=[{"name": "Albuterol", "dose": "2 puffs", "lastTaken": "yesterday"}],
        allergies=[{"substance": "Latex", "reaction": "Swelling"}],
    )

    assert (
        "Latex Swelling Medications Medication Dose Last taken Albuterol 2 puffs 1 day before signing "
        "Health questions Question Answer Details "
        "Loud snoring or sleep apnea Yes Uses a CPAP machine · Since May Seizures No"
    ) in read_document(practice, patient, "Health history.pdf")


def test_longest_title_and_name_leave_room_for_the_consent(practice):
    patient = practice.create_patient(name="李" * 120)
    consents = [consent | {"title": "🦷" * 120} for consent in CONSENTS]

    assert post_intake(practice, patient, consents=consents).status_code == 201
