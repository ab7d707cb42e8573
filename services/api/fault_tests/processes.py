import os
import signal
import socket
import subprocess

from django.conf import settings

from slatebook.core.tests.live_server import wait_until

START_TIMEOUT_SECONDS = 180


def is_listening(port):
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


class ServerProcess:
    """A command in its own process group, so that a signal reaches its children and no other."""

    def __init__(self, command, *, log_path, environment=None, port=None):
        self.command = [str(argument) for argument in command]
        self.log_path = log_path
        self.environment = environment
        self.port = port
        self.process = None

    def start(self):
        if self.process is None:
            with self.log_path.open("a") as log_file:
                self.process = subprocess.Popen(
                    self.command,
                    cwd=settings.BASE_DIR,
                    env=self.environment,
                    stdout=log_file,
                    stderr=log_file,
                    start_new_session=True,
                )

    def is_ready(self):
        assert self.process.poll() is None, f"The process exited: {self.log_path.read_text()}"
        return self.port is None or is_listening(self.port)

    def send_signal(self, signal_number):
        os.killpg(self.process.pid, signal_number)

    def kill(self):
        if self.process is not None and self.process.poll() is None:
            self.send_signal(signal.SIGKILL)
            self.process.wait()
        self.process = None


def start_processes(*processes):
    """Start those of `processes` that are not running, and wait until all are ready."""
    for process in processes:
        process.start()
    wait_until(lambda: all(process.is_ready() for process in processes), START_TIMEOUT_SECONDS)
