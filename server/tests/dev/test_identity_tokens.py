import pytest


@pytest.mark.parametrize("identity_provider", ["apple", "google"])
def test_development_token_signs_in(client, provider, identity_provider):
    token_request = {"provider": identity_provider, "email": provider.email, "nonce": "abc"}
    token = client.post("/dev/identity-tokens", json=token_request).json()

    response = client.post(f"/auth/{identity_provider}", json=token | {"nonce": "abc", "deviceName": "Phone"})

    assert response.json()["user"]["id"] == provider.id
