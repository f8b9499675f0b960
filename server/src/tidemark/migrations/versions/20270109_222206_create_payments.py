"""Create payments."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "46d5d352661f"
down_revision = "8c17c7d6b524"


def upgrade() -> None:
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("appointment_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("invoice_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("refunded_payment_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("kind", sa.String(length=40), nullable=False),
        sa.Column("method", sa.String(length=40), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("state", sa.String(length=40), nullable=False),
        sa.Column("failure", sa.String(length=40), nullable=True),
        sa.Column("note", sa.String(length=255), nullable=False),
        sa.Column("link_url", mysql.MEDIUMBLOB(), nullable=True),
        sa.Column("card_brand", sa.String(length=40), nullable=True),
        sa.Column("card_last4", sa.String(length=4), nullable=True),
        sa.Column("card_token", mysql.MEDIUMBLOB(), nullable=True),
        sa.Column("consent_recorded_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("created_by_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("settled_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("org_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.ForeignKeyConstraint(
            ["appointment_id"], ["appointments.id"], name=op.f("fk_payments_appointment_id")
        ),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_payments_created_by_id")),
        sa.ForeignKeyConstraint(["invoice_id"], ["invoices.id"], name=op.f("fk_payments_invoice_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_payments_org_id")),
        sa.ForeignKeyConstraint(
            ["refunded_payment_id"], ["payments.id"], name=op.f("fk_payments_refunded_payment_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(op.f("ix_payments_state"), "payments", ["state"], unique=False)
