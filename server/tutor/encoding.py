"""Encodes mono samples as an audio file."""

import io
from dataclasses import dataclass
from fractions import Fraction
from typing import cast

import av
import numpy as np
from numpy.typing import NDArray


@dataclass(frozen=True, kw_only=True)
class AudioFormat:
    """`container` and `codec` are FFmpeg's names. Uncompressed codecs ignore `bit_rate`."""

    container: str
    codec: str
    sample_rate: int
    bit_rate: int = 32_000


def encode_samples(
    samples: NDArray[np.int16], *, sample_rate: int, audio_format: AudioFormat
) -> bytes:
    """Resample `samples` from `sample_rate` and encode them in `audio_format`."""
    frame = av.AudioFrame.from_ndarray(samples[np.newaxis], format="s16", layout="mono")
    frame.sample_rate = sample_rate
    frame.pts, frame.time_base = 0, Fraction(1, sample_rate)
    buffer = io.BytesIO()
    with av.open(buffer, "w", format=audio_format.container) as container:
        stream = cast(
            av.AudioStream,
            container.add_stream(
                audio_format.codec,
                rate=audio_format.sample_rate,
                options={"b": str(audio_format.bit_rate)},
                layout="mono",
            ),
        )
        container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return buffer.getvalue()
