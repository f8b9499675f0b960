import pytest

from tests.support.considerations_client import ConsiderationsClient


@pytest.fixture
def visit(practice):
    return ConsiderationsClient(practice)
