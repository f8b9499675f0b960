from fastapi import APIRouter, status

from tidemark.accounts.schemas import UserResponse
from tidemark.auth import email_codes, sessions
from tidemark.auth.access import Member, ProtectedRouter
from tidemark.auth.schemas import (
    EmailStartRequest,
    EmailVerifyRequest,
    SessionResponse,
    SignInResponse,
    UnlockRequest,
)
from tidemark.core.clock import get_current_time
from tidemark.core.context import Context, UnscopedDatabase

public_router = APIRouter(prefix="/auth", tags=["auth"])
router = ProtectedRouter(tags=["auth"])


@public_router.post("/email/start", status_code=status.HTTP_204_NO_CONTENT)
def start_email_sign_in(request: EmailStartRequest, db: UnscopedDatabase, context: Context) -> None:
    email_codes.send_code(db, context, request.email)


@public_router.post("/email/verify")
def verify_email_code(request: EmailVerifyRequest, db: UnscopedDatabase, context: Context) -> SignInResponse:
    user = email_codes.consume_code(db, context.settings, request.email, request.code)
    return sessions.sign_in_device(db, context.settings, user, request.device_name)


@public_router.post("/unlock")
def unlock_device(request: UnlockRequest, db: UnscopedDatabase, context: Context) -> SessionResponse:
    return sessions.unlock_device(db, context.settings, request.device_token)


@router.post("/auth/sign-out", status_code=status.HTTP_204_NO_CONTENT)
def sign_out_device(actor: Member) -> None:
    actor.device.revoked_at = get_current_time()


@router.get("/me")
def get_current_user(actor: Member) -> UserResponse:
    return UserResponse.model_validate(actor.user)
