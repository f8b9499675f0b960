import pytest

from tests.support.addenda import finish_chart
from tests.support.concurrency import run_concurrently
from tests.support.kit_client import (
    KitClient,
    build_reading,
    get_open_session,
    list_values,
)
from tests.support.responses import get_problem

FUTURE_TIME = "2199-01-01T00:00:00Z"


def send_heart_rates(kit, values_by_time):
    kit.send_frame([build_reading("hr", value, time) for time, value in values_by_time.items()])


def test_open_session_names_its_chart_owner_and_device(provider, connected_kit, chart):
    session = get_open_session(provider)

    assert (session["chartId"], session["ownerUserId"], session["deviceName"]) == (
        chart.id,
        provider.id,
        "Test phone",
    )


def test_connect_charts_stored_readings_from_its_start(kit, chart):
    send_heart_rates(kit, {"09:59:59": 60, "10:00": 72, "10:05": 80})

    kit.connect_chart(chart, started_at="10:00")

    assert list_values(chart) == [72, 80]


def test_reading_concurrent_with_connect_is_charted(kit, chart):
    run_concurrently(lambda: kit.connect_chart(chart, "10:00"), lambda: send_heart_rates(kit, {"10:01": 72}))

    assert list_values(chart) == [72]


def test_repeated_connect_returns_the_same_session(kit, chart):
    session = kit.connect_chart(chart, started_at="09:58").json()

    assert kit.connect_chart(chart, started_at="09:58").json()["id"] == session["id"]


def test_repeated_connect_does_not_reopen_a_released_session(provider, connected_kit, chart):
    connected_kit.release_chart(chart, ended_at="10:30")

    connected_kit.connect_chart(chart, started_at="09:58").raise_for_status()

    assert get_open_session(provider) is None


def test_kit_in_use_refuses_another_chart(connected_kit, next_chart):
    assert get_problem(connected_kit.connect_chart(next_chart, started_at="11:00")) == (409, "inUse")


def test_interval_cannot_overlap_an_ended_session(connected_kit, chart, next_chart):
    connected_kit.release_chart(chart, ended_at="10:30")

    assert get_problem(connected_kit.connect_chart(next_chart, started_at="10:29:59")) == (409, "inUse")


def test_one_of_two_concurrent_connects_is_refused(kit, chart, next_chart):
    responses = run_concurrently(
        lambda: kit.connect_chart(chart, "10:00"), lambda: kit.connect_chart(next_chart, "10:00")
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_release_removes_readings_from_its_end(connected_kit, chart):
    send_heart_rates(connected_kit, {"10:29:59": 72, "10:30": 110})

    connected_kit.release_chart(chart, ended_at="10:30")

    assert list_values(chart) == [72]


def test_readings_between_two_sessions_are_not_charted(connected_kit, chart):
    connected_kit.release_chart(chart, ended_at="10:10")
    connected_kit.connect_chart(chart, started_at="10:20")

    send_heart_rates(connected_kit, {"10:05": 72, "10:15": 110, "10:25": 80})

    assert list_values(chart) == [72, 80]


def test_repeated_release_does_not_end_a_later_session(provider, connected_kit, chart):
    connected_kit.release_chart(chart, ended_at="10:10")
    connected_kit.connect_chart(chart, started_at="10:20")

    connected_kit.release_chart(chart, ended_at="10:10")

    assert get_open_session(provider)["startedAt"] == "2025-01-10T10:20:00Z"


def test_session_released_at_its_start_does_not_block_an_earlier_start(connected_kit, chart, next_chart):
    connected_kit.release_chart(chart, ended_at="09:58")

    assert connected_kit.connect_chart(next_chart, started_at="09:50").status_code == 200


def test_release_dated_in_the_future_frees_the_kit_now(provider, connected_kit, chart, next_chart):
    provider.post(f"{connected_kit.path}/release", {"chartId": chart.id, "endedAt": FUTURE_TIME})

    assert provider.post(f"{connected_kit.path}/connect", {"chartId": next_chart.id}).status_code == 200


def test_buffered_readings_go_to_the_chart_whose_interval_contains_them(connected_kit, chart, next_chart):
    connected_kit.release_chart(chart, ended_at="10:30")
    connected_kit.connect_chart(next_chart, started_at="10:30")

    send_heart_rates(connected_kit, {"10:29:59": 72, "10:30": 110})

    assert (list_values(chart), list_values(next_chart)) == ([72], [110])


def test_send_frees_the_kit(provider, connected_kit, chart):
    finish_chart(chart)

    assert get_open_session(provider) is None


def test_next_chart_can_start_when_the_sent_case_ended(connected_kit, chart, next_chart):
    finish_chart(chart)

    assert connected_kit.connect_chart(next_chart, started_at="10:30").status_code == 200


def test_sent_chart_and_next_chart_keep_their_own_readings(connected_kit, chart, next_chart):
    send_heart_rates(connected_kit, {"10:01": 72})
    finish_chart(chart)
    connected_kit.connect_chart(next_chart, started_at="10:45")

    send_heart_rates(connected_kit, {"10:46": 110})

    assert (list_values(chart), list_values(next_chart)) == ([72], [110])


def test_late_reading_of_a_sent_chart_changes_neither_chart(connected_kit, chart, next_chart):
    finish_chart(chart)
    connected_kit.connect_chart(next_chart, started_at="10:45").raise_for_status()

    send_heart_rates(connected_kit, {"10:20": 72})

    assert (list_values(chart), list_values(next_chart)) == ([], [])


def test_next_chart_cannot_take_the_recovery_readings_of_a_sent_chart(connected_kit, chart, next_chart):
    connected_kit.send_signal(72, "10:30", "10:40")
    finish_chart(chart)

    assert get_problem(connected_kit.connect_chart(next_chart, started_at="10:40")) == (409, "inUse")


def test_sent_chart_cannot_connect(kit, chart):
    finish_chart(chart)

    assert get_problem(kit.connect_chart(chart, started_at="10:00")) == (409, "chartSent")


def test_chart_cannot_have_two_kits_at_a_time(practice, kit, chart):
    kit.connect_chart(chart, "09:58")

    assert get_problem(KitClient(practice).connect_chart(chart, "10:10")) == (409, "chartHasKit")


def test_chart_can_change_kits(practice, connected_kit, chart):
    connected_kit.release_chart(chart, ended_at="10:10")

    assert KitClient(practice).connect_chart(chart, "10:10").status_code == 200


@pytest.mark.parametrize("action", ["connect", "takeover", "release", "end-case"])
def test_request_for_another_patient_is_refused(practice, kit, chart, action):
    body = {"chartId": chart.id, "patientId": practice.create_patient()["id"]}

    assert get_problem(chart.user.post(f"{kit.path}/{action}", body)) == (409, "patientMismatch")
