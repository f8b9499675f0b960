from fastapi import APIRouter, status

from tidemark.accounts.schemas import UserResponse
from tidemark.auth import sessions
from tidemark.auth.access import Member, ProtectedRouter
from tidemark.auth.schemas import (
    SessionResponse,
    UnlockRequest,
)
from tidemark.core.clock import get_current_time
from tidemark.core.context import Context, UnscopedDatabase

public_router = APIRouter(prefix="/auth", tags=["auth"])
router = ProtectedRouter(tags=["auth"])


@public_router.post("/unlock")
def unlock_device(request: UnlockRequest, db: UnscopedDatabase, context: Context) -> SessionResponse:
    return sessions.unlock_device(db, context.settings, request.device_token)


@router.post("/auth/sign-out", status_code=status.HTTP_204_NO_CONTENT)
def sign_out_device(actor: Member) -> None:
    actor.device.revoked_at = get_current_time()


@router.get("/me")
def get_current_user(actor: Member) -> UserResponse:
    return UserResponse.model_validate(actor.user)
