"""Every provider call against each way in which a model server fails."""

import pytest

from tutor.adapters.model_server import MAX_RESPONSE_BYTES
from tutor.errors import MalformedResponseError, TutorStage, TutorUnavailableError
from tutor.interfaces import Reply, SpeechRequest
from tutor.providers import get_language_model, get_speech_recognizer, get_speech_synthesizer
from tutor.tests.loopback import Response
from tutor.tests.samples import create_clip, create_voice


@pytest.fixture(params=list(TutorStage))
def stage(request):
    return request.param


@pytest.fixture
def call_provider(stage, context):
    clip, reply = create_clip(create_voice()), Reply(text="好的。")
    return {
        TutorStage.RECOGNITION: lambda: get_speech_recognizer().transcribe_clip(clip, context),
        TutorStage.REPLY: lambda: get_language_model().generate_reply(context, "茶"),
        TutorStage.ASSESSMENT: lambda: get_language_model().assess_answer(context, "茶", reply),
        TutorStage.SYNTHESIS: lambda: get_speech_synthesizer().synthesize_speech(
            SpeechRequest(text="好的。")
        ),
    }[stage]


@pytest.mark.parametrize(
    ("response", "expected_detail"),
    [
        (Response(status=429), "HTTP 429"),
        (Response(b"Internal Server Error", status=500), "HTTP 500"),
        (Response(status=401), "HTTP 401; check TUTOR_.*_API_KEY"),
        (Response(status=404), "HTTP 404; check TUTOR_.*_BASE_URL and TUTOR_.*_MODEL"),
        (Response(status=307, headers={"Location": "/elsewhere"}), "HTTP 307"),
        (Response(b'{"text": "', missing_byte_count=100), "RemoteProtocolError"),
    ],
    ids=["429", "500", "401", "404", "redirect", "cut-off"],
)
def test_failed_request_names_its_stage_and_is_not_retried(
    server, stage, call_provider, response, expected_detail
):
    server.respond_with(response)

    with pytest.raises(TutorUnavailableError, match=expected_detail) as raised:
        call_provider()

    assert raised.value.stage == stage
    assert len(server.requests) == 1


@pytest.mark.parametrize(
    "response",
    [Response(header_delay_seconds=60), Response(b" " * 5000, byte_delay_seconds=0.01)],
    ids=["no-headers", "slow-body"],
)
def test_slow_server_times_out(server, configure_servers, call_provider, response):
    configure_servers(server.base_url, TIMEOUT_SECONDS=0.1)
    server.respond_with(response)

    with pytest.raises(TutorUnavailableError, match=r"TUTOR_.*_TIMEOUT_SECONDS"):
        call_provider()


def test_base_url_without_a_scheme_names_the_setting(configure_servers, call_provider):
    configure_servers("")

    with pytest.raises(TutorUnavailableError, match=r"TUTOR_.*_BASE_URL"):
        call_provider()


@pytest.mark.parametrize(
    "body",
    [b"", b"<html>", b"{}", b"[]", b'{"choices": []}', b'{"text": "\xff', b'{"text": null}'],
)
def test_empty_or_malformed_body_is_rejected(server, stage, call_provider, body):
    server.respond_with(Response(body))

    with pytest.raises(MalformedResponseError) as raised:
        call_provider()

    assert raised.value.stage == stage


def test_oversized_body_is_rejected(server, call_provider):
    server.respond_with(Response(bytes(MAX_RESPONSE_BYTES + 1)))

    with pytest.raises(MalformedResponseError, match="exceeds"):
        call_provider()


def test_api_key_is_sent_but_not_reported(server, configure_servers, call_provider):
    configure_servers(server.base_url, API_KEY="secret-key")
    server.respond_with(Response(b"invalid key secret-key", status=401))

    with pytest.raises(TutorUnavailableError) as raised:
        call_provider()

    assert server.requests[0].headers["Authorization"] == "Bearer secret-key"
    assert "secret-key" not in str(raised.value)
