"""Add kit session bounds."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0c21e6fe0f8a"
down_revision = "3c25076a13d4"


def upgrade() -> None:
    op.add_column("kit_sessions", sa.Column("released_at", mysql.DATETIME(fsp=6), nullable=True))
    op.add_column(
        "kit_sessions",
        sa.Column("is_end_fixed", sa.Boolean(), server_default=sa.text("false"), nullable=False),
    )
    op.add_column("kit_sessions", sa.Column("recovery_signal_at", mysql.DATETIME(fsp=6), nullable=True))
    op.add_column("kit_sessions", sa.Column("taken_at", mysql.DATETIME(fsp=6), nullable=True))
    op.add_column("kit_sessions", sa.Column("taken_by_id", sa.Uuid(native_uuid=False), nullable=True))
    op.add_column("kit_sessions", sa.Column("taken_by_device_name", sa.String(length=120), nullable=True))
    op.execute("UPDATE kit_sessions SET released_at = ended_at")
    op.create_index(
        op.f("ix_kit_sessions_kit_id_released_at"), "kit_sessions", ["kit_id", "released_at"], unique=False
    )
    op.drop_index(op.f("ix_kit_sessions_kit_id_ended_at"), table_name="kit_sessions")
    op.create_foreign_key(
        op.f("fk_kit_sessions_taken_by_id"), "kit_sessions", "users", ["taken_by_id"], ["id"]
    )
    op.add_column("kits", sa.Column("oldest_buffered_at", mysql.DATETIME(fsp=6), nullable=True))
