import json
from base64 import urlsafe_b64encode

import pytest
from joserfc import jwt
from joserfc.jwk import OctKey, RSAKey

from dev.fakes.identity_keys import build_claims, get_signing_key, sign_claims
from tests.support.responses import get_problem
from tests.support.rows import update_row
from tests.support.sign_in import post_identity_token
from tidemark.accounts.models import User
from tidemark.adapters.identity_keys import IdentityProvider, KeyFetchError

INVALID_TOKEN = (401, "invalidIdentityToken")
SHA256_OF_ABC = "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad"

only_apple = pytest.mark.parametrize("identity_provider", [IdentityProvider.APPLE])
only_google = pytest.mark.parametrize("identity_provider", [IdentityProvider.GOOGLE])


@pytest.fixture(params=list(IdentityProvider))
def identity_provider(request):
    return request.param


@pytest.fixture
def claims(identity_provider, provider):
    return build_claims(identity_provider, provider.email)


@pytest.fixture
def post_token(client, identity_provider):
    return lambda id_token, **fields: post_identity_token(client, identity_provider, id_token, **fields)


@pytest.fixture
def post_claims(post_token, identity_provider):
    return lambda claims, **fields: post_token(sign_claims(identity_provider, claims), **fields)


def test_first_sign_in_matches_the_verified_email_in_any_letter_case(post_claims, claims, provider):
    response = post_claims(claims | {"email": provider.email.upper()})

    assert response.json()["user"]["id"] == provider.id


def test_later_sign_in_matches_the_subject(post_claims, claims, provider, other_practice):
    post_claims(claims)

    response = post_claims(claims | {"email": other_practice.provider.email})

    assert response.json()["user"]["id"] == provider.id


def test_another_subject_cannot_use_a_linked_email(post_claims, claims):
    post_claims(claims)

    assert get_problem(post_claims(claims | {"sub": "another-subject"})) == (401, "identityMismatch")


def test_user_can_link_both_providers(client, provider):
    statuses = [
        post_identity_token(client, name, sign_claims(name, build_claims(name, provider.email))).status_code
        for name in IdentityProvider
    ]

    assert statuses == [200, 200]


@pytest.mark.parametrize("email", ["nobody@example.com", "x7k2@privaterelay.appleid.com"])
def test_unknown_email_has_no_account(post_claims, claims, email):
    assert get_problem(post_claims(claims | {"email": email})) == (404, "unknownAccount")


def test_linked_user_has_no_account_once_inactive(post_claims, claims, practice, provider):
    post_claims(claims)

    update_row(practice, User, provider.id, is_active=False)

    assert get_problem(post_claims(claims)) == (404, "unknownAccount")


@pytest.mark.parametrize("email_verified", [False, "false", None])
def test_unverified_email_is_refused(post_claims, claims, email_verified):
    assert get_problem(post_claims(claims | {"email_verified": email_verified})) == (401, "unverifiedEmail")


@only_apple
def test_email_verified_may_be_a_string(post_claims, claims):
    assert post_claims(claims | {"email_verified": "true"}).status_code == 200


@pytest.mark.parametrize(
    "invalid_claim",
    [{"aud": "another-app"}, {"iss": "https://issuer.example"}, {"exp": 1_700_000_000}, {"sub": ""}],
    ids=["audience", "issuer", "expiry", "subject"],
)
def test_invalid_claim_is_refused(post_claims, claims, invalid_claim):
    assert get_problem(post_claims(claims | invalid_claim)) == INVALID_TOKEN


@pytest.mark.parametrize("claim_name", ["aud", "iss", "exp", "sub"])
def test_missing_claim_is_refused(post_claims, claims, claim_name):
    del claims[claim_name]

    assert get_problem(post_claims(claims)) == INVALID_TOKEN


def test_signature_of_another_key_is_refused(post_token, claims, identity_provider):
    header = {"alg": "RS256", "kid": get_signing_key(identity_provider).kid}

    assert get_problem(post_token(jwt.encode(header, claims, RSAKey.generate_key()))) == INVALID_TOKEN


def test_unknown_key_id_is_refused(post_token, claims, identity_provider):
    id_token = jwt.encode({"alg": "RS256", "kid": "unknown"}, claims, get_signing_key(identity_provider))

    assert get_problem(post_token(id_token)) == INVALID_TOKEN


@pytest.mark.parametrize("algorithm", ["RS512", "HS256"])
def test_another_algorithm_is_refused(post_token, claims, identity_provider, algorithm):
    provider_key = get_signing_key(identity_provider)
    key = OctKey.generate_key() if algorithm == "HS256" else provider_key

    id_token = jwt.encode({"alg": algorithm, "kid": provider_key.kid}, claims, key, [algorithm])

    assert get_problem(post_token(id_token)) == INVALID_TOKEN


def test_unsigned_token_is_refused(post_token, claims, identity_provider):
    header = {"alg": "none", "kid": get_signing_key(identity_provider).kid}
    segments = [
        urlsafe_b64encode(json.dumps(part).encode()).decode().rstrip("=") for part in (header, claims)
    ]

    assert get_problem(post_token(".".join([*segments, ""]))) == INVALID_TOKEN


@only_google
@pytest.mark.parametrize("id_token", ["", "text", "a.b.c", "é.é.é", "W10.W10.", "WyJhbGciXQ.e30.", "MQ.e30."])
def test_malformed_token_is_refused(post_token, id_token):
    assert get_problem(post_token(id_token)) == INVALID_TOKEN


@only_apple
@pytest.mark.parametrize(
    ("nonce", "expected_status"), [("abc", 200), ("xyz", 401), (SHA256_OF_ABC, 401), (None, 401)]
)
def test_apple_nonce_claim_is_the_hash_of_the_raw_nonce(post_claims, claims, nonce, expected_status):
    assert post_claims(claims | {"nonce": SHA256_OF_ABC}, nonce=nonce).status_code == expected_status


@only_google
@pytest.mark.parametrize(("nonce", "expected_status"), [("abc", 200), ("xyz", 401), (None, 200)])
def test_google_nonce_is_checked_when_the_request_has_one(post_claims, claims, nonce, expected_status):
    assert post_claims(claims | {"nonce": "abc"}, nonce=nonce).status_code == expected_status


def test_token_without_the_requested_nonce_is_refused(post_claims, claims):
    assert get_problem(post_claims(claims, nonce="abc")) == INVALID_TOKEN


@only_google
def test_authorized_party_may_differ_from_the_audience(post_claims, claims):
    assert post_claims(claims | {"azp": "android-client"}).status_code == 200


@only_apple
@pytest.mark.parametrize("field_name", ["identityToken", "token"])
def test_token_field_has_aliases(client, claims, identity_provider, field_name):
    body = {field_name: sign_claims(identity_provider, claims), "deviceName": "Phone"}

    assert client.post("/auth/apple", json=body).status_code == 200


def test_provider_without_client_ids_is_refused(
    post_claims, claims, identity_provider, practice, monkeypatch
):
    monkeypatch.setattr(practice.context.settings, f"{identity_provider}_client_ids", [])

    assert get_problem(post_claims(claims)) == (409, "identityProviderNotConfigured")


def test_key_fetch_failure_is_reported_as_unavailable(post_claims, claims, adapters, monkeypatch):
    async def fail_fetch(_provider, _key_id):
        raise KeyFetchError

    monkeypatch.setattr(adapters.identity_keys, "find_key", fail_fetch)

    assert get_problem(post_claims(claims)) == (503, "identityProviderUnavailable")
