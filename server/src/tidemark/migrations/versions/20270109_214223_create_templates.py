"""Create templates."""

import sqlalchemy as sa
from alembic import op

revision = "985d7d10ddb7"
down_revision = "ed7d943a1bd4"


def upgrade() -> None:
    op.create_table(
        "templates",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("owner_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column("targets", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("default_values", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("doses", sa.JSON(), nullable=False),
        sa.Column("org_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_templates_org_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_templates_owner_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
