"""Create invoices."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "8c17c7d6b524"
down_revision = "fdd5842e39ba"


def upgrade() -> None:
    op.create_table(
        "invoices",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("appointment_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("voided_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("org_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.ForeignKeyConstraint(
            ["appointment_id"], ["appointments.id"], name=op.f("fk_invoices_appointment_id")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_invoices_org_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("org_id", "number", name=op.f("uq_invoices_org_id_number")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
