"""Child processes that listen on a loopback port, which a test can kill, suspend and start again."""

import os
import signal
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

from tests.support.live_server import TIMEOUT_SECONDS, wait_until
from tidemark_kit.buffer import open_buffer

# The interpreter is named, because `poetry -C server install` gives scripts a relative shebang.
SERVER_COMMAND = [sys.executable, Path(sys.executable).with_name("tidemark")]
KIT_COMMAND = [sys.executable, Path(sys.executable).with_name("tidemark-kit")]


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class ManagedProcess:
    """Runs while its context is open. It keeps its port, directory and log across restarts.

    A subclass implements `build_command`, and overrides `is_ready` if it does not listen on `port`.
    """

    def __init__(self, directory, environment=None):
        self.directory = directory
        self.port = find_free_port()
        # Other variables are not inherited, so a process cannot reach a developer's own services.
        self.environment = {"PATH": os.environ["PATH"], **(environment or {})}
        self._log_path = directory / f"{type(self).__name__}-{self.port}.log"
        self._process = None

    def __enter__(self):
        self.start_process()
        return self

    def __exit__(self, *_exception):
        self.stop_process()

    def is_ready(self):
        with socket.socket() as probe:
            return probe.connect_ex(("127.0.0.1", self.port)) == 0

    def start_process(self):
        with self._log_path.open("ab") as log_file:
            self._process = subprocess.Popen(
                [str(argument) for argument in self.build_command()],
                cwd=self.directory,
                env=self.environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )
        try:
            wait_until(self._check_startup)
        except BaseException as error:
            self.stop_process()
            error.add_note(self.read_log())
            raise

    def stop_process(self, signal_number=signal.SIGKILL):
        """Return the exit code."""
        self._process.send_signal(signal_number)
        return self._process.wait(TIMEOUT_SECONDS)

    @contextmanager
    def kill_temporarily(self):
        self.stop_process()
        try:
            yield
        finally:
            self.start_process()

    @contextmanager
    def suspend_temporarily(self):
        """A suspended process keeps its connections open and answers none of them."""
        self._process.send_signal(signal.SIGSTOP)
        try:
            yield
        finally:
            self._process.send_signal(signal.SIGCONT)

    def read_log(self):
        return self._log_path.read_text(errors="replace")

    def wait_for_log(self, text):
        wait_until(lambda: text in self.read_log())

    def _check_startup(self):
        if self._process.poll() is not None:
            raise subprocess.CalledProcessError(self._process.returncode, self._process.args)
        return self.is_ready()


class KitProcess(ManagedProcess):
    """`tidemark-kit run` with the credentials of a `KitClient`."""

    def __init__(self, directory, kit, server_url):
        self._kit_id = kit.id
        self.buffer_path = directory / f"{kit.id}.sqlite3"
        environment = {
            "TIDEMARK_SERVER_URL": server_url,
            "TIDEMARK_KIT_ID": kit.id,
            "TIDEMARK_KIT_TOKEN": kit.token,
            "TIDEMARK_MONITOR_ADDRESS": "127.0.0.1",
            "TIDEMARK_LISTEN_ADDRESS": "127.0.0.1",
            "TIDEMARK_BUFFER": str(self.buffer_path),
        }
        super().__init__(directory, environment)

    def build_command(self):
        return [*KIT_COMMAND, "run", "--listen-port", self.port]

    def is_buffer_empty(self):
        with open_buffer(self.buffer_path, self._kit_id, boot_id="observer") as buffer:
            return buffer.count_undeliverable_readings() == 0 and not buffer.get_next_batch().readings
