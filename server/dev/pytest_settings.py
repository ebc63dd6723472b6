"""Settings for pytest: development settings that write no files."""

from dev import settings as development
from dev.settings import *  # noqa: F403

STORAGES = {
    **development.STORAGES,
    "default": {"BACKEND": "django.core.files.storage.InMemoryStorage"},
}
CELERY_TASK_EAGER_PROPAGATES = True
