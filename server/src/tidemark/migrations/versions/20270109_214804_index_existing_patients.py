"""Index existing patients."""

import sqlalchemy as sa
from alembic import op

from tidemark.patients.search_tokens import list_patient_tokens

revision = "3c25076a13d4"
down_revision = "b3a5bf8c2d82"


def upgrade() -> None:
    connection = op.get_bind()
    insert_token = sa.text(
        "INSERT INTO patient_search_tokens (org_id, patient_id, token) VALUES (:org_id, :id, :token)"
    )
    for patient in connection.execute(sa.text("SELECT id, org_id, name, dob, phone FROM patients")).all():
        tokens = list_patient_tokens(patient.name, patient.dob, patient.phone)
        connection.execute(
            insert_token, [{"org_id": patient.org_id, "id": patient.id, "token": token} for token in tokens]
        )
