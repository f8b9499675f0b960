from io import BytesIO
from zipfile import ZipFile

from tests.support.addenda import finish_chart, sign_addendum
from tests.support.chart_client import ChartClient
from tests.support.pdf_text import extract_pdf_text
from tests.support.responses import get_problem
from tests.support.times import CASE_DATE, build_time

DAY_ZIP_PATH = f"/exports/day-zip?date={CASE_DATE}"
SUMMARY_NAME = "Summary 2025-01-10.pdf"
RECORD_NAME = "Anesthesia record 2025-01-10 Maya Torres.pdf"


def export_day(user):
    return ZipFile(BytesIO(user.get(DAY_ZIP_PATH).raise_for_status().content))


def read_summary(user):
    return extract_pdf_text(export_day(user).read(SUMMARY_NAME))


def cancel_case(chart, reason="Did not fast"):
    chart.user.patch(f"/appointments/{chart.id}", {"status": "cancelled", "cancelReason": reason})


def test_archive_holds_the_signed_pdf(provider, chart):
    finish_chart(chart)

    assert export_day(provider).read(RECORD_NAME) == provider.get(f"/exports/chart/{chart.id}").content


def test_patients_with_equal_names_get_distinct_files(practice, chart):
    finish_chart(chart)
    finish_chart(ChartClient.open_new(practice))

    assert export_day(practice.provider).namelist() == [
        SUMMARY_NAME,
        RECORD_NAME,
        "Anesthesia record 2025-01-10 Maya Torres (2).pdf",
    ]


def test_summary_prints_the_cancellation_reason(provider, chart):
    cancel_case(chart, "Ate <toast> & jam")

    assert "Maya Torres Jun 2, 2018 Maple Dental Ate <toast> & jam No chart" in read_summary(provider)


def test_summary_prints_corrected_times(provider, chart):
    sign_addendum(finish_chart(chart), anesEnd=build_time("10:45"))

    assert "10:00 AM to 10:45 AM Corrected by addendum Signed" in read_summary(provider)


def test_cancelled_patient_with_no_drug_has_no_record(provider, chart):
    cancel_case(chart)

    assert export_day(provider).namelist() == [SUMMARY_NAME]


def test_cancelled_patient_who_was_given_a_drug_keeps_the_record(provider, chart):
    chart.add_drug()
    cancel_case(chart)

    assert export_day(provider).namelist() == [SUMMARY_NAME, f"DRAFT {RECORD_NAME}"]


def test_archive_holds_no_chart_of_another_practice(other_practice, chart):
    finish_chart(chart)

    assert export_day(other_practice.provider).namelist() == [SUMMARY_NAME]


def test_office_staff_cannot_export_the_day(practice):
    assert get_problem(practice.add_user("officeStaff").get(DAY_ZIP_PATH)) == (403, "forbidden")
