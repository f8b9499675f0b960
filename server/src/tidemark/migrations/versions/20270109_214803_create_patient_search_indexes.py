"""Create patient search indexes."""

import sqlalchemy as sa
from alembic import op

revision = "b3a5bf8c2d82"
down_revision = "d55510259f96"


def upgrade() -> None:
    op.create_table(
        "patient_search_tokens",
        sa.Column("patient_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("token", sa.String(length=40, collation="utf8mb4_bin"), nullable=False),
        sa.Column("org_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_patient_search_tokens_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["patient_id"], ["patients.id"], name=op.f("fk_patient_search_tokens_patient_id")
        ),
        sa.PrimaryKeyConstraint("patient_id", "token"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(
        op.f("ix_patient_search_tokens_org_id_token"),
        "patient_search_tokens",
        ["org_id", "token"],
        unique=False,
    )
    op.create_index(op.f("ix_patients_org_id_dob"), "patients", ["org_id", "dob"], unique=False)
    op.create_index(op.f("ix_patients_org_id_name"), "patients", ["org_id", "name"], unique=False)
