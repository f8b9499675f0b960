"""Index patient name prefixes."""

from alembic import op

revision = "84d0c7f2ab35"
down_revision = "3f9a6d58c1e4"


def upgrade() -> None:
    op.create_index(
        op.f("ix_patient_name_prefixes_org_id_prefix_name"),
        "patient_name_prefixes",
        ["org_id", "prefix", "name"],
    )
