from uuid import UUID

import pytest
from sqlalchemy import select

from tests.support.times import CASE_DATE
from tidemark.audit.models import AuditEvent


@pytest.mark.parametrize(
    ("path", "expected_event"),
    [
        ("/patients/{patientId}", ("read", "patient")),
        ("/appointments/{id}", ("read", "appointment")),
        (f"/schedule?date={CASE_DATE}", ("read", "schedule")),
        ("/charts/{id}", ("read", "chart")),
        ("/exports/chart/{id}", ("export", "chart")),
    ],
)
def test_access_to_patient_data_is_recorded(practice, chart, path, expected_event):
    assistant = practice.add_user("anesAssistant")

    assistant.get(path.format(**chart.appointment))

    query = select(AuditEvent.action, AuditEvent.resource).filter_by(
        user_id=UUID(assistant.id), patient_id=UUID(chart.appointment["patientId"])
    )
    with practice.context.session_factory() as db:
        assert db.execute(query).all() == [expected_event]
