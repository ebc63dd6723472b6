from channels.generic.websocket import AsyncWebsocketConsumer
from channels.routing import URLRouter
from django.urls import path, re_path

from talks.sockets import TalkConsumer


class UnknownPathConsumer(AsyncWebsocketConsumer):
    async def connect(self) -> None:
        await self.close()


websocket_application = URLRouter(
    [
        path("talks/<uuid:talk_id>/socket", TalkConsumer.as_asgi()),
        re_path("", UnknownPathConsumer.as_asgi()),
    ]
)
