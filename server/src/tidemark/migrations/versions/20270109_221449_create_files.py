"""Create files."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "6e4aa7119f5a"
down_revision = "eef62e7eae9a"


def upgrade() -> None:
    op.create_table(
        "files",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("patient_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("kind", sa.String(length=40), nullable=False),
        sa.Column("name", mysql.MEDIUMBLOB(), nullable=False),
        sa.Column("mime", sa.String(length=40), nullable=False),
        sa.Column("size", sa.Integer(), nullable=False),
        sa.Column("storage_key", sa.String(length=255), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("deleted_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("org_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_files_org_id")),
        sa.ForeignKeyConstraint(["patient_id"], ["patients.id"], name=op.f("fk_files_patient_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(
        op.f("ix_files_patient_id_created_at"), "files", ["patient_id", "created_at"], unique=False
    )
