import os

import django
from channels.routing import ProtocolTypeRouter

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django.setup(set_prefix=False)

# These imports need the loaded apps.
from config.body_limit import BodyLimitMiddleware  # noqa: E402
from config.http_handler import ThreadPoolHandler  # noqa: E402
from config.warm_up import warm_up_process  # noqa: E402
from talks.routing import websocket_application  # noqa: E402

application = ProtocolTypeRouter(
    {"http": BodyLimitMiddleware(ThreadPoolHandler()), "websocket": websocket_application}
)
warm_up_process()
