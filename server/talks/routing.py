from typing import Any, cast

from channels.generic.websocket import AsyncWebsocketConsumer
from channels.routing import URLRouter
from django.urls import path, re_path

from talks.sockets import TalkConsumer


class UnknownPathConsumer(AsyncWebsocketConsumer):
    async def connect(self) -> None:
        await self.close()


# django-stubs types path() for HTTP views only, although Channels routes consumers with it.
routes: list[Any] = [
    path("talks/<uuid:talk_id>/socket", cast(Any, TalkConsumer.as_asgi())),
    re_path("", cast(Any, UnknownPathConsumer.as_asgi())),
]
websocket_application = URLRouter(routes)
