from datetime import timedelta

from tests.substances.log_client import add_fentanyl, get_problems_by_drug, list_lines, save_entry
from tests.support.chart_client import ChartClient
from tests.support.practice import generate_id
from tidemark.core.clock import get_current_time


def update_drug(user, current_name, **changes):
    drug = next(drug for drug in user.get("/drugs").json() if drug["name"] == current_name)
    user.put(f"/drugs/{drug['id']}", drug | changes).raise_for_status()


def open_later_chart(practice):
    scheduled_start = get_current_time() + timedelta(hours=1)
    return ChartClient.open_new(practice, scheduledStart=scheduled_start.isoformat())


def test_renamed_drug_stays_in_a_past_case(provider, chart):
    add_fentanyl(chart)

    update_drug(provider, "Fentanyl", name="Sublimaze")

    assert get_problems_by_drug(chart) == {"Fentanyl": ["notLogged"]}


def test_renamed_custom_drug_stays_in_a_past_case(provider, chart):
    provider.put(f"/drugs/{generate_id()}", {"name": "Remimazolam", "controlledSchedule": "IV"})
    chart.add_drug(drug="Remimazolam")

    update_drug(provider, "Remimazolam", name="Byfavo", controlledSchedule=None)

    assert get_problems_by_drug(chart) == {"Remimazolam": ["notLogged"]}


def test_past_case_is_logged_after_the_schedule_is_removed(provider, chart):
    add_fentanyl(chart)
    update_drug(provider, "Fentanyl", controlledSchedule=None)

    save_entry(chart)

    assert get_problems_by_drug(chart) == {"Fentanyl": []}


def test_past_case_keeps_the_schedule_of_its_time(provider, chart):
    add_fentanyl(chart)

    update_drug(provider, "Fentanyl", controlledSchedule="V")

    assert list_lines(chart)[0]["drug"]["schedule"] == "II"


def test_later_case_omits_a_drug_whose_schedule_was_removed(practice):
    update_drug(practice.provider, "Fentanyl", controlledSchedule=None)
    chart = open_later_chart(practice)

    add_fentanyl(chart)

    assert list_lines(chart) == []


def test_later_dose_under_a_former_name_is_listed(practice):
    update_drug(practice.provider, "Fentanyl", name="Sublimaze")
    chart = open_later_chart(practice)

    add_fentanyl(chart)

    assert get_problems_by_drug(chart) == {"Fentanyl": ["notLogged"]}


def test_newly_controlled_drug_is_listed_in_a_draft_chart(provider, chart):
    chart.add_drug(drug="Propofol")

    update_drug(provider, "Propofol", controlledSchedule="IV")

    assert get_problems_by_drug(chart) == {"Propofol": ["notLogged"]}


def test_newly_controlled_drug_is_not_listed_in_a_sent_chart(provider, chart):
    chart.add_drug(drug="Propofol")
    chart.set_times("10:00", "11:00")
    chart.send_chart().raise_for_status()

    update_drug(provider, "Propofol", controlledSchedule="IV")

    assert list_lines(chart) == []
