from tests.support.practice import generate_id
from tests.support.times import CASE_DATE


def finish_chart(chart):
    """Send `chart` as a case from 10:00 to 10:30."""
    chart.set_times("10:00", "10:30")
    chart.send_chart().raise_for_status()
    return chart


def sign_addendum(chart, **fields):
    return chart.user.post(f"{chart.path}/addenda", {"id": generate_id(), "text": "Parent called."} | fields)


def get_addenda(chart):
    return chart.user.get(f"{chart.path}/addenda").raise_for_status().json()


def list_reminder_ids(chart):
    outstanding = chart.user.get(f"/submissions/outstanding?today={CASE_DATE}").json()
    return [case["id"] for case in outstanding["withLateEntries"]]
