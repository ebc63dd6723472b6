"""Production settings. Secrets and addresses have no defaults; see docs/deployment.md."""

import logging
from datetime import timedelta
from typing import Any

from celery.schedules import crontab

from config.environment import REPOSITORY_DIRECTORY, env

SECRET_KEY = env.str("SECRET_KEY")
DEBUG = False
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
CONTENT_DIRECTORY = REPOSITORY_DIRECTORY / "content"
GENERATED_CONTENT_DIRECTORY = REPOSITORY_DIRECTORY / "generated" / "content"

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.staticfiles",
    "rest_framework",
    "drf_spectacular",
    "channels",
    "accounts",
    "billing",
    "lexicon",
    "tutor",
    "media_files",
    "talks",
    "pronunciation",
    "progress",
    "account_deletion",
    "support",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "config.request_logging.RequestLoggingMiddleware",
]
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
TEMPLATES: list[dict[str, Any]] = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ]
        },
    }
]
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"

# Transport security. TLS ends at a proxy; uvicorn's --forwarded-allow-ips names it.
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$", r"^ready$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True

# Request bodies. The first pattern that matches the path applies.
MAX_CLIP_BYTES = 2 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024
REQUEST_BODY_LIMITS = [
    (r"^/talks/[^/]+/turns$", MAX_CLIP_BYTES + MULTIPART_OVERHEAD_BYTES),
    (r"^/tone-assessments$", 512 * 1024 + MULTIPART_OVERHEAD_BYTES),
    (r"^/sync/", 1024 * 1024),
    (r"", 64 * 1024),
]

# PostgreSQL, Redis and object storage.
DATABASES = {"default": env.db("DATABASE_URL")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 2,
    "max_size": env.int("DATABASE_POOL_SIZE", default=16),
    "timeout": 10,
    # Bounds the exponential backoff, which otherwise prolongs an outage by up to its own length.
    "reconnect_timeout": 3,
}
REDIS_URL = env.str("REDIS_URL")
CACHES: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": {
            "pool_class": "config.redis_pool.SharedConnectionPool",
            "socket_connect_timeout": 1,
            "socket_timeout": 1,
        },
    }
}
# The layer publishes one message at a time per host entry, which a busy process outruns.
CHANNEL_LAYER_CONNECTION_COUNT = 4
CHANNEL_LAYERS: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {
            "hosts": [{"address": REDIS_URL, "socket_connect_timeout": 1}]
            * CHANNEL_LAYER_CONNECTION_COUNT
        },
    }
}
STORAGES: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "media_files.s3_storage.SmallFileS3Storage",
        "OPTIONS": {
            "endpoint_url": env.str("STORAGE_ENDPOINT_URL"),
            "bucket_name": env.str("STORAGE_BUCKET"),
            "access_key": env.str("STORAGE_ACCESS_KEY"),
            "secret_key": env.str("STORAGE_SECRET_KEY"),
        },
    },
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}

# The support site at /admin/. Its static files are served from their packages.
STATIC_URL = "static/"
WHITENOISE_USE_FINDERS = True
SESSION_ENGINE = "django.contrib.sessions.backends.cache"
SESSION_COOKIE_AGE = 8 * 60 * 60
SESSION_COOKIE_PATH = "/admin/"
LOGIN_REDIRECT_URL = "admin:index"
MESSAGE_STORAGE = "django.contrib.messages.storage.session.SessionStorage"
AUTH_PASSWORD_VALIDATORS: list[dict[str, Any]] = [
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 15},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]

# Background jobs.
CELERY_BROKER_URL = REDIS_URL
CELERY_TASK_ACKS_LATE = True
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_WORKER_CANCEL_LONG_RUNNING_TASKS_ON_CONNECTION_LOSS = True
# Fixed times, because an interval restarts whenever a release replaces beat's state file.
CELERY_BEAT_SCHEDULE = {
    task: {"task": task, "schedule": schedule, "options": {"expires": expiry_seconds}}
    for task, schedule, expiry_seconds in [
        ("account_deletion.tasks.purge_deleted_accounts", crontab(minute=0, hour=20), 86_400),
        ("accounts.tasks.delete_expired_credentials", crontab(minute=10), 3600),
        ("billing.tasks.delete_old_notifications", crontab(minute=20, hour=20), 86_400),
        ("talks.tasks.close_dropped_talks", timedelta(seconds=10), 10),
        ("talks.tasks.purge_deleted_talks", crontab(minute=30), 3600),
    ]
}

