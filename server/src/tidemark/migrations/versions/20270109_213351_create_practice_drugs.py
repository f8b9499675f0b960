"""Create practice drugs."""

import sqlalchemy as sa
from alembic import op

revision = "ed7d943a1bd4"
down_revision = "ef3e4cb722bd"


def upgrade() -> None:
    op.create_table(
        "practice_drugs",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("definition", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("org_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_practice_drugs_org_id")),
        sa.PrimaryKeyConstraint("org_id", "id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
