from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tidemark.intake.models import IntakeForm


def find_latest_intake(db: Session, patient_id: UUID) -> IntakeForm | None:
    query = select(IntakeForm).where(IntakeForm.patient_id == patient_id)
    return db.scalar(query.order_by(IntakeForm.submitted_at.desc(), IntakeForm.id).limit(1))
