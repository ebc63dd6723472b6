"""Generated audio and model output for the tests."""

import io

import av
import numpy as np

from tutor.clips import SAMPLE_RATE, Clip

ASSESSMENT_OUTPUT = {
    "corrected_answer": "我要两杯茶。",
    "explanation": "Use 两 before a measure word.",
    "answer_translation": "I want two cups of tea.",
    "level_tenths": 14,
    "reply_translation": "Hot or cold?",
    "suggested_answers": [{"chinese": "我要热的。", "translation": "Hot, please."}],
}


def create_voice(seconds=1.0, amplitude=8000):
    """Return harmonics of a gliding pitch, in syllable-length bursts."""
    times = np.arange(int(seconds * SAMPLE_RATE)) / SAMPLE_RATE
    phase = 2 * np.pi * np.cumsum(180 + 30 * np.sin(2 * np.pi * times)) / SAMPLE_RATE
    harmonics = sum(np.sin(number * phase) / number for number in range(1, 8))
    return amplitude * harmonics / 2 * np.sin(2 * np.pi * 2 * times) ** 2


def create_noise(seconds=3.0, amplitude=300, spectral_slope=0.5):
    """Return white (slope 0), pink (0.5) or brown (1) noise."""
    sample_count = int(seconds * SAMPLE_RATE)
    spectrum = np.fft.rfft(np.random.default_rng(0).normal(size=sample_count))
    spectrum /= np.maximum(np.fft.rfftfreq(sample_count, 1 / SAMPLE_RATE), 20) ** spectral_slope
    noise = np.fft.irfft(spectrum)
    return amplitude * noise / noise.std()


def create_clip(signal):
    return Clip(samples=signal.astype(np.int16))


def encode_audio(signal, container_format, codec):
    buffer = io.BytesIO()
    with av.open(buffer, "w", format=container_format) as container:
        stream = container.add_stream(codec, rate=SAMPLE_RATE, layout="mono")
        samples = signal.astype(np.int16)[np.newaxis]
        frame = av.AudioFrame.from_ndarray(samples, format="s16", layout="mono")
        frame.sample_rate = SAMPLE_RATE
        for packet in [*stream.encode(frame), *stream.encode(None)]:
            container.mux(packet)
    return buffer.getvalue()
