"""Create patient name prefixes."""

import sqlalchemy as sa
from alembic import op

revision = "b7e41c09d2a6"
down_revision = "6d1d800fe123"


def upgrade() -> None:
    op.create_table(
        "patient_name_prefixes",
        sa.Column("patient_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("prefix", sa.String(length=40, collation="utf8mb4_bin"), nullable=False),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column("org_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_patient_name_prefixes_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["patient_id"], ["patients.id"], name=op.f("fk_patient_name_prefixes_patient_id")
        ),
        sa.PrimaryKeyConstraint("patient_id", "prefix"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
