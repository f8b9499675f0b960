import csv

import pytest

from tests.substances.log_client import add_fentanyl, get_log, save_entry
from tests.support.chart_client import ChartClient
from tests.support.pdf_text import extract_pdf_text
from tests.support.query_counts import count_queries
from tests.support.responses import get_problem
from tests.support.times import build_time

CSV_PATH = "/exports/substance-log-csv"
PDF_PATH = "/exports/substance-log-pdf"


def create_case(practice, patient_name="Maya Torres", **appointment_fields):
    patient = practice.create_patient(name=patient_name)
    chart = ChartClient.open_new(practice, patientId=patient["id"], **appointment_fields)
    add_fentanyl(chart)
    return chart


def list_patient_names(user, **params):
    return [case["patientName"] for case in get_log(user, **params).raise_for_status().json()]


def list_csv_rows(user):
    return list(csv.DictReader(get_log(user, CSV_PATH).content.decode("utf-8-sig").splitlines()))


def test_log_omits_cases_outside_the_range(practice):
    create_case(practice)
    create_case(practice, "Noah Bennett", scheduledStart=build_time("09:00", "2025-01-11"))

    assert list_patient_names(practice.provider) == ["Maya Torres"]


def test_log_keeps_time_order_across_batches(practice, monkeypatch):
    monkeypatch.setattr("tidemark.core.batches.BATCH_SIZE", 2)
    for name, time in [("Third", "11:00"), ("First", "09:00"), ("Second", "10:00")]:
        create_case(practice, name, scheduledStart=build_time(time))

    assert list_patient_names(practice.provider) == ["First", "Second", "Third"]


def test_log_omits_cases_without_a_controlled_drug(provider, chart):
    chart.add_drug(drug="Propofol")

    assert list_patient_names(provider) == []


def test_log_includes_a_cancelled_case(practice):
    chart = create_case(practice)
    changes = {"status": "cancelled", "cancelReason": "Fever"}
    practice.provider.patch(f"/appointments/{chart.id}", changes).raise_for_status()

    assert list_patient_names(practice.provider) == ["Maya Torres"]


def test_provider_filter_follows_the_charted_team(practice):
    substitute = practice.add_user("provider")
    create_case(practice)
    create_case(practice, "Noah Bennett").update_fields(providerIds=[substitute.id])

    assert list_patient_names(practice.provider, providerId=substitute.id) == ["Noah Bennett"]


@pytest.mark.parametrize("last_date", ["2025-01-09", "2026-01-11"])
def test_reversed_or_oversized_range_is_refused(provider, last_date):
    assert get_problem(get_log(provider, lastDate=last_date)) == (422, "invalidDateRange")


def test_query_count_does_not_grow_with_cases(practice):
    path = f"{PDF_PATH}?firstDate=2025-01-10&lastDate=2025-01-10"
    save_entry(create_case(practice))
    single_case_count = count_queries(practice, path)
    for _ in range(3):
        save_entry(create_case(practice, officeId=practice.create_office()["id"]))

    assert count_queries(practice, path) == single_case_count


def test_csv_has_the_log_columns(practice):
    save_entry(create_case(practice), wasted=70, note="Spilled")

    [row] = list_csv_rows(practice.provider)

    del row["Recorded at"]
    assert row == {
        "Date": "2025-01-10",
        "Patient": "Maya Torres",
        "Office": "Maple Dental",
        "Drug": "Fentanyl",
        "Schedule": "II",
        "Strength": "50 mcg/mL",
        "Unit": "mcg",
        "Drawn": "100",
        "Given": "20",
        "Wasted": "70",
        "Returned": "0",
        "Difference": "10",
        "Given by": "Dr. Ana Reyes",
        "Witness": "Jordan Lee",
        "Status": "10 mcg unaccounted for",
        "Note": "Spilled",
        "Recorded by": "Dr. Ana Reyes",
    }


def test_formula_in_a_name_stays_text_in_the_csv(practice):
    create_case(practice, "=1+1")

    assert list_csv_rows(practice.provider)[0]["Patient"] == "'=1+1"


def test_pdf_prints_an_entry(practice):
    save_entry(create_case(practice))

    text = extract_pdf_text(get_log(practice.provider, PDF_PATH).content)

    assert (
        "Jan 10 2025 Maya Torres Maple Dental Fentanyl C-II, 50 mcg/mL "
        "100 mcg 20 mcg 80 mcg 0 mcg Dr. Ana Reyes Jordan Lee Adds up"
    ) in text


def test_pdf_flags_a_drug_that_was_never_logged(practice):
    create_case(practice)

    assert "Not logged" in extract_pdf_text(get_log(practice.provider, PDF_PATH).content)


def test_pdf_of_an_empty_range_prints_a_notice(provider):
    assert "No controlled substances" in extract_pdf_text(get_log(provider, PDF_PATH).content)


def test_pdf_does_not_wrap_a_long_number(practice):
    save_entry(create_case(practice), wasted=12345.678)

    assert "12,345.678 mcg" in extract_pdf_text(get_log(practice.provider, PDF_PATH).content)
