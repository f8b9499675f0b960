"""Add appointment payment method."""

import sqlalchemy as sa
from alembic import op

revision = "6d1d800fe123"
down_revision = "46d5d352661f"


def upgrade() -> None:
    op.add_column("appointments", sa.Column("payment_method_ref", sa.Uuid(native_uuid=False), nullable=True))
