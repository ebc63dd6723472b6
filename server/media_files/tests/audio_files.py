import numpy as np

from tutor.clips import SAMPLE_RATE, decode_clip
from tutor.encoding import AudioFormat, encode_samples

MP3_FORMAT = AudioFormat(container="mp3", codec="libmp3lame", sample_rate=SAMPLE_RATE)


def create_audio_file(*, duration_seconds):
    samples = (np.sin(np.arange(SAMPLE_RATE * duration_seconds) / 10) * 8000).astype(np.int16)
    return encode_samples(samples, sample_rate=SAMPLE_RATE, audio_format=MP3_FORMAT)


def fetch_duration_seconds(client, key):
    """The rounded duration tells a test's recordings and synthesized audio apart."""
    return round(decode_clip(client.get(f"/media/audio/{key}").content).duration_seconds)
