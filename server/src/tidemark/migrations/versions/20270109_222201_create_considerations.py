"""Create considerations."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "c648327736c3"
down_revision = "f1104a95d500"


def upgrade() -> None:
    op.create_table(
        "consideration_edits",
        sa.Column("patient_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("bullets_by_key", mysql.MEDIUMBLOB(), nullable=False),
        sa.Column("medications_by_key", mysql.MEDIUMBLOB(), nullable=False),
        sa.Column("org_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_consideration_edits_org_id")),
        sa.ForeignKeyConstraint(
            ["patient_id"], ["patients.id"], name=op.f("fk_consideration_edits_patient_id")
        ),
        sa.PrimaryKeyConstraint("patient_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "consideration_approvals",
        sa.Column("appointment_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("revision", sa.String(length=64), nullable=False),
        sa.Column("approver_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("approver_name", sa.String(length=120), nullable=False),
        sa.Column("approved_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("org_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.ForeignKeyConstraint(
            ["appointment_id"], ["appointments.id"], name=op.f("fk_consideration_approvals_appointment_id")
        ),
        sa.ForeignKeyConstraint(
            ["approver_id"], ["users.id"], name=op.f("fk_consideration_approvals_approver_id")
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_consideration_approvals_org_id")
        ),
        sa.PrimaryKeyConstraint("appointment_id", "revision"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
