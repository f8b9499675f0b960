"""Add submission last reading time."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "eef62e7eae9a"
down_revision = "5b458a1be493"


def upgrade() -> None:
    op.add_column("submissions", sa.Column("last_reading_at", mysql.DATETIME(fsp=6), nullable=True))
