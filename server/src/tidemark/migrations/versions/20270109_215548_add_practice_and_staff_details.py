"""Add practice and staff details."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "a09b6924bb1e"
down_revision = "0c21e6fe0f8a"


def upgrade() -> None:
    op.add_column("organizations", sa.Column("address", sa.String(length=255), nullable=False))
    op.add_column("organizations", sa.Column("phone", sa.String(length=255), nullable=False))
    op.add_column("organizations", sa.Column("email", sa.String(length=254), nullable=False))
    op.add_column("organizations", sa.Column("tax_id", sa.String(length=10), nullable=False))
    op.add_column("users", sa.Column("npi", sa.String(length=10), nullable=False))
    op.add_column("users", sa.Column("invited_at", mysql.DATETIME(fsp=6), nullable=True))
