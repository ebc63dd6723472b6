import io
import wave

import pytest

from dev.tutor.recognizer import ScriptedSpeechRecognizer
from dev.tutor.tests.helpers import build_context
from dev.tutor.views import MAX_TEXT_LENGTH
from tutor.clips import decode_clip


def test_clip_is_a_16_khz_mono_wav_file(client):
    response = client.get("/dev/sample-clip", {"text": "你好"})

    assert response["Content-Type"] == "audio/wav"
    with wave.open(io.BytesIO(response.content)) as reader:
        assert (reader.getframerate(), reader.getnchannels()) == (16_000, 1)


def test_clip_is_recognized_as_its_text(client):
    clip = decode_clip(client.get("/dev/sample-clip", {"text": "我们三个人。"}).content)

    assert ScriptedSpeechRecognizer().transcribe_clip(clip, build_context()) == "我们三个人。"


@pytest.mark.parametrize(
    "query", [{}, {"text": ""}, {"text": "hello"}, {"text": "好" * (MAX_TEXT_LENGTH + 1)}]
)
def test_invalid_text_is_refused(client, query):
    assert client.get("/dev/sample-clip", query).status_code == 400
