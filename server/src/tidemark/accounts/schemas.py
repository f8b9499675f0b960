from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from tidemark.accounts.models import Role
from tidemark.core.schemas import ApiModel

EmailAddress = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        to_lower=True,
        max_length=254,
        pattern=r"^[\w.!#$%&'*+/^{|}~-]+@[\w-]+(\.[\w-]+)+$",
    ),
]


class UserResponse(ApiModel):
    id: UUID
    org_id: UUID
    version: int
    email: str
    display_name: str
    role: Role
    is_active: bool
    credentials: str
    license_number: str
    npi: str
