"""Settings for pytest: development settings that write no files and call no model server."""

import os

for role in ("RECOGNITION", "LANGUAGE_MODEL", "SYNTHESIS"):
    os.environ[f"TUTOR_{role}_BASE_URL"] = ""

from dev import settings as development  # noqa: E402 (reads the variables above)
from dev.settings import *  # noqa: E402, F403

STORAGES = {
    **development.STORAGES,
    "default": {"BACKEND": "django.core.files.storage.InMemoryStorage"},
}
CELERY_TASK_EAGER_PROPAGATES = True
# Every test client loads the middleware, which would otherwise scan the static files each time.
WHITENOISE_AUTOREFRESH = True
