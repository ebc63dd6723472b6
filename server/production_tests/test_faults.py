"""Each test kills one service while every learner has a turn in progress."""

import json
from contextlib import ExitStack, contextmanager
from datetime import timedelta
from uuid import uuid4

import httpx
import pytest
from django.db import connection
from websockets.exceptions import InvalidStatus
from websockets.sync.client import connect

from billing.allowance import MONTHLY_SECONDS
from billing.models import Tier
from production_tests.clients import CLIP_SECONDS, Learner, create_http_client
from production_tests.database import disconnect_database
from production_tests.environment import ASGI_PORTS
from production_tests.processes import WAIT_TIMEOUT_SECONDS, is_port_open, wait_until
from talks.clock import HEARTBEAT_TIMEOUT
from talks.models import Talk, TurnLease

INTERRUPTED_TURN_ID = str(uuid4())


@contextmanager
def hold_turns(deployment, executor, learners):
    """Yields the futures of one turn per learner. The turns cannot finish during the block."""
    with deployment.model_server.suspend():
        futures = [executor.submit(each.submit_turn, INTERRUPTED_TURN_ID) for each in learners]
        leases = TurnLease.objects.filter(talk_id__in=[each.talk_id for each in learners])
        wait_until(lambda: leases.count() == len(learners), "every turn is in progress")
        yield futures


def resend_turns(executor, learners):
    responses = executor.map(lambda each: each.submit_turn(INTERRUPTED_TURN_ID), learners)
    return [response.status_code for response in responses]


def get_readiness_statuses():
    return [create_http_client(port).get("/ready").status_code for port in ASGI_PORTS]


def get_stored_talk(learner):
    return Talk.objects.get(id=learner.talk_id)


def assert_talk_ends_consistently(learner, *, expected_status="ended"):
    """Ends the talk twice, then checks its recap, the learner's reviews and the charge."""
    learner.stop_heartbeats()
    learner.request_json("POST", f"{learner.talk_path}/end")
    talk = learner.request_json("POST", f"{learner.talk_path}/end")
    assert talk["status"] == expected_status

    recap_turn_ids = [phrase["turnId"] for phrase in talk["recap"]["phrases"]]
    assert recap_turn_ids == learner.acknowledged_turn_ids
    for turn in talk["turns"]:
        assert learner.download_audio(turn["reply"]["audioUrl"]).status_code == 200

    review_ids = {log["id"] for log in learner.request_json("GET", "/sync/logs")["logs"]}
    assert learner.acknowledged_review_ids
    assert review_ids >= set(learner.acknowledged_review_ids)

    stored_talk = get_stored_talk(learner)
    billable_duration = (
        stored_talk.ended_at - stored_talk.started_at - stored_talk.refunded_duration
    )
    remaining_seconds = learner.request_json("GET", "/me")["entitlement"]["secondsRemaining"]
    charged_seconds = MONTHLY_SECONDS[Tier.PLUS] - remaining_seconds
    assert charged_seconds == talk["secondsUsed"] == int(billable_duration.total_seconds())


def assert_turn_was_refunded(learner):
    assert get_stored_talk(learner).refunded_duration >= timedelta(seconds=CLIP_SECONDS)


def test_talks_continue_on_the_other_process_after_an_asgi_kill(deployment, executor, learners):
    with hold_turns(deployment, executor, learners) as futures:
        deployment.asgi_servers[0].kill()
    for learner in learners:
        learner.switch_port(ASGI_PORTS[1])
    deployment.asgi_servers[0].start()

    assert all(isinstance(future.exception(), httpx.TransportError) for future in futures[::2])
    assert [future.result().status_code for future in futures[1::2]] == [200, 200]
    assert resend_turns(executor, learners) == [200] * len(learners)
    for learner in learners:
        assert_talk_ends_consistently(learner)
    for learner in learners[::2]:
        assert_turn_was_refunded(learner)


def test_turn_in_progress_finishes_after_sigterm(deployment, executor, learner):
    learner.start_talk()

    with hold_turns(deployment, executor, [learner]) as futures:
        deployment.asgi_servers[0].process.terminate()
        wait_until(lambda: not is_port_open(ASGI_PORTS[0]), "the process stops listening")

    assert futures[0].result().status_code == 200
    deployment.asgi_servers[0].kill()


def test_talks_continue_while_redis_is_down(deployment, executor, learners):
    with learners[0].open_socket(ASGI_PORTS[1]) as socket:
        with hold_turns(deployment, executor, learners) as futures:
            unused_socket_url = learners[3].create_socket_url(ASGI_PORTS[0])
            deployment.redis.kill()

        with pytest.raises(InvalidStatus, match="HTTP 403"):
            connect(unused_socket_url, proxy=None)
        assert [future.result().status_code for future in futures] == [200] * len(learners)
        assert get_readiness_statuses() == [503, 503]
        assert learners[1].upload_review().status_code == 200
        assert learners[1].client.post(f"{learners[1].talk_path}/socket-ticket").status_code == 503
        assert_talk_ends_consistently(learners[2])
        assert learners[2].client.delete(learners[2].talk_path).status_code == 204

        deployment.start_services()
        assert get_readiness_statuses() == [204, 204]
        with learners[1].open_socket(ASGI_PORTS[0]) as new_socket:
            list(executor.map(Learner.submit_turn, learners[:2]))
            for each_socket in (new_socket, socket):
                while json.loads(each_socket.recv(WAIT_TIMEOUT_SECONDS))["type"] != "reply":
                    pass

    for learner in [*learners[:2], learners[3]]:
        assert_talk_ends_consistently(learner)


def test_dropped_talks_are_closed_after_a_worker_kill(deployment, executor, learners):
    connected, *dropped = learners
    with hold_turns(deployment, executor, learners) as futures:
        deployment.worker.kill()
        for learner in dropped:
            learner.stop_heartbeats()

    assert [future.result().status_code for future in futures] == [200] * len(learners)
    assert_talk_ends_consistently(connected)

    deployment.worker.start()
    # A request would apply the timeout itself, so only the database is polled.
    wait_until(
        lambda: not any(get_stored_talk(learner).is_active for learner in dropped),
        f"beat and the worker close the talks {HEARTBEAT_TIMEOUT} after their last heartbeat",
    )
    for learner in dropped:
        assert_talk_ends_consistently(learner, expected_status="failed")


def test_talks_continue_after_a_database_outage(deployment, executor, learners):
    with ExitStack() as outage:
        with hold_turns(deployment, executor, learners) as futures:
            connection.close()
            outage.enter_context(disconnect_database())
        assert learners[0].upload_review().json()["code"] == "service_unavailable"

    assert {future.result().status_code for future in futures} <= {200, 503}
    assert resend_turns(executor, learners) == [200] * len(learners)
    assert get_readiness_statuses() == [204, 204]
    for learner in learners:
        assert_talk_ends_consistently(learner)


def test_turns_are_refunded_while_the_model_server_is_down(deployment, executor, learners):
    with hold_turns(deployment, executor, learners) as futures:
        deployment.model_server.kill()

    assert {future.result().json()["code"] for future in futures} == {"tutor_unavailable"}
    assert_talk_ends_consistently(learners[0])

    deployment.start_services()
    assert resend_turns(executor, learners[1:]) == [200] * len(learners[1:])
    for learner in learners:
        assert_talk_ends_consistently(learner)
        assert_turn_was_refunded(learner)
