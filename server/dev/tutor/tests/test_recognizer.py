from concurrent.futures import ThreadPoolExecutor

import numpy as np
import pytest

from dev.tutor.phones import PHONES, get_pronunciations
from dev.tutor.recognizer import ScriptedSpeechRecognizer
from dev.tutor.sentence_matching import MAX_MATCH_SECONDS
from dev.tutor.tests.helpers import RICE_STEP_INDEX, STEP_COUNT, build_context, synthesize_clip
from lexicon.words import get_words_by_id
from tutor.clips import SAMPLE_RATE, Clip


def transcribe_clip(clip, step_index=RICE_STEP_INDEX):
    return ScriptedSpeechRecognizer().transcribe_clip(clip, build_context(step_index=step_index))


@pytest.mark.parametrize("step_index", [0, RICE_STEP_INDEX, STEP_COUNT])
def test_repeat_request_is_recognized(step_index):
    assert transcribe_clip(synthesize_clip("请再说一遍。"), step_index) == "请再说一遍。"


@pytest.mark.parametrize("text", ["好，我们从头开始吧。", "不用了，谢谢老师。"])
def test_answers_after_the_last_step_are_recognized(text):
    assert transcribe_clip(synthesize_clip(text), STEP_COUNT) == text


@pytest.mark.parametrize("text", ["今天天气很好。", "我想喝一杯茶。", "你好", "我要"])
def test_unexpected_sentence_is_not_understood(text):
    assert transcribe_clip(synthesize_clip(text)) is None


@pytest.mark.parametrize("amplitude", [0, 3000])
@pytest.mark.parametrize("sample_count", [1, 2 * SAMPLE_RATE])
def test_silence_and_noise_are_not_understood(amplitude, sample_count):
    samples = np.random.default_rng(0).normal(0, amplitude, sample_count).astype(np.int16)

    assert transcribe_clip(Clip(samples=samples)) is None


def test_quiet_answer_between_pauses_is_recognized():
    samples = np.pad(synthesize_clip("我要两碗米饭。").samples // 20, 2 * SAMPLE_RATE)

    assert transcribe_clip(Clip(samples=samples)) == "我要两碗米饭。"


def test_answer_between_long_pauses_is_recognized():
    samples = np.pad(synthesize_clip("我们三个人。").samples, 4 * SAMPLE_RATE)

    assert transcribe_clip(Clip(samples=samples), 0) == "我们三个人。"


def test_clip_longer_than_the_limit_is_not_understood():
    samples = np.pad(
        synthesize_clip("我要两碗米饭。").samples, (0, MAX_MATCH_SECONDS * SAMPLE_RATE)
    )

    assert transcribe_clip(Clip(samples=samples)) is None


def test_concurrent_calls_get_their_own_transcripts():
    texts = ["我要两碗米饭。", "我要二碗米饭。", "请再说一遍。"] * 2

    with ThreadPoolExecutor(len(texts)) as executor:
        transcripts = executor.map(lambda text: transcribe_clip(synthesize_clip(text)), texts)

    assert list(transcripts) == texts


def test_every_syllable_of_the_word_list_maps_to_known_phones():
    syllables = {syllable for word in get_words_by_id().values() for syllable in word.syllables}

    phones = {phone for item in syllables for phone in " ".join(get_pronunciations(item)).split()}

    assert phones <= set(PHONES)
