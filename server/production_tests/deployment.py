"""The processes of docs/deployment.md, run from a copy of the server that has no dev package."""

import shutil
import subprocess
import sys
from pathlib import Path
from typing import Any

import boto3

from config.environment import REPOSITORY_DIRECTORY, SERVER_DIRECTORY
from production_tests import environment
from production_tests.environment import HOST, SERVER_VARIABLES
from production_tests.processes import WAIT_TIMEOUT_SECONDS, Service

EXCLUDED_FROM_RELEASE = [".*", "benchmarks", "dev", "media", "production_tests", "tests"]
PYTHON_MODULE = [sys.executable, "-m"]
CELERY = [*PYTHON_MODULE, "celery", "--app", "config", "--quiet"]


class Deployment:
    def __init__(self, directory: Path) -> None:
        self.directory = directory
        self.release_directory = copy_release(directory)
        self.services: list[Service] = []

        self.redis = self._add_service(
            "redis",
            ["redis-server", "--bind", HOST, "--save", ""],
            port=environment.REDIS_PORT,
        )
        self._add_service(
            "storage",
            [*PYTHON_MODULE, "moto.server", "--host", HOST],
            port=environment.STORAGE_PORT,
        )
        self.model_server = self._add_service(
            "model-server",
            [*PYTHON_MODULE, "uvicorn", "benchmarks.model_server:application", "--lifespan", "off"],
            port=environment.MODEL_PORT,
        )
        self.model_server.working_directory = SERVER_DIRECTORY
        asgi_command = [*PYTHON_MODULE, "uvicorn", "config.asgi:application", "--lifespan", "off"]
        self.asgi_servers = [
            self._add_service(f"asgi-{port}", asgi_command, port=port)
            for port in environment.ASGI_PORTS
        ]
        self.worker = self._add_service("worker", [*CELERY, "worker", "--concurrency", "2"])
        self.beat = self._add_service("beat", [*CELERY, "beat"])

    def start_services(self) -> None:
        """Starts every service that is not running, and waits for those that have a port."""
        for service in self.services:
            service.start()
        for service in self.services:
            service.wait_until_listening()

    def kill_services(self) -> None:
        for service in self.services:
            service.kill()

    def run_command(self, *arguments: str) -> subprocess.CompletedProcess[str]:
        """Runs a management command with production settings."""
        return subprocess.run(
            [sys.executable, "manage.py", *arguments],
            cwd=self.release_directory,
            env=environment.build_process_environment(),
            capture_output=True,
            text=True,
            timeout=WAIT_TIMEOUT_SECONDS,
            check=False,
        )

    def _add_service(self, name: str, command: list[str], port: int | None = None) -> Service:
        service = Service(
            command=[*command, "--port", str(port)] if port else command,
            working_directory=self.release_directory,
            log_path=self.directory / f"{name}.log",
            port=port,
        )
        self.services.append(service)
        return service


def copy_release(directory: Path) -> Path:
    (directory / "content").symlink_to(REPOSITORY_DIRECTORY / "content")
    ignore = shutil.ignore_patterns(*EXCLUDED_FROM_RELEASE)
    return shutil.copytree(SERVER_DIRECTORY, directory / "server", ignore=ignore)


def create_bucket() -> Any:
    storage = boto3.resource(
        "s3",
        region_name="us-east-1",
        endpoint_url=SERVER_VARIABLES["STORAGE_ENDPOINT_URL"],
        aws_access_key_id=SERVER_VARIABLES["STORAGE_ACCESS_KEY"],
        aws_secret_access_key=SERVER_VARIABLES["STORAGE_SECRET_KEY"],
    )
    return storage.create_bucket(Bucket=SERVER_VARIABLES["STORAGE_BUCKET"])
