import asyncio
import json

import pytest

from config.asgi import application

CHUNK = b"x" * 16 * 1024
TURNS_PATH = "/talks/00000000-0000-0000-0000-000000000000/turns"


def upload_endless_body(path, headers):
    """Returns the status, the error code and the number of bytes that the server read."""
    read_sizes, messages = [], []

    async def receive():
        read_sizes.append(len(CHUNK))
        return {"type": "http.request", "body": CHUNK, "more_body": True}

    async def send(message):
        messages.append(message)

    scope = {"type": "http", "method": "POST", "path": path, "headers": headers}
    asyncio.run(application(scope, receive, send))
    return messages[0]["status"], json.loads(messages[1]["body"])["code"], sum(read_sizes)


def test_declared_oversized_body_is_refused_unread():
    headers = [(b"content-length", b"3000000")]

    assert upload_endless_body(TURNS_PATH, headers) == (413, "body_too_large", 0)


@pytest.mark.parametrize(("path", "limit_kilobytes"), [(TURNS_PATH, 2064), ("/auth/apple", 64)])
def test_chunked_body_is_refused_at_the_route_limit(path, limit_kilobytes):
    expected_size = limit_kilobytes * 1024 + len(CHUNK)

    assert upload_endless_body(path, []) == (413, "body_too_large", expected_size)
