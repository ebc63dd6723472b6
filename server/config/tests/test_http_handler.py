import asyncio
import threading
from pathlib import Path

import httpx
import pytest
from django.contrib.staticfiles.finders import find
from django.core import signals

from config.asgi import application

# The handler closes idle database connections, which a test's transaction would not survive.
pytestmark = pytest.mark.django_db(transaction=True)


def send_request(method, path, **options):
    transport = httpx.ASGITransport(application)
    client = httpx.AsyncClient(transport=transport, base_url="http://testserver")
    return asyncio.run(client.request(method, path, **options))


def test_view_receives_the_request_body():
    response = send_request("POST", "/dev/users", json={"tier": "no-such-tier"})

    assert (response.status_code, "no-such-tier" in response.text) == (400, True)


def test_streamed_file_is_sent_whole():
    response = send_request("GET", "/static/admin/css/base.css")

    assert response.content == Path(find("admin/css/base.css")).read_bytes()


def test_request_starts_and_finishes_on_one_pooled_thread():
    threads = []

    def record_thread(**kwargs):
        threads.append(threading.current_thread())

    # The signals hold weak references, so the receiver ends with this test.
    signals.request_started.connect(record_thread)
    signals.request_finished.connect(record_thread)

    send_request("GET", "/health")

    start_thread, finish_thread = threads
    assert (finish_thread, start_thread.is_alive()) == (start_thread, True)


def test_client_that_disconnects_mid_upload_gets_no_response():
    messages = []

    async def receive():
        return {"type": "http.disconnect"}

    async def send(message):
        messages.append(message)

    scope = {"type": "http", "method": "POST", "path": "/dev/users", "headers": []}
    asyncio.run(application(scope, receive, send))

    assert messages == []
