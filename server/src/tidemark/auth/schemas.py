from datetime import datetime
from typing import Annotated
from uuid import UUID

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


class DeviceResponse(ApiModel):
    id: UUID
    name: str
    created_at: datetime
    last_used_at: datetime
    is_current: bool


class SocketCredentials(ApiModel):
    token: Token
