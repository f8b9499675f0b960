"""Add office archiving."""

import sqlalchemy as sa
from alembic import op

revision = "90bf9850a45b"
down_revision = "985d7d10ddb7"


def upgrade() -> None:
    op.add_column(
        "offices", sa.Column("is_archived", sa.Boolean(), server_default=sa.text("false"), nullable=False)
    )
