"""Runs the production server as real processes on loopback, for fault tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import NamedTemporaryFile

import psutil
import typer

from dev.settings import SERVER_DIRECTORY
from sorosoro.cli.server import PRODUCTION_APP_FACTORY, run_uvicorn
from sorosoro.core.settings import ServerSettings

LOOPBACK_HOST = "127.0.0.1"
WORKER_COUNT = 2
STARTUP_TIMEOUT_SECONDS = 60


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as probe_socket:
        port: int = probe_socket.getsockname()[1]
        return port


def is_running_worker(process: psutil.Process) -> bool:
    try:
        return "--multiprocessing-fork" in process.cmdline()
    except psutil.NoSuchProcess:
        # A killed worker remains a child, as a zombie, until the supervisor reaps it.
        return False


@dataclass(frozen=True)
class ServerProcess:
    supervisor: psutil.Process
    port: int
    # The server sends email to this loopback port. Nothing listens on it until the caller does.
    smtp_port: int
    log_path: Path

    @property
    def url(self) -> str:
        return f"http://{LOOPBACK_HOST}:{self.port}"

    def list_workers(self) -> list[psutil.Process]:
        return [child for child in self.supervisor.children() if is_running_worker(child)]

    def wait_until_started(self) -> None:
        deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
        while self.log_path.read_text().count("Application startup complete") < WORKER_COUNT:
            if time.monotonic() > deadline:
                raise TimeoutError(f"The server did not start. Its log:\n{self.log_path.read_text()}")
            time.sleep(0.05)


@contextmanager
def run_server_process(settings: ServerSettings, app_factory: str = PRODUCTION_APP_FACTORY) -> Iterator[ServerProcess]:
    port, smtp_port = find_free_port(), find_free_port()
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "PGAPPNAME": "server_process",
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "SMTP_HOST": LOOPBACK_HOST,
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "MAIL_FROM": "no-reply@example.com",
    }
    command = [sys.executable, "-m", "dev.server_process", app_factory, str(port)]
    with (
        NamedTemporaryFile() as log_file,
        subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment, stdout=log_file, stderr=log_file) as process,
    ):
        try:
            server = ServerProcess(psutil.Process(process.pid), port, smtp_port, Path(log_file.name))
            server.wait_until_started()
            yield server
        finally:
            process.terminate()


def main(app_factory: str, port: int) -> None:
    run_uvicorn(app_factory, LOOPBACK_HOST, port, WORKER_COUNT)


if __name__ == "__main__":
    typer.run(main)
