"""Create rate tables."""

import sqlalchemy as sa
from alembic import op

revision = "63aa60289a50"
down_revision = "b1aac1ecf268"


def upgrade() -> None:
    op.create_table(
        "rate_schedules",
        sa.Column("org_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("min_ages", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_rate_schedules_org_id")),
        sa.PrimaryKeyConstraint("org_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "payer_rates",
        sa.Column("payer_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("min_age", sa.Integer(), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("unit", sa.String(length=40), nullable=False),
        sa.Column("org_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_payer_rates_org_id")),
        sa.ForeignKeyConstraint(["payer_id"], ["payers.id"], name=op.f("fk_payer_rates_payer_id")),
        sa.PrimaryKeyConstraint("payer_id", "min_age"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "frozen_rates",
        sa.Column("appointment_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("payer_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("min_age", sa.Integer(), nullable=False),
        sa.Column("max_age", sa.Integer(), nullable=True),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("unit", sa.String(length=40), nullable=False),
        sa.Column("minimum_cents", sa.Integer(), nullable=False),
        sa.Column("org_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.ForeignKeyConstraint(
            ["appointment_id"], ["appointments.id"], name=op.f("fk_frozen_rates_appointment_id")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_frozen_rates_org_id")),
        sa.ForeignKeyConstraint(["payer_id"], ["payers.id"], name=op.f("fk_frozen_rates_payer_id")),
        sa.PrimaryKeyConstraint("appointment_id", "payer_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
