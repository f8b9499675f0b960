from unicodedata import normalize
from urllib.parse import unquote

import pytest

from tests.support.chart_client import ChartClient


@pytest.fixture
def sent_chart(chart):
    chart.set_times("10:00", "10:30")
    chart.send_chart().raise_for_status()
    return chart


def export_chart(chart):
    return chart.user.get(f"/exports/chart/{chart.id}").raise_for_status()


def get_file_name(chart):
    header = export_chart(chart).headers["Content-Disposition"]
    return unquote(header.removeprefix("attachment; filename*=UTF-8''"))


def rename_patient(chart, name):
    chart.user.patch(f"/patients/{chart.appointment['patientId']}", {"name": name}).raise_for_status()


def test_export_is_a_pdf(sent_chart):
    response = export_chart(sent_chart)

    assert (response.headers["Content-Type"], response.content[:5]) == ("application/pdf", b"%PDF-")


def test_sent_pdf_is_byte_identical_after_the_patient_changes(sent_chart):
    expected_pdf = export_chart(sent_chart).content

    rename_patient(sent_chart, "Maya Lopez")

    assert export_chart(sent_chart).content == expected_pdf


def test_sent_pdf_is_encrypted_on_disk(practice, sent_chart, file_directory):
    stored_bytes = (file_directory / "charts" / sent_chart.id).read_bytes()

    assert practice.context.cipher.decrypt(stored_bytes) == export_chart(sent_chart).content


def test_stored_pdf_with_another_hash_is_not_exported(practice, sent_chart):
    practice.context.files.write_file(f"charts/{sent_chart.id}", b"%PDF-other")

    with pytest.raises(RuntimeError, match="does not match pdf_sha256"):
        export_chart(sent_chart)


def test_draft_file_name_has_a_prefix_and_the_office_local_date(practice):
    office = practice.create_office(timezone="America/Los_Angeles")

    chart = ChartClient.open_new(practice, officeId=office["id"], scheduledStart="2025-01-11T01:00:00Z")

    assert get_file_name(chart) == "DRAFT Anesthesia record 2025-01-10 Maya Torres.pdf"


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("Maya Torres", "Maya Torres"),
        ("Nguyễn <O'Brien> & Co", "Nguyễn O'Brien & Co"),
        (normalize("NFD", "Nguyễn O’Brien"), "Nguyễn O’Brien"),
        ('Maya/"May"\\Torres; Jr.', "Maya May Torres Jr"),
        pytest.param("x" * 120, "x" * 51, id="too long"),
    ],
)
def test_file_name_keeps_the_safe_characters_of_the_patient_name(sent_chart, name, expected_name):
    rename_patient(sent_chart, name)

    assert get_file_name(sent_chart) == f"Anesthesia record 2025-01-10 {expected_name}.pdf"
