from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import delete, select, update

from dev.fakes.identity_keys import build_claims, sign_claims
from tests.support.live_server import wait_until
from tests.support.rows import update_row
from tests.support.sign_in import post_identity_token, request_code, sign_in_tablet, verify_code
from tests.support.times import CASE_DATE
from tidemark.accounts.models import User
from tidemark.adapters.identity_keys import IdentityProvider
from tidemark.audit.models import AuditEvent

SCHEDULE_PATH = f"/schedule?date={CASE_DATE}"


@pytest.fixture
def assistant(practice):
    return practice.add_user("anesAssistant")


@pytest.fixture
def list_events(practice, assistant):
    """Returns the assistant's events for one patient, or those with no patient."""

    def list_assistant_events(patient_id=None):
        query = select(AuditEvent.action, AuditEvent.resource).filter_by(
            user_id=UUID(assistant.id), patient_id=patient_id and UUID(patient_id)
        )
        with practice.context.session_factory() as db:
            return db.execute(query.order_by(AuditEvent.id)).all()

    return list_assistant_events


@pytest.fixture
def patient_id(chart):
    return chart.appointment["patientId"]


@pytest.mark.parametrize(
    ("path", "expected_event"),
    [
        ("/patients/{patientId}", ("read", "patient")),
        ("/appointments/{id}", ("read", "appointment")),
        (SCHEDULE_PATH, ("read", "schedule")),
        ("/charts/{id}", ("read", "chart")),
        ("/exports/chart/{id}", ("export", "chart")),
    ],
)
def test_access_to_patient_data_is_recorded(assistant, chart, list_events, patient_id, path, expected_event):
    assistant.get(path.format(**chart.appointment))

    assert list_events(patient_id) == [expected_event]


def test_opening_an_existing_chart_is_recorded_as_a_read(assistant, chart, list_events, patient_id):
    assistant.put(chart.path, {"patientId": patient_id})

    assert list_events(patient_id) == [("read", "chart")]


def test_opening_a_chart_stream_is_recorded(assistant, chart, list_events, patient_id):
    with assistant.open_socket(f"{chart.path}/stream") as socket:
        socket.receive_json()

    assert list_events(patient_id) == [("read", "chartStream")]


def test_opening_a_kit_stream_is_recorded(assistant, kit, list_events):
    with assistant.open_socket(f"{kit.path}/stream"):
        assert wait_until(list_events) == [("read", "kitStream")]


def test_stream_of_a_connected_kit_is_recorded_for_its_patient(
    assistant, connected_kit, list_events, patient_id
):
    with assistant.open_socket(f"{connected_kit.path}/stream"):
        assert wait_until(lambda: list_events(patient_id)) == [("read", "kitStream")]


def test_email_sign_in_is_recorded(client, mailer, assistant, list_events):
    request_code(client, assistant.email)

    verify_code(client, assistant.email, mailer.find_sign_in_code(assistant.email))

    assert list_events() == [("signIn", "email")]


def test_identity_sign_in_is_recorded(assistant, list_events):
    sign_in_tablet(assistant)

    assert list_events() == [("signIn", "google")]


def test_wrong_code_is_recorded(client, assistant, list_events):
    request_code(client, assistant.email)

    verify_code(client, assistant.email, "wrong")

    assert list_events() == [("failedSignIn", "email")]


def test_sign_in_of_an_inactive_user_is_recorded(client, practice, assistant, list_events):
    update_row(practice, User, assistant.id, is_active=False)

    request_code(client, assistant.email)

    assert list_events() == [("failedSignIn", "email")]


def test_sign_in_with_another_subject_is_recorded(client, assistant, list_events):
    sign_in_tablet(assistant)
    claims = build_claims(IdentityProvider.GOOGLE, assistant.email) | {"sub": "another-subject"}

    post_identity_token(client, "google", sign_claims(IdentityProvider.GOOGLE, claims))

    assert list_events()[-1] == ("failedSignIn", "google")


@pytest.mark.parametrize(("minute_count", "expected_count"), [(4, 1), (7, 2)])
def test_polling_is_recorded_once_in_5_minutes(
    assistant, chart, list_events, patient_id, clock, minute_count, expected_count
):
    for _ in range(minute_count):
        assistant.get(chart.path)
        clock.shift(timedelta(minutes=1))

    assert len(list_events(patient_id)) == expected_count


def test_same_read_from_another_device_is_recorded(assistant, chart, list_events, patient_id):
    assistant.get(chart.path)

    sign_in_tablet(assistant).get(chart.path)

    assert list_events(patient_id) == [("read", "chart"), ("read", "chart")]


@pytest.mark.usefixtures("chart")
def test_repeated_read_records_a_patient_who_is_new_to_it(practice, assistant, list_events):
    assistant.get(SCHEDULE_PATH)
    appointment = practice.create_appointment()

    assistant.get(SCHEDULE_PATH)

    assert list_events(appointment["patientId"]) == [("read", "schedule")]


def test_every_export_is_recorded(assistant, chart, list_events, patient_id):
    assistant.get(f"/exports/chart/{chart.id}")

    assistant.get(f"/exports/chart/{chart.id}")

    assert list_events(patient_id) == [("export", "chart"), ("export", "chart")]


@pytest.mark.parametrize("statement", [update(AuditEvent).values(resource="other"), delete(AuditEvent)])
def test_events_cannot_be_changed_or_deleted(practice, statement):
    with practice.context.session_factory() as db, pytest.raises(PermissionError, match="append-only"):
        db.execute(statement)


@pytest.mark.usefixtures("chart")
def test_loaded_event_cannot_be_changed(practice):
    with practice.context.session_factory() as db:
        db.scalar(select(AuditEvent).filter_by(org_id=practice.id)).resource = "other"

        with pytest.raises(PermissionError, match="append-only"):
            db.flush()
