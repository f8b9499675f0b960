from datetime import timedelta

from tests.support.responses import get_problem
from tests.support.rows import update_row
from tidemark.accounts.models import User


def unlock_device(user):
    return user.client.post("/auth/unlock", json={"deviceToken": user.device_token})


def test_request_without_a_token_is_refused(client):
    assert get_problem(client.get("/me")) == (401, "unauthenticated")


def test_device_token_is_not_a_session_token(provider):
    provider.session_token = provider.device_token

    assert get_problem(provider.get("/me")) == (401, "unauthenticated")


def test_session_expires_after_15_idle_minutes(provider, clock):
    clock.shift(timedelta(minutes=15, seconds=1))

    assert get_problem(provider.get("/me")) == (401, "sessionExpired")


def test_request_resets_the_idle_timeout(provider, clock):
    clock.shift(timedelta(minutes=14))
    provider.get("/me").raise_for_status()

    clock.shift(timedelta(minutes=14))

    assert provider.get("/me").status_code == 200


def test_background_request_does_not_reset_the_idle_timeout(provider, clock):
    clock.shift(timedelta(minutes=14))
    provider.get("/me", headers={"X-Background-Request": "1"}).raise_for_status()

    clock.shift(timedelta(minutes=2))

    assert get_problem(provider.get("/me")) == (401, "sessionExpired")


def test_unlock_replaces_an_expired_session(provider, clock):
    clock.shift(timedelta(hours=1))

    provider.session_token = unlock_device(provider).json()["sessionToken"]

    assert provider.get("/me").json()["displayName"] == "Dr. Ana Reyes"


def test_unknown_device_token_is_refused(provider):
    provider.device_token = "unknown"

    assert get_problem(unlock_device(provider)) == (401, "deviceRevoked")


def test_device_token_expires_after_30_unused_days(provider, clock):
    clock.shift(timedelta(days=30, seconds=1))

    assert get_problem(unlock_device(provider)) == (401, "deviceRevoked")


def test_unlock_extends_the_device_token(provider, clock):
    clock.shift(timedelta(days=29))
    unlock_device(provider)

    clock.shift(timedelta(days=29))

    assert unlock_device(provider).status_code == 200


def test_sign_out_revokes_the_session(provider):
    provider.post("/auth/sign-out")

    assert get_problem(provider.get("/me")) == (401, "deviceRevoked")


def test_sign_out_revokes_the_device_token(provider):
    provider.post("/auth/sign-out")

    assert get_problem(unlock_device(provider)) == (401, "deviceRevoked")


def test_deactivating_a_user_revokes_their_session(practice, provider):
    update_row(practice, User, provider.id, is_active=False)

    assert get_problem(provider.get("/me")) == (401, "deviceRevoked")
