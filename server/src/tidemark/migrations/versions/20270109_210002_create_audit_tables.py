"""Create audit tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "4e372c0f0982"
down_revision = "8205fcde25cc"


def upgrade() -> None:
    op.create_table(
        "audit_events",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("occurred_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("device_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("action", sa.String(length=40), nullable=False),
        sa.Column("resource", sa.String(length=40), nullable=False),
        sa.Column("patient_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("org_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_audit_events_org_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(
        op.f("ix_audit_events_org_id_occurred_at"), "audit_events", ["org_id", "occurred_at"], unique=False
    )
    op.create_index(
        op.f("ix_audit_events_patient_id_occurred_at"),
        "audit_events",
        ["patient_id", "occurred_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_events_user_id_occurred_at"), "audit_events", ["user_id", "occurred_at"], unique=False
    )
