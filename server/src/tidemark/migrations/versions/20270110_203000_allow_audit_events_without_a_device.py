"""Allow audit events without a device."""

import sqlalchemy as sa
from alembic import op

revision = "c51e7a90d3b6"
down_revision = "c52e9b7a41d0"


def upgrade() -> None:
    op.alter_column("audit_events", "device_id", existing_type=sa.Uuid(native_uuid=False), nullable=True)
