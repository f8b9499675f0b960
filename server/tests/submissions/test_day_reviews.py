from tests.support.addenda import finish_chart
from tests.support.chart_client import ChartClient
from tests.support.times import CASE_DATE


def review_day(user):
    return user.get(f"/submissions/day?date={CASE_DATE}").raise_for_status().json()


def list_unsent_ids(user, today="2025-01-11"):
    return [case["id"] for case in user.get(f"/submissions/outstanding?today={today}").json()["unsent"]]


def test_day_has_the_review_of_each_draft(provider, chart):
    chart.set_times("10:00")

    assert [item["review"]["blockers"][0]["code"] for item in review_day(provider)] == ["noEnd"]


def test_uncharted_and_sent_cases_have_no_review(practice, chart):
    finish_chart(chart)
    practice.create_appointment()

    assert [item["review"] for item in review_day(practice.provider)] == [None, None]


def test_day_omits_the_case_of_another_provider(practice):
    ChartClient.open_new(practice)

    assert review_day(practice.add_user("provider")) == []


def test_day_includes_a_case_whose_chart_names_the_provider(practice, chart):
    substitute = practice.add_user("provider")
    chart.update_fields(providerIds=[substitute.id])

    assert [item["scheduledCase"]["id"] for item in review_day(substitute)] == [chart.id]


def test_only_drafts_are_unsent(practice, chart):
    finish_chart(ChartClient.open_new(practice))

    assert list_unsent_ids(practice.provider) == [chart.id]


def test_draft_of_today_is_not_reported(chart):
    assert list_unsent_ids(chart.user, today=CASE_DATE) == []


def test_cancelled_draft_is_unsent_only_if_a_drug_was_given(practice, provider, chart):
    chart.add_drug()
    for chart_id in (chart.id, ChartClient.open_new(practice).id):
        provider.patch(f"/appointments/{chart_id}", {"status": "cancelled"}).raise_for_status()

    assert list_unsent_ids(provider) == [chart.id]
