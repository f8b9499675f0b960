from io import BytesIO
from uuid import UUID
from zipfile import ZipFile

import pytest
from sqlalchemy import select

from tests.support.files import PDF_CONTENT, PNG_CONTENT, list_file_names, upload_file
from tests.support.responses import get_problem
from tidemark.audit.models import AuditEvent


def download_zip(user, patient_id):
    response = user.get(f"/patients/{patient_id}/files/zip").raise_for_status()
    with ZipFile(BytesIO(response.content)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def test_download_returns_the_content_with_its_type(provider, patient_id):
    file_id = upload_file(provider, patient_id, content=PNG_CONTENT).json()["id"]

    response = provider.get(f"/files/{file_id}")

    assert (response.headers["Content-Type"], response.content) == ("image/png", PNG_CONTENT)


def test_download_header_encodes_the_name(provider, patient_id):
    file_id = upload_file(provider, patient_id, "Niño; x=1.pdf").json()["id"]

    header = provider.get(f"/files/{file_id}").headers["Content-Disposition"]

    assert header == "attachment; filename*=UTF-8''Ni%C3%B1o%20x%201.pdf"


def test_file_of_another_organization_is_not_found(provider, other_practice, patient_id):
    file_id = upload_file(provider, patient_id).json()["id"]

    assert get_problem(other_practice.provider.get(f"/files/{file_id}")) == (404, "notFound")


def test_zip_holds_only_this_patients_listed_files(practice, provider, patient_id):
    upload_file(provider, patient_id)
    upload_file(provider, patient_id, "Signature.png", PNG_CONTENT, kind="signature")
    upload_file(provider, practice.create_patient(name="Leo Park")["id"], "Other.pdf")

    assert download_zip(provider, patient_id) == {"Referral.pdf": PDF_CONTENT}


def test_zip_declares_its_length(provider, patient_id):
    upload_file(provider, patient_id)

    response = provider.get(f"/patients/{patient_id}/files/zip")

    assert int(response.headers["Content-Length"]) == len(response.content)


def test_equal_names_stay_distinct_in_the_zip(provider, patient_id):
    upload_file(provider, patient_id, "scan.pdf", b"%PDF-older")
    upload_file(provider, patient_id, "Scan.pdf", b"%PDF-newer")

    assert download_zip(provider, patient_id) == {"Scan.pdf": b"%PDF-newer", "scan (2).pdf": b"%PDF-older"}


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("../../scans/a.pdf", "scans a.pdf"),
        (".pdf", "File.pdf"),
        ("setup.exe", "setup.exe.pdf"),
        ("a\u202efdp.pdf", "a fdp.pdf"),
        ("x" * 300, "x" * 80 + ".pdf"),
    ],
    ids=["path", "no stem", "other extension", "direction override", "long"],
)
def test_odd_name_is_harmless_in_the_zip(provider, patient_id, name, expected_name):
    upload_file(provider, patient_id, name)

    assert list(download_zip(provider, patient_id)) == [expected_name]


def test_deleted_file_leaves_the_list(provider, patient_id):
    file_id = upload_file(provider, patient_id).json()["id"]

    provider.delete(f"/files/{file_id}")

    assert list_file_names(provider, patient_id) == []


def test_deleted_file_cannot_be_downloaded(provider, patient_id):
    file_id = upload_file(provider, patient_id).json()["id"]

    provider.delete(f"/files/{file_id}")

    assert get_problem(provider.get(f"/files/{file_id}")) == (404, "notFound")


def test_signed_file_cannot_be_deleted(provider, patient_id):
    file_id = upload_file(provider, patient_id, content=PNG_CONTENT, kind="signature").json()["id"]

    assert get_problem(provider.delete(f"/files/{file_id}")) == (409, "fileSigned")


def test_every_file_access_is_audited(practice, provider, patient_id):
    file_id = upload_file(provider, patient_id).json()["id"]
    list_file_names(provider, patient_id)
    provider.get(f"/files/{file_id}")
    download_zip(provider, patient_id)
    provider.delete(f"/files/{file_id}")

    query = select(AuditEvent.action).filter_by(patient_id=UUID(patient_id), resource="file")
    with practice.context.session_factory() as db:
        actions = db.scalars(query.order_by(AuditEvent.id)).all()

    assert actions == ["create", "read", "export", "export", "delete"]
