"""Create chart tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "e87cb4e67bb9"
down_revision = "f0ff7c6f2b42"


def upgrade() -> None:
    op.create_table(
        "charts",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("patient_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("state", sa.String(length=40), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("monitor_revision", sa.Integer(), nullable=False),
        sa.Column("fields", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("field_stamps", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("time_shifts", sa.JSON(), nullable=False),
        sa.Column("anes_start", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("anes_end", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("sent_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("sent_by_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("org_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.ForeignKeyConstraint(["id"], ["appointments.id"], name=op.f("fk_charts_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_charts_org_id")),
        sa.ForeignKeyConstraint(["patient_id"], ["patients.id"], name=op.f("fk_charts_patient_id")),
        sa.ForeignKeyConstraint(["sent_by_id"], ["users.id"], name=op.f("fk_charts_sent_by_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(op.f("ix_charts_org_id_state"), "charts", ["org_id", "state"], unique=False)
    op.create_table(
        "chart_entries",
        sa.Column("chart_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("entry_type", sa.String(length=40), nullable=False),
        sa.Column("entry_key", sa.String(length=64), nullable=False),
        sa.Column("content", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("stamp", sa.String(length=80), nullable=False),
        sa.Column("author_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("org_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_chart_entries_author_id")),
        sa.ForeignKeyConstraint(["chart_id"], ["charts.id"], name=op.f("fk_chart_entries_chart_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_chart_entries_org_id")),
        sa.PrimaryKeyConstraint("chart_id", "entry_type", "entry_key"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "monitor_columns",
        sa.Column("chart_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("column_start", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("summaries", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("org_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.ForeignKeyConstraint(["chart_id"], ["charts.id"], name=op.f("fk_monitor_columns_chart_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_monitor_columns_org_id")),
        sa.PrimaryKeyConstraint("chart_id", "column_start"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "chart_operations",
        sa.Column("chart_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("content", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("author_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("device_name", sa.String(length=120), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("rejection_code", sa.String(length=40), nullable=True),
        sa.Column("org_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_chart_operations_author_id")),
        sa.ForeignKeyConstraint(["chart_id"], ["charts.id"], name=op.f("fk_chart_operations_chart_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_chart_operations_org_id")),
        sa.PrimaryKeyConstraint("chart_id", "id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "submissions",
        sa.Column("chart_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("reviewed_version", sa.Integer(), nullable=False),
        sa.Column("acknowledged_warnings", sa.JSON(), nullable=False),
        sa.Column("pdf_storage_key", sa.String(length=255), nullable=False),
        sa.Column("pdf_sha256", sa.String(length=64), nullable=False),
        sa.Column("org_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.ForeignKeyConstraint(["chart_id"], ["charts.id"], name=op.f("fk_submissions_chart_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_submissions_org_id")),
        sa.PrimaryKeyConstraint("chart_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
