"""The addresses and environment variables of the deployment under test. All are on loopback."""

import os
import secrets
from urllib.parse import urlsplit

from cryptography.fernet import Fernet

from benchmarks.stack import build_tutor_environment

HOST = "127.0.0.1"
# Fixed ports below the ephemeral range, so that a killed process can bind its port again.
FIRST_PORT = int(os.environ.get("PRODUCTION_TEST_FIRST_PORT", 8200))
ASGI_PORTS = [FIRST_PORT, FIRST_PORT + 1]
REDIS_PORT, STORAGE_PORT, MODEL_PORT, SMTP_PORT = range(FIRST_PORT + 2, FIRST_PORT + 6)

DATABASE_NAME = f"kailiao_production_test_{FIRST_PORT}"
_postgres_url = urlsplit(os.environ.get("DATABASE_URL", "postgres://localhost/kailiao"))
MAINTENANCE_DATABASE_URL = _postgres_url._replace(path="/postgres").geturl()

SERVER_VARIABLES = {
    **build_tutor_environment(f"http://{HOST}:{MODEL_PORT}"),
    "ALLOWED_HOSTS": HOST,
    "APPLE_CLIENT_ID": "app.kailiao.test",
    # No test reaches Apple: no account has an Apple token, and no test posts to the callback.
    "APPLE_KEY_ID": "unused",
    "APPLE_PRIVATE_KEY": "unused",
    "APPLE_TEAM_ID": "unused",
    "AWS_EC2_METADATA_DISABLED": "true",
    "DATABASE_URL": _postgres_url._replace(path=f"/{DATABASE_NAME}").geturl(),
    "DEFAULT_FROM_EMAIL": "kailiao@example.com",
    "EMAIL_URL": f"smtp://{HOST}:{SMTP_PORT}",
    "REDIS_URL": f"redis://{HOST}:{REDIS_PORT}/0",
    "SECRET_KEY": secrets.token_hex(32),
    "STORAGE_ACCESS_KEY": "production-test",
    "STORAGE_BUCKET": "kailiao",
    "STORAGE_ENDPOINT_URL": f"http://{HOST}:{STORAGE_PORT}",
    "STORAGE_SECRET_KEY": secrets.token_hex(16),
    "TOKEN_ENCRYPTION_KEYS": Fernet.generate_key().decode(),
}


def build_process_environment() -> dict[str, str]:
    """Inherits only what locates executables and authenticates to PostgreSQL."""
    inherited = {
        name: value
        for name, value in os.environ.items()
        if name in {"HOME", "PATH"} or name.startswith("PG")
    }
    return {**inherited, **SERVER_VARIABLES}
