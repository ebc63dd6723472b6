import re

import pytest

from lexicon import annotate_text
from tutor.interfaces import SpeechRequest
from tutor.providers import get_speech_recognizer, get_speech_synthesizer
from tutor.tests.loopback import Response, create_json_response
from tutor.tests.samples import create_clip, create_voice, encode_audio

CLIP = create_clip(create_voice())
MP3_CONTENT = encode_audio(create_voice(), "mp3", "libmp3lame")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("我沒有聽懂", "我没有听懂"),
        ("<|zh|><|HAPPY|><|Speech|><|withitn|>你好。😊", "你好。"),
        ("我 想 喝 茶", "我想喝茶"),
        ("I like tea. Do you?", "I like tea. Do you?"),
        ("我看电影需要中文字幕。", "我看电影需要中文字幕。"),
        ("我喜欢茶。字幕由Amara.org社区提供", "我喜欢茶。"),
        ("字幕由Amara.org社群提供", None),
        ("請不吝點贊 訂閱 轉發 打賞支持明鏡與點點欄目", None),
        ("謝謝觀看！", None),
        ("Thanks for watching!", None),
        ("<|nospeech|>🎼。", None),
        ("", None),
    ],
)
def test_transcript_is_cleaned(server, context, text, expected):
    server.respond_with(create_json_response({"text": text}))

    assert get_speech_recognizer().transcribe_clip(CLIP, context) == expected


def test_recognizer_sends_the_clip_and_no_expected_text(server, context):
    server.respond_with(create_json_response({"text": "茶"}))

    get_speech_recognizer().transcribe_clip(CLIP, context)

    request = server.requests[0]
    assert request.path == "/v1/audio/transcriptions"
    assert CLIP.encode_wav() in request.body
    assert re.findall(rb'; name="(\w+)"', request.body) == [b"model", b"response_format", b"file"]


def test_synthesizer_sends_both_languages_and_the_voice(server, settings):
    settings.TUTOR_SYNTHESIS_VOICE = "test-voice"
    server.respond_with(Response(MP3_CONTENT))

    get_speech_synthesizer().synthesize_speech(SpeechRequest(text="你好。", english_text="Hello."))

    assert server.requests[0].path == "/v1/audio/speech"
    assert server.requests[0].parse_json() == {
        "model": "test-model",
        "input": "你好。 Hello.",
        "response_format": "mp3",
        "voice": "test-voice",
    }


@pytest.mark.parametrize(
    ("content", "expected"),
    [(MP3_CONTENT, ("audio/mpeg", "mp3")), (CLIP.encode_wav(), ("audio/wav", "wav"))],
    ids=["mp3", "wav"],
)
def test_audio_type_is_that_of_the_content(server, content, expected):
    server.respond_with(Response(content))

    audio = get_speech_synthesizer().synthesize_speech(SpeechRequest(text="你好。"))

    assert (audio.content, audio.content_type, audio.file_extension) == (content, *expected)


def test_measure_word_zhi_is_sent_as_a_first_tone_homophone(server):
    server.respond_with(Response(MP3_CONTENT))

    get_speech_synthesizer().synthesize_speech(SpeechRequest(text="只", syllables=("zhi1",)))

    assert annotate_text(server.requests[0].parse_json()["input"])[0].pinyin == "zhī"


def test_longer_word_is_sent_as_written(server):
    server.respond_with(Response(MP3_CONTENT))
    request = SpeechRequest(text="银行", syllables=("yin2", "hang2"))

    get_speech_synthesizer().synthesize_speech(request)

    assert server.requests[0].parse_json()["input"] == "银行"
