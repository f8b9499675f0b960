from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field

from tidemark.accounts.models import Role
from tidemark.accounts.schemas import EmailAddress, UserResponse
from tidemark.core.schemas import ApiModel, Name, PatchRequest, ShortText, allow_omission
from tidemark.staff.npi import normalize_npi

Npi = Annotated[ShortText, AfterValidator(normalize_npi)]


class StaffCreateRequest(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    email: EmailAddress
    display_name: Name
    role: Role
    credentials: ShortText = ""
    license_number: ShortText = ""
    npi: Npi = ""


class AccountUpdateRequest(PatchRequest):
    display_name: Name = allow_omission()
    credentials: ShortText = allow_omission()
    license_number: ShortText = allow_omission()
    npi: Npi = allow_omission()


class StaffUpdateRequest(AccountUpdateRequest):
    email: EmailAddress = allow_omission()
    role: Role = allow_omission()
    is_active: bool = allow_omission()


class StaffMemberResponse(UserResponse):
    invited_at: datetime | None = Field(description="Null until an invitation was sent to the current email.")
    has_signed_in: bool
