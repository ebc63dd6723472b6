from io import StringIO

import pytest
from django.core.management import call_command
from django.utils import timezone

from accounts.models import User
from billing.allowance import get_allowance
from talks.tests.driver import TalkDriver


@pytest.fixture
def driver(guest_client):
    fields = {"tier": "ultimate", "secondsRemaining": 1200, "spokenLevel": 2, "trialUsed": True}
    session = guest_client.post("/dev/users", fields).json()
    guest_client.credentials(HTTP_AUTHORIZATION=f"Bearer {session['accessToken']}")
    return TalkDriver(guest_client, User.objects.get(id=session["userId"]))


def override_tutor(driver, **overrides):
    assert driver.client.put(f"/dev/users/{driver.user.id}/tutor", overrides).status_code == 204


def test_created_user_has_the_requested_state(driver):
    profile = driver.get_profile()

    assert (profile["spokenLevel"], profile["trialUsed"]) == (2.0, True)
    assert profile["nextTalk"] == {"maxSeconds": 1200, "isTrial": False}


def test_next_estimate_applies_to_the_next_answer(driver):
    driver.start()
    override_tutor(driver, nextTranscript="你好。", nextEstimate=4)

    assert driver.submit().json()["talk"]["levelEnd"] == 2.3


def test_failing_reply_count_includes_the_retry(driver):
    override_tutor(driver, failingReplyCount=1)

    assert [driver.start().status_code for _ in range(2)] == [503, 201]


@pytest.mark.django_db
def test_prepare_dev_database_seeds_the_logins_once():
    for _ in range(2):
        call_command("prepare_dev_database", stdout=StringIO())

    tiers = [get_allowance(user=user, now=timezone.now()).tier for user in User.objects.all()]

    assert sorted(tiers) == ["free", "plus", "ultimate"]
