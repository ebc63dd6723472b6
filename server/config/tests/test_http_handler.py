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


def record_request_threads():
    """Returns the threads on which one request started and finished."""
    threads = []

    def record_thread(**kwargs):
        threads.append(threading.current_thread())

    # The signals hold weak references, so the receiver ends with this call.
    signals.request_started.connect(record_thread)
    signals.request_finished.connect(record_thread)

    send_request("GET", "/health")

    return threads


def test_request_finishes_on_the_thread_that_started_it():
    start_thread, finish_thread = record_request_threads()

    assert finish_thread is start_thread


def test_thread_stays_in_the_pool_after_its_request():
    start_thread, _ = record_request_threads()

    assert start_thread.is_alive()


def test_client_that_disconnects_mid_upload_gets_no_response():
    messages = []

    async def receive():
        return {"type": "http.disconnect"}

    async def send(message):
        messages.append(message)

    scope = {"type": "http", "method": "POST", "path": "/dev/users", "headers": []}
    asyncio.run(application(scope, receive, send))

    assert messages == []
