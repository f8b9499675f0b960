"""Add frozen overage permission."""

import sqlalchemy as sa
from alembic import op

revision = "c52e9b7a41d0"
down_revision = "84d0c7f2ab35"


def upgrade() -> None:
    op.add_column("frozen_rates", sa.Column("can_bill_overage", sa.Boolean(), nullable=False))
    op.execute("""
        UPDATE frozen_rates JOIN payers ON payers.id = frozen_rates.payer_id
        SET frozen_rates.can_bill_overage = payers.can_bill_overage
    """)
