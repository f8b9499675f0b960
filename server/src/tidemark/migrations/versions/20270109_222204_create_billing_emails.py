"""Create billing emails."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "fdd5842e39ba"
down_revision = "48c3947a9a94"


def upgrade() -> None:
    op.create_table(
        "billing_emails",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("appointment_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("subject_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("recipient", sa.String(length=254), nullable=False),
        sa.Column("state", sa.String(length=40), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("org_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.ForeignKeyConstraint(
            ["appointment_id"], ["appointments.id"], name=op.f("fk_billing_emails_appointment_id")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_billing_emails_org_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(op.f("ix_billing_emails_state"), "billing_emails", ["state"], unique=False)
