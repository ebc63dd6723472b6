"""Refuses oversized request bodies before Django buffers them."""

import logging
import re

from asgiref.typing import (
    ASGI3Application,
    ASGIReceiveCallable,
    ASGIReceiveEvent,
    ASGISendCallable,
    Scope,
)
from django.conf import settings

from config.errors import ErrorCode, build_error_response

logger = logging.getLogger(__name__)


class BodyTooLargeError(Exception):
    pass


class BodyLimitMiddleware:
    """ASGI middleware that applies settings.REQUEST_BODY_LIMITS, also to chunked bodies."""

    def __init__(self, application: ASGI3Application) -> None:
        self.application = application

    async def __call__(
        self, scope: Scope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        assert scope["type"] == "http"
        max_bytes = get_body_limit(scope["path"])
        if int(dict(scope["headers"]).get(b"content-length", 0)) > max_bytes:
            await send_refusal(send, max_bytes)
            return

        received_bytes = 0

        async def receive_within_limit() -> ASGIReceiveEvent:
            nonlocal received_bytes
            event = await receive()
            if event["type"] == "http.request":
                received_bytes += len(event.get("body", b""))
            if received_bytes > max_bytes:
                raise BodyTooLargeError
            return event

        try:
            await self.application(scope, receive_within_limit, send)
        except BodyTooLargeError:
            await send_refusal(send, max_bytes)


def get_body_limit(path: str) -> int:
    return next(limit for pattern, limit in settings.REQUEST_BODY_LIMITS if re.match(pattern, path))


async def send_refusal(send: ASGISendCallable, max_bytes: int) -> None:
    message = f"request body must be at most {max_bytes} bytes"
    logger.warning("request refused with 413: %s", message)
    response = build_error_response(ErrorCode.BODY_TOO_LARGE, message, status=413)
    headers = [(b"content-type", b"application/json")]
    await send(
        {"type": "http.response.start", "status": 413, "headers": headers, "trailers": False}
    )
    await send({"type": "http.response.body", "body": response.content, "more_body": False})
