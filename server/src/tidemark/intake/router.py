from uuid import UUID

from fastapi import status

from tidemark.audit.models import AuditAction
from tidemark.audit.service import record_access, record_event
from tidemark.auth.access import Coordinator, Database, Member, ProtectedRouter
from tidemark.core.context import Context
from tidemark.core.queries import get_record
from tidemark.intake import consent_texts, service, submission
from tidemark.intake.schemas import (
    ConsentTextRequest,
    ConsentTextResponse,
    IntakeRequest,
    IntakeResponse,
    PatientIntake,
)
from tidemark.patients.models import Patient

router = ProtectedRouter(tags=["intake"])


@router.post("/intakes", status_code=status.HTTP_201_CREATED)
def submit_intake(request: IntakeRequest, actor: Member, db: Database, context: Context) -> IntakeResponse:
    """Adds the signed consents and the health history to the patient's files, and updates the patient."""
    form = submission.submit_intake(db, context.files, request)
    record_access(db, actor, AuditAction.CREATE, "intakeForm", form.patient_id)
    return IntakeResponse.model_validate(form)


@router.get("/patients/{patient_id}/intake")
def get_patient_intake(patient_id: UUID, actor: Member, db: Database) -> PatientIntake:
    get_record(db, Patient, patient_id)
    form = service.find_latest_intake(db, patient_id)
    if form is None:
        return PatientIntake(latest=None)
    record_access(db, actor, AuditAction.READ, "intakeForm", patient_id)
    return PatientIntake(latest=IntakeResponse.model_validate(form))


@router.get("/consent-texts")
def list_consent_texts(_actor: Member, db: Database) -> list[ConsentTextResponse]:
    return consent_texts.list_consent_texts(db)


@router.put("/consent-texts")
def save_consent_text(request: ConsentTextRequest, actor: Coordinator, db: Database) -> ConsentTextResponse:
    record_event(db, actor, AuditAction.UPDATE, "consentText")
    return consent_texts.save_consent_text(db, actor.user.org_id, request)
