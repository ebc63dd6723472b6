"""Private audio: each user's files lie under one storage directory and have random names."""

import secrets
from uuid import UUID

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage


def get_user_directory(user_id: UUID) -> str:
    return f"recordings/{user_id}"


def save_recording(*, directory: str, content: bytes, file_extension: str) -> str:
    """Stores `content` and returns its key."""
    key = f"{directory}/{secrets.token_hex(16)}.{file_extension}"
    return default_storage.save(key, ContentFile(content))


def delete_recording(key: str) -> None:
    default_storage.delete(key)


def delete_directory(directory: str) -> None:
    """Deletes every file under `directory`, also files that no row refers to. Idempotent."""
    try:
        subdirectories, file_names = default_storage.listdir(directory)
    except FileNotFoundError:
        return
    for name in subdirectories:
        delete_directory(f"{directory}/{name}")
    for name in file_names:
        default_storage.delete(f"{directory}/{name}")
