"""Add the controlled-substance log."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "f1104a95d500"
down_revision = "63aa60289a50"


def upgrade() -> None:
    op.create_table(
        "superseded_drugs",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("definition", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("superseded_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("org_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_superseded_drugs_org_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "substance_revisions",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("chart_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("drug", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("drawn", sa.Double(), nullable=False),
        sa.Column("wasted", sa.Double(), nullable=False),
        sa.Column("returned", sa.Double(), nullable=False),
        sa.Column("witness_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("witness_name", sa.String(length=120), nullable=True),
        sa.Column("note", sa.String(length=255), nullable=False),
        sa.Column("recorded_by_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("recorded_by_name", sa.String(length=120), nullable=False),
        sa.Column("recorded_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("org_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.ForeignKeyConstraint(["chart_id"], ["charts.id"], name=op.f("fk_substance_revisions_chart_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_substance_revisions_org_id")),
        sa.ForeignKeyConstraint(
            ["recorded_by_id"], ["users.id"], name=op.f("fk_substance_revisions_recorded_by_id")
        ),
        sa.ForeignKeyConstraint(["witness_id"], ["users.id"], name=op.f("fk_substance_revisions_witness_id")),
        sa.PrimaryKeyConstraint("id"),
        info={"is_append_only": True},
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
