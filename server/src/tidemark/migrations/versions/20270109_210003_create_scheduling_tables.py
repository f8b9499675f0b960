"""Create scheduling tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "f0ff7c6f2b42"
down_revision = "4e372c0f0982"


def upgrade() -> None:
    op.create_table(
        "offices",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column("timezone", sa.String(length=64), nullable=False),
        sa.Column("address", sa.String(length=255), nullable=False),
        sa.Column("org_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_offices_org_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "patients",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column("dob", sa.Date(), nullable=False),
        sa.Column("dob_confirmed", sa.Boolean(), nullable=False),
        sa.Column("sex", sa.String(length=40), nullable=False),
        sa.Column("weight_kg", sa.Double(), nullable=True),
        sa.Column("allergies", sa.JSON(), nullable=False),
        sa.Column("guardian_name", sa.String(length=255), nullable=False),
        sa.Column("phone", sa.String(length=255), nullable=False),
        sa.Column("email", sa.String(length=254), nullable=True),
        sa.Column("org_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_patients_org_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "appointments",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("patient_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("office_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("provider_ids", sa.JSON(), nullable=False),
        sa.Column("anes_assistant_ids", sa.JSON(), nullable=False),
        sa.Column("scheduled_start", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("expected_minutes", sa.Integer(), nullable=False),
        sa.Column("procedure", sa.String(length=255), nullable=False),
        sa.Column("dentist", sa.String(length=255), nullable=False),
        sa.Column("status", sa.String(length=40), nullable=False),
        sa.Column("cancel_reason", sa.String(length=255), nullable=True),
        sa.Column("deposit_cents", sa.Integer(), nullable=False),
        sa.Column("deposit_covers_min", sa.Integer(), nullable=False),
        sa.Column("has_chart", sa.Boolean(), nullable=False),
        sa.Column("deleted_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("org_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["office_id"], ["offices.id"], name=op.f("fk_appointments_office_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_appointments_org_id")),
        sa.ForeignKeyConstraint(["patient_id"], ["patients.id"], name=op.f("fk_appointments_patient_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(
        op.f("ix_appointments_org_id_scheduled_start"),
        "appointments",
        ["org_id", "scheduled_start"],
        unique=False,
    )
    op.create_index(
        op.f("ix_appointments_patient_id_scheduled_start"),
        "appointments",
        ["patient_id", "scheduled_start"],
        unique=False,
    )
    op.create_table(
        "day_designations",
        sa.Column("office_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("tags", sa.JSON(), nullable=False),
        sa.Column("org_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.ForeignKeyConstraint(["office_id"], ["offices.id"], name=op.f("fk_day_designations_office_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_day_designations_org_id")),
        sa.PrimaryKeyConstraint("office_id", "local_date"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(
        op.f("ix_day_designations_org_id_local_date"),
        "day_designations",
        ["org_id", "local_date"],
        unique=False,
    )
