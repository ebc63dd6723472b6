import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
http_application = get_asgi_application()

from config.body_limit import BodyLimitMiddleware  # noqa: E402 (needs the loaded apps)

application = ProtocolTypeRouter({"http": BodyLimitMiddleware(http_application)})
