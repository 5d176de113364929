import signal
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager

from dev.environment import LOOPBACK_HOST, SERVER_DIRECTORY

SHUTDOWN_TIMEOUT_SECONDS = 5


def build_api_arguments(*, port: int, worker_count: int = 1) -> list[str]:
    return [
        *("uvicorn", "--factory", "logbook.main:create_app"),
        *("--host", LOOPBACK_HOST, "--port", str(port), "--workers", str(worker_count)),
        *("--log-level", "warning", "--ws-max-size", "4096"),
    ]


def is_port_free(port: int) -> bool:
    with socket.socket() as probe:
        probe.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
        try:
            probe.bind((LOOPBACK_HOST, port))
        except OSError:
            return False
    return True


def exit_on_termination() -> None:
    """Turns each signal into SystemExit, so that `run_module` stops its child process."""
    for signal_number in (signal.SIGINT, signal.SIGTERM, signal.SIGHUP):
        signal.signal(signal_number, lambda *_: sys.exit(0))


@contextmanager
def run_module(arguments: list[str]) -> Iterator[subprocess.Popen[bytes]]:
    """Runs `python -m ARGUMENTS` until the context ends."""
    process = subprocess.Popen([sys.executable, "-m", *arguments], cwd=SERVER_DIRECTORY)
    try:
        yield process
    finally:
        process.terminate()
        try:
            process.wait(SHUTDOWN_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            process.kill()
