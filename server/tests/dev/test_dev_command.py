import os
import subprocess
import sys

from dev.listener import bind_listener
from dev.settings import REPOSITORY_DIRECTORY


def test_unreachable_database_is_reported_in_one_line_without_its_password():
    with bind_listener("127.0.0.1", 0) as refusing_socket:
        address = f"127.0.0.1:{refusing_socket.getsockname()[1]}"
        result = subprocess.run(
            [sys.executable, "-m", "dev", "--host", "127.0.0.1", "--port", "0"],
            cwd=REPOSITORY_DIRECTORY / "server",
            env=os.environ | {"DATABASE_URL": f"mysql+pymysql://root:secret@{address}/absent"},
            capture_output=True,
            text=True,
        )

    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert line.startswith(f"Error: Cannot use MySQL at mysql+pymysql://root:***@{address}/absent.")
