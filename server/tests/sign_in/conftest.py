import pytest

from tests.support.sign_in import request_code


@pytest.fixture
def code(client, mailer, provider):
    request_code(client, provider.email).raise_for_status()
    return mailer.find_sign_in_code(provider.email)


@pytest.fixture
def wrong_code(code):
    return "111111" if code == "000000" else "000000"
