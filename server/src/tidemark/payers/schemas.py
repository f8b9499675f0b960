from uuid import UUID, uuid4

from pydantic import Field

from tidemark.core.schemas import ApiModel, Name, PatchRequest, allow_omission
from tidemark.payers.models import PayerKind


class PayerCreateRequest(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    name: Name
    kind: PayerKind = PayerKind.INSURANCE
    can_bill_overage: bool = False


class PayerUpdateRequest(PatchRequest):
    name: Name = allow_omission()
    kind: PayerKind = allow_omission()
    can_bill_overage: bool = allow_omission()
    is_archived: bool = allow_omission()


class PayerResponse(ApiModel):
    id: UUID
    version: int
    name: str
    kind: PayerKind
    can_bill_overage: bool
    is_archived: bool
    is_default: bool = Field(description="The self-pay payer of every appointment that has no `payerId`.")
