import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

from config.body_limit import BodyLimitMiddleware

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
http_application = get_asgi_application()

from config.warm_up import warm_up_process  # noqa: E402 (needs the settings)
from talks.routing import websocket_application  # noqa: E402 (needs the loaded apps)

warm_up_process()

application = ProtocolTypeRouter(
    {"http": BodyLimitMiddleware(http_application), "websocket": websocket_application}
)
