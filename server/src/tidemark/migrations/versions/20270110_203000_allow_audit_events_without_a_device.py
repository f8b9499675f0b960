"""Allow audit events without a device."""

import sqlalchemy as sa
from alembic import op

revision = "c51e7a90d3b6"
down_revision = "84d0c7f2ab35"


def upgrade() -> None:
    op.alter_column("audit_events", "device_id", existing_type=sa.Uuid(native_uuid=False), nullable=True)
