"""Reads settings from the process environment and the repository's .env file."""

from pathlib import Path

import environ

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
REPOSITORY_DIRECTORY = SERVER_DIRECTORY.parent

env = environ.Env()
env.read_env(REPOSITORY_DIRECTORY / ".env")
