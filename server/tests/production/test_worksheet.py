import pytest

from tests.support.production import chart_case, get_worksheet, request_production
from tests.support.query_counts import add_repeat_patient, count_queries
from tests.support.rates import set_rate
from tests.support.times import CASE_DATE, build_time


def list_line_values(practice, field_name, **query):
    return [line[field_name] for line in get_worksheet(practice, **query)["lines"]]


def test_every_scheduled_patient_has_a_line_in_time_order(charted_practice):
    lines = get_worksheet(charted_practice)["lines"]

    assert [(line["patientName"], line["amountCents"], line["isRaisedToMinimum"]) for line in lines] == [
        ("Noah Bennett", 93_750, False),
        ("Grace Okafor", 80_000, True),
        ("Eli Whitaker", None, False),
    ]


def test_every_batch_of_cases_is_priced(charted_practice, monkeypatch):
    monkeypatch.setattr("tidemark.core.batches.BATCH_SIZE", 1)

    lines = get_worksheet(charted_practice)["lines"]

    assert [line["amountCents"] for line in lines] == [93_750, 80_000, None]


def test_total_counts_only_charted_cases(charted_practice):
    total = get_worksheet(charted_practice)["total"]

    assert total == {"amountCents": 173_750, "minutes": 155, "chartedCount": 2, "missingRateCount": 0}


def test_subtotals_group_by_payer(charted_practice):
    chart_case(charted_practice, "13:00", "13:10")

    subtotals = get_worksheet(charted_practice)["payerSubtotals"]

    assert [(item["payerName"], item["amountCents"]) for item in subtotals] == [
        ("Self-pay", 106_250),
        ("Insurance", 80_000),
    ]


def test_subtotals_group_by_age_band(charted_practice):
    chart_case(charted_practice, "13:00", "13:10", dob="1980-01-01")

    subtotals = get_worksheet(charted_practice)["ageBandSubtotals"]

    assert [(item["ageBand"]["minAge"], item["amountCents"]) for item in subtotals] == [
        (0, 93_750),
        (13, 92_500),
    ]


def test_quarter_hour_rate_bills_started_units(practice):
    set_rate(practice, 14_500, "quarterHour")
    chart_case(practice, "10:00", "11:20")

    [line] = get_worksheet(practice)["lines"]

    assert (line["unitCount"], line["amountCents"]) == (6, 87_000)


def test_total_is_missing_when_every_rate_is(practice):
    chart_case(practice)

    total = get_worksheet(practice)["total"]

    assert total == {"amountCents": None, "minutes": 75, "chartedCount": 1, "missingRateCount": 1}


def test_cancelled_case_is_omitted(practice):
    chart = chart_case(practice)

    practice.provider.patch(f"/appointments/{chart.id}", {"status": "cancelled"}).raise_for_status()

    assert get_worksheet(practice)["lines"] == []


def test_cases_of_another_practice_are_omitted(charted_practice, other_practice):
    other_practice.create_office()

    assert get_worksheet(other_practice)["lines"] == []


def test_range_includes_its_first_and_last_date(practice):
    for day in ["2025-01-09", "2025-01-10", "2025-01-12", "2025-01-13"]:
        practice.create_appointment(scheduledStart=build_time("09:00", day))

    assert list_line_values(practice, "date", lastDate="2025-01-12") == ["2025-01-10", "2025-01-12"]


def test_office_filter_keeps_its_cases(charted_practice):
    office_id = charted_practice.create_office(name="Harbor")["id"]
    charted_practice.create_appointment(officeId=office_id)

    assert list_line_values(charted_practice, "officeName", officeId=office_id) == ["Harbor"]


def test_provider_filter_uses_the_schedule_without_a_chart(charted_practice):
    provider_id = charted_practice.add_user("provider").id
    charted_practice.create_appointment(providerIds=[provider_id])

    assert list_line_values(charted_practice, "patientName", providerId=provider_id) == ["Maya Torres"]


def test_provider_filter_prefers_the_charted_provider(charted_practice):
    provider_id = charted_practice.add_user("provider", "Dr. Kim").id
    chart_case(charted_practice).update_fields(providerIds=[provider_id])

    assert list_line_values(charted_practice, "providerNames", providerId=provider_id) == [["Dr. Kim"]]


@pytest.mark.parametrize(
    ("last_date", "expected_status"), [("2025-01-09", 422), ("2026-01-10", 200), ("2026-01-11", 422)]
)
def test_range_must_span_1_to_366_days(practice, last_date, expected_status):
    assert request_production(practice, lastDate=last_date).status_code == expected_status


def test_query_count_does_not_grow_with_cases(charted_practice):
    path = f"/production?firstDate=2024-12-01&lastDate={CASE_DATE}"
    initial_count = count_queries(charted_practice, path)

    for index in range(5):
        add_repeat_patient(charted_practice, index)

    assert count_queries(charted_practice, path) - initial_count == 0
