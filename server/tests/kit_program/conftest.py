from functools import partial

import pytest

from tests.support.live_server import run_live_server
from tidemark_kit.buffer import open_buffer


@pytest.fixture(scope="module")
def client(database_url, file_directory):
    """Replaces the in-process client, because a kit connects over TCP."""
    with run_live_server(database_url, file_directory) as live_client:
        yield live_client


@pytest.fixture
def open_kit_buffer(tmp_path):
    """Each call opens the same file, as a restarted process does."""
    return partial(open_buffer, tmp_path / "buffer.sqlite3", kit_id="kit-1", boot_id="boot-1")
