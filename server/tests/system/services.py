"""The processes of a production deployment."""

import getpass
import os
import shutil
import signal
import subprocess
from email import message_from_bytes, policy

from tests.support.processes import SERVER_COMMAND, ManagedProcess

COMMAND_TIMEOUT_SECONDS = 120


def find_program(name):
    # Debian installs mysqld in /usr/sbin, which is only on root's PATH.
    if path := shutil.which(name, path=f"{os.environ['PATH']}{os.pathsep}/usr/sbin"):
        return path
    raise FileNotFoundError(f"The system tests need {name} on PATH")


def run_command(*arguments, environment=None):
    """Return the standard output of a command that must succeed."""
    return subprocess.check_output(arguments, env=environment, text=True, timeout=COMMAND_TIMEOUT_SECONDS)


def run_tidemark(environment, *arguments):
    return run_command(*SERVER_COMMAND, *arguments, environment=environment)


class MysqlProcess(ManagedProcess):
    """MySQL or MariaDB with a new data directory, and a root user with no password."""

    def __init__(self, directory):
        super().__init__(directory)
        self._program = find_program("mysqld")
        self._options = ["--no-defaults", f"--user={getpass.getuser()}", f"--datadir={directory / 'data'}"]
        if "MariaDB" in run_command(self._program, "--version"):
            installer = find_program("mariadb-install-db")
            run_command(
                installer, *self._options, "--auth-root-authentication-method=normal", "--skip-test-db"
            )
        else:
            run_command(self._program, *self._options, "--initialize-insecure")
            self._options += ["--mysqlx=OFF", "--skip-log-bin"]

    def build_command(self):
        # The socket's path is relative to the data directory, because it is limited to 107 bytes.
        return [
            self._program,
            *self._options,
            "--bind-address=127.0.0.1",
            f"--port={self.port}",
            "--socket=mysql.sock",
        ]

    def build_url(self, database_name):
        return f"mysql+pymysql://root@127.0.0.1:{self.port}/{database_name}"


class RedisProcess(ManagedProcess):
    @property
    def url(self):
        return f"redis://127.0.0.1:{self.port}/0"

    def build_command(self):
        return [find_program("redis-server"), "--bind", "127.0.0.1", "--port", self.port, "--save", ""]


class ServerProcess(ManagedProcess):
    @property
    def url(self):
        return f"http://127.0.0.1:{self.port}"

    def build_command(self):
        return [*SERVER_COMMAND, "serve", "--host", "127.0.0.1", "--port", self.port]


class WorkerProcess(ManagedProcess):
    def build_command(self):
        return [*SERVER_COMMAND, "worker"]

    def is_ready(self):
        return " ready." in self.read_log()

    def stop_process(self, signal_number=signal.SIGTERM):
        """SIGKILL would orphan the scheduler's child process."""
        return super().stop_process(signal_number)


class SmtpRecorder:
    """An aiosmtpd handler that keeps the messages it receives."""

    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"
