"""Create kit tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "ef3e4cb722bd"
down_revision = "e87cb4e67bb9"


def upgrade() -> None:
    op.create_table(
        "kits",
        sa.Column("id", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column("office_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("token_hash", sa.String(length=64), nullable=True),
        sa.Column("last_seen_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("last_reading_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("org_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.ForeignKeyConstraint(["office_id"], ["offices.id"], name=op.f("fk_kits_office_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_kits_org_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "kit_sessions",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("kit_id", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("chart_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("started_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("ended_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("owner_user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("device_name", sa.String(length=120), nullable=False),
        sa.Column("org_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.ForeignKeyConstraint(["chart_id"], ["charts.id"], name=op.f("fk_kit_sessions_chart_id")),
        sa.ForeignKeyConstraint(["kit_id"], ["kits.id"], name=op.f("fk_kit_sessions_kit_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_kit_sessions_org_id")),
        sa.ForeignKeyConstraint(["owner_user_id"], ["users.id"], name=op.f("fk_kit_sessions_owner_user_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(
        op.f("ix_kit_sessions_kit_id_ended_at"), "kit_sessions", ["kit_id", "ended_at"], unique=False
    )
    op.create_table(
        "kit_readings",
        sa.Column("kit_id", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("measured_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("hr", sa.Numeric(precision=5, scale=2, asdecimal=False), nullable=True),
        sa.Column("sbp", sa.Numeric(precision=5, scale=2, asdecimal=False), nullable=True),
        sa.Column("dbp", sa.Numeric(precision=5, scale=2, asdecimal=False), nullable=True),
        sa.Column("spo2", sa.Numeric(precision=5, scale=2, asdecimal=False), nullable=True),
        sa.Column("etco2", sa.Numeric(precision=5, scale=2, asdecimal=False), nullable=True),
        sa.Column("rr", sa.Numeric(precision=5, scale=2, asdecimal=False), nullable=True),
        sa.Column("temp", sa.Numeric(precision=5, scale=2, asdecimal=False), nullable=True),
        sa.ForeignKeyConstraint(["kit_id"], ["kits.id"], name=op.f("fk_kit_readings_kit_id")),
        sa.PrimaryKeyConstraint("kit_id", "measured_at"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
