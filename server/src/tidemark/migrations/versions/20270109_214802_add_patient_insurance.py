"""Add patient insurance."""

import sqlalchemy as sa
from alembic import op

revision = "d55510259f96"
down_revision = "ff3f487bfd4d"


def upgrade() -> None:
    op.add_column("patients", sa.Column("insurance_carrier", sa.String(length=255), nullable=False))
    op.add_column("patients", sa.Column("insurance_member_id", sa.String(length=255), nullable=False))
    op.add_column("patients", sa.Column("insurance_group_number", sa.String(length=255), nullable=False))
