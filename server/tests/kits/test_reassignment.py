from tests.support.addenda import finish_chart
from tests.support.chart_client import ChartClient
from tests.support.kit_client import get_open_session, list_sessions, list_values
from tests.support.practice import generate_id
from tests.support.responses import get_problem
from tests.support.times import build_time


def move_session(kit, chart, started_at, ended_at=None):
    return kit.save_session(chart, list_sessions(chart)[0]["id"], started_at, ended_at)


def test_takeover_moves_the_readings_from_its_start(connected_kit, chart, next_chart):
    connected_kit.send_signal(72, "10:20", "10:24")
    connected_kit.send_signal(110, "10:30", "10:34")

    connected_kit.take_over(next_chart, "10:30").raise_for_status()

    assert (list_values(chart), list_values(next_chart)) == ([72], [110])


def test_previous_session_names_who_took_the_kit(practice, connected_kit, chart, next_chart):
    other_provider = practice.add_user("provider", device_name="Room 2 iPad")

    connected_kit.take_over(ChartClient(other_provider, next_chart.appointment), "10:30")

    [session] = list_sessions(chart)
    assert (session["takenById"], session["takenByDeviceName"]) == (other_provider.id, "Room 2 iPad")


def test_repeated_takeover_returns_the_same_session(connected_kit, next_chart):
    session = connected_kit.take_over(next_chart, "10:30").json()

    assert connected_kit.take_over(next_chart, "10:30").json()["id"] == session["id"]


def test_repeated_takeover_does_not_undo_a_later_one(provider, connected_kit, chart, next_chart):
    session_id = generate_id()
    connected_kit.take_over(next_chart, "10:30", id=session_id)
    connected_kit.take_over(chart, "10:30")

    connected_kit.take_over(next_chart, "10:30", id=session_id).raise_for_status()

    assert get_open_session(provider)["chartId"] == chart.id


def test_takeover_cannot_take_readings_from_a_sent_chart(connected_kit, chart, next_chart):
    finish_chart(chart)

    assert get_problem(connected_kit.take_over(next_chart, "10:20")) == (409, "readingsSent")


def test_bounded_takeover_leaves_a_later_case_connected(provider, connected_kit, next_chart):
    connected_kit.take_over(next_chart, "09:00", "10:05").raise_for_status()

    assert get_open_session(provider)["startedAt"] == build_time("10:05")


def test_end_case_frees_the_kit(provider, connected_kit, chart):
    connected_kit.end_case(chart, "10:30").raise_for_status()

    assert get_open_session(provider) is None


def test_end_case_proposes_the_last_signal_time_without_setting_the_end(connected_kit, chart):
    chart.set_times("10:00")
    connected_kit.send_signal(72, "10:20", "10:24")
    connected_kit.send_signal(110, "10:30", "10:34")

    connected_kit.end_case(chart, "10:30")

    fields = chart.get_chart()
    assert (fields["proposedAnesEnd"], fields["anesEnd"]) == (build_time("10:24"), None)


def test_chart_with_only_a_proposed_end_cannot_be_sent(connected_kit, chart):
    chart.set_times("10:00")
    connected_kit.end_case(chart, "10:30")

    assert chart.send_chart().json()["code"] == "chartIncomplete"


def test_repeated_end_case_keeps_the_first_proposal(connected_kit, chart):
    chart.set_times("10:00")
    connected_kit.end_case(chart, "10:30")

    connected_kit.end_case(chart, "10:45")

    assert chart.get_chart()["proposedAnesEnd"] == build_time("10:30")


def test_moved_start_charts_earlier_readings_and_stays_connected(connected_kit, chart):
    connected_kit.send_signal(60, "09:50", "09:54")

    move_session(connected_kit, chart, "09:50").raise_for_status()
    connected_kit.send_signal(72, "10:00", "10:04")

    assert list_values(chart) == [60, 72]


def test_moved_end_overrides_a_signal_gap(connected_kit, chart):
    chart.set_times("10:00", "10:30")
    connected_kit.send_signal(72, "10:30", "10:34")
    connected_kit.send_signal(80, "10:40", "10:44")

    move_session(connected_kit, chart, "09:58", "10:45").raise_for_status()

    assert list_values(chart) == [72, 80]


def test_moved_end_cannot_overlap_the_next_session(connected_kit, chart, next_chart):
    connected_kit.take_over(next_chart, "10:30")

    assert get_problem(move_session(connected_kit, chart, "09:58", "10:31")) == (409, "inUse")


def test_session_of_a_sent_chart_cannot_move(connected_kit, chart):
    finish_chart(chart)

    assert get_problem(move_session(connected_kit, chart, "09:50")) == (409, "chartSent")


def test_unassigned_readings_attach_while_the_kit_is_in_use(connected_kit, next_chart):
    connected_kit.send_signal(60, "09:00", "09:04")

    connected_kit.save_session(next_chart, generate_id(), "09:00", "09:05").raise_for_status()

    assert list_values(next_chart) == [60]


def test_takeover_from_inside_the_charts_earlier_session_takes_the_kit_back(
    provider, connected_kit, chart, next_chart
):
    connected_kit.take_over(next_chart, "10:30")

    connected_kit.take_over(chart, "10:20").raise_for_status()

    assert get_open_session(provider)["chartId"] == chart.id
