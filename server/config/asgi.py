import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

from config.body_limit import BodyLimitMiddleware
from lexicon import load_lexicon

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
http_application = get_asgi_application()

from talks.routing import websocket_application  # noqa: E402 (needs the loaded apps)

load_lexicon()

application = ProtocolTypeRouter(
    {"http": BodyLimitMiddleware(http_application), "websocket": websocket_application}
)