# Mail.
globals().update(env.email("EMAIL_URL"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

# HTTP API.
REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_PARSER_CLASSES": ["config.parsers.JsonParser"],
    "DEFAULT_SCHEMA_CLASS": "config.schema.ApiSchema",
    "DEFAULT_THROTTLE_CLASSES": ["config.throttling.ScopedThrottle"],
    "DEFAULT_THROTTLE_RATES": {
        "default": "240/min",
        "sign_in": "60/min",
        "session": "120/min",
        "store_notification": "1200/min",
        "sync": "600/min",
        "talk_start": "10/min",
        "turn": "30/min",
        "tones": "30/min",
        "audio": "600/min",
        "content": "1800/min",
    },
    "EXCEPTION_HANDLER": "config.errors.handle_exception",
    # uvicorn resolves the client address, so X-Forwarded-For is not read again.
    "NUM_PROXIES": 0,
    "COERCE_DECIMAL_TO_STRING": False,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}
SPECTACULAR_SETTINGS: dict[str, Any] = {
    "TITLE": "Kailiao API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "ENUM_NAME_OVERRIDES": {
        "BillingPeriod": "billing.models.BillingPeriod",
        "EndReason": "talks.models.EndReason",
        "ErrorCode": "config.errors.ErrorCode",
        "Language": "accounts.models.Language",
        "QuizDirection": "progress.serializers.attempts.QUIZ_DIRECTIONS",
        "ReportReason": "talks.models.ReportReason",
        "TalkStatus": "talks.models.TalkStatus",
        "Tier": "billing.models.Tier",
        "ToneOutcome": "pronunciation.assessment.ToneOutcome",
        "TurnKind": "talks.models.TurnKind",
        "TurnOutcome": "talks.turns.TurnOutcome",
    },
    "POSTPROCESSING_HOOKS": [
        "talks.serializers.events.add_event_schemas",
        "drf_spectacular.hooks.postprocess_schema_enums",
    ],
}
SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=30),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=180),
}

# Sign in with Apple.
APPLE_CLIENT_ID = env.str("APPLE_CLIENT_ID")
APPLE_TEAM_ID = env.str("APPLE_TEAM_ID")
APPLE_KEY_ID = env.str("APPLE_KEY_ID")
APPLE_PRIVATE_KEY = env.str("APPLE_PRIVATE_KEY", multiline=True)
APPLE_PROVIDER = "accounts.apple.AppleProvider"
APP_REDIRECT_URI_PATTERNS = [r"kailiao://[\w/-]*"]
# Fernet keys for Apple's refresh tokens. The first encrypts; all decrypt.
TOKEN_ENCRYPTION_KEYS = env.list("TOKEN_ENCRYPTION_KEYS")

# App Store purchases; see docs/subscriptions.md. App Review buys in the sandbox.
APP_STORE_BUNDLE_ID = "app.kailiao"
APP_STORE_ACCEPTS_SANDBOX = env.bool("APP_STORE_ACCEPTS_SANDBOX", default=True)
APP_STORE_ROOT_FINGERPRINT_PROVIDER = "billing.app_store.signatures.get_apple_root_fingerprint"

# The tutor's providers and their OpenAI-compatible model servers; see docs/tutor-models.md.
TUTOR_SPEECH_RECOGNIZER = "tutor.adapters.recognizer.HttpSpeechRecognizer"
TUTOR_LANGUAGE_MODEL = "tutor.adapters.language_model.HttpLanguageModel"
TUTOR_SPEECH_SYNTHESIZER = "tutor.adapters.synthesizer.HttpSpeechSynthesizer"
TUTOR_SERVERS: dict[str, dict[str, Any]] = {
    role: {
        "BASE_URL": env.str(f"TUTOR_{role}_BASE_URL"),
        "MODEL": env.str(f"TUTOR_{role}_MODEL"),
        "API_KEY": env.str(f"TUTOR_{role}_API_KEY", default=""),
        "TIMEOUT_SECONDS": env.float(f"TUTOR_{role}_TIMEOUT_SECONDS", default=15),
    }
    for role in ("RECOGNITION", "LANGUAGE_MODEL", "SYNTHESIS")
}
TUTOR_SYNTHESIS_VOICE = env.str("TUTOR_SYNTHESIS_VOICE", default="")
TUTOR_LANGUAGE_MODEL_OPTIONS = env.json("TUTOR_LANGUAGE_MODEL_OPTIONS", default={})

logging.captureWarnings(True)
LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"()": "config.request_logging.JsonFormatter"}},
    "filters": {"remove_path": {"()": "config.request_logging.RequestPathFilter"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="INFO")},
    "loggers": {
        "django": {"handlers": [], "level": "ERROR"},
        "django.request": {"filters": ["remove_path"]},
        "httpx": {"level": "WARNING"},
        "uvicorn": {"handlers": [], "propagate": True},
        # These log whole URLs, which hold audio signatures and socket tickets.
        "uvicorn.access": {"handlers": [], "level": "WARNING"},
        "uvicorn.error": {"level": "WARNING"},
    },
}
