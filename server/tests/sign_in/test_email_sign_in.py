from datetime import timedelta

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.responses import get_problem, list_invalid_fields
from tests.support.rows import update_row
from tests.support.sign_in import request_code, verify_code
from tidemark.accounts.models import User


def test_emailed_code_opens_a_session(client, provider, code):
    session_token = verify_code(client, provider.email, code).json()["sessionToken"]

    response = client.get("/me", headers={"Authorization": f"Bearer {session_token}"})

    assert response.json()["id"] == provider.id


def test_email_without_an_account_is_not_found(client):
    assert get_problem(request_code(client, "nobody@example.com")) == (404, "unknownAccount")


def test_inactive_user_has_no_account(client, practice, provider):
    update_row(practice, User, provider.id, is_active=False)

    assert get_problem(request_code(client, provider.email)) == (404, "unknownAccount")


def test_accented_email_does_not_match_its_unaccented_account(client, provider):
    response = request_code(client, provider.email.replace("example", "exämple"))

    assert get_problem(response) == (404, "unknownAccount")


@pytest.mark.parametrize("email", ["", "ana", "ana@example", "ana@example.com\nBcc: lee@example.com"])
def test_malformed_email_is_refused(client, email):
    assert list_invalid_fields(request_code(client, email)) == ["email"]


def test_email_matches_in_any_letter_case_and_with_outer_spaces(client, mailer, provider):
    typed_email = f" {provider.email.upper()} "
    request_code(client, typed_email)

    response = verify_code(client, typed_email, mailer.find_sign_in_code(provider.email))

    assert response.status_code == 200


@pytest.mark.parametrize("separator", [" ", "-"])
def test_code_matches_with_a_separator(client, provider, code, separator):
    assert verify_code(client, provider.email, f"{code[:3]}{separator}{code[3:]}").status_code == 200


def test_wrong_code_is_refused(client, provider, wrong_code):
    assert get_problem(verify_code(client, provider.email, wrong_code)) == (401, "incorrectCode")


@pytest.mark.parametrize(("attempt_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(client, provider, code, wrong_code, attempt_count, expected_status):
    for _ in range(attempt_count):
        verify_code(client, provider.email, wrong_code)

    assert verify_code(client, provider.email, code).status_code == expected_status


def test_new_code_resets_the_attempt_count(client, mailer, provider, wrong_code):
    for _ in range(5):
        verify_code(client, provider.email, wrong_code)

    request_code(client, provider.email)

    assert verify_code(client, provider.email, mailer.find_sign_in_code(provider.email)).status_code == 200


def test_used_code_is_refused(client, provider, code):
    verify_code(client, provider.email, code)

    assert get_problem(verify_code(client, provider.email, code)) == (401, "expiredCode")


def test_concurrent_verifications_use_a_code_once(client, provider, code):
    responses = run_concurrently(*[lambda: verify_code(client, provider.email, code)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


def test_code_expires_after_10_minutes(client, provider, code, clock):
    clock.shift(timedelta(minutes=10, seconds=1))

    assert get_problem(verify_code(client, provider.email, code)) == (401, "expiredCode")


def test_code_does_not_sign_in_another_user(client, other_practice, code):
    assert get_problem(verify_code(client, other_practice.provider.email, code)) == (401, "expiredCode")


def test_concurrent_code_requests_all_succeed(client, provider):
    responses = run_concurrently(*[lambda: request_code(client, provider.email)] * 4)

    assert [response.status_code for response in responses] == [204, 204, 204, 204]


def test_mail_failure_is_reported(client, mailer, provider):
    mailer.is_failing = True

    assert get_problem(request_code(client, provider.email)) == (503, "mailUnavailable")


def test_mail_failure_keeps_the_previous_code_valid(client, mailer, provider, code):
    mailer.is_failing = True

    request_code(client, provider.email)

    assert verify_code(client, provider.email, code).status_code == 200


def test_new_code_replaces_the_previous_one(client, provider, monkeypatch):
    random_numbers = iter([111_111, 222_222])
    monkeypatch.setattr("secrets.randbelow", lambda _limit: next(random_numbers))
    request_code(client, provider.email)

    request_code(client, provider.email)

    assert get_problem(verify_code(client, provider.email, "111111")) == (401, "incorrectCode")


def test_mail_delivery_holds_no_database_connection(client, practice, mailer, provider, monkeypatch):
    connection_counts = []

    async def count_connections(_message):
        connection_counts.append(practice.context.engine.pool.checkedout())

    monkeypatch.setattr(mailer, "send_message", count_connections)

    request_code(client, provider.email)

    assert connection_counts == [0]
