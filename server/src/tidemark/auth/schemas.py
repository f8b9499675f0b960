from typing import Annotated

from pydantic import Field

from tidemark.accounts.schemas import UserResponse
from tidemark.core.schemas import ApiModel

Token = Annotated[str, Field(max_length=4096)]


class UnlockRequest(ApiModel):
    device_token: Token


class SessionResponse(ApiModel):
    session_token: str
    user: UserResponse


class SignInResponse(SessionResponse):
    device_token: str


class SocketCredentials(ApiModel):
    token: Token
