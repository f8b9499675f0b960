from fastapi import APIRouter

from dev.fakes.identity_keys import build_claims, sign_claims
from tidemark.accounts.schemas import EmailAddress
from tidemark.adapters.identity_keys import IdentityProvider
from tidemark.core.schemas import ApiModel

router = APIRouter()


class IdentityTokenRequest(ApiModel):
    provider: IdentityProvider
    email: EmailAddress
    nonce: str | None = None


class IdentityTokenResponse(ApiModel):
    id_token: str


@router.post("/identity-tokens")
async def create_identity_token(request: IdentityTokenRequest) -> IdentityTokenResponse:
    """Return the token that the provider's sign-in sheet would. `nonce` is the raw one."""
    claims = build_claims(request.provider, request.email, request.nonce)
    return IdentityTokenResponse(id_token=sign_claims(request.provider, claims))
