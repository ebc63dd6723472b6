import threading

import pytest

from tutor.sample_context import create_sample_context
from tutor.tests.loopback import LoopbackServer


@pytest.fixture
def configure_servers(settings):
    """Returns a function that points the production adapters at one base URL."""

    def configure(base_url, **options):
        server = {"BASE_URL": base_url, "MODEL": "test-model", "API_KEY": "", "TIMEOUT_SECONDS": 30}
        settings.TUTOR_SERVERS = {role: {**server, **options} for role in settings.TUTOR_SERVERS}

    settings.TUTOR_SPEECH_RECOGNIZER = "tutor.adapters.recognizer.HttpSpeechRecognizer"
    settings.TUTOR_LANGUAGE_MODEL = "tutor.adapters.language_model.HttpLanguageModel"
    settings.TUTOR_SPEECH_SYNTHESIZER = "tutor.adapters.synthesizer.HttpSpeechSynthesizer"
    settings.TUTOR_LANGUAGE_MODEL_OPTIONS = {}
    settings.TUTOR_SYNTHESIS_VOICE = ""
    return configure


@pytest.fixture
def server(configure_servers):
    with LoopbackServer() as loopback_server:
        threading.Thread(target=loopback_server.serve_forever, args=(0.01,)).start()
        configure_servers(loopback_server.base_url)
        yield loopback_server
        loopback_server.stopped.set()
        loopback_server.shutdown()


@pytest.fixture
def context():
    return create_sample_context(question="你想喝什么？")
