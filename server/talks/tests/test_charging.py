from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from billing.models import AllowanceUsage
from talks.models import TurnLease
from talks.tasks import close_dropped_talks
from talks.tests.driver import build_voiced_clip, join_tokens


def test_talk_is_charged_by_the_second_and_once(driver, clock):
    driver.advance_with_heartbeats(42)
    first = driver.end()
    clock.shift(5)

    second = driver.end()

    assert (first["status"], first["endReason"], first["secondsUsed"]) == ("ended", "learner", 42)
    assert (second["endedAt"], second["secondsUsed"]) == (first["endedAt"], 42)
    assert driver.get_remaining_allowance() == 3600 - 42


def test_timely_heartbeat_is_one_query_after_authentication(driver, django_assert_num_queries):
    driver.send_heartbeat()

    with django_assert_num_queries(2):
        driver.send_heartbeat()


def test_heartbeat_returns_the_countdown(driver, clock):
    clock.shift(5)

    assert driver.send_heartbeat()["secondsRemaining"] == 895


def test_trial_is_not_charged_to_an_allowance(create_driver):
    driver = create_driver()
    driver.start()
    driver.advance_with_heartbeats(30)

    assert driver.end()["secondsUsed"] == 30
    assert not AllowanceUsage.objects.exists()


def test_talk_is_charged_to_the_period_in_which_it_started(create_driver, create_client, clock):
    driver = create_driver(tier="plus")
    clock.shift(timedelta(days=28, seconds=-10))
    driver.client = create_client(driver.user)
    driver.start()
    driver.advance_with_heartbeats(30)

    driver.end()

    assert AllowanceUsage.objects.get().seconds_used == 30
    assert driver.get_remaining_allowance() == 3600


class TestDrop:
    def test_talk_survives_20_seconds_without_a_heartbeat(self, driver, clock):
        clock.shift(20)

        assert driver.send_heartbeat()["status"] == "active"

    def test_talk_fails_charged_through_the_last_heartbeat_with_a_recap(self, driver, clock):
        driver.submit()
        driver.advance_with_heartbeats(30)
        clock.shift(21)

        talk = driver.send_heartbeat()

        assert (talk["status"], talk["endReason"]) == ("failed", "connection_lost")
        assert len(driver.end()["recap"]["phrases"]) == 1
        assert driver.get_remaining_allowance() == 3600 - 30

    def test_turn_counts_as_a_heartbeat(self, driver, clock):
        clock.shift(15)
        driver.submit()
        clock.shift(15)

        assert driver.get_talk()["status"] == "active"

    def test_turn_in_progress_defers_the_drop(self, driver, tutor, clock):
        def run_slowly():
            clock.shift(30)
            TurnLease.objects.update(expires_at=timezone.now() + timedelta(seconds=1))
            close_dropped_talks()

        tutor.hooks["reply"] = run_slowly

        assert driver.submit().json()["talk"]["status"] == "active"

    def test_periodic_task_closes_only_dropped_talks(self, driver, create_driver, clock):
        clock.shift(21)
        other_driver = create_driver()
        other_driver.start()

        close_dropped_talks()

        assert driver.get_stored_talk().status == "failed"
        assert other_driver.get_stored_talk().status == "active"


class TestTimeLimit:
    @pytest.fixture
    def driver(self, create_driver):
        driver = create_driver(tier="plus", remaining_seconds=30, trial_used=True)
        driver.start()
        return driver

    @pytest.mark.parametrize("elapsed_seconds", [29, 30, 35])
    def test_end_at_zero_adds_one_goodbye(self, driver, elapsed_seconds):
        driver.advance_with_heartbeats(elapsed_seconds)
        driver.end()

        talk = driver.end()

        assert [turn["kind"] for turn in talk["turns"]] == ["opening", "goodbye"]
        assert (talk["endReason"], talk["secondsUsed"]) == ("time_limit", 30)
        assert driver.get_remaining_allowance() == 0

    def test_answer_recorded_across_zero_is_assessed_and_gets_the_goodbye(self, driver):
        driver.advance_with_heartbeats(31)

        result = driver.submit().json()

        assert join_tokens(result["turn"]["reply"]["tokens"]) == "再见！"
        assert result["turn"]["answer"]["level"]["value"] == 2.0
        assert (result["talk"]["status"], result["talk"]["secondsUsed"]) == ("ended", 30)
        assert len(driver.end()["turns"]) == 2

    def test_turn_processed_across_zero_finishes_before_the_goodbye(self, driver, tutor, clock):
        driver.advance_with_heartbeats(27)
        tutor.hooks["recognition"] = lambda: clock.shift(6)
        assert driver.submit().json()["talk"]["secondsRemaining"] == 0

        talk = driver.end()

        assert [turn["kind"] for turn in talk["turns"]] == ["opening", "answer", "goodbye"]
        assert talk["secondsUsed"] == 30

    def test_talk_ends_when_the_goodbye_fails(self, driver, tutor):
        driver.advance_with_heartbeats(30)
        tutor.failure_counts["reply"] = 2

        assert driver.end()["status"] == "ended"

    def test_heartbeats_do_not_keep_a_talk_open(self, driver):
        driver.advance_with_heartbeats(51)

        assert driver.submit().json()["code"] == "talk_not_active"
        assert driver.get_talk()["endReason"] == "time_limit"
        assert driver.get_remaining_allowance() == 0


