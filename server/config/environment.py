"""Reads settings from the process environment and the repository's .env file."""

import os
from pathlib import Path

import environ

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
REPOSITORY_DIRECTORY = SERVER_DIRECTORY.parent

env = environ.Env()
env.read_env(REPOSITORY_DIRECTORY / ".env")

# Libraries read these when they are first imported.
# lexicon.phrases holds pypinyin's phrases in a compact form.
os.environ.setdefault("PYPINYIN_NO_PHRASES", "true")
# The arrays are small, and requests already run in parallel.
os.environ.setdefault("OPENBLAS_NUM_THREADS", "1")
