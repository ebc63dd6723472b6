import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

from production_tests.environment import HOST, build_process_environment

WAIT_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.2


def wait_until(predicate: Callable[[], object], description: str) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"waited {WAIT_TIMEOUT_SECONDS} s until {description}")
        time.sleep(POLL_INTERVAL_SECONDS)


def is_port_open(port: int) -> bool:
    with socket.socket() as probe:
        return probe.connect_ex((HOST, port)) == 0


@dataclass(kw_only=True)
class Service:
    """A restartable process in its own process group, so that signals reach its children."""

    command: list[str]
    working_directory: Path
    log_path: Path
    port: int | None = None
    process: subprocess.Popen[bytes] | None = None

    def start(self) -> None:
        """Starts the process unless it is running."""
        if self.process is not None:
            return
        if self.port is not None:
            # Raises OSError if another process has the port; set PRODUCTION_TEST_FIRST_PORT.
            socket.create_server((HOST, self.port)).close()
        with self.log_path.open("ab") as log_file:
            self.process = subprocess.Popen(
                self.command,
                cwd=self.working_directory,
                env=build_process_environment(),
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                process_group=0,
            )

    def wait_until_listening(self) -> None:
        wait_until(self._is_listening, f"{self.log_path.stem} listens on port {self.port}")

    def kill(self) -> None:
        if self.process is not None:
            with suppress(ProcessLookupError):
                os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()
            self.process = None

    @contextmanager
    def suspend(self) -> Iterator[None]:
        """Stops the process with SIGSTOP for the duration of the block."""
        process = self.process
        assert process is not None
        process.send_signal(signal.SIGSTOP)
        try:
            yield
        finally:
            process.send_signal(signal.SIGCONT)

    def _is_listening(self) -> bool:
        if self.process is None or self.process.poll() is not None:
            raise RuntimeError(f"{self.log_path.stem} exited:\n{self.log_path.read_text()}")
        return self.port is None or is_port_open(self.port)