class TestFailedTurn:
    @pytest.mark.parametrize("stage", ["recognition", "reply", "synthesis"])
    def test_one_failure_is_retried(self, driver, tutor, stage):
        tutor.failure_counts[stage] = 1

        assert driver.submit().json()["outcome"] == "answered"

    @pytest.mark.parametrize("stage", ["recognition", "reply", "synthesis"])
    def test_second_failure_refunds_the_recording_and_the_wait(self, driver, tutor, clock, stage):
        driver.advance_with_heartbeats(40)
        tutor.failure_counts[stage] = 3
        tutor.hooks[stage] = lambda: clock.shift(3)

        response = driver.submit(build_voiced_clip(seconds=5))

        assert (response.status_code, response.json()["code"]) == (503, "tutor_unavailable")
        assert response.json()["secondsRemaining"] == 900 - 35
        assert len(tutor.calls[stage]) == 2
        talk = driver.end()
        assert (talk["secondsUsed"], talk["levelEnd"], len(talk["turns"])) == (35, None, 1)

    def test_resent_clip_does_not_refund_the_same_seconds_twice(self, driver, tutor):
        driver.advance_with_heartbeats(40)
        tutor.failure_counts["reply"] = 6
        turn_id, clip = uuid4(), build_voiced_clip(seconds=5)

        errors = [driver.submit(clip, turn_id).json() for _ in range(3)]
        result = driver.submit(clip, turn_id).json()

        assert [error["failedTurnCount"] for error in errors] == [1, 2, 3]
        assert (result["talk"]["secondsUsed"], result["talk"]["failedTurnCount"]) == (35, 0)

    def test_refund_never_precedes_the_talk(self, driver, tutor):
        tutor.failure_counts["reply"] = 2
        driver.submit(build_voiced_clip(seconds=10))
        driver.advance_with_heartbeats(10)

        assert driver.end()["secondsUsed"] == 10

    def test_unexpected_error_also_refunds(self, driver, tutor):
        driver.advance_with_heartbeats(10)
        driver.client.raise_request_exception = False
        tutor.hooks["reply"] = lambda: 1 / 0

        assert driver.submit().json()["code"] == "server_error"
        assert driver.end()["secondsUsed"] == 8


class TestKilledProcess:
    @pytest.fixture(autouse=True)
    def kill_process_during_turn(self, driver, tutor):
        def exit_process():
            raise SystemExit

        driver.advance_with_heartbeats(10)
        tutor.hooks["reply"] = exit_process
        with pytest.raises(SystemExit):
            driver.submit()
        tutor.hooks.clear()

    def test_talk_continues_refunded_once_the_lease_expires(self, driver):
        assert driver.submit().json()["code"] == "turn_in_progress"
        driver.advance_with_heartbeats(15)

        result = driver.submit().json()

        assert (result["outcome"], result["talk"]["secondsUsed"]) == ("answered", 8)

    def test_heartbeat_reports_the_refund_once_the_lease_expires(self, driver, clock):
        clock.shift(16)

        assert driver.send_heartbeat()["failedTurnCount"] == 1

    def test_abandoned_talk_is_closed_without_charging_the_turn(self, driver, clock):
        clock.shift(60)

        close_dropped_talks()

        assert (driver.get_stored_talk().status, driver.get_remaining_allowance()) == (
            "failed",
            3592,
        )
