from functools import cache

from joserfc import jwt
from joserfc.jwk import Key, RSAKey

from dev.settings import DEV_CLIENT_ID
from tidemark.adapters.identity_keys import IdentityProvider
from tidemark.core.clock import get_current_time
from tidemark.core.encryption import hash_token
from tidemark.core.models import JsonObject
from tidemark.sign_in.identity_tokens import ISSUERS, build_nonce_claim

TOKEN_LIFETIME_SECONDS = 600


class FakeIdentityKeys:
    """Accepts the tokens of `sign_claims`, whose keys exist only in this process."""

    async def find_key(self, provider: IdentityProvider, key_id: str) -> Key | None:
        key = get_signing_key(provider)
        return key if key.kid == key_id else None


@cache
def get_signing_key(provider: IdentityProvider) -> RSAKey:
    return RSAKey.generate_key(2048, {"kid": f"dev-{provider}"})


def build_claims(provider: IdentityProvider, email: str, nonce: str | None = None) -> JsonObject:
    issued_at = int(get_current_time().timestamp())
    claims: JsonObject = {
        "iss": ISSUERS[provider][0],
        "aud": DEV_CLIENT_ID,
        "sub": hash_token(f"{provider}:{email}"),
        "iat": issued_at,
        "exp": issued_at + TOKEN_LIFETIME_SECONDS,
        "email": email,
        "email_verified": True,
    }
    if nonce:
        claims["nonce"] = build_nonce_claim(provider, nonce)
    return claims


def sign_claims(provider: IdentityProvider, claims: JsonObject) -> str:
    key = get_signing_key(provider)
    return jwt.encode({"alg": "RS256", "kid": key.kid}, claims, key)
