from fastapi import APIRouter, Depends, status

from tidemark.adapters.identity_keys import IdentityProvider
from tidemark.auth.schemas import SignInResponse
from tidemark.core.context import Context, UnscopedDatabase
from tidemark.sign_in import email_codes
from tidemark.sign_in.identities import sign_in_with_identity
from tidemark.sign_in.rate_limits import limit_client_requests
from tidemark.sign_in.schemas import EmailStartRequest, EmailVerifyRequest, IdentitySignInRequest

public_router = APIRouter(prefix="/auth", tags=["auth"], dependencies=[Depends(limit_client_requests)])


@public_router.post("/email/start", status_code=status.HTTP_204_NO_CONTENT)
async def start_email_sign_in(request: EmailStartRequest, context: Context) -> None:
    await email_codes.send_code(context, request)


@public_router.post("/email/verify")
def verify_email_code(request: EmailVerifyRequest, db: UnscopedDatabase, context: Context) -> SignInResponse:
    return email_codes.verify_code(db, context.settings, request)


@public_router.post("/apple")
async def sign_in_with_apple(request: IdentitySignInRequest, context: Context) -> SignInResponse:
    return await sign_in_with_identity(context, IdentityProvider.APPLE, request)


@public_router.post("/google")
async def sign_in_with_google(request: IdentitySignInRequest, context: Context) -> SignInResponse:
    return await sign_in_with_identity(context, IdentityProvider.GOOGLE, request)
