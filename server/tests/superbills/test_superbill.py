import re

import pytest

from tests.support.addenda import finish_chart, sign_addendum
from tests.support.pdf_text import extract_pdf_text
from tests.support.practice import generate_id
from tests.support.production import chart_case
from tests.support.rates import set_insurance_minimum, set_rate
from tests.support.times import build_time


def request_superbill(chart):
    return chart.user.get(f"/exports/superbill/{chart.id}")


def export_text(chart):
    return extract_pdf_text(request_superbill(chart).raise_for_status().content)


def list_services(chart):
    """Return each line's code, units and fee."""
    return re.findall(r"(D9\d{3}) .*? (\d+) (\$[\d,.]+)", export_text(chart))


@pytest.fixture
def chart(practice):
    """75 minutes of general anesthesia at $12.50 a minute."""
    set_rate(practice)
    chart = chart_case(practice)
    chart.update_fields(anesthesiaType="general")
    return chart


@pytest.mark.parametrize(
    ("anesthesia_type", "airway_device", "expected_codes"),
    [
        ("general", "nasalTube", ["D9224", "D9225"]),
        ("general", "laryngealMask", ["D9224", "D9225"]),
        ("general", "nasalAirway", ["D9222", "D9223"]),
        ("deepSedation", "nasalCannula", ["D9222", "D9223"]),
        ("moderateSedation", "nasalCannula", ["D9239", "D9243"]),
    ],
)
def test_codes_follow_anesthesia_type_and_airway(chart, anesthesia_type, airway_device, expected_codes):
    chart.update_fields(anesthesiaType=anesthesia_type)
    chart.add_event("airwayPlaced", "10:05", airwayDevice=airway_device)

    assert [code for code, _, _ in list_services(chart)] == expected_codes


@pytest.mark.parametrize(
    ("end", "expected_services"),
    [
        ("10:10", [("D9222", "1", "$125.00")]),
        ("10:15", [("D9222", "1", "$187.50")]),
        ("10:16", [("D9222", "1", "$187.50"), ("D9223", "1", "$12.50")]),
        ("11:15", [("D9222", "1", "$187.50"), ("D9223", "4", "$750.00")]),
    ],
)
def test_units_count_each_started_quarter_hour(chart, end, expected_services):
    chart.set_times("10:00", end)

    assert list_services(chart) == expected_services


def test_first_unit_includes_the_raise_to_the_minimum(practice):
    set_rate(practice, 14_500, "quarterHour", "Insurance")
    set_insurance_minimum(practice, 80_000)
    chart = chart_case(practice, "10:00", "10:31", "Insurance")
    chart.update_fields(anesthesiaType="deepSedation")

    assert list_services(chart) == [("D9222", "1", "$510.00"), ("D9223", "2", "$290.00")]


def test_times_follow_an_addendum(chart):
    sign_addendum(finish_chart(chart), anesEnd=build_time("10:45")).raise_for_status()

    assert "Anesthesia end 10:45 AM Anesthesia time 45 min" in export_text(chart)


def test_chart_without_an_anesthesia_type_is_not_coded(chart):
    chart.update_fields(anesthesiaType=None)

    assert "Not coded Anesthesia: first 15 min 1 $187.50" in export_text(chart)


def test_provider_identifiers_are_printed(chart):
    chart.user.patch("/me", {"npi": "1234567893", "licenseNumber": "DA-4411"}).raise_for_status()
    chart.user.patch("/organization", {"taxId": "123456789"}).raise_for_status()

    assert "NPI 1234567893 License DA-4411 Practice Test Anesthesia Tax ID 12-3456789" in export_text(chart)


def test_unsent_chart_is_marked_as_a_draft(chart):
    assert "DRAFT" in export_text(chart)


def test_refund_reduces_the_total_paid(chart):
    path = f"/appointments/{chart.id}"
    deposit = {"idempotencyKey": generate_id(), "amountCents": 75_000, "method": "cash"}
    chart.user.patch(path, {"depositCents": 75_000}).raise_for_status()
    [payment] = chart.user.post(f"{path}/deposit-payments", deposit).raise_for_status().json()["payments"]

    refund = {"idempotencyKey": generate_id(), "amountCents": 5000, "fullAmountCents": 75_000}
    chart.user.post(f"/payments/{payment['id']}/refunds", refund).raise_for_status()

    assert "Refund Cash -$50.00 Total paid $700.00" in export_text(chart)


def test_case_without_an_end_is_refused(chart):
    chart.set_times("10:00", None)

    assert request_superbill(chart).json()["code"] == "superbillTimeMissing"


def test_case_without_a_rate_is_refused(practice):
    assert request_superbill(chart_case(practice)).json()["code"] == "superbillRateMissing"


def test_cancelled_case_is_refused(chart):
    chart.user.patch(f"/appointments/{chart.id}", {"status": "cancelled"}).raise_for_status()

    assert request_superbill(chart).json()["code"] == "superbillCaseCancelled"
