from enum import StrEnum
from uuid import UUID

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from tidemark.core.models import Base, OrganizationOwned, Versioned


class PayerKind(StrEnum):
    SELF_PAY = "selfPay"
    INSURANCE = "insurance"


class Payer(OrganizationOwned, Versioned, Base):
    __tablename__ = "payers"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(String(120))
    kind: Mapped[PayerKind]
    can_bill_overage: Mapped[bool]
    is_archived: Mapped[bool] = mapped_column(default=False)
    is_default: Mapped[bool] = mapped_column(default=False, doc="Applies where `payer_id` is null.")
