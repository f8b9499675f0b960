from functools import partial

from tests.substances.log_client import add_fentanyl, get_problems_by_drug, list_lines, save_entry
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_problem
from tidemark.core.clock import get_current_time


def test_only_controlled_drugs_are_listed(chart):
    add_fentanyl(chart)
    chart.add_drug(drug="Propofol")

    assert get_problems_by_drug(chart) == {"Fentanyl": ["notLogged"]}


def test_doses_are_summed_case_insensitively(chart):
    add_fentanyl(chart)
    add_fentanyl(chart, drug="fentaNYL", amount=5)

    assert [line["given"]["amount"] for line in list_lines(chart)] == [25]


def test_pending_template_dose_is_not_listed(chart):
    add_fentanyl(chart, start=None, offsetMin=5)

    assert list_lines(chart) == []


def test_later_dose_unbalances_a_saved_entry(chart):
    add_fentanyl(chart)
    save_entry(chart)

    add_fentanyl(chart, amount=5)

    assert get_problems_by_drug(chart) == {"Fentanyl": ["unbalanced"]}


def test_drug_that_was_drawn_but_never_given_is_logged(chart):
    save_entry(chart, drugName="Midazolam", unit="mg", drawn=2, wasted=2)

    assert get_problems_by_drug(chart) == {"Midazolam": []}


def test_uncontrolled_drug_is_refused(chart):
    assert get_problem(save_entry(chart, drugName="Propofol")) == (422, "drugNotControlled")


def test_negative_amount_is_refused(chart):
    assert get_problem(save_entry(chart, wasted=-1)) == (422, "invalidRequest")


def test_entry_is_saved_after_the_chart_is_sent(chart):
    add_fentanyl(chart)
    chart.set_times("10:00", "11:00")
    chart.send_chart().raise_for_status()

    save_entry(chart)

    assert get_problems_by_drug(chart) == {"Fentanyl": []}


def test_each_save_keeps_its_amounts_and_author(practice, chart):
    save_entry(chart, wasted=70)

    save_entry(chart, practice.add_user("anesAssistant", "Kim Park"), version=1)

    revisions = list_lines(chart)[0]["revisions"]
    assert [(item["wasted"], item["recordedByName"]) for item in revisions] == [
        (80, "Kim Park"),
        (70, "Dr. Ana Reyes"),
    ]


def test_save_is_stamped_with_the_server_time(chart, clock):
    now = get_current_time().replace(microsecond=0)
    clock.move_to(now, tick=False)

    [line] = save_entry(chart).json()

    assert line["revisions"][0]["recordedAt"] == f"{now:%Y-%m-%dT%H:%M:%SZ}"


def test_repeated_save_adds_no_revision(chart):
    save_entry(chart)

    [line] = save_entry(chart).json()

    assert len(line["revisions"]) == 1


def test_save_of_an_outdated_version_is_refused(chart):
    save_entry(chart)

    assert get_problem(save_entry(chart, wasted=70)) == (409, "versionConflict")


def test_one_of_several_concurrent_saves_succeeds(chart):
    responses = run_concurrently(*(partial(save_entry, chart, wasted=amount) for amount in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_witness_from_the_staff_list_is_stored_with_their_name(practice, chart):
    [line] = save_entry(chart, witnessId=practice.add_user("anesAssistant", "Kim Park").id).json()

    assert line["revisions"][0]["witnessName"] == "Kim Park"


def test_recorder_cannot_be_selected_as_the_witness(chart):
    assert get_problem(save_entry(chart, witnessId=chart.user.id)) == (422, "witnessIsRecorder")


def test_recorder_cannot_be_typed_as_the_witness(chart):
    assert get_problem(save_entry(chart, witnessName="ana reyes")) == (422, "witnessIsRecorder")
