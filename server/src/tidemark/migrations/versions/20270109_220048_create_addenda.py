"""Create addenda."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "5b458a1be493"
down_revision = "a09b6924bb1e"


def upgrade() -> None:
    op.create_table(
        "addenda",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("chart_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("anes_start", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("anes_end", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("late_edits", sa.JSON(), nullable=False),
        sa.Column("late_readings", sa.JSON(), nullable=False),
        sa.Column("signed_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("signer_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("signer_name", sa.String(length=120), nullable=False),
        sa.Column("signer_credentials", sa.String(length=255), nullable=False),
        sa.Column("signer_license_number", sa.String(length=255), nullable=False),
        sa.Column("org_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.ForeignKeyConstraint(["chart_id"], ["charts.id"], name=op.f("fk_addenda_chart_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_addenda_org_id")),
        sa.ForeignKeyConstraint(["signer_id"], ["users.id"], name=op.f("fk_addenda_signer_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("chart_id", "number", name=op.f("uq_addenda_chart_id_number")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
