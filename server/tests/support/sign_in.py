from dev.fakes.identity_keys import build_claims, sign_claims
from tests.support.practice import UserClient
from tidemark.adapters.identity_keys import IdentityProvider
from tidemark.auth.schemas import SignInResponse


def request_code(client, email, **fields):
    return client.post("/auth/email/start", json={"email": email, **fields})


def verify_code(client, email, code, **fields):
    return client.post(
        "/auth/email/verify", json={"email": email, "code": code, "deviceName": "Tablet", **fields}
    )


def post_identity_token(client, identity_provider, id_token, **fields):
    return client.post(
        f"/auth/{identity_provider}", json={"idToken": id_token, "deviceName": "Tablet", **fields}
    )


def sign_in_tablet(user):
    """Return a client for a second device of `user`, named "Tablet"."""
    id_token = sign_claims(IdentityProvider.GOOGLE, build_claims(IdentityProvider.GOOGLE, user.email))
    response = post_identity_token(user.client, "google", id_token).raise_for_status()
    return UserClient(user.client, SignInResponse.model_validate(response.json()))
