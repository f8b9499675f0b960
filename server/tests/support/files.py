from tests.support.practice import generate_id

PDF_CONTENT = b"%PDF-1.7\nReferral for Maya Torres"
PNG_CONTENT = b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR"


def upload_file(user, patient_id, name="Referral.pdf", content=PDF_CONTENT, **fields):
    return user.post(
        "/files",
        data={"id": generate_id(), "patientId": patient_id} | fields,
        files={"file": (name, content, "application/pdf")},
    )


def list_file_names(user, patient_id):
    return [file["name"] for file in user.get(f"/patients/{patient_id}/files").raise_for_status().json()]
