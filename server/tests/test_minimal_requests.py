"""Each request has only the fields of the core data model. Every other field must stay optional."""

import pytest

from dev.fakes.identity_keys import build_claims, sign_claims
from tests.support.practice import generate_id
from tests.support.sign_in import request_code
from tests.support.times import build_time
from tidemark.adapters.identity_keys import IdentityProvider


@pytest.mark.parametrize("identity_provider", list(IdentityProvider))
def test_identity_token_alone_signs_in(client, provider, identity_provider):
    id_token = sign_claims(identity_provider, build_claims(identity_provider, provider.email))

    assert client.post(f"/auth/{identity_provider}", json={"idToken": id_token}).status_code == 200


def test_email_and_code_alone_sign_in(client, mailer, provider):
    request_code(client, provider.email)
    body = {"email": provider.email, "code": mailer.find_sign_in_code(provider.email)}

    assert client.post("/auth/email/verify", json=body).status_code == 200


def test_office_is_created(practice, provider):
    body = {"orgId": str(practice.id), "name": "Maple Dental", "timezone": "America/Chicago"}

    assert provider.post("/offices", body).status_code == 201


def test_patient_is_created(practice, provider):
    body = {
        "orgId": str(practice.id),
        "name": "Maya Torres",
        "dob": "2018-06-02",
        "dobConfirmed": False,
        "sex": "F",
        "weightKg": 21,
        "allergies": ["Penicillin"],
        "lastVisitSummary": None,
    }

    assert provider.post("/patients", body).status_code == 201


def test_appointment_is_created(practice, provider):
    body = {
        "patientId": practice.create_patient()["id"],
        "officeId": practice.office["id"],
        "providerIds": [provider.id],
        "anesAssistantIds": [],
        "scheduledStart": build_time("10:00"),
        "status": "confirmed",
        "cancelReason": None,
        "depositCents": 75_000,
        "depositCoversMin": 60,
        "paymentMethodRef": None,
    }

    assert provider.post("/appointments", body).status_code == 201


def test_chart_fields_are_applied(chart):
    result = chart.update_fields(
        stage="preop",
        anesStart=build_time("10:00"),
        anesEnd=None,
        officeAssistants="Kim",
        anesAssistantIds=[],
        checklist=None,
    )

    assert result == {"version": 2, "rejections": []}


@pytest.mark.parametrize(("entry_type", "unit"), [("bolus", "mg"), ("infusion", "mcg/kg/min")])
def test_drug_entry_is_applied(chart, entry_type, unit):
    entry = {
        "id": generate_id(),
        "chartId": chart.id,
        "drug": "Propofol",
        "type": entry_type,
        "amount": 100,
        "unit": unit,
        "start": build_time("10:00"),
        "endMode": "untilEnded",
        "end": None,
    }

    assert chart.apply_operation("upsertDrugEntry", entry=entry) == {"version": 2, "rejections": []}
