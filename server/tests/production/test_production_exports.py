import csv
import io

import pytest

from tests.support.pdf_text import extract_pdf_text
from tests.support.production import chart_case, request_production


def export_csv_rows(practice):
    content = request_production(practice, "/exports/production-csv").raise_for_status().content
    return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"))))


def export_pdf_text(practice):
    return extract_pdf_text(
        request_production(practice, "/exports/production-pdf").raise_for_status().content
    )


def test_csv_row_explains_its_amount(charted_practice):
    assert export_csv_rows(charted_practice)[1] == {
        "Date": "2025-01-10",
        "Patient": "Grace Okafor",
        "Office": "Maple Dental",
        "Providers": "Dr. Ana Reyes",
        "Payer": "Insurance",
        "Age band": "13 and over",
        "Minutes": "80",
        "Units": "80",
        "Rate": "9.00",
        "Rate unit": "Minute",
        "Amount": "800.00",
        "Note": "Raised to minimum",
    }


def test_patient_named_like_a_formula_stays_text_in_the_csv(practice):
    chart_case(practice, name="=1+1")

    assert export_csv_rows(practice)[0]["Patient"] == "'=1+1"


def test_csv_leaves_the_amount_of_a_missing_rate_empty(practice):
    chart_case(practice)

    [row] = export_csv_rows(practice)

    assert (row["Amount"], row["Note"]) == ("", "Rate missing")


@pytest.mark.parametrize(
    "expected_text",
    [
        "Total charted $1,737.50 Patients 2 of 3 charted",
        "Insurance 1 80 $800.00",
        "Under 13 1 75 $937.50",
        "80 min × $9.00, raised to minimum $800.00",
        "Eli Whitaker Maple Dental Dr. Ana Reyes Self-pay Under 13 Not charted",
    ],
)
def test_pdf_prints_the_worksheet(charted_practice, expected_text):
    assert expected_text in export_pdf_text(charted_practice)


def test_pdf_never_prints_a_missing_rate_as_an_amount(practice):
    chart_case(practice)

    assert "$" not in export_pdf_text(practice)


def test_pdf_of_an_empty_day_has_a_total(practice):
    assert "0 of 0 charted" in export_pdf_text(practice)
