"""Development settings: production settings with stand-ins, so only PostgreSQL is needed."""

import os

from config.environment import SERVER_DIRECTORY

PLACEHOLDER_VARIABLES = [
    "APPLE_KEY_ID",
    "APPLE_PRIVATE_KEY",
    "APPLE_TEAM_ID",
    "REDIS_URL",
    "STORAGE_ACCESS_KEY",
    "STORAGE_BUCKET",
    "STORAGE_ENDPOINT_URL",
    "STORAGE_SECRET_KEY",
]
DEFAULT_VARIABLES = {
    **dict.fromkeys(PLACEHOLDER_VARIABLES, "unused"),
    **{
        f"TUTOR_{role}_{name}": ""
        for role in ("RECOGNITION", "LANGUAGE_MODEL", "SYNTHESIS")
        for name in ("BASE_URL", "MODEL")
    },
    "ALLOWED_HOSTS": "*",
    "APPLE_CLIENT_ID": "app.kailiao.dev",
    "DATABASE_URL": "postgres://localhost/kailiao",
    "DEFAULT_FROM_EMAIL": "kailiao@localhost",
    "EMAIL_URL": "consolemail://",
    "SECRET_KEY": "development-only-secret-key-that-protects-nothing",
    "TOKEN_ENCRYPTION_KEYS": "ZGV2ZWxvcG1lbnQtb25seS1lbmNyeXB0aW9uLWtleSE=",
}
for name, value in DEFAULT_VARIABLES.items():
    os.environ.setdefault(name, value)

from config import settings as production  # noqa: E402 (reads the variables above)
from config.settings import *  # noqa: E402, F403

INSTALLED_APPS = [*production.INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *production.MIDDLEWARE]
ROOT_URLCONF = "dev.urls"

SECURE_SSL_REDIRECT = False
SECURE_HSTS_SECONDS = 0
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False
# This header would detach the browser preview from its sign-in popup.
SECURE_CROSS_ORIGIN_OPENER_POLICY = None

LOCAL_ORIGIN_PATTERN = (
    r"https?://(localhost|\[::1\]|(127|10)(\.\d+){3}"
    r"|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})(:\d+)?"
)
CORS_ALLOWED_ORIGIN_REGEXES = [f"^{LOCAL_ORIGIN_PATTERN}$"]
CORS_ALLOW_HEADERS = ["authorization", "content-type", "range", "x-app-version"]
CORS_EXPOSE_HEADERS = ["date", "retry-after"]
APP_REDIRECT_URI_PATTERNS = [
    *production.APP_REDIRECT_URI_PATTERNS,
    rf"{LOCAL_ORIGIN_PATTERN}(/[\w/-]*)?",
    r"exp://[\w.:/-]+",
]

CACHES = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}}
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
STORAGES = {
    **production.STORAGES,
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
}
MEDIA_ROOT = os.environ.get("MEDIA_ROOT", SERVER_DIRECTORY / "media")
CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True
EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"
APPLE_PROVIDER = "dev.apple.provider.FakeAppleProvider"
APP_STORE_ROOT_FINGERPRINT_PROVIDER = "dev.store.certificates.get_root_fingerprint"
APP_STORE_ACCEPTS_SANDBOX = True

# Browser tests share one address.
REST_FRAMEWORK = {
    **production.REST_FRAMEWORK,
    "DEFAULT_THROTTLE_RATES": {
        **production.REST_FRAMEWORK["DEFAULT_THROTTLE_RATES"],
        "sign_in": "600/min",
        "session": "600/min",
    },
}

# Each model server whose address is set replaces its stand-in.
WRAPPED_SPEECH_RECOGNIZER = (
    production.TUTOR_SPEECH_RECOGNIZER
    if production.TUTOR_SERVERS["RECOGNITION"]["BASE_URL"]
    else "dev.tutor.recognizer.ScriptedSpeechRecognizer"
)
WRAPPED_LANGUAGE_MODEL = (
    production.TUTOR_LANGUAGE_MODEL
    if production.TUTOR_SERVERS["LANGUAGE_MODEL"]["BASE_URL"]
    else "dev.tutor.language_model.ScriptedLanguageModel"
)
TUTOR_SPEECH_RECOGNIZER = "dev.overrides.OverridableSpeechRecognizer"
TUTOR_LANGUAGE_MODEL = "dev.overrides.OverridableLanguageModel"
TUTOR_SPEECH_SYNTHESIZER = (
    production.TUTOR_SPEECH_SYNTHESIZER
    if production.TUTOR_SERVERS["SYNTHESIS"]["BASE_URL"]
    else "dev.tutor.synthesizer.EspeakSynthesizer"
)

LOGGING = {**production.LOGGING, "formatters": {"default": {"format": "%(levelname)s %(message)s"}}}
