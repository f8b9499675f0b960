import pytest

from tests.support.live_server import run_live_server


@pytest.fixture(scope="module")
def client(database_url, file_directory):
    """Replaces the in-process client, because a kit connects over TCP."""
    with run_live_server(database_url, file_directory) as live_client:
        yield live_client
