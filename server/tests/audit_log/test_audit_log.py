from datetime import timedelta

import pytest

from tests.support.responses import get_problem, list_invalid_fields
from tests.support.sign_in import verify_code
from tidemark.core.clock import get_current_time


def get_page(user, **params):
    return user.get("/audit-events", params=params).raise_for_status().json()


def list_patient_names(user, **params):
    return [event["patientName"] for event in get_page(user, **params)["items"]]


@pytest.fixture
def patients(practice):
    return [practice.create_patient(name=name) for name in ("Ada", "Ben", "Cy")]


def test_event_names_its_user_device_and_patient(practice, provider):
    practice.create_patient()

    [event] = get_page(provider)["items"]

    assert [event[name] for name in ("userName", "deviceName", "action", "resource", "patientName")] == [
        "Dr. Ana Reyes",
        "Test phone",
        "create",
        "patient",
        "Maya Torres",
    ]


def test_failed_sign_in_is_listed_without_a_device(client, provider):
    verify_code(client, provider.email, "000000")

    [event] = get_page(provider)["items"]

    assert (event["action"], event["userName"], event["deviceName"]) == (
        "failedSignIn",
        "Dr. Ana Reyes",
        None,
    )


@pytest.mark.usefixtures("patients")
def test_newest_event_comes_first(provider):
    assert list_patient_names(provider) == ["Cy", "Ben", "Ada"]


def test_patient_filter_omits_other_patients(provider, patients):
    assert list_patient_names(provider, patientId=patients[1]["id"]) == ["Ben"]


def test_user_filter_omits_other_users(practice, provider, patients):
    admin = practice.add_user("admin")
    admin.get(f"/patients/{patients[0]['id']}")

    assert list_patient_names(provider, userId=admin.id) == ["Ada"]


def test_time_range_includes_its_start_and_excludes_its_end(practice, provider, time_machine):
    start = get_current_time().replace(microsecond=0)
    instants = [start + timedelta(minutes=index) for index in range(3)]
    for name, instant in zip(("Ada", "Ben", "Cy"), instants, strict=True):
        time_machine.move_to(instant, tick=False)
        practice.create_patient(name=name)

    assert list_patient_names(provider, since=instants[1].isoformat(), until=instants[2].isoformat()) == [
        "Ben"
    ]


def test_next_page_continues_among_events_of_one_instant(practice, provider, time_machine, monkeypatch):
    monkeypatch.setattr("tidemark.audit_log.service.PAGE_SIZE", 2)
    time_machine.move_to(get_current_time(), tick=False)
    for name in ("Ada", "Ben", "Cy"):
        practice.create_patient(name=name)

    assert list_patient_names(provider, cursor=get_page(provider)["nextCursor"]) == ["Ada"]


@pytest.mark.usefixtures("patients")
def test_log_omits_events_of_another_organization(other_practice):
    assert get_page(other_practice.provider) == {"items": [], "nextCursor": None}


@pytest.mark.usefixtures("patients")
def test_cursor_of_another_organization_is_not_found(provider, other_practice):
    cursor = get_page(provider)["items"][0]["id"]

    assert get_problem(other_practice.provider.get(f"/audit-events?cursor={cursor}")) == (404, "notFound")


def test_malformed_cursor_is_refused(provider):
    assert list_invalid_fields(provider.get("/audit-events?cursor=next")) == ["cursor"]


def test_reading_the_log_is_recorded_once(provider):
    get_page(provider)
    get_page(provider)

    assert [event["resource"] for event in get_page(provider)["items"]] == ["auditLog"]
