"""Create gateway accounts."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "962571e36eaf"
down_revision = "c648327736c3"


def upgrade() -> None:
    op.create_table(
        "gateway_accounts",
        sa.Column("api_key", mysql.MEDIUMBLOB(), nullable=False),
        sa.Column("org_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_gateway_accounts_org_id")),
        sa.PrimaryKeyConstraint("org_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
