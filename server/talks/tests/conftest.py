import pytest

from dev.logins import create_test_user
from talks.tests.driver import TalkDriver
from talks.tests.fake_tutor import FakeTutor


@pytest.fixture(autouse=True)
def tutor(monkeypatch):
    tutor = FakeTutor()
    for getter in ["get_speech_recognizer", "get_language_model", "get_speech_synthesizer"]:
        monkeypatch.setattr(f"talks.pipeline.{getter}", lambda: tutor)
    return tutor


@pytest.fixture
def create_driver(clock, create_client):
    def create(**user_fields):
        user = create_test_user(**user_fields)
        return TalkDriver(create_client(user), user, clock)

    return create


@pytest.fixture
def driver(create_driver, tutor):
    """A Plus subscriber with 3,600 s and no level, whose talk has just started."""
    driver = create_driver(tier="plus", trial_used=True)
    driver.start()
    tutor.calls.clear()
    return driver
