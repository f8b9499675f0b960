from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from tidemark.accounts.schemas import EmailAddress
from tidemark.core.identifiers import parse_digits
from tidemark.core.schemas import ApiModel, Cents, Name, PatchRequest, ShortText, allow_omission


def normalize_tax_id(text: str) -> str:
    """Return an employer identification number as 12-3456789. Empty text clears it."""
    if not text:
        return ""
    digits = parse_digits(text, digit_count=9)
    return f"{digits[:2]}-{digits[2:]}"


TaxId = Annotated[ShortText, AfterValidator(normalize_tax_id)]


class OrganizationUpdateRequest(PatchRequest):
    name: Name = allow_omission()
    address: ShortText = allow_omission()
    phone: ShortText = allow_omission()
    email: EmailAddress | Literal[""] = allow_omission()
    tax_id: TaxId = allow_omission()
    preop_checklist_enabled: bool = allow_omission()
    insurance_minimum: Cents = allow_omission()


class OrganizationResponse(ApiModel):
    id: UUID
    version: int
    name: str
    address: str
    phone: str
    email: str
    tax_id: str
    preop_checklist_enabled: bool
    insurance_minimum: int | None = Field(description="In cents. Null for an anesthesia assistant.")
