"""Add appointment payer and payment flag."""

import sqlalchemy as sa
from alembic import op

revision = "ff3f487bfd4d"
down_revision = "48541d2b6bf6"


def upgrade() -> None:
    op.add_column("appointments", sa.Column("payer_id", sa.Uuid(native_uuid=False), nullable=True))
    op.add_column("appointments", sa.Column("has_payment", sa.Boolean(), nullable=False))
    op.create_foreign_key(op.f("fk_appointments_payer_id"), "appointments", "payers", ["payer_id"], ["id"])
