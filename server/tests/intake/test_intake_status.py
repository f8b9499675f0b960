import pytest

from tests.support.chart_client import ChartClient
from tests.support.intake import post_intake


def has_intake(practice, appointment):
    return practice.provider.get(f"/schedule/cases/{appointment['id']}").json()["hasIntake"]


def has_consent_warning(chart):
    warnings = chart.user.get(f"{chart.path}/review").json()["warnings"]
    return "noConsent" in [warning["code"] for warning in warnings]


def test_intake_covers_only_its_own_appointment(practice, patient):
    appointments = [practice.create_appointment(patientId=patient["id"]) for _ in range(2)]

    post_intake(practice, patient, appointmentId=appointments[0]["id"])

    assert [has_intake(practice, appointment) for appointment in appointments] == [True, False]


def test_intake_does_not_cover_an_appointment_that_changed_its_patient(practice, patient):
    appointment = practice.create_appointment(patientId=patient["id"])
    post_intake(practice, patient, appointmentId=appointment["id"])

    practice.provider.patch(
        f"/appointments/{appointment['id']}", {"patientId": practice.create_patient()["id"]}
    )

    assert has_intake(practice, appointment) is False


@pytest.mark.parametrize(
    ("local_date", "expected"),
    [("2025-01-09", False), ("2025-01-10", True), ("2025-02-09", True), ("2025-02-10", False)],
)
def test_intake_without_an_appointment_covers_the_next_30_days(practice, patient, local_date, expected):
    post_intake(practice, patient, submittedAt="2025-01-10T12:00:00Z")

    appointment = practice.create_appointment(
        patientId=patient["id"], scheduledStart=f"{local_date}T09:00:00Z"
    )

    assert has_intake(practice, appointment) is expected


def test_review_warns_without_a_consent(chart):
    assert has_consent_warning(chart) is True


def test_signed_intake_counts_as_consent(practice, patient):
    chart = ChartClient.open_new(practice, patientId=patient["id"])

    post_intake(practice, patient, appointmentId=chart.id)

    assert has_consent_warning(chart) is False


def test_paper_consent_confirmed_in_preop_counts_as_consent(chart):
    chart.update_fields(consentConfirmed=True)

    assert has_consent_warning(chart) is False
