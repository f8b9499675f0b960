import pytest

from tests.support.times import build_time


def count_overlaps(user, start="10:00", **fields):
    request = {"providerIds": [user.id], "scheduledStart": build_time(start), "expectedMinutes": 60} | fields
    return len(user.post("/schedule/overlaps", request).raise_for_status().json())


@pytest.mark.parametrize(
    ("start", "expected_count"), [("08:45", 0), ("08:46", 1), ("10:44", 1), ("10:45", 0)]
)
def test_only_intersecting_intervals_overlap(practice, provider, start, expected_count):
    practice.create_appointment(scheduledStart=build_time("09:45"), expectedMinutes=60)

    assert count_overlaps(provider, start) == expected_count


def test_case_of_another_provider_does_not_overlap(practice):
    practice.create_appointment()

    assert count_overlaps(practice.add_user("provider")) == 0


def test_cancelled_case_does_not_overlap(practice, provider):
    practice.create_appointment(status="cancelled")

    assert count_overlaps(provider) == 0


def test_edited_appointment_does_not_overlap_itself(practice, provider):
    assert count_overlaps(provider, excludedAppointmentId=practice.create_appointment()["id"]) == 0
