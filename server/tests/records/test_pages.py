import unicodedata

import pytest

from tests.support.chart_client import ChartClient

CHECKLIST_TITLE = "Preoperative sedation/anesthesia checklist"


def open_patient_chart(practice, name):
    return ChartClient.open_new(practice, patientId=practice.create_patient(name=name)["id"])


def set_checklist_enabled(practice, is_enabled):
    practice.provider.patch("/organization", {"preopChecklistEnabled": is_enabled}).raise_for_status()


def test_every_page_identifies_patient_and_page(chart, export_pages):
    chart.set_times("10:00", "16:00")

    pages = export_pages(chart)

    assert len(pages) == 3
    for page_number, page in enumerate(pages, start=1):
        assert "Maya Torres Date of birth Jun 2, 2018" in page
        assert f"Page {page_number} of 3" in page


def test_every_draft_page_is_marked(chart, export_pages):
    chart.set_times("10:00", "11:00")

    assert ["DRAFT" in page for page in export_pages(chart)] == [True, True]


def test_draft_is_unsigned(chart, export_text):
    assert "Not signed." in export_text(chart)


def test_sent_chart_has_no_draft_mark(chart, export_text):
    chart.set_times("10:00", "11:00")
    chart.send_chart().raise_for_status()

    assert "DRAFT" not in export_text(chart)


def test_signature_has_name_credentials_and_license(practice, chart, export_text):
    practice.provider.patch("/me", {"credentials": "DDS", "licenseNumber": "TX 31842"}).raise_for_status()
    chart.set_times("10:00", "11:00")
    chart.send_chart().raise_for_status()

    assert "Electronically signed by Dr. Ana Reyes, DDS License TX 31842 Signed" in export_text(chart)


def test_enabled_checklist_has_its_own_page(practice, chart, export_pages):
    set_checklist_enabled(practice, True)

    assert [CHECKLIST_TITLE in page for page in export_pages(chart)] == [False, True]


def test_disabled_checklist_is_not_printed(practice, chart, export_text):
    set_checklist_enabled(practice, False)

    assert CHECKLIST_TITLE not in export_text(chart)


def test_answered_checklist_is_printed_after_it_was_disabled(practice, chart, export_text):
    chart.update_fields(checklist={"airway": {"isDone": True}})
    set_checklist_enabled(practice, False)

    assert "Airway examined Done" in export_text(chart)


def test_omitted_checklist_item_has_its_reason(practice, chart, export_text):
    set_checklist_enabled(practice, True)
    chart.update_fields(checklist={"consults": {"isDone": False, "omissionReason": "Not indicated"}})

    assert "Medical consults obtained as needed Omitted Not indicated" in export_text(chart)


@pytest.mark.parametrize("name", ["Nguyễn <O'Brien> & Co", "Łukasz Żak", "Иван Петров", "<b>Ann</b> &amp;"])
def test_patient_name_is_printed_verbatim(practice, export_text, name):
    assert name in export_text(open_patient_chart(practice, name))


def test_decomposed_accents_are_composed(practice, export_text):
    chart = open_patient_chart(practice, unicodedata.normalize("NFD", "Nguyễn"))

    assert "Nguyễn" in export_text(chart)


def test_character_without_glyph_is_printed_as_code_point(practice, export_text):
    assert "Ming [U+674E]" in export_text(open_patient_chart(practice, "Ming 李"))


def test_long_patient_name_is_not_truncated(practice, export_text):
    name = " ".join(["Wolfeschlegel"] * 8)

    assert name in export_text(open_patient_chart(practice, name))


@pytest.mark.parametrize("field_name", ["notes", "plan", "medications", "complications"])
@pytest.mark.parametrize(
    ("text", "expected_count"),
    [("QQQQ " * 2000, 8000), ("Q" * 10_000, 10_000), ("Q\n" * 200, 200)],
    ids=["words", "no-spaces", "lines"],
)
def test_long_text_is_printed_in_full(chart, export_text, field_name, text, expected_count):
    chart.update_fields(**{field_name: text})

    assert export_text(chart).count("Q") == expected_count


def test_long_event_note_is_printed_in_full(chart, export_text):
    chart.add_event("note", "10:05", note="word " * 2000)

    assert export_text(chart).count("word") == 2000


@pytest.mark.parametrize("line_count", range(84, 92))
def test_note_that_ends_near_page_boundary_is_printed_in_full(chart, export_text, line_count):
    chart.update_fields(notes="Q\n" * line_count)

    assert export_text(chart).count("Q") == line_count
