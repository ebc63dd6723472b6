import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tutor.clips import (
    SAMPLE_RATE,
    ClipTooLargeError,
    ClipTooLongError,
    InvalidClipError,
    UndecodableClipError,
    decode_clip,
)
from tutor.tests.samples import create_clip, create_noise, create_voice, encode_audio

M4A_CONTENT = encode_audio(create_voice(), "mp4", "aac")
WAV_CONTENT = create_clip(create_voice(0.3)).encode_wav()
HUM = 1000 * np.sin(2 * np.pi * 200 * np.arange(3 * SAMPLE_RATE) / SAMPLE_RATE)


@pytest.mark.parametrize(
    ("container_format", "codec", "expected_extension"),
    [("mp4", "aac", "m4a"), ("webm", "libopus", "webm"), ("wav", "pcm_s16le", "wav")],
)
def test_recording_format_is_decoded(container_format, codec, expected_extension):
    clip = decode_clip(encode_audio(create_voice(2), container_format, codec))

    assert clip.duration_seconds == pytest.approx(2, abs=0.15)
    assert clip.file_extension == expected_extension
    assert clip.contains_speech()


@pytest.mark.parametrize(
    "content",
    [b"", b"not audio\n" * 50, M4A_CONTENT[: len(M4A_CONTENT) // 2], WAV_CONTENT[:44]],
    ids=["empty", "text", "truncated", "header-only"],
)
def test_undecodable_upload_is_rejected(content):
    with pytest.raises(UndecodableClipError):
        decode_clip(content)


def test_playlist_does_not_open_the_file_it_names(tmp_path, monkeypatch):
    (tmp_path / "other.wav").write_bytes(WAV_CONTENT)
    monkeypatch.chdir(tmp_path)

    with pytest.raises(UndecodableClipError):
        decode_clip(b"ffconcat version 1.0\nfile other.wav\n")


def test_oversized_upload_is_rejected(settings):
    with pytest.raises(ClipTooLargeError):
        decode_clip(bytes(settings.MAX_CLIP_BYTES + 1))


def test_clip_of_60_seconds_is_accepted():
    assert decode_clip(create_clip(create_voice(60)).encode_wav()).duration_seconds == 60


def test_clip_of_61_seconds_is_rejected():
    with pytest.raises(ClipTooLongError):
        decode_clip(create_clip(create_voice(61)).encode_wav())


@settings(max_examples=200)
@given(st.sampled_from([M4A_CONTENT, WAV_CONTENT]), st.integers(-900, 60), st.binary(max_size=4))
def test_corrupted_upload_decodes_or_is_rejected(content, offset, corruption):
    corrupted = content[:offset] + corruption + content[offset + len(corruption) :]
    try:
        clip = decode_clip(corrupted)
    except InvalidClipError:
        return
    assert 0 < clip.duration_seconds <= 60.5


@pytest.mark.parametrize("amplitude", [30, 300, 3000])
@pytest.mark.parametrize("spectral_slope", [0, 0.5, 1])
def test_three_seconds_of_room_noise_is_not_speech(amplitude, spectral_slope):
    assert not create_clip(create_noise(3, amplitude, spectral_slope)).contains_speech()


@pytest.mark.parametrize(
    "signal",
    [
        np.zeros(SAMPLE_RATE),
        create_voice(0.1),
        HUM + create_noise(),
        np.concatenate([np.zeros(SAMPLE_RATE // 2), HUM + create_noise()]),
        np.concatenate([create_noise(1, 30), create_noise(0.05, 8000), create_noise(1, 30)]),
    ],
    ids=["silence", "tap", "hum", "hum-after-start-up", "knock"],
)
def test_other_sound_is_not_speech(signal):
    assert not create_clip(signal).contains_speech()


def test_quiet_voice_is_speech():
    assert create_clip(create_voice(1, 150) + create_noise(1, 5)).contains_speech()


def test_short_answer_in_a_long_noisy_clip_is_speech():
    signal = create_noise(10)
    signal[SAMPLE_RATE : SAMPLE_RATE + SAMPLE_RATE // 4] += create_voice(0.25)

    assert create_clip(signal).contains_speech()
