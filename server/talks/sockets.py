"""A talk's WebSocket. It only makes the reply arrive early: a talk works without it."""

import asyncio
import logging
import secrets
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.consumer import get_handler_name
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from channels.layers import get_channel_layer
from django.core.cache import cache
from django.http import QueryDict
from redis import RedisError
from rest_framework.request import Request

from accounts.sign_in import hash_secret
from config.errors import ApiError, ErrorCode
from talks.models import Talk, Turn
from talks.serializers.events import ReplyEventSerializer, TranscriptEventSerializer

TICKET_LIFETIME_SECONDS = 30
PUBLISH_TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)
# The event loop holds only weak references to its tasks.
sending_tasks: set[asyncio.Task[None]] = set()


def create_ticket(talk: Talk) -> str:
    """Returns a single-use ticket to `talk`, which must be the requesting user's own."""
    ticket = secrets.token_urlsafe()
    try:
        cache.set(_get_ticket_key(talk.id, ticket), True, TICKET_LIFETIME_SECONDS)
    except RedisError as error:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "Redis is unreachable", status=503) from error
    return ticket


class TalkConsumer(AsyncJsonWebsocketConsumer):
    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            await super().__call__(scope, receive, send)
        except RedisError:
            logger.warning("socket closed: Redis is unreachable")
            await send({"type": "websocket.close"})

    async def dispatch(self, message: dict[str, Any]) -> None:
        """Skips Channels' database cleanup, which queues all sockets' events on one thread."""
        await getattr(self, get_handler_name(message))(message)

    async def connect(self) -> None:
        talk_id = self.scope["url_route"]["kwargs"]["talk_id"]
        ticket = QueryDict(self.scope["query_string"]).get("ticket", "")
        if not await _redeem_ticket(talk_id, ticket):
            await self.close()
            return
        # Channels leaves the groups in this attribute on disconnect.
        self.groups = [_get_group_name(talk_id)]
        await self.channel_layer.group_add(self.groups[0], self.channel_name)
        await self.accept()

    async def receive(self, *args: Any, **kwargs: Any) -> None:
        """Ignores the client's messages: events flow one way."""

    async def forward_event(self, message: dict[str, Any]) -> None:
        await self.send_json(message["event"])


class SocketPublisher:
    """The TurnListener that sends events to the talk's sockets, in any process."""

    def __init__(self, request: Request) -> None:
        self.context = {"request": request}

    def publish_transcript(self, turn: Turn) -> None:
        _publish_event(turn.talk_id, TranscriptEventSerializer(turn).data)

    def publish_reply(self, turn: Turn) -> None:
        _publish_event(turn.talk_id, ReplyEventSerializer(turn, context=self.context).data)


@async_to_sync
async def _publish_event(talk_id: UUID, event: dict[str, Any]) -> None:
    """Starts sending `event` on the server's event loop. The turn does not wait for Redis."""
    task = asyncio.create_task(_send_to_group(talk_id, event))
    sending_tasks.add(task)
    task.add_done_callback(sending_tasks.discard)


async def _send_to_group(talk_id: UUID, event: dict[str, Any]) -> None:
    layer = get_channel_layer()
    assert layer is not None
    message = {"type": "forward.event", "event": dict(event)}
    try:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            await layer.group_send(_get_group_name(talk_id), message)
    except (RedisError, OSError) as error:
        logger.warning("event of talk %s dropped: %s", talk_id, type(error).__name__)


async def _redeem_ticket(talk_id: UUID, ticket: str) -> bool:
    key = _get_ticket_key(talk_id, ticket)
    return bool(await cache.aget(key)) and await cache.adelete(key)


def _get_ticket_key(talk_id: UUID, ticket: str) -> str:
    return f"socket-ticket:{talk_id}:{hash_secret(ticket)}"


def _get_group_name(talk_id: UUID) -> str:
    return f"talk.{talk_id}"
