import pytest

from tests.support.files import PDF_CONTENT, PNG_CONTENT, list_file_names, upload_file
from tests.support.practice import generate_id
from tests.support.responses import get_problem

SIZE_LIMIT = 25 * 1024 * 1024


@pytest.mark.parametrize(
    ("content", "expected_mime", "expected_name"),
    [
        (b"\xff\xd8\xff\xe0\x00\x10JFIF", "image/jpeg", "Scan.jpg"),
        (PNG_CONTENT, "image/png", "Scan.png"),
        (b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic", "image/heic", "Scan.heic"),
        (b"\x00\x00\x00\x18ftypmif1\x00\x00\x00\x00mif1heic", "image/heic", "Scan.heic"),
        (PDF_CONTENT, "application/pdf", "Scan.pdf"),
        (b"\xef\xbb\xbf\r\n%PDF-1.4", "application/pdf", "Scan.pdf"),
    ],
    ids=["jpeg", "png", "heic", "heic as a compatible brand", "pdf", "pdf after a byte order mark"],
)
def test_type_and_extension_come_from_the_content(
    provider, patient_id, content, expected_mime, expected_name
):
    file = upload_file(provider, patient_id, "Scan.PDF", content).json()

    assert (file["mime"], file["name"]) == (expected_mime, expected_name)


@pytest.mark.parametrize(
    "content",
    [b"", b"<html>%PDF-1.7", b"GIF89a", b"PK\x03\x04", b"\x00\x00\x00\x18ftypmp42\x00\x00\x00\x00isommp42"],
    ids=["empty", "html", "gif", "zip", "mp4"],
)
def test_other_content_is_refused_whatever_its_name(provider, patient_id, content):
    response = upload_file(provider, patient_id, "Scan.pdf", content)

    assert get_problem(response) == (415, "unsupportedFileType")


def test_upload_needs_only_a_file_and_a_patient(provider, patient_id):
    response = provider.post("/files", data={"patientId": patient_id}, files={"file": ("a.pdf", PDF_CONTENT)})

    assert (response.status_code, response.json()["kind"]) == (201, "upload")


def test_uploads_without_ids_are_distinct_files(provider, patient_id):
    for name in ("a.pdf", "b.pdf"):
        provider.post("/files", data={"patientId": patient_id}, files={"file": (name, PDF_CONTENT)})

    assert list_file_names(provider, patient_id) == ["b.pdf", "a.pdf"]


def test_file_at_the_size_limit_is_accepted(provider, patient_id):
    response = upload_file(provider, patient_id, content=PDF_CONTENT.ljust(SIZE_LIMIT))

    assert response.json()["size"] == 26_214_400


def test_file_one_byte_over_the_size_limit_is_refused(provider, patient_id):
    response = upload_file(provider, patient_id, content=PDF_CONTENT.ljust(SIZE_LIMIT + 1))

    assert get_problem(response) == (413, "requestTooLarge")


def post_unread_body(client, headers):
    def generate_body():
        pytest.fail("The server read the request body")
        yield b""

    headers = {"Content-Type": "multipart/form-data; boundary=x"} | headers
    return client.post("/files", content=generate_body(), headers=headers)


def test_declared_size_over_the_limit_is_refused_before_the_body_is_read(provider):
    response = post_unread_body(provider, {"Content-Length": str(2 * SIZE_LIMIT)})

    assert get_problem(response) == (413, "requestTooLarge")


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}], ids=["absent", "invalid"])
def test_bad_token_is_refused_before_the_body_is_read(client, headers):
    assert post_unread_body(client, headers).status_code == 401


def test_repeated_upload_stores_one_file(provider, patient_id):
    file_id = generate_id()
    upload_file(provider, patient_id, id=file_id)

    upload_file(provider, patient_id, id=file_id)

    assert list_file_names(provider, patient_id) == ["Referral.pdf"]


def test_repeated_id_never_replaces_the_content(provider, patient_id):
    file_id = upload_file(provider, patient_id).json()["id"]

    upload_file(provider, patient_id, content=PNG_CONTENT, id=file_id)

    assert provider.get(f"/files/{file_id}").content == PDF_CONTENT


def test_id_of_another_patients_file_is_refused(practice, provider, patient_id):
    file_id = upload_file(provider, patient_id).json()["id"]

    response = upload_file(provider, practice.create_patient(name="Leo Park")["id"], id=file_id)

    assert get_problem(response) == (409, "filePatientMismatch")


def test_patient_of_another_organization_is_not_found(other_practice, patient_id):
    assert get_problem(upload_file(other_practice.provider, patient_id)) == (404, "notFound")


def test_client_cannot_upload_a_signed_consent(provider, patient_id):
    assert get_problem(upload_file(provider, patient_id, kind="consent")) == (422, "invalidRequest")


def test_content_is_encrypted_in_storage(provider, patient_id, file_directory):
    file_id = upload_file(provider, patient_id).json()["id"]

    assert b"Maya Torres" not in (file_directory / "files" / file_id).read_bytes()


def test_list_omits_signatures(provider, patient_id):
    upload_file(provider, patient_id, "ID.png", PNG_CONTENT, kind="idCard")
    upload_file(provider, patient_id, "Signature.png", PNG_CONTENT, kind="signature")

    assert list_file_names(provider, patient_id) == ["ID.png"]


def test_percent_encoded_name_from_a_phone_is_decoded(provider, patient_id):
    response = upload_file(provider, patient_id, "Jos%C3%A9%20lab%20results.pdf", PDF_CONTENT)

    assert response.json()["name"] == "José lab results.pdf"
