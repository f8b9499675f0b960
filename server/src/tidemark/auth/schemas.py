from typing import Annotated

from pydantic import AfterValidator, Field

from tidemark.accounts.schemas import EmailAddress, UserResponse
from tidemark.core.schemas import ApiModel, Name

Token = Annotated[str, Field(max_length=4096)]


def remove_separators(code: str) -> str:
    return "".join(code.replace("-", " ").split())


class EmailStartRequest(ApiModel):
    email: EmailAddress


class EmailVerifyRequest(ApiModel):
    email: EmailAddress
    code: Annotated[str, Field(max_length=32), AfterValidator(remove_separators)]
    device_name: Name


class UnlockRequest(ApiModel):
    device_token: Token


class SessionResponse(ApiModel):
    session_token: str
    user: UserResponse


class SignInResponse(SessionResponse):
    device_token: str


class SocketCredentials(ApiModel):
    token: Token
