import asyncio
import json
import threading
from urllib.parse import urlsplit
from uuid import uuid4

import pytest
from asgiref.sync import async_to_sync, sync_to_async
from asgiref.testing import ApplicationCommunicator
from channels.layers import get_channel_layer
from redis import RedisError

from config.asgi import application
from talks.sockets import SocketPublisher
from talks.tests.driver import join_tokens

TIMEOUT_SECONDS = 10

# Channels closes idle database connections, which a test's transaction would not survive.
pytestmark = pytest.mark.django_db(transaction=True)


def get_socket_url(driver):
    return driver.client.post(f"{driver.path}/socket-ticket").json()["url"]


async def raise_redis_error(*args):
    raise RedisError


@async_to_sync
async def collect_events(url, action=lambda: None):
    """Returns the events that arrive while `action` runs, or None if the socket is refused."""
    parts = urlsplit(url)
    scope = {"type": "websocket", "path": parts.path, "query_string": parts.query.encode()}
    socket = ApplicationCommunicator(application, scope)
    await socket.send_input({"type": "websocket.connect"})
    events = None
    if (await socket.receive_output(TIMEOUT_SECONDS))["type"] == "websocket.accept":
        await sync_to_async(action)()
        events = []
        while not await socket.receive_nothing():
            events.append(json.loads((await socket.receive_output())["text"]))
    await socket.send_input({"type": "websocket.disconnect", "code": 1000})
    await socket.wait(TIMEOUT_SECONDS)
    return events


def test_socket_receives_the_transcript_then_the_reply(driver):
    turn_id = str(uuid4())

    transcript, reply = collect_events(
        get_socket_url(driver), lambda: driver.submit(turn_id=turn_id)
    )

    assert (transcript["type"], transcript["turnId"]) == ("transcript", turn_id)
    assert join_tokens(transcript["tokens"]) == "我要两碗面条。"
    assert (reply["type"], reply["turnId"]) == ("reply", turn_id)
    assert driver.client.get(reply["reply"]["audioUrl"]).content.decode() == "你要喝什么？"


def test_reply_is_published_while_the_assessment_runs(driver, tutor, monkeypatch):
    barrier = threading.Barrier(2, timeout=TIMEOUT_SECONDS)
    tutor.hooks["assessment"] = barrier.wait
    monkeypatch.setattr(SocketPublisher, "publish_reply", lambda self, turn: barrier.wait())

    assert driver.submit_answer()["isAssessed"] is True


def test_turn_finishes_while_its_events_are_still_being_sent(driver, monkeypatch):
    pending_types = []

    async def send_without_finishing(group, message):
        pending_types.append(message["event"]["type"])
        try:
            await asyncio.Event().wait()
        finally:
            pending_types.remove(message["event"]["type"])

    async def submit_turn():
        await sync_to_async(driver.submit)()
        return list(pending_types)

    monkeypatch.setattr(get_channel_layer(), "group_send", send_without_finishing)

    assert async_to_sync(submit_turn)() == ["transcript", "reply"]


def test_socket_receives_nothing_from_another_talk(driver, create_driver):
    other_driver = create_driver()
    other_driver.start()

    assert collect_events(get_socket_url(other_driver), driver.submit) == []


def test_ticket_is_single_use(driver):
    url = get_socket_url(driver)

    assert [collect_events(url), collect_events(url)] == [[], None]


def test_ticket_expires(driver, clock):
    url = get_socket_url(driver)
    clock.shift(31)

    assert collect_events(url) is None


def test_ticket_is_bound_to_its_talk(driver, create_driver):
    other_driver = create_driver()
    other_driver.start()

    url = get_socket_url(other_driver).replace(other_driver.talk_id, driver.talk_id)

    assert collect_events(url) is None


def test_socket_without_a_ticket_or_a_route_is_refused(driver):
    assert collect_events(f"{driver.path}/socket") is None
    assert collect_events("/no-such-route") is None


def test_socket_is_refused_while_the_channel_layer_is_down(driver, monkeypatch):
    monkeypatch.setattr(get_channel_layer(), "new_channel", raise_redis_error)

    assert collect_events(get_socket_url(driver)) is None


def test_turn_succeeds_while_the_channel_layer_is_down(driver, monkeypatch):
    monkeypatch.setattr(get_channel_layer(), "group_send", raise_redis_error)

    assert driver.submit().json()["outcome"] == "answered"
