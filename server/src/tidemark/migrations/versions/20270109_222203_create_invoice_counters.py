"""Create invoice counters."""

import sqlalchemy as sa
from alembic import op

revision = "48c3947a9a94"
down_revision = "962571e36eaf"


def upgrade() -> None:
    op.create_table(
        "invoice_counters",
        sa.Column("last_number", sa.Integer(), nullable=False),
        sa.Column("org_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_invoice_counters_org_id")),
        sa.PrimaryKeyConstraint("org_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
