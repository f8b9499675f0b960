from uuid import UUID

import pytest

from tests.support.addenda import finish_chart, get_addenda, sign_addendum
from tests.support.chart_client import ChartClient
from tests.support.concurrency import run_concurrently
from tests.support.pdf_text import extract_pdf_pages
from tests.support.practice import generate_id
from tests.support.responses import get_problem
from tests.support.rows import update_row
from tests.support.times import build_time
from tidemark.accounts.models import User
from tidemark.submissions.billable_times import load_billable_times


@pytest.fixture(autouse=True)
def send_chart(chart):
    finish_chart(chart)


def export_pdf(chart):
    return chart.user.get(f"/exports/chart/{chart.id}").raise_for_status().content


def test_concurrent_requests_with_one_id_sign_once(chart):
    addendum_id = generate_id()

    responses = run_concurrently(
        *[lambda: sign_addendum(chart, id=addendum_id, anesEnd=build_time("10:45"))] * 2
    )

    assert [response.json()["number"] for response in responses] == [1, 1]


def test_repeated_id_with_different_text_is_refused(chart):
    addendum_id = sign_addendum(chart).json()["id"]

    assert get_problem(sign_addendum(chart, id=addendum_id, text="Edited")) == (409, "addendumAlreadySigned")


def test_draft_takes_no_addendum(practice):
    assert get_problem(sign_addendum(ChartClient.open_new(practice))) == (409, "chartNotSent")


def test_assistant_cannot_sign(practice, chart):
    assistant_chart = ChartClient(practice.add_user("anesAssistant"), chart.appointment)

    assert get_problem(sign_addendum(assistant_chart)) == (403, "forbidden")


def test_other_practice_cannot_sign(other_practice, chart):
    assert get_problem(sign_addendum(ChartClient(other_practice.provider, chart.appointment))) == (
        404,
        "notFound",
    )


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"text": "  "}, "invalidRequest"),
        ({"anesEnd": build_time("09:59")}, "endBeforeStart"),
        ({"anesStart": build_time("10:31")}, "endBeforeStart"),
        ({"anesEnd": build_time("10:01", "2025-01-11")}, "caseTooLong"),
    ],
)
def test_invalid_content_is_refused(chart, fields, expected_code):
    assert get_problem(sign_addendum(chart, **fields)) == (422, expected_code)


def test_correction_leaves_the_chart_unchanged(chart):
    expected_chart = chart.get_chart()

    sign_addendum(chart, anesEnd=build_time("10:45")).raise_for_status()

    assert chart.get_chart() == expected_chart


def test_billing_uses_the_last_correction_of_each_time(practice, chart):
    uncorrected_chart = finish_chart(ChartClient.open_new(practice))
    sign_addendum(chart, anesStart=build_time("09:55"), anesEnd=build_time("10:40"))
    sign_addendum(chart, anesEnd=build_time("10:45"))
    sign_addendum(chart)

    with practice.context.session_factory() as db:
        times = load_billable_times(db, [UUID(chart.id), UUID(uncorrected_chart.id)])

    assert {str(chart_id): item.model_dump(mode="json") for chart_id, item in times.items()} == {
        chart.id: {"anesStart": build_time("09:55"), "anesEnd": build_time("10:45")},
        uncorrected_chart.id: {"anesStart": build_time("10:00"), "anesEnd": build_time("10:30")},
    }


def test_renaming_the_signer_changes_no_signature(practice, chart):
    sign_addendum(chart)

    update_row(practice, User, chart.user.id, display_name="Dr. Ana Lee")

    assert get_addenda(chart)["addenda"][0]["signerName"] == "Dr. Ana Reyes"


def test_export_begins_with_the_signed_bytes(chart):
    signed_pdf = export_pdf(chart)

    sign_addendum(chart).raise_for_status()

    assert export_pdf(chart).startswith(signed_pdf)


@pytest.mark.parametrize(
    "expected_text",
    [
        "Maya Torres",
        "Addendum 1 Note Ended <b>later</b> & woke",
        "Anesthesia end 10:30 AM 10:45 AM",
        "signed by Dr. Ana Reyes",
    ],
)
def test_export_ends_with_the_addenda_page(chart, expected_text):
    sign_addendum(chart, text="Ended <b>later</b> & woke", anesEnd=build_time("10:45"))

    assert expected_text in extract_pdf_pages(export_pdf(chart))[-1]
