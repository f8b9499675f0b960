from datetime import timedelta

import pytest
from sqlalchemy import func, select

from tests.support.sign_in import verify_code
from tidemark.auth.models import UserSession
from tidemark.sign_in.models import EmailCode, RateLimitWindow
from tidemark.sign_in.retention import purge_expired_sign_in_records


def run_purge(practice):
    with practice.context.session_factory.begin() as db:
        purge_expired_sign_in_records(db)


@pytest.mark.usefixtures("code")
@pytest.mark.parametrize("model", [UserSession, EmailCode, RateLimitWindow])
def test_purge_deletes_expired_rows(practice, clock, model):
    # Other tests share the database, and some of them write rows in the future.
    clock.shift(timedelta(days=3650))

    run_purge(practice)

    with practice.context.session_factory() as db:
        assert db.scalar(select(func.count()).select_from(model)) == 0


def test_purge_keeps_a_valid_session(practice, provider):
    run_purge(practice)

    assert provider.get("/me").status_code == 200


def test_purge_keeps_a_valid_code(client, practice, provider, code):
    run_purge(practice)

    assert verify_code(client, provider.email, code).status_code == 200


def test_device_unlocks_after_its_sessions_are_purged(client, practice, provider, clock):
    clock.shift(timedelta(days=1))

    run_purge(practice)

    assert client.post("/auth/unlock", json={"deviceToken": provider.device_token}).status_code == 200
