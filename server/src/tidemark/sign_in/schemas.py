from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AliasChoices, Field

from tidemark.accounts.schemas import EmailAddress
from tidemark.auth.schemas import Token
from tidemark.core.schemas import ApiModel, Name

DEFAULT_DEVICE_NAME = "Unnamed device"

RequestId = Annotated[
    UUID | None, Field(description="A random id. Repeating a request with the same id has no further effect.")
]


def remove_separators(code: str) -> str:
    return "".join(code.replace("-", " ").split())


class EmailStartRequest(ApiModel):
    email: EmailAddress
    request_id: RequestId = None


class EmailVerifyRequest(ApiModel):
    email: EmailAddress
    code: Annotated[str, Field(max_length=32), AfterValidator(remove_separators)]
    device_name: Name = DEFAULT_DEVICE_NAME
    request_id: RequestId = None


class IdentitySignInRequest(ApiModel):
    id_token: Token = Field(validation_alias=AliasChoices("idToken", "identityToken", "token"))
    nonce: str | None = Field(None, max_length=255, description="The raw nonce, before any hashing.")
    device_name: Name = DEFAULT_DEVICE_NAME
