"""Requests on separate threads and database connections."""

import threading
from concurrent.futures import ThreadPoolExecutor
from decimal import Decimal
from uuid import uuid4

import pytest
from django.db import connection
from django.utils import timezone

from talks import leases, turns
from talks.models import LevelChange, Talk, TurnLease
from talks.tests.driver import TalkDriver

TIMEOUT_SECONDS = 10

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def run_in_thread(create_client):
    """Runs `action(driver)` as the same user on another device and returns its future."""

    def run(driver, action):
        other_driver = TalkDriver(create_client(driver.user), driver.user)
        other_driver.talk_id = driver.talk_id

        def run_and_close():
            try:
                return action(other_driver)
            finally:
                connection.close()

        return executor.submit(run_and_close)

    with ThreadPoolExecutor() as executor:
        yield run


@pytest.fixture
def paused_turn(driver, tutor, run_in_thread, monkeypatch):
    """A turn that stays in progress until another request waits for it, or `resume` is set."""

    class PausedTurn:
        turn_id = uuid4()
        resume = threading.Event()

    has_started = threading.Event()
    tutor.hooks["reply"] = lambda: (has_started.set(), PausedTurn.resume.wait(TIMEOUT_SECONDS))
    sleep = turns.sleep
    monkeypatch.setattr(turns, "sleep", lambda _: (PausedTurn.resume.set(), sleep(0.01)))
    driver.advance_with_heartbeats(10)
    PausedTurn.future = run_in_thread(
        driver, lambda other: other.submit(turn_id=PausedTurn.turn_id)
    )
    assert has_started.wait(TIMEOUT_SECONDS)
    yield PausedTurn
    PausedTurn.resume.set()


@pytest.mark.parametrize(
    ("is_same_client_id", "expected_statuses"), [(False, [201, 409]), (True, [201, 201])]
)
def test_two_simultaneous_starts_make_one_talk(
    create_driver, tutor, run_in_thread, is_same_client_id, expected_statuses
):
    driver, shared_id = create_driver(), uuid4()
    tutor.hooks["reply"] = threading.Barrier(2, timeout=TIMEOUT_SECONDS).wait

    def start(other_driver):
        return other_driver.start(clientId=str(shared_id if is_same_client_id else uuid4()))

    futures = [run_in_thread(driver, start) for _ in range(2)]

    assert sorted(future.result().status_code for future in futures) == expected_statuses
    assert Talk.objects.count() == 1


def test_simultaneous_ends_charge_once(driver, run_in_thread):
    driver.advance_with_heartbeats(10)

    futures = [run_in_thread(driver, TalkDriver.end) for _ in range(4)]

    assert [future.result()["secondsUsed"] for future in futures] == [10] * 4
    assert driver.get_remaining_allowance() == 3590


def test_second_turn_is_refused_while_one_is_in_progress(driver, paused_turn):
    response = driver.submit()

    assert (response.status_code, response.json()["code"]) == (409, "turn_in_progress")


def test_repeated_upload_waits_for_the_turn_in_progress(driver, paused_turn):
    turn = driver.submit(turn_id=paused_turn.turn_id).json()["turn"]

    assert turn == paused_turn.future.result().json()["turn"]
    assert LevelChange.objects.count() == 1


def test_end_waits_for_the_turn_in_progress(driver, paused_turn):
    talk = driver.end()

    assert (len(talk["recap"]["phrases"]), talk["levelEnd"], talk["secondsUsed"]) == (1, 2.0, 10)


def test_turn_that_fails_after_the_end_is_refunded(driver, tutor, paused_turn):
    tutor.failure_counts["reply"] = 2

    assert driver.end()["secondsUsed"] == 8
    assert driver.get_remaining_allowance() == 3592


def test_turn_whose_lease_expired_is_not_stored(driver, tutor, paused_turn):
    tutor.estimate = Decimal(5)
    driver.advance_with_heartbeats(16)

    paused_turn.resume.set()

    assert paused_turn.future.result().status_code == 503
    assert (driver.get_talk()["levelEnd"], driver.get_talk()["secondsUsed"]) == (None, 9)


def test_slow_turn_renews_its_lease(driver, tutor, clock, monkeypatch):
    monkeypatch.setattr(leases, "RENEWAL_INTERVAL_SECONDS", 0.01)

    def outlast_lease():
        clock.shift(60)
        renewed_leases = TurnLease.objects.filter(expires_at__gt=timezone.now())
        any(renewed_leases.exists() or turns.sleep(0.01) for _ in range(TIMEOUT_SECONDS * 100))

    tutor.hooks["reply"] = outlast_lease

    assert driver.submit().json()["outcome"] == "answered"


def test_no_connection_is_held_during_a_model_call(create_driver, tutor):
    held_connections = []
    for stage in ["recognition", "reply", "synthesis", "assessment"]:
        tutor.hooks[stage] = lambda: held_connections.append(connection.connection)
    driver = create_driver()

    driver.start()
    driver.client.get(driver.submit_answer()["audioUrl"])

    assert held_connections == [None] * 8
