from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.tutor.synthesizer import EspeakSynthesizer, format_spoken_pinyin
from pronunciation.assessment import assess_tones
from tutor.clips import decode_clip
from tutor.interfaces import SpeechRequest


def measure_duration(request):
    return decode_clip(EspeakSynthesizer().synthesize_speech(request).content).duration_seconds


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("你好", "ni2 hao3"),
        ("不是", "bu2 shi4"),
        ("一起", "yi4 qi3"),
        ("好，我走。", "hao3 , wo2 zou3 ."),
        ("哪儿", "na3 er5"),
        ("熊猫", "xi5yong2 mao1"),
    ],
)
def test_text_is_spoken_with_sandhi_and_pauses(text, expected):
    assert format_spoken_pinyin(SpeechRequest(text=text)) == expected


@pytest.mark.parametrize(
    ("text", "syllables", "expected"),
    [
        ("只", ("zhi1",), "zhi1"),
        ("只", ("zhi3",), "zhi3"),
        ("还，你好", ("huan2", "ni3", "hao3"), "huan2 , ni2 hao3"),
    ],
)
def test_given_syllables_replace_the_reading(text, syllables, expected):
    assert format_spoken_pinyin(SpeechRequest(text=text, syllables=syllables)) == expected


def test_audio_is_an_mp3_file_with_speech():
    audio = EspeakSynthesizer().synthesize_speech(SpeechRequest(text="我要两碗米饭。"))

    clip = decode_clip(audio.content)

    assert (audio.content_type, audio.file_extension) == ("audio/mpeg", clip.file_extension)
    assert clip.contains_speech()


@pytest.mark.parametrize(("text", "expected_tone"), [("书", 1), ("熟", 2), ("树", 4)])
def test_tone_is_audible_on_every_call(text, expected_tone):
    audio_files = [
        EspeakSynthesizer().synthesize_speech(SpeechRequest(text=text)) for _ in range(10)
    ]

    results = [
        assess_tones(clip=decode_clip(audio.content), syllable_count=1) for audio in audio_files
    ]

    assert {result.syllables[0].heard_tone for result in results} == {expected_tone}


def test_english_line_is_appended():
    with_english = SpeechRequest(text="请坐。", english_text="Please take a seat over there.")

    assert measure_duration(with_english) > measure_duration(SpeechRequest(text="请坐。")) + 1


def test_concurrent_calls_do_not_mix_their_audio():
    requests = [SpeechRequest(text="谢谢" * count, english_text="Thanks.") for count in range(1, 7)]
    expected = [measure_duration(request) for request in requests]

    with ThreadPoolExecutor(len(requests)) as executor:
        durations = list(executor.map(measure_duration, requests))

    assert durations == pytest.approx(expected, abs=0.1)
