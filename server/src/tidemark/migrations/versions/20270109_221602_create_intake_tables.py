"""Create intake tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "b1aac1ecf268"
down_revision = "6e4aa7119f5a"


def upgrade() -> None:
    op.create_table(
        "consent_texts",
        sa.Column("org_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("kind", sa.String(length=40), nullable=False),
        sa.Column("language", sa.String(length=40), nullable=False),
        sa.Column("title", sa.String(length=120), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_consent_texts_org_id")),
        sa.PrimaryKeyConstraint("org_id", "kind", "language"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "intake_forms",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("patient_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("appointment_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("answers", mysql.MEDIUMBLOB(), nullable=False),
        sa.Column("language", sa.String(length=40), nullable=False),
        sa.Column("signature_file_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("submitted_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("timezone", sa.String(length=64), nullable=False),
        sa.Column("org_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_intake_forms_org_id")),
        sa.ForeignKeyConstraint(["patient_id"], ["patients.id"], name=op.f("fk_intake_forms_patient_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(
        op.f("ix_intake_forms_patient_id_submitted_at"),
        "intake_forms",
        ["patient_id", "submitted_at"],
        unique=False,
    )
