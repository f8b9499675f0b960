from uuid import UUID, uuid4

from tidemark.core.clock import get_current_time
from tidemark.intake.answers import IntakeAnswers
from tidemark.intake.models import IntakeForm


def submit_intake(practice, patient, *, submitted_at=None, **answers):
    """Submit a healthy patient's forms, and return their id. `answers` are JSON fields to override."""
    defaults = {
        "signer": {"name": "Elena Torres", "relationship": "mother"},
        "details": {"name": patient["name"], "dob": patient["dob"]},
        "conditions": [],
        "medications": [],
        "allergies": [],
    }
    intake_id = uuid4()
    form = IntakeForm(
        id=intake_id,
        org_id=practice.id,
        patient_id=UUID(patient["id"]),
        answers=IntakeAnswers.model_validate(defaults | answers).model_dump(mode="json"),
        language="en",
        signature_file_id=uuid4(),
        submitted_at=submitted_at or get_current_time(),
        timezone="UTC",
    )
    with practice.context.session_factory.begin() as db:
        db.add(form)
    return str(intake_id)
