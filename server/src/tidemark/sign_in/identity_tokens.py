"""Verification of Apple's and Google's ID tokens."""

from dataclasses import dataclass

from authlib.oidc.core import CodeIDToken
from joserfc import jws, jwt
from joserfc.errors import JoseError
from pydantic import BaseModel

from tidemark.adapters.identity_keys import IdentityKeys, IdentityProvider, KeyFetchError
from tidemark.core.context import AppContext
from tidemark.core.encryption import hash_token
from tidemark.core.settings import Settings
from tidemark.sign_in.errors import (
    IdentityProviderNotConfiguredError,
    IdentityProviderUnavailableError,
    InvalidIdentityTokenError,
)

CLOCK_LEEWAY_SECONDS = 30
ISSUERS = {
    IdentityProvider.APPLE: ["https://appleid.apple.com"],
    IdentityProvider.GOOGLE: ["https://accounts.google.com", "accounts.google.com"],
}


class TokenHeader(BaseModel):
    kid: str


@dataclass(frozen=True)
class Identity:
    provider: IdentityProvider
    subject: str
    verified_email: str | None


async def verify_identity_token(
    context: AppContext, provider: IdentityProvider, id_token: str, nonce: str | None
) -> Identity:
    client_ids = _get_client_ids(context.settings, provider)
    try:
        token = await _decode_token(context.adapters.identity_keys, provider, id_token)
        claims = CodeIDToken(
            token.claims,
            token.header,
            options={
                "iss": {"essential": True, "values": ISSUERS[provider]},
                "aud": {"essential": True, "values": client_ids},
                "sub": {"essential": True},
            },
            params={"nonce": nonce and build_nonce_claim(provider, nonce)},
        )
        claims.validate(leeway=CLOCK_LEEWAY_SECONDS)
    except KeyFetchError as error:
        raise IdentityProviderUnavailableError(str(error)) from error
    except (JoseError, TypeError, ValueError) as error:
        raise InvalidIdentityTokenError(f"id_token was refused with {type(error).__name__}") from None
    # Google's SDK can add a nonce that it does not give to the app, so only Apple's is mandatory.
    if provider is IdentityProvider.APPLE and "nonce" in claims and not nonce:
        raise InvalidIdentityTokenError("id_token has a nonce claim, but the request has no nonce")
    # Apple sends `email_verified` as a boolean or as a string.
    has_verified_email = "email" in claims and claims.get("email_verified") in (True, "true")
    return Identity(provider, claims["sub"], claims["email"].strip().lower() if has_verified_email else None)


def build_nonce_claim(provider: IdentityProvider, nonce: str) -> str:
    """The app's Apple library sends the nonce's SHA-256 in lower-case hexadecimal."""
    return hash_token(nonce) if provider is IdentityProvider.APPLE else nonce


def _get_client_ids(settings: Settings, provider: IdentityProvider) -> list[str]:
    client_ids = (
        settings.apple_client_ids if provider is IdentityProvider.APPLE else settings.google_client_ids
    )
    if not client_ids:
        raise IdentityProviderNotConfiguredError(f"{provider.name}_CLIENT_IDS is not set")
    return client_ids


async def _decode_token(keys: IdentityKeys, provider: IdentityProvider, id_token: str) -> jwt.Token:
    header = TokenHeader.model_validate(jws.extract_compact(id_token.encode()).headers())
    key = await keys.find_key(provider, header.kid)
    if key is None:
        raise InvalidIdentityTokenError(f"The kid header of id_token names no key of provider={provider}")
    return jwt.decode(id_token, key, algorithms=["RS256"])
