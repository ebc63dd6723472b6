import numpy as np
import pytest

from pronunciation.assessment import ToneOutcome, assess_tones
from pronunciation.tests.voices import (
    DIPPING,
    FALLING,
    LEVEL,
    LOW,
    RISING,
    create_clip,
    create_silence,
    synthesize_syllable,
    synthesize_word,
)
from tutor.clips import SAMPLE_RATE, Clip

FINAL_SHAPES = {1: LEVEL, 2: RISING, 3: DIPPING, 4: FALLING}
INITIAL_SHAPES = FINAL_SHAPES | {3: LOW}


def get_heard_tones(clip, syllable_count):
    syllables = assess_tones(clip=clip, syllable_count=syllable_count).syllables
    return [syllable.heard_tone for syllable in syllables]


@pytest.mark.parametrize("lowest_hz", [75, 160, 280])
@pytest.mark.parametrize("tone", FINAL_SHAPES)
def test_single_syllable_is_classified_in_any_register(tone, lowest_hz):
    clip = synthesize_word(FINAL_SHAPES[tone], lowest_hz=lowest_hz)

    assert get_heard_tones(clip, 1) == [tone]


@pytest.mark.parametrize("second_tone", FINAL_SHAPES)
@pytest.mark.parametrize("first_tone", INITIAL_SHAPES)
def test_every_tone_pair_is_classified(first_tone, second_tone):
    clip = synthesize_word(INITIAL_SHAPES[first_tone], FINAL_SHAPES[second_tone])

    assert get_heard_tones(clip, 2) == [first_tone, second_tone]


def test_pause_between_syllables_does_not_change_the_tones():
    clip = create_clip(
        synthesize_syllable(RISING), create_silence(0.9), synthesize_syllable(FALLING)
    )

    assert get_heard_tones(clip, 2) == [2, 4]


@pytest.mark.parametrize("options", [{"amplitude": 150}, {"noise_ratio": 0.15}])
def test_low_gain_and_background_noise_do_not_change_the_tones(options):
    assert get_heard_tones(synthesize_word(RISING, FALLING, **options), 2) == [2, 4]


def test_distant_voice_before_the_word_is_ignored():
    distant_voice = 0.05 * synthesize_syllable(RISING, lowest_hz=100)
    clip = create_clip(distant_voice, create_silence(0.2), synthesize_syllable(FALLING))

    assert get_heard_tones(clip, 1) == [4]


def test_octave_drop_of_creaky_voice_is_left_out_of_the_curve():
    creak = 0.5 * synthesize_syllable((-12, -12), seconds=0.15)
    clip = create_clip(synthesize_syllable((4, 1, 0)), creak, synthesize_syllable((0, 2, 5)))

    (syllable,) = assess_tones(clip=clip, syllable_count=1).syllables

    assert np.ptp(syllable.semitones) < 6


def test_shape_between_two_tones_gets_a_curve_without_a_verdict():
    shapes = [(0, rise_semitones) for rise_semitones in np.arange(0, 5, 0.25)]

    syllables = [
        assess_tones(clip=synthesize_word(shape), syllable_count=1).syllables[0] for shape in shapes
    ]

    tones = [syllable.heard_tone for syllable in syllables]
    assert list(dict.fromkeys(tones)) == [1, None, 2]
    assert all(syllable.semitones for syllable in syllables)


def test_curve_is_in_semitones_around_the_mean():
    (syllable,) = assess_tones(clip=synthesize_word((8, 0)), syllable_count=1).syllables

    assert syllable.semitones == pytest.approx(np.linspace(4, -4, 16), abs=0.5)


def test_whispered_second_syllable_leaves_both_without_a_verdict():
    whisper = np.random.default_rng(1).normal(0, 0.4, SAMPLE_RATE // 3)
    clip = create_clip(synthesize_syllable(LEVEL, seconds=0.3), create_silence(0.05), whisper)

    first, second = assess_tones(clip=clip, syllable_count=2).syllables

    assert (first.heard_tone, second.heard_tone, second.semitones) == (None, None, [])


@pytest.mark.parametrize(
    "waveform",
    [
        create_silence(2),
        create_silence(0.01),
        np.random.default_rng(2).normal(0, 3000, 2 * SAMPLE_RATE),
        3000 * np.sin(2 * np.pi * 200 * np.arange(2 * SAMPLE_RATE) / SAMPLE_RATE),
    ],
    ids=["silence", "too short", "hiss", "hum"],
)
def test_silence_and_noise_are_not_speech(waveform):
    assessment = assess_tones(clip=Clip(samples=waveform.astype(np.int16)), syllable_count=1)

    assert (assessment.outcome, assessment.syllables) == (ToneOutcome.NO_SPEECH, ())


def test_sentence_is_not_one_word():
    clip = synthesize_word(*[LEVEL, FALLING, RISING] * 3)

    assert assess_tones(clip=clip, syllable_count=2).outcome == ToneOutcome.NOT_ONE_WORD


def test_word_said_twice_is_not_one_word():
    syllable = synthesize_syllable(FALLING)
    clip = create_clip(syllable, create_silence(0.5), syllable)

    assert assess_tones(clip=clip, syllable_count=1).outcome == ToneOutcome.NOT_ONE_WORD
